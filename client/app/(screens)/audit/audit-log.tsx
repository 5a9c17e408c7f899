import { authorOf, changesOf, detailsText, titleOf } from "@tjd/core/audit/entry-text";
import { accountsApi } from "@tjd/core/contracts/accounts";
import { auditApi, type AuditEntry, type AuditFilter } from "@tjd/core/contracts/audit";
import { formatDateTime } from "@tjd/core/time/format";
import { zoneCity } from "@tjd/core/time/zones";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Facts from "@/components/Facts";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Sheet from "@/components/Sheet";
import Table, { type Column } from "@/components/Table";
import Text from "@/components/Text";
import { saveDownload } from "@/hooks/media/transfers";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { t } from "@/locales/en/audit";
import { callTo } from "@/sync/api/call";
import LogFilters, { isBackwards } from "./log-filters";
import Mentions, { useMentionLinks } from "./mentions";

export default function AuditLog(): ReactNode {
  const zone = useFirmZone();
  const [filter, setFilter] = useState<AuditFilter>({});
  const [open, setOpen] = useState<AuditEntry | null>(null);
  const asked = isBackwards(filter) ? null : { query: filter };
  const entries = useServerList(auditApi.listEntries, asked);
  const people = useServerList(accountsApi.listUsers).data ?? [];

  const close = (): void => setOpen(null);
  const showHistory = (subjectId: string): void => {
    setFilter((held) => (held.subjectId === subjectId ? held : { subjectId }));
    close();
  };
  const linkOf = useMentionLinks(people, showHistory);
  const exportCsv = (): Promise<void> =>
    saveDownload(callTo(auditApi.exportEntries, { query: filter }), t("fileName"));

  const writeTime = (at: number): string => formatDateTime(zone, at);
  const timeTitle = t("when", { city: zoneCity(zone) });
  const timeOf = ({ at }: AuditEntry): string => writeTime(Date.parse(at));
  const columns: Column<AuditEntry>[] = [
    { title: t("what"), cell: titleOf, weight: 1.4 },
    {
      title: t("about"),
      cell: ({ about }) => <Mentions about={about} linkOf={linkOf} />,
      weight: 2.2,
    },
    { title: timeTitle, cell: timeOf, weight: 1.3 },
    { title: t("who"), cell: authorOf },
    {
      title: t("details"),
      cell: (entry) => <Text lines={2}>{detailsText(entry, writeTime)}</Text>,
      weight: 2.8,
    },
  ];

  return (
    <Screen
      title={t("title")}
      action={{ label: t("export"), icon: "download", onPress: exportCsv }}
      onRefresh={entries.refetch}
    >
      {/* Keyed, so that the search box empties along with the other filters. */}
      <LogFilters
        key={filter.subjectId}
        filter={filter}
        people={people}
        onChange={(change) => setFilter((held) => ({ ...held, ...change }))}
      />
      {filter.subjectId && (
        <Notice
          tone="info"
          message={t("oneRecord")}
          action={{ label: t("showAll"), onPress: () => setFilter({}) }}
        />
      )}
      {asked && (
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
      )}
      {open && (
        <Sheet
          open
          title={titleOf(open)}
          onClose={close}
          footer={
            <Button
              label={t("history")}
              variant="secondary"
              onPress={() => showHistory(open.subjectId)}
            />
          }
        >
          <Facts
            items={[
              {
                label: t("about"),
                value: <Mentions about={open.about} linkOf={linkOf} onFollow={close} />,
              },
              { label: timeTitle, value: timeOf(open) },
              { label: t("who"), value: authorOf(open) },
              ...changesOf(open, writeTime),
              { label: t("recordId"), value: open.subjectId },
            ]}
          />
        </Sheet>
      )}
    </Screen>
  );
}
