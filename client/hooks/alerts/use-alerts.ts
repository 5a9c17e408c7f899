import { alertsApi, type Alert } from "@tjd/core/contracts/alerts";
import { useServerData } from "@/hooks/server/use-server-data";
import { usePreferences } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import { useWorkset } from "@/stores/workset";

export const ALERT_POLL_MS = 5_000;

// The badge stops counting at 99.
const OPEN = { open: true, limit: 100 };

/** The office's newest open alerts; undefined until the server has answered. */
export function useOpenAlerts(): Alert[] | undefined {
  return useServerData(alertsApi.list, { query: OPEN, pollMs: ALERT_POLL_MS }).data?.items;
}

/** The driver's own alerts, newest first, from the device's cache. */
export function useOwnAlerts(): { alerts: Alert[]; unseen: Alert[] } {
  const alerts = useWorkset((workset) => workset.alerts);
  const { alertsSeenTo = "" } = usePreferences(useUser().id);
  return { alerts, unseen: alerts.filter(({ createdAt }) => createdAt > alertsSeenTo) };
}
