import type { Shift, ShiftEnd } from "@tjd/core/contracts/shifts";
import { resumptionsFrom } from "@tjd/core/fatigue/amendments";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { checkEnd, officeMayEnterEnd } from "@tjd/core/shifts/ending";
import { DRIVER_CORRECTS_WITHIN, awaitsOwnEnd, closingOf } from "@tjd/core/shifts/states";
import { allowingForSlowClock, CLOCK_TOLERANCE, FURTHEST_AHEAD } from "@tjd/core/time/device-clock";
import { formatDayTime } from "@tjd/core/time/format";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { logEntry } from "../fatigue/entries";
import { entriesOfShift } from "../fatigue/entry-queries";
import type { Write } from "../http/context";
import { closeShift } from "./close";
import { raiseConflict } from "./flags";
import { lockShift } from "./locks";
import { presentShift, shiftAt, type NamedShiftRow } from "./queries";

type End = z.output<typeof ShiftEnd>;

/** The time on the device that sent this, as far as it can be believed. */
const deviceNow = ({ now, deviceClock }: Write): number =>
  now + Math.min(Math.max(0, deviceClock.offsetMs ?? 0), FURTHEST_AHEAD);

/** A driver's typed end may have waited for signal, but is no older than either end. */
function enteredAt(write: Write, shift: NamedShiftRow, end: End): number {
  if (shift.driverId !== write.caller.id || end.madeAt === undefined) return write.now;
  const earliest = Math.max(end.endAt - CLOCK_TOLERANCE, shift.endAt ?? shift.startAt);
  return Math.min(Math.max(end.madeAt, earliest), deviceNow(write));
}

async function checkMayEnd(
  write: Write,
  shift: NamedShiftRow,
  end: End,
): Promise<Refusal | { selfApproved?: boolean }> {
  const { caller } = write;
  const { reason } = end;
  const madeAt = Math.min(
    allowingForSlowClock(enteredAt(write, shift, end), write.deviceClock),
    write.now,
  );
  const isOffice = officeMayEnterEnd(caller, shift);
  if (shift.driverId !== caller.id) {
    if (!isOffice) return refuse("not_allowed");
    if (!reason) return atField("reason", refuse("reason_required"));
  } else if (reason && madeAt - (shift.endAt ?? madeAt) > DRIVER_CORRECTS_WITHIN) {
    if (!isOffice) return refuse("shift_too_old_to_correct");
    return checkCallerMayApprove(write, caller.id, "comply");
  }
  return {};
}

/** Work that the driver resumed after someone else's entered end would otherwise never stop. */
async function stopResumedWork(write: Write, shift: NamedShiftRow, end: End): Promise<void> {
  const { db, caller } = write;
  if (shift.driverId !== caller.id || shift.ending !== "entered") return;
  const resumed = resumptionsFrom(await entriesOfShift(db, shift), shift.endAt!).at(-1);
  if (!resumed && end.endAt <= shift.endAt!) return;
  const resumedLater = end.reason && resumed && resumed.startAt >= end.endAt;
  const startAt = resumedLater ? enteredAt(write, shift, end) : end.endAt;
  const covering = (await shiftAt(db, caller.id, startAt)) ?? shift;
  if (covering.id === shift.id) await logEntry(write, { kind: "rest", startAt });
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
  }
  return refuse("shift_already_ended");
}

export async function endShift(write: Write, id: string, end: End): Promise<Shift | Refusal> {
  const { endAt, endOdometer, reason, previousEndAt } = end;
  const before = await lockShift(write, id);
  if (!before) return refuse("not_found", "Shift");
  const approval = await checkMayEnd(write, before, end);
  if (isRefusal(approval)) return approval;
  const refusal = reason
    ? checkEnd(endAt, before.startAt, deviceNow(write))
    : checkEnd(endAt, before.startAt, write.now, FURTHEST_AHEAD);
  if (refusal) return refusal;

  const isCorrection = reason && (previousEndAt === undefined || previousEndAt === before.endAt);
  const isFirstEnd =
    before.driverId === write.caller.id ? awaitsOwnEnd(before) : before.endAt === null;
  if (!isFirstEnd && (before.endAt === endAt || !isCorrection)) {
    await stopResumedWork(write, before, end);
    return before.endAt === endAt ? presentShift(before) : refuseSecondEnd(write, before, endAt);
  }

  const ending = closingOf(before, reason);
  const typed = reason ? { ...approval, reason, madeAt: enteredAt(write, before, end) } : undefined;
  return presentShift(await closeShift(write, before, { endAt, endOdometer, typed, ending }));
}
