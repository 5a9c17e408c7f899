import type { InductionRecord } from "@tjd/core/contracts/inductions";
import { isInUse } from "@tjd/core/inductions/attempts";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import FileThumbs from "@/components/Media/FileThumbs";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useText } from "@/locales/en/inductions";
import { filesBySlot } from "./files-by-slot";

interface OwnFilesProps {
  record: InductionRecord;
  /** Goes at the foot of each slot's card. */
  under?(slot: InductionRecord["slots"][number]): ReactNode;
}

export default function OwnFiles({ record, under }: OwnFilesProps): ReactNode {
  const t = useText();
  if (record.files.length === 0) return null;
  return (
    <Section title={t("files.title")}>
      {filesBySlot(record).map(({ slot, files }) => {
        const kept = files.filter(isInUse);
        if (kept.length === 0) return null;
        const reasons = new Set(
          files.filter(({ status }) => status === "rejected").map(({ reason }) => reason),
        );
        return (
          <Card key={slot.id} title={slot.name} tone={reasons.size > 0 ? "danger" : undefined}>
            <FileThumbs
              label={slot.name}
              files={kept.map((file) =>
                file.status === "rejected" ? { ...file, warning: t("stage.rejected") } : file,
              )}
            />
            {[...reasons].map((reason) => (
              <Text key={reason} tone="danger" weight="semibold">
                {t("files.rejected", { reason })}
              </Text>
            ))}
            {under?.(slot)}
          </Card>
        );
      })}
    </Section>
  );
}
