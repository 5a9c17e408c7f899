/** By `KeyboardEvent.key`. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** Phones report no key presses outside a text field, and every shortcut has a button too. */
export function useShortcuts(
  _shortcuts: Shortcuts,
  _scope: "page" | "dialog",
  _paused?: boolean,
): void {}
