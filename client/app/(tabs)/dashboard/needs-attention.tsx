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
import { ALERT_POLL_MS } from "@/hooks/alerts/use-alerts";
import { useServerList, type List } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/dashboard";

const MOST_SHOWN = { urgent: 10, attention: 5 };

/** The expiring documents have a panel of their own. */
const kindsOf = (urgency: AlertUrgency): AlertKind[] =>
  ALERT_KINDS.filter((kind) => urgencyOf(kind) === urgency && kind !== "expiry");

function useOpenAlerts(urgency: keyof typeof MOST_SHOWN): List<Alert> {
  const query = { open: true, kind: kindsOf(urgency).join(","), limit: MOST_SHOWN[urgency] };
  return useServerList(alertsApi.list, { query, pollMs: ALERT_POLL_MS });
}

/** Urgent alerts are fetched apart, so that newer and lesser ones never push them out of sight. */
export default function NeedsAttention(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const urgent = useOpenAlerts("urgent");
  const lesser = useOpenAlerts("attention");
  const both = {
    data: urgent.data && lesser.data && [...urgent.data, ...lesser.data],
    error: urgent.error ?? lesser.error,
    dataUpdatedAt: Math.min(urgent.dataUpdatedAt, lesser.dataUpdatedAt),
    refetch: () => Promise.all([urgent.refetch(), lesser.refetch()]),
  };
  const hasMore = urgent.hasNextPage || lesser.hasNextPage;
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
      <ServerData query={both} skeleton={{ count: 1, height: 20 }}>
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
