import type { Page } from "@tjd/core/contracts/common";
import type { Defect } from "@tjd/core/contracts/shifts";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Read } from "../http/context";
import { findVisibleJob } from "../jobs/access";
import { defectsOfTrip, shiftsOfTrip, tripOf } from "./queries/job-shifts";

export async function listTripDefects(read: Read, jobId: string): Promise<Page<Defect> | Refusal> {
  const job = await findVisibleJob(read, jobId);
  if (!job) return refuse("not_found", "Job");
  const trip = await tripOf(read, job);
  const shifts = await shiftsOfTrip(read, trip);
  return { items: await defectsOfTrip(read, trip, [job, ...shifts]), nextCursor: null };
}
