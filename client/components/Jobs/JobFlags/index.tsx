import type { JobSummary } from "@tjd/core/contracts/jobs";
import { isLate } from "@tjd/core/jobs/lateness";
import { needsFreshCheck } from "@tjd/core/loads/voiding";
import { isSubcontracted } from "@tjd/core/partners/offers";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import type { Tone } from "@/constants/theme";
import { useNow } from "@/hooks/time/use-now";
import { useText } from "@/locales/en/jobs";
import { useUser } from "@/stores/session";

const TONES = {
  conflict: "danger",
  not_delivered: "danger",
  late: "danger",
  short: "warning",
  damaged: "warning",
  part_refused: "warning",
  freshCheck: "warning",
  dangerousGoods: "warning",
  notOnPhone: "warning",
  carriedOver: "neutral",
  offered: "info",
  shared: "neutral",
} satisfies Record<string, Tone>;

interface JobFlagsProps {
  job: JobSummary & { dangerousGoods?: boolean };
  carriedOver?: boolean;
  /** Adds whether the job has reached the driver's phone. */
  forOffice?: boolean;
}

/** Whatever is out of the ordinary about a job. Draws nothing for a plain one. */
export default function JobFlags({
  job,
  carriedOver,
  forOffice,
}: JobFlagsProps): ReactElement | null {
  const t = useText();
  const user = useUser();
  const now = useNow(MINUTE);
  const candidates: (keyof typeof TONES | false | null | undefined)[] = [
    job.hasConflict && "conflict",
    job.deliveryProblem,
    isLate(job, now) && "late",
    needsFreshCheck(job) && "freshCheck",
    job.dangerousGoods && "dangerousGoods",
    carriedOver && "carriedOver",
    job.offered && "offered",
    forOffice && isSubcontracted(job) && "shared",
    forOffice && !job.onDriverPhone && job.driverId !== user.id && "notOnPhone",
  ];
  const flags = candidates.filter((flag) => typeof flag === "string");
  if (flags.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {flags.map((flag) => (
        <Pill key={flag} label={t(`flag.${flag}`)} tone={TONES[flag]} />
      ))}
    </Row>
  );
}
