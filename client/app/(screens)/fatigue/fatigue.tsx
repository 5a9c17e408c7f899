import { useNavigation } from "@react-navigation/native";
import { fatigueApi, type FatigueStatus } from "@tjd/core/contracts/fatigue";
import { NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import { SECOND } from "@tjd/core/time/units";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import SearchInput from "@/components/Inputs/SearchInput";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useArea } from "@/hooks/navigation/use-area";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/fatigue-office";
import StatusTable from "./status-table";

function DriverList({ all }: { all: FatigueStatus[] }): ReactNode {
  const t = useText();
  const [tab, setTab] = useState<"all" | "onDuty">("all");
  const [search, setSearch] = useState("");
  if (all.length === 0)
    return <EmptyState art="truck" title={t("list.emptyTitle")} message={t("list.emptyMessage")} />;

  const name = search.trim().toLowerCase();
  const found = all.filter(({ driverName }) => driverName.toLowerCase().includes(name));
  const lists = { all: found, onDuty: found.filter(({ state }) => state !== "off") };
  return (
    <>
      <FilterTabs
        label={t("list.show")}
        value={tab}
        onChange={setTab}
        options={[
          { value: "all", label: t("list.all"), count: lists.all.length },
          { value: "onDuty", label: t("list.onDuty"), count: lists.onDuty.length },
        ]}
      />
      <SearchInput label={t("list.search")} onChange={setSearch} />
      <StatusTable rows={lists[tab]} empty={t(name ? "list.noMatch" : "list.noneOnDuty")} />
      <Text size="caption" tone="muted">
        {NOT_A_WORK_DIARY}
      </Text>
    </>
  );
}

export default function Fatigue(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const fatigueStatuses = useServerData(fatigueApi.listDrivers, { pollMs: 15 * SECOND });
  const limitsButton = useArea().canOpen("FatigueLimits") && (
    <Button
      variant="quiet"
      size="small"
      icon="tune"
      fit
      label={t("list.limits")}
      onPress={() => navigate("FatigueLimits")}
    />
  );
  return (
    <Screen
      title={t("list.title")}
      width="full"
      right={limitsButton}
      onRefresh={fatigueStatuses.refetch}
    >
      <ServerData query={fatigueStatuses}>{({ items }) => <DriverList all={items} />}</ServerData>
    </Screen>
  );
}
