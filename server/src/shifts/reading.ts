import type { Shift, ShiftDetail } from "@tjd/core/contracts/shifts";

import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { responsesBy } from "../checklists/response-queries";
import type { Read } from "../http/context";
import { eventsOf } from "./event-queries";
import {
  findVisibleShift,
  lastJobStepAt,
  listShifts,
  presentShift,
  shiftsEndingAfter,
} from "./queries";
import { withRegos } from "./regos";

/** The device counts work and rest from its shifts. */
const HISTORY_ON_DEVICE = 28 * DAY;

export async function readShift(read: Read, id: string): Promise<ShiftDetail | undefined> {
  const shift = await findVisibleShift(read, id);
  if (!shift) return undefined;
  const [named] = await withRegos(read, [presentShift(shift)]);
  return {
    ...named!,
    lastJobStepAt: iso(await lastJobStepAt(read.db, shift)),
    events: await eventsOf(read.db, id),
    checklists: await responsesBy(read.db, "shiftId", [id]),
  };
}

/** The latest shift is always there, however old, as it may still hold a fail about the driver. */
export async function ownShifts(read: Read): Promise<Shift[]> {
  const { db, caller, now } = read;
  const recent = await shiftsEndingAfter(db, caller.id, now - HISTORY_ON_DEVICE);
  if (recent.length > 0) return recent.map(presentShift);
  return (await listShifts(read, { driverId: caller.id, limit: 1 })).items;
}
