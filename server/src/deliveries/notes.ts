import type { NewProofNote, Proof } from "@tjd/core/contracts/deliveries";
import { seesRecordsBy } from "@tjd/core/jobs/rights";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Write } from "../http/context";
import { lockOwnJob, type HeldJob } from "../jobs/access";
import { insertProofNote, originOf, proofsBy } from "./queries";

/** A proof as it stands once its job is locked, for the office of either firm. */
export async function lockProof(
  write: Write,
  id: string,
): Promise<(HeldJob & { proof: Proof }) | Refusal> {
  const origin = await originOf(write.db, "proofs", id);
  const held = origin && (await lockOwnJob(write, origin.jobId));
  if (
    !held ||
    isRefusal(held) ||
    !held.rights.watches ||
    !seesRecordsBy(origin.orgId, held.job, write.caller)
  )
    return refuse("not_found", "Proof of delivery");
  const [proof] = await proofsBy(write.db, "id", id);
  return { ...held, proof: proof! };
}

/** The only way to correct a proof. */
export async function addProofNote(
  write: Write,
  proofId: string,
  { id = newId(), text }: NewProofNote,
): Promise<Proof | Refusal> {
  const { db, caller, now } = write;
  const held = await lockProof(write, proofId);
  if (isRefusal(held)) return held;
  await insertProofNote(db, {
    id,
    proofId,
    kind: "correction",
    text,
    byUserId: caller.id,
    at: now,
  });
  await audit(write, {
    action: "proof noted",
    subjectKind: "job",
    subjectId: held.job.id,
    after: { proofId, text },
  });
  return (await proofsBy(db, "id", proofId))[0]!;
}
