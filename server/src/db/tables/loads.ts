import type { GoodsDetails } from "@tjd/core/loads/dangerous-goods";
import type { LoadFailure } from "@tjd/core/loads/failures";
import type { ApprovalRoute, CheckState, DecisionOutcome } from "@tjd/core/loads/states";
import type { LoadChange } from "@tjd/core/loads/voiding";
import type { WeightSource } from "@tjd/core/loads/weight";
import { flag, instant, integer, json, nullable, real, ref, table, text } from "../table";
import { madeOnColumns, positionColumns, receiptColumns } from "./columns";

export const loadsTables = {
  /** Shares its id with the checklist response. Only `state` and `queue` ever change. */
  loadChecks: table({
    id: ref("checklistResponses"),
    /** The firm that carried the job, whose approvers decide. */
    orgId: ref("organisations"),
    jobId: ref("jobs"),
    attempt: integer(),
    driverId: ref("users"),
    submittedAt: instant(),
    vehicleId: nullable(ref("vehicles")),
    trailerIds: json<string[]>(),
    regos: json<string[]>(),
    weightKg: real(),
    weightSource: nullable(text<WeightSource>()),
    bookedKg: real(),
    onBoardKg: real(),
    payloadLimitKg: nullable(real()),
    dangerousGoods: flag(),
    goods: json<GoodsDetails | null>(),
    photoKeys: json<string[]>(),
    reusedPhotoKeys: json<string[]>(),
    failures: json<LoadFailure[]>(),
    ...madeOnColumns,
    ...positionColumns,
    ...receiptColumns,
    state: text<CheckState>(),
    /** The approvers' list that it is on. */
    queue: nullable(text<"waiting" | "review">()),
  })
    .unique("byJob", ["jobId", "attempt"])
    .index("byTime", ["orgId", "submittedAt", "id"])
    .index("byQueue", ["orgId", "queue", "receivedAt", "id"], '"queue" is not null'),
  loadDecisions: table({
    id: text(),
    jobId: ref("jobs"),
    checkId: ref("loadChecks"),
    outcome: text<DecisionOutcome>(),
    route: nullable(text<ApprovalRoute>()),
    byUserId: nullable(ref("users")),
    reason: text(),
    changes: json<LoadChange[]>(),
    withdrawn: flag(),
    at: instant(),
    ...receiptColumns,
  })
    .appendOnly()
    .index("byJob", ["jobId"])
    .unique("verdictByCheck", ["checkId"], `"outcome" in ('approved', 'rejected')`),
  loadAuthorities: table({
    id: text(),
    orgId: ref("organisations"),
    jobId: ref("jobs"),
    byUserId: ref("users"),
    note: text(),
    at: instant(),
    withdrawnAt: nullable(instant()),
  })
    .index("byJob", ["jobId"])
    .index("inForceByUser", ["byUserId"], '"withdrawnAt" is null'),
};
