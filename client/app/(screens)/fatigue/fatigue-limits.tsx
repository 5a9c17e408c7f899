import { fatigueApi, type LimitsChange } from "@tjd/core/contracts/fatigue";
import { areLooserThanStandard, LIMIT_FIELDS } from "@tjd/core/fatigue/company-limits";
import { STANDARD_LIMITS } from "@tjd/core/fatigue/rules";
import { formatDuration } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import Facts from "@/components/Facts";
import Pill from "@/components/Pill";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useServerData } from "@/hooks/server/use-server-data";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as shared } from "@/locales/en/fatigue";
import { useText } from "@/locales/en/fatigue-office";
import LimitsForm from "./limits-form";

function Change({ from, byName, reason, limits }: LimitsChange): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const differences = [
    ...LIMIT_FIELDS.filter((field) => limits[field] !== STANDARD_LIMITS[field]).map(
      (field) => `${t(`limits.field.${field}`)}: ${formatDuration(limits[field])}`,
    ),
    ...(limits.rolling24h ? [] : [t("limits.rollingOff")]),
  ];
  return (
    <Card
      title={t("limits.change", { name: byName, time: dateTime(from) })}
      right={
        areLooserThanStandard(limits) && <Pill label={shared("limits.custom")} tone="warning" />
      }
    >
      <Facts
        items={[
          { label: t("list.limits"), value: differences.join("\n") || shared("gauge.legalLeft") },
          { label: shared("amendments.reasonLabel"), value: reason },
        ]}
      />
    </Card>
  );
}

export default function FatigueLimits(): ReactNode {
  const t = useText();
  const query = useServerData(fatigueApi.getLimits);
  return (
    <Screen title={t("limits.title")} width="form">
      <Text tone="neutral">{t("limits.intro")}</Text>
      <ServerData query={query}>
        {(limits) => (
          <>
            <LimitsForm limits={limits} />
            {limits.changes.length > 0 && (
              <Section title={t("limits.changes")}>
                {limits.changes.map((change, index) => (
                  <Change key={limits.version - index} {...change} />
                ))}
              </Section>
            )}
          </>
        )}
      </ServerData>
    </Screen>
  );
}
