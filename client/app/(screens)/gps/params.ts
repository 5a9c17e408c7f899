export type GpsParams = {
  Launch: undefined;
  Location: undefined;
  Trail: { shiftId: string };
};
