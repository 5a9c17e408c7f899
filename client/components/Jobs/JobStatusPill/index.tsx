import type { JobStatus } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import type { Tone } from "@/constants/theme";
import { useText } from "@/locales/en/jobs";

export const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: "neutral",
  scheduled: "info",
  accepted: "info",
  at_pickup: "brand",
  loaded: "brand",
  in_transit: "brand",
  at_drop: "brand",
  delivered: "success",
  cancelled: "neutral",
};

interface JobStatusPillProps {
  status: JobStatus;
}

export default function JobStatusPill({ status }: JobStatusPillProps): ReactElement {
  const t = useText();
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
