import { DAY, HOUR, MINUTE, SECOND } from "./units";

const TIME_LENGTH = "00:00:00.000Z".length;
const MOST_DAYS_KEPT = 4_000;
const datesByDay = new Map<number, string>();

function dateOfDay(day: number): string {
  let date = datesByDay.get(day);
  if (date === undefined) {
    if (datesByDay.size === MOST_DAYS_KEPT) datesByDay.clear();
    date = new Date(day * DAY).toISOString().slice(0, -TIME_LENGTH);
    datesByDay.set(day, date);
  }
  return date;
}

const padded = (length: number, digits: number): string[] =>
  Array.from({ length }, (_, value) => String(value).padStart(digits, "0"));
const [TWO_DIGITS, THREE_DIGITS] = [padded(60, 2), padded(1_000, 3)];

/** An instant as the API writes it: what `toISOString` gives, which is too slow for long lists. */
export function iso(at: number): string;
export function iso(at: number | null): string | null;
export function iso(at: number | null): string | null {
  if (at === null) return null;
  const day = Math.floor(Math.trunc(at) / DAY);
  const ms = Math.trunc(at) - day * DAY;
  const hours = TWO_DIGITS[Math.floor(ms / HOUR)];
  const minutes = TWO_DIGITS[Math.floor((ms % HOUR) / MINUTE)];
  const seconds = TWO_DIGITS[Math.floor((ms % MINUTE) / SECOND)];
  return `${dateOfDay(day)}${hours}:${minutes}:${seconds}.${THREE_DIGITS[ms % SECOND]}Z`;
}

/** The instant that the API wrote, where it may have written none. */
export function parseIso(time: string | null | undefined): number | null {
  return time ? Date.parse(time) : null;
}
