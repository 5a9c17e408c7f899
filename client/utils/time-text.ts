import { dateIn } from "@tjd/core/time/calendar";
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatDayTime,
  formatDuration,
  formatTime,
} from "@tjd/core/time/format";
import { DAY, MINUTE } from "@tjd/core/time/units";
import { zoneAbbreviation, zoneOffset, type Zone } from "@tjd/core/time/zones";
import { t } from "@/locales/en/kit";

/** Epoch milliseconds or ISO 8601. */
type Instant = number | string;

export interface TimeText {
  zone: Zone;
  /** "14:05". */
  time(at: Instant): string;
  /** "6 Jan 2027". */
  date(at: Instant): string;
  /** "Wed 6 Jan", or "6 Jan 2026" in another year. */
  day(at: Instant): string;
  /** "Wed 6 Jan, 14:05", or "6 Jan 2026, 14:05" in another year. */
  dateTime(at: Instant): string;
  /** "just now", "5 min ago" or "3 days ago". */
  ago(at: Instant): string;
}

const msOf = (at: Instant): number => new Date(at).getTime();

export function agoText(elapsed: number): string {
  if (elapsed < MINUTE) return t("ago.now");
  if (elapsed >= 2 * DAY) return t("ago.days", { days: Math.floor(elapsed / DAY) });
  return t("ago.span", { span: formatDuration(Math.floor(elapsed / MINUTE)) });
}

export function timeTextFor(zone: Zone, now: () => number): TimeText {
  function labelled(format: typeof formatTime, at: number): string {
    const deviceOffset = -new Date(at).getTimezoneOffset() * MINUTE;
    const text = format(zone, at);
    return deviceOffset === zoneOffset(zone, at) ? text : `${text} ${zoneAbbreviation(zone, at)}`;
  }
  const yearOf = (at: number): string => dateIn(zone, at).slice(0, 4);
  const isThisYear = (at: Instant): boolean => yearOf(msOf(at)) === yearOf(now());

  return {
    zone,
    time: (at) => labelled(formatTime, msOf(at)),
    date: (at) => formatDate(dateIn(zone, msOf(at))),
    day: (at) => (isThisYear(at) ? formatDay : formatDate)(dateIn(zone, msOf(at))),
    dateTime: (at) => labelled(isThisYear(at) ? formatDayTime : formatDateTime, msOf(at)),
    ago: (at) => agoText(now() - msOf(at)),
  };
}
