import type { JobPosition } from "@tjd/core/contracts/partners";
import { sharesPosition } from "@tjd/core/partners/offers";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { latestPositionOf } from "../gps/live";
import type { Read } from "../http/context";
import { findVisibleJob } from "../jobs/access";
import { inHandSince } from "./offer-queries";

/** One point, never a trail, and never one from before the driver reached the job. */
export async function positionOfJob(read: Read, jobId: string): Promise<JobPosition | Refusal> {
  const job = await findVisibleJob(read, jobId);
  if (!job) return refuse("not_found", "Job");
  if (!job.driverId || !sharesPosition(job.status)) return { position: null };
  const fix = await latestPositionOf(read, job.driverId);
  const since = (await inHandSince(read.db, job)) ?? Infinity;
  return { position: fix && Date.parse(fix.at) >= since ? fix : null };
}
