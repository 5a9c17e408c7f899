import type { Proof } from "@tjd/core/contracts/deliveries";
import type { Job } from "@tjd/core/contracts/jobs";
import { reportsApi } from "@tjd/core/contracts/reports";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { saveDownload } from "@/hooks/media/transfers";
import { t } from "@/locales/en/reports";
import { callTo } from "@/sync/api/call";

export default function ProofPdfButton({ proof, job }: { proof: Proof; job: Job }): ReactNode {
  const fileName = `${t("file.proofName", { number: job.number })}.pdf`;
  return (
    <Button
      label={t("file.download")}
      icon="download"
      variant="secondary"
      size="small"
      onPress={() =>
        saveDownload(callTo(reportsApi.proofPdf, { params: { id: proof.id } }), fileName)
      }
    />
  );
}
