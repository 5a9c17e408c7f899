import type { Job } from "@tjd/core/contracts/jobs";
import { partnersApi } from "@tjd/core/contracts/partners";
import { formatCoordinates } from "@tjd/core/fields/position";
import { sharesPosition } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import IconText from "@/components/IconText";
import JobMap from "@/components/Jobs/JobMap";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useServerData } from "@/hooks/server/use-server-data";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/partners";

/** The job's map with its truck's latest position, which is all that an owner sees of a partner's. */
export default function TrackedJobMap({ job }: { job: Job }): ReactElement {
  const t = useText();
  const { ago } = useTimeText();
  useNow(JOB_POLLING.pollMs);
  const read = sharesPosition(job.status) ? { ...JOB_POLLING, params: { id: job.id } } : null;
  const position = useServerData(partnersApi.jobPosition, read).data?.position;
  return (
    <>
      <JobMap job={job} truck={position} />
      {position !== undefined && (
        <IconText icon="local-shipping" tone="muted">
          {position
            ? `${t("position.seen", { ago: ago(position.at) })} (${formatCoordinates(position)})`
            : t("position.unknown")}
        </IconText>
      )}
    </>
  );
}
