import type { TextProps } from "react-native";
import type { SharedProps } from "@/components/Box/props";

export type BaseTextProps = SharedProps &
  Pick<
    TextProps,
    "style" | "selectable" | "numberOfLines" | "allowFontScaling" | "maxFontSizeMultiplier"
  > & { "aria-level"?: number };
