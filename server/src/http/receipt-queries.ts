import { prepared } from "../db/prepared";
import type { Db, NewRow, Row } from "../db/schema";

const insert = prepared((db, receipt: NewRow<"receipts">) =>
  db.insertInto("receipts").values(receipt),
);

/** Fails the transaction when the key is taken. A concurrent twin waits here until the first ends. */
export async function insertReceipt(db: Db, receipt: NewRow<"receipts">): Promise<void> {
  await insert.send(db, receipt);
}

export function findReceipt(
  db: Db,
  userId: string,
  key: string,
): Promise<Row<"receipts"> | undefined> {
  return db
    .selectFrom("receipts")
    .selectAll()
    .where("userId", "=", userId)
    .where("key", "=", key)
    .executeTakeFirst();
}
