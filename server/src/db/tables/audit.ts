import { instant, json, nullable, ref, table, text } from "../table";
import { receiptColumns } from "./columns";

type Values = Record<string, unknown>;

export const auditTables = {
  auditEntries: table({
    id: text(),
    orgId: ref("organisations"),
    at: instant(),
    /** Null for the server itself or its operator. */
    userId: nullable(ref("users")),
    action: text(),
    subjectKind: text(),
    subjectId: text(),
    before: nullable(json<Values>()),
    after: nullable(json<Values>()),
  })
    .appendOnly()
    .index("byTime", ["orgId", "at", "id"])
    .index("byUser", ["orgId", "userId", "at", "id"])
    .index("bySubjectKind", ["orgId", "subjectKind", "at", "id"])
    .index("bySubject", ["subjectId", "orgId", "at", "id"]),
  /** The words that the entry with this id shows. The sweep adds them, only to speed up a search. */
  auditTexts: table({ id: text(), searchText: text() }),
  /** What a person, vehicle or organisation was called before it was renamed. */
  formerNames: table({ id: text(), partyId: text(), formerName: text(), usedUntil: instant() })
    .appendOnly()
    .index("byParty", ["partyId", "usedUntil", "id"]),
  refusedRecords: table({
    id: text(),
    orgId: ref("organisations"),
    userId: ref("users"),
    kind: text(),
    jobId: nullable(text()),
    shiftId: nullable(text()),
    at: instant(),
    ...receiptColumns,
    code: text(),
    reason: text(),
    request: json<Values>(),
    fileKeys: json<string[]>(),
  })
    .appendOnly()
    .index("byTime", ["orgId", "at", "id"])
    .index("byUser", ["orgId", "userId", "at", "id"])
    .index("byJob", ["jobId", "orgId", "at", "id"])
    .index("byShift", ["shiftId", "orgId", "at", "id"]),
};
