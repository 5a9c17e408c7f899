import { isPlace, type Coordinates } from "../fields/position";

/** One fix as the device reported it. A fix with no usable position has `lat` and `lng` of 0. */
export type GpsPoint = Coordinates & {
  at: number;
  speedKmh: number | null;
  accuracyM: number | null;
  /** The system said that the position came from a mock location provider. */
  mocked: boolean;
  /** The fix's date was unreadable, or far from the device's own clock. */
  misdated: boolean;
};

const WORST_ACCURACY_M = 100;

export const MARKS = [
  "no_fix",
  "misdated",
  "outside_shift",
  "mocked",
  "inaccurate",
  "jump",
] as const;

/** Why a stored point is left out of trails and distance. */
export type Mark = (typeof MARKS)[number];

/** What is wrong with a fix, judged without its neighbours or its shift. */
export function faultOf(point: GpsPoint): Mark | null {
  if (!isPlace(point)) return "no_fix";
  if (point.misdated) return "misdated";
  if (point.mocked) return "mocked";
  if (point.accuracyM !== null && point.accuracyM > WORST_ACCURACY_M) return "inaccurate";
  return null;
}

const ENDS_WITH_ZONE = /(?:Z|[+-]\d\d:?\d\d)$/i;

const isWithin = (value: unknown, bound: number): value is number =>
  typeof value === "number" && Math.abs(value) <= bound;

// Phones report an unknown speed or accuracy as -1.
const measured = (value: unknown): number | null =>
  typeof value === "number" && value >= 0 ? value : null;

function readTime(value: unknown): number {
  if (typeof value === "number") return value;
  return typeof value === "string" && ENDS_WITH_ZONE.test(value) ? Date.parse(value) : NaN;
}

const LAST_DATE_MS = 8.64e15;

/** Reads anything as a point. Whatever is unusable marks the point, so it never fails its batch. */
export function readPoint(sent: unknown): GpsPoint {
  const { at, lat, lng, speedKmh, accuracyM, mocked, misdated } = (sent ?? {}) as Record<
    string,
    unknown
  >;
  const time = readTime(at);
  const dated = isWithin(time, LAST_DATE_MS);
  const placed = isWithin(lat, 90) && isWithin(lng, 180);
  return {
    at: dated ? Math.round(time) : 0,
    lat: placed ? lat : 0,
    lng: placed ? lng : 0,
    speedKmh: measured(speedKmh),
    accuracyM: measured(accuracyM),
    mocked: mocked === true,
    misdated: misdated === true || !dated,
  };
}

/** Time order, with every other field breaking ties so that arrival order never shows. */
export function comparePoints(a: GpsPoint, b: GpsPoint): number {
  return (
    a.at - b.at ||
    a.lat - b.lat ||
    a.lng - b.lng ||
    (a.accuracyM ?? -1) - (b.accuracyM ?? -1) ||
    (a.speedKmh ?? -1) - (b.speedKmh ?? -1) ||
    Number(a.mocked) - Number(b.mocked) ||
    Number(a.misdated) - Number(b.misdated)
  );
}

/** The points in time order, each whole point once. */
export function distinctInOrder(points: readonly GpsPoint[]): GpsPoint[] {
  const sorted = [...points].sort(comparePoints);
  return sorted.filter((point, i) => i === 0 || comparePoints(sorted[i - 1]!, point) !== 0);
}
