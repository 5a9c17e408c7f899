import { useEffect, useState, type ReactNode } from "react";
import Notice from "@/components/Notice";
import { fileStore } from "@/device/files/file-store";
import { useText } from "@/locales/en/sync";
import { reportFault } from "@/stores/engine";

const MEGABYTE = 1024 * 1024;
/** About a day of photos with no signal, and room for the system to keep working. */
const LOW_BYTES = 100 * MEGABYTE;

/** Warns of low storage before a photo is taken, not after it has failed to save. */
export default function StorageWarning(): ReactNode {
  const t = useText();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useEffect(() => {
    fileStore.freeBytes().then(setFreeBytes, reportFault);
  }, []);

  if (freeBytes === null || freeBytes >= LOW_BYTES) return null;
  const megabytes = Math.max(0, Math.floor(freeBytes / MEGABYTE));
  return (
    <Notice
      tone="warning"
      title={t("storage.lowTitle")}
      message={t("storage.low", { megabytes })}
    />
  );
}
