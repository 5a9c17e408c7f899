import type { AnswerResult } from "@tjd/core/checklists/answers";
import type { ChecklistItem, ChecklistKind } from "@tjd/core/checklists/template";
import { flag, instant, integer, json, nullable, ref, table, text } from "../table";

export const checklistsTables = {
  /** One row for each published version. Versions count up within an organisation and kind. */
  checklistTemplates: table({
    id: text(),
    version: integer(),
    orgId: ref("organisations"),
    kind: text<ChecklistKind>(),
    items: json<ChecklistItem[]>(),
    publishedAt: instant(),
    publishedBy: ref("users"),
  })
    .keyedBy("orgId", "kind", "version")
    .appendOnly()
    .index("byId", ["id"]),
  checklistResponses: table({
    id: text(),
    orgId: ref("organisations"),
    userId: ref("users"),
    kind: text<ChecklistKind>(),
    /** No foreign key: it may be a built-in checklist's. */
    templateId: text(),
    templateVersion: integer(),
    shiftId: nullable(text()),
    jobId: nullable(text()),
    submittedAt: instant(),
  })
    .appendOnly()
    .index("byTime", ["orgId", "submittedAt", "id"])
    .index("byShift", ["shiftId"], '"shiftId" is not null')
    .index("byJob", ["jobId"], '"jobId" is not null'),
  /** Each answer keeps the wording that the driver saw. */
  checklistAnswers: table({
    responseId: ref("checklistResponses"),
    position: integer(),
    itemId: text(),
    text: text(),
    critical: flag(),
    vehicleId: nullable(text()),
    result: text<AnswerResult>(),
    note: text(),
    photoKeys: json<string[]>(),
  })
    .keyedBy("responseId", "position")
    .appendOnly(),
};
