import type { Db, NewRow, Schema } from "./schema";

/** False when a unique key of any of the rows is taken. The others are inserted even so. */
export async function insertIfNew<Name extends keyof Schema>(
  db: Db,
  table: Name,
  rows: NewRow<Name>[],
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(rows as never)
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === BigInt(rows.length);
}
