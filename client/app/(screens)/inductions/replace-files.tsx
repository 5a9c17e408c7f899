import type { InductionRecord } from "@tjd/core/contracts/inductions";
import { reopenedSlots } from "@tjd/core/inductions/attempts";
import { LIMITS } from "@tjd/core/limits";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import PhotoField from "@/components/Media/PhotoField";
import Screen from "@/components/Screen";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useDraft } from "@/hooks/forms/use-draft";
import { useText } from "@/locales/en/inductions";
import { enqueue } from "@/stores/outbox";
import { replaceFiles } from "@/sync/operations/inductions";
import type { StoredFile } from "@/sync/stored-file";
import Outcome from "./outcome";
import OwnFiles from "./own-files";

export default function ReplaceFiles({ record }: { record: InductionRecord }): ReactNode {
  const t = useText();
  const form = useForm<{ bySlot: Record<string, StoredFile[]> }>({ defaultValues: { bySlot: {} } });
  const draft = useDraft(`induction-files:${record.id}`, form);
  const open = reopenedSlots(record.files);
  const room = (slotId: string): number =>
    LIMITS.filesPerSlot -
    record.files.filter(
      (file) => file.slotId === slotId && (file.status === "accepted" || file.status === "pending"),
    ).length;

  const send = form.handleSubmit(async ({ bySlot }) => {
    const picked = open.flatMap((slotId) =>
      (bySlot[slotId] ?? []).map((file) => ({ slotId, file })),
    );
    const replacement = {
      id: newId(),
      inductionId: record.inductionId,
      recordId: record.id,
      at: nowIso(),
      uploads: picked.map(({ slotId, file }) => ({ slotId, key: file.key })),
      files: picked.map(({ file }) => file),
    };
    await enqueue(replaceFiles, replacement, t("outbox.replacement", { title: record.title }));
    await draft.clear();
  });

  return (
    <Screen
      title={record.title}
      width="form"
      footer={
        <Button label={t("files.send")} size="large" disabled={!draft.ready} onPress={send} />
      }
    >
      <Outcome record={record} />
      <OwnFiles
        record={record}
        under={({ id, name, instructions }) =>
          open.includes(id) && (
            <PhotoField
              control={form.control}
              name={`bySlot.${id}`}
              label={t("files.replacement", { name })}
              hint={instructions}
              max={room(id)}
              pdfs
            />
          )
        }
      />
    </Screen>
  );
}
