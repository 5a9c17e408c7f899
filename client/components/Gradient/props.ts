import type { BoxProps } from "@/components/Box/props";

export interface GradientProps extends Pick<BoxProps, "style" | "aria-hidden" | "children"> {
  colors: readonly [string, string, ...string[]];
  towards: "right" | "bottom";
}
