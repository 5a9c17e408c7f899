import { jobsApi, type Job, type JobHistoryEntry } from "@tjd/core/contracts/jobs";
import type { JobEventKind } from "@tjd/core/jobs/states";
import { missedChangesText } from "@tjd/core/jobs/versions";
import { describeClockFlag } from "@tjd/core/time/device-clock";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import type { IconName } from "@/components/Icon";
import { STATUS_TONES } from "@/components/Jobs/JobStatusPill";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useWholeList } from "@/hooks/server/use-server-list";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as jobText } from "@/locales/en/jobs";
import { t, useText } from "@/locales/en/jobs-office";
import { dotted } from "@/utils/dotted";

const ICONS: Record<JobEventKind, IconName> = {
  step: "check-circle",
  declined: "thumb-down",
  unassigned: "person-off",
  reassigned: "swap-horiz",
  handover: "swap-horiz",
  undone: "undo",
  load_voided: "report-problem",
  not_delivered: "report-problem",
  replanned: "event",
  returned: "undo",
  resumed: "local-shipping",
};

function titleOf(entry: JobHistoryEntry): string {
  const status = jobText(`status.${entry.status}`);
  const values = { status, driver: entry.driverName ?? t("list.unassigned") };
  if (entry.kind !== "step") return t(`event.${entry.kind}`, values);
  return entry.status === "scheduled" ? t("event.scheduled", values) : status;
}

function Entry({ entry, job }: { entry: JobHistoryEntry; job: Job }): ReactElement {
  const { dateTime } = useTimeText(job.timezone);
  const isStep = entry.kind === "step";
  const marks = [
    entry.enteredByOffice && t("event.byOffice"),
    entry.outsideShift && t("event.outsideShift"),
    entry.clockFlag && describeClockFlag(entry, dateTime(entry.receivedAt)),
  ].filter((mark) => typeof mark === "string");
  return (
    <FeedRow
      icon={entry.status === "cancelled" && isStep ? "block" : ICONS[entry.kind]}
      tone={isStep ? STATUS_TONES[entry.status] : "warning"}
      title={titleOf(entry)}
      body={dotted([entry.address, entry.reason])}
      time={dotted([
        dateTime(entry.at),
        entry.byName,
        entry.byFirmName,
        entry.noPosition && t("event.noPosition"),
      ])}
    >
      {entry.missedChanges.length > 0 && (
        <Text tone="warning">
          {t("event.missed", { change: missedChangesText(entry.missedChanges) })}
        </Text>
      )}
      {marks.length > 0 && (
        <Row gap="xs" wrap>
          {marks.map((mark) => (
            <Pill key={mark} label={mark} tone="warning" />
          ))}
        </Row>
      )}
    </FeedRow>
  );
}

export default function JobHistory({ job }: { job: Job }): ReactElement {
  const title = useText()("job.history");
  const query = { jobId: job.id };
  const history = useWholeList(jobsApi.listEvents, { ...JOB_POLLING, query });
  return (
    <Section title={title}>
      <ServerData query={history} skeleton={{ count: 3, height: 56 }}>
        {(entries) => (
          <Stack gap="none">
            {entries.length === 0 && <Text tone="muted">{t("event.none")}</Text>}
            {entries.map((entry) => (
              <Entry key={entry.id} entry={entry} job={job} />
            ))}
          </Stack>
        )}
      </ServerData>
    </Section>
  );
}
