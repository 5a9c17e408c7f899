import type { NewVehicle, Vehicle } from "@tjd/core/contracts/vehicles";
import { randomBytes } from "node:crypto";
import type { Person } from "../testing/person";

const freshRego = (): string => randomBytes(3).toString("hex").toUpperCase();

/** A rigid truck, unless the details say otherwise. */
export function addVehicle(admin: Person, details: Partial<NewVehicle> = {}): Promise<Vehicle> {
  return admin.post("/vehicles", {
    rego: freshRego(),
    type: "rigid",
    odometerKm: 120_000,
    ...details,
  });
}

export function addTrailer(admin: Person, details: Partial<NewVehicle> = {}): Promise<Vehicle> {
  return addVehicle(admin, { type: "trailer", odometerKm: 0, ...details });
}
