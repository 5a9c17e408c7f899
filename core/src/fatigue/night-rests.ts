import { instantAt, plusDays } from "../time/calendar";
import { DAY, HOUR } from "../time/units";
import type { Zone } from "../time/zones";
import { NIGHT_RESTS_NEEDED } from "./rules";
import { firstCovered, firstIndex, type Span } from "./spans";

/** A completed night rest, and the base-zone day (counted from 1970) on which it completed. */
export interface NightRest {
  at: number;
  day: number;
}

interface Night extends Span {
  midnight: number;
}

const NIGHT_REST = 7 * HOUR;
const NIGHT_STARTS_MIN = 22 * 60;
const NIGHT_ENDS_MIN = 8 * 60;
const MOST_REMEMBERED_NIGHTS = 4_000;

const knownNights = new Map<Zone, Map<number, Night>>();

/** 22:00 to 08:00 base time, ending on `day`. Remembered, as every rulebook asks for the same few. */
function nightEnding(zone: Zone, day: number): Night {
  let nights = knownNights.get(zone);
  if (!nights || nights.size > MOST_REMEMBERED_NIGHTS) knownNights.set(zone, (nights = new Map()));
  let night = nights.get(day);
  if (!night) {
    const date = plusDays("1970-01-01", day);
    night = {
      start: instantAt(zone, plusDays(date, -1), NIGHT_STARTS_MIN),
      midnight: instantAt(zone, date),
      end: instantAt(zone, date, NIGHT_ENDS_MIN),
    };
    nights.set(day, night);
  }
  return night;
}

/** Australia is ahead of UTC, so its day is UTC's or the next. */
function dayOf(zone: Zone, at: number): number {
  const next = Math.floor(at / DAY) + 1;
  return at >= nightEnding(zone, next).midnight ? next : next - 1;
}

/** When a rest that runs on from `from` completes its first night rest. */
function nextNightRest(zone: Zone, from: number): number {
  const today = dayOf(zone, from);
  const thisMorning = nightEnding(zone, today);
  const night = from + NIGHT_REST <= thisMorning.end ? thisMorning : nightEnding(zone, today + 1);
  return Math.min(Math.max(from, night.start) + NIGHT_REST, from + DAY);
}

/** The night rests in an unbroken rest. Counting restarts after each, so no minute serves twice. */
export function nightRestsIn(zone: Zone, from: number, to: number): NightRest[] {
  const rests: NightRest[] = [];
  if (to - from < NIGHT_REST) return rests;
  for (let at = nextNightRest(zone, from); at <= to; at = nextNightRest(zone, at)) {
    rests.push({ at, day: dayOf(zone, at) });
  }
  return rests;
}

/** The last instant at which a rest can start and still complete a night rest by `deadline`. */
function lastChanceBefore(zone: Zone, deadline: number): number {
  const today = dayOf(zone, deadline);
  const thisMorning = nightEnding(zone, today);
  const night =
    thisMorning.start + NIGHT_REST <= deadline ? thisMorning : nightEnding(zone, today - 1);
  return Math.max(Math.min(deadline, night.end) - NIGHT_REST, deadline - DAY);
}

export function nightRestsBetween(
  rests: readonly NightRest[],
  from: number,
  to: number,
): NightRest[] {
  const firstAfter = (at: number): number =>
    firstIndex(rests.length, (index) => rests[index]!.at > at);
  return rests.slice(firstAfter(from), firstAfter(to));
}

function areEnough(rests: readonly NightRest[]): boolean {
  return (
    rests.length >= NIGHT_RESTS_NEEDED &&
    rests.some((rest, index) => rests[index + 1]?.day === rest.day + 1)
  );
}

/** The instants past which stopping work yields fewer night rests by `end`, or later ones. */
function lastChances(zone: Zone, end: number): number[] {
  const chances = new Set<number>();
  const lastDay = dayOf(zone, end);
  for (let back = 0; back <= NIGHT_RESTS_NEEDED; back++) {
    let deadline = back === 0 ? end : Math.min(end, nightEnding(zone, lastDay + 1 - back).end);
    for (let rests = 0; rests < NIGHT_RESTS_NEEDED; rests++) {
      chances.add((deadline = lastChanceBefore(zone, deadline)));
    }
  }
  return [...chances].sort((a, b) => a - b);
}

/** The first worked instant after which the period cannot get its night rests, or Infinity. */
export function nightRestsLostAt(
  zone: Zone,
  work: readonly Span[],
  taken: readonly NightRest[],
  period: Span,
): number {
  // Resting from here on gives enough, whatever went before.
  const safeUntil = period.end - (NIGHT_RESTS_NEEDED + 1) * DAY;
  const firstRisk = firstCovered(work, safeUntil);
  if (firstRisk >= period.end) return Infinity;
  if (areEnough(nightRestsBetween(taken, period.start, firstRisk))) return Infinity;

  for (const chance of lastChances(zone, period.end)) {
    const at = firstCovered(work, chance);
    if (at >= period.end) break;
    const stillPossible = nightRestsIn(zone, at + 1, period.end);
    if (!areEnough([...nightRestsBetween(taken, period.start, at), ...stillPossible])) return at;
  }
  return Infinity;
}
