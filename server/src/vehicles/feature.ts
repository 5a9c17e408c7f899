import { IdParams, pageOf } from "@tjd/core/contracts/common";
import { NewVehicle, Vehicle, VehiclePatch, VehicleQuery } from "@tjd/core/contracts/vehicles";
import { LIMITS } from "@tjd/core/limits";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { findVehicle, listVehicles } from "./queries";
import { addVehicle, changeVehicle } from "./service";

export const vehicles: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/vehicles",
      summary: "The firm's vehicles and trailers, by rego",
      access: "signedIn",
      query: VehicleQuery,
      answer: pageOf(Vehicle),
      handle: (read, { query }) => listVehicles(read, query),
    }),
    route({
      method: "GET",
      url: "/vehicles/:id",
      summary: "One vehicle or trailer",
      access: "signedIn",
      params: IdParams,
      answer: Vehicle,
      handle: ({ db, caller }, { params }) => findVehicle(db, caller.orgId, params.id),
    }),
    writeRoute({
      method: "POST",
      url: "/vehicles",
      summary: "Add a vehicle or trailer",
      access: ["comply"],
      body: NewVehicle,
      answer: Vehicle,
      handle: (write, { body }) => addVehicle(write, body),
    }),
    writeRoute({
      method: "PATCH",
      url: "/vehicles/:id",
      summary: "Change or retire a vehicle or trailer",
      access: ["comply"],
      params: IdParams,
      body: VehiclePatch,
      answer: Vehicle,
      handle: (write, { params, body }) => changeVehicle(write, params.id, body),
    }),
  ],
  firm: async (read) => ({
    vehicles: (await listVehicles(read, { limit: LIMITS.vehicles })).items,
  }),
};
