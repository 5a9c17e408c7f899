import { plusDays, type CalendarDate } from "../time/calendar";
import { MINUTE } from "../time/units";
import type { Zone } from "../time/zones";
import type { Breach } from "./breaches";
import { workUntil, type FatigueRecord } from "./record";
import { LEGAL_RULEBOOK } from "./rules";
import { dayBegins } from "./settings";
import { clipSpans, joinSpans, subtractSpans, totalOf, type Span } from "./spans";

/** A pause is a stop too short to earn rest. Time before the record begins is unknown. */
export type PartKind = "work" | "rest" | "pause" | "unknown";

export interface DiaryPart extends Span {
  kind: PartKind;
}

/** One day at the driver's base, midnight to midnight: 23 or 25 hours when the clocks change. */
export interface DiaryDay extends Span {
  date: CalendarDate;
  zone: Zone;
  parts: DiaryPart[];
  workMin: number;
  restMin: number;
}

export function diaryDays(
  record: FatigueRecord,
  dates: readonly CalendarDate[],
  now: number,
): DiaryDay[] {
  const work = workUntil(record, now);
  const stretches = joinSpans(work, LEGAL_RULEBOOK.restBlock);
  const knownSince = record.knownSince ?? now;
  const spans: Record<PartKind, Span[]> = {
    work,
    pause: subtractSpans(stretches, work),
    rest: subtractSpans([{ start: knownSince, end: now }], stretches),
    unknown: [{ start: -Infinity, end: Math.min(knownSince, now) }],
  };
  return dates.map((date) => {
    const { zone, start } = dayBegins(record, date);
    const end = dayBegins(record, plusDays(date, 1)).start;
    const within = (kind: PartKind): DiaryPart[] =>
      clipSpans(spans[kind], start, end).map((span) => ({ ...span, kind }));
    const parts = (Object.keys(spans) as PartKind[])
      .flatMap(within)
      .sort((a, b) => a.start - b.start);
    const workMin = Math.floor(totalOf(within("work")) / MINUTE);
    return {
      date,
      zone,
      start,
      end,
      parts,
      workMin,
      restMin: Math.floor(totalOf(within("rest")) / MINUTE),
    };
  });
}

/** Overlapping periods fail together. Each group is one rule's, led by its earliest breach. */
export function groupBreaches<Item extends Breach>(breaches: readonly Item[]): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const breach of [...breaches].sort((a, b) => a.at - b.at)) {
    const group = groups.find(
      ([first]) =>
        first.rule === breach.rule &&
        first.basis === breach.basis &&
        breach.period.start < first.period.end,
    );
    if (group) group.push(breach);
    else groups.push([breach]);
  }
  return groups;
}
