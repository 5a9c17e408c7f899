import type { JobStatus, LoadApproval } from "../jobs/states";

/** "replaced" is a check that was still waiting when the driver sent another. */
export const CHECK_STATES = ["waiting", "approved", "rejected", "replaced", "voided"] as const;
export type CheckState = (typeof CHECK_STATES)[number];

export const APPROVAL_ROUTES = ["person", "auto", "preauthorised", "code", "self"] as const;
export type ApprovalRoute = (typeof APPROVAL_ROUTES)[number];

/**
 * What an entry in a check's history records. "upheld" restores an approval that was voided
 * unknown to its driver. The last two follow a review of its photos.
 */
export const DECISION_OUTCOMES = [
  "approved",
  "rejected",
  "voided",
  "upheld",
  "reviewed",
  "concern",
] as const;
export type DecisionOutcome = (typeof DECISION_OUTCOMES)[number];

interface JobLoadState {
  status: JobStatus;
  loadApproval: LoadApproval;
}

/** Where a job stands once its latest check is in this state. */
export function jobStateAfter(
  status: JobStatus,
  state: Exclude<CheckState, "replaced">,
): JobLoadState {
  switch (state) {
    case "waiting":
      return { status, loadApproval: "pending" };
    case "rejected":
      return { status, loadApproval: "rejected" };
    case "approved":
      return { status: status === "at_pickup" ? "loaded" : status, loadApproval: "approved" };
    case "voided":
      return { status: status === "loaded" ? "at_pickup" : status, loadApproval: "none" };
  }
}

/** A check that a later change can still void. */
export function canBeVoided(state: CheckState): boolean {
  return state === "waiting" || state === "approved";
}

/** The load waits on a check by its driver, and not on the office. */
export function awaitsCheck({ loadApproval }: Pick<JobLoadState, "loadApproval">): boolean {
  return loadApproval === "none" || loadApproval === "rejected";
}

/**
 * Of a job's checks, oldest first, the one that speaks for its load. That is the last, unless an
 * earlier approval was upheld after it.
 */
export function currentCheck<Check extends { state: CheckState }>(
  checks: readonly Check[],
): Check | undefined {
  return checks.filter(({ state }) => canBeVoided(state)).at(-1) ?? checks.at(-1);
}
