import type { Coordinates } from "../fields/position";
import { MINUTE } from "../time/units";
import { metresBetween, pathMetres } from "./geometry";
import { goodPoints, markPoints, type MarkedPoint, type ShiftSpan } from "./marks";
import type { GpsPoint, Mark } from "./point";
import {
  FRESH_FIX_MS,
  isSwitchedOff,
  outagesOf,
  SILENCE_MS,
  type Outage,
  type SilenceCause,
  type TrackingChange,
} from "./tracking";

const STOP_RADIUS_M = 50;
const SHORTEST_STOP_MS = 5 * MINUTE;

type Span = { startAt: number; endAt: number };
type Stop = Span & Coordinates;
/** `distanceKm` is the straight line across the gap; 0 at either end of the shift. */
type Gap = Span & { cause: SilenceCause | null; distanceKm: number };

export type Trail = {
  points: GpsPoint[];
  distanceKm: number;
  coveragePercent: number;
  gaps: Gap[];
  stops: Stop[];
  noGps: Outage[];
  /** How many points were left out, by reason. Those outside the shift are not even counted. */
  marked: Partial<Record<Mark, number>>;
};

const toKm = (metres: number): number => Math.round(metres) / 1000;
const lengthOf = (span: Span): number => span.endAt - span.startAt;
const overlap = (a: Span, b: Span): number =>
  Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt);

/** Finds the stops, and the path without their inner points, whose drift is not travel. */
function separateStops(points: readonly GpsPoint[]): { stops: Stop[]; travelled: GpsPoint[] } {
  const stops: Stop[] = [];
  const travelled: GpsPoint[] = [];
  for (let first = 0; first < points.length; first++) {
    const arrival = points[first]!;
    travelled.push(arrival);
    let last = first;
    for (let next; (next = points[last + 1]); last++) {
      const afterGap = next.at - points[last]!.at > SILENCE_MS;
      if (afterGap || metresBetween(arrival, next) > STOP_RADIUS_M) break;
    }
    const endAt = points[last]!.at;
    if (endAt - arrival.at < SHORTEST_STOP_MS) continue;
    stops.push({ startAt: arrival.at, endAt, lat: arrival.lat, lng: arrival.lng });
    first = last;
  }
  return { stops, travelled };
}

function causeOf(gap: Span, outages: readonly Outage[]): SilenceCause | null {
  const longest = outages.reduce<Outage | null>(
    (best, outage) => (overlap(gap, outage) > (best ? overlap(gap, best) : 0) ? outage : best),
    null,
  );
  return longest?.cause ?? null;
}

/** One device can report "no GPS" while another, out of contact, is logging. */
function untilDisproved(outage: Outage, points: readonly GpsPoint[]): Outage {
  const logged = points.find(({ at }) => at > outage.startAt + FRESH_FIX_MS);
  return { ...outage, endAt: Math.min(outage.endAt, logged?.at ?? Infinity) };
}

function findGaps(marked: readonly MarkedPoint[], span: Span, outages: readonly Outage[]): Gap[] {
  const gaps: Gap[] = [];
  let previous: GpsPoint | undefined;
  let sawFaulty = false;

  const closeAt = (endAt: number, next?: GpsPoint): void => {
    const startAt = previous?.at ?? span.startAt;
    if (endAt - startAt <= SILENCE_MS) return;
    const cause = causeOf({ startAt, endAt }, outages) ?? (sawFaulty ? "no_fix" : null);
    const distanceKm = previous && next ? toKm(metresBetween(previous, next)) : 0;
    gaps.push({ startAt, endAt, cause, distanceKm });
  };

  for (const { point, mark } of marked) {
    if (mark === null) {
      closeAt(point.at, point);
      previous = point;
      sawFaulty = false;
    } else if (mark !== "outside_shift" && mark !== "misdated") {
      sawFaulty = true;
    }
  }
  closeAt(span.endAt);
  return gaps;
}

/** Where a shift went, and how much of it is known. An open shift is measured up to `now`. */
export function buildTrail(
  stored: readonly GpsPoint[],
  changesInOrder: readonly TrackingChange[],
  shift: ShiftSpan,
  now: number,
): Trail {
  const judged = markPoints(stored, shift, now);
  const points = goodPoints(judged);
  const endAt = shift.endAt ?? Math.max(now, points.at(-1)?.at ?? shift.startAt);
  const span = { startAt: shift.startAt, endAt };
  const outages = outagesOf(changesInOrder, span.startAt, span.endAt);
  const gaps = findGaps(judged, span, outages);
  const { stops, travelled } = separateStops(points);

  const marked: Trail["marked"] = {};
  for (const { mark } of judged) {
    if (mark && mark !== "outside_shift") marked[mark] = (marked[mark] ?? 0) + 1;
  }
  const missingMs = gaps.reduce((sum, gap) => sum + lengthOf(gap), 0);
  const covered = points.length === 0 ? 0 : 1 - missingMs / Math.max(1, lengthOf(span));

  return {
    points,
    distanceKm: toKm(pathMetres(travelled)),
    // Rounded down, so that 100% always means no gap.
    coveragePercent: Math.floor(covered * 100),
    gaps,
    stops,
    noGps: outages
      .filter(({ cause }) => isSwitchedOff(cause))
      .map((outage) => untilDisproved(outage, points)),
    marked,
  };
}
