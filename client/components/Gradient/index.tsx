import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { GradientProps } from "./props";

const LINES = {
  right: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  bottom: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
};

export default function Gradient({ towards, ...rest }: GradientProps): ReactNode {
  return <LinearGradient {...LINES[towards]} {...rest} />;
}
