import type { InductionRecord } from "@tjd/core/contracts/inductions";
import { checkSlot, reopenedSlots } from "@tjd/core/inductions/attempts";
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
import { askReason } from "@/stores/questions";
import { replaceFiles } from "@/sync/operations/inductions";
import type { StoredFile } from "@/sync/stored-file";
import Outcome from "./outcome";
import OwnFiles from "./own-files";

export default function ReplaceFiles({ record }: { record: InductionRecord }): ReactNode {
  const t = useText();
  const form = useForm<{ bySlot: Record<string, StoredFile[]> }>({ defaultValues: { bySlot: {} } });
  const draft = useDraft(`induction-files:${record.id}`, form);
  const open = reopenedSlots(record.files);
  const standing = (slotId: string): number =>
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

  function drop(slotId: string, reason: string): Promise<unknown> {
    const { id: recordId, inductionId, title } = record;
    const dropped = record.files
      .filter((file) => file.slotId === slotId && file.status === "rejected")
      .map(({ key }) => ({ key, reason }));
    return enqueue(
      replaceFiles,
      { id: newId(), inductionId, recordId, uploads: [], files: [], dropped, at: nowIso() },
      t("outbox.drop", { title }),
    );
  }
  const askToDrop = (slotId: string, name: string): void =>
    void askReason({
      title: t("files.dropTitle", { name }),
      message: t("files.dropMessage"),
      choices: [t("files.notHeld"), t("files.mistake")],
      confirmLabel: t("files.drop"),
      onSubmit: (reason) => drop(slotId, reason),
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
        under={(slot) =>
          open.includes(slot.id) && (
            <>
              <PhotoField
                control={form.control}
                name={`bySlot.${slot.id}`}
                label={t("files.replacement", { name: slot.name })}
                hint={slot.instructions}
                max={LIMITS.filesPerSlot - standing(slot.id)}
                pdfs
              />
              {!checkSlot(slot, standing(slot.id)) && (
                <Button
                  label={t("files.drop")}
                  variant="quiet"
                  onPress={() => askToDrop(slot.id, slot.name)}
                />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}
