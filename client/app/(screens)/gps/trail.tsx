import { gpsApi } from "@tjd/core/contracts/gps";
import { useRef, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { useMapKey } from "@/components/Map/use-map-key";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { saveDownload } from "@/hooks/media/transfers";
import { useServerData } from "@/hooks/server/use-server-data";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/gps";
import { callTo } from "@/sync/api/call";
import TrailView from "./trail-view";

const POLL_MS = 15_000;

export default function Trail({ route }: ScreenProps<"Trail">): ReactNode {
  const t = useText();
  const { date } = useTimeText();
  const page = useRef<ScrollView>(null);
  const params = { id: route.params.shiftId };
  const query = useServerData(gpsApi.trail, { params, pollMs: POLL_MS });
  // Asked for beside the trail, so that the map is not drawn a second time when it answers.
  useMapKey();
  const shift = query.data?.shift;

  const exportCsv = shift && {
    label: t("trail.export"),
    icon: "download" as const,
    onPress: () =>
      saveDownload(
        callTo(gpsApi.trailCsv, { params }),
        `${t("trail.title")} ${shift.driverName} ${date(shift.startAt)}.csv`,
      ),
  };

  return (
    <Screen
      title={t("trail.title")}
      width="full"
      scrollRef={page}
      onRefresh={query.refetch}
      shortcut={exportCsv}
    >
      <ServerData query={query}>
        {(trail) => <TrailView trail={trail} onSelect={() => page.current?.scrollTo({ y: 0 })} />}
      </ServerData>
    </Screen>
  );
}
