import { isExists } from "date-fns/isExists";
import type { CalendarDate } from "../time/calendar";
import { MONTHS } from "../time/format";
import { clean, problem, type Parsed } from "./parsed";

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{4}|\d{2})$/;
const MONTH_NAME_FIRST = /^([a-z]{3,9})[. ]+(\d{1,2})(?:st|nd|rd|th)?[, ]+(\d{4})$/;

function monthNumber(month: string): number {
  return Number(month) || MONTHS.findIndex((name) => name.toLowerCase().startsWith(month)) + 1;
}

/** Numeric dates are read day first, as in Australia, unless the year leads. */
export function parseDate(typed: string): Parsed<CalendarDate> {
  const text = typed.trim().toLowerCase();
  if (text === "") return problem("Required");
  const dayFirst = text.replace(YEAR_FIRST, "$3/$2/$1").replace(MONTH_NAME_FIRST, "$2 $1 $3");
  const [, day, monthText, yearText] = DAY_FIRST.exec(dayFirst) ?? [];
  if (!day || !monthText || !yearText) return problem("Enter a date such as 31/01/2027");
  const year = yearText.length === 2 ? 2000 + Number(yearText) : Number(yearText);
  const month = monthNumber(monthText);
  if (year < 1970 || year > 2199) return problem("Enter a year between 1970 and 2199");
  if (!isExists(year, month - 1, Number(day))) {
    return problem("There is no such date. Put the day first, as in 31/01/2027");
  }
  return clean(`${year}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`);
}

/** "14:30", "1430", "2.30 pm" or "9am", as minutes after midnight. */
export function parseClock(typed: string): Parsed<number> {
  const text = typed.toLowerCase().replace(/\s/g, "");
  if (text === "") return problem("Required");
  const [, hourText, minuteText = "0", half] =
    /^(\d{1,2})(?:[:.]?(\d{2}))?(am|pm)?$/.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const isHour = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isHour || minute > 59) return problem("Enter a time such as 14:30 or 2:30 pm");
  return clean((half ? (hour % 12) + (half === "pm" ? 12 : 0) : hour) * 60 + minute);
}
