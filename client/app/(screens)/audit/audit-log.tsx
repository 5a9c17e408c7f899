import { accountsApi } from "@tjd/core/contracts/accounts";
import { auditApi, type AuditEntry } from "@tjd/core/contracts/audit";
import { inWords } from "@tjd/core/reports/values";
import { formatDateTime } from "@tjd/core/time/format";
import { zoneCity } from "@tjd/core/time/zones";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import EmptyState from "@/components/EmptyState";
import Facts from "@/components/Facts";
import { namedOption } from "@/components/Inputs/options";
import SelectInput from "@/components/Inputs/SelectInput";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Sheet from "@/components/Sheet";
import Table, { type Column } from "@/components/Table";
import Text from "@/components/Text";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { t } from "@/locales/en/audit";
import { changesOf, titleOf } from "./entry-text";

const SUBJECT_KINDS = [
  "job",
  "load_check",
  "shift",
  "defect",
  "work and rest",
  "fatigue limits",
  "trail",
  "compliance_item",
  "induction",
  "induction_record",
  "vehicle",
  "user",
  "organisation",
  "alert",
  "read_back_code",
  "report",
].map((value) => ({ value, label: inWords(value) }));

type Filter = { userId?: string; subjectKind?: string; subjectId?: string };

export default function AuditLog(): ReactNode {
  const zone = useFirmZone();
  const [filter, setFilter] = useState<Filter>({});
  const [open, setOpen] = useState<AuditEntry | null>(null);
  const entries = useServerList(auditApi.listEntries, { query: filter });
  const people = useServerList(accountsApi.listUsers);

  const when = (iso: string): string => formatDateTime(zone, Date.parse(iso));
  const who = ({ userName }: AuditEntry): string => userName ?? t("server");
  const summary = (entry: AuditEntry): string =>
    changesOf(entry, when)
      .filter(({ isInternal }) => !isInternal)
      .map(({ label, value }) => `${label}: ${value}`)
      .join(" · ");
  const columns: Column<AuditEntry>[] = [
    { title: t("what"), cell: titleOf, weight: 1.3 },
    { title: t("when", { city: zoneCity(zone) }), cell: ({ at }) => when(at), weight: 1.2 },
    { title: t("who"), cell: who },
    { title: t("details"), cell: (entry) => <Text lines={2}>{summary(entry)}</Text>, weight: 2.5 },
  ];
  const showHistory = ({ subjectId }: AuditEntry): void => {
    setFilter({ subjectId });
    setOpen(null);
  };

  return (
    <Screen title={t("title")} onRefresh={entries.refetch}>
      <Columns minWidth={200}>
        <SelectInput
          label={t("record")}
          placeholder={t("anything")}
          options={SUBJECT_KINDS}
          value={filter.subjectKind}
          onChange={(subjectKind) => setFilter({ ...filter, subjectKind })}
          onClear={() => setFilter({ ...filter, subjectKind: undefined })}
        />
        <SelectInput
          label={t("who")}
          placeholder={t("anyone")}
          options={(people.data ?? []).map(namedOption)}
          value={filter.userId}
          onChange={(userId) => setFilter({ ...filter, userId })}
          onClear={() => setFilter({ ...filter, userId: undefined })}
        />
      </Columns>
      {filter.subjectId && (
        <Notice
          tone="info"
          message={t("oneRecord")}
          action={{ label: t("showAll"), onPress: () => setFilter({}) }}
        />
      )}
      <ServerData query={entries}>
        {(rows) => (
          <Table
            label={t("title")}
            columns={columns}
            rows={rows}
            rowKey={({ id }) => id}
            onRowPress={setOpen}
            onMore={moreOf(entries)}
            empty={<EmptyState art="documents" title={t("empty")} message={t("emptyHint")} />}
          />
        )}
      </ServerData>
      {open && (
        <Sheet
          open
          title={titleOf(open)}
          onClose={() => setOpen(null)}
          footer={
            <Button label={t("history")} variant="secondary" onPress={() => showHistory(open)} />
          }
        >
          <Facts
            items={[
              { label: t("when", { city: zoneCity(zone) }), value: when(open.at) },
              { label: t("who"), value: who(open) },
              ...changesOf(open, when),
              { label: t("recordId"), value: open.subjectId },
            ]}
          />
        </Sheet>
      )}
    </Screen>
  );
}
