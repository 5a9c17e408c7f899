import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Box from "@/components/Box";
import type { GradientProps } from "./props";

// The library's web version measures itself, and then draws again.
export default function Gradient({ colors, towards, style, ...rest }: GradientProps): ReactNode {
  const fill = { backgroundImage: `linear-gradient(to ${towards}, ${colors.join()})` };
  return <Box style={[style, fill as ViewStyle]} {...rest} />;
}
