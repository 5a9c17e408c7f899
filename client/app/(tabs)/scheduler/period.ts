import {
  dateIn,
  instantAt,
  minuteOfDay,
  plusDays,
  weekdayOf,
  type CalendarDate,
} from "@tjd/core/time/calendar";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import type { Zone } from "@tjd/core/time/zones";
import { clamp } from "@/utils/clamp";

export type SpanName = "day" | "week";

export interface Day {
  date: CalendarDate;
  startAt: number;
  endAt: number;
}

/** The days on the board. One with a clock change is 23 or 25 hours long. */
export interface Period {
  zone: Zone;
  span: SpanName;
  from: CalendarDate;
  days: Day[];
  startAt: number;
  endAt: number;
}

const SNAP = 15 * MINUTE;

export function periodOf(zone: Zone, span: SpanName, date: CalendarDate): Period {
  const from = span === "week" ? plusDays(date, -weekdayOf(date)) : date;
  const midnight = (days: number): number => instantAt(zone, plusDays(from, days));
  const length = span === "week" ? 7 : 1;
  const days = Array.from({ length }, (_, index) => ({
    date: plusDays(from, index),
    startAt: midnight(index),
    endAt: midnight(index + 1),
  }));
  return { zone, span, from, days, startAt: midnight(0), endAt: midnight(length) };
}

export const hoursIn = (day: Day): number => (day.endAt - day.startAt) / HOUR;

/** How far through the period an instant is, held between 0 and 1. */
export function fractionAt({ startAt, endAt }: Period, at: number): number {
  return clamp((at - startAt) / (endAt - startAt), 0, 1);
}

export function dayIndexAt({ days }: Period, fraction: number): number {
  return clamp(Math.floor(fraction * days.length), 0, days.length - 1);
}

export interface Mark {
  fraction: number;
  hour: number;
}

/** Where the clock reads each multiple of `every` hours. An hour that comes twice is marked twice. */
export function hourMarks(period: Period, every: number): Mark[] {
  const marks: Mark[] = [];
  for (let at = period.startAt; at < period.endAt; at += 2 * SNAP) {
    const hour = minuteOfDay(period.zone, at) / 60;
    if (hour % every === 0) marks.push({ fraction: fractionAt(period, at), hour });
  }
  return marks;
}

/**
 * The start that a drop means. In a week the job keeps its time on the clock. In a day it lands
 * on a quarter hour, moving by as much as the pointer did if it was picked up at `heldAt`.
 */
export function startAfterDrop(
  period: Period,
  startAt: number,
  fraction: number,
  heldAt?: number,
): number {
  const { zone, days } = period;
  if (period.span === "week") {
    const { date } = days[dayIndexAt(period, fraction)]!;
    return date === dateIn(zone, startAt)
      ? startAt
      : instantAt(zone, date, minuteOfDay(zone, startAt));
  }
  const length = period.endAt - period.startAt;
  const wanted =
    heldAt === undefined
      ? period.startAt + fraction * length
      : startAt + (fraction - heldAt) * length;
  if (Math.abs(wanted - startAt) < SNAP) return startAt;
  const earliest = heldAt === undefined ? period.startAt : Math.min(period.startAt, startAt);
  return clamp(Math.round(wanted / SNAP) * SNAP, earliest, period.endAt - SNAP);
}
