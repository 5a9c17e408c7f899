import type { ReactNode } from "react";

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** Its share of the width; 1 unless given. */
  weight?: number;
  align?: "left" | "right";
  /** On a card, sits at the top right without its title. */
  corner?: boolean;
}

export interface RowsProps<Row> {
  label: string;
  rows: readonly Row[];
  rowKey: (row: Row, index: number) => string;
  columns: readonly Column<Row>[];
  onRowPress?: (row: Row) => void;
}
