import type { ShiftFlag } from "@tjd/core/shifts/states";
import { raiseAlert, type NewAlert } from "../alerts/raise";
import { fromJson, toJson } from "../db/table";
import type { Work } from "../http/context";
import { eventsOf, recordEvent } from "./event-queries";
import { updateShift, type NamedShiftRow } from "./queries";

export async function setFlag(
  work: Work,
  shift: NamedShiftRow,
  flag: ShiftFlag,
  isSet: boolean,
): Promise<NamedShiftRow> {
  const flags = fromJson(shift.flags);
  if (flags.includes(flag) === isSet) return shift;
  const changed = isSet ? [...flags, flag] : flags.filter((other) => other !== flag);
  return updateShift(work.db, shift, { flags: toJson(changed) });
}

export function alertAbout(
  work: Work,
  { id, orgId, driverId }: NamedShiftRow,
  alert: Omit<NewAlert, "orgId" | "refId">,
): Promise<boolean> {
  return raiseAlert(work, { ...alert, orgId, refId: id, shiftId: id, driverId });
}

interface Conflict {
  /** One alert is raised for each. */
  occasion: string;
  at: number;
  message: string;
}

export async function raiseConflict(
  work: Work,
  shift: NamedShiftRow,
  { occasion, at, message }: Conflict,
): Promise<NamedShiftRow> {
  if (
    !(await alertAbout(work, shift, { kind: "shift_conflict", occasion, message, occurredAt: at }))
  )
    return shift;
  await recordEvent(work, shift, { kind: "conflict", at, byUserId: null, summary: message });
  return setFlag(work, shift, "conflict", true);
}

export async function flagUnlicensed(
  work: Work,
  shift: NamedShiftRow,
  at: number,
): Promise<NamedShiftRow> {
  const message = `${shift.driverName} was on shift in ${shift.vehicleRego} with an expired licence`;
  const events = await eventsOf(work.db, shift.id);
  await alertAbout(work, shift, {
    kind: "unlicensed_shift",
    // A flag that was cleared as a mistake must not silence a true one.
    occasion: events.findLast(({ kind }) => kind === "licence_withdrawn")?.at,
    audience: "both",
    message,
    occurredAt: at,
  });
  await recordEvent(work, shift, {
    kind: "licence_expired",
    at,
    byUserId: null,
    summary: "Licence expired",
  });
  return setFlag(work, shift, "licence_expired", true);
}
