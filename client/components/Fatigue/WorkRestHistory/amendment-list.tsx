import type { ReadEntry, ReadLog } from "@tjd/core/fatigue/log";
import type { Span } from "@tjd/core/fatigue/spans";
import { originalOf, spanOf } from "@tjd/core/fatigue/timeline";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Pill from "@/components/Pill";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useWhen } from "@/hooks/fatigue/use-when";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/fatigue";

function Amendment({ amendment, log }: { amendment: ReadEntry; log: ReadLog }): ReactNode {
  const t = useText();
  const { zone, shifts } = log.record;
  const { day, dateTime } = useTimeText(zone);
  const when = useWhen(zone, amendment.startAt);
  const range = ({ start, end }: Span): string =>
    t("diary.range", { start: when(start), end: when(end) });
  const { reason, byName, selfApproved } = amendment.stored;
  const parts = originalOf(amendment, log.entries, shifts)
    .map((part) => t("amendments.part", { kind: t(`diary.kind.${part.kind}`), range: range(part) }))
    .join("; ");
  const title = t("amendments.changed", {
    kind: t(`diary.kind.${amendment.kind}`),
    day: day(amendment.startAt),
    range: range(spanOf(amendment)),
  });
  return (
    <Card
      title={title}
      right={selfApproved && <Pill label={t("amendments.selfApproved")} tone="warning" />}
    >
      <Text tone="neutral">{t("amendments.original", { parts })}</Text>
      <Text tone="neutral">{t("amendments.reason", { reason: reason ?? "" })}</Text>
      <Text size="caption" tone="muted">
        {t("amendments.by", { name: byName ?? "", time: dateTime(amendment.madeAt) })}
      </Text>
    </Card>
  );
}

export default function AmendmentList({
  amendments,
  log,
}: {
  amendments: ReadEntry[];
  log: ReadLog;
}): ReactNode {
  const t = useText();
  if (amendments.length === 0) return null;
  return (
    <Section title={t("amendments.title")}>
      {[...amendments].reverse().map((amendment) => (
        <Amendment key={amendment.stored.id} amendment={amendment} log={log} />
      ))}
    </Section>
  );
}
