import type { JobOffer } from "@tjd/core/contracts/partners";
import type { OfferEventKind } from "@tjd/core/partners/offers";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import type { IconName } from "@/components/Icon";
import Stack from "@/components/Stack";
import type { Tone } from "@/constants/theme";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/partners";
import { dotted } from "@/utils/dotted";

const LOOKS: Record<OfferEventKind, { tone: Tone; icon: IconName }> = {
  offered: { tone: "neutral", icon: "send" },
  accepted: { tone: "success", icon: "check-circle" },
  declined: { tone: "warning", icon: "thumb-down" },
  withdrawn: { tone: "neutral", icon: "block" },
  returned: { tone: "warning", icon: "undo" },
  note_changed: { tone: "neutral", icon: "edit" },
  resumed: { tone: "warning", icon: "local-shipping" },
};

/** An offer and each answer to it, with who gave it for which firm. */
export default function OfferHistory({ offer }: { offer: JobOffer }): ReactElement {
  const t = useText();
  // An older server sends no history.
  const { history = [], job } = offer;
  const { dateTime } = useTimeText(job.timezone);
  return (
    <Stack gap="none">
      {history.map(({ id, kind, at, byName, byFirmName, text }) => (
        <FeedRow
          key={id}
          {...LOOKS[kind]}
          title={t(`history.${kind}`)}
          body={text}
          time={dotted([dateTime(at), byName ?? t("history.automatic"), byFirmName])}
        />
      ))}
    </Stack>
  );
}
