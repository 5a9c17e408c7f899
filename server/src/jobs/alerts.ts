import { isForToday } from "@tjd/core/jobs/start";
import { isOnBoard } from "@tjd/core/jobs/states";
import { isSubcontracted } from "@tjd/core/partners/offers";
import { formatDayTime } from "@tjd/core/time/format";
import { zoneAbbreviation } from "@tjd/core/time/zones";
import { raiseAlert, type NewAlert } from "../alerts/raise";
import type { Work, Write } from "../http/context";
import type { JobRow } from "./queries";

/** "Job 12 (Acme)", to open an alert's sentence. */
export function jobTitle({ number, customer }: Pick<JobRow, "number" | "customer">): string {
  return `Job ${number} (${customer})`;
}

/** One of a job's times, in the zone that it was booked in. */
export function jobTimeText({ timezone }: Pick<JobRow, "timezone">, at: number): string {
  return `${formatDayTime(timezone, at)} ${zoneAbbreviation(timezone, at)}`;
}

type JobAlert = Pick<NewAlert, "kind" | "message" | "occasion" | "occurredAt" | "detail">;

type Address = Pick<NewAlert, "orgId" | "refId" | "jobId" | "driverId">;

/** Addresses an alert to the firm that carries the job. */
export function forCarrier<const Alert>(job: JobRow, alert: Alert): Alert & Address {
  const { id, assigneeOrgId: orgId, driverId } = job;
  return { ...alert, orgId, refId: id, jobId: id, driverId };
}

/** Addresses an alert to the owner, when another firm carries the job. */
export function forOwner<Alert>(job: JobRow, alert: Alert): (Alert & Address)[] {
  if (!isSubcontracted(job)) return [];
  return [{ ...alert, orgId: job.ownerOrgId, refId: job.id, jobId: job.id }];
}

export async function tellCarrier(work: Work, job: JobRow, alert: JobAlert): Promise<void> {
  await raiseAlert(work, forCarrier(job, alert));
}

async function tellOwner(work: Work, job: JobRow, alert: JobAlert): Promise<void> {
  for (const addressed of forOwner(job, alert)) await raiseAlert(work, addressed);
}

export async function tellBothFirms(work: Work, job: JobRow, alert: JobAlert): Promise<void> {
  await tellCarrier(work, job, alert);
  await tellOwner(work, job, alert);
}

const holderOf = (job?: JobRow): string | null =>
  job?.status === "draft" ? null : (job?.driverId ?? null);

export async function tellDriver(
  write: Write,
  job: JobRow,
  driverId: string,
  what: string,
): Promise<void> {
  if (driverId === write.caller.id) return;
  await raiseAlert(write, {
    kind: "job_changed",
    orgId: job.assigneeOrgId,
    refId: job.id,
    occasion: `${job.version} ${driverId}`,
    audience: "driver",
    driverId,
    jobId: job.id,
    message: `${jobTitle(job)} ${what}.`,
  });
}

/** Tells drivers that the office gave them a job for today, took one away, or changed one. */
export async function tellDrivers(
  write: Write,
  before: JobRow | undefined,
  after: JobRow,
  what: string | null,
): Promise<void> {
  const [previous, current] = [holderOf(before), holderOf(after)];
  if (previous === current) {
    if (current && what) await tellDriver(write, after, current, what);
    return;
  }
  const freight = isOnBoard(after.status) ? ". Ring the office to hand over its freight" : "";
  if (previous) await tellDriver(write, after, previous, `is no longer yours${freight}`);
  const isDue = isForToday(after, write.caller.timezone, write.now);
  if (current && isDue) await tellDriver(write, after, current, "is yours today");
}

/** A change to a subcontracted job alerts the firm that did not make it. */
export async function tellOtherFirm(write: Write, job: JobRow, what: string): Promise<void> {
  if (!isSubcontracted(job)) return;
  const tell = write.caller.orgId === job.ownerOrgId ? tellCarrier : tellOwner;
  const message = `${jobTitle(job)} ${what} by the partner.`;
  await tell(write, job, { kind: "job_changed", occasion: String(job.version), message });
}
