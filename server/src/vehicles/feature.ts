import { vehiclesApi } from "@tjd/core/contracts/vehicles";
import { LIMITS } from "@tjd/core/limits";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { firmSlice } from "../workset/slices";
import { findVehicle, listVehicles } from "./queries";
import { addVehicle, changeVehicle } from "./service";

export const vehicles: Feature = {
  routes: [
    route(vehiclesApi.list, {
      access: "signedIn",
      handle: (read, { query }) => listVehicles(read, query),
    }),
    route(vehiclesApi.get, {
      access: "signedIn",
      handle: ({ db, caller }, { params }) => findVehicle(db, caller.orgId, params.id),
    }),
    writeRoute(vehiclesApi.create, {
      access: ["comply"],
      handle: (write, { body }) => addVehicle(write, body),
    }),
    writeRoute(vehiclesApi.edit, {
      access: ["comply"],
      handle: (write, { params, body }) => changeVehicle(write, params.id, body),
    }),
  ],
  hooks: [
    firmSlice.register(async (read) => ({
      vehicles: (await listVehicles(read, { limit: LIMITS.vehicles })).items,
    })),
  ],
};
