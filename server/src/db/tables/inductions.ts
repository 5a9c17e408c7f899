import type { DriverInduction } from "@tjd/core/contracts/inductions";
import type { FileStatus } from "@tjd/core/inductions/attempts";
import type { AttemptStage } from "@tjd/core/inductions/progress";
import { flag, instant, integer, json, nullable, ref, table, text, withDefault } from "../table";
import { receiptColumns } from "./columns";

export const inductionsTables = {
  inductions: table({
    id: text(),
    orgId: ref("organisations"),
    version: integer(),
    redoBeforeVersion: integer(),
    driverIds: nullable(json<string[]>()),
    active: flag(),
    createdAt: instant(),
  }).index("byTime", ["orgId", "createdAt", "id"]),
  inductionVersions: table({
    inductionId: ref("inductions"),
    version: integer(),
    title: text(),
    validMonths: integer(),
    material: json<Pick<DriverInduction, "pages" | "pageFiles" | "questions">>(),
    slots: json<DriverInduction["slots"]>(),
    /** A column of its own, so that reading the questions never reads the answers. */
    answerKey: json<number[]>(),
    publishedAt: instant(),
  })
    .keyedBy("inductionId", "version")
    .appendOnly(),
  inductionRecords: table({
    id: text(),
    orgId: ref("organisations"),
    inductionId: ref("inductions"),
    inductionVersion: integer(),
    userId: ref("users"),
    answers: json<number[]>(),
    score: nullable(integer()),
    stage: text<AttemptStage>(),
    reason: text(),
    completedAt: instant(),
    expiresAt: text(),
    enteredByOffice: withDefault(flag(), 0),
    /** A later approval outlasts it, or it is withdrawn, so it has no bearing on the driver's progress. */
    overtaken: withDefault(flag(), 0),
    ...receiptColumns,
    version: withDefault(integer(), 1),
  })
    .index("byTime", ["orgId", "completedAt", "id"])
    .index("byStage", ["orgId", "stage", "completedAt", "id"])
    .index("byExpiry", ["orgId", "overtaken", "expiresAt", "id"])
    .index("byUser", ["orgId", "userId", "completedAt", "id"])
    .index("byUserInduction", ["userId", "inductionId"]),
  inductionFiles: table({
    id: text(),
    recordId: ref("inductionRecords"),
    slotId: text(),
    key: ref("media"),
    status: text<FileStatus>(),
    reason: text(),
    droppedReason: withDefault(text(), ""),
  }).unique("byRecord", ["recordId", "key"]),
  inductionReviews: table({
    id: text(),
    recordId: ref("inductionRecords"),
    approved: flag(),
    reason: text(),
    byUserId: ref("users"),
    at: instant(),
    selfApproved: flag(),
  })
    .appendOnly()
    .index("byRecord", ["recordId"]),
};
