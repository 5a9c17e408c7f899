import { useNavigation } from "@react-navigation/native";
import { inductionsApi, type InductionGrid as Grid } from "@tjd/core/contracts/inductions";
import { useState, type ReactNode } from "react";
import Columns from "@/components/Columns";
import EmptyState from "@/components/EmptyState";
import SearchInput from "@/components/Inputs/SearchInput";
import SwitchInput from "@/components/Inputs/SwitchInput";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import ShowMore from "@/components/ShowMore";
import Text from "@/components/Text";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useArea } from "@/hooks/navigation/use-area";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/inductions-office";
import CellSheet from "./cell-sheet";
import GridTable, { type GridCell } from "./grid-table";

const ROWS_AT_A_TIME = 20;

export default function InductionGrid(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const query = useServerData(inductionsApi.grid);
  const [search, setSearch] = useState("");
  const [gapsOnly, setGapsOnly] = useState(false);
  const [open, setOpen] = useState<GridCell | null>(null);
  const toTemplates = useArea().canOpen("InductionTemplates")
    ? {
        label: t("templates.title"),
        variant: "secondary" as const,
        onPress: () => navigate("InductionTemplates"),
      }
    : undefined;
  const matches = ({ name, cells }: Grid["drivers"][number]): boolean =>
    name.toLowerCase().includes(search.trim().toLowerCase()) &&
    (!gapsOnly || cells.some((cell) => cell && cell.validity !== "current"));
  const found = query.data?.drivers.filter(matches) ?? [];
  const { rows, onMore } = useFirstRows(found, ROWS_AT_A_TIME);

  return (
    <Screen title={t("grid.title")} width="full" action={toTemplates} onRefresh={query.refetch}>
      <ServerData query={query}>
        {({ inductions }) => {
          if (inductions.length === 0)
            return (
              <EmptyState
                art="checklist"
                title={t("templates.emptyTitle")}
                message={t("templates.empty")}
              />
            );
          return (
            <>
              <Columns>
                <SearchInput label={t("grid.search")} onChange={setSearch} />
                <SwitchInput label={t("grid.gapsOnly")} value={gapsOnly} onChange={setGapsOnly} />
              </Columns>
              {found.length === 0 ? (
                <EmptyState
                  icon="search-off"
                  title={t("grid.noDrivers")}
                  message={t("grid.noDriversHint")}
                />
              ) : (
                <GridTable inductions={inductions} drivers={rows} onOpen={setOpen} />
              )}
              {onMore && (
                <Text tone="muted" align="center">
                  {t("grid.shown", { shown: rows.length, count: found.length })}
                </Text>
              )}
              <ShowMore onMore={onMore} />
            </>
          );
        }}
      </ServerData>
      {open && <CellSheet {...open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
