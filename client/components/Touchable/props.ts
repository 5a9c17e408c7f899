import type { PressableProps } from "react-native";
import type { BoxProps } from "@/components/Box/props";

export interface TouchableProps
  extends BoxProps, Pick<PressableProps, "onPress" | "disabled" | "accessibilityHint"> {
  /** Washes the background when pressed or hovered, or fades a control that has its own fill. */
  feedback?: "wash" | "fade" | "none";
  /** Ignores the second press of a double tap, which was meant for whatever was here before. */
  single?: boolean;
  /** Makes it a link in a browser. */
  href?: string;
}
