import type { DriverJob } from "@tjd/core/contracts/jobs";
import { needsFreshCheck } from "@tjd/core/loads/voiding";
import type { ReactNode } from "react";
import type { Action } from "@/components/Button";
import { decisionText } from "@/components/Loads/load-text";
import { STATE_LOOKS } from "@/components/Loads/LoadStatePill/looks";
import Notice from "@/components/Notice";
import Text from "@/components/Text";
import { useLoadCheck } from "@/hooks/loads/use-load-check";
import { useFastPull } from "@/hooks/sync/use-fast-pull";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/loads";
import { useWorkset } from "@/stores/workset";

const AGE_TICK_MS = 30_000;

/** The one clear state of a job's load, with the reason and what to do next. */
export default function StateNotice({
  job,
  action,
}: {
  job: DriverJob;
  action?: Action;
}): ReactNode {
  const t = useText();
  const { ago } = useTimeText();
  const { latest, refusal } = useLoadCheck(job.id);
  const soleDecider = useWorkset((workset) => workset.soleDecider);
  useFastPull(latest?.state === "waiting");
  useNow(AGE_TICK_MS);

  const refused = refusal ? (
    <Notice tone="danger" title={t("status.refused")} message={refusal} />
  ) : null;
  if (!latest) return refused;

  const { check, state, unsent } = latest;
  const decision = check.decisions.findLast(({ outcome }) => outcome === state);
  const concern = check.decisions.findLast(({ outcome }) => outcome === "concern");
  const nextStep = {
    unsent: t("status.unsent"),
    waiting: t("status.waiting", { ago: ago(check.submittedAt) }),
    approved: unsent ? t("status.approvedUnsent") : undefined,
    rejected: t("status.rejected"),
    voided: t(needsFreshCheck(job) ? "status.voidedUnderWay" : "status.voided"),
    replaced: undefined,
  }[state];

  const isOwnToDecide = soleDecider && (state === "unsent" || state === "waiting");

  return (
    <>
      {refused}
      {concern ? (
        <Notice tone="danger" icon="flag" title={decisionText(concern)} message={concern.reason} />
      ) : null}
      <Notice
        {...STATE_LOOKS[state]}
        title={t(isOwnToDecide ? "status.yours" : `state.${state}`)}
        action={action}
      >
        {decision?.reason ? (
          <Text size="lead" weight="medium">
            {decision.reason}
          </Text>
        ) : null}
        {decision ? <Text>{decisionText(decision)}</Text> : null}
        {nextStep && !isOwnToDecide ? <Text tone="neutral">{nextStep}</Text> : null}
      </Notice>
    </>
  );
}
