import type { AssignmentOutlook, AssignmentQuery } from "@tjd/core/contracts/scheduler";
import { unitIdsOf } from "@tjd/core/loads/assessment";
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

/** The jobs that bear on one, and the drivers whose hours decide when those end. */
async function planAround(
  { db, now, caller: { orgId } }: Read,
  job: PlannedJob,
): Promise<{ plan: PlannedJob[]; driverIds: string[] }> {
  const from = planBegins(now, job.plannedStart);
  const sharing = await plannedJobs(
    db,
    orgId,
    { from, to: Math.max(now, job.plannedStart) + FATIGUE_REACH },
    { driverIds: [job.driverId], unitIds: unitIdsOf(job) },
  );
  // Whoever has a unit beforehand keeps it for as long as their own breaks and earlier jobs take.
  const holders = sharing.filter(
    ({ id, driverId, plannedStart }) =>
      id !== job.id && driverId !== job.driverId && plannedStart <= job.plannedStart,
  );
  const holderIds = [...new Set(holders.map(({ driverId }) => driverId!))];
  const theirs =
    holderIds.length === 0
      ? []
      : await plannedJobs(
          db,
          orgId,
          { from, to: job.plannedStart + 1 },
          { driverIds: holderIds, unitIds: [] },
        );
  const rows = new Map([...sharing, ...theirs].map((row) => [row.id, row]));
  return { plan: [...rows.values()].map(plannedJobOf), driverIds: [job.driverId, ...holderIds] };
}

/** Undefined when the driver is not the organisation's. */
async function assessJob(read: Read, job: PlannedJob): Promise<Assessment | undefined> {
  const { db, caller } = read;
  const { plan, driverIds } = await planAround(read, job);
  const drivers = await peopleOf(db, caller.orgId, driverIds);
  if (!drivers.some(({ id }) => id === job.driverId)) return undefined;
  const units = await unitsOf(db, caller.orgId, [job.vehicleId ?? "", ...job.trailerIds]);
  return assess(job, plan, await factsAbout(read, drivers, units));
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
