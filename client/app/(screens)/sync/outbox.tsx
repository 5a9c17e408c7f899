import { MINUTE } from "@tjd/core/time/units";
import { useMemo, type ReactNode } from "react";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import OtherUsersWaiting from "@/components/Sync/OtherUsersWaiting";
import StorageWarning from "@/components/Sync/StorageWarning";
import { useNow } from "@/hooks/time/use-now";
import { useText } from "@/locales/en/outbox";
import { useSyncState } from "@/stores/engine";
import { retryFailedItems, syncNow } from "@/stores/outbox";
import { toast } from "@/stores/toast";
import { agoText } from "@/utils/time-text";
import { isAnswered, needsAttention } from "@/sync/outbox/item";
import { inSendingOrder } from "@/sync/outbox/order";
import { allOperations } from "@/sync/registry";
import EvictionWarning from "./eviction-warning";
import ItemSection from "./item-section";

export default function Outbox(): ReactNode {
  const t = useText();
  const now = useNow(MINUTE);
  const { items, unreadable, pulledAt } = useSyncState();
  const holders = useMemo(
    () =>
      new Map(
        [...inSendingOrder(items, allOperations)].map(({ item, heldBy }) => [item.id, heldBy]),
      ),
    [items],
  );
  const listed = items.filter((item) => !allOperations.get(item.op)?.automatic || item.reason);
  const attention = listed.filter(needsAttention);
  const waiting = listed.filter((item) => !isAnswered(item));
  const sent = listed.filter((item) => isAnswered(item) && !needsAttention(item));

  async function sendNow(): Promise<void> {
    await retryFailedItems();
    await syncNow();
    if (!useSyncState.getState().online) toast.warning(t("stillOffline"));
  }

  return (
    <Screen title={t("title")} width="form" onRefresh={sendNow}>
      {unreadable > 0 && (
        <Notice
          tone="danger"
          title={t("unreadable", { count: unreadable })}
          message={t("unreadableKept")}
        />
      )}
      <StorageWarning />
      <ItemSection title={t("attention.title")} hint={t("attention.hint")} items={attention} />
      {waiting.length > 0 && <EvictionWarning />}
      <ItemSection
        title={t("waiting.title")}
        hint={t("waiting.hint")}
        items={waiting}
        holders={holders}
        right={<Button label={t("sendNow")} icon="sync" size="small" fit onPress={sendNow} />}
      />
      <ItemSection title={t("sent")} items={sent} />
      {listed.length === 0 && unreadable === 0 && (
        <EmptyState
          art="done"
          title={t("empty.title")}
          message={t("empty.message", { ago: agoText(now - (pulledAt ?? now)) })}
          action={{ label: t("empty.check"), onPress: sendNow }}
        />
      )}
      <OtherUsersWaiting />
    </Screen>
  );
}
