import { isNews, type AlertKind } from "@tjd/core/alerts/kinds";
import { isOpen } from "@tjd/core/alerts/status";
import { alertsApi, type Alert } from "@tjd/core/contracts/alerts";
import type { ReactElement } from "react";
import AlertRow from "@/components/Alerts/AlertRow";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import IconButton from "@/components/IconButton";
import ServerData from "@/components/ServerData";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import { ALERT_POLL_MS } from "@/hooks/alerts/use-alerts";
import { useLayout } from "@/hooks/layout/use-layout";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/alerts";

export interface AlertFeedProps {
  /** Only alerts that are neither acknowledged nor resolved. */
  open?: true;
  kinds?: readonly AlertKind[];
  driverId?: string;
  jobId?: string;
  shiftId?: string;
  /** How many to show before "Show older". */
  limit?: number;
}

/** An alert with its Acknowledge button, which records who saw it and leaves the cause as it is. */
export function OfficeAlertRow({
  alert,
  compact,
}: {
  alert: Alert;
  compact?: boolean;
}): ReactElement {
  const t = useText();
  const { isWide } = useLayout();
  const name = t("acknowledgeOne", { message: alert.message });
  const onPress = (): Promise<Alert> =>
    writeToServer(alertsApi.acknowledge, { params: { id: alert.id } });
  const button =
    isOpen(alert) &&
    (isWide && !compact ? (
      <Button
        label={t("acknowledge")}
        accessibilityLabel={name}
        queue="alerts"
        variant="secondary"
        size="small"
        onPress={onPress}
      />
    ) : (
      <IconButton icon="done" label={name} outlined single onPress={onPress} />
    ));
  // Opening news reads it. If that fails, it is still there to be read.
  const onOpened = (): void => {
    if (isOpen(alert) && isNews(alert.kind)) onPress().catch(() => undefined);
  };
  return <AlertRow alert={alert} right={button} onOpened={onOpened} />;
}

/** The office's alerts, newest first, kept fresh. */
export default function AlertFeed({ kinds, ...filter }: AlertFeedProps): ReactElement {
  const t = useText();
  const query = { ...filter, kind: kinds?.join(",") };
  const feed = useServerList(alertsApi.list, { query, pollMs: ALERT_POLL_MS });
  return (
    <ServerData query={feed}>
      {(alerts) => (
        <Stack gap="none">
          {alerts.length === 0 && (
            <EmptyState
              icon="notifications-none"
              title={t(filter.open ? "noneOpenTitle" : "noneTitle")}
              message={t("noneOpen")}
            />
          )}
          {alerts.map((alert) => (
            <OfficeAlertRow key={alert.id} alert={alert} />
          ))}
          <ShowMore label={t("older")} onMore={moreOf(feed)} />
        </Stack>
      )}
    </ServerData>
  );
}
