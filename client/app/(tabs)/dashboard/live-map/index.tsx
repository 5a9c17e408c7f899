import { fatigueApi } from "@tjd/core/contracts/fatigue";
import { gpsApi } from "@tjd/core/contracts/gps";
import { useState, type ReactNode } from "react";
import Columns from "@/components/Columns";
import EmptyState from "@/components/EmptyState";
import SearchInput from "@/components/Inputs/SearchInput";
import Map from "@/components/Map";
import SideList from "@/components/Map/side-list";
import { useStreets } from "@/components/Map/use-streets";
import ServerData from "@/components/ServerData";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useLayout } from "@/hooks/layout/use-layout";
import { useServerData } from "@/hooks/server/use-server-data";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/gps-office";
import { describeDriver, markerOf, type LiveDriver } from "./describe";
import DriverRow from "./driver-row";

const POLL_MS = 5_000;
const FATIGUE_POLL_MS = 15_000;
const SEARCH_FROM = 8;
const ROWS_AT_A_TIME = 20;

/** Every open shift on a map, with the same facts as text beside it. */
export default function LiveMap(): ReactNode {
  const query = useServerData(gpsApi.livePositions, { pollMs: POLL_MS });
  const fatigue = useServerData(fatigueApi.listDrivers, { pollMs: FATIGUE_POLL_MS });
  // An old warning is still worth showing, and an old all-clear is not.
  const known = fatigue.data?.items.filter(({ level }) => !fatigue.error || level !== "ok") ?? [];
  const fatigueStatuses = Object.fromEntries(known.map((each) => [each.driverId, each]));
  const now = useNow(POLL_MS);
  return (
    <ServerData query={query}>
      {({ items }) => (
        <Fleet
          drivers={items.map((driver) =>
            describeDriver(driver, fatigueStatuses[driver.driverId], now),
          )}
        />
      )}
    </ServerData>
  );
}

function Fleet({ drivers }: { drivers: LiveDriver[] }): ReactNode {
  const t = useText();
  const { ago } = useTimeText();
  const { isWide } = useLayout();
  const streets = useStreets();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [search, setSearch] = useState("");

  const searchable = drivers.length >= SEARCH_FROM;
  const sought = searchable ? search.trim().toLowerCase() : "";
  const found = drivers.filter(({ driverName, vehicleRego }) =>
    `${driverName} ${vehicleRego}`.toLowerCase().includes(sought),
  );
  const { rows, onMore } = useFirstRows(found, ROWS_AT_A_TIME);
  const listed = found.filter(({ shiftId }, i) => i < rows.length || shiftId === selectedId);
  const markers = found.flatMap((driver) => markerOf(driver, ago) ?? []);
  const height = isWide ? 460 : 300;

  return (
    <Columns weights={[3, 2]} minWidth={250} gap="md">
      <Map
        label={t("live.map")}
        height={height}
        streets={streets}
        markers={markers}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <Stack gap="sm">
        {searchable && <SearchInput label={t("live.search")} onChange={setSearch} />}
        <SideList label={t("live.list")} height={searchable ? height - 60 : height}>
          {drivers.length === 0 && (
            <EmptyState
              icon="local-shipping"
              title={t("live.emptyTitle")}
              message={t("live.emptyBody")}
            />
          )}
          {drivers.length > 0 && found.length === 0 && (
            <EmptyState icon="search" message={t("live.noMatch")} />
          )}
          {listed.map((driver) => (
            <DriverRow
              key={driver.shiftId}
              driver={driver}
              selected={driver.shiftId === selectedId}
              onSelect={() => setSelectedId(driver.shiftId)}
            />
          ))}
          <ShowMore onMore={onMore} />
        </SideList>
      </Stack>
    </Columns>
  );
}
