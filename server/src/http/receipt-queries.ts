import type { Db, NewRow, Row } from "../db/schema";
import type { Answer } from "./answer";

type Identity = Pick<Row<"receipts">, "userId" | "key">;

/** False when the key is taken. On PostgreSQL a concurrent twin waits here until the first ends. */
export async function claimReceipt(db: Db, receipt: NewRow<"receipts">): Promise<boolean> {
  const claim = await db
    .insertInto("receipts")
    .values(receipt)
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  return claim.numInsertedOrUpdatedRows === 1n;
}

export function readReceipt(db: Db, identity: Identity): Promise<Row<"receipts">> {
  return db
    .selectFrom("receipts")
    .selectAll()
    .where((where) => where.and(identity))
    .executeTakeFirstOrThrow();
}

export async function fillReceipt(
  db: Db,
  identity: Identity,
  { status, json }: Answer,
): Promise<void> {
  await db
    .updateTable("receipts")
    .set({ status, answer: json })
    .where((where) => where.and(identity))
    .execute();
}

export async function releaseReceipt(db: Db, identity: Identity): Promise<void> {
  await db
    .deleteFrom("receipts")
    .where((where) => where.and(identity))
    .execute();
}
