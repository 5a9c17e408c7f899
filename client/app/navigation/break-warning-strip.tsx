import type { Notice as Warning } from "@tjd/core/fatigue/warnings";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/fatigue-warnings";
import { useFatigue } from "@/stores/fatigue";
import { useShownSync } from "@/stores/screen-sync";
import { useWorkset } from "@/stores/workset";

function Strip({ stage, countdown }: Warning): ReactNode {
  const t = useText();
  const { time } = useTimeText(useWorkset((workset) => workset.fatigue.zone));
  return stage === "30min" || stage === "10min" ? (
    <Notice
      strip
      tone="warning"
      icon="timer"
      title={t(`strip.${stage}`)}
      message={t("strip.stopBy", { time: time(countdown.limitAt) })}
    />
  ) : (
    <Notice
      strip
      tone="danger"
      icon="timer"
      title={t("strip.limit")}
      message={t("strip.stopNow")}
    />
  );
}

/** Keeps a break warning under the header of every screen until the driver rests. */
export default function BreakWarningStrip(): ReactNode {
  const notice = useFatigue((state) => state.notice);
  const isLoaded = useShownSync((state) => state.workset !== null);
  return notice && isLoaded && <Strip {...notice} />;
}
