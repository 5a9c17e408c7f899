import type { ReactNode } from "react";
import { reportsApi } from "@tjd/core/contracts/reports";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { writeToServer } from "@/hooks/server/writes";
import { t } from "@/locales/en/reports";
import { confirm } from "@/stores/questions";
import type { ReportState } from "./use-report";

const MEGABYTE = 1_000_000;

function progressText(bytes: number): string {
  return bytes === 0
    ? t("file.making")
    : t("file.received", { megabytes: (bytes / MEGABYTE).toFixed(1) });
}

export default function Actions({
  report,
  onDeleted,
}: {
  report: ReportState;
  onDeleted: () => void;
}): ReactNode {
  const { saved, receivedBytes } = report;
  // One at a time, or two quick presses would save a new report twice.
  const shared = { fit: true, disabled: report.form.formState.isSubmitting };

  async function remove(id: string, name: string): Promise<void> {
    const question = { title: t("form.deleteTitle", { name }), message: t("form.deleteHint") };
    if (!(await confirm({ ...question, confirmLabel: t("form.delete"), danger: true }))) return;
    await writeToServer(reportsApi.remove, { params: { id } });
    onDeleted();
  }

  return (
    <>
      <Row wrap>
        <Button fit label={t("form.run")} icon="play-arrow" onPress={report.run} />
        <Button
          {...shared}
          variant="secondary"
          label={t(saved ? "form.saveChanges" : "form.save")}
          onPress={() => report.save(false)}
        />
        {(["csv", "pdf"] as const).map((format) => (
          <Button
            {...shared}
            key={format}
            variant="secondary"
            icon="download"
            label={t(`file.${format}`)}
            onPress={() => report.exportAs(format)}
          />
        ))}
        {saved && (
          <>
            <Button
              {...shared}
              variant="quiet"
              label={t("form.saveCopy")}
              onPress={() => report.save(true)}
            />
            <Button
              {...shared}
              variant="quiet"
              label={t("form.delete")}
              onPress={() => remove(saved.id, saved.name)}
            />
          </>
        )}
      </Row>
      {receivedBytes !== null && (
        <Notice tone="info" icon="download" message={progressText(receivedBytes)} />
      )}
    </>
  );
}
