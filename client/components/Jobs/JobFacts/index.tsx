import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { OfferedJob } from "@tjd/core/contracts/partners";
import { formatKg, formatNumber } from "@tjd/core/fields/numbers";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import { useText } from "@/locales/en/jobs";

interface JobFactsProps {
  job: OfferedJob & Partial<DriverJob>;
}

/** What a job carries, and on what. */
export default function JobFacts({ job }: JobFactsProps): ReactElement {
  const t = useText();
  const { expectedItemCount: items } = job;
  return (
    <Card variant="outlined" title={t("facts.title")}>
      <Facts
        items={[
          { label: t("facts.description"), value: job.loadDesc },
          { label: t("facts.weight"), value: formatKg(job.weightKg) },
          { label: t("facts.items"), value: items === null ? null : formatNumber(items) },
          { label: t("facts.reference"), value: job.reference },
          { label: t("facts.vehicle"), value: job.vehicleRego },
          { label: t("facts.trailers"), value: job.trailerRegos?.join(", ") },
        ]}
      />
    </Card>
  );
}
