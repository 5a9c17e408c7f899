import type { Tone } from "@/constants/theme";

/** What every input takes, beside its value. */
export interface InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Says so in the label. */
  optional?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the same label repeats on a page. */
  accessibilityLabel?: string;
  /** Receives the control, so that a form can move to its first error. */
  focusRef?: (control: { focus: () => void } | null) => void;
}

export type OptionValue = string | number | boolean;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  hint?: string;
  /** Colours a segment once it is chosen. */
  tone?: Tone;
}

export interface ChoiceProps<Value extends OptionValue> extends InputProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface OnOffProps extends InputProps {
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}
