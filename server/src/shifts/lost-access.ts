import type { Write } from "../http/context";
import { closeShift } from "./close";
import { shiftsEndingAfter } from "./queries";

/** Someone who may no longer drive cannot end their shift, which would count as work for ever. */
export async function endShiftsOf(write: Write, driverId: string): Promise<void> {
  for (const shift of await shiftsEndingAfter(write.db, driverId, write.now)) {
    if (shift.endAt !== null) continue;
    const endAt = Math.max(write.now, shift.startAt);
    await closeShift(write, shift, { endAt, ending: "access_ended" });
  }
}
