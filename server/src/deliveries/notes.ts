import type { NewProofNote, Proof, ProofNote } from "@tjd/core/contracts/deliveries";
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

export function noteOnProof(
  { db, caller, now }: Write,
  proofId: string,
  { id = newId(), kind, text }: NewProofNote & Pick<ProofNote, "kind">,
): Promise<void> {
  return insertProofNote(db, { id, proofId, kind, text, byUserId: caller.id, at: now });
}

/** The only way to correct a proof. */
export async function addProofNote(
  write: Write,
  proofId: string,
  { id, text }: NewProofNote,
): Promise<Proof | Refusal> {
  const held = await lockProof(write, proofId);
  if (isRefusal(held)) return held;
  await noteOnProof(write, proofId, { id, kind: "correction", text });
  await audit(write, {
    action: "proof noted",
    subjectKind: "job",
    subjectId: held.job.id,
    after: { proofId, text },
  });
  return (await proofsBy(write.db, "id", proofId))[0]!;
}
