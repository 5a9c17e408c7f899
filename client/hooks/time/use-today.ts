import { dateIn, type CalendarDate } from "@tjd/core/time/calendar";
import { MINUTE } from "@tjd/core/time/units";
import { useFirmZone } from "./use-firm-zone";
import { useNow } from "./use-now";

/** The date in the firm's zone. */
export function useToday(): CalendarDate {
  return dateIn(useFirmZone(), useNow(MINUTE));
}
