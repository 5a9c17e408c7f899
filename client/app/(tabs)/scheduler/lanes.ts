import type { Board, BoardJob, BoardRow } from "@tjd/core/contracts/scheduler";
import { byStart, startOf } from "@tjd/core/jobs/start";
import { space } from "@/constants/theme";
import { fractionAt, type Period } from "./period";

export type RowKind = "drivers" | "vehicles";

export const CREW_FIELD = { drivers: "driverId", vehicles: "vehicleId" } as const;

export interface Metrics {
  /** Of the time axis. */
  width: number;
  /** The names sit left of the time axis, or above each row when there is no room. */
  nameWidth: number;
  nameHeight: number;
  chipHeight: number;
  minChipWidth: number;
}

interface PlacedJob {
  job: BoardJob;
  left: number;
  top: number;
  width: number;
}

export interface PlacedRow {
  row: BoardRow;
  jobs: PlacedJob[];
  top: number;
  height: number;
}

const GAP = space.xs;

/** Where a job lies along the time axis; undefined when it is outside the period. */
function extentOf(
  job: BoardJob,
  period: Period,
  { width, minChipWidth }: Metrics,
): { left: number; width: number } | undefined {
  const startAt = startOf(job);
  const endAt = job.endAt ? Date.parse(job.endAt) : startAt + 1;
  if (startAt >= period.endAt || endAt <= period.startAt) return undefined;
  if (period.span === "week") {
    const dayWidth = width / period.days.length;
    const index = period.days.findIndex((day) => startAt < day.endAt);
    return { left: index * dayWidth + GAP / 2, width: dayWidth - GAP };
  }
  const left = fractionAt(period, startAt) * width;
  const wide = Math.max(minChipWidth, fractionAt(period, endAt) * width - left - 1);
  return { left: Math.min(left, width - wide), width: wide };
}

/** Gives each job the first lane with room for it. */
function placeJobs(
  jobs: BoardJob[],
  period: Period,
  metrics: Metrics,
): { jobs: PlacedJob[]; height: number } {
  const laneEnds: number[] = [];
  const laneHeight = metrics.chipHeight + GAP;
  const placed = jobs.sort(byStart).flatMap((job) => {
    const extent = extentOf(job, period, metrics);
    if (!extent) return [];
    const free = laneEnds.findIndex((end) => end <= extent.left);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = extent.left + extent.width;
    return { job, ...extent, top: GAP + lane * laneHeight };
  });
  return {
    jobs: placed,
    height: metrics.nameHeight + GAP + Math.max(1, laneEnds.length) * laneHeight + 1,
  };
}

/** Every row's place is known before any is drawn, so that only those in view need to be. */
export function placeRows(
  board: Board,
  kind: RowKind,
  search: string,
  period: Period,
  metrics: Metrics,
): PlacedRow[] {
  const jobsByRow = new Map(board[kind].map((row) => [row.id, [] as BoardJob[]]));
  for (const job of board.jobs) {
    if (job.status !== "draft") jobsByRow.get(job[CREW_FIELD[kind]] ?? "")?.push(job);
  }
  const wanted = search.toLowerCase();
  let top = 0;
  return board[kind]
    .filter((row) => row.name.toLowerCase().includes(wanted))
    .map((row) => {
      const placed = { row, top, ...placeJobs(jobsByRow.get(row.id)!, period, metrics) };
      top += placed.height;
      return placed;
    });
}

export function rowAt(rows: PlacedRow[], y: number): PlacedRow | undefined {
  return rows.find(({ top, height }) => y >= top && y < top + height);
}
