import type { JobSummary } from "@tjd/core/contracts/jobs";
import { startOf } from "@tjd/core/jobs/start";
import { isFinished, isUnderWay } from "@tjd/core/jobs/states";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import IconText from "@/components/IconText";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs";

interface JobStartProps {
  job: JobSummary & { timezone?: Zone };
  /** Leaves out a start that is only the opening of the window. */
  ifMoved?: boolean;
}

/** When a job is to begin, until it has left its pickup. */
export default function JobStart({ job, ifMoved }: JobStartProps): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText(job.timezone);
  // An older server's lists have no planned start.
  const { status, windowStart, plannedStart = windowStart } = job;
  if (isFinished(status) || isUnderWay(status) || (ifMoved && plannedStart === windowStart))
    return null;
  return (
    <IconText icon="schedule" weight="bold" numeric>
      {t("card.start", { at: dateTime(startOf({ plannedStart })) })}
    </IconText>
  );
}
