import { useEffect, useState, type ReactNode } from "react";
import Notice from "@/components/Notice";
import { records } from "@/device/storage";
import { useText } from "@/locales/en/sync";
import { reportFault } from "@/stores/engine";
import { useSession } from "@/stores/session";
import type { OutboxItem } from "@/sync/outbox/item";
import { OUTBOXES, storageKeys } from "@/sync/storage-keys";

async function areOthersWaiting(userId?: string | null): Promise<boolean> {
  for (const key of await records.keys(OUTBOXES)) {
    if (userId && key.startsWith(storageKeys.outbox(userId))) continue;
    const item = await records.read<OutboxItem>(key).catch(() => undefined);
    if (item?.state !== "sent") return true;
  }
  return false;
}

/** On a shared device, says that someone else's items are waiting, and nothing more about them. */
export default function OtherUsersWaiting(): ReactNode {
  const t = useText();
  const userId = useSession((session) => (session.status === "signedIn" ? session.user?.id : null));
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    areOthersWaiting(userId).then(setWaiting, reportFault);
  }, [userId]);

  if (!waiting) return null;
  return (
    <Notice
      tone="info"
      icon="cloud-upload"
      message={t(userId ? "othersWaiting" : "someoneWaiting")}
    />
  );
}
