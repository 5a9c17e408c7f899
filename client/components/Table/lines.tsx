import { memo, type ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Box from "@/components/Box";
import Cell from "@/components/Cell";
import Text from "@/components/Text";
import { Surface, SurfaceTitle } from "@/components/Touchable/surface";
import { color, radius, size, space } from "@/constants/theme";
import type { Column, RowsProps } from "./column";

const cellStyle = ({ weight = 1, align }: Pick<Column<never>, "weight" | "align">): ViewStyle => ({
  flex: weight,
  ...(align === "right" && { paddingRight: space.sm }),
  alignItems: align === "right" ? "flex-end" : "stretch",
});

function Lines<Row>({ label, rows, rowKey, columns, onRowPress }: RowsProps<Row>): ReactNode {
  return (
    <Box role="table" aria-label={label} style={styles.frame}>
      <Box role="row" style={[styles.row, styles.head]}>
        {columns.map((column, index) => (
          <Box key={index} role={column.title ? "columnheader" : "cell"} style={cellStyle(column)}>
            <Text size="caption" weight="semibold" tone="muted">
              {column.title}
            </Text>
          </Box>
        ))}
      </Box>
      {rows.map((row, place) => {
        const open = onRowPress && (() => onRowPress(row));
        return (
          <Surface
            key={rowKey(row, place)}
            role="row"
            onPress={open}
            style={[styles.row, styles.body]}
          >
            {columns.map((column, index) => (
              <Box key={index} role="cell" style={cellStyle(column)}>
                {index === 0 ? (
                  <SurfaceTitle onPress={open}>
                    <Cell weight="semibold">{column.cell(row)}</Cell>
                  </SurfaceTitle>
                ) : (
                  <Cell numeric={column.align === "right"}>{column.cell(row)}</Cell>
                )}
              </Box>
            ))}
          </Surface>
        );
      })}
    </Box>
  );
}

// The table draws again once it has been measured.
export default memo(Lines) as typeof Lines;

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.button,
    overflow: "hidden",
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  head: { minHeight: 40, backgroundColor: color.card },
  body: { minHeight: size.input, borderTopWidth: 1, borderColor: color.rule },
});
