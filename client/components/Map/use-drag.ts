import { useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";
import { dragged, zoomed, type Camera, type Pixel } from "./viewport";

type Grip = Pixel & { spread: number };

/** The middle of the fingers (or the mouse), and how far apart the first two are. */
function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

/** Drag and pinch for the plain map. A page that wants to scroll may take the gesture back. */
export function useDrag(camera: Camera, onMove: (camera: Camera) => void): ViewProps {
  const start = useRef<{ camera: Camera; grip: Grip } | null>(null);
  const takeHold = (event: GestureResponderEvent): void => {
    start.current = { camera, grip: gripOf(event) };
  };
  return {
    onStartShouldSetResponder: () => true,
    // Both run whenever a finger is added or lifted.
    onResponderStart: takeHold,
    onResponderEnd: takeHold,
    onResponderMove(event) {
      if (!start.current) return;
      const { camera: from, grip: first } = start.current;
      const grip = gripOf(event);
      const by = { x: grip.x - first.x, y: grip.y - first.y };
      const levels = first.spread && grip.spread ? Math.log2(grip.spread / first.spread) : 0;
      if (levels !== 0 || Math.hypot(by.x, by.y) > 3) onMove(zoomed(dragged(from, by), levels));
    },
  };
}
