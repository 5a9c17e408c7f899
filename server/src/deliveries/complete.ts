import type { Proof } from "@tjd/core/contracts/deliveries";
import { EXCEPTION_PHRASES } from "@tjd/core/deliveries/outcomes";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { jobTitle, tellBothFirms } from "../jobs/alerts";
import type { JobRow } from "../jobs/queries";
import { recordMove } from "../jobs/record-move";

/** Marks a locked job delivered, at its proof's original time. */
export async function completeJob(
  write: Write,
  before: JobRow,
  proof: Proof,
  reason?: string,
): Promise<JobRow> {
  const { lat, lng, accuracyM, exception } = proof;
  const at = Date.parse(proof.at);
  const enteredByOffice = proof.enteredByOffice || proof.byUserId !== write.caller.id;
  const madeOn = { ...proof, jobVersionInferred: toFlag(proof.jobVersionInferred) };
  const { job } = await recordMove(
    write,
    before,
    { status: "delivered", at, lat, lng, accuracyM, reason, enteredByOffice, madeOn },
    { proofId: proof.id, deliveryProblem: exception },
  );
  if (exception) {
    await tellBothFirms(write, job, {
      kind: "delivery_exception",
      occasion: proof.id,
      occurredAt: at,
      message:
        `${jobTitle(job)} was delivered ${EXCEPTION_PHRASES[exception]}. ${proof.note}`.trim(),
    });
  }
  return job;
}
