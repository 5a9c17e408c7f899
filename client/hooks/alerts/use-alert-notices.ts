import { urgencyOf } from "@tjd/core/alerts/kinds";
import type { Alert } from "@tjd/core/contracts/alerts";
import { useEffect, useState } from "react";
import type { Tone } from "@/constants/theme";
import { createFeedNotifier } from "@/device/notifications/notifier";
import { useArea } from "@/hooks/navigation/use-area";
import { t } from "@/locales/en/alerts";
import { usePreferences, type NoticeLevel } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { lookOfAlert } from "./alert-look";

/** A driver gets few alerts and an office many, so the office starts with the urgent ones. */
export function useNoticeLevel(): NoticeLevel {
  const { area } = useArea();
  return usePreferences(useUser().id).notices ?? (area === "driver" ? "all" : "urgent");
}

const isUrgent = ({ kind }: Alert): boolean => urgencyOf(kind) === "urgent";

// The device gave these itself, on time and with no signal.
const isOwnBreakWarning = ({ kind, driverId }: Alert, userId: string): boolean =>
  driverId === userId && (kind === "fatigue_warning" || kind === "fatigue_breach");

/** Several alerts share one toast, in the gravest of their tones. */
const TOASTS = [
  ["danger", toast.error],
  ["warning", toast.warning],
  ["info", toast.info],
  ["success", toast.success],
] as const;

function announce(alerts: Alert[]): void {
  const [first] = alerts;
  if (!first) return;
  const has = (tone: Tone): boolean => alerts.some((alert) => lookOfAlert(alert).tone === tone);
  const [, show] = TOASTS.find(([tone]) => has(tone))!;
  show(alerts.length === 1 ? first.message : t("several", { count: alerts.length }));
}

/** Raises a notice on screen for each alert that appears in the feed. */
export function useAlertNotices(feed: Alert[] | undefined): void {
  const { id: userId } = useUser();
  const level = useNoticeLevel();
  const [notifier] = useState(createFeedNotifier);

  useEffect(() => {
    if (level === "none") return;
    void notifier.register();
    const isWanted = (alert: Alert) =>
      alert.resolvedAt === null &&
      (level === "all" || isUrgent(alert)) &&
      !isOwnBreakWarning(alert, userId);
    return notifier.onMessage((alerts) => announce(alerts.filter(isWanted)));
  }, [notifier, level, userId]);

  useEffect(() => {
    if (feed) notifier.read(feed);
  }, [notifier, feed]);
}
