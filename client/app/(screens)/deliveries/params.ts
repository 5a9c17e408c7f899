export type DeliveriesParams = {
  Delivery: { jobId: string };
  FailedDelivery: { jobId: string };
  PaperProof: { jobId: string };
};
