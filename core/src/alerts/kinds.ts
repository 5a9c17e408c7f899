export type AlertUrgency = "urgent" | "attention" | "news";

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
  review_waiting: "news",
  review_decided: "news",
  load_decided: "news",
  shift_changed: "news",
  job_changed: "news",
  partner_changed: "news",
  work_amended: "news",
} as const satisfies Record<string, AlertUrgency>;

export type AlertKind = keyof typeof ALERT_URGENCY;
export const ALERT_KINDS = Object.keys(ALERT_URGENCY) as [AlertKind, ...AlertKind[]];

/** "driver" is the driver whom the alert names. */
export type AlertAudience = "office" | "driver" | "both";
