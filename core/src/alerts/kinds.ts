export type AlertUrgency = "urgent" | "attention" | "info";

/** Every kind of alert, with how soon it needs a person. */
export const ALERT_URGENCY = {
  fatigue_breach: "urgent",
  critical_fail: "urgent",
  unlicensed_shift: "urgent",
  load_concern: "urgent",
  fatigue_warning: "attention",
  rest_review: "attention",
  expiry: "attention",
  job_late: "attention",
  load_waiting: "attention",
  load_recheck: "attention",
  code_conflict: "attention",
  shift_conflict: "attention",
  shift_stale: "attention",
  odometer_flag: "attention",
  defect_reported: "attention",
  job_conflict: "attention",
  job_declined: "attention",
  job_driver_inactive: "attention",
  delivery_exception: "attention",
  delivery_failed: "attention",
  job_offer: "attention",
  partner_request: "attention",
  review_waiting: "info",
  review_decided: "info",
  load_decided: "info",
  shift_changed: "info",
  job_changed: "info",
  partner_changed: "info",
  work_amended: "info",
} as const satisfies Record<string, AlertUrgency>;

export type AlertKind = keyof typeof ALERT_URGENCY;
export const ALERT_KINDS = Object.keys(ALERT_URGENCY) as [AlertKind, ...AlertKind[]];

/** "driver" is the driver whom the alert names. */
export type AlertAudience = "office" | "driver" | "both";
