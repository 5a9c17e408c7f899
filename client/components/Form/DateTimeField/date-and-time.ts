import { parseClock, parseDate } from "@tjd/core/fields/dates";
import { clean, problem, type Parsed } from "@tjd/core/fields/parsed";
import { dateIn, instantAt, minuteOfDay } from "@tjd/core/time/calendar";
import { formatTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import type { Zone } from "@tjd/core/time/zones";
import { dayFirst } from "@/components/Inputs/DateInput/day-first";
import { t } from "@/locales/en/kit";

// The two boxes are read as one text. Neither can hold a line break, and blank stays blank.
const BETWEEN = "\n";

export const joined = (date: string, time: string): string => date + BETWEEN + time;

export function halves(text: string): [date: string, time: string] {
  const [date = "", time = ""] = text.split(BETWEEN);
  return [date, time];
}

export function parseDateAndTime(zone: Zone, text: string): Parsed<string> {
  if (text.trim() === "") return problem(t("field.required"));
  if (!text.includes(BETWEEN)) return clean(text);
  const [dateText, timeText] = halves(text);
  if (dateText.trim() === "") return problem(t("field.needsDate"));
  const date = parseDate(dateText);
  if (!date.ok) return date;
  if (timeText.trim() === "") return problem(t("field.needsTime"));
  const minutes = parseClock(timeText);
  if (!minutes.ok) return minutes;
  const at = instantAt(zone, date.value, minutes.value);
  return minuteOfDay(zone, at) === minutes.value ? clean(iso(at)) : problem(t("field.skippedTime"));
}

export function formatDateAndTime(zone: Zone, instant: string): string {
  const at = Date.parse(instant);
  return joined(dayFirst(dateIn(zone, at)), formatTime(zone, at));
}
