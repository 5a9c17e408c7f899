import { refuse } from "@tjd/core/refusals";
import { answerFor, type Answer } from "./answer";
import type { Write } from "./context";
import { claimReceipt, fillReceipt, readReceipt, releaseReceipt } from "./receipt-queries";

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

  if (!(await claimReceipt(db, { ...identity, requestHash, at: now }))) {
    const first = await readReceipt(db, identity);
    return first.requestHash === requestHash
      ? { status: first.status!, json: first.answer! }
      : answerFor(refuse("key_reused"));
  }
  const answer = await run();
  if (answer.status === 200 || receipt.keepsRefusals) await fillReceipt(db, identity, answer);
  else await releaseReceipt(db, identity);
  return answer;
}
