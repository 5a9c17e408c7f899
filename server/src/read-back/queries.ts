import { nameOf } from "../db/names";
import type { Db, NewRow, Row } from "../db/schema";

export type IssuedCodeRow = Row<"issuedCodes"> & { issuedByName: string };

export function findIssuedCode(
  db: Db,
  driverId: string,
  requestNumber: string,
): Promise<IssuedCodeRow | undefined> {
  return db
    .selectFrom("issuedCodes")
    .selectAll("issuedCodes")
    .select(nameOf("issuedBy", "issuedAt").as("issuedByName"))
    .where("driverId", "=", driverId)
    .where("requestNumber", "=", requestNumber)
    .executeTakeFirst();
}

export async function saveIssuedCode(db: Db, code: NewRow<"issuedCodes">): Promise<void> {
  await db
    .insertInto("issuedCodes")
    .values(code)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(code))
    .execute();
}

/** False when it was already spent on something else. */
export async function spendCode(db: Db, id: string, subjectId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("issuedCodes")
    .set({ usedFor: subjectId })
    .where("id", "=", id)
    .where((where) => where.or([where("usedFor", "is", null), where("usedFor", "=", subjectId)]))
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
