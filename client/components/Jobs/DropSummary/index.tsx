import type { DriverJob, ReassignedJob } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import Card from "@/components/Card";
import IconText from "@/components/IconText";
import Text from "@/components/Text";
import { useText } from "@/locales/en/jobs";

/** Which of the jobs on board a delivery form is for. */
export default function DropSummary({ job }: { job: DriverJob | ReassignedJob }): ReactElement {
  const t = useText();
  return (
    <Card
      title={job.customer}
      right={<Text tone="muted">{t("name", { number: job.number })}</Text>}
    >
      <IconText icon="place">{job.drop.address}</IconText>
      <IconText icon="inventory-2">{job.loadDesc}</IconText>
    </Card>
  );
}
