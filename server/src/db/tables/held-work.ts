import type { HeldOutcome } from "@tjd/core/held-work/decisions";
import { instant, json, nullable, ref, table, text } from "../table";
import { receiptColumns } from "./columns";

type Values = Record<string, unknown>;

export const heldWorkTables = {
  /** A deactivated driver's request, as validated. */
  heldRecords: table({
    id: text(),
    orgId: ref("organisations"),
    userId: ref("users"),
    kind: text(),
    jobId: nullable(text()),
    shiftId: nullable(text()),
    at: instant(),
    ...receiptColumns,
    /** Its method and path pattern. */
    route: text(),
    params: json<Values>(),
    request: json<Values>(),
    fileKeys: json<string[]>(),
  })
    .appendOnly()
    .index("byArrival", ["orgId", "receivedAt", "id"])
    .index("byUser", ["userId", "receivedAt", "id"]),
  /** Under the id of its record. */
  heldDecisions: table({
    id: text(),
    outcome: text<HeldOutcome>(),
    reason: text(),
    byUserId: ref("users"),
    decidedAt: instant(),
  }).appendOnly(),
};
