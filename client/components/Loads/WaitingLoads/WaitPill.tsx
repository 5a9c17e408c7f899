import { LOAD_WAIT_ALERT_MS } from "@tjd/core/loads/approval";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import Pill from "@/components/Pill";
import { useNow } from "@/hooks/time/use-now";
import { useText } from "@/locales/en/loads-office";

export default function WaitPill({ since }: { since: string }): ReactNode {
  const t = useText();
  const waitedMs = useNow(MINUTE / 4) - Date.parse(since);
  const minutes = Math.floor(waitedMs / MINUTE);
  return (
    <Pill
      tone={waitedMs >= LOAD_WAIT_ALERT_MS ? "danger" : "warning"}
      icon="hourglass-top"
      label={minutes < 1 ? t("justIn") : t("waited", { time: formatDuration(minutes) })}
    />
  );
}
