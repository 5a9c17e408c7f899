import { useNavigation } from "@react-navigation/native";
import { MINUTE } from "@tjd/core/time/units";
import { useEffect, useState, type ReactNode } from "react";
import Notice from "@/components/Notice";
import { QUIET_MS } from "@/constants/waits";
import { useNow } from "@/hooks/time/use-now";
import { useText } from "@/locales/en/sync";
import { retryFailedItems, useSyncStatus, type SyncStatus } from "@/stores/outbox";
import { dotted } from "@/utils/dotted";
import { agoText } from "@/utils/time-text";

function useLasting(condition: boolean, forMs: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? forMs : 0);
    return () => clearTimeout(timer);
  }, [condition, forMs]);
  return condition && lasted;
}

/** The office area has no Outbox screen, and the Outbox needs no link to itself. */
function useOutboxLink(): (() => void) | undefined {
  const navigation = useNavigation();
  const stack = (navigation.getParent() ?? navigation).getState();
  const reachable = stack?.routeNames.includes("Outbox") && stack.routes.at(-1)?.name !== "Outbox";
  return reachable ? () => navigation.navigate("Outbox") : undefined;
}

function Banner({
  online,
  pulledAt,
  pullUnsaved,
  pending,
  failed,
  attention,
  serverBehind,
}: SyncStatus): ReactNode {
  const t = useText();
  const now = useNow(MINUTE);
  const openOutbox = useOutboxLink();
  const stale = pulledAt !== null && now - pulledAt >= 5 * MINUTE;
  const offline = stale
    ? t("banner.offlineSince", { ago: agoText(now - pulledAt) })
    : t("banner.offline");
  const parts = [
    !online && offline,
    pullUnsaved && t("banner.full"),
    pending > 0 && t("banner.pending", { count: pending }),
    serverBehind && t("banner.serverBehind"),
    failed > 0 && t("banner.failed", { count: failed }),
    attention > 0 && t("banner.attention", { count: attention }),
  ];
  const retry = (): void => {
    void retryFailedItems();
    openOutbox?.();
  };
  const view = openOutbox &&
    pending + attention > 0 && { label: t("banner.view"), onPress: openOutbox };
  return (
    <Notice
      strip
      tone={failed + attention > 0 ? "danger" : "warning"}
      icon={online ? "cloud-upload" : "cloud-off"}
      message={dotted(parts)}
      action={failed > 0 ? { label: t("banner.retry"), onPress: retry } : view || undefined}
    />
  );
}

/** The strip under every header: no signal, the pending count, and anything that is stuck. */
export default function SyncBanner(): ReactNode {
  const status = useSyncStatus();
  const slow = useLasting(status.pending > 0, QUIET_MS);
  const shown =
    slow || !status.online || status.pullUnsaved || status.failed + status.attention > 0;
  return shown ? <Banner {...status} /> : null;
}
