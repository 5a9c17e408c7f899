import type { InductionRecord, NewAttempt, Replacement } from "@tjd/core/contracts/inductions";
import {
  checkAnswers,
  checkUploads,
  fileAfter,
  fillSlotsInOrder,
  isInUse,
  reopenedSlots,
  type Upload,
} from "@tjd/core/inductions/attempts";
import { FAILED_REASON, mark } from "@tjd/core/inductions/marking";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { dateIn, plusMonths } from "@tjd/core/time/calendar";
import type { z } from "zod";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { fromJson, toJson } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { attachFiles } from "../media/attachments";
import { filesByKey } from "../media/queries";
import { insertFiles, insertRecord, updateFiles, updateRecord } from "./queries";
import { findRecord } from "./record-queries";
import { findVersion } from "./template-queries";

export const RECORD_SUBJECT = "induction_record";
const FILE_MISSING = "File missing";

const keysOf = (uploads: readonly { key: string }[]): string[] => uploads.map(({ key }) => key);

/** A file that never arrived reopens its slot at once, so that nothing unreadable reaches the queue. */
async function addFiles({ db }: Write, recordId: string, uploads: Upload[]): Promise<void> {
  const missing = keysOf(
    (await filesByKey(db, keysOf(uploads))).filter((file) => file.sha256 === null),
  );
  await insertFiles(
    db,
    recordId,
    uploads.map((upload) =>
      missing.includes(upload.key)
        ? { ...upload, status: "rejected", reason: FILE_MISSING }
        : { ...upload, status: "pending", reason: "" },
    ),
  );
}

/** Puts a passed attempt in the review queue, unless one of its slots is open. */
async function sendForReview(write: Write, id: string): Promise<InductionRecord> {
  const { files } = (await findRecord(write, id))!;
  const open = files.find(({ status }) => status === "rejected");
  await updateRecord(
    write.db,
    id,
    open ? { stage: "files_rejected", reason: open.reason } : { stage: "pending", reason: "" },
  );
  return (await findRecord(write, id))!;
}

export async function submitAttempt(
  write: Write,
  request: z.output<typeof NewAttempt>,
): Promise<InductionRecord | Refusal> {
  const { caller, now } = write;
  const { id = newId(), inductionId, answers, completedAt = now } = request;
  const version = await findVersion(write, inductionId, request.inductionVersion);
  if (!version) return refuse("not_found", "Induction");
  const slots = fromJson(version.slots);
  const uploads = request.uploads ?? fillSlotsInOrder(slots, request.uploadKeys);
  const refusal =
    checkAnswers(fromJson(version.material).questions, answers) ??
    checkUploads(slots, uploads) ??
    (await attachFiles(write, keysOf(uploads), { kind: RECORD_SUBJECT, id }));
  if (refusal) return refusal;

  const { score, passed } = mark(fromJson(version.answerKey), answers);
  await insertRecord(write.db, {
    id,
    orgId: caller.orgId,
    inductionId,
    inductionVersion: version.version,
    userId: caller.id,
    answers: toJson(answers),
    score,
    stage: passed ? "pending" : "failed",
    reason: passed ? "" : FAILED_REASON,
    completedAt,
    expiresAt: plusMonths(dateIn(caller.timezone, completedAt), version.validMonths),
    ...receiptOf(write, completedAt),
  });
  await addFiles(write, id, uploads);
  return passed ? sendForReview(write, id) : (await findRecord(write, id))!;
}

/** The score, the accepted files and `completedAt` stand, and the old file stays in the history. */
export async function replaceFiles(
  write: Write,
  { recordId, uploads, dropped = [] }: z.output<typeof Replacement>,
): Promise<InductionRecord | Refusal> {
  const stored = await lockRow(write, "inductionRecords", recordId);
  const record = await findRecord(write, recordId);
  if (record?.userId !== write.caller.id) return refuse("not_found", "Attempt");
  // By the stored stage, so that files sent before the phone heard of a redo are still kept.
  const rejected = record.files.filter(
    ({ status }) => status === "rejected" && stored?.stage === "files_rejected",
  );
  const isClosed =
    uploads.some(({ slotId }) => !reopenedSlots(rejected).includes(slotId)) ||
    dropped.some(({ key }) => !keysOf(rejected).includes(key));
  if (isClosed) return refuse("induction_slot_closed");
  if (record.files.some(({ key }) => keysOf(uploads).includes(key)))
    return refuse("induction_file_repeated");

  const files = record.files.map((file) => fileAfter(file, { uploads, dropped }));
  const refusal =
    checkUploads(record.slots, [...files.filter(isInUse), ...uploads]) ??
    (await attachFiles(write, keysOf(uploads), { kind: RECORD_SUBJECT, id: recordId }));
  if (refusal) return refusal;
  for (const { key, status, droppedReason } of files.filter((file) => !record.files.includes(file)))
    await updateFiles(write.db, recordId, [key], { status, droppedReason });
  await addFiles(write, recordId, uploads);
  return sendForReview(write, recordId);
}
