export type DeliveriesParams = {
  Delivery: { jobId: string };
};
