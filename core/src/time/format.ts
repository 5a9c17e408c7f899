import { dateIn, minuteOfDay, weekdayOf, type CalendarDate } from "./calendar";
import type { Zone } from "./zones";

const WEEKDAYS = "Mon Tue Wed Thu Fri Sat Sun".split(" ");
export const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

const twoDigits = (value: number): string => String(value).padStart(2, "0");

function dayAndMonth(date: CalendarDate): string {
  return `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]?.slice(0, 3)}`;
}

/** "6 Jan 2027". */
export function formatDate(date: CalendarDate): string {
  return `${dayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** "Wed 6 Jan". */
export function formatDay(date: CalendarDate): string {
  return `${WEEKDAYS[weekdayOf(date)]} ${dayAndMonth(date)}`;
}

/** Minutes after midnight as "14:05". */
export function formatClock(minutes: number): string {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** "14:05". */
export function formatTime(zone: Zone, at: number): string {
  return formatClock(minuteOfDay(zone, at));
}

/** "Wed 6 Jan, 14:05". */
export function formatDayTime(zone: Zone, at: number): string {
  return `${formatDay(dateIn(zone, at))}, ${formatTime(zone, at)}`;
}

/** "6 Jan 2027, 14:05". */
export function formatDateTime(zone: Zone, at: number): string {
  return `${formatDate(dateIn(zone, at))}, ${formatTime(zone, at)}`;
}

/** Whole minutes as "5 h 05 min", "7 h" or "45 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${twoDigits(rest)} min`;
}
