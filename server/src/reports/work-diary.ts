import type { Amendment } from "@tjd/core/fatigue/amendments";
import { diaryDays, groupBreaches, type DiaryDay, type PartKind } from "@tjd/core/fatigue/diary";
import { readBreach, readLog, type ReadEntry } from "@tjd/core/fatigue/log";
import type { FatigueRecord } from "@tjd/core/fatigue/record";
import { dayBegins } from "@tjd/core/fatigue/settings";
import { covers, totalOf, type Span } from "@tjd/core/fatigue/spans";
import type { Range } from "@tjd/core/reports/filters";
import { dateIn, daysBetween, plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import { DAY, MINUTE } from "@tjd/core/time/units";
import type { Zone } from "@tjd/core/time/zones";
import type { FatigueDriver } from "../fatigue/driver-queries";
import { logOf } from "../fatigue/records";
import type { Scope } from "../http/context";

export type Days = Required<Range<CalendarDate>>;
export type FiledBreach = ReturnType<typeof readBreach>;

/** One driver's work and rest over some days at their base. */
export interface WorkDiary extends Span {
  /** The base on the last of the days. */
  zone: Zone;
  record: FatigueRecord;
  entries: ReadEntry[];
  amendments: Amendment[];
  /** Up to today. */
  days: DiaryDay[];
  /** Those that stand, each leading the overlapping periods that failed with it. */
  breaches: [FiledBreach, ...FiledBreach[]][];
  cleared: FiledBreach[];
  /** Those that an amendment cleared, grouped as the standing ones are. */
  amendedAway: WorkDiary["breaches"];
  /** When the vehicle moved during a break. */
  movedAt: number[];
}

export async function workDiaryOf(
  { db, now }: Scope,
  driver: FatigueDriver,
  { from, to }: Days,
): Promise<WorkDiary> {
  const { start } = dayBegins(driver, from);
  const end = dayBegins(driver, plusDays(to, 1)).start;
  // A stop across midnight is rest or a pause by its whole length.
  const log = await logOf(db, driver, { from: start - DAY, to: end + DAY });
  const { record, entries, amendments } = readLog(log);
  const dayCount = Math.min(daysBetween(from, to), daysBetween(from, dateIn(driver.zone, now))) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => plusDays(from, index));
  const isWithin = (at: number): boolean => covers({ start, end }, at);
  const filed = log.fatigue.breaches.map(readBreach).filter(({ at }) => isWithin(at));
  return {
    start,
    end,
    zone: dayBegins(driver, to).zone,
    record,
    entries,
    amendments,
    days: diaryDays(record, dates, now),
    breaches: groupBreaches(filed.filter(({ clearedBy }) => !clearedBy)),
    cleared: filed.filter(({ clearedBy }) => clearedBy),
    amendedAway: groupBreaches(filed.filter(({ clearedBy }) => clearedBy === "amendment")),
    movedAt: log.fatigue.movedRests.map(({ movedAt }) => Date.parse(movedAt)).filter(isWithin),
  };
}

export function minutesOf({ parts }: DiaryDay, kind: PartKind): number {
  return Math.floor(totalOf(parts.filter((part) => part.kind === kind)) / MINUTE);
}

export function amendmentsIn({ amendments }: WorkDiary, { start, end }: Span): Amendment[] {
  return amendments.filter((amendment) => amendment.start < end && amendment.end > start);
}
