import { useNavigation } from "@react-navigation/native";
import { accountsApi } from "@tjd/core/contracts/accounts";
import { shiftsApi } from "@tjd/core/contracts/shifts";
import { SHIFT_STATUSES, type ShiftStatus } from "@tjd/core/shifts/states";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import { useState, type ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import Grid from "@/components/Grid";
import { namedOption } from "@/components/Inputs/options";
import SelectInput from "@/components/Inputs/SelectInput";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Table from "@/components/Table";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts-office";
import { ShiftPills, distanceText, lengthText } from "./shift-measures";

const ALL = "all";

export default function Shifts(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const { dateTime } = useTimeText();
  const [status, setStatus] = useState<ShiftStatus | typeof ALL>(ALL);
  const [driverId, setDriverId] = useState<string>(ALL);
  const drivers = useServerList(accountsApi.listUsers, { query: { role: "driver" } }).data ?? [];
  const shifts = useServerList(shiftsApi.list, {
    query: {
      status: status === ALL ? undefined : status,
      driverId: driverId === ALL ? undefined : driverId,
    },
    pollMs: 15 * SECOND,
  });

  return (
    <Screen title={t("list.title")} width="full" onRefresh={shifts.refetch}>
      <FilterTabs
        label={t("list.show")}
        value={status}
        onChange={setStatus}
        options={([ALL, ...SHIFT_STATUSES] as const).map((value) => ({
          value,
          label: t(`list.tabs.${value}`),
        }))}
      />
      <Grid minWidth={280}>
        <SelectInput
          label={t("list.driver")}
          value={driverId}
          onChange={(id) => setDriverId(id ?? ALL)}
          options={[{ value: ALL, label: t("list.allDrivers") }, ...drivers.map(namedOption)]}
        />
      </Grid>
      <ServerData query={shifts}>
        {(rows) => (
          <Table
            label={t("list.title")}
            rows={rows}
            rowKey={(shift) => shift.id}
            onRowPress={({ id }) => navigation.navigate("OfficeShift", { shiftId: id })}
            onMore={moreOf(shifts)}
            empty={
              <EmptyState
                art="route"
                title={t("list.emptyTitle")}
                message={t("list.emptyMessage")}
              />
            }
            columns={[
              { title: t("list.driver"), weight: 4, cell: (shift) => shift.driverName },
              { title: t("list.vehicle"), weight: 3, cell: (shift) => shift.vehicleRego },
              { title: t("list.started"), weight: 4, cell: (shift) => dateTime(shift.startAt) },
              { title: t("list.length"), weight: 3, cell: (shift) => lengthText(shift, now) },
              { title: t("list.distance"), weight: 3, cell: distanceText },
              {
                title: t("list.status"),
                weight: 4,
                corner: true,
                cell: (shift) => <ShiftPills shift={shift} />,
              },
            ]}
          />
        )}
      </ServerData>
    </Screen>
  );
}
