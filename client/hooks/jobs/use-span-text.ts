import { dateIn } from "@tjd/core/time/calendar";
import type { Zone } from "@tjd/core/time/zones";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs";

/** Writes two instants as one span, naming the day once when they share it. */
export function useSpanText(zone?: Zone): (from: string, to: string) => string {
  const t = useText();
  const text = useTimeText(zone);
  const dayOf = (at: string): string => dateIn(text.zone, Date.parse(at));
  return (from, to) =>
    t("card.span", {
      from: text.dateTime(from),
      to: dayOf(from) === dayOf(to) ? text.time(to) : text.dateTime(to),
    });
}
