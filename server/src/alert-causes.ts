import { backupOverdue } from "./alerts/backup-overdue";
import type { Ending, EveryCause } from "./alerts/causes";
import { itemExpiring, renewalWaiting } from "./compliance/alert-causes";
import { deliveryFailed, exceptionReplaced, proofInConflict } from "./deliveries/alert-causes";
import { breakDue, limitMet } from "./fatigue/alert-causes";
import { workHeld } from "./held-work/alert-causes";
import { heldUnitUnsafe } from "./held-work/unsafe-units";
import { attemptWaiting, inductionExpiring, reviewOvertaken } from "./inductions/alert-causes";
import { declineAnswered, driverInactive, jobLate, jobNewsOvertaken } from "./jobs/alert-causes";
import {
  decisionOvertaken,
  loadToRecheck,
  loadWaiting,
  upheldLoadReviewed,
} from "./loads/alert-causes";
import { linkRequested, offerWaiting } from "./partners/alert-causes";
import {
  conflictSettled,
  overrideOvertaken,
  readingQueried,
  shiftBlocked,
  shiftStale,
} from "./shifts/alert-causes";
import { defectOpen, unitUnsafe } from "./shifts/defect-alert-causes";
import { licenceWasMistaken } from "./shifts/mistaken-licence";

export const CAUSES: EveryCause = {
  backup_overdue: [backupOverdue],
  critical_fail: [shiftBlocked, unitUnsafe, heldUnitUnsafe],
  defect_reported: [defectOpen],
  delivery_failed: [deliveryFailed],
  expiry: [itemExpiring, inductionExpiring],
  fatigue_breach: [limitMet],
  fatigue_warning: [breakDue],
  job_conflict: [proofInConflict],
  job_driver_inactive: [driverInactive],
  job_late: [jobLate],
  job_offer: [offerWaiting],
  load_recheck: [loadToRecheck],
  load_waiting: [loadWaiting],
  odometer_flag: [readingQueried],
  partner_request: [linkRequested],
  review_waiting: [renewalWaiting, attemptWaiting],
  shift_stale: [shiftStale],
  work_held: [workHeld],
};

export const ENDINGS: Ending[] = [
  conflictSettled,
  decisionOvertaken,
  declineAnswered,
  exceptionReplaced,
  jobNewsOvertaken,
  licenceWasMistaken,
  overrideOvertaken,
  reviewOvertaken,
  upheldLoadReviewed,
];
