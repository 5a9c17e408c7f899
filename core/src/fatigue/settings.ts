import { dateIn, instantAt, type CalendarDate } from "../time/calendar";
import type { Zone } from "../time/zones";
import type { Span } from "./spans";

interface Settings {
  /** The driver's base, wherever the truck is. */
  zone: Zone;
  writtenDiary: boolean;
}

export type Former<Values> = Values & { until: number };

/** A driver's settings today, and those that they replaced, oldest first. */
export interface SettingsHistory extends Settings {
  formerSettings: readonly Former<Settings>[];
}

export function inForceAt<Values>(
  former: readonly Former<Values>[],
  today: Values,
  at: number,
): Values {
  return former.find(({ until }) => at < until) ?? today;
}

export function settingsAt(history: SettingsHistory, at: number): Settings {
  return inForceAt<Settings>(history.formerSettings, history, at);
}

/** The settings that held in a span, each with its part of it. */
export function settingsOver(history: SettingsHistory, { start, end }: Span): (Settings & Span)[] {
  const { zone, writtenDiary, formerSettings } = history;
  return [...formerSettings, { zone, writtenDiary, until: Infinity }]
    .map(({ until, ...settings }, index) => ({
      ...settings,
      start: Math.max(start, formerSettings[index - 1]?.until ?? start),
      end: Math.min(end, until),
    }))
    .filter((part) => part.start < part.end);
}

/** A day stays at the base where it began, and lasts until the next one begins. */
export function dayBegins(
  history: SettingsHistory,
  date: CalendarDate,
): { zone: Zone; start: number } {
  const { zone } =
    history.formerSettings.find(({ zone, until }) => instantAt(zone, date) < until) ?? history;
  return { zone, start: instantAt(zone, date) };
}

/** The zone in which an instant is written: that of its day. */
export function zoneOnDayOf(history: SettingsHistory, at: number): Zone {
  return dayBegins(history, dateIn(settingsAt(history, at).zone, at)).zone;
}
