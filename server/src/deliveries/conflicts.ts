import type { Proof, Settlement } from "@tjd/core/contracts/deliveries";
import { checkSettlement } from "@tjd/core/deliveries/rules";
import { checkAssignee, checkOwner, settlerOf } from "@tjd/core/jobs/rights";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import type { Row } from "../db/schema";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { tellDriver, tellDrivers, tellOtherFirm } from "../jobs/alerts";
import { lockJob, updateJob, type JobRow } from "../jobs/queries";
import { jobAtVersion } from "../jobs/versions";
import { completeJob } from "./complete";
import { lockProof, noteOnProof } from "./notes";
import { originOf, proofRowById, proofsBy } from "./queries";

/** Fired ahead of the job's completion. A handler may move the job. */
export const deliveryAccepted = hook<[write: Write, job: JobRow, proof: Row<"proofs">]>();

async function acceptDelivery(
  write: Write,
  before: JobRow,
  proofId: string,
  reason: string,
): Promise<void> {
  const proof = await proofRowById(write.db, proofId);
  await deliveryAccepted(write, before, proof);
  const job = await completeJob(write, (await lockJob(write, before.id))!, proof, reason);
  await tellOtherFirm(write, job, "was accepted as delivered");
}

/** Tells the driver who made the proof, and any other who had the job meanwhile. */
async function tellOfDecision(
  write: Write,
  job: JobRow,
  proof: Proof,
  { accept, reason }: Settlement,
): Promise<void> {
  const outcome = accept ? "was accepted as delivered" : `stays as it was: ${reason}`;
  if (proof.enteredByOffice || proof.byUserId === job.driverId)
    return tellDrivers(write, job, job, outcome);

  const had = await jobAtVersion(write.db, job, proof.jobVersion);
  await tellDriver(
    write,
    { ...had, assigneeOrgId: proof.orgId, version: job.version },
    proof.byUserId,
    outcome,
  );
  const maker = proof.orgId === job.assigneeOrgId ? proof.byName : "another carrier";
  const toHolder = accept ? `was delivered by ${maker}, and is no longer yours` : "stays as it was";
  await tellDrivers(write, job, job, toHolder);
}

/** Accepting approves no load, so a missed approval stays on the record. */
export async function decideConflict(
  write: Write,
  before: JobRow,
  proof: Proof,
  { accept, reason }: Settlement,
): Promise<Proof> {
  await noteOnProof(write, proof.id, { kind: accept ? "accepted" : "set_aside", text: reason });
  if (accept && before.proofId) {
    const replaced = `Replaced by the proof that ${proof.byName} recorded`;
    await noteOnProof(write, before.proofId, { kind: "set_aside", text: `${replaced}: ${reason}` });
  }

  const proofs = await proofsBy(write.db, "jobId", before.id);
  const hasConflict = toFlag(proofs.some(({ state }) => state === "conflict"));
  const job = await updateJob(write, before, { hasConflict, isNewVersion: true });
  await tellOfDecision(write, job, proof, { accept, reason });
  if (accept) await acceptDelivery(write, job, proof.id, reason);
  return proofs.find(({ id }) => id === proof.id)!;
}

export async function settleConflict(
  write: Write,
  proofId: string,
  settlement: Settlement,
): Promise<Proof | Refusal> {
  // Accepting applies the driver's other records, and a driver is locked ahead of a job.
  const origin = await originOf(write.db, "proofs", proofId);
  if (origin) await lockRow(write, "users", origin.byUserId);
  const held = await lockProof(write, proofId);
  if (isRefusal(held)) return held;
  const { job, rights, proof } = held;
  const checkSettler = settlerOf(proof, job) === job.assigneeOrgId ? checkAssignee : checkOwner;
  const proofs = await proofsBy(write.db, "jobId", job.id);
  const refusal = checkSettler(rights) ?? checkSettlement(proof, proofs, settlement.accept);
  if (refusal) return refusal;
  await audit(write, {
    action: settlement.accept ? "delivery accepted" : "delivery set aside",
    subjectKind: "job",
    subjectId: job.id,
    before: { status: job.status },
    after: {
      status: settlement.accept ? "delivered" : job.status,
      proofId,
      reason: settlement.reason,
    },
  });
  return decideConflict(write, job, proof, settlement);
}
