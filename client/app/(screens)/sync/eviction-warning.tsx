import { useEffect, useState, type ReactNode } from "react";
import Notice from "@/components/Notice";
import { fileStore } from "@/device/files/file-store";
import { useText } from "@/locales/en/outbox";
import { reportFault } from "@/stores/engine";

/** Shown in a browser that has not promised to keep this site's data. */
export default function EvictionWarning(): ReactNode {
  const t = useText();
  const [lasting, setLasting] = useState(true);
  useEffect(() => {
    fileStore.makeLasting().then(setLasting, reportFault);
  }, []);
  return lasting ? null : <Notice tone="warning" message={t("eviction")} />;
}
