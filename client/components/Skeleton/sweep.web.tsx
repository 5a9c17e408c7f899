import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Box from "@/components/Box";
import { motionMs } from "@/constants/theme";

// In a browser, `Animated` would draw on every frame, just as the awaited data needs the thread.
export default function Sweep({ children }: { children: ReactNode }): ReactNode {
  return <Box style={[StyleSheet.absoluteFill, styles.sweep]}>{children}</Box>;
}

const styles = StyleSheet.create({
  sweep: {
    animationKeyframes: {
      from: { transform: "translateX(-100%)" },
      to: { transform: "translateX(100%)" },
    },
    animationDuration: `${motionMs.shimmer}ms`,
    animationIterationCount: "infinite",
  } as ViewStyle,
});
