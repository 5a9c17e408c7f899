import { instant, json, nullable, ref, table, text } from "../../table";
import { receiptColumns } from "./columns";

type Values = Record<string, unknown>;

export const auditTables = {
  auditEntries: table(
    {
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
    },
    {
      indexes: [
        ["orgId", "at", "id"],
        ["orgId", "userId", "at", "id"],
        ["orgId", "subjectKind", "at", "id"],
        ["subjectId", "orgId", "at", "id"],
      ],
      appendOnly: true,
    },
  ),
  refusedRecords: table(
    {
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
    },
    {
      indexes: [
        ["orgId", "at", "id"],
        ["orgId", "userId", "at", "id"],
        ["jobId", "orgId", "at", "id"],
        ["shiftId", "orgId", "at", "id"],
      ],
      appendOnly: true,
    },
  ),
};
