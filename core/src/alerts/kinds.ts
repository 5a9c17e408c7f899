export type AlertUrgency = "urgent" | "attention" | "info";

/**
 * An alert about a state is unresolved exactly while its cause is true. One about an event stays
 * until it is acknowledged, or what it asks for is done. News clears once it is read or overtaken.
 */
type About = "state" | "event" | "news";

/** Every kind of alert, with what it is about and how soon it needs a person. */
const KINDS = {
  fatigue_breach: { about: "state", urgency: "urgent" },
  critical_fail: { about: "state", urgency: "urgent" },
  unlicensed_shift: { about: "event", urgency: "urgent" },
  load_concern: { about: "event", urgency: "urgent" },
  job_already_loaded: { about: "event", urgency: "urgent" },
  fatigue_warning: { about: "state", urgency: "attention" },
  rest_review: { about: "event", urgency: "attention" },
  expiry: { about: "state", urgency: "attention" },
  job_late: { about: "state", urgency: "attention" },
  load_waiting: { about: "state", urgency: "attention" },
  load_recheck: { about: "state", urgency: "attention" },
  load_upheld: { about: "event", urgency: "attention" },
  code_conflict: { about: "event", urgency: "attention" },
  shift_conflict: { about: "event", urgency: "attention" },
  shift_stale: { about: "state", urgency: "attention" },
  odometer_flag: { about: "state", urgency: "attention" },
  defect_reported: { about: "state", urgency: "attention" },
  job_conflict: { about: "state", urgency: "attention" },
  job_declined: { about: "event", urgency: "attention" },
  job_driver_inactive: { about: "state", urgency: "attention" },
  work_held: { about: "state", urgency: "attention" },
  step_review: { about: "event", urgency: "attention" },
  delivery_exception: { about: "event", urgency: "attention" },
  delivery_failed: { about: "state", urgency: "attention" },
  job_offer: { about: "state", urgency: "attention" },
  partner_request: { about: "state", urgency: "attention" },
  backup_overdue: { about: "state", urgency: "attention" },
  review_waiting: { about: "state", urgency: "info" },
  review_decided: { about: "news", urgency: "info" },
  load_decided: { about: "news", urgency: "info" },
  shift_changed: { about: "news", urgency: "info" },
  job_changed: { about: "news", urgency: "info" },
  partner_changed: { about: "news", urgency: "info" },
  work_amended: { about: "event", urgency: "attention" },
  data_restored: { about: "event", urgency: "urgent" },
  shift_lost: { about: "event", urgency: "attention" },
  job_change_lost: { about: "event", urgency: "attention" },
  restore_news: { about: "news", urgency: "attention" },
} as const satisfies Record<string, { about: About; urgency: AlertUrgency }>;

export type AlertKind = keyof typeof KINDS;
export const ALERT_KINDS = Object.keys(KINDS) as [AlertKind, ...AlertKind[]];

export type KindAbout<What extends About> = {
  [Kind in AlertKind]: (typeof KINDS)[Kind]["about"] extends What ? Kind : never;
}[AlertKind];

// A newer server may send a kind that this app lacks.
export const urgencyOf = (kind: AlertKind): AlertUrgency => KINDS[kind]?.urgency ?? "attention";
export const isNews = (kind: AlertKind): boolean => KINDS[kind]?.about === "news";
export const isAboutState = (kind: AlertKind): boolean => KINDS[kind]?.about === "state";

/** "driver" is the driver whom the alert names. "admin" is those in the office who administer. */
export type AlertAudience = "office" | "driver" | "both" | "admin";
