import { sql } from "kysely";
import type { Work } from "../http/context";
import type { Row, Schema } from "./schema";

type TableWithId = {
  [Name in keyof Schema]: "id" extends keyof Schema[Name] ? Name : never;
}[keyof Schema];

/**
 * Reads a row and holds it until the transaction ends. Lock in this order, and by id within a
 * kind: link, job-number counter, driver, vehicle, job. On SQLite the transaction is the lock.
 */
export async function lockRow<Name extends TableWithId>(
  work: Work,
  table: Name,
  id: string,
): Promise<Row<Name> | undefined> {
  const lock = sql.raw(work.env.dialect === "postgres" ? "for no key update" : "");
  const { rows } = await sql<
    Row<Name>
  >`select * from ${sql.table(table)} where id = ${id} ${lock}`.execute(work.db);
  return rows[0];
}
