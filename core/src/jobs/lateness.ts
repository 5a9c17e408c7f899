import type { JobStatus } from "./states";

interface Timed {
  status: JobStatus;
  windowEnd: number;
  /** The proof's own time, once it is delivered. */
  finishedAt?: number | null;
}

/** Its window closed before it was delivered. A cancelled job is not late. */
export function isLate({ status, windowEnd, finishedAt }: Timed, now: number): boolean {
  return status !== "cancelled" && (finishedAt ?? now) > windowEnd;
}
