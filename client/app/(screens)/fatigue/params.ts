export type FatigueParams = {
  RestLog: undefined;
  Fatigue: undefined;
  DriverFatigue: { driverId: string };
  FatigueLimits: undefined;
};
