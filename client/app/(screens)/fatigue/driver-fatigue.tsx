import { can } from "@tjd/core/access/roles";
import { fatigueApi } from "@tjd/core/contracts/fatigue";
import { readLog } from "@tjd/core/fatigue/log";
import { SECOND } from "@tjd/core/time/units";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import AmendmentSheet, {
  BLANK_AMENDMENT,
  type AmendmentStart,
  type AmendmentValues,
} from "@/components/Fatigue/AmendmentSheet";
import GaugeCard from "@/components/Fatigue/GaugeCard";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { useServerData } from "@/hooks/server/use-server-data";
import { writeToServer } from "@/hooks/server/writes";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as shared } from "@/locales/en/fatigue";
import { useText } from "@/locales/en/fatigue-office";
import { useUser } from "@/stores/session";
import DriverSettings from "./driver-settings";
import DriverWeek from "./driver-week";
import WorkRestPdf from "./work-rest-pdf";

const POLL_MS = 15 * SECOND;

export default function DriverFatigue({ route }: ScreenProps<"DriverFatigue">): ReactNode {
  const { driverId } = route.params;
  const t = useText();
  const now = useNow(POLL_MS);
  const { dateTime } = useTimeText();
  const mayAmend = can(useUser(), "comply");
  const query = useServerData(fatigueApi.getDriver, { params: { id: driverId }, pollMs: POLL_MS });
  const [amending, setAmending] = useState<AmendmentStart | null>(null);
  const amend = (values: AmendmentValues): Promise<unknown> =>
    writeToServer(fatigueApi.amend, { body: { ...values, driverId } });

  const fatigueStatus = query.data?.standing;
  const action = {
    label: shared("actions.amend"),
    icon: "edit",
    onPress: () => setAmending(BLANK_AMENDMENT),
  } as const;
  return (
    <Screen
      title={fatigueStatus?.driverName ?? t("driver.title")}
      action={mayAmend && fatigueStatus ? action : undefined}
      onRefresh={query.refetch}
    >
      <ServerData query={query}>
        {(log) => {
          const { silent, lastContactAt } = log.standing;
          const silence = lastContactAt
            ? t("driver.silent", { time: dateTime(lastContactAt) })
            : t("driver.neverHeard");
          return (
            <>
              {silent && <Notice tone="warning" icon="cloud-off" message={silence} />}
              <GaugeCard record={readLog(log).record} now={now} silent={silent} />
              <DriverWeek current={log} now={now} onAmend={mayAmend ? setAmending : undefined}>
                {mayAmend && <WorkRestPdf driverId={driverId} name={log.standing.driverName} />}
                {mayAmend && <DriverSettings log={log} />}
              </DriverWeek>
            </>
          );
        }}
      </ServerData>
      {amending && fatigueStatus && (
        <AmendmentSheet
          anyPeriod
          driverId={driverId}
          zone={fatigueStatus.zone}
          start={amending}
          onSave={amend}
          onClose={() => setAmending(null)}
        />
      )}
    </Screen>
  );
}
