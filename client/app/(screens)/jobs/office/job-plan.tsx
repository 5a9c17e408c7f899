import type { Job } from "@tjd/core/contracts/jobs";
import { isSubcontracted } from "@tjd/core/partners/offers";
import { formatDuration } from "@tjd/core/time/format";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs-office";

/** Who does the job and when, with the office's notes. */
export default function JobPlan({ job }: { job: Job }): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText(job.timezone);
  const isShared = isSubcontracted(job);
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
    </Card>
  );
}
