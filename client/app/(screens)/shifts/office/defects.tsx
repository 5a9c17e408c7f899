import { useNavigation } from "@react-navigation/native";
import { shiftsApi } from "@tjd/core/contracts/shifts";
import { useState, type ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import Grid from "@/components/Grid";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import DefectCard from "@/components/Shifts/DefectCard";
import ShowMore from "@/components/ShowMore";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/shifts-office";

const TABS = ["open", "cleared"] as const;

export default function Defects(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("open");
  const defects = useServerList(shiftsApi.listDefects, { query: { open: tab === "open" } });

  return (
    <Screen title={t("defects.title")} width="full" onRefresh={defects.refetch}>
      <FilterTabs
        label={t("list.show")}
        value={tab}
        onChange={setTab}
        options={TABS.map((value) => ({ value, label: t(`defects.tabs.${value}`) }))}
      />
      <ServerData query={defects}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              art="done"
              title={t(`defects.empty.${tab}`)}
              message={t("defects.emptyMessage")}
            />
          ) : (
            <Grid minWidth={320}>
              {rows.map((defect) => (
                <DefectCard
                  key={defect.id}
                  defect={defect}
                  onViewShift={(shiftId) => navigation.navigate("OfficeShift", { shiftId })}
                />
              ))}
            </Grid>
          )
        }
      </ServerData>
      <ShowMore onMore={moreOf(defects)} />
    </Screen>
  );
}
