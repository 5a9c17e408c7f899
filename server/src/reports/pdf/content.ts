import type { Zone } from "@tjd/core/time/zones";

/** A fact with no value is left out. */
export type Fact = [label: string, value: string | null | undefined];

export interface TableBlock {
  columns: (string | { title: string; alignRight: boolean })[];
  rows: string[][];
  ifEmpty?: string;
}

/** A table too long to hold. Its rows are read twice: to size the columns, and to draw. */
export interface LongTable extends Pick<TableBlock, "columns"> {
  batches(): AsyncIterable<string[][]> | Iterable<string[][]>;
}

export interface Picture {
  caption: string;
  /** A JPEG, or null when the file is missing. Put off until its block is drawn. */
  load(): Promise<Buffer | null>;
}

export type Block =
  | { heading: string }
  | { subheading: string }
  | { text: string; warning?: boolean }
  | { facts: Fact[] }
  | { pictures: Picture[] }
  | TableBlock
  | LongTable;

/** What a PDF says, with nothing of how it is laid out. */
export interface PdfContent {
  title: string;
  /** The zone of every time in it. */
  zone: Zone;
  /** Default: portrait. "wide" is A3, "widest" is A2, and the others are A4. */
  paper?: "portrait" | "landscape" | "wide" | "widest";
  /** Printed at the foot of every page. */
  notice?: string;
  blocks: Block[];
}
