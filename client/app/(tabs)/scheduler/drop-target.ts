import type { BoardJob, BoardRow } from "@tjd/core/contracts/scheduler";
import { startOf } from "@tjd/core/jobs/start";
import { MINUTE } from "@tjd/core/time/units";
import type { LayoutRectangle } from "react-native";
import { rowAt, type Metrics, type PlacedRow } from "./lanes";
import { dayIndexAt, fractionAt, startAfterDrop, type Period } from "./period";

export interface Point {
  x: number;
  y: number;
}

/** The board as a drag finds it. Rectangles and points are relative to the whole board. */
export interface Scene {
  grid: LayoutRectangle;
  tray: LayoutRectangle;
  scrollTop: number;
  rows: PlacedRow[];
  period: Period;
  metrics: Metrics;
}

export interface Slot {
  row: BoardRow;
  startAt: number;
}

/** With no slot, the drop unschedules the job. */
export interface DropTarget {
  slot?: Slot;
  outline: LayoutRectangle;
}

const isInside = ({ x, y }: Point, box: LayoutRectangle): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export function dropTargetAt(
  scene: Scene,
  job: BoardJob,
  from: Point,
  to: Point,
): DropTarget | undefined {
  const { grid, tray, period, metrics, scrollTop } = scene;
  if (isInside(to, tray)) return job.status === "draft" ? undefined : { outline: tray };
  const placed = isInside(to, grid) && rowAt(scene.rows, to.y - grid.y + scrollTop);
  if (!placed) return undefined;

  const axisX = grid.x + metrics.nameWidth;
  const fractionOf = ({ x }: Point): number => (x - axisX) / metrics.width;
  const plannedAt = startOf(job);
  const top = Math.max(grid.y, grid.y + placed.top - scrollTop);
  const bottom = Math.min(grid.y + grid.height, grid.y + placed.top + placed.height - scrollTop);
  const inRow = (x: number, width: number, startAt: number): DropTarget => ({
    slot: { row: placed.row, startAt },
    outline: { x, y: top, width: Math.min(width, grid.x + grid.width - x), height: bottom - top },
  });

  // On the name itself, only who does the job changes.
  if (to.x < axisX) return inRow(grid.x, grid.width, plannedAt);
  const startAt = startAfterDrop(
    period,
    plannedAt,
    fractionOf(to),
    job.status === "draft" ? undefined : fractionOf(from),
  );
  if (period.span === "week") {
    const dayWidth = metrics.width / period.days.length;
    return inRow(axisX + dayIndexAt(period, fractionOf(to)) * dayWidth, dayWidth, startAt);
  }
  const left = fractionAt(period, startAt) * metrics.width;
  const right = fractionAt(period, startAt + (job.workMinutes ?? 0) * MINUTE) * metrics.width;
  return inRow(axisX + left, Math.max(metrics.minChipWidth, right - left), startAt);
}

const EDGE = 36;
const SCROLL_STEP = 16;

/** How far the rows scroll on each tick while the pointer rests near their top or bottom. */
export function edgeScroll(grid: LayoutRectangle, point: Point): number {
  if (!isInside(point, grid)) return 0;
  if (point.y < grid.y + EDGE) return -SCROLL_STEP;
  return point.y > grid.y + grid.height - EDGE ? SCROLL_STEP : 0;
}
