import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { DAY, MINUTE } from "./units";
import { zoneOffset, type Zone } from "./zones";

/** A day with no zone, written `YYYY-MM-DD`, so that text order is date order. */
export type CalendarDate = string;

const utcDate = (at: number): CalendarDate => new Date(at).toISOString().slice(0, 10);

export function dateIn(zone: Zone, at: number): CalendarDate {
  return utcDate(at + zoneOffset(zone, at));
}

/** Minutes after midnight on the zone's clock. */
export function minuteOfDay(zone: Zone, at: number): number {
  return Math.floor(((at + zoneOffset(zone, at)) % DAY) / MINUTE);
}

/**
 * The instant at which the zone's clock reads `minutes` after midnight on `date`. A time that
 * comes twice is the first of them; one that is skipped lands after the change.
 */
export function instantAt(zone: Zone, date: CalendarDate, minutes = 0): number {
  const clock = Date.parse(date) + minutes * MINUTE;
  const before = zoneOffset(zone, clock - DAY);
  const after = zoneOffset(zone, clock + DAY);
  const holds = (offset: number): boolean => zoneOffset(zone, clock - offset) === offset;
  return clock - (!holds(before) && holds(after) ? after : before);
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return utcDate(Date.parse(date) + days * DAY);
}

/** Clamped to the month's end: 31 January plus one month is the last day of February. */
export function plusMonths(date: CalendarDate, months: number): CalendarDate {
  return lightFormat(addMonths(new Date(`${date}T12:00:00`), months), "yyyy-MM-dd");
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 0 is Monday. */
export function weekdayOf(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
