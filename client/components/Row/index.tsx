import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Stack, { type StackProps } from "@/components/Stack";

const JUSTIFY = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  between: "space-between",
} as const;

export interface RowProps extends StackProps {
  justify?: keyof typeof JUSTIFY;
  wrap?: boolean;
}

export default function Row({
  gap = "sm",
  align = "center",
  justify = "start",
  wrap,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, { justifyContent: JUSTIFY[justify] }, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", maxWidth: "100%" },
  wrap: { flexWrap: "wrap" },
});
