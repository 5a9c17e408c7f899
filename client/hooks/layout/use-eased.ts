import { useEffect, useRef, useState } from "react";
import { Animated, Platform } from "react-native";
import { motionMs } from "@/constants/theme";
import { useReducedMotion } from "./use-reduced-motion";

const NATIVE_DRIVER = Platform.OS !== "web";

/** Runs from 0 to 1 as `on` turns true, and back. */
export function useEased(on: boolean): Animated.Value {
  const [progress] = useState(() => new Animated.Value(Number(on)));
  const hasMoved = useRef(false);
  const [startsOn] = useState(on);
  const duration = useReducedMotion() ? 0 : motionMs.quick;
  useEffect(() => {
    hasMoved.current ||= on !== startsOn;
    // Easing to where it already is would still draw every frame.
    if (!hasMoved.current) return;
    const easing = Animated.timing(progress, {
      toValue: Number(on),
      duration,
      useNativeDriver: NATIVE_DRIVER,
    });
    easing.start();
    return () => easing.stop();
  }, [progress, on, startsOn, duration]);
  return progress;
}
