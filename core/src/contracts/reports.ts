import { z } from "zod";
import { LIMITS } from "../limits";
import { ENTITY_NAMES } from "../reports/catalogue";
import { FIELD_TYPES } from "../reports/fields";
import { workDaysProblem } from "../reports/filters";
import {
  DateInput,
  Done,
  Id,
  IdParams,
  IsoTime,
  Name,
  pageOf,
  PageQuery,
  Scalar,
  TimeZone,
  Version,
} from "./common";
import type { Endpoints } from "./endpoint";
import { Defect } from "./shifts";

const Key = z.string().max(LIMITS.nameChars);
const MOST_FIELDS = 100;

/** Only its depth is checked here. What each field takes is the report's own rule. */
const Filter: z.ZodType<unknown> = z.union([Scalar, z.array(Scalar), z.record(Key, Scalar)]);

const definitionFields = {
  entity: Key,
  fields: z.array(Key).min(1, "Choose at least one field").max(MOST_FIELDS),
  /**
   * By field: text to contain, one choice or several, true or false, or `{from, to}` for numbers
   * and for days. An empty list also means none.
   */
  filters: z.union([z.record(Key, Filter), z.tuple([]).transform(() => ({}))]),
};

const Definition = z.object({
  ...definitionFields,
  filters: definitionFields.filters.default({}),
});

export const NewReport = Definition.extend({ id: Id.optional(), name: Name });
export type NewReport = z.input<typeof NewReport>;

export const ReportPatch = z
  .object({ ...definitionFields, name: Name, version: Version })
  .partial();

export const ReportRun = Definition.extend(PageQuery.shape);

export const SavedReport = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  entity: z.enum(ENTITY_NAMES),
  fields: z.array(z.string()),
  filters: z.record(z.string(), z.unknown()),
  createdBy: z.string(),
  createdAt: IsoTime,
  version: z.number(),
});
export type SavedReport = z.infer<typeof SavedReport>;

export const ReportPage = z.object({
  columns: z.array(
    z.object({
      key: z.string(),
      label: z.string(),
      type: z.enum(FIELD_TYPES),
      isSerial: z.boolean().optional(),
    }),
  ),
  /** By field. Times are ISO 8601. */
  items: z.array(z.record(z.string(), Scalar)),
  nextCursor: z.string().nullable(),
  /** On the first page only. Counting stops at one more than a PDF takes. */
  rowCount: z.number().nullable(),
  timezone: TimeZone,
});
export type ReportPage = z.infer<typeof ReportPage>;

export const ExportQuery = z.object({
  format: z.enum(["csv", "pdf"], { error: "Must be csv or pdf" }).default("csv"),
});
export type ExportFormat = z.output<typeof ExportQuery>["format"];

export const ReportExport = Definition.extend({ name: Name, ...ExportQuery.shape });

/** Days at the driver's base, both included. */
export const WorkDaysQuery = z
  .object({ from: DateInput, to: DateInput })
  .superRefine((days, context) => {
    const message = workDaysProblem(days);
    if (message) context.addIssue({ code: "custom", path: ["to"], message });
  });

export const reportsApi = {
  run: {
    method: "POST",
    path: "/reports/run",
    summary: "One page of a report's rows, saved or not",
    body: ReportRun,
    answer: ReportPage,
  },
  exportRun: {
    method: "POST",
    path: "/reports/export",
    summary: "A report as CSV or PDF, without saving it",
    body: ReportExport,
    since: 2,
  },
  create: {
    method: "POST",
    path: "/reports",
    summary: "Save a report, for everyone in the office",
    body: NewReport,
    answer: SavedReport,
  },
  list: {
    method: "GET",
    path: "/reports",
    summary: "The saved reports, by name",
    query: PageQuery,
    answer: pageOf(SavedReport),
  },
  get: {
    method: "GET",
    path: "/reports/:id",
    summary: "One saved report",
    params: IdParams,
    answer: SavedReport,
  },
  edit: {
    method: "PATCH",
    path: "/reports/:id",
    summary: "Change a saved report",
    params: IdParams,
    body: ReportPatch,
    answer: SavedReport,
  },
  remove: {
    method: "DELETE",
    path: "/reports/:id",
    summary: "Take a saved report off the list",
    params: IdParams,
    answer: Done,
  },
  export: {
    method: "GET",
    path: "/reports/:id/export",
    summary: "A saved report as CSV or PDF, run with the caller's rights",
    params: IdParams,
    query: ExportQuery,
  },
  jobEvidence: {
    method: "GET",
    path: "/jobs/:id/evidence",
    summary: "All that the caller may see of one job, as a PDF",
    params: IdParams,
  },
  tripDefects: {
    method: "GET",
    path: "/jobs/:id/defects",
    summary: "The defects that the caller's own units had on a job's trip, on one page",
    params: IdParams,
    since: 2,
    answer: pageOf(Defect),
  },
  proofPdf: {
    method: "GET",
    path: "/proofs-of-delivery/:id/pdf",
    summary: "A proof of delivery as a PDF for the customer",
    params: IdParams,
  },
  workAndRestPdf: {
    method: "GET",
    path: "/fatigue/drivers/:id/evidence",
    summary: "A driver's work and rest, amendments and breaches over some days, as a PDF",
    params: IdParams,
    query: WorkDaysQuery,
  },
} as const satisfies Endpoints;
