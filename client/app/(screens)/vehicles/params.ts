export type VehiclesParams = {
  Vehicles: { vehicleId?: string } | undefined;
};
