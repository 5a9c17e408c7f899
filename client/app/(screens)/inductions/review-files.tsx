import type { InductionFile, InductionRecord } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import Card from "@/components/Card";
import Columns from "@/components/Columns";
import Field from "@/components/Form/Field";
import Segmented from "@/components/Form/Segmented";
import FileThumbs from "@/components/Media/FileThumbs";
import { isPdf } from "@/components/Media/FileViewer/shown-file";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/inductions-office";
import { filesBySlot } from "./files-by-slot";

export interface Verdicts {
  byKey: Record<string, { verdict?: "accept" | "reject"; reason?: string } | undefined>;
}

const FILE_TONES = {
  pending: "neutral",
  accepted: "success",
  rejected: "danger",
  replaced: "neutral",
  dropped: "neutral",
} as const;

interface VerdictProps {
  control: Control<Verdicts>;
  file: InductionFile;
  label: string;
}

function Verdict({ control, file, label }: VerdictProps): ReactNode {
  const t = useText();
  const verdict = useWatch({ control, name: `byKey.${file.key}.verdict` });
  return (
    <>
      <Segmented
        control={control}
        name={`byKey.${file.key}.verdict`}
        label={label}
        hideLabel
        optional
        options={(["accept", "reject"] as const).map((value) => ({
          value,
          label: t(`review.${value}`),
        }))}
      />
      {verdict === "reject" && (
        <Field
          control={control}
          name={`byKey.${file.key}.reason`}
          label={t("review.reason")}
          accessibilityLabel={t("review.why", { file: label })}
          kind="multiline"
        />
      )}
    </>
  );
}

/** With a `control`, each file that is not yet decided can be accepted or rejected. */
export default function ReviewFiles({
  record,
  control,
}: {
  record: InductionRecord;
  control?: Control<Verdicts>;
}): ReactNode {
  const t = useText();
  return filesBySlot(record).map(({ slot, files }) => (
    <Card key={slot.id} variant="outlined" title={slot.name}>
      {slot.instructions ? <Text tone="muted">{slot.instructions}</Text> : null}
      {files.map((file, place) => {
        const label = t("review.verdict", { slot: slot.name, number: place + 1 });
        if (control && file.status === "pending") {
          return (
            <Columns key={file.key} weights={[3, 2]} minWidth={200} gap="md">
              <FileThumbs label={label} files={[file]} large={!isPdf(file)} />
              <Verdict control={control} file={file} label={label} />
            </Columns>
          );
        }
        return (
          <Row key={file.key} align="start">
            <FileThumbs label={label} files={[file]} />
            <Stack gap="sm" grow>
              <Pill label={t(`review.file.${file.status}`)} tone={FILE_TONES[file.status]} />
              {file.reason ? <Text tone="neutral">{file.reason}</Text> : null}
              {file.droppedReason ? (
                <Text tone="neutral">{t("review.dropped", { reason: file.droppedReason })}</Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </Card>
  ));
}
