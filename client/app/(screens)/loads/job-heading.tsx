import type { JobSummary } from "@tjd/core/contracts/jobs";
import type { ReactNode } from "react";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/loads";
import { dotted } from "@/utils/dotted";

interface JobHeadingProps {
  job: Pick<JobSummary, "number" | "customer" | "loadDesc">;
  detail: string;
}

export default function JobHeading({ job, detail }: JobHeadingProps): ReactNode {
  const t = useText();
  return (
    <Stack gap="xs">
      <Text size="title" heading>
        {t("jobLine", { number: job.number, customer: job.customer })}
      </Text>
      <Text tone="muted" lines={3}>
        {dotted([detail, job.loadDesc])}
      </Text>
    </Stack>
  );
}
