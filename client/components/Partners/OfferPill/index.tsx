import type { OfferStatus } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import type { Tone } from "@/constants/theme";
import { useText } from "@/locales/en/partners";

const TONES: Record<OfferStatus, Tone> = {
  offered: "info",
  accepted: "success",
  declined: "warning",
  withdrawn: "neutral",
  returned: "warning",
};

export default function OfferPill({ status }: { status: OfferStatus }): ReactElement {
  return <Pill label={useText()(`status.${status}`)} tone={TONES[status]} />;
}
