import { ALERT_KINDS, urgencyOf } from "@tjd/core/alerts/kinds";
import { useState, type ReactElement } from "react";
import AlertFeed, { type AlertFeedProps } from "@/components/Alerts/AlertFeed";
import FilterTabs from "@/components/FilterTabs";
import Screen from "@/components/Screen";
import { useText } from "@/locales/en/alerts";

const FILTERS = {
  open: { open: true },
  urgent: { kinds: ALERT_KINDS.filter((kind) => urgencyOf(kind) === "urgent") },
  all: {},
} satisfies Record<string, AlertFeedProps>;

type Filter = keyof typeof FILTERS;

export default function OfficeAlerts(): ReactElement {
  const t = useText();
  const [filter, setFilter] = useState<Filter>("open");
  const options = (Object.keys(FILTERS) as Filter[]).map((value) => ({
    value,
    label: t(`filter.${value}`),
  }));
  return (
    <Screen title={t("title")}>
      <FilterTabs label={t("filter.label")} options={options} value={filter} onChange={setFilter} />
      <AlertFeed key={filter} {...FILTERS[filter]} />
    </Screen>
  );
}
