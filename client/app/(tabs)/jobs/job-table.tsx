import { useNavigation } from "@react-navigation/native";
import type { JobSummary } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import JobCard from "@/components/Jobs/JobCard";
import JobFlags from "@/components/Jobs/JobFlags";
import JobRoute from "@/components/Jobs/JobRoute";
import JobStart from "@/components/Jobs/JobStart";
import JobStatusPill from "@/components/Jobs/JobStatusPill";
import Row from "@/components/Row";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import Table, { type Column } from "@/components/Table";
import Text from "@/components/Text";
import { useSpanText } from "@/hooks/jobs/use-span-text";
import { useLayout } from "@/hooks/layout/use-layout";
import { useText } from "@/locales/en/jobs-office";

interface JobTableProps {
  jobs: JobSummary[];
  empty: ReactElement;
  onMore: (() => unknown) | undefined;
}

export default function JobTable({ jobs, empty, onMore }: JobTableProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const span = useSpanText();
  const { isWide } = useLayout();
  const open = (job: JobSummary): void => navigation.navigate("OfficeJob", { jobId: job.id });
  if (!isWide && jobs.length > 0) {
    return (
      <Stack>
        {jobs.map((job) => (
          <JobCard key={job.id} job={job} forOffice onPress={() => open(job)} />
        ))}
        <ShowMore onMore={onMore} />
      </Stack>
    );
  }

  const columns: Column<JobSummary>[] = [
    {
      title: t("list.job"),
      weight: 3,
      cell: ({ number, customer }) => t("list.name", { number, customer }),
    },
    {
      title: t("list.route"),
      weight: 4,
      cell: (job) => <JobRoute job={job} />,
    },
    {
      title: t("list.window"),
      weight: 3,
      cell: (job) => (
        <Stack gap="none">
          <Text>{span(job.windowStart, job.windowEnd)}</Text>
          <JobStart job={job} ifMoved />
        </Stack>
      ),
    },
    {
      title: t("list.driver"),
      weight: 2.5,
      cell: ({ driverName, vehicleRego }) => (
        <Stack gap="none">
          <Text tone={driverName ? undefined : "muted"}>{driverName ?? t("list.unassigned")}</Text>
          {vehicleRego && (
            <Text size="caption" tone="muted">
              {vehicleRego}
            </Text>
          )}
        </Stack>
      ),
    },
    {
      title: t("list.status"),
      weight: 2.5,
      cell: (job) => (
        <Row gap="xs" wrap>
          <JobStatusPill status={job.status} />
          <JobFlags job={job} forOffice />
        </Row>
      ),
    },
  ];
  return (
    <Table
      label={t("list.title")}
      rows={jobs}
      rowKey={(job) => job.id}
      columns={columns}
      onRowPress={open}
      empty={empty}
      onMore={onMore}
    />
  );
}
