import type { Write } from "../http/context";
import { hasArrivedSince } from "./event-queries";
import type { JobRow } from "./queries";
import { recordMove, type JobMove } from "./record-move";
import type { VersionRow } from "./version-queries";

/** Sends a failed delivery on its way again, so that its next arrival is recorded. */
export async function replan(write: Write, job: JobRow, made?: Partial<JobMove>): Promise<JobRow> {
  const move = { status: "in_transit", kind: "replanned", ...made } as const;
  return (await recordMove(write, job, move, { deliveryProblem: null })).job;
}

/** For an attempt that syncs after its answer. The replan is the office's, at the office's time. */
export async function replanLate(
  write: Write,
  job: JobRow,
  attemptAt: number,
  { at, byUserId }: VersionRow,
): Promise<void> {
  const status = (await hasArrivedSince(write.db, job.id, attemptAt)) ? job.status : "in_transit";
  const deviceClock = { offsetMs: null, jumped: false };
  await replan({ ...write, deviceClock }, job, { status, at, byUserId });
}
