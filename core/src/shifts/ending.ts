import { can, type RoleHolder } from "../access/roles";
import { atField, refuse, type Refusal } from "../refusals";
import { CLOCK_TOLERANCE } from "../time/device-clock";
import { awaitsOwnEnd, type ShiftEnding } from "./states";

/** An end that a device stamped gets more `leeway` than a typed one, as its clock may be ahead. */
export function checkEnd(
  endAt: number,
  startAt: number,
  now: number,
  leeway = CLOCK_TOLERANCE,
): Refusal | null {
  if (endAt < startAt) return atField("endAt", refuse("shift_ends_before_start"));
  // A shift stamped by a clock that ran ahead can always be closed at its own start.
  return endAt > Math.max(now, startAt) + leeway
    ? atField("endAt", refuse("shift_ends_in_future"))
    : null;
}

/** Any approver may close a shift left open, but changing a driver's own end amends their hours. */
export function officeMayEnterEnd(
  person: RoleHolder,
  shift: { ending: ShiftEnding | null },
): boolean {
  return can(person, awaitsOwnEnd(shift) || shift.ending === "entered" ? "decide" : "comply");
}
