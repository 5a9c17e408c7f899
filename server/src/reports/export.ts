import type { ExportFormat } from "@tjd/core/contracts/reports";
import { NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import { formatNumber } from "@tjd/core/fields/numbers";
import { LIMITS } from "@tjd/core/limits";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { entityOf } from "@tjd/core/reports/catalogue";
import {
  isAboutFatigue,
  readReport,
  type Definition,
  type Report,
} from "@tjd/core/reports/definition";
import { cellText, describeFilter, spreadsheetCell } from "@tjd/core/reports/values";
import type { Zone } from "@tjd/core/time/zones";
import type { FastifyReply } from "fastify";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Read } from "../http/context";
import { sendCsv, type CsvRow } from "../http/csv";
import { STANDARD_HOURS_CHECKED } from "./evidence/fatigue-limits";
import { fromOneMoment } from "./moment";
import type { LongTable, PdfContent } from "./pdf/content";
import { sendPdf } from "./pdf/send";
import { findReport } from "./queries/saved";
import type { Rows } from "./rows";
import { rowsOf } from "./run";

const MOST_ROWS = { csv: LIMITS.csvRows, pdf: LIMITS.pdfRows };
const PAPER_COLUMNS = [
  ["portrait", 5],
  ["landscape", 10],
  ["wide", 16],
] as const;

/** A CSV has one header row and nothing else, so the zone and any notice go in its titles. */
function csvTitles(report: Report, zone: Zone): string[] {
  const titles = report.columns.map(({ label, type }) =>
    type === "time" ? `${label} (${zone})` : label,
  );
  return isAboutFatigue(report)
    ? titles.with(-1, `${titles.at(-1)} [${NOT_A_WORK_DIARY}]`)
    : titles;
}

async function* csvRows({ columns }: Report, rows: Rows, zone: Zone): AsyncGenerator<CsvRow> {
  for await (const batch of rows.batches()) {
    for (const { cells } of batch)
      yield cells.map((cell, place) => spreadsheetCell(columns[place]!, cell, zone));
  }
}

function paperFor(columnCount: number): PdfContent["paper"] {
  return PAPER_COLUMNS.find(([, most]) => columnCount <= most)?.[0] ?? "widest";
}

function pdfTable({ columns }: Report, rows: Rows, zone: Zone): LongTable {
  return {
    columns: columns.map(({ label, type }) => ({ title: label, alignRight: type === "number" })),
    async *batches() {
      for await (const batch of rows.batches())
        yield batch.map(({ cells }) =>
          cells.map((cell, place) => cellText(columns[place]!, cell, zone)),
        );
    },
  };
}

function pdfContent(
  name: string,
  report: Report,
  rows: Rows,
  rowCount: number,
  zone: Zone,
): PdfContent {
  const { columns, filters, entity } = report;
  return {
    title: name,
    zone,
    paper: paperFor(columns.length),
    notice: isAboutFatigue(report) ? NOT_A_WORK_DIARY : undefined,
    blocks: [
      {
        facts: [
          ["Report on", entityOf(entity).label],
          ["Filters", filters.map(describeFilter).join("\n") || "None"],
          ["Rows", formatNumber(rowCount)],
          ["Standard hours checked", isAboutFatigue(report) ? STANDARD_HOURS_CHECKED : null],
        ],
      },
      rowCount > 0 ? pdfTable(report, rows, zone) : { text: "No rows match." },
    ],
  };
}

/** `id` is the saved report's. One that is not saved gets its own, for the audit log. */
export async function exportReport(
  read: Read,
  { id = newId(), name, entity, fields, filters }: Definition & { id?: string; name: string },
  format: ExportFormat,
  reply: FastifyReply,
): Promise<Refusal | undefined> {
  const report = readReport({ entity, fields, filters }, read.caller);
  if (isRefusal(report)) return report;

  const send = async (rows: Rows): Promise<FastifyReply | Refusal> => {
    const most = MOST_ROWS[format];
    const rowCount = await rows.count(most + 1);
    if (rowCount > most) return refuse("too_many_rows", format.toUpperCase(), most);

    const after = { name, format, rowCount, entity, fields, filters };
    await audit(read, { action: "exported", subjectKind: "report", subjectId: id, after });
    const zone = read.caller.timezone;
    const fileName = `${entity}-report.${format}`;
    if (format === "csv")
      return sendCsv(reply, fileName, csvTitles(report, zone), csvRows(report, rows, zone));
    return sendPdf(
      read,
      reply,
      fileName,
      () => pdfContent(name, report, rows, rowCount, zone),
      "report",
    );
  };
  return fromOneMoment(read, reply, (moment) => send(rowsOf(moment, report)));
}

export async function exportSavedReport(
  read: Read,
  id: string,
  format: ExportFormat,
  reply: FastifyReply,
): Promise<Refusal | undefined> {
  const saved = await findReport(read, id);
  return saved ? exportReport(read, saved, format, reply) : refuse("not_found", "Report");
}
