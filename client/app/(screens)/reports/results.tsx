import { useInfiniteQuery, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import { reportsApi, type ReportPage } from "@tjd/core/contracts/reports";
import { NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import { formatNumber } from "@tjd/core/fields/numbers";
import { LIMITS } from "@tjd/core/limits";
import type { Definition } from "@tjd/core/reports/definition";
import { cellText } from "@tjd/core/reports/values";
import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Table, { type Column } from "@/components/Table";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import { moreOf } from "@/hooks/server/use-server-list";
import { t } from "@/locales/en/reports";
import type { ApiError } from "@/sync/api-error";

function columnsOf({ columns, timezone }: ReportPage): Column<ReportPage["items"][number]>[] {
  return columns.map((column) => ({
    title: column.label,
    weight: column.type === "text" || column.type === "time" ? 1.6 : 1,
    cell(row) {
      const value = row[column.key] ?? null;
      const isTime = column.type === "time" && typeof value === "string";
      return cellText(column, isTime ? Date.parse(value) : value, timezone);
    },
  }));
}

function summaryOf({ rowCount, timezone }: ReportPage): string {
  const count = rowCount ?? 0;
  const rows =
    count > LIMITS.pdfRows
      ? t("results.many", { limit: formatNumber(LIMITS.pdfRows) })
      : t("results.rows", { count, total: formatNumber(count) });
  return t("results.summary", { rows, zone: timezone });
}

export interface Run {
  definition: Definition;
  /** So that running the same report again reads it afresh. */
  turn: number;
}

export default function Results({ run }: { run: Run | undefined }): ReactNode {
  const query = useInfiniteQuery<
    ReportPage,
    ApiError,
    InfiniteData<ReportPage>,
    QueryKey,
    string | undefined
  >(
    {
      queryKey: ["report", run],
      queryFn: ({ pageParam: cursor }) =>
        api.call(reportsApi.run, { body: { ...run!.definition, cursor } }),
      initialPageParam: undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      enabled: run !== undefined,
      refetchOnWindowFocus: false,
      gcTime: 0,
    },
    queryClient,
  );
  if (!run)
    return (
      <EmptyState
        icon="table-chart"
        title={t("results.notRun")}
        message={t("results.notRunHint")}
      />
    );
  const first = query.data?.pages[0];
  return (
    <Section title={t("results.title")} hint={first && summaryOf(first)}>
      {run.definition.entity === "workDays" && <Notice tone="info" message={NOT_A_WORK_DIARY} />}
      <ServerData query={query}>
        {({ pages }) => (
          <Table
            label={t("results.title")}
            columns={columnsOf(pages[0]!)}
            rows={pages.flatMap(({ items }) => items)}
            rowKey={(_, index) => String(index)}
            onMore={moreOf(query)}
            empty={
              <EmptyState
                icon="search-off"
                title={t("results.none")}
                message={t("results.noneHint")}
              />
            }
          />
        )}
      </ServerData>
    </Section>
  );
}
