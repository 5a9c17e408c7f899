import type { KeyboardEvent, MouseEvent, ReactNode, SyntheticEvent } from "react";
import type { GestureResponderEvent } from "react-native";
import { element } from "@/components/Box/element";
import type { TouchableProps } from "./props";
import { pressHandler } from "./second-press";

function endsSelectingText({ currentTarget }: MouseEvent): boolean {
  const selection = getSelection();
  return selection?.type === "Range" && currentTarget.contains(selection.anchorNode);
}

/** The browser's own press and CSS for its states, so that a finger or a mouse draws nothing again. */
export default function Touchable({
  feedback = "wash",
  role = "button",
  onPress,
  single,
  disabled,
  accessibilityHint: _phoneOnly,
  ...rest
}: TouchableProps): ReactNode {
  const tag = rest.href ? "a" : role === "button" ? "button" : "div";
  const kind = `box touchable ${feedback}`;
  if (disabled) {
    const off = { role, tabIndex: -1, "aria-disabled": true, disabled: tag === "button" };
    return element(tag, "box", Object.assign(rest, off));
  }
  const press = (event: SyntheticEvent): void => {
    // A card that opens on a tap may hold buttons of its own.
    event.stopPropagation();
    pressHandler(onPress, single)(event as unknown as GestureResponderEvent);
  };
  const onClick = (event: MouseEvent): void => {
    if (rest.accessible !== false || !endsSelectingText(event)) press(event);
  };
  // A browser presses only its own buttons and links by key, but checkboxes and radios need it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (![" ", "Enter"].includes(event.key) || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  const own = tag === "div" ? { onKeyDown } : { type: tag === "button" ? tag : undefined };
  return element(
    tag,
    kind,
    Object.assign(rest, own, { role, tabIndex: rest.tabIndex ?? 0, onClick }),
  );
}
