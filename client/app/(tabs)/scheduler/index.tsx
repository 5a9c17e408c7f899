import { schedulerApi } from "@tjd/core/contracts/scheduler";
import { SECOND } from "@tjd/core/time/units";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import AlertBell from "@/components/Alerts/AlertBell";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/scheduler";
import { useNewJob } from "../use-new-job";
import Planner from "./planner";
import Toolbar from "./toolbar";
import { useChoices } from "./use-choices";

const POLL_MS = 15 * SECOND;

export default function Scheduler({ route }: ScreenProps<"Scheduler">): ReactNode {
  const t = useText();
  const newJob = useNewJob();
  const choices = useChoices(route.params);
  const [search, setSearch] = useState("");
  const { from, days } = choices.period;
  const board = useServerData(schedulerApi.board, {
    query: { from, days: days.length },
    pollMs: POLL_MS,
  });

  return (
    <Screen title={t("title")} width="full" scroll={false} left={<AlertBell />} shortcut={newJob}>
      <Toolbar choices={choices} onSearch={setSearch} />
      <ServerData query={board} skeleton={{ count: 5, height: 60 }}>
        {(fetched) => <Planner board={fetched} choices={choices} search={search} />}
      </ServerData>
    </Screen>
  );
}
