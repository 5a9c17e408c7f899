import { useState, type ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import AttemptsTable from "@/components/Inductions/AttemptsTable";
import Screen from "@/components/Screen";
import { refreshServerData } from "@/hooks/server/writes";
import { useText } from "@/locales/en/inductions-office";

const TABS = ["waiting", "all"] as const;

export default function InductionReviews(): ReactNode {
  const t = useText();
  const [tab, setTab] = useState<(typeof TABS)[number]>("waiting");
  return (
    <Screen title={t("reviews.title")} onRefresh={refreshServerData}>
      <FilterTabs
        label={t("reviews.show")}
        options={TABS.map((value) => ({ value, label: t(`reviews.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <AttemptsTable
        filter={{ status: tab === "waiting" ? "pending" : undefined }}
        empty={
          <EmptyState art="done" title={t("reviews.emptyTitle")} message={t("reviews.empty")} />
        }
      />
    </Screen>
  );
}
