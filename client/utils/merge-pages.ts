export interface Paged<Row> {
  /** In order. */
  rows: Row[];
  hasMore: boolean;
}

/** Merges lists that are read a page at a time, up to the first place where one may have a gap. */
export function mergePages<Row extends { order: string }>(lists: Paged<Row>[]): Row[] {
  const ends = lists.filter(({ hasMore }) => hasMore).map(({ rows }) => rows.at(-1));
  const merged = lists
    .flatMap(({ rows }) => rows)
    .sort((one, other) => one.order.localeCompare(other.order));
  const last = merged.findIndex((row) => ends.includes(row));
  return last < 0 ? merged : merged.slice(0, last + 1);
}
