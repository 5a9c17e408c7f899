import type { Board, BoardJob } from "@tjd/core/contracts/scheduler";
import { isCrewed, type Crew } from "@tjd/core/jobs/assignment";
import { startOf } from "@tjd/core/jobs/start";
import type { Slot } from "./drop-target";
import { CREW_FIELD, type RowKind } from "./lanes";

/**
 * A drop names only the driver or only the vehicle, and the job keeps the other. A draft that lacks
 * it takes whichever that row is paired with nearest in time.
 */
export function crewAfterDrop(
  board: Board,
  job: BoardJob,
  kind: RowKind,
  { row, startAt }: Slot,
): Crew {
  const field = CREW_FIELD[kind];
  const own: Crew = { driverId: job.driverId, vehicleId: job.vehicleId, [field]: row.id };
  if (isCrewed(own)) return own;

  const distance = (other: BoardJob): number => Math.abs(startOf(other) - startAt);
  const [nearest] = board.jobs
    .filter((other) => other.status !== "draft" && other[field] === row.id)
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest) return own;
  return {
    driverId: own.driverId ?? nearest.driverId,
    vehicleId: own.vehicleId ?? nearest.vehicleId,
  };
}
