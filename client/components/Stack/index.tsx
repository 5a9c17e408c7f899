import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import type { BoxProps } from "@/components/Box/props";
import { space, type Space } from "@/constants/theme";
import { styleTable } from "@/utils/style-table";

const ALIGN = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;

export interface StackProps extends BoxProps {
  gap?: Space;
  align?: keyof typeof ALIGN;
  grow?: boolean;
}

export default function Stack({
  gap = "md",
  align = "stretch",
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return <Box style={[gaps[gap], aligns[align], grow && styles.grow, style]} {...rest} />;
}

const gaps = styleTable(space, (gap) => ({ gap }));
const aligns = styleTable(ALIGN, (alignItems) => ({ alignItems }));
const styles = StyleSheet.create({ grow: { flex: 1 } });
