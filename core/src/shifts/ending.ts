import { atField, refuse, type Refusal } from "../refusals";
import { CLOCK_TOLERANCE } from "../time/device-clock";

/** Checks an end time that someone typed. One stamped by "End shift" is never refused for its time. */
export function checkEnteredEnd(
  endAt: number,
  shift: { startAt: number; nextStartAt?: number | undefined },
  now: number,
): Refusal | null {
  if (endAt < shift.startAt) return atField("endAt", refuse("shift_ends_before_start"));
  if (endAt > now + CLOCK_TOLERANCE) return atField("endAt", refuse("shift_ends_in_future"));
  const overlaps = shift.nextStartAt !== undefined && endAt > shift.nextStartAt;
  return overlaps ? atField("endAt", refuse("shift_end_overlaps_next")) : null;
}
