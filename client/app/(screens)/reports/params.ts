export type ReportsParams = {
  Reports: undefined;
};
