import { dateIn, type CalendarDate } from "../time/calendar";
import type { Zone } from "../time/zones";
import { hasReached, type JobStatus } from "./states";

/** A job as the server stores it, or as the API sends it. */
interface Planned {
  plannedStart: number | string;
}

/** When a job is to begin. Its window only says what the customer allows. */
export function startOf({ plannedStart }: Planned): number {
  return typeof plannedStart === "number" ? plannedStart : Date.parse(plannedStart);
}

/** The day that a job belongs to, in its carrier's zone and whatever zone it was booked in. */
export function dayOf(job: Planned, firmZone: Zone): CalendarDate {
  return dateIn(firmZone, startOf(job));
}

/** The order in which jobs are worked. Of those that start together, an unsaved one comes last. */
export function byStart<Job extends Planned & { number?: number }>(a: Job, b: Job): number {
  const placeOf = ({ number = Number.MAX_SAFE_INTEGER }: Job): number => number;
  return startOf(a) - startOf(b) || placeOf(a) - placeOf(b);
}

/** Whether an unfinished job is among today's: its day has come, or it was begun ahead of it. */
export function isForToday(
  job: Planned & { status: JobStatus },
  firmZone: Zone,
  now: number,
): boolean {
  return hasReached(job.status, "at_pickup") || dayOf(job, firmZone) <= dateIn(firmZone, now);
}
