export type FatigueParams = {
  Fatigue: undefined;
  DriverFatigue: { driverId: string };
  FatigueLimits: undefined;
};
