import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space, type Space } from "@/constants/theme";

const ALIGN = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;

export interface StackProps extends ViewProps {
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
  return (
    <View
      style={[{ gap: space[gap], alignItems: ALIGN[align] }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
