import type { Job } from "@tjd/core/contracts/jobs";
import { partnersApi, type JobOffer } from "@tjd/core/contracts/partners";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useWholeList, type List } from "@/hooks/server/use-server-list";

/** The job's offers that the firm made or received, newest first. */
export function useJobOffers(job: Job): List<JobOffer> {
  const query = { jobId: job.id };
  return useWholeList(partnersApi.listOffers, job.wasDispatched ? { ...JOB_POLLING, query } : null);
}
