import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Stack, { type StackProps } from "@/components/Stack";
import { styleTable } from "@/utils/style-table";

const JUSTIFY = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  between: "space-between",
} as const;

interface RowProps extends StackProps {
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
      style={[styles.row, justified[justify], wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const justified = styleTable(JUSTIFY, (justifyContent) => ({ justifyContent }));
const styles = StyleSheet.create({
  row: { flexDirection: "row", maxWidth: "100%" },
  wrap: { flexWrap: "wrap" },
});
