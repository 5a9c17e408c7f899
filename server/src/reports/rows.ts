import type { CellValue } from "@tjd/core/reports/fields";

/** A row's place in its report's order. */
export type RowKey = (string | number)[];

export interface ReportRow {
  key: RowKey;
  /** One for each of the report's columns. */
  cells: CellValue[];
}

/** One report's rows, as one reader may see them. */
export interface Rows {
  /** The types in a key, which a cursor must match. */
  keyTypes: ("string" | "number")[];
  /** Small batches in order, with a pause between them in which other requests are served. */
  batches(after?: RowKey): AsyncIterable<ReportRow[]>;
  /** Stops counting at `most`. */
  count(most: number): Promise<number>;
}

export async function firstRows(
  batches: AsyncIterable<ReportRow[]>,
  most: number,
): Promise<ReportRow[]> {
  const rows: ReportRow[] = [];
  for await (const batch of batches) {
    if (rows.push(...batch) >= most) break;
  }
  return rows.slice(0, most);
}
