export type AlertsParams = {
  Alerts: undefined;
};
