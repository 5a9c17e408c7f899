import type { GpsPoint } from "@tjd/core/gps/point";
import { CLOCK_TOLERANCE } from "@tjd/core/time/device-clock";
import type { SteadyClock } from "../steady-clock";

/**
 * Dates a batch of fixes in the server's time. A phone dates them by its own clock or by the
 * satellites and does not say which, so this takes the reading that makes the last one fresher.
 */
export function inServerTime(fixes: GpsPoint[], clock: SteadyClock): GpsPoint[] {
  const lead = clock.lead();
  const latest = fixes.at(-1);
  if (lead === 0 || !latest) return fixes;
  const now = clock.now();
  const ageOf = (at: number): number =>
    at > now + CLOCK_TOLERANCE ? Infinity : Math.abs(now - at);
  if (ageOf(latest.at) <= ageOf(latest.at - lead)) return fixes;
  return fixes.map((fix) => ({ ...fix, at: fix.at - lead }));
}
