export type LoadsParams = {
  LoadCheck: { jobId: string };
  LoadReview: { jobId: string };
};
