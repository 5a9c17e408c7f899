import { DAY } from "../time/units";
import { impliedKmh } from "./geometry";
import { distinctInOrder, faultOf, type GpsPoint, type Mark } from "./point";

export const FASTEST_KMH = 160;

export type ShiftSpan = { startAt: number; endAt: number | null };
export type MarkedPoint = { point: GpsPoint; mark: Mark | null };

const canReach = (from: MarkedPoint, to: MarkedPoint): boolean =>
  to.point.at > from.point.at && impliedKmh(from.point, to.point) <= FASTEST_KMH;

/**
 * Marks the points that imply an impossible speed. When two runs of points cannot both be true
 * the longer one wins, so a wild first fix does not cost the good ones that follow it.
 */
function markJumps(candidates: readonly MarkedPoint[]): void {
  const route: MarkedPoint[] = [];
  // Points that agree with each other but not with the last `disputed` points of the route.
  let rivals: MarkedPoint[] = [];
  let disputed = 0;

  for (const candidate of candidates) {
    const last = route.at(-1);
    if (!last || canReach(last, candidate)) {
      route.push(candidate);
      if (rivals.length > 0) rivals = [];
      continue;
    }
    candidate.mark = "jump";
    const lastRival = rivals.at(-1);
    if (!lastRival || !canReach(lastRival, candidate)) {
      rivals = [candidate];
      disputed = 1;
      continue;
    }
    rivals.push(candidate);
    const undisputed = route.at(-disputed - 1);
    if (undisputed && !canReach(undisputed, rivals[0]!)) {
      disputed += 1;
      continue;
    }
    for (const loser of route.splice(-disputed)) loser.mark = "jump";
    for (const winner of rivals) {
      winner.mark = null;
      route.push(winner);
    }
    rivals = [];
  }
}

/**
 * A shift's points in time order, each once, with the reason for any that cannot be trusted.
 * Marks are worked out on reading, so arrival order and a corrected shift end need no rewrite.
 */
export function markPoints(
  points: readonly GpsPoint[],
  shift: ShiftSpan,
  now: number,
): MarkedPoint[] {
  // An open shift allows for a phone whose clock runs ahead of the server's.
  const endAt = shift.endAt ?? now + DAY;
  const marked = distinctInOrder(points).map((point): MarkedPoint => {
    const outside = !point.misdated && (point.at < shift.startAt || point.at > endAt);
    return { point, mark: outside ? "outside_shift" : faultOf(point) };
  });
  markJumps(marked.filter(({ mark }) => mark === null));
  return marked;
}

export function goodPoints(marked: readonly MarkedPoint[]): GpsPoint[] {
  return marked.filter(({ mark }) => mark === null).map(({ point }) => point);
}
