import { checkApprover } from "../access/self-approval";
import type { ReadBackPurpose } from "../read-back/code";
import { atField, isRefusal, refuse, type Refusal } from "../refusals";
import { DAY, MINUTE } from "../time/units";
import { failuresAtDock, type LoadFailure } from "./failures";
import type { CheckState } from "./states";

export const LOAD_WAIT_ALERT_MS = 10 * MINUTE;
/** As long as a device can work offline, and so stay unaware that something was withdrawn. */
const LONGEST_UNHEARD_MS = 14 * DAY;

export function couldBeUnheard(changedAt: number, actedAt: number): boolean {
  return actedAt <= changedAt + LONGEST_UNHEARD_MS;
}

/** An approval that needs nobody at the time. */
type UnattendedApproval = { route: "auto" } | { route: "preauthorised"; authorityId: string };

interface Authorities {
  autoApprove: boolean;
  /** The job's current pre-authorisation. */
  authorityId: string | null;
}

/** A failed item goes to a person, whatever the setting or authority. */
export function unattendedApproval(
  failures: readonly LoadFailure[],
  { autoApprove, authorityId }: Authorities,
): UnattendedApproval | null {
  if (failures.length > 0) return null;
  if (autoApprove) return { route: "auto" };
  return authorityId === null ? null : { route: "preauthorised", authorityId };
}

interface Arrival extends Authorities {
  failures: readonly LoadFailure[];
  /** The approval that the device gave, and when its setting or authority was withdrawn. */
  claim: { approval: UnattendedApproval; withdrawnAt: number | null } | null;
  submittedAt: number;
}

/**
 * The server's verdict on a check as it arrives. What a device approved stands even if the booking
 * has since changed or its authority been withdrawn, as the truck may have left, but it is reviewed.
 */
export function approvalOnArrival(
  arrival: Arrival,
): (UnattendedApproval & { withdrawn: boolean }) | null {
  const { claim, submittedAt } = arrival;
  const failures = claim ? failuresAtDock(arrival.failures) : arrival.failures;
  const unattended = unattendedApproval(failures, arrival);
  if (unattended) return { ...unattended, withdrawn: false };
  if (failures.length > 0 || !claim || claim.withdrawnAt === null) return null;
  return couldBeUnheard(claim.withdrawnAt, submittedAt)
    ? { ...claim.approval, withdrawn: true }
    : null;
}

interface DecidedCheck {
  state: CheckState;
  driverId: string;
  failures: readonly LoadFailure[];
}

interface Verdict {
  approved: boolean;
  reason: string;
  deciderId: string;
  someoneElseMayApprove: boolean;
}

/** The first decision wins. */
export function checkIsWaiting(state: CheckState): Refusal | null {
  if (state === "waiting") return null;
  return state === "replaced"
    ? refuse("load_check_replaced")
    : refuse("load_already_decided", state);
}

export function needsReason(check: Pick<DecidedCheck, "failures">, approved: boolean): boolean {
  return !approved || check.failures.length > 0;
}

export function checkDecision(
  check: DecidedCheck,
  { approved, reason, deciderId, someoneElseMayApprove }: Verdict,
): { route: "person" | "self" } | Refusal {
  const approver =
    checkIsWaiting(check.state) ??
    checkApprover({ approverId: deciderId, ownerId: check.driverId, someoneElseMayApprove });
  if (isRefusal(approver)) return approver;
  if (reason === "" && needsReason(check, approved)) {
    return atField("reason", refuse(approved ? "load_reason_to_approve" : "load_reason_to_reject"));
  }
  return { route: approver.selfApproved ? "self" : "person" };
}

/** A request number says whether its check has a failed item, so the approver knows to ask. */
export function codePurposeOf(check: Pick<DecidedCheck, "failures">): ReadBackPurpose {
  return check.failures.length > 0 ? "load_with_failures" : "load";
}
