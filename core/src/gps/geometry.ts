import type { Coordinates } from "../fields/position";

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KMH_PER_METRE_A_SECOND = 3.6;

/** Great-circle distance, by the haversine formula. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(north * north + narrowing * east * east);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

type Timed = Coordinates & { at: number };

/** The speed that the straight line from `a` to the later `b` implies. */
export function impliedKmh(a: Timed, b: Timed): number {
  const metres = metresBetween(a, b);
  return metres === 0 ? 0 : (metres / ((b.at - a.at) / 1000)) * KMH_PER_METRE_A_SECOND;
}

export function pathMetres(path: readonly Coordinates[]): number {
  let metres = 0;
  for (let i = 1; i < path.length; i++) metres += metresBetween(path[i - 1]!, path[i]!);
  return metres;
}
