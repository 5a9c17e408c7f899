import { refuse, type Refusal } from "../refusals";
import { isOnBoard, type JobEventKind, type JobStatus } from "./states";

export interface Crew {
  driverId: string | null;
  vehicleId: string | null;
}

export interface AssignmentOutcome {
  status: JobStatus;
  kind: JobEventKind;
}

export function isCrewed(crew: Crew): boolean {
  return crew.driverId !== null && crew.vehicleId !== null;
}

/**
 * What changing a job's driver or vehicle does to its status: null when nothing. A new driver
 * accepts the job afresh, unless the freight is already on board.
 */
export function assignmentOutcome(
  job: Crew & { status: JobStatus },
  crew: Crew,
): AssignmentOutcome | Refusal | null {
  if (job.status === "draft") return isCrewed(crew) ? { status: "scheduled", kind: "step" } : null;
  if (!isCrewed(crew)) {
    return isOnBoard(job.status)
      ? refuse("freight_on_board")
      : { status: "draft", kind: "unassigned" };
  }
  if (crew.driverId === job.driverId) return null;
  return isOnBoard(job.status)
    ? { status: job.status, kind: "handover" }
    : { status: "scheduled", kind: "reassigned" };
}

export function checkDeletion(job: { wasDispatched: boolean; status: JobStatus }): Refusal | null {
  return job.status === "draft" && !job.wasDispatched ? null : refuse("job_not_deletable");
}

export function isOnDriverPhone(job: {
  driverId: string | null;
  status: JobStatus;
  version: number;
  driverSeenVersion: number;
}): boolean {
  const isWithDriver =
    job.driverId !== null && job.status !== "draft" && job.status !== "delivered";
  return !isWithDriver || job.driverSeenVersion === job.version;
}
