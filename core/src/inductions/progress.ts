import { EXPIRY_STATES, expiryState } from "../compliance/expiry";
import type { CalendarDate } from "../time/calendar";

/** Where one attempt has got to. "marking" exists only on a device that has not synced it. */
export const ATTEMPT_STAGES = [
  "marking",
  "failed",
  "pending",
  "files_rejected",
  "rejected",
  "approved",
] as const;
export type AttemptStage = (typeof ATTEMPT_STAGES)[number];

/** "redo": approved on a version that its holders have been told to do again. */
export const VALIDITIES = ["missing", "redo", ...EXPIRY_STATES] as const;
export type Validity = (typeof VALIDITIES)[number];

export const RECORD_STATUSES = ["pending", "approved", "rejected", "expired"] as const;
type RecordStatus = (typeof RECORD_STATUSES)[number];

export interface Attempt {
  stage: AttemptStage;
  inductionVersion: number;
  expiresAt: CalendarDate;
}

export interface InductionProgress {
  validity: Validity;
  expiresAt: CalendarDate | null;
  /** The latest attempt, unless it is the approved one. */
  underWay: Exclude<AttemptStage, "approved"> | null;
}

export function recordStatus({ stage, expiresAt }: Attempt, today: CalendarDate): RecordStatus {
  if (stage === "approved")
    return expiryState(expiresAt, today) === "expired" ? "expired" : "approved";
  return stage === "pending" || stage === "marking" ? "pending" : "rejected";
}

/** One driver's progress in one induction, from their attempts, oldest first. A renewal never shortens an approval. */
export function inductionProgress(
  redoBeforeVersion: number,
  attempts: readonly Attempt[],
  today: CalendarDate,
): InductionProgress {
  let expiresAt: CalendarDate | null = null;
  let wasApproved = false;
  for (const attempt of attempts) {
    if (attempt.stage !== "approved") continue;
    wasApproved = true;
    if (attempt.inductionVersion >= redoBeforeVersion && attempt.expiresAt > (expiresAt ?? ""))
      expiresAt = attempt.expiresAt;
  }
  const latest = attempts.at(-1)?.stage;
  return {
    validity: expiresAt ? expiryState(expiresAt, today) : wasApproved ? "redo" : "missing",
    expiresAt,
    underWay: latest === undefined || latest === "approved" ? null : latest,
  };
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
