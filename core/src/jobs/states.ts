/** The states that a job passes through, in order, when nothing goes wrong. */
export const JOB_STEPS = [
  "draft",
  "scheduled",
  "accepted",
  "at_pickup",
  "loaded",
  "in_transit",
  "at_drop",
  "delivered",
] as const;

export const JOB_STATUSES = [...JOB_STEPS, "cancelled"] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const LOAD_APPROVALS = ["none", "pending", "approved", "rejected"] as const;
export type LoadApproval = (typeof LOAD_APPROVALS)[number];

/** What an entry in a job's history records. Each also carries the status that it left behind. */
export const JOB_EVENT_KINDS = [
  "step",
  "declined",
  "unassigned",
  "reassigned",
  "handover",
  "undone",
  "load_voided",
  "not_delivered",
  "replanned",
  "returned",
  "resumed",
] as const;
export type JobEventKind = (typeof JOB_EVENT_KINDS)[number];

const steps: readonly JobStatus[] = JOB_STEPS;

/** A cancelled job has reached no step. */
export function hasReached(status: JobStatus, step: JobStatus): boolean {
  return steps.indexOf(status) >= steps.indexOf(step);
}

export function isFinished(status: JobStatus): boolean {
  return status === "delivered" || status === "cancelled";
}

export function isOnBoard(status: JobStatus): boolean {
  return hasReached(status, "loaded") && !isFinished(status);
}

export function isUnderWay(status: JobStatus): boolean {
  return status === "in_transit" || status === "at_drop";
}

export interface AttemptedJob {
  status: JobStatus;
  deliveryProblem: string | null;
  /** A pull that the first release cached has none. */
  failedAt?: string | number | null;
}

/** A failed delivery that was replanned, and has not yet arrived again. */
export function isRetry({ status, deliveryProblem, failedAt }: AttemptedJob): boolean {
  return status === "in_transit" && !!failedAt && deliveryProblem === null;
}

export function stepAfter(status: JobStatus): JobStatus | undefined {
  return isFinished(status) ? undefined : steps[steps.indexOf(status) + 1];
}

export function stepBefore(status: JobStatus): JobStatus | undefined {
  return steps[steps.indexOf(status) - 1];
}

/** Each status as it reads inside a sentence. */
export const STATUS_PHRASES: Record<JobStatus, string> = {
  draft: "in draft",
  scheduled: "scheduled",
  accepted: "accepted",
  at_pickup: "at the pickup",
  loaded: "loaded",
  in_transit: "in transit",
  at_drop: "at the drop",
  delivered: "delivered",
  cancelled: "cancelled",
};
