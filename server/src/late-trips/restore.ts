import { canBeVoided } from "@tjd/core/loads/states";
import { actingDriver } from "../accounts/acting-driver";
import type { Row } from "../db/schema";
import { changeToDelivered } from "../deliveries/complete";
import type { Write } from "../http/context";
import { lockJob, type JobRow } from "../jobs/queries";
import { recordMove } from "../jobs/record-move";
import { applyDecision } from "../loads/apply-decision";
import { checkRowsOf, updateCheck } from "../loads/queries";
import { upholdForDeparture } from "../loads/standing";
import { giveBackTo } from "../partners/resume";
import { appliedAmong, isTripKind } from "../refused-records/applied-queries";
import { progressBefore, refusedSince } from "./queries";
import { replay } from "./replay";

type ProofRow = Row<"proofs">;

const REOPENED = { finishedAt: null, cancelledAt: null };

/** A later driver's check is of another truck's load, and must not pass for this one's. */
async function voidLaterChecks(write: Write, proof: ProofRow): Promise<void> {
  for (const check of await checkRowsOf(write.db, [proof.jobId])) {
    const isLater = check.driverId !== proof.byUserId && check.jobVersion > proof.jobVersion;
    if (!isLater || check.orgId !== proof.orgId || !canBeVoided(check.state)) continue;
    await applyDecision(
      write,
      (await lockJob(write, proof.jobId))!,
      check,
      { outcome: "voided", by: write.caller, changes: ["unassigned"] },
      { kind: "load_voided", reason: `${check.driverName} did not deliver this load` },
    );
  }
}

/** The job is about to end, so no approver will meet these checks on the waiting list. */
async function replayForReview(
  asDriver: Write,
  jobId: string,
  records: Row<"refusedRecords">[],
): Promise<void> {
  const { db } = asDriver;
  const earlier = await checkRowsOf(db, [jobId]);
  for (const record of records) await replay(asDriver, record);
  for (const { id } of (await checkRowsOf(db, [jobId])).slice(earlier.length))
    await updateCheck(db, id, { queue: "review" });
}

/**
 * Accepting a delivery accepts the trip that led to it. The job goes back to that driver where they
 * left it, and what was refused while it was not theirs is applied.
 */
export async function restoreTrip(write: Write, job: JobRow, proof: ProofRow): Promise<void> {
  const { db } = write;
  if (proof.orgId !== job.assigneeOrgId) await giveBackTo(write, job, proof.orgId);
  const isStillTheirs = job.driverId === proof.byUserId;
  // Before its paper proof, the office had entered every step itself.
  if (proof.enteredByOffice || (isStillTheirs && job.status === "delivered")) return;

  const { status, at } = await progressBefore(db, proof);
  const refused = (await refusedSince(db, proof, at)).filter(({ kind }) => isTripKind(kind));
  const hasUnapplied = (await appliedAmong(db, refused)).size < refused.length;
  if (!isStillTheirs || (hasUnapplied && status !== job.status)) {
    const resumption = { status, kind: "resumed", reason: "Their delivery was accepted" } as const;
    // Their check is judged against the units that were planned for them.
    const change = await changeToDelivered(write, job, {
      ...proof,
      vehicleId: null,
      trailerIds: null,
    });
    await recordMove(write, job, resumption, { ...change, ...REOPENED });
    await voidLaterChecks(write, proof);
  }
  const asDriver = { ...write, caller: await actingDriver(write.db, proof.orgId, proof.byUserId) };
  await replayForReview(asDriver, job.id, refused);
  // A truck that had already left has no departure among its refused records.
  await upholdForDeparture(asDriver, proof);
}
