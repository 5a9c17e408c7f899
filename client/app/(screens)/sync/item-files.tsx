import type { ReactNode } from "react";
import FileThumbs from "@/components/Media/FileThumbs";
import PhotoInput from "@/components/Media/PhotoField/PhotoInput";
import Meter from "@/components/Meter";
import { useText } from "@/locales/en/outbox";
import { useUploads } from "@/stores/engine";
import { replaceItemFile } from "@/stores/outbox";
import { toast } from "@/stores/toast";
import { filesOf, needsAttention, outstandingFiles, type OutboxItem } from "@/sync/outbox/item";
import { allOperations } from "@/sync/registry";
import type { StoredFile } from "@/sync/stored-file";

function Progress({ item, count }: { item: OutboxItem; count: number }): ReactNode {
  const t = useText();
  const outstanding = outstandingFiles(item, allOperations);
  const done = count - outstanding.length;
  const underWay = useUploads((uploads) => (outstanding[0] && uploads[outstanding[0].key]) ?? 0);
  return (
    <Meter
      label={t("files.label")}
      value={done + underWay}
      max={count}
      status={t("files.progress", { done, count })}
    />
  );
}

function Replacement({ item, file }: { item: OutboxItem; file: StoredFile }): ReactNode {
  const t = useText();
  const outcome = item.files?.[file.key];
  if (outcome?.status !== "missing") return null;
  return (
    <PhotoInput
      label={t("files.replace", { name: file.name })}
      name={file.key}
      error={outcome.reason}
      max={1}
      pdfs={file.type === "application/pdf"}
      value={[]}
      onChange={([picked]) =>
        picked && void replaceItemFile(item.id, file.key, picked).catch(toast.error)
      }
    />
  );
}

/** How far an item's uploads have got or, once it is parked, its files and any to replace. */
export default function ItemFiles({ item }: { item: OutboxItem }): ReactNode {
  const files = filesOf(item, allOperations);
  if (files.length === 0) return null;
  if (!needsAttention(item)) {
    return item.state === "sent" ? null : <Progress item={item} count={files.length} />;
  }
  return (
    <>
      <FileThumbs label={item.label} files={files} small />
      {files.map((file) => (
        <Replacement key={file.key} item={item} file={file} />
      ))}
    </>
  );
}
