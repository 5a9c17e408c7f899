import type { Job } from "@tjd/core/contracts/jobs";
import { rightsOver } from "@tjd/core/jobs/rights";
import { isFinished } from "@tjd/core/jobs/states";
import { isSubcontracted } from "@tjd/core/partners/offers";
import { formatDuration } from "@tjd/core/time/format";
import { useState, type ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs-office";
import { useUser } from "@/stores/session";
import PricingSheet from "./pricing-sheet";

/** Who does the job and when, with the office's notes. */
export default function JobPlan({ job }: { job: Job }): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText(job.timezone);
  const isShared = isSubcontracted(job);
  const { dispatchesForOwner } = rightsOver(job, useUser());
  const [isPricing, setPricing] = useState(false);
  return (
    <Card variant="outlined" title={t("job.plan")}>
      <Facts
        items={[
          { label: t("job.owner"), value: isShared ? job.ownerName : null },
          { label: t("job.carrier"), value: isShared ? job.assigneeName : null },
          { label: t("field.driverId"), value: job.driverName ?? t("list.unassigned") },
          { label: t("field.plannedStart"), value: dateTime(job.plannedStart) },
          {
            label: t("field.workMinutes"),
            value: job.workMinutes && formatDuration(job.workMinutes),
          },
          { label: t("field.instructions"), value: job.instructions },
          { label: t("field.pricingNotes"), value: job.pricingNotes },
        ]}
      />
      {dispatchesForOwner && isFinished(job.status) && (
        <Button
          label={t("pricing.edit")}
          icon="edit"
          variant="secondary"
          size="small"
          fit
          onPress={() => setPricing(true)}
        />
      )}
      {isPricing && <PricingSheet job={job} onClose={() => setPricing(false)} />}
    </Card>
  );
}
