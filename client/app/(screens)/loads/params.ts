export type LoadsParams = {
  LoadCheck: { jobId: string };
  Loads: { list?: "waiting" | "review" } | undefined;
  LoadReview: { jobId: string };
};
