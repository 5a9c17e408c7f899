import { formatDayTime } from "../../time/format";
import { DAY, MINUTE } from "../../time/units";
import { rosterRecord, type FatigueRecord } from "../record";
import type { Span } from "../spans";

const DAYS = "Mon Tue Wed Thu Fri Sat Sun".split(" ");
const MONDAY = Date.parse("2027-06-07T00:00:00+10:00");

/** "06:00" on Monday 7 June 2027 in Sydney, or "Tue 06:00" later that week. */
export function at(time: string): number {
  const [clock = "", day = "Mon"] = time.split(" ").reverse();
  const [hours = 0, minutes = 0] = clock.split(":").map(Number);
  return MONDAY + DAYS.indexOf(day) * DAY + (hours * 60 + minutes) * MINUTE;
}

/** The reverse of `at`. */
export function clock(instant: number): string {
  return formatDayTime("Australia/Sydney", instant)
    .replace(/ \d+ \w+,/, "")
    .replace("Mon ", "");
}

/** "06:00-11:15", "Tue 06:00-Tue 09:00", or "06:00-" for one that is still going. */
export function span(text: string): Span {
  const [start = "", end] = text.split("-");
  return { start: at(start), end: end ? at(end) : Infinity };
}

export function spanText({ start, end }: Span): string {
  return `${clock(start)}-${end === Infinity ? "" : clock(end)}`;
}

export function driver(work: string[], changes: Partial<FatigueRecord> = {}): FatigueRecord {
  return { ...rosterRecord("Australia/Sydney", work.map(span)), ...changes };
}

export const TWELVE_HOUR_DAY = ["06:00-11:15", "11:30-13:45", "15:15-19:45"];
