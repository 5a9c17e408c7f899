import { dateIn } from "../time/calendar";
import type { Zone } from "../time/zones";
import { byStart, dayOf, isForToday } from "./start";
import { isFinished, isRetry, type AttemptedJob, type JobStatus } from "./states";

interface RunJob {
  status: JobStatus;
  number: number;
  plannedStart: string;
  finishedAt: string | null;
}

export interface Run<Job> {
  /** Unfinished jobs from earlier days, then today's. A job already begun counts as today's. */
  current: Job[];
  /** How many at the head of `current` are from earlier days. */
  carriedOver: number;
  later: Job[];
  finishedToday: Job[];
}

/** A driver's jobs in the order that they are to be done. */
export function runOf<Job extends RunJob>(jobs: readonly Job[], zone: Zone, now: number): Run<Job> {
  const today = dateIn(zone, now);
  const ordered = [...jobs].sort(byStart);
  const unfinished = ordered.filter((job) => !isFinished(job.status));
  const isDue = (job: Job): boolean => isForToday(job, zone, now);
  return {
    current: unfinished.filter(isDue),
    carriedOver: unfinished.filter((job) => dayOf(job, zone) < today).length,
    later: unfinished.filter((job) => !isDue(job)),
    finishedToday: ordered.filter(
      (job) => job.finishedAt !== null && dateIn(zone, Date.parse(job.finishedAt)) >= today,
    ),
  };
}

const CLAIM_ON_ATTENTION: JobStatus[] = [
  "at_drop",
  "at_pickup",
  "loaded",
  "in_transit",
  "accepted",
];

interface DeliveryJob extends RunJob, AttemptedJob {
  windowStart: string;
  deliverFrom: string | null;
  windowEnd: string;
}

/**
 * The job in hand: where the truck stands now, else the next in the run that can go on. A failed
 * delivery steps aside until it is replanned and due again, and then follows the others on board.
 */
export function activeJobOf<Job extends DeliveryJob>(
  current: readonly Job[],
  zone: Zone,
  now: number,
): Job | undefined {
  const isForLater = ({ windowStart, deliverFrom, windowEnd }: Job): boolean =>
    Date.parse(deliverFrom ?? windowStart) > now ||
    dateIn(zone, Date.parse(windowEnd)) > dateIn(zone, now);
  const workable = current
    .filter((job) => job.deliveryProblem !== "not_delivered" && !(isRetry(job) && isForLater(job)))
    .sort((a, b) => Number(isRetry(a)) - Number(isRetry(b)));
  const begun = CLAIM_ON_ATTENTION.flatMap((status) =>
    workable.filter((job) => job.status === status),
  );
  return begun[0] ?? workable[0] ?? current[0];
}
