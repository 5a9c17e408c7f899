import type { Board, BoardJob } from "@tjd/core/contracts/scheduler";
import type { Crew } from "@tjd/core/jobs/assignment";
import { isOnBoard } from "@tjd/core/jobs/states";
import type { Slot } from "./drop-target";
import { CREW_FIELD, type RowKind } from "./lanes";

/**
 * A drop names only the driver or only the vehicle. The other is whichever that row is paired with
 * nearest in time, or else the job's own. Loaded freight stays on its truck.
 */
export function crewAfterDrop(
  board: Board,
  job: BoardJob,
  kind: RowKind,
  { row, startAt }: Slot,
): Crew {
  const field = CREW_FIELD[kind];
  const own: Crew = { driverId: job.driverId, vehicleId: job.vehicleId, [field]: row.id };
  if (isOnBoard(job.status) || (job[field] === row.id && job.status !== "draft")) return own;

  const distance = (other: BoardJob): number => Math.abs(Date.parse(other.plannedStart) - startAt);
  const [nearest] = board.jobs
    .filter((other) => other.status !== "draft" && other[field] === row.id)
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest) return own;
  // A draft's driver or vehicle was chosen for it on purpose.
  return job.status === "draft"
    ? { driverId: own.driverId ?? nearest.driverId, vehicleId: own.vehicleId ?? nearest.vehicleId }
    : { driverId: nearest.driverId, vehicleId: nearest.vehicleId };
}
