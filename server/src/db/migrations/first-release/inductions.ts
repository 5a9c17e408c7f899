import type { DriverInduction } from "@tjd/core/contracts/inductions";
import type { FileStatus } from "@tjd/core/inductions/attempts";
import type { AttemptStage } from "@tjd/core/inductions/progress";
import { flag, instant, integer, json, nullable, ref, table, text, withDefault } from "../../table";
import { receiptColumns } from "./columns";

export const inductionsTables = {
  inductions: table(
    {
      id: text(),
      orgId: ref("organisations"),
      version: integer(),
      redoBeforeVersion: integer(),
      driverIds: nullable(json<string[]>()),
      active: flag(),
      createdAt: instant(),
    },
    { indexes: [["orgId", "createdAt", "id"]] },
  ),
  inductionVersions: table(
    {
      inductionId: ref("inductions"),
      version: integer(),
      title: text(),
      validMonths: integer(),
      material: json<Pick<DriverInduction, "pages" | "pageFiles" | "questions">>(),
      slots: json<DriverInduction["slots"]>(),
      /** A column of its own, so that reading the questions never reads the answers. */
      answerKey: json<number[]>(),
      publishedAt: instant(),
    },
    { primaryKey: ["inductionId", "version"], appendOnly: true },
  ),
  inductionRecords: table(
    {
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
      /** A later approval outlasts it, so it no longer bears on the driver's progress. */
      overtaken: withDefault(flag(), 0),
      alertDueAt: nullable(instant()),
      ...receiptColumns,
      version: withDefault(integer(), 1),
    },
    {
      indexes: [
        ["orgId", "completedAt", "id"],
        ["orgId", "stage", "completedAt", "id"],
        ["orgId", "overtaken", "expiresAt", "id"],
        ["orgId", "userId", "completedAt", "id"],
        ["userId", "inductionId"],
        { on: ["alertDueAt"], where: '"alertDueAt" is not null' },
      ],
    },
  ),
  inductionFiles: table(
    {
      id: text(),
      recordId: ref("inductionRecords"),
      slotId: text(),
      key: ref("media"),
      status: text<FileStatus>(),
      reason: text(),
    },
    { indexes: [{ on: ["recordId", "key"], unique: true }] },
  ),
  inductionReviews: table(
    {
      id: text(),
      recordId: ref("inductionRecords"),
      approved: flag(),
      reason: text(),
      byUserId: ref("users"),
      at: instant(),
      selfApproved: flag(),
    },
    { indexes: [["recordId"]], appendOnly: true },
  ),
};
