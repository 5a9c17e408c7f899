import type { LicenceClass } from "@tjd/core/vehicles/licence-class";
import type { VehicleType } from "@tjd/core/vehicles/types";
import { flag, instant, integer, nullable, real, ref, table, text, withDefault } from "../table";

export const vehiclesTables = {
  vehicles: table({
    id: text(),
    orgId: ref("organisations"),
    rego: text(),
    type: text<VehicleType>(),
    description: withDefault(text(), ""),
    odometerKm: withDefault(integer(), 0),
    /** When that reading was taken, so that one which syncs late cannot wind it back. */
    odometerAt: nullable(instant()),
    payloadKg: nullable(real()),
    licenceClass: nullable(text<LicenceClass>()),
    active: withDefault(flag(), 1),
    version: withDefault(integer(), 1),
  }).unique("byRego", ["orgId", "rego"]),
};
