import { isLate } from "@tjd/core/jobs/lateness";
import { isFinished } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import type { Cause, Ending, StoredAlert, TrueAlert } from "../alerts/causes";
import { JOB, type JobFacts } from "./alert-queries";
import { forCarrier, forOwner, jobTimeText, jobTitle } from "./alerts";

/** Why an alert no longer concerns its firm at all, if that is so. */
export function outOfHand(job: JobFacts, { orgId }: StoredAlert): string | null {
  if (job.status === "cancelled") return "Job cancelled";
  return [job.ownerOrgId, job.assigneeOrgId].includes(orgId) ? null : "Returned to its owner";
}

/** The same, for an alert that a delivery also ends. */
export function doneWith(job: JobFacts, alert: StoredAlert): string | null {
  return outOfHand(job, alert) ?? (job.status === "delivered" ? "Delivered" : null);
}

function lateAlerts(job: JobFacts): TrueAlert[] {
  const { windowEnd, driverName, driverLastContactAt: lastContactAt } = job;
  const message = `${jobTitle(job)} was not delivered by ${jobTimeText(job, windowEnd)}.`;
  const alert = { occasion: String(windowEnd), occurredAt: windowEnd, message };
  const heard = lastContactAt
    ? `was last heard from ${jobTimeText(job, lastContactAt)}`
    : "has not been heard from";
  const withDriver = {
    ...alert,
    message: `${message} ${driverName ? `${driverName} ${heard}.` : "It has no driver."}`,
    detail: { lastContactAt: iso(lastContactAt) },
  };
  return [forCarrier(job, withDriver), ...forOwner(job, alert)];
}

export const jobLate: Cause<"job_late", JobFacts> = {
  kind: "job_late",
  subject: JOB,
  find: (job, { now }) => ({
    alerts: isLate(job, now) ? lateAlerts(job) : [],
    otherwise: (alert) =>
      outOfHand(job, alert) ??
      (alert.occurredAt === job.windowEnd ? "Was on time" : "New window set"),
    holdsUntil: isFinished(job.status) || isLate(job, now) ? null : job.windowEnd + 1,
  }),
};

export const driverInactive: Cause<"job_driver_inactive", JobFacts> = {
  kind: "job_driver_inactive",
  subject: JOB,
  find(job) {
    const isStranded = job.hasFormerDriver && !isFinished(job.status);
    const message = `${jobTitle(job)} needs another driver, as ${job.driverName} is no longer an active driver.`;
    const change = job.driverId ? "Assignment changed" : "Unassigned";
    return {
      alerts: isStranded ? [forCarrier(job, { message })] : [],
      otherwise: (alert) =>
        doneWith(job, alert) ??
        (alert.driverId === job.driverId ? "Its driver was reactivated" : change),
    };
  },
};

export const declineAnswered: Ending<JobFacts> = {
  kind: "job_declined",
  subject: JOB,
  resolution(job, alert) {
    if (job.offeredToOrgId) return "Offered to a partner";
    return doneWith(job, alert) ?? (job.status === "draft" ? null : "Assignment changed");
  },
};

export const jobNewsOvertaken: Ending<JobFacts> = {
  kind: "job_changed",
  subject: JOB,
  resolution: ({ status, finishedAt }, { createdAt }) =>
    status === "delivered" && createdAt < finishedAt! ? "Delivered" : null,
};
