import { DAY, MINUTE } from "../time/units";
import type { Zone } from "../time/zones";
import {
  companyRulebook,
  DIARY_RULEBOOK,
  LEGAL_RULEBOOK,
  STANDARD_LIMITS,
  type Basis,
  type CompanyLimits,
  type Rulebook,
} from "./rules";
import { settingsAt, type SettingsHistory } from "./settings";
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
export interface FatigueRecord extends SettingsHistory {
  /** Merged. */
  work: readonly Span[];
  /** The firm's limits, oldest first. With none, only the legal rulebook runs. */
  company: readonly LimitsVersion[];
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
    formerSettings: [],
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

/** The rulebooks in force at an instant, the law's first so that it wins a tie. */
export function rulebooksAt(record: FatigueRecord, at: number): Rulebook[] {
  const version = record.company.filter(({ from }) => from <= at).pop();
  return [
    LEGAL_RULEBOOK,
    ...(version ? [companyRulebook(version.limits, version.from)] : []),
    ...(settingsAt(record, at).writtenDiary ? [DIARY_RULEBOOK] : []),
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
export function basisAt(record: FatigueRecord, rulebook: Rulebook, at: number): Basis {
  if (rulebook.basis !== "law") return rulebook.basis;
  const shifts = record.shifts.filter(({ start, end }) => start <= at && at <= end);
  const isLight = shifts.length > 0 && shifts.every((shift) => shift.lightVehicle);
  return isLight || ZONES_OUTSIDE_THE_LAW.includes(settingsAt(record, at).zone) ? "company" : "law";
}
