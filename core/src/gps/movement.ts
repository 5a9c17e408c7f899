import { MINUTE } from "../time/units";
import { impliedKmh } from "./geometry";
import type { GpsPoint } from "./point";

export const MOVING_KMH = 15;
export const MOVING_FOR_MS = 3 * MINUTE;

/** When the vehicle began its first 3 minutes above 15 km/h inside a rest, or null if it never did. */
export function movedDuring(
  goodPointsInOrder: readonly GpsPoint[],
  rest: { startAt: number; endAt: number | null },
): number | null {
  let previous: GpsPoint | undefined;
  let movingSince: number | null = null;
  for (const point of goodPointsInOrder) {
    if (point.at < rest.startAt) continue;
    if (rest.endAt !== null && point.at > rest.endAt) break;
    if (previous && impliedKmh(previous, point) > MOVING_KMH) {
      movingSince ??= previous.at;
      if (point.at - movingSince >= MOVING_FOR_MS) return movingSince;
    } else {
      movingSince = null;
    }
    previous = point;
  }
  return null;
}
