import type { JobStatus } from "./states";

/** A job as the server stores it, or as the API sends it. */
interface Timed {
  status: JobStatus;
  windowEnd: number | string;
  /** The proof's own time, once it is delivered. */
  finishedAt: number | string | null;
}

/** Its window closed before it was delivered. A cancelled job is not late. */
export function isLate({ status, windowEnd, finishedAt }: Timed, now: number): boolean {
  const judgedAt = status === "delivered" ? finishedAt : now;
  return status !== "cancelled" && judgedAt !== null && new Date(judgedAt) > new Date(windowEnd);
}
