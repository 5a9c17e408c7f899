import type { Shift, ShiftEnd } from "@tjd/core/contracts/shifts";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { checkEnd, officeMayEnterEnd } from "@tjd/core/shifts/ending";
import { DRIVER_CORRECTS_WITHIN, closingOf } from "@tjd/core/shifts/states";
import { formatDayTime } from "@tjd/core/time/format";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { logEntry } from "../fatigue/entries";
import type { Write } from "../http/context";
import { closeShift } from "./close";
import { raiseConflict } from "./flags";
import { lockShift } from "./locks";
import { presentShift, shiftAt, type NamedShiftRow } from "./queries";

type End = z.output<typeof ShiftEnd>;

/** The time on the device that sent this. */
const deviceNow = ({ now, deviceClock }: Write): number =>
  now + Math.max(0, deviceClock.offsetMs ?? 0);

async function checkMayEnd(
  write: Write,
  shift: NamedShiftRow,
  { endAt, reason }: End,
): Promise<Refusal | null> {
  const { caller, now } = write;
  const isOffice = officeMayEnterEnd(caller, shift);
  if (shift.driverId !== caller.id) {
    if (!isOffice) return refuse("not_allowed");
    if (!reason) return atField("reason", refuse("reason_required"));
  } else if (reason && now - (shift.endAt ?? now) > DRIVER_CORRECTS_WITHIN) {
    if (!isOffice) return refuse("shift_too_old_to_correct");
    const approval = await checkCallerMayApprove(write, caller.id, "comply");
    if (isRefusal(approval)) return approval;
  }
  return checkEnd(endAt, shift.startAt, reason ? deviceNow(write) : undefined);
}

/** The driver's own end arrived after someone had entered another. Both are kept. */
async function refuseSecondEnd(
  write: Write,
  shift: NamedShiftRow,
  endAt: number,
): Promise<Refusal> {
  const { caller } = write;
  if (shift.driverId !== caller.id)
    return { ...refuse("stale_edit"), current: presentShift(shift) };
  if (shift.ending === "entered") {
    const [given, entered] = [endAt, shift.endAt!].map((at) => formatDayTime(caller.timezone, at));
    const message = `${caller.name} ended this shift at ${given}, but it had been closed at ${entered}`;
    await raiseConflict(write, shift, { occasion: `end ${endAt}`, at: endAt, message });
    // Work that the driver resumed after the entered end would otherwise never stop.
    const covering = (await shiftAt(write.db, caller.id, endAt)) ?? shift;
    if (covering.id === shift.id) await logEntry(write, { kind: "rest", startAt: endAt });
  }
  return refuse("shift_already_ended");
}

export async function endShift(write: Write, id: string, end: End): Promise<Shift | Refusal> {
  const { endAt, endOdometer, reason, previousEndAt } = end;
  const before = await lockShift(write, id);
  if (!before) return refuse("not_found", "Shift");
  const refusal = await checkMayEnd(write, before, end);
  if (refusal) return refusal;

  if (before.endAt === endAt) return presentShift(before);
  const isCorrection = reason && (previousEndAt === undefined || previousEndAt === before.endAt);
  if (before.endAt !== null && !isCorrection) return refuseSecondEnd(write, before, endAt);

  const ending = closingOf(before, reason);
  return presentShift(await closeShift(write, before, { endAt, endOdometer, reason, ending }));
}
