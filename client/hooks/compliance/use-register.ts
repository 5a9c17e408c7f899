import { dueOrder, type Expiring } from "@tjd/core/compliance/expiry";
import { documentName } from "@tjd/core/compliance/kinds";
import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import { inductionsApi, type InductionRecord } from "@tjd/core/contracts/inductions";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { moreOf, useServerList, type List } from "@/hooks/server/use-server-list";
import { useToday } from "@/hooks/time/use-today";
import type { RequestOf } from "@/sync/api/call";
import { mergePages } from "@/utils/merge-pages";

export type RegisterRow = Expiring & {
  id: string;
  name: string;
  subjectName: string;
  order: string;
} & ({ item: ComplianceItem; record?: undefined } | { record: InductionRecord; item?: undefined });

/** Whichever is left out is not listed. */
export interface RegisterFilter {
  items?: Required<RequestOf<typeof complianceApi.list>>["query"];
  inductions?: { held: "all" | "due"; limit?: number };
}

interface Register extends Pick<List<RegisterRow>, "data" | "error" | "dataUpdatedAt"> {
  refetch(): Promise<unknown>;
  onMore: (() => Promise<unknown>) | undefined;
}

function itemRow(item: ComplianceItem, today: CalendarDate): RegisterRow {
  const { id, subjectName, expiresAt, dueOdometerKm } = item;
  // Only what is in force is ordered by how pressing it is. The rest keeps the server's order.
  const order = item.status === "current" ? dueOrder(item, today, item.odometerKm) : "";
  return { id, name: documentName(item), subjectName, expiresAt, dueOdometerKm, order, item };
}

function inductionRow(record: InductionRecord, today: CalendarDate): RegisterRow {
  const { id, title: name, userName: subjectName } = record;
  const { expiresAt } = record.progress ?? record;
  return {
    id,
    name,
    subjectName,
    expiresAt,
    dueOdometerKm: null,
    order: expiresAt ?? today,
    record,
  };
}

/** Register items and inductions as one list, most pressing first. */
export function useRegister(filter: RegisterFilter): Register {
  const today = useToday();
  const items = useServerList(complianceApi.list, filter.items ? { query: filter.items } : null);
  const records = useServerList(
    inductionsApi.listRecords,
    filter.inductions ? { query: filter.inductions } : null,
  );
  const parts = [
    filter.items && { list: items, rows: items.data?.map((item) => itemRow(item, today)) },
    filter.inductions && {
      list: records,
      rows: records.data?.map((record) => inductionRow(record, today)),
    },
  ].filter((part) => part !== undefined);
  const more = parts.flatMap(({ list }) => moreOf(list) ?? []);
  return {
    data: parts.every(({ rows }) => rows)
      ? mergePages(parts.map(({ list, rows = [] }) => ({ rows, hasMore: list.hasNextPage })))
      : undefined,
    error: parts.find(({ list }) => list.error)?.list.error ?? null,
    dataUpdatedAt: Math.min(...parts.map(({ list }) => list.dataUpdatedAt)),
    refetch: () => Promise.all(parts.map(({ list }) => list.refetch())),
    onMore: more.length > 0 ? () => Promise.all(more.map((fetchPage) => fetchPage())) : undefined,
  };
}
