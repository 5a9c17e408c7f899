import type { JobStatus } from "@tjd/core/jobs/states";

export type JobsParams = {
  ActiveJob: undefined;
  JobDetail: { jobId: string };
  Jobs: { status?: JobStatus } | undefined;
  JobForm: { jobId?: string } | undefined;
  OfficeJob: { jobId: string };
};
