import { formatDuration } from "./format";
import { DAY, MINUTE } from "./units";

/** "corrected" casts no doubt: the device knew that its clock was out, and used the server's time. */
export const CLOCK_FLAGS = ["skew", "jump", "future", "corrected"] as const;
export type ClockFlag = (typeof CLOCK_FLAGS)[number];

export const CLOCK_TOLERANCE = 2 * MINUTE;
/** A wrong hour or zone puts a clock ahead by less than this. */
export const FURTHEST_AHEAD = DAY;

export interface DeviceClock {
  /** Device time less server time when the request was sent; null when it did not say. */
  offsetMs: number | null;
  jumped: boolean;
  /** The device's own clock less the time that it recorded, when it corrected that. */
  leadMs?: number;
}

export interface ClockFacts {
  /** The device's own clock less the server's. */
  clockOffsetMs: number | null;
  clockFlag: ClockFlag | null;
}

/** A device's time, moved on by as much as its clock is behind, so that a deadline cannot be put back. */
export function allowingForSlowClock(at: number, { offsetMs }: DeviceClock): number {
  const lag = -(offsetMs ?? 0);
  return lag > CLOCK_TOLERANCE ? at + lag : at;
}

function clockFlagFor(at: number, receivedAt: number, clock: DeviceClock): ClockFlag | null {
  if (clock.jumped) return "jump";
  if (Math.abs(clock.offsetMs ?? 0) > CLOCK_TOLERANCE) return "skew";
  if (at > receivedAt + CLOCK_TOLERANCE) return "future";
  return Math.abs(clock.leadMs ?? 0) > CLOCK_TOLERANCE ? "corrected" : null;
}

/** What is stored beside a record's original time. The time itself is never rewritten. */
export function clockFactsFor(at: number, receivedAt: number, clock: DeviceClock): ClockFacts {
  const clockFlag = clockFlagFor(at, receivedAt, clock);
  const { offsetMs, leadMs = offsetMs } = clock;
  return { clockFlag, clockOffsetMs: clockFlag === "skew" ? offsetMs : leadMs };
}

/** The clock that gave a stored record its facts, for putting that record through its rules again. */
export function clockFrom({ clockFlag, clockOffsetMs }: ClockFacts): DeviceClock {
  return clockFlag === "corrected"
    ? { offsetMs: 0, jumped: false, leadMs: clockOffsetMs ?? 0 }
    : { offsetMs: clockOffsetMs, jumped: clockFlag === "jump" };
}

export function isTimeInDoubt({ clockFlag }: Pick<ClockFacts, "clockFlag">): boolean {
  return Boolean(clockFlag) && clockFlag !== "corrected";
}

/** Such as "1 h fast". */
export function describeLead(leadMs: number): string {
  const size = Math.abs(leadMs);
  const amount =
    size < 2 * DAY ? formatDuration(Math.round(size / MINUTE)) : `${Math.round(size / DAY)} days`;
  return `${amount} ${leadMs > 0 ? "fast" : "slow"}`;
}

export function describeCorrection({ clockOffsetMs }: ClockFacts): string {
  return `Device clock ${describeLead(clockOffsetMs ?? 0)}. Recorded in server time`;
}

/** What pages and PDFs say beside a flagged record. `received` is in the reader's zone. */
export function describeClockFlag(facts: ClockFacts, received: string): string {
  return isTimeInDoubt(facts)
    ? `Device clock in doubt. Received ${received}`
    : describeCorrection(facts);
}
