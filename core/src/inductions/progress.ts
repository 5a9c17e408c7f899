import { EXPIRY_STATES, expiryState } from "../compliance/expiry";
import type { CalendarDate } from "../time/calendar";

/**
 * Where one attempt has got to. "marking" exists only on a device that has not synced it.
 * "outdated" is never stored: `stageNow` gives it to one that a redo caught undecided.
 */
export const ATTEMPT_STAGES = [
  "marking",
  "failed",
  "pending",
  "files_rejected",
  "rejected",
  "approved",
  "outdated",
  "withdrawn",
] as const;
export type AttemptStage = (typeof ATTEMPT_STAGES)[number];

/** "redo": passed on a version that its holders have been told to do again. */
export const VALIDITIES = ["missing", "redo", ...EXPIRY_STATES] as const;
export type Validity = (typeof VALIDITIES)[number];

export const RECORD_STATUSES = [
  "pending",
  "approved",
  "rejected",
  "expired",
  "redo",
  "withdrawn",
] as const;
type RecordStatus = (typeof RECORD_STATUSES)[number];

export interface Attempt {
  stage: AttemptStage;
  inductionVersion: number;
  expiresAt: CalendarDate;
}

export interface InductionProgress {
  validity: Validity;
  expiresAt: CalendarDate | null;
  /** The latest attempt, unless it is approved or on a version that no longer counts. */
  underWay: Exclude<AttemptStage, "approved"> | null;
}

const UNDECIDED: readonly AttemptStage[] = ["marking", "pending", "files_rejected"];

export function stageNow(
  redoBeforeVersion: number,
  { stage, inductionVersion }: Attempt,
): AttemptStage {
  return inductionVersion < redoBeforeVersion && UNDECIDED.includes(stage) ? "outdated" : stage;
}

export function recordStatus(
  redoBeforeVersion: number,
  attempt: Attempt,
  today: CalendarDate,
): RecordStatus {
  switch (stageNow(redoBeforeVersion, attempt)) {
    case "approved":
      if (attempt.inductionVersion < redoBeforeVersion) return "redo";
      return expiryState(attempt.expiresAt, today) === "expired" ? "expired" : "approved";
    case "outdated":
      return "redo";
    case "withdrawn":
      return "withdrawn";
    case "marking":
    case "pending":
      return "pending";
    case "failed":
    case "files_rejected":
    case "rejected":
      return "rejected";
  }
}

/**
 * The attempt that a driver's standing rests on, from theirs, oldest first: the approval that
 * counts and lasts longest, or else the latest attempt that a redo set aside.
 */
export function governingAttempt<Made extends Attempt>(
  redoBeforeVersion: number,
  attempts: readonly Made[],
): Made | undefined {
  let held: Made | undefined;
  let setAside: Made | undefined;
  for (const attempt of attempts) {
    const stage = stageNow(redoBeforeVersion, attempt);
    if (stage === "approved" && attempt.inductionVersion >= redoBeforeVersion) {
      if (attempt.expiresAt >= (held?.expiresAt ?? "")) held = attempt;
    } else if (stage === "approved" || stage === "outdated") setAside = attempt;
  }
  return held ?? setAside;
}

/** One driver's progress in one induction, from their attempts, oldest first. A renewal never shortens an approval. */
export function inductionProgress(
  redoBeforeVersion: number,
  attempts: readonly Attempt[],
  today: CalendarDate,
): InductionProgress {
  const latest = attempts.findLast(
    ({ stage, inductionVersion }) =>
      inductionVersion >= redoBeforeVersion && stage !== "outdated" && stage !== "withdrawn",
  )?.stage;
  const underWay = latest === undefined || latest === "approved" ? null : latest;
  const governing = governingAttempt(redoBeforeVersion, attempts);
  if (!governing) return { validity: "missing", expiresAt: null, underWay };
  if (governing.stage !== "approved" || governing.inductionVersion < redoBeforeVersion)
    return { validity: "redo", expiresAt: null, underWay };
  const { expiresAt } = governing;
  return { validity: expiryState(expiresAt, today), expiresAt, underWay };
}

export function isInducted({ validity }: InductionProgress): boolean {
  return validity === "current" || validity === "due";
}

export function isRequiredOf(
  induction: { driverIds: readonly string[] | null },
  driverId: string,
): boolean {
  return induction.driverIds?.includes(driverId) ?? true;
}
