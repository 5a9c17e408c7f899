import { useNavigation } from "@react-navigation/native";
import { inductionsApi, type InductionRecord } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import { expiryState } from "@tjd/core/compliance/expiry";
import { stageLook, validityLook } from "@/components/Inductions/InductionPill";
import Pill from "@/components/Pill";
import ServerData from "@/components/ServerData";
import Table, { type Column } from "@/components/Table";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useToday } from "@/hooks/time/use-today";
import { t as driverText } from "@/locales/en/inductions";
import { t } from "@/locales/en/inductions-office";
import type { RequestOf } from "@/sync/api/call";

export function scoreText({ score, enteredByOffice }: InductionRecord): string {
  return enteredByOffice
    ? driverText("enteredByOffice")
    : t("reviews.percent", { score: score ?? 0 });
}

export function AttemptPill({ record }: { record: InductionRecord }): ReactNode {
  const today = useToday();
  if (record.stage !== "approved") return <Pill {...stageLook(record.stage)} />;
  const validity = record.status === "redo" ? "redo" : expiryState(record.expiresAt, today);
  return <Pill {...validityLook(validity)} />;
}

interface AttemptsTableProps {
  filter: Required<RequestOf<typeof inductionsApi.listRecords>>["query"];
  empty?: ReactNode;
  /** Runs before a row's attempt opens. */
  onLeave?(): void;
}

export default function AttemptsTable({ filter, empty, onLeave }: AttemptsTableProps): ReactNode {
  const { navigate } = useNavigation();
  const { dateTime } = useTimeText();
  const records = useServerList(inductionsApi.listRecords, { query: filter });
  const columns: Column<InductionRecord>[] = [
    { title: t("reviews.driver"), cell: (record) => record.userName, weight: 1.3 },
    { title: t("reviews.induction"), cell: (record) => record.title, weight: 1.5 },
    { title: t("reviews.score"), cell: scoreText, weight: 0.8 },
    { title: t("reviews.completed"), cell: (record) => dateTime(record.completedAt), weight: 1.3 },
    { title: t("reviews.status"), cell: (record) => <AttemptPill record={record} />, corner: true },
  ];
  return (
    <ServerData query={records}>
      {(rows) => (
        <Table
          label={t("reviews.all")}
          columns={columns}
          rows={rows}
          rowKey={(record) => record.id}
          onRowPress={({ id }) => {
            onLeave?.();
            navigate("InductionReview", { recordId: id });
          }}
          onMore={moreOf(records)}
          empty={empty}
        />
      )}
    </ServerData>
  );
}
