import { useEffect, useState, type ReactNode } from "react";
import Notice from "@/components/Notice";
import { records } from "@/device/storage";
import { useText } from "@/locales/en/sync";
import { reportFault } from "@/stores/engine";
import { useSession } from "@/stores/session";
import { OUTBOXES, storageKeys } from "@/sync/storage-keys";

/** On a shared device, says that someone else's items are waiting, and nothing more about them. */
export default function OtherUsersWaiting(): ReactNode {
  const t = useText();
  const userId = useSession((session) => (session.status === "signedIn" ? session.user?.id : null));
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    const isOthers = (key: string): boolean =>
      !userId || !key.startsWith(storageKeys.outbox(userId));
    records.keys(OUTBOXES).then((keys) => setWaiting(keys.some(isOthers)), reportFault);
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
