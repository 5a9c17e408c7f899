import { dateIn } from "@tjd/core/time/calendar";
import type { Zone } from "@tjd/core/time/zones";
import { useTimeText } from "@/hooks/time/use-time-text";

/** Writes a time at the driver's base, with its day unless that is the day of `now`. */
export function useWhen(zone: Zone, now: number): (at: number) => string {
  const { time, day } = useTimeText(zone);
  return (at) => (dateIn(zone, at) === dateIn(zone, now) ? time(at) : `${day(at)}, ${time(at)}`);
}
