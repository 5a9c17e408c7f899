import { urgencyOf } from "@tjd/core/alerts/kinds";
import type { Alert } from "@tjd/core/contracts/alerts";

const LOOKS = {
  urgent: { icon: "error", tone: "danger" },
  attention: { icon: "warning", tone: "warning" },
  info: { icon: "info", tone: "info" },
  approved: { icon: "check-circle", tone: "success" },
  rejected: { icon: "undo", tone: "warning" },
} as const;

/** How a load or a review was decided, where the alert is about that. */
export function outcomeOf({ detail: { outcome } }: Alert): "approved" | "rejected" | undefined {
  return outcome === "approved" || outcome === "rejected" ? outcome : undefined;
}

export function lookOfAlert(alert: Alert): (typeof LOOKS)[keyof typeof LOOKS] {
  return LOOKS[outcomeOf(alert) ?? urgencyOf(alert.kind)];
}
