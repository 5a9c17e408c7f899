import type { ReactNode } from "react";
import Meter from "@/components/Meter";
import { useText } from "@/locales/en/outbox";
import { useUploads } from "@/stores/engine";
import { filesOf, isAnswered, outstandingFiles, type OutboxItem } from "@/sync/outbox/item";
import { allOperations } from "@/sync/registry";

export default function ItemFiles({ item }: { item: OutboxItem }): ReactNode {
  const t = useText();
  const count = filesOf(item, allOperations).length;
  const outstanding = outstandingFiles(item, allOperations);
  const done = count - outstanding.length;
  const underWay = useUploads((uploads) => (outstanding[0] && uploads[outstanding[0].key]) ?? 0);
  if (count === 0 || isAnswered(item)) return null;
  return (
    <Meter
      label={t("files.label")}
      value={done + underWay}
      max={count}
      status={t("files.progress", { done, count })}
    />
  );
}
