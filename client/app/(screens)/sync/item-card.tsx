import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { useOnline } from "@/hooks/server/use-online";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/outbox";
import { useSyncState } from "@/stores/engine";
import { dismissItem, retryItem } from "@/stores/outbox";
import { confirm } from "@/stores/questions";
import { hasMissingFile, needsAttention, type OutboxItem } from "@/sync/outbox/item";
import { MAX_RETRIES } from "@/sync/outbox/retries";
import { allOperations } from "@/sync/registry";
import ItemFiles from "./item-files";

const TONES = {
  noSignal: "warning",
  queued: "warning",
  sending: "info",
  retrying: "warning",
  updateNeeded: "danger",
  serverBehind: "warning",
  failed: "danger",
  refused: "danger",
  fileMissing: "danger",
  sent: "success",
} as const satisfies Record<string, Tone>;

function useShownState(item: OutboxItem, held: boolean): keyof typeof TONES {
  const online = useOnline();
  const awaitsUpgrade = useSyncState((state) => state.awaitingUpgrade.includes(item.id));
  if (item.state === "sent") return hasMissingFile(item) ? "fileMissing" : "sent";
  if (item.state !== "waiting") return item.state;
  if (!allOperations.has(item.op)) return "updateNeeded";
  if (awaitsUpgrade) return "serverBehind";
  if (!online) return "noSignal";
  if (item.attempts > 0) return "retrying";
  return held ? "queued" : "sending";
}

interface ItemCardProps {
  item: OutboxItem;
  heldBy?: OutboxItem;
}

export default function ItemCard({ item, heldBy }: ItemCardProps): ReactNode {
  const t = useText();
  const times = useTimeText();
  const shownState = useShownState(item, heldBy !== undefined);
  const retry = (): Promise<void> => retryItem(item.id);

  async function dismiss(): Promise<void> {
    const refused = item.keptByServer ? "dismiss.kept" : "dismiss.onlyCopy";
    const sure = await confirm({
      title: t("dismiss.title"),
      message: t(item.state === "refused" ? refused : "dismiss.fileMissing"),
      confirmLabel: t("dismiss.action"),
      danger: true,
    });
    if (sure) await dismissItem(item.id);
  }

  const label = t(`state.${shownState}`, { attempt: item.attempts, most: MAX_RETRIES });
  return (
    <Card title={item.label} testID="outbox-item">
      <Row justify="between" wrap>
        <Text tone="muted">{t("savedAt", { time: times.dateTime(item.createdAt) })}</Text>
        <Pill label={label} tone={TONES[shownState]} />
      </Row>
      {item.reason && (
        <Text weight="semibold" tone="danger">
          {item.reason}
        </Text>
      )}
      {item.keptByServer && <Text>{t("keptByServer")}</Text>}
      {shownState === "queued" && heldBy && (
        <Text tone="muted">{t("heldBy", { label: heldBy.label })}</Text>
      )}
      {(shownState === "updateNeeded" || shownState === "serverBehind") && (
        <Text>{t(shownState)}</Text>
      )}
      <ItemFiles item={item} />
      {item.state === "failed" && (
        <Button label={t("tapToRetry")} icon="refresh" variant="secondary" onPress={retry} />
      )}
      {needsAttention(item) && (
        <Row gap="md">
          {item.state === "refused" && (
            <Button
              label={t("sendAgain")}
              queue="outbox"
              variant="secondary"
              grow
              onPress={retry}
            />
          )}
          <Button
            label={t("dismiss.action")}
            queue="outbox"
            variant="secondary"
            grow
            onPress={dismiss}
          />
        </Row>
      )}
    </Card>
  );
}
