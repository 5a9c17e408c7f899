import { isOnBoard, type JobStatus, type LoadApproval } from "../jobs/states";

/** The facts that an approval rests on. */
export interface LoadFacts extends Combination {
  weightKg: number;
  dangerousGoods: boolean;
}

export interface Combination {
  vehicleId: string | null;
  trailerIds: readonly string[];
}

export const LOAD_CHANGES = [
  "vehicle",
  "trailers",
  "weight",
  "dangerous_goods",
  "step_undone",
  "unassigned",
] as const;
export type LoadChange = (typeof LOAD_CHANGES)[number];

const asSet = (ids: readonly string[]): string => [...ids].sort().join();

export function combinationChanges(before: Combination, after: Combination): LoadChange[] {
  const changes: LoadChange[] = [];
  if (before.vehicleId !== after.vehicleId) changes.push("vehicle");
  if (asSet(before.trailerIds) !== asSet(after.trailerIds)) changes.push("trailers");
  return changes;
}

/** The changes that void an approval, or a check still waiting for one. */
export function loadChanges(before: LoadFacts, after: LoadFacts): LoadChange[] {
  const changes = combinationChanges(before, after);
  if (before.weightKg !== after.weightKg) changes.push("weight");
  if (before.dangerousGoods !== after.dangerousGoods) changes.push("dangerous_goods");
  return changes;
}

/** A job whose approval was voided after it left the pickup. */
export function needsFreshCheck(job: { status: JobStatus; loadApproval: LoadApproval }): boolean {
  return isOnBoard(job.status) && job.loadApproval !== "approved";
}
