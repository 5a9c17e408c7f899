import type { RefusedRecord } from "@tjd/core/contracts/audit";
import type { Job } from "@tjd/core/contracts/jobs";
import { JOB_STATUSES } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import FileThumbs from "@/components/FileThumbs";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useServerList } from "@/hooks/use-server-list";
import { useTimeText } from "@/hooks/use-time-text";
import { t as jobText } from "@/locales/en/jobs";
import { t } from "@/locales/en/jobs-office";

function titleOf({ kind, request }: RefusedRecord): string {
  const status = JOB_STATUSES.find((known) => known === request.status);
  if (kind === "job_event" && status)
    return t("refused.step", { status: jobText(`status.${status}`) });
  return t(kind === "failed_delivery" ? "event.not_delivered" : "refused.loadCheck");
}

/** What drivers sent for this job that could not be applied. A refused proof has its own card. */
export default function RefusedRecords({ job }: { job: Job }): ReactElement | null {
  const { dateTime } = useTimeText(job.timezone);
  const { data = [] } = useServerList<RefusedRecord>("/refused-records", {
    params: { jobId: job.id },
  });
  const records = data.filter(({ kind }) => kind !== "proof_of_delivery");
  if (records.length === 0) return null;
  return (
    <Section title={t("refused.title")}>
      <Stack gap="none">
        {records.map((record) => (
          <FeedRow
            key={record.id}
            icon="block"
            tone="warning"
            title={titleOf(record)}
            body={record.reason}
            time={`${dateTime(record.at)} · ${record.userName}`}
          >
            {record.fileKeys.length > 0 && (
              <FileThumbs label={titleOf(record)} files={record.fileKeys} small />
            )}
          </FeedRow>
        ))}
      </Stack>
    </Section>
  );
}
