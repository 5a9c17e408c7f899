import type { Job } from "@tjd/core/contracts/jobs";
import { reportsApi } from "@tjd/core/contracts/reports";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { saveDownload } from "@/hooks/media/transfers";
import { t } from "@/locales/en/reports";
import { callTo } from "@/sync/api/call";

export default function JobEvidenceButton({ job }: { job: Job }): ReactNode {
  const fileName = `${t("file.evidenceName", { number: job.number })}.pdf`;
  return (
    <Button
      label={t("file.evidence")}
      icon="download"
      variant="secondary"
      onPress={() =>
        saveDownload(callTo(reportsApi.jobEvidence, { params: { id: job.id } }), fileName)
      }
    />
  );
}
