export const VEHICLE_TYPES = ["rigid", "prime_mover", "trailer", "light"] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export function isPowered(vehicle: { type: VehicleType }): boolean {
  return vehicle.type !== "trailer";
}
