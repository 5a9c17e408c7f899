import { z } from "zod";
import { Id, IsoTime, Line, pageOf, PageQuery, receiptFields } from "./common";
import type { Endpoints } from "./endpoint";

export const AuditEntry = z.object({
  id: z.string(),
  at: IsoTime,
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  action: z.string(),
  subjectKind: z.string(),
  subjectId: z.string(),
  before: z.record(z.string(), z.unknown()).nullable(),
  after: z.record(z.string(), z.unknown()).nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditQuery = PageQuery.extend({
  subjectKind: Line.optional(),
  subjectId: Id.optional(),
  userId: Id.optional(),
});

/** A driver's record that a rule refused: "recorded, not applied". */
export const RefusedRecord = z.object({
  id: z.string(),
  kind: z.string(),
  userId: z.string(),
  userName: z.string(),
  jobId: z.string().nullable(),
  shiftId: z.string().nullable(),
  at: IsoTime,
  ...receiptFields,
  code: z.string(),
  reason: z.string(),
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
  },
  listRefusedRecords: {
    method: "GET",
    path: "/refused-records",
    summary: "Drivers' records that were refused: recorded, not applied",
    query: RefusedRecordQuery,
    answer: pageOf(RefusedRecord),
  },
} as const satisfies Endpoints;
