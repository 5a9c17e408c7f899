import type { ReportPage, ReportRun } from "@tjd/core/contracts/reports";
import { LIMITS } from "@tjd/core/limits";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { readReport, type Report } from "@tjd/core/reports/definition";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import type { Read } from "../http/context";
import { storedRows } from "./queries/stored-rows";
import { firstRows, type ReportRow, type RowKey, type Rows } from "./rows";
import { workDayRows } from "./work-day-rows";

export function rowsOf(read: Read, report: Report): Rows {
  const { entity } = report;
  return entity === "workDays" ? workDayRows(read, report) : storedRows(read, entity, report);
}

const cursorOf = ({ key }: ReportRow): string => Buffer.from(key.join(" ")).toString("base64url");

function readCursor(cursor: string, { keyTypes }: Rows): RowKey | Refusal {
  const parts = Buffer.from(cursor, "base64url").toString().split(" ");
  const key = parts.map((part, place) => (keyTypes[place] === "number" ? Number(part) : part));
  const isSound = (part: string | number): boolean =>
    typeof part === "number" ? Number.isSafeInteger(part) : /^[\w-]+$/.test(part);
  return key.length === keyTypes.length && key.every(isSound)
    ? key
    : atField("cursor", refuse("invalid_input", "cursor: Not from this report"));
}

function presentRow({ columns }: Report, { cells }: ReportRow): ReportPage["items"][number] {
  return Object.fromEntries(
    columns.map(({ key, type }, place) => {
      const cell = cells[place] ?? null;
      return [key, type === "time" ? iso(cell as number | null) : cell];
    }),
  );
}

export async function runReport(
  read: Read,
  { cursor, limit, ...definition }: z.output<typeof ReportRun>,
): Promise<ReportPage | Refusal> {
  const report = readReport(definition, read.caller);
  if (isRefusal(report)) return report;
  const rows = rowsOf(read, report);
  const after = cursor ? readCursor(cursor, rows) : undefined;
  if (isRefusal(after)) return after;
  const found = await firstRows(rows.batches(after), limit + 1);
  const hasMore = found.length > limit;
  const countAll = async (): Promise<number> =>
    hasMore ? rows.count(LIMITS.pdfRows + 1) : found.length;
  return {
    columns: report.columns,
    items: found.slice(0, limit).map((row) => presentRow(report, row)),
    nextCursor: hasMore ? cursorOf(found[limit - 1]!) : null,
    rowCount: after ? null : await countAll(),
    timezone: read.caller.timezone,
  };
}
