import type { CalendarDate } from "@tjd/core/time/calendar";

/** "31/01/2027". */
export const dayFirst = (date: CalendarDate): string => date.split("-").reverse().join("/");
