import type { LoadDecision } from "@tjd/core/contracts/loads";
import type { DecisionOutcome } from "@tjd/core/loads/states";
import type { ReactNode } from "react";
import FeedRow from "@/components/FeedRow";
import type { IconName } from "@/components/Icon";
import { changesText, decisionText } from "@/components/Loads/load-text";
import { STATE_LOOKS } from "@/components/Loads/LoadStatePill/looks";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/loads";

const LOOKS: Record<DecisionOutcome, { tone: Tone; icon: IconName }> = {
  ...STATE_LOOKS,
  upheld: { tone: "warning", icon: "check-circle" },
  reviewed: { tone: "neutral", icon: "visibility" },
  concern: { tone: "danger", icon: "flag" },
};

/** Who decided a check, by which route, when and why. */
export default function LoadDecisions({
  decisions,
}: {
  decisions: readonly LoadDecision[];
}): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  if (decisions.length === 0) return null;
  return (
    <Stack gap="none">
      {decisions.map((decision) => (
        <FeedRow
          key={decision.id}
          {...LOOKS[decision.outcome]}
          title={decisionText(decision)}
          body={decision.reason}
          time={dateTime(decision.at)}
        >
          {decision.withdrawn ? <Text tone="warning">{t("decision.withdrawn")}</Text> : null}
          {decision.outcome !== "voided" && decision.changes.length > 0 ? (
            <Text tone="warning">
              {t("decision.unheard", { changes: changesText(decision.changes) })}
            </Text>
          ) : null}
        </FeedRow>
      ))}
    </Stack>
  );
}
