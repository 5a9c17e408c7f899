import type { NewProof, Proof } from "@tjd/core/contracts/deliveries";
import { exceptionOf } from "@tjd/core/deliveries/outcomes";
import { checkProof, checkProofBooking, conflictReason } from "@tjd/core/deliveries/rules";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Write } from "../http/context";
import { updateJob, type JobRow } from "../jobs/queries";
import { departureRefused } from "../jobs/unheard";
import { jobAtVersion } from "../jobs/versions";
import { attachFiles } from "../media/attachments";
import { beginCapture } from "./capture";
import { completeJob } from "./complete";
import { decideConflict } from "./conflicts";
import { withConsignments } from "./consignment";
import { presentProof } from "./present";
import { insertProof, proofsBy } from "./queries";

type Request = z.output<typeof NewProof>;

export function fileKeysOf({ signatureKey, photoKeys }: Request): string[] {
  return signatureKey ? [signatureKey, ...photoKeys] : photoKeys;
}

const CONTENT = [
  "byUserId",
  "at",
  "receiverName",
  "signatureKey",
  "photoKeys",
  "itemCount",
  "note",
] as const;

/** A driver may send a refused proof again, and it is already on file. */
async function resend(
  write: Write,
  job: JobRow,
  stored: Proof,
  refusal: Refusal | null,
): Promise<Proof | Refusal> {
  if (stored.id === job.proofId) return stored;
  if (stored.state === "set_aside") return refuse("proof_set_aside");
  const reason = "Sent again once the job was at the drop";
  return refusal ?? decideConflict(write, job, stored, { accept: true, reason });
}

/** Completes the job, or keeps the proof as a conflict and answers with the refusal. */
export async function recordProof(write: Write, request: Request): Promise<Proof | Refusal> {
  const begun = await beginCapture(write, request);
  if (isRefusal(begun)) return begun;
  const { job, rights, capture } = begun;
  const had = await jobAtVersion(write.db, job, capture.jobVersion);
  const refusal = checkProof(job, rights) ?? checkProofBooking(had, job);
  const row = {
    ...capture,
    receiverName: request.receiverName,
    signatureKey: request.signatureKey ?? null,
    itemCount: request.itemCount ?? null,
    exception: exceptionOf(request, had.expectedItemCount),
    refusedReason: refusal && conflictReason(job.status, rights, refusal),
  };
  const [named] = await withConsignments(write.db, [row]);
  let proof = presentProof(named!, []);

  const stored = (await proofsBy(write.db, "jobId", job.id)).find(({ id }) => id === proof.id);
  if (stored && CONTENT.every((field) => isDeepStrictEqual(stored[field], proof[field]))) {
    return resend(write, job, stored, refusal);
  }
  // Corrected after a refusal: both versions are evidence.
  if (stored) proof = { ...proof, id: newId() };

  const unusable = await attachFiles(write, fileKeysOf(request), { kind: "proof", id: proof.id });
  if (unusable) return unusable;
  const filed = { ...row, id: proof.id };
  await insertProof(write.db, filed);
  if (proof.enteredByOffice) {
    await audit(write, {
      action: "paper proof entered",
      subjectKind: "job",
      subjectId: job.id,
      after: proof,
    });
  }
  // An approval that was voided on the road had no later departure to restore it.
  if (!refusal && job.loadApproval === "none") await departureRefused(write, capture);
  await (refusal ? updateJob(write, job, { hasConflict: 1 }) : completeJob(write, job, filed));
  return refusal ?? proof;
}
