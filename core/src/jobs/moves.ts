import { atField, refuse, type Refusal } from "../refusals";
import { checkAssignee, checkCarrier, checkOwner, type JobRights } from "./rights";
import {
  hasReached,
  isOnBoard,
  isUnderWay,
  STATUS_PHRASES,
  stepAfter,
  stepBefore,
  type JobEventKind,
  type JobStatus,
  type LoadApproval,
} from "./states";

export interface MovingJob {
  status: JobStatus;
  loadApproval: LoadApproval;
}

export interface Move {
  to: JobStatus;
  reason?: string | null;
  /** Takes back the last step, which was a mistake. */
  undo?: boolean;
  withProof?: boolean;
}

/** What stops a truck from leaving the pickup, as it stood when the move was made. */
export interface DepartureGate {
  shiftBlocked: boolean;
  licenceExpired: boolean;
}

export const OPEN_GATE: DepartureGate = { shiftBlocked: false, licenceExpired: false };

export function checkUnfinished(status: JobStatus): Refusal | null {
  if (status === "cancelled") return refuse("job_cancelled");
  return status === "delivered" ? refuse("job_delivered") : null;
}

/** A load that changes on the road is flagged for a fresh check, and does not stop the truck. */
function checkLoad(job: MovingJob, to: JobStatus): Refusal | null {
  const carriesOn = isUnderWay(job.status) && to !== "loaded";
  const isGated = hasReached(to, "loaded") && !carriesOn;
  return isGated && job.loadApproval !== "approved" ? refuse("load_not_approved") : null;
}

function checkReason(move: Move): Refusal | null {
  return move.reason?.trim() ? null : atField("reason", refuse("reason_required"));
}

function outOfOrder(from: JobStatus, to: JobStatus): Refusal {
  return from === to
    ? refuse("step_already_taken", STATUS_PHRASES[to])
    : refuse("step_out_of_order", STATUS_PHRASES[from], STATUS_PHRASES[to]);
}

export function mayDecline(status: JobStatus): boolean {
  return status === "scheduled" || status === "accepted";
}

/** The status that undoing the last step returns to. Scheduling is undone by unassigning. */
export function undoTarget(status: JobStatus): JobStatus | undefined {
  return hasReached(status, "accepted") && status !== "delivered" ? stepBefore(status) : undefined;
}

function checkReturnToDraft(from: JobStatus, move: Move, rights: JobRights): Refusal | null {
  if (from === "draft") return outOfOrder(from, "draft");
  if (rights.dispatchesForAssignee) return isOnBoard(from) ? refuse("freight_on_board") : null;
  return mayDecline(from) ? checkReason(move) : refuse("too_late_to_decline");
}

function checkStep(from: JobStatus, move: Move): Refusal | null {
  if (move.to !== stepAfter(from)) return outOfOrder(from, move.to);
  if (move.to === "scheduled") return refuse("job_unassigned");
  return move.to === "delivered" && !move.withProof ? refuse("proof_required") : null;
}

function checkRoute(from: JobStatus, move: Move, rights: JobRights): Refusal | null {
  if (move.to === "cancelled") return checkOwner(rights) ?? checkReason(move);
  if (move.undo) {
    const isLastStep = move.to === undoTarget(from);
    return checkAssignee(rights) ?? (isLastStep ? checkReason(move) : outOfOrder(from, move.to));
  }
  return (
    checkCarrier(rights) ??
    (move.to === "draft" ? checkReturnToDraft(from, move, rights) : checkStep(from, move))
  );
}

function checkDeparture(to: JobStatus, gate: DepartureGate): Refusal | null {
  if (to !== "in_transit") return null;
  if (gate.shiftBlocked) return refuse("departure_shift_blocked");
  return gate.licenceExpired ? refuse("departure_unlicensed") : null;
}

/** Whether this person may move the job. An unapproved load comes ahead of every other reason. */
export function checkMove(
  job: MovingJob,
  move: Move,
  rights: JobRights,
  gate: DepartureGate = OPEN_GATE,
): Refusal | null {
  return (
    checkLoad(job, move.to) ??
    // Someone who lost the job learns only that, and nothing of how it ended.
    (rights.drove && !rights.watches ? refuse("job_reassigned") : null) ??
    checkUnfinished(job.status) ??
    checkRoute(job.status, move, rights) ??
    checkDeparture(move.to, gate)
  );
}

export function kindOfMove(move: Move, rights: JobRights): JobEventKind {
  if (move.undo && move.to !== "cancelled") return "undone";
  if (move.to !== "draft") return "step";
  return rights.drives && move.reason ? "declined" : "unassigned";
}
