import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Cell from "@/components/Cell";
import Facts from "@/components/Facts";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import { Surface, SurfaceTitle } from "@/components/Touchable/surface";
import { color, radius, space } from "@/constants/theme";
import type { RowsProps } from "./column";

function Cards<Item>({ label, rows, rowKey, columns, onRowPress }: RowsProps<Item>): ReactNode {
  const [first, ...others] = columns;
  const corners = others.filter((column) => column.corner);
  const facts = others.filter((column) => !column.corner);
  return (
    <Stack role="list" aria-label={label}>
      {rows.map((row, place) => {
        const open = onRowPress && (() => onRowPress(row));
        return (
          <Surface key={rowKey(row, place)} role="listitem" onPress={open} style={styles.card}>
            <Row justify="between" wrap>
              <SurfaceTitle besideOthers onPress={open}>
                <Cell size="lead" weight="bold">
                  {first?.cell(row)}
                </Cell>
              </SurfaceTitle>
              {corners.map((column, index) => (
                <Cell key={index}>{column.cell(row)}</Cell>
              ))}
            </Row>
            {facts.length > 0 && (
              <Facts items={facts.map(({ title, cell }) => ({ label: title, value: cell(row) }))} />
            )}
          </Surface>
        );
      })}
    </Stack>
  );
}

// The table draws again once it has been measured.
export default memo(Cards) as typeof Cards;

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
});
