import type { OwnShift } from "@tjd/core/contracts/shifts";
import type { Block } from "@tjd/core/shifts/gate";
import type {
  OdometerFlag,
  ShiftEnding,
  ShiftEventKind,
  ShiftFlag,
  ShiftStatus,
} from "@tjd/core/shifts/states";
import {
  flag,
  instant,
  integer,
  json,
  nullable,
  ref,
  table,
  text,
  toJson,
  withDefault,
} from "../table";
import { receiptColumns } from "./columns";

export const shiftsTables = {
  /** How each shift stands now. `shiftEvents` holds how it came to. */
  shifts: table({
    id: text(),
    orgId: ref("organisations"),
    driverId: ref("users"),
    vehicleId: ref("vehicles"),
    trailerIds: json<string[]>(),
    startAt: instant(),
    workStartAt: instant(),
    endAt: nullable(instant()),
    startOdometer: integer(),
    endOdometer: nullable(integer()),
    wrongReadings: withDefault(json<OdometerFlag[]>(), toJson<OdometerFlag[]>([])),
    /** These four follow from the rest, by `odometerInForce` and `shiftStatus`, at every write. */
    startKm: nullable(integer()),
    endKm: nullable(integer()),
    distanceKm: nullable(integer()),
    status: text<ShiftStatus>(),
    ending: nullable(text<ShiftEnding>()),
    /** When `endAt` was typed in. Activity between the two contradicts it. */
    endEnteredAt: nullable(instant()),
    /** For an end dated too far ahead to be true: when it was received. */
    countsUntil: nullable(instant()),
    /** As the vehicle then was. It decides whether a breach is of the law or of the firm's limits. */
    lightVehicle: withDefault(flag(), 0),
    checkId: text(),
    blocks: json<Block[]>(),
    override: nullable(json<NonNullable<OwnShift["override"]>>()),
    flags: json<ShiftFlag[]>(),
    ...receiptColumns,
  })
    .index("byTime", ["orgId", "startAt", "id"])
    .index("byStatus", ["orgId", "status", "startAt", "id"])
    .index("byDriver", ["driverId", "startAt", "id"])
    .index("byDriverEnd", ["driverId", "endAt"])
    .index("byEndEntered", ["driverId", "endEnteredAt"], '"endEnteredAt" is not null')
    .index("byVehicle", ["vehicleId", "startAt", "id"])
    .index("open", ["startAt"], '"endAt" is null'),
  shiftEvents: table({
    id: text(),
    shiftId: ref("shifts"),
    kind: text<ShiftEventKind>(),
    at: instant(),
    receivedAt: instant(),
    byUserId: nullable(ref("users")),
    /** A sentence that holds the values of the moment, such as the end time that was replaced. */
    summary: text(),
    note: text(),
  })
    .appendOnly()
    .index("byShift", ["shiftId"]),
  defects: table({
    id: text(),
    orgId: ref("organisations"),
    vehicleId: ref("vehicles"),
    shiftId: nullable(ref("shifts")),
    itemId: nullable(text()),
    text: text(),
    note: text(),
    critical: flag(),
    photoKeys: json<string[]>(),
    openedAt: instant(),
    openedBy: ref("users"),
    /** Why a driver whom it blocked last dropped its trailer. */
    droppedNote: nullable(text()),
    clearedAt: nullable(instant()),
    clearedBy: nullable(ref("users")),
    clearedNote: nullable(text()),
    ...receiptColumns,
  })
    .index("byTime", ["orgId", "openedAt", "id"])
    .index("open", ["orgId", "openedAt", "id"], '"clearedAt" is null')
    .index("byVehicle", ["vehicleId", "openedAt", "id"])
    .index("byShift", ["shiftId", "orgId", "openedAt", "id"], '"shiftId" is not null'),
};
