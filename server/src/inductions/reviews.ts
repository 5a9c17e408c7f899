import type { InductionRecord, InductionReview } from "@tjd/core/contracts/inductions";
import { atField, checkVersion, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { raiseAlert } from "../alerts/raise";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { RECORD_SUBJECT } from "./attempts";
import { insertReview, overtakeEarlier, updateFiles, updateRecord } from "./queries";
import { findRecord } from "./record-queries";

type Review = z.output<typeof InductionReview>;
type Decision = Pick<InductionRecord, "stage" | "reason"> & { selfApproved: boolean };

/** The driver is locked first, as a decision on one attempt changes which of their others count. */
export async function lockRecord(write: Write, id: string): Promise<InductionRecord | undefined> {
  const record = await findRecord(write, id);
  if (!record) return undefined;
  await lockRow(write, "users", record.userId);
  await lockRow(write, "inductionRecords", id);
  return findRecord(write, id);
}

function wordsFor(
  { enteredByOffice }: InductionRecord,
  { stage, reason }: Decision,
): { action: string; news: string } {
  if (stage === "withdrawn") return { action: "withdrawn", news: `was withdrawn: ${reason}` };
  if (stage !== "approved") return { action: "rejected", news: `was sent back: ${reason}` };
  return { action: enteredByOffice ? "entered from paper" : "approved", news: "is approved" };
}

export async function decide(
  write: Write,
  record: InductionRecord,
  decision: Decision,
): Promise<InductionRecord> {
  const { stage, reason, selfApproved } = decision;
  const { action, news } = wordsFor(record, decision);
  const { db, now, caller } = write;
  const { id, userId, title } = record;
  const approved = stage === "approved";
  await updateRecord(db, id, { stage, reason });
  await insertReview(db, {
    id: newId(),
    recordId: id,
    approved: toFlag(approved),
    reason,
    byUserId: caller.id,
    at: now,
    selfApproved: toFlag(selfApproved),
  });
  if (approved)
    await overtakeEarlier(db, { ...record, completedAt: Date.parse(record.completedAt) });
  await raiseAlert(write, {
    orgId: caller.orgId,
    kind: "review_decided",
    refId: id,
    occasion: String(record.version),
    audience: "driver",
    driverId: userId,
    message: `"${title}" ${news}`,
    detail: { subject: "induction", outcome: approved ? "approved" : "rejected" },
  });
  await audit(write, {
    action,
    subjectKind: RECORD_SUBJECT,
    subjectId: id,
    after: { driver: record.userName, title, reason, selfApproved },
  });
  return (await findRecord(write, id))!;
}

function checkReview(record: InductionRecord, review: Review): Refusal | null {
  if (record.stage === "failed" && review.status === "approved") return refuse("induction_failed");
  if (record.stage === "outdated") return refuse("induction_outdated");
  if (record.stage !== "pending") return refuse("induction_decided");
  if (review.files.some(({ key }) => !record.uploadKeys.includes(key)))
    return atField("files", refuse("not_found", "File"));
  const rejected = review.files.filter(({ accepted }) => !accepted);
  if (review.status === "approved" && rejected.length > 0) return refuse("induction_file_rejected");
  if (rejected.some(({ reason }) => !reason)) return atField("files", refuse("reason_required"));
  if (review.status === "rejected" && rejected.length === 0 && !review.reason)
    return atField("reason", refuse("reason_required"));
  return checkVersion(review.version, record);
}

export async function reviewAttempt(
  write: Write,
  id: string,
  review: Review,
): Promise<InductionRecord | Refusal> {
  const record = await lockRecord(write, id);
  if (!record) return refuse("not_found", "Attempt");
  const approval =
    checkReview(record, review) ?? (await checkCallerMayApprove(write, record.userId, "comply"));
  if (isRefusal(approval)) return approval;

  if (review.status === "approved") {
    await updateFiles(write.db, id, record.uploadKeys, { status: "accepted" });
    return decide(write, record, { ...approval, stage: "approved", reason: "" });
  }
  for (const { key, accepted, reason } of review.files) {
    await updateFiles(write.db, id, [key], {
      status: accepted ? "accepted" : "rejected",
      reason: accepted ? "" : reason,
    });
  }
  const fileReasons = [
    ...new Set(review.files.filter(({ accepted }) => !accepted).map(({ reason }) => reason)),
  ];
  const stage = fileReasons.length > 0 ? "files_rejected" : "rejected";
  return decide(write, record, {
    ...approval,
    stage,
    reason: review.reason || fileReasons.join("; "),
  });
}
