import { SECOND } from "../time/units";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "./geometry";
import { readPoint, type GpsPoint } from "./point";

export const START = Date.UTC(2027, 2, 10, 0, 0);

/** A fix so many seconds after `START` and so many metres north of a depot in Brisbane. */
export function fixAt(seconds: number, metres = 0, extra: Partial<GpsPoint> = {}): GpsPoint {
  const lat = -27.55 + metres / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return { ...readPoint({ at: START + seconds * SECOND, lat, lng: 153, accuracyM: 5 }), ...extra };
}

/** A fix every `step` seconds from `from` to `to`, both included. */
export function fixesEvery(
  step: number,
  from: number,
  to: number,
  metresAt: (seconds: number) => number = () => 0,
): GpsPoint[] {
  const times = Array.from(
    { length: Math.floor((to - from) / step) + 1 },
    (_, i) => from + i * step,
  );
  return times.map((seconds) => fixAt(seconds, metresAt(seconds)));
}
