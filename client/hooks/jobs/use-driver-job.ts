import type { DriverJob, ReassignedJob } from "@tjd/core/contracts/jobs";
import { useWorkset } from "@/stores/workset";

/** Undefined once the job has left this driver's list. */
export function useDriverJob(jobId: string): DriverJob | undefined {
  return useWorkset((workset) => workset.jobs.find((job) => job.id === jobId));
}

/** Jobs that left this driver's list with their freight on board. */
export function useReassignedJobs(): ReassignedJob[] {
  return useWorkset((workset) => workset.reassignedJobs ?? []);
}

export function useReassignedJob(jobId: string): ReassignedJob | undefined {
  return useReassignedJobs().find((job) => job.id === jobId);
}
