import { useNavigation } from "@react-navigation/native";
import { ALERT_KINDS, urgencyOf, type AlertKind, type AlertUrgency } from "@tjd/core/alerts/kinds";
import { alertsApi, type Alert } from "@tjd/core/contracts/alerts";
import type { ReactNode } from "react";
import { OfficeAlertRow } from "@/components/Alerts/AlertFeed";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconText from "@/components/IconText";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { ALERT_POLL_MS, useOpenAlerts } from "@/hooks/alerts/use-alerts";
import { useServerList, type List } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/dashboard";

const MOST_SHOWN = { urgent: 10, attention: 5 };

/** Expiries have a panel of their own, so they take only the room that is left. */
const kindsOf = (urgency: AlertUrgency): AlertKind[] =>
  ALERT_KINDS.filter((kind) => urgencyOf(kind) === urgency && kind !== "expiry");

function useAlertsOf(urgency: keyof typeof MOST_SHOWN): List<Alert> {
  const query = { open: true, kind: kindsOf(urgency).join(","), limit: MOST_SHOWN[urgency] };
  return useServerList(alertsApi.list, { query, pollMs: ALERT_POLL_MS });
}

const LEADING_KINDS = [...kindsOf("urgent"), ...kindsOf("attention")];

function shownOf(urgent: Alert[], lesser: Alert[], open: Alert[]): Alert[] {
  const others = open.filter(({ kind }) => !LEADING_KINDS.includes(kind));
  return [...urgent, ...[...lesser, ...others].slice(0, MOST_SHOWN.attention)];
}

/** Urgent alerts are fetched apart, so that newer and lesser ones never push them out of sight. */
export default function NeedsAttention(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const urgent = useAlertsOf("urgent");
  const lesser = useAlertsOf("attention");
  const open = useOpenAlerts();
  const parts = [urgent, lesser, open];
  const shown = {
    data: urgent.data && lesser.data && open.data && shownOf(urgent.data, lesser.data, open.data),
    error: urgent.error ?? lesser.error ?? open.error,
    dataUpdatedAt: Math.min(...parts.map((part) => part.dataUpdatedAt)),
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
  const hasMore = shown.data && open.data && shown.data.length < open.data.length;
  const all = (
    <Button
      label={t(hasMore ? "moreAlerts" : "allAlerts")}
      variant="quiet"
      size="small"
      onPress={() => navigation.navigate("Alerts")}
    />
  );

  return (
    <Card variant="outlined" title={t("needsYou")} right={all}>
      <ServerData query={shown} skeleton={{ count: 1, height: 20 }}>
        {(alerts) => (
          <Stack gap="none">
            {alerts.length === 0 && (
              <IconText icon="notifications-none" tone="muted">
                {t("allClear")}
              </IconText>
            )}
            {alerts.map((alert) => (
              <OfficeAlertRow key={alert.id} alert={alert} compact />
            ))}
          </Stack>
        )}
      </ServerData>
    </Card>
  );
}
