import type { GestureResponderEvent } from "react-native";
import { hasMouse } from "@/device/display/pointer";
import type { TouchableProps } from "./props";

const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_POINTS = 32;

let last = { at: -Infinity, x: 0, y: 0 };

/** Notes a press, and says whether it ends a double tap, which may have begun on another control. */
function isSecondPress(event?: GestureResponderEvent): boolean {
  // A key or a screen reader presses at no place.
  if (!event?.nativeEvent?.pageX) return false;
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  // The system counts clicks, by the user's own setting.
  if (hasMouse) return (event.nativeEvent as unknown as MouseEvent).detail > 1;
  const before = last;
  last = { at, x, y };
  return (
    at - before.at < DOUBLE_TAP_MS && Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP_POINTS
  );
}

export function pressHandler(
  onPress: TouchableProps["onPress"],
  single?: boolean,
): (event: GestureResponderEvent) => void {
  return (event) => {
    const isSecond = isSecondPress(event);
    if (!isSecond || !single) onPress?.(event);
  };
}
