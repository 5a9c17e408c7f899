import type { Amendment } from "@tjd/core/fatigue/amendments";
import { zoneOnDayOf, type SettingsHistory } from "@tjd/core/fatigue/settings";
import type { Span } from "@tjd/core/fatigue/spans";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Pill from "@/components/Pill";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useWhen } from "@/hooks/fatigue/use-when";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/fatigue";

function AmendmentCard({ amendment, zone }: { amendment: Amendment; zone: Zone }): ReactNode {
  const t = useText();
  const { change, original, reason, byName, selfApproved, receivedLateAt } = amendment;
  const at = "edge" in change ? change.toAt : amendment.start;
  const { day, dateTime } = useTimeText(zone);
  const when = useWhen(zone, at);
  const range = ({ start, end }: Span): string =>
    t("diary.range", { start: when(start), end: when(end) });

  const said = (original ?? []).map((part) =>
    t("amendments.part", { kind: t(`diary.kind.${part.kind}`), range: range(part) }),
  );
  if ("edge" in change) {
    const { edge, fromAt } = change;
    said.unshift(
      fromAt === null
        ? t("amendments.stillOpen")
        : t(`amendments.was.${edge}`, { time: when(fromAt) }),
    );
  }
  const parts = said.join("; ") || t("amendments.notStored");
  const title =
    "edge" in change
      ? t(`amendments.entered.${change.edge}`, { day: day(at), time: when(at) })
      : t("amendments.changed", {
          kind: t(`diary.kind.${change.kind}`),
          day: day(at),
          range: range(amendment),
        });
  return (
    <Card
      title={title}
      right={selfApproved && <Pill label={t("amendments.selfApproved")} tone="warning" />}
    >
      <Text tone="neutral">{t("amendments.original", { parts })}</Text>
      <Text tone="neutral">{t("amendments.reason", { reason })}</Text>
      <Text size="caption" tone="muted">
        {t("amendments.by", { name: byName, time: dateTime(amendment.madeAt) })}
      </Text>
      {receivedLateAt !== null && (
        <Text size="caption" tone="muted">
          {t("amendments.received", { time: dateTime(receivedLateAt) })}
        </Text>
      )}
    </Card>
  );
}

export default function AmendmentList({
  amendments,
  settings,
}: {
  amendments: Amendment[];
  settings: SettingsHistory;
}): ReactNode {
  const t = useText();
  if (amendments.length === 0) return null;
  return (
    <Section title={t("amendments.title")}>
      {[...amendments].reverse().map((amendment) => (
        <AmendmentCard
          key={amendment.id}
          amendment={amendment}
          zone={zoneOnDayOf(settings, amendment.start)}
        />
      ))}
    </Section>
  );
}
