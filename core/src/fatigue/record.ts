import { DAY, MINUTE } from "../time/units";
import type { Zone } from "../time/zones";
import {
  companyCount,
  DIARY_COUNT,
  LEGAL_COUNT,
  STANDARD_LIMITS,
  type Basis,
  type CompanyLimits,
  type Count,
} from "./rules";
import { clipSpans, joinSpans, mergeSpans, type Span } from "./spans";

/** Enough to know every open period and the rest that started it. */
export const HISTORY_NEEDED = 28 * DAY;
export const HISTORY_TO_CONFIRM = 14 * DAY;

export interface LimitsVersion {
  from: number;
  limits: CompanyLimits;
}

export const STANDARD_VERSION: LimitsVersion = { from: -Infinity, limits: STANDARD_LIMITS };

/** All that the engine knows about one driver. */
export interface FatigueRecord {
  /** The driver's base, wherever the truck is. */
  zone: Zone;
  /** Merged. */
  work: readonly Span[];
  /** The firm's limits, oldest first. With none, only the legal count runs. */
  company: readonly LimitsVersion[];
  writtenDiary: boolean;
  /** Since when all work is on record; null when none is. */
  knownSince: number | null;
  shifts: readonly ShiftSpan[];
}

export interface ShiftSpan extends Span {
  lightVehicle: boolean;
}

/** A fully rested driver's record of just this work, for a roster that belongs to nobody. */
export function rosterRecord(
  zone: Zone,
  work: readonly Span[],
  company: readonly LimitsVersion[] = [STANDARD_VERSION],
): FatigueRecord {
  return {
    zone,
    work: mergeSpans(work),
    company,
    writtenDiary: false,
    knownSince: -Infinity,
    shifts: [],
  };
}

/**
 * The work done by `now`. Spans under a minute are ignored, so a mistaken tap neither breaks a
 * rest nor makes a stop; work that has only just started is kept.
 */
export function workUntil(record: FatigueRecord, now: number): Span[] {
  return joinSpans(clipSpans(record.work, -Infinity, now), MINUTE).filter(
    ({ start, end }) => end - start >= MINUTE || end === now,
  );
}

/** The counts in force at an instant, the law's first so that it wins a tie. */
export function countsAt(record: FatigueRecord, at: number): Count[] {
  const version = record.company.filter(({ from }) => from <= at).pop();
  return [
    LEGAL_COUNT,
    ...(version ? [companyCount(version.limits, version.from)] : []),
    ...(record.writtenDiary ? [DIARY_COUNT] : []),
  ];
}

export function isHistoryConfirmed({ knownSince }: FatigueRecord, at: number): boolean {
  return knownSince !== null && at - knownSince >= HISTORY_TO_CONFIRM;
}

const ZONES_OUTSIDE_THE_LAW: readonly Zone[] = [
  "Australia/Perth",
  "Australia/Eucla",
  "Australia/Darwin",
];

/** The national law binds neither a WA or NT base nor a light vehicle, so no finding is legal. */
export function basisAt(record: FatigueRecord, count: Count, at: number): Basis {
  if (count.basis !== "law") return count.basis;
  const shifts = record.shifts.filter(({ start, end }) => start <= at && at <= end);
  const isLight = shifts.length > 0 && shifts.every((shift) => shift.lightVehicle);
  return isLight || ZONES_OUTSIDE_THE_LAW.includes(record.zone) ? "company" : "law";
}
