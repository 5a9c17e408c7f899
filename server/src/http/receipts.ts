import { refuse } from "@tjd/core/refusals";
import { answerFor, type Answer } from "./answer";
import type { Write } from "./context";

export interface Receipt {
  key: string;
  requestHash: string;
  /** False when a create's id serves as the key: a refused create may be corrected and sent again. */
  keepsRefusals: boolean;
}

/** Runs a write once per key. A repeat gets the first answer, before any rule is asked again. */
export async function withReceipt(
  write: Write,
  receipt: Receipt,
  run: () => Promise<Answer>,
): Promise<Answer> {
  const { db, caller, now } = write;
  const { key, requestHash } = receipt;
  const identity = { userId: caller.id, key };

  // On PostgreSQL a concurrent twin waits here until this transaction ends.
  const claim = await db
    .insertInto("receipts")
    .values({ ...identity, requestHash, at: now })
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  if (claim.numInsertedOrUpdatedRows === 0n) {
    const first = await db
      .selectFrom("receipts")
      .selectAll()
      .where((where) => where.and(identity))
      .executeTakeFirstOrThrow();
    return first.requestHash === requestHash
      ? { status: first.status!, json: first.answer! }
      : answerFor(refuse("key_reused"));
  }

  const answer = await run();
  if (answer.status === 200 || receipt.keepsRefusals) {
    await db
      .updateTable("receipts")
      .set({ status: answer.status, answer: answer.json })
      .where((where) => where.and(identity))
      .execute();
  } else {
    await db
      .deleteFrom("receipts")
      .where((where) => where.and(identity))
      .execute();
  }
  return answer;
}
