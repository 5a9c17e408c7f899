import type { TextInputProps } from "react-native";

const exact = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keyboard and autofill that suit each kind of text. */
export const TEXT_KINDS = {
  text: { autoComplete: "off" },
  name: { autoCapitalize: "words", autoCorrect: false, autoComplete: "off" },
  multiline: { multiline: true, textAlignVertical: "top" },
  email: { ...exact, inputMode: "email", autoComplete: "email" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  integer: { inputMode: "numeric", autoComplete: "off" },
  decimal: { inputMode: "decimal", autoComplete: "off" },
  code: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
  /** Digits with slashes, colons or minus signs, which number pads lack. */
  figures: { ...exact, keyboardType: "numbers-and-punctuation", autoComplete: "off" },
  search: { ...exact, inputMode: "search", role: "searchbox", autoComplete: "off" },
  password: { ...exact, autoComplete: "current-password" },
  newPassword: { ...exact, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>;

export type TextKind = keyof typeof TEXT_KINDS;
