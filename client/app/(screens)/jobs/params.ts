export type JobsParams = {
  ActiveJob: undefined;
  JobDetail: { jobId: string };
  Jobs: undefined;
  JobForm: { jobId?: string } | undefined;
  OfficeJob: { jobId: string };
};
