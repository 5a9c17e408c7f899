import { dateIn, type CalendarDate } from "@tjd/core/time/calendar";
import { MINUTE } from "@tjd/core/time/units";
import { useFirm } from "@/stores/workset";
import { useNow } from "./use-now";

/** The date in the firm's zone. */
export function useToday(): CalendarDate {
  return dateIn(
    useFirm((firm) => firm.organisation.timezone),
    useNow(MINUTE),
  );
}
