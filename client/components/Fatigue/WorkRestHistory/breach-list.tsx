import type { FatigueBreach } from "@tjd/core/contracts/fatigue";
import type { Breach } from "@tjd/core/fatigue/breaches";
import { groupBreaches } from "@tjd/core/fatigue/diary";
import { explainBreach, limitName } from "@tjd/core/fatigue/explain";
import { zoneOnDayOf, type SettingsHistory } from "@tjd/core/fatigue/settings";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import Accordion from "@/components/Accordion";
import Card from "@/components/Card";
import Pill, { type PillProps } from "@/components/Pill";
import Row from "@/components/Row";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { t, useText } from "@/locales/en/fatigue";

export interface ShownBreach extends Breach {
  clearedBy?: FatigueBreach["clearedBy"];
  /** Worked out by the server for a phone that has been silent since before it. */
  unconfirmed?: boolean;
}

function pillsOf({ clearedBy, basis, risk, provisional, unconfirmed }: ShownBreach): PillProps[] {
  if (clearedBy) return [{ label: t(`breaches.cleared.${clearedBy}`) }];
  const grade = risk ? t(`breaches.risk.${risk}`) : t("breaches.ungraded");
  return [
    basis === "law"
      ? { label: grade, tone: "danger" }
      : { label: t("breaches.company"), tone: "warning" },
    ...(provisional ? [{ label: t("breaches.provisional") }] : []),
    ...(unconfirmed ? [{ label: t("breaches.unconfirmed") }] : []),
  ];
}

interface BreachListProps {
  breaches: ShownBreach[];
  settings: SettingsHistory;
  historyConfirmed: boolean;
}

function Group({
  group: [breach, ...others],
  zone,
}: {
  group: [ShownBreach, ...ShownBreach[]];
  zone: Zone;
}): ReactNode {
  const text = useText();
  return (
    <Card title={limitName(breach.rule, breach.allowed)}>
      <Row wrap>
        {pillsOf(breach).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Row>
      <Text tone="neutral">{explainBreach(breach, zone)}</Text>
      {others.length > 0 && (
        <Text tone="muted">{text("breaches.overlapping", { count: others.length })}</Text>
      )}
    </Card>
  );
}

export default function BreachList({
  breaches,
  settings,
  historyConfirmed,
}: BreachListProps): ReactNode {
  const text = useText();
  const cardsOf = (clearedBy: FatigueBreach["clearedBy"]): ReactNode[] =>
    groupBreaches(breaches.filter((breach) => (breach.clearedBy ?? null) === clearedBy))
      .map((group, index) => (
        <Group key={index} group={group} zone={zoneOnDayOf(settings, group[0].at)} />
      ))
      .reverse();
  const uncleared = cardsOf(null);
  // These were only ever the server's guesses, so they stay on file but out of the way.
  const superseded = cardsOf("late_entry");
  const amended = cardsOf("amendment");
  const noneKnown = amended.length > 0 ? "breaches.noneAsAmended" : "breaches.none";
  const none = text(historyConfirmed ? noneKnown : "breaches.noneUnknown");
  return (
    <Section title={text("breaches.title")} hint={uncleared.length === 0 ? none : undefined}>
      {uncleared}
      {amended}
      {cardsOf("misdated")}
      {superseded.length > 0 && (
        <Accordion icon="sync" title={text("breaches.superseded", { total: superseded.length })}>
          {superseded}
        </Accordion>
      )}
    </Section>
  );
}
