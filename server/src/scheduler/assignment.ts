import type { AssignmentOutlook, AssignmentQuery } from "@tjd/core/contracts/scheduler";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { assess, checkAssessment, type Assessment } from "@tjd/core/scheduler/assignment";
import type { PlannedJob } from "@tjd/core/scheduler/facts";
import { isRed } from "@tjd/core/scheduler/flags";
import type { z } from "zod";
import { audit } from "../audit/audit";
import type { Read, Write } from "../http/context";
import { factsAbout, FATIGUE_REACH, planBegins, plannedJobOf, type JobToPlan } from "./facts";
import { presentOutlook } from "./present";
import { findBoardJob, peopleOf, plannedJobs, unitsOf } from "./queries";
import { DESPITE_RED_FLAGS } from "./red-flag-queries";

/** Undefined when the driver is not the organisation's. */
async function assessJob(read: Read, job: PlannedJob): Promise<Assessment | undefined> {
  const {
    db,
    now,
    caller: { orgId },
  } = read;
  const drivers = await peopleOf(db, orgId, [job.driverId]);
  if (drivers.length === 0) return undefined;
  const units = await unitsOf(db, orgId, [job.vehicleId ?? "", ...job.trailerIds]);
  const range = {
    from: planBegins(now, job.plannedStart),
    to: Math.max(now, job.plannedStart) + FATIGUE_REACH,
  };
  const plan = await plannedJobs(db, orgId, range, job);
  return assess(job, plan.map(plannedJobOf), await factsAbout(read, drivers, units));
}

export async function previewAssignment(
  read: Read,
  { jobId, vehicleId, workMinutes, ...proposed }: z.output<typeof AssignmentQuery>,
): Promise<AssignmentOutlook | Refusal> {
  const saved = jobId ? await findBoardJob(read.db, read.caller.orgId, jobId) : undefined;
  const assessment = await assessJob(read, {
    ...proposed,
    id: saved?.id ?? "unsaved",
    number: saved?.number,
    status: saved?.status ?? "draft",
    vehicleId: vehicleId ?? null,
    workMinutes: workMinutes ?? null,
  });
  if (!assessment) return refuse("not_found", "Driver");
  return { ...presentOutlook(assessment), refusal: assessment.refusal?.reason ?? null };
}

/**
 * Asked of a job as it is about to be saved, with its driver and vehicle locked. It records the
 * reason for going ahead despite red flags, so no check may follow it.
 */
export async function checkAssignment(
  write: Write,
  job: JobToPlan,
  reason: string | undefined,
): Promise<Refusal | null> {
  if (job.driverId === null) return null;
  const assessment = await assessJob(write, plannedJobOf(job));
  if (!assessment) return refuse("not_found", "Driver");
  // Without a vehicle the job stays a draft, and its flags are answered for when it is scheduled.
  if (job.vehicleId === null) return assessment.refusal;

  const refusal = checkAssessment(assessment, reason);
  const flags = assessment.flags.filter(isRed).map(({ text }) => text);
  if (!refusal && flags.length > 0) {
    await audit(write, {
      action: DESPITE_RED_FLAGS,
      subjectKind: "job",
      subjectId: job.id,
      after: { flags, reason },
    });
  }
  return refusal;
}
