import { insertIfNew } from "../db/insert";
import { nameOf } from "../db/names";
import type { Db, NewRow, Row } from "../db/schema";

type IssuedCodeRow = Row<"issuedCodes"> & { issuedByName: string };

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

/** False when a code was already issued for this request. */
export function insertIssuedCode(db: Db, code: NewRow<"issuedCodes">): Promise<boolean> {
  return insertIfNew(db, "issuedCodes", [code]);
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
