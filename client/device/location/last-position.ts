import type { Position } from "@tjd/core/fields/position";
import { faultOf, type GpsPoint } from "@tjd/core/gps/point";
import { FRESH_FIX_MS } from "@tjd/core/gps/tracking";
import { now } from "@/device/clock";

let latest: GpsPoint | null = null;

const isFresh = (fix: GpsPoint): boolean => Math.abs(now() - fix.at) < FRESH_FIX_MS;

export function rememberFixes(fixes: readonly GpsPoint[]): void {
  latest = fixes.filter((fix) => !faultOf(fix) && isFresh(fix)).at(-1) ?? latest;
}

export function forgetFixes(): void {
  latest = null;
}

/** Where to say that a record was made: the last good fix under 2 minutes old. It never waits. */
export function lastPosition(): Position | null {
  if (!latest || !isFresh(latest)) return null;
  return { lat: latest.lat, lng: latest.lng, accuracyM: latest.accuracyM };
}
