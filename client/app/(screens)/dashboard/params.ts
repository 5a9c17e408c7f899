export type DashboardParams = {
  Dashboard: undefined;
};
