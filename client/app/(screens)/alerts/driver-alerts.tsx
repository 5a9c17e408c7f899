import { useIsFocused } from "@react-navigation/native";
import { isUnread } from "@tjd/core/alerts/status";
import type { Alert } from "@tjd/core/contracts/alerts";
import { useEffect, useState, type ReactElement } from "react";
import AlertRow from "@/components/Alerts/AlertRow";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import { useOwnAlerts } from "@/hooks/alerts/use-alerts";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useText } from "@/locales/en/alerts";
import { syncNow } from "@/stores/outbox";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { useUser } from "@/stores/session";

const ALERTS_AT_A_TIME = 12;

export default function DriverAlerts(): ReactElement {
  const t = useText();
  const { id: userId } = useUser();
  const { alerts } = useOwnAlerts();
  const isFocused = useIsFocused();
  // Opening the list clears the bell, but what was new stays marked for this visit.
  const [readBefore] = useState(usePreferences(userId));
  const isNew = (alert: Alert): boolean => isUnread(alert, readBefore);
  // Every alert that this visit marks as seen is shown.
  const unreadTo = alerts.findLastIndex(isNew) + 1;
  const { rows, onMore } = useFirstRows(alerts, Math.max(ALERTS_AT_A_TIME, unreadTo));
  const newest = alerts
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);

  useEffect(() => {
    if (isFocused && newest) setPreferences(userId, { alertsSeenTo: newest });
  }, [isFocused, newest, userId]);

  return (
    <Screen title={t("title")} width="form" onRefresh={syncNow}>
      {alerts.length === 0 && (
        <EmptyState art="done" title={t("noneTitle")} message={t("noneForDriver")} />
      )}
      <Stack gap="none">
        {rows.map((alert) => (
          <AlertRow key={alert.id} alert={alert} unread={isNew(alert)} />
        ))}
        <ShowMore label={t("older")} onMore={onMore} />
      </Stack>
    </Screen>
  );
}
