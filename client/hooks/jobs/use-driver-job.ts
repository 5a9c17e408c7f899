import type { DriverJob } from "@tjd/core/contracts/jobs";
import { useWorkset } from "@/stores/workset";

/** Undefined once the job has left this driver's list. */
export function useDriverJob(jobId: string): DriverJob | undefined {
  return useWorkset((workset) => workset.jobs.find((job) => job.id === jobId));
}
