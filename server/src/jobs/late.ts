import { formatDayTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { zoneAbbreviation } from "@tjd/core/time/zones";
import { userRowBy } from "../accounts/queries";
import type { Scope, Work } from "../http/context";
import { transact } from "../http/transact";
import { jobTitle, tellCarrier, tellOwner } from "./alerts";
import { idsOfLateJobs, lockJob, updateJob } from "./queries";

const LATE_JOBS_PER_SWEEP = 500;

async function raiseLate(work: Work, id: string): Promise<void> {
  const job = await lockJob(work, id);
  if (!job || job.lateAt === null || job.lateAt >= work.now) return;
  await updateJob(work, job, { lateAt: null });

  const timeText = (at: number): string =>
    `${formatDayTime(job.timezone, at)} ${zoneAbbreviation(job.timezone, at)}`;
  const message = `${jobTitle(job)} was not delivered by ${timeText(job.windowEnd)}.`;
  const alert = {
    kind: "job_late",
    occasion: String(job.windowEnd),
    occurredAt: job.windowEnd,
  } as const;
  const driver = job.driverId ? await userRowBy(work.db, "id", job.driverId) : undefined;
  const lastContactAt = driver?.lastContactAt ?? null;
  const heard = lastContactAt
    ? `was last heard from ${timeText(lastContactAt)}`
    : "has not been heard from";
  await tellCarrier(work, job, {
    ...alert,
    message: `${message} ${driver ? `${driver.name} ${heard}.` : "It has no driver."}`,
    detail: { lastContactAt: iso(lastContactAt) },
  });
  await tellOwner(work, job, { ...alert, message });
}

/** Raises `job_late` once for each window that has closed on an undelivered job. */
export async function sweepLateJobs(scope: Scope): Promise<void> {
  for (const id of await idsOfLateJobs(scope.db, scope.now, LATE_JOBS_PER_SWEEP)) {
    await transact(scope, (work) => raiseLate(work, id));
  }
}
