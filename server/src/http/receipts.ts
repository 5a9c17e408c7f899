import { refuse } from "@tjd/core/refusals";
import { answerFor, type Answer } from "./answer";
import type { Read, Write } from "./context";
import { findReceipt, insertReceipt } from "./receipt-queries";
import { transact } from "./transact";

export interface Receipt {
  key: string;
  requestHash: string;
  /** False when a create's id serves as the key: a refused create may be corrected and sent again. */
  keepsRefusals: boolean;
}

/**
 * Commits a write once per key. Repeats are rare, so none is looked for first: the receipt goes in
 * with the commit, and a repeat fails there at the latest, is undone, and gets the first answer.
 */
export async function transactOnce(
  read: Read,
  { key, requestHash, keepsRefusals }: Receipt,
  run: (write: Write) => Promise<Answer>,
): Promise<Answer> {
  const userId = read.caller.id;
  try {
    return await transact(read, async (write) => {
      const { status, json } = await run(write);
      if (status < 300 || keepsRefusals) {
        const receipt = { userId, key, requestHash, status, answer: json, at: read.now };
        await insertReceipt(write.db, receipt);
      } else if (await findReceipt(write.db, userId, key)) {
        throw new Error("The write is a repeat");
      }
      return { status, json };
    });
  } catch (error) {
    const first = await findReceipt(read.db, userId, key);
    if (!first) throw error;
    return first.requestHash === requestHash
      ? { status: first.status, json: first.answer }
      : answerFor(refuse("key_reused"));
  }
}
