import { setImmediate as nextTurn } from "node:timers/promises";
import type { Db } from "./schema";

const MOST_ROWS = 200;

/**
 * Stores together the rows that arrive in one turn of the event loop, so that they share a
 * statement and a flush. Every caller waits for that flush, and a fault fails them all.
 * `gather` may hold a group open for longer.
 */
export function groupCommit<Row>(
  store: (db: Db, rows: Row[]) => Promise<unknown>,
  gather: () => Promise<unknown> = nextTurn,
): (db: Db, row: Row) => Promise<unknown> {
  const gathering = new WeakMap<Db, { rows: Row[]; stored: Promise<unknown> }>();
  return (db, row) => {
    let group = gathering.get(db);
    if (!group || group.rows.length === MOST_ROWS) {
      const rows: Row[] = [];
      const stored = gather().then(() => {
        gathering.delete(db);
        return store(db, rows);
      });
      gathering.set(db, (group = { rows, stored }));
    }
    group.rows.push(row);
    return group.stored;
  };
}
