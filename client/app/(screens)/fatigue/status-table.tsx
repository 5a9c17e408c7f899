import { useNavigation } from "@react-navigation/native";
import type { FatigueStatus } from "@tjd/core/contracts/fatigue";
import { describeLimit } from "@tjd/core/fatigue/explain";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import TimeLeftPill from "@/components/Fatigue/TimeLeftPill";
import Table from "@/components/Table";
import { useWhen } from "@/hooks/fatigue/use-when";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as shared } from "@/locales/en/fatigue";
import { useText } from "@/locales/en/fatigue-office";

export default function StatusTable({
  rows,
  empty,
}: {
  rows: FatigueStatus[];
  empty: string;
}): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const page = useFirstRows(rows);
  const { zone, ago } = useTimeText();
  const when = useWhen(zone, useNow(MINUTE));

  function stateOf({ state, since }: FatigueStatus): string {
    const word = shared(`state.${state}`);
    return since ? t("list.stateSince", { state: word, time: when(Date.parse(since)) }) : word;
  }
  function limitOf({ limit, nextStartAt }: FatigueStatus): string {
    const name = describeLimit(limit);
    return nextStartAt
      ? t("list.nextStart", { limit: name, time: when(Date.parse(nextStartAt)) })
      : name;
  }

  return (
    <Table
      label={t("list.title")}
      {...page}
      rowKey={({ driverId }) => driverId}
      onRowPress={({ driverId }) => navigate("DriverFatigue", { driverId })}
      empty={<EmptyState icon="timer" message={empty} />}
      columns={[
        { title: t("list.driver"), cell: (row) => row.driverName, weight: 3 },
        {
          title: t("list.timeLeft"),
          cell: (row) => <TimeLeftPill fatigueStatus={row} />,
          weight: 3,
          corner: true,
        },
        { title: t("list.state"), cell: stateOf, weight: 3 },
        { title: t("list.nextLimit"), cell: limitOf, weight: 3 },
        {
          title: t("list.contact"),
          cell: (row) => (row.lastContactAt ? ago(row.lastContactAt) : t("list.never")),
          weight: 2,
        },
      ]}
    />
  );
}
