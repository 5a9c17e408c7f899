import type { JobOutlook } from "@tjd/core/contracts/scheduler";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import IconText from "@/components/IconText";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/scheduler";
import { lookOf } from "./look";

interface FlagListProps {
  outlook: JobOutlook;
  children?: ReactNode;
}

/** A planned job's flags in full, with its expected end and breaks. */
export default function FlagList({
  outlook: { flags, endAt, breaks },
  children,
}: FlagListProps): ReactNode {
  const t = useText();
  const { time, dateTime } = useTimeText();
  return (
    <Card tone={flags[0] ? lookOf(flags[0]).tone : "success"}>
      {flags.length === 0 && (
        <IconText icon="check-circle" tone="success" weight="medium">
          {t("outlook.clear")}
        </IconText>
      )}
      {flags.map((flag) => (
        <IconText key={flag.text} {...lookOf(flag)} weight="medium">
          {flag.text}
        </IconText>
      ))}
      {breaks.map(([from, to]) => (
        <IconText key={from} icon="local-cafe" tone="neutral">
          {t("outlook.break", { from: time(from), to: time(to) })}
        </IconText>
      ))}
      {endAt ? (
        <IconText icon="flag" tone="neutral">
          {t("outlook.ends", { at: dateTime(endAt) })}
        </IconText>
      ) : null}
      {children}
    </Card>
  );
}
