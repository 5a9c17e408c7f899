import type { JobSummary } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import IconText from "@/components/IconText";
import Stack from "@/components/Stack";

export default function JobRoute({
  job,
}: {
  job: Pick<JobSummary, "pickup" | "drop">;
}): ReactElement {
  return (
    <Stack gap="xs">
      <IconText icon="trip-origin">{job.pickup.address}</IconText>
      <IconText icon="place">{job.drop.address}</IconText>
    </Stack>
  );
}
