import type { Job, JobEdit } from "@tjd/core/contracts/jobs";
import { assignmentOutcome, checkDeletion } from "@tjd/core/jobs/assignment";
import { checkUnfinished } from "@tjd/core/jobs/moves";
import { checkAssignee, checkOwner, type JobRights } from "@tjd/core/jobs/rights";
import { PLAN } from "@tjd/core/jobs/versions";
import { checkVersion, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import type { Write } from "../http/context";
import { RefusalError } from "../http/refusal-error";
import { checkAssignment } from "../scheduler/assignment";
import { findVisibleJob, lockOwnJob } from "./access";
import { followEdit } from "./after-edit";
import { checkWindow, withFields, type JobFields } from "./fields";
import { moveJob } from "./move";
import { checkPlan, lockCrew } from "./plan";
import { presentJob } from "./present";
import { deleteJob, jobRowById, nextVersion, updateJob, type JobRow } from "./queries";
import { auditJobChange } from "./shared-audit";

type Column = keyof JobRow;

/** Everything else is the owner's booking. */
const isPlan = (column: Column): boolean => PLAN.some((term) => term === column);

function changedColumns(before: JobRow, after: JobRow): Column[] {
  return (Object.keys(after) as Column[]).filter((column) => after[column] !== before[column]);
}

function checkRights(rights: JobRights, fields: JobFields, changed: Column[]): Refusal | null {
  // Named at all, not only changed: a refusal must not tell a partner whether a guess was right.
  const touchesBooking = "pricingNotes" in fields || changed.some((column) => !isPlan(column));
  const touchesPlan = changed.some((column) => isPlan(column) && column in fields);
  return (
    (touchesBooking ? checkOwner(rights) : null) ?? (touchesPlan ? checkAssignee(rights) : null)
  );
}

type Edit = z.output<typeof JobEdit>;

async function changeFields(
  write: Write,
  seen: JobRow,
  { version, assignmentReason, reason, ...fields }: Omit<Edit, "status">,
): Promise<Job | Refusal> {
  const { id } = seen;
  await lockCrew(write, { ...seen, ...fields });
  const held = await lockOwnJob(write, id);
  if (isRefusal(held)) return held;

  const { job, rights } = held;
  const before = await presentJob(write, job);
  const planned = withFields(job, fields);
  const changed = changedColumns(job, planned);
  const outcome = assignmentOutcome(job, planned);
  const isPricingOnly = changed.every((column) => column === "pricingNotes");
  const refusal =
    checkVersion(version, before) ??
    checkRights(rights, fields, changed) ??
    (job.offeredToOrgId && (planned.driverId ?? planned.vehicleId)
      ? refuse("job_on_offer")
      : null) ??
    // The price is often agreed after the delivery, and is no part of its evidence.
    (isPricingOnly ? null : checkUnfinished(job.status)) ??
    checkWindow(planned);
  if (refusal) return refusal;
  if (isRefusal(outcome)) return outcome;
  if (changed.length === 0) return before;

  const isReplanned = changed.some(isPlan);
  const planRefusal =
    (await checkPlan(write, planned, job)) ??
    // The flags are about the carrier's driver, so they never answer the owner of a shared job.
    (isReplanned && rights.dispatchesForAssignee
      ? await checkAssignment(
          write,
          { ...planned, status: outcome?.status ?? job.status },
          assignmentReason,
        )
      : null);
  if (planRefusal) return planRefusal;

  const wasSeen = job.driverSeenVersion === job.version;
  const saved = await updateJob(write, job, {
    ...Object.fromEntries(changed.map((column) => [column, planned[column]])),
    isNewVersion: true,
    ...(isPricingOnly && wasSeen && { driverSeenVersion: nextVersion(write, job) }),
  });
  const final = isPricingOnly ? saved : await followEdit(write, job, saved, outcome);
  const after = await presentJob(write, final);
  const entry = { action: "changed", subjectKind: "job", subjectId: id, before, after } as const;
  if (isPricingOnly) await audit(write, { ...entry, after: { ...after, pricingReason: reason } });
  else await auditJobChange(write, job, entry);
  return after;
}

/** A new `status` is a move like any other, and if it is refused the whole edit is undone. */
export async function editJob(
  write: Write,
  id: string,
  { status, ...edit }: Edit,
): Promise<Job | Refusal> {
  const seen = await findVisibleJob(write, id);
  if (!seen) return refuse("not_found", "Job");
  const job = await changeFields(write, seen, edit);
  if (isRefusal(job) || !status || status === seen.status || status === job.status) return job;
  const moved = await moveJob(write, { jobId: id, status, reason: edit.reason });
  if (isRefusal(moved)) throw new RefusalError(moved);
  return presentJob(write, (await jobRowById(write.db, id))!);
}

export async function removeJob(write: Write, id: string): Promise<{ ok: true } | Refusal> {
  const held = await lockOwnJob(write, id);
  if (isRefusal(held)) return held;
  const before = await presentJob(write, held.job);
  const refusal = checkOwner(held.rights) ?? checkDeletion(before);
  if (refusal) return refusal;
  await deleteJob(write.db, id);
  await audit(write, { action: "deleted", subjectKind: "job", subjectId: id, before });
  return { ok: true };
}
