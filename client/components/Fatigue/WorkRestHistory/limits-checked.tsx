import { areLooserThanStandard } from "@tjd/core/fatigue/company-limits";
import { limitName } from "@tjd/core/fatigue/explain";
import { companyRulebook, RULE_IDS, type CompanyLimits } from "@tjd/core/fatigue/rules";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import Accordion from "@/components/Accordion";
import IconText from "@/components/IconText";
import Pill from "@/components/Pill";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/fatigue";

function List({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <Stack gap="sm">
      <Text weight="semibold">{title}</Text>
      {lines.map((line) => (
        <IconText key={line} icon="schedule" tone="neutral">
          {line}
        </IconText>
      ))}
    </Stack>
  );
}

export default function LimitsChecked({ company }: { company: CompanyLimits }): ReactNode {
  const t = useText();
  const companyLines = [
    ...companyRulebook(company, 0).rules.map(({ id, amount }) => limitName(id, amount / MINUTE)),
    t("limits.block", { time: formatDuration(company.restBlockMin) }),
    ...(company.rolling24h ? [t("limits.rolling")] : []),
  ];
  return (
    <Accordion
      title={t("limits.title")}
      icon="rule"
      right={areLooserThanStandard(company) && <Pill label={t("limits.custom")} tone="warning" />}
    >
      <List title={t("limits.standard")} lines={RULE_IDS.map((id) => limitName(id))} />
      <List title={t("limits.company")} lines={companyLines} />
      <Text tone="muted">{t("declare.stationary")}</Text>
    </Accordion>
  );
}
