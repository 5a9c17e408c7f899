export type ReportsParams = {
  Reports: { reportId?: string } | undefined;
};
