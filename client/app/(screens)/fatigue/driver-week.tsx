import { fatigueApi, type DriverLog } from "@tjd/core/contracts/fatigue";
import { readBreach, readLog } from "@tjd/core/fatigue/log";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { formatDate, formatDay } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { useState, type ReactNode } from "react";
import WorkRestHistory, {
  WEEK_DAYS,
  type WorkRestHistoryProps,
} from "@/components/Fatigue/WorkRestHistory";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import ServerData from "@/components/ServerData";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/fatigue-office";

interface DriverWeekProps extends Pick<WorkRestHistoryProps, "now" | "onAmend" | "children"> {
  current: DriverLog;
}

/** The latest week, or any earlier one. */
export default function DriverWeek({ current, ...history }: DriverWeekProps): ReactNode {
  const t = useText();
  const [weeksBack, setWeeksBack] = useState(0);
  const { driverId, zone, silent, lastContactAt } = current.standing;
  const lastDate = plusDays(dateIn(zone, history.now), -weeksBack * WEEK_DAYS);
  const earlier = useServerData(
    fatigueApi.getDriver,
    weeksBack > 0
      ? { params: { id: driverId }, query: { until: iso(instantAt(zone, plusDays(lastDate, 1))) } }
      : null,
  );

  const week = (log: DriverLog): ReactNode => (
    <WorkRestHistory
      {...history}
      log={readLog(log)}
      breaches={log.fatigue.breaches.map((stored) => ({
        ...readBreach(stored),
        unconfirmed: silent && (lastContactAt ?? "") < stored.at,
      }))}
      movedRests={log.fatigue.movedRests}
      lastDate={lastDate}
      title={t("driver.week", {
        from: formatDay(plusDays(lastDate, 1 - WEEK_DAYS)),
        to: formatDate(lastDate),
      })}
      controls={
        <Row>
          <IconButton
            outlined
            icon="chevron-left"
            label={t("driver.earlier")}
            onPress={() => setWeeksBack(weeksBack + 1)}
          />
          <IconButton
            outlined
            icon="chevron-right"
            label={t("driver.later")}
            disabled={weeksBack === 0}
            onPress={() => setWeeksBack(weeksBack - 1)}
          />
        </Row>
      }
    />
  );
  return (
    <ServerData query={weeksBack > 0 ? earlier : { ...earlier, data: current, error: null }}>
      {week}
    </ServerData>
  );
}
