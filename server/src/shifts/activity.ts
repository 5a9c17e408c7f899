import { formatDayTime } from "@tjd/core/time/format";
import { lockRow } from "../db/lock";
import type { Write } from "../http/context";
import { raiseConflict } from "./flags";
import {
  findShift,
  shiftCovering,
  shiftsStartedBy,
  type NamedShiftRow,
  type ShiftRow,
} from "./queries";

export function contradictEnd(
  write: Write,
  shift: NamedShiftRow,
  at: number,
): Promise<NamedShiftRow> {
  const [worked, ended] = [at, shift.endAt!].map((time) =>
    formatDayTime(write.caller.timezone, time),
  );
  const message = `${shift.driverName} was still at work at ${worked}, after the end entered for their shift, ${ended}`;
  return raiseConflict(write, shift, { occasion: `after ${shift.endAt}`, at, message });
}

/**
 * The shift in which a driver did something. If someone has since typed an end that leaves it
 * outside the shift, the office is asked to look again.
 */
export async function shiftForActivity(
  write: Write,
  driverId: string,
  at: number,
): Promise<ShiftRow | undefined> {
  const started = await shiftsStartedBy(write.db, driverId, at);
  const covering = shiftCovering(started, at);
  const [last] = started;
  if (!covering && last?.endEnteredAt && at < last.endEnteredAt) {
    await lockRow(write, "users", driverId);
    await contradictEnd(write, (await findShift(write.db, last.id))!, at);
  }
  return covering;
}
