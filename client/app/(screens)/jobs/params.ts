export type JobsParams = {
  JobDetail: { jobId: string };
  JobForm: { jobId?: string } | undefined;
  OfficeJob: { jobId: string };
};
