import type { Work } from "../http/context";
import { prepared } from "./prepared";
import type { Row, Schema } from "./schema";

type TableWithId = {
  [Name in keyof Schema]: "id" extends keyof Schema[Name] ? Name : never;
}[keyof Schema];

const lockedRow = prepared((db, { id }: { id: string }, [table, locks]: [TableWithId, boolean]) => {
  const row = db.selectFrom(table).selectAll().where("id", "=", id);
  return locks ? row.forNoKeyUpdate() : row;
});

/**
 * Reads a row and holds it until the transaction ends. Lock in this order, and by id within a
 * kind: link, job-number counter, driver, vehicle, job. On SQLite the transaction is the lock.
 */
export async function lockRow<Name extends TableWithId>(
  work: Work,
  table: Name,
  id: string,
): Promise<Row<Name> | undefined> {
  const [row] = await lockedRow.rows(work.db, { id }, [table, work.env.dialect === "postgres"]);
  return row as Row<Name> | undefined;
}
