import { DAY, MINUTE } from "./units";

export const CLOCK_FLAGS = ["skew", "jump", "future"] as const;
export type ClockFlag = (typeof CLOCK_FLAGS)[number];

export const CLOCK_TOLERANCE = 2 * MINUTE;
/** A wrong hour or zone puts a clock ahead by less than this. */
export const FURTHEST_AHEAD = DAY;

export interface DeviceClock {
  /** Device time less server time when the request was sent; null when it did not say. */
  offsetMs: number | null;
  jumped: boolean;
}

/** A device's time, moved on by as much as its clock is behind, so that a deadline cannot be put back. */
export function allowingForSlowClock(at: number, { offsetMs }: DeviceClock): number {
  const lag = -(offsetMs ?? 0);
  return lag > CLOCK_TOLERANCE ? at + lag : at;
}

/** Why a record's original time is in doubt. The time itself is never rewritten. */
export function clockFlagFor(at: number, receivedAt: number, clock: DeviceClock): ClockFlag | null {
  if (clock.jumped) return "jump";
  if (Math.abs(clock.offsetMs ?? 0) > CLOCK_TOLERANCE) return "skew";
  return at > receivedAt + CLOCK_TOLERANCE ? "future" : null;
}
