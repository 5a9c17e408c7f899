import { isUnread } from "@tjd/core/alerts/status";
import { alertsApi, type Alert } from "@tjd/core/contracts/alerts";
import { useServerList, type List } from "@/hooks/server/use-server-list";
import { usePreferences } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import { useWorkset } from "@/stores/workset";

export const ALERT_POLL_MS = 5_000;

// The badge stops counting at 99.
const OPEN = { open: true, limit: 100 };

/** The office's newest open alerts, which its bell counts. */
export function useOpenAlerts(): List<Alert> {
  return useServerList(alertsApi.list, { query: OPEN, pollMs: ALERT_POLL_MS });
}

/** The driver's own alerts, newest first, from the device's cache. */
export function useOwnAlerts(): { alerts: Alert[]; unseen: Alert[] } {
  const alerts = useWorkset((workset) => workset.alerts);
  const read = usePreferences(useUser().id);
  return { alerts, unseen: alerts.filter((alert) => isUnread(alert, read)) };
}
