import { jobsApi, type Job, type JobRevision } from "@tjd/core/contracts/jobs";
import { changeInWords } from "@tjd/core/jobs/changes";
import type { ReactElement, ReactNode } from "react";
import FeedRow from "@/components/FeedRow";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useServerData } from "@/hooks/server/use-server-data";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs-office";
import { dotted } from "@/utils/dotted";

function Revision({ revision, job }: { revision: JobRevision; job: Job }): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText(job.timezone);
  const { at, byName, byFirmName } = revision;
  const changes = revision.changes.map((change) => changeInWords(change, job.timezone));
  return (
    <FeedRow
      icon="edit"
      title={byName ? t("changes.by", { name: byName }) : t("changes.unsigned")}
      time={dotted([at ? dateTime(at) : t("changes.unknown"), byFirmName])}
    >
      <Stack gap="sm">
        {changes.map(({ label, from, to }) => (
          <Stack key={label} gap="none">
            <Text weight="medium">{label}</Text>
            <Text tone="muted">{t("changes.from", { value: from })}</Text>
            <Text>{t("changes.to", { value: to })}</Text>
          </Stack>
        ))}
      </Stack>
    </FeedRow>
  );
}

function Revisions({ job }: { job: Job }): ReactElement {
  const t = useText();
  const query = useServerData(jobsApi.listChanges, { ...JOB_POLLING, params: { id: job.id } });
  return (
    <Section title={t("changes.title")}>
      <ServerData query={query} skeleton={{ count: 1, height: 112 }}>
        {({ items }) => (
          <Stack gap="none">
            {items.length === 0 && <Text tone="muted">{t("changes.none")}</Text>}
            {items.map((revision) => (
              <Revision key={revision.version} revision={revision} job={job} />
            ))}
          </Stack>
        )}
      </ServerData>
    </Section>
  );
}

export default function JobChanges({ job }: { job: Job }): ReactNode {
  return job.version > 1 && <Revisions job={job} />;
}
