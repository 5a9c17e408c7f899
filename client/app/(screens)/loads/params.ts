export type LoadsParams = {
  LoadCheck: { jobId: string };
  Loads: undefined;
  LoadReview: { jobId: string };
};
