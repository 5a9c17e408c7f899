import { auditApi, type RefusedRecord } from "@tjd/core/contracts/audit";
import { JOB_STATUSES } from "@tjd/core/jobs/states";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import FileThumbs from "@/components/Media/FileThumbs";
import NotLoaded from "@/components/NotLoaded";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useWholeList } from "@/hooks/server/use-server-list";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as jobText } from "@/locales/en/jobs";
import { t } from "@/locales/en/jobs-office";

const SHIFT_KINDS = [
  "shift_checklist",
  "shift_override",
  "trailer_swap",
  "work_rest_entry",
] as const;

interface RefusedRecordsProps {
  of: { jobId: string } | { shiftId: string };
  zone?: Zone;
}

function titleOf({ kind, request }: RefusedRecord): string {
  const status = JOB_STATUSES.find((known) => known === request.status);
  if (kind === "job_event" && status)
    return t("refused.step", { status: jobText(`status.${status}`) });
  if (kind === "failed_delivery") return t("event.not_delivered");
  return t(`refused.${SHIFT_KINDS.find((known) => known === kind) ?? "loadCheck"}`);
}

/** What drivers sent for a job or a shift that could not be applied. A refused proof has its own card. */
export default function RefusedRecords({ of, zone }: RefusedRecordsProps): ReactElement {
  const { dateTime } = useTimeText(zone);
  const list = useWholeList(auditApi.listRefusedRecords, { query: of });
  const records = (list.data ?? []).filter(({ kind }) => kind !== "proof_of_delivery");
  const notLoaded = <NotLoaded title={t("refused.title")} queries={[list]} />;
  if (records.length === 0) return notLoaded;
  return (
    <Section title={t("refused.title")}>
      {notLoaded}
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
