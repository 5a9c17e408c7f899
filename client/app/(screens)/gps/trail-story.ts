import type { Trail } from "@tjd/core/contracts/gps";
import { coordinatesOf, type Coordinates } from "@tjd/core/fields/position";
import { SILENCE_MS } from "@tjd/core/gps/tracking";
import type { JobStatus } from "@tjd/core/jobs/states";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { IconName } from "@/components/Icon";
import type { MapLine } from "@/components/Map/types";
import type { Tone } from "@/constants/theme";
import { t } from "@/locales/en/gps";

/** One line of a trail's timeline, and its marker when it has a place. */
interface Moment {
  id: string;
  startAt: string;
  endAt?: string | null;
  title: string;
  note?: string;
  status?: JobStatus;
  icon: IconName;
  tone: Tone;
  place: Coordinates | null;
}

const msBetween = (from: string, to: string): number => Date.parse(to) - Date.parse(from);
const lengthOf = (from: string, to: string) => ({
  length: formatDuration(Math.round(msBetween(from, to) / MINUTE)),
});

/** The driven stretches, and an assumed straight line across each gap between them. */
export function linesOf({ points, gaps }: Trail): MapLine[] {
  const gapEnds = new Set(gaps.map(({ endAt }) => endAt));
  const lines: MapLine[] = [];
  let first = 0;
  points.forEach(({ at }, i) => {
    if (i === 0 || !gapEnds.delete(at)) return;
    lines.push(
      { path: points.slice(first, i) },
      { path: points.slice(i - 1, i + 1), assumed: true },
    );
    first = i;
  });
  return points.length > 0 ? [...lines, { path: points.slice(first) }] : [];
}

function endsOf({ points, shift }: Trail): Moment[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  const open = shift.endAt === null;
  return [
    {
      id: "first",
      startAt: first.at,
      title: t("entry.first"),
      icon: "play-arrow",
      tone: "success",
      place: first,
    },
    {
      id: "last",
      startAt: last.at,
      title: t(open ? "entry.latest" : "entry.last"),
      icon: open ? "local-shipping" : "flag",
      tone: "brand",
      place: last,
    },
  ];
}

/** Everything that happened along the trail, in time order. */
export function momentsOf(trail: Trail, time: (at: string) => string): Moment[] {
  const placeNear = (at: string): Coordinates | null => {
    const next = trail.points.findIndex((point) => point.at > at);
    const neighbours =
      next === -1 ? trail.points.slice(-1) : trail.points.slice(Math.max(0, next - 1), next + 1);
    return neighbours.find((point) => Math.abs(msBetween(point.at, at)) <= SILENCE_MS) ?? null;
  };

  const stops = trail.stops.map(({ startAt, endAt, lat, lng }): Moment => ({
    id: `stop ${startAt}`,
    startAt,
    endAt,
    title: t("entry.stop", lengthOf(startAt, endAt)),
    icon: "pause",
    tone: "brand",
    place: { lat, lng },
  }));
  const breaks = trail.breaks.map(({ startAt, endAt, movedAt }): Moment => ({
    id: `break ${startAt}`,
    startAt,
    endAt,
    title: endAt ? t("entry.break", lengthOf(startAt, endAt)) : t("entry.runningBreak"),
    note: movedAt ? t("entry.moved", { time: time(movedAt) }) : undefined,
    icon: "local-cafe",
    tone: movedAt ? "warning" : "success",
    place: placeNear(startAt),
  }));
  const gaps = trail.gaps.map(({ startAt, endAt, cause }): Moment => ({
    id: `gap ${startAt}`,
    startAt,
    endAt,
    title: t("entry.gap", lengthOf(startAt, endAt)),
    note: t(`cause.${cause ?? "unknown"}`),
    icon: "location-off",
    tone: "neutral",
    place: placeNear(startAt),
  }));
  const steps = trail.jobEvents.map(({ jobNumber, status, at, lat, lng }, i): Moment => ({
    id: `job ${i}`,
    startAt: at,
    title: t("entry.job", { number: jobNumber }),
    status,
    icon: "inventory-2",
    tone: "info",
    place: coordinatesOf({ lat, lng }),
  }));

  return [...endsOf(trail), ...breaks, ...steps, ...stops, ...gaps].sort((a, b) =>
    msBetween(b.startAt, a.startAt),
  );
}
