import { z } from "zod";
import { parseRego } from "../fields/identifiers";
import { ODOMETER_KM, WEIGHT_KG } from "../fields/numbers";
import { LIMITS } from "../limits";
import { LICENCE_CLASSES } from "../vehicles/licence-class";
import { VEHICLE_TYPES } from "../vehicles/types";
import { Id, IdParams, Line, numberWithin, pageOf, PageQuery, parsedBy, Version } from "./common";
import type { Endpoints } from "./endpoint";

const Type = z.enum(VEHICLE_TYPES);
export const LicenceClass = z.enum(LICENCE_CLASSES);
export const OdometerKm = numberWithin(ODOMETER_KM);

export const Vehicle = z.object({
  id: z.string(),
  orgId: z.string(),
  rego: z.string(),
  type: Type,
  /** Such as "Kenworth T610", to help a driver pick it. */
  description: z.string(),
  /** 0 until the first reading. */
  odometerKm: z.number(),
  payloadKg: z.number().nullable(),
  licenceClass: LicenceClass.nullable(),
  /** A retired unit keeps its records and leaves the pick-lists. */
  active: z.boolean(),
  version: z.number(),
});
export type Vehicle = z.infer<typeof Vehicle>;

const editable = {
  rego: parsedBy(parseRego),
  type: Type,
  description: Line.optional(),
  odometerKm: OdometerKm.optional(),
  payloadKg: numberWithin(WEIGHT_KG).nullish(),
  licenceClass: LicenceClass.nullish(),
};

export const NewVehicle = z.object({ id: Id.optional(), ...editable });
export type NewVehicle = z.input<typeof NewVehicle>;

export const VehiclePatch = z
  .object({ ...editable, active: z.boolean(), version: Version })
  .partial();
export type VehiclePatch = z.input<typeof VehiclePatch>;

/** The page may hold the whole fleet, so that a picker needs one call. */
export const VehicleQuery = PageQuery.extend({
  active: z.stringbool().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.vehicles).default(LIMITS.vehicles),
});

export const vehiclesFirm = { vehicles: z.array(Vehicle) };

export const vehiclesApi = {
  list: {
    method: "GET",
    path: "/vehicles",
    summary: "The firm's vehicles and trailers, by rego",
    query: VehicleQuery,
    answer: pageOf(Vehicle),
  },
  get: {
    method: "GET",
    path: "/vehicles/:id",
    summary: "One vehicle or trailer",
    params: IdParams,
    answer: Vehicle,
  },
  create: {
    method: "POST",
    path: "/vehicles",
    summary: "Add a vehicle or trailer",
    body: NewVehicle,
    answer: Vehicle,
  },
  edit: {
    method: "PATCH",
    path: "/vehicles/:id",
    summary: "Change or retire a vehicle or trailer",
    params: IdParams,
    body: VehiclePatch,
    answer: Vehicle,
  },
} as const satisfies Endpoints;
