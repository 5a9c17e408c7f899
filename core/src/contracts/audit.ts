import { z } from "zod";
import { DateInput, Id, IsoTime, Line, pageOf, PageQuery, receiptFields } from "./common";
import type { Endpoints } from "./endpoint";

/** Something that an entry is about, as it was then called. */
const Mention = z.object({
  kind: z.enum(["job", "person", "vehicle", "firm", "other"]),
  id: z.string(),
  name: z.string(),
  /** The reader's firm has it now, and so can open it. */
  isOwn: z.boolean(),
});
export type Mention = z.infer<typeof Mention>;

export const AuditEntry = z.object({
  id: z.string(),
  at: IsoTime,
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  action: z.string(),
  subjectKind: z.string(),
  subjectId: z.string(),
  about: z.array(Mention),
  /** What the ids in `before` and `after` were then called. */
  names: z.record(z.string(), z.string()),
  before: z.record(z.string(), z.unknown()).nullable(),
  after: z.record(z.string(), z.unknown()).nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditFilter = z
  .object({
    subjectKind: Line.optional(),
    subjectId: Id.optional(),
    userId: Id.optional(),
    search: Line.optional(),
    /** Days in the firm's zone, both included. */
    from: DateInput.optional(),
    to: DateInput.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "Must not be before the first day",
  });
export type AuditFilter = z.output<typeof AuditFilter>;

export const AuditQuery = AuditFilter.safeExtend(PageQuery.shape);
export type AuditQuery = z.output<typeof AuditQuery>;

/** A driver's record that a rule refused: "recorded, not applied". */
export const RefusedRecord = z.object({
  id: z.string(),
  kind: z.string(),
  userId: z.string(),
  userName: z.string(),
  jobId: z.string().nullable(),
  /** No job has that id, as when a restore has lost it. */
  jobMissing: z.boolean(),
  shiftId: z.string().nullable(),
  at: IsoTime,
  ...receiptFields,
  code: z.string(),
  reason: z.string(),
  /** A job's record that has applied since. */
  applied: z.boolean(),
  /** The request as validated, with its times in epoch milliseconds. */
  request: z.record(z.string(), z.unknown()),
  /** The regos, names and questions that the request's ids stood for. */
  wording: z.record(z.string(), z.string()),
  fileKeys: z.array(z.string()),
});
export type RefusedRecord = z.infer<typeof RefusedRecord>;

export const RefusedRecordQuery = PageQuery.extend({
  jobId: Id.optional(),
  shiftId: Id.optional(),
  userId: Id.optional(),
});

export const auditApi = {
  listEntries: {
    method: "GET",
    path: "/audit-entries",
    summary: "The audit log, newest first",
    query: AuditQuery,
    answer: pageOf(AuditEntry),
    fieldsSince: { search: 2, from: 2, to: 2 },
  },
  exportEntries: {
    method: "GET",
    path: "/audit-entries.csv",
    summary: "The audit log as CSV, newest first",
    query: AuditFilter,
    since: 2,
  },
  listRefusedRecords: {
    method: "GET",
    path: "/refused-records",
    summary: "Drivers' records that were refused: recorded, not applied",
    query: RefusedRecordQuery,
    answer: pageOf(RefusedRecord),
  },
} as const satisfies Endpoints;
