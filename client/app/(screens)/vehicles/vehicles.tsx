import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import { vehiclesApi, type Vehicle } from "@tjd/core/contracts/vehicles";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import SearchInput from "@/components/Inputs/SearchInput";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/vehicles";
import { useUser } from "@/stores/session";
import FleetTable from "./fleet-table";
import VehicleSheet from "./vehicle-sheet";

const squashed = (text: string): string => text.toLowerCase().replace(/[\s-]/g, "");

export default function Vehicles({ route }: ScreenProps<"Vehicles">): ReactElement {
  const t = useText();
  const mayEdit = can(useUser(), "comply");
  const fleet = useServerList(vehiclesApi.list);
  const [tab, setTab] = useState<"inService" | "retired">("inService");
  const [search, setSearch] = useState("");
  const navigation = useNavigation();
  const [chosen, setEditing] = useState<Vehicle | "new" | null>(null);
  const linked = fleet.data?.find(({ id }) => id === route.params?.vehicleId);
  const editing = chosen ?? linked;
  const close = (): void => {
    setEditing(null);
    if (linked) navigation.setParams({ vehicleId: undefined });
  };

  const isShown = (vehicle: Vehicle): boolean =>
    vehicle.active === (tab === "inService") &&
    squashed(vehicle.rego + vehicle.description).includes(squashed(search));

  return (
    <Screen
      title={t("title")}
      width="full"
      action={
        mayEdit ? { label: t("add"), icon: "add", onPress: () => setEditing("new") } : undefined
      }
    >
      <ServerData query={fleet}>
        {(vehicles) =>
          vehicles.length === 0 ? (
            <EmptyState
              art="truck"
              title={t("emptyTitle")}
              message={t(mayEdit ? "emptyMessage" : "emptyReadOnly")}
            />
          ) : (
            <>
              <FilterTabs
                label={t("show")}
                value={tab}
                onChange={setTab}
                options={[
                  { value: "inService", label: t("inService") },
                  { value: "retired", label: t("retired") },
                ]}
              />
              <SearchInput label={t("search")} onChange={setSearch} />
              <FleetTable
                vehicles={vehicles.filter(isShown)}
                onOpen={mayEdit ? setEditing : undefined}
              />
            </>
          )
        }
      </ServerData>
      {editing && (
        <VehicleSheet
          key={editing === "new" ? editing : editing.id}
          vehicle={editing === "new" ? null : editing}
          onClose={close}
        />
      )}
    </Screen>
  );
}
