import { urgencyOf } from "@tjd/core/alerts/kinds";
import { isLimitReached } from "@tjd/core/alerts/status";
import type { Alert } from "@tjd/core/contracts/alerts";
import { t } from "@/locales/en/alerts";

const LOOKS = {
  urgent: { icon: "error", tone: "danger" },
  attention: { icon: "warning", tone: "warning" },
  info: { icon: "info", tone: "info" },
  approved: { icon: "check-circle", tone: "success" },
  rejected: { icon: "undo", tone: "warning" },
} as const;

/** How a load or a review was decided, where the alert is about that. */
function outcomeOf({ detail: { outcome } }: Alert): "approved" | "rejected" | undefined {
  return outcome === "approved" || outcome === "rejected" ? outcome : undefined;
}

export function lookOfAlert(alert: Alert): (typeof LOOKS)[keyof typeof LOOKS] {
  if (isLimitReached(alert)) return LOOKS.attention;
  return LOOKS[outcomeOf(alert) ?? urgencyOf(alert.kind)];
}

export function titleOfAlert(alert: Alert): string {
  if (isLimitReached(alert)) return t("limitReached");
  const outcome = outcomeOf(alert);
  if (!outcome) return t(`kind.${alert.kind}`);
  return t(`${alert.kind === "load_decided" ? "load" : "review"}.${outcome}`);
}
