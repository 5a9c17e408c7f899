import { useState } from "react";

const ROWS_AT_A_TIME = 50;

/** Pages a list that is held whole, as props for `Table`: drawing hundreds of rows is slow. */
export function useFirstRows<Row>(
  all: Row[],
  atATime = ROWS_AT_A_TIME,
): { rows: Row[]; onMore?: () => void } {
  const [pages, setPages] = useState(1);
  const shown = pages * atATime;
  const onMore = shown < all.length ? () => setPages(pages + 1) : undefined;
  return { rows: all.slice(0, shown), onMore };
}
