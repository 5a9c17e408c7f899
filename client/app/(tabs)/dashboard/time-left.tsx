import { useNavigation } from "@react-navigation/native";
import { fatigueApi } from "@tjd/core/contracts/fatigue";
import { SECOND } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import TimeLeftPill from "@/components/Fatigue/TimeLeftPill";
import FeedRow from "@/components/FeedRow";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/dashboard";

const MOST_SHOWN = 5;

/** The drivers on duty who are nearest to a fatigue limit. */
export default function TimeLeft(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const fatigueStatuses = useServerData(fatigueApi.listDrivers, { pollMs: 15 * SECOND });
  const all = (
    <Button
      label={t("fatigue.all")}
      variant="quiet"
      size="small"
      onPress={() => navigation.navigate("Fatigue")}
    />
  );
  return (
    <Card variant="outlined" title={t("fatigue.title")} right={all}>
      <ServerData query={fatigueStatuses} skeleton={{ count: 2, height: 44 }}>
        {({ items }) => {
          const onDuty = items
            .filter(({ state }) => state !== "off")
            .sort((a, b) => a.workLeftMin - b.workLeftMin);
          return (
            <Stack gap="none">
              {onDuty.length === 0 && (
                <EmptyState
                  icon="bedtime"
                  title={t("fatigue.none")}
                  message={t("fatigue.noneHint")}
                />
              )}
              {onDuty.slice(0, MOST_SHOWN).map((fatigueStatus) => (
                <FeedRow
                  key={fatigueStatus.driverId}
                  title={fatigueStatus.driverName}
                  right={<TimeLeftPill fatigueStatus={fatigueStatus} />}
                  onPress={() =>
                    navigation.navigate("DriverFatigue", { driverId: fatigueStatus.driverId })
                  }
                />
              ))}
            </Stack>
          );
        }}
      </ServerData>
    </Card>
  );
}
