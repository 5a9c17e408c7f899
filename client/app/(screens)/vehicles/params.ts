export type VehiclesParams = {
  Vehicles: undefined;
};
