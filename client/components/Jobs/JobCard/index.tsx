import type { JobSummary } from "@tjd/core/contracts/jobs";
import { formatKg } from "@tjd/core/fields/numbers";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import IconText from "@/components/IconText";
import JobFlags from "@/components/Jobs/JobFlags";
import JobStart from "@/components/Jobs/JobStart";
import JobStatusPill from "@/components/Jobs/JobStatusPill";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useSpanText } from "@/hooks/jobs/use-span-text";
import { useText } from "@/locales/en/jobs";
import { dotted } from "@/utils/dotted";

export interface JobCardProps {
  job: JobSummary & { timezone?: Zone; dangerousGoods?: boolean };
  /** Its place in the day, from 1. */
  place?: number;
  carriedOver?: boolean;
  /** Adds the driver, and whether the job has reached their phone. */
  forOffice?: boolean;
  onPress: () => void;
}

export default function JobCard({
  job,
  place,
  carriedOver,
  forOffice,
  onPress,
}: JobCardProps): ReactElement {
  const t = useText();
  const span = useSpanText(job.timezone);
  const { customer, number } = job;
  return (
    <Card
      title={place ? t("card.placed", { place, customer }) : customer}
      right={<JobStatusPill status={job.status} />}
      onPress={onPress}
    >
      <Stack gap="xs">
        <JobStart job={job} ifMoved={forOffice} />
        <IconText icon="trip-origin" weight="semibold">
          {job.pickup.address}
        </IconText>
        <IconText icon="place" weight="semibold">
          {job.drop.address}
        </IconText>
        {forOffice && job.driverName !== null && (
          <IconText icon="person">{dotted([job.driverName, job.vehicleRego])}</IconText>
        )}
      </Stack>
      <Text size="caption" tone="muted" numeric>
        {t("card.summary", {
          number,
          window: span(job.windowStart, job.windowEnd),
          weight: formatKg(job.weightKg),
        })}
      </Text>
      <JobFlags job={job} carriedOver={carriedOver} forOffice={forOffice} />
    </Card>
  );
}
