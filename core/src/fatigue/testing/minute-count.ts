/**
 * A second count of standard hours, written to check the engine and sharing none of its code. It
 * walks an array of minutes and asks Intl for the time, so it is slow and plain.
 */

export interface MinuteRoster {
  zone: string;
  /** Minutes since 1970, half-open. */
  work: [number, number][];
  now: number;
  counting: "law" | "spec";
}

export interface MinuteResult {
  breaches: { rule: string; at: number }[];
  workLeftMin: number;
}

const HOUR = 60;
const DAY = 24 * HOUR;
const MOST_UNBROKEN = 315;
const ORDER = "5.5h 8h 11h 24h-work 24h-rest 7d-work 7d-rest 14d-work 14d-night-rests".split(" ");

const clocks = new Map<string, Intl.DateTimeFormat>();
const offsets = new Map<string, number>();

function clockMinute(zone: string, minute: number): number {
  const halfHour = Math.floor(minute / 30) * 30;
  const key = `${zone} ${halfHour}`;
  if (!offsets.has(key)) {
    const style = { timeZone: zone, dateStyle: "short", timeStyle: "short" } as const;
    if (!clocks.has(zone)) clocks.set(zone, new Intl.DateTimeFormat("sv-SE", style));
    const clock = clocks.get(zone)!.format(halfHour * 60_000);
    offsets.set(key, Date.parse(`${clock.replace(" ", "T")}Z`) / 60_000 - halfHour);
  }
  return minute + offsets.get(key)!;
}

/** Minute 0 is the first one worked. The last one is worked too. */
class Diary {
  readonly worked: Uint8Array;
  /** Worked, or in a stop of under 15 minutes. */
  readonly busy: Uint8Array;
  /** For each minute that ends a rest block: where that block began. */
  readonly restBegan = new Map<number, number>();
  private readonly clock: Int32Array;

  constructor(zone: string, origin: number, length: number, work: [number, number][]) {
    this.worked = new Uint8Array(length);
    for (const [start, end] of work) this.worked.fill(1, start - origin, end - origin);
    this.busy = this.worked.slice();
    let stopped = 0;
    for (let minute = 0; minute < length; minute++) {
      if (!this.worked[minute]) continue;
      if (minute - stopped >= 15) this.restBegan.set(minute, stopped);
      else this.busy.fill(1, stopped, minute);
      stopped = minute + 1;
    }
    this.clock = new Int32Array(length + 14 * DAY + 1);
    for (let minute = 0; minute < this.clock.length; minute++) {
      const isNewHalfHour = minute === 0 || (origin + minute) % 30 === 0;
      this.clock[minute] = isNewHalfHour
        ? clockMinute(zone, origin + minute)
        : this.clock[minute - 1]! + 1;
    }
  }

  nextWorked(from: number): number {
    return this.worked.indexOf(1, from);
  }

  /** The days on which an unbroken rest completes night rests. */
  nightRestDays(from: number, to: number): number[] {
    const days: number[] = [];
    let atNight = 0;
    let inAll = 0;
    for (let minute = from; minute < to; minute++) {
      const time = this.clock[minute]! % DAY;
      atNight = time >= 22 * HOUR || time < 8 * HOUR ? atNight + 1 : 0;
      inAll++;
      if (atNight === 7 * HOUR || inAll === DAY) {
        days.push(Math.floor(this.clock[minute + 1]! / DAY));
        atNight = inAll = 0;
      }
    }
    return days;
  }
}

interface MinuteRule {
  id: string;
  period: number;
  isMajorRest(diary: Diary, from: number, to: number): boolean;
  /** The first worked minute that fails the period from `start`, or -1. */
  failsAt(diary: Diary, start: number, end: number): number;
  staysOwed: boolean;
}

const lasting = (minutes: number) => (_: Diary, from: number, to: number) => to - from >= minutes;
const holdsNightRest = (diary: Diary, from: number, to: number): boolean =>
  diary.nightRestDays(from, to).length > 0;

const mostOf =
  (kind: "worked" | "busy", cap: number) => (diary: Diary, start: number, end: number) => {
    const minutes = diary[kind];
    let total = 0;
    for (let minute = start; minute < Math.min(end, minutes.length); minute++) {
      total += minutes[minute]!;
      if (total > cap) return diary.nextWorked(minute);
    }
    return -1;
  };

const unbrokenRest = (needed: number) => (diary: Diary, start: number, end: number) => {
  let rested = 0;
  for (let minute = start; minute < end; minute++) {
    rested = diary.worked[minute] ? 0 : rested + 1;
    if (rested === needed) break;
    if (diary.worked[minute] && end - minute - 1 < needed) return minute;
  }
  return -1;
};

function nightRests(diary: Diary, start: number, end: number): number {
  const enough = (days: number[]): boolean =>
    days.length >= 4 && days.some((day) => days.includes(day + 1));
  const days: number[] = [];
  for (let minute = start + 1; minute < Math.min(end, diary.worked.length); minute++) {
    if (!diary.worked[minute]) continue;
    const began = diary.restBegan.get(minute);
    if (began !== undefined) days.push(...diary.nightRestDays(began, minute));
    if (enough(days)) break;
    // Six days of rest always hold enough, which spares most of the walking.
    if (end - minute > 6 * DAY) continue;
    if (!enough([...days, ...diary.nightRestDays(minute + 1, end)])) return minute;
  }
  return -1;
}

const rule = (
  id: string,
  hours: number,
  isMajorRest: MinuteRule["isMajorRest"],
  failsAt: MinuteRule["failsAt"],
): MinuteRule => ({
  id,
  period: hours * HOUR,
  isMajorRest,
  failsAt,
  staysOwed: !id.endsWith("work"),
});

const RULES = [
  rule("5.5h", 5.5, lasting(15), mostOf("busy", 315)),
  rule("8h", 8, lasting(15), mostOf("busy", 450)),
  rule("11h", 11, lasting(15), mostOf("busy", 600)),
  rule("24h-work", 24, lasting(7 * HOUR), mostOf("worked", 12 * HOUR)),
  rule("24h-rest", 24, lasting(7 * HOUR), unbrokenRest(7 * HOUR)),
  rule("7d-work", 168, lasting(DAY), mostOf("worked", 72 * HOUR)),
  rule("7d-rest", 168, lasting(DAY), unbrokenRest(DAY)),
  rule("14d-work", 336, holdsNightRest, mostOf("worked", 144 * HOUR)),
  rule("14d-night-rests", 336, holdsNightRest, nightRests),
];

interface Finding {
  first: number;
  /** The first minute from `now` that may not be worked. */
  stop: number;
}

function countRule(
  diary: Diary,
  { period, isMajorRest, failsAt, staysOwed }: MinuteRule,
  now: number,
): Finding {
  const starts = [0];
  let lastMajor = 0;
  for (const [end, began] of diary.restBegan) {
    if (isMajorRest(diary, began, end)) lastMajor = end;
    if (end === lastMajor || end - lastMajor >= period) starts.push(end);
  }
  const finding = { first: Infinity, stop: Infinity };
  for (const start of starts) {
    const at = failsAt(diary, start, start + period);
    if (at < 0) continue;
    finding.first = Math.min(finding.first, at);
    const stillBinds = at >= now || start + period > now || (staysOwed && lastMajor <= at);
    if (stillBinds) finding.stop = Math.min(finding.stop, Math.max(at, now));
  }
  return finding;
}

/** Twelve hours in any 24, with short stops counted as work: every window, one by one. */
function countRollingDay(diary: Diary, now: number): Finding {
  const finding = { first: Infinity, stop: Infinity };
  let total = 0;
  for (let minute = 0; minute < diary.busy.length; minute++) {
    total += diary.busy[minute]! - (minute >= DAY ? diary.busy[minute - DAY]! : 0);
    if (!diary.busy[minute] || total <= 12 * HOUR) continue;
    const at = diary.nextWorked(minute);
    finding.first = Math.min(finding.first, at);
    if (at >= now) finding.stop = Math.min(finding.stop, at);
  }
  return finding;
}

export function countByMinute({ zone, work, now, counting }: MinuteRoster): MinuteResult {
  const done = work
    .map(([start, end]): [number, number] => [start, Math.min(end, now)])
    .filter(([start, end]) => start < end);
  const origin = Math.min(now, ...done.map(([start]) => start));
  // Work goes on from now, in imagination. What fails before now does not depend on that.
  const until = now + MOST_UNBROKEN + 1;
  const diary = new Diary(zone, origin, until - origin, [...done, [now, until]]);
  const present = now - origin;

  const findings = RULES.map((each) => ({ id: each.id, ...countRule(diary, each, present) }));
  if (counting === "spec") findings.push({ id: "24h-work", ...countRollingDay(diary, present) });

  const firstOf = (id: string): number =>
    Math.min(...findings.filter((finding) => finding.id === id).map(({ first }) => first));
  return {
    breaches: ORDER.map((id) => ({ rule: id, at: origin + firstOf(id) }))
      .filter(({ at }) => at < now)
      .sort((a, b) => a.at - b.at),
    workLeftMin: Math.min(...findings.map(({ stop }) => stop)) - present,
  };
}
