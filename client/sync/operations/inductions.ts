import {
  inductionsApi,
  type InductionFile,
  type InductionRecord,
} from "@tjd/core/contracts/inductions";
import { fileAfter, reopenedSlots, type Drop, type Upload } from "@tjd/core/inductions/attempts";
import { callTo } from "../api/call";
import { defineOperation, type Operation } from "../operation";
import type { StoredFile } from "../stored-file";

interface Files {
  /** Every file by slot, those carried over from an earlier attempt included. */
  uploads: Upload[];
  /** Those that the server does not have yet. */
  files: StoredFile[];
}

export interface AttemptPayload extends Files {
  id: string;
  inductionId: string;
  inductionVersion: number;
  answers: number[];
  completedAt: string;
}

interface ReplacementPayload extends Files {
  id: string;
  inductionId: string;
  recordId: string;
  dropped?: Drop[];
  at: string;
}

const inductionSubject = ({ inductionId }: { inductionId: string }): string =>
  `induction:${inductionId}`;

function filesAwaitingReview({ uploads, files }: Files, earlier: InductionFile[]): InductionFile[] {
  const fresh = files.map(({ position: _position, ...file }) => ({
    ...file,
    missing: false,
    sha256: null,
    uploadedAt: file.takenAt,
    lat: null,
    lng: null,
    accuracyM: null,
    passwordProtected: false,
  }));
  return uploads.flatMap(({ slotId, key }) => {
    const file = [...fresh, ...earlier].find((other) => other.key === key);
    return file ? [{ ...file, slotId, status: "pending" as const, reason: "" }] : [];
  });
}

export const submitAttempt = defineOperation<AttemptPayload>({
  name: "induction.attempt.v1",
  request: ({ files: _files, ...body }) => callTo(inductionsApi.submitAttempt, { body }),
  subject: inductionSubject,
  files: ({ files }) => files,
  apply(workset, attempt) {
    const { id, inductionId, inductionVersion, completedAt } = attempt;
    const { inductionRecords, inductions, user } = workset;
    const induction = inductions.find((other) => other.id === inductionId);
    if (!induction || inductionRecords.some((record) => record.id === id)) return workset;
    const unmarked: InductionRecord = {
      id,
      inductionId,
      inductionVersion,
      completedAt,
      title: induction.title,
      slots: induction.slots,
      userId: user.id,
      userName: user.name,
      score: null,
      status: "pending",
      stage: "marking",
      reason: "",
      uploadKeys: attempt.uploads.map(({ key }) => key),
      files: filesAwaitingReview(
        attempt,
        inductionRecords.flatMap((record) => record.files),
      ),
      expiresAt: "",
      enteredByOffice: false,
      reviews: [],
      receivedAt: completedAt,
      clockOffsetMs: null,
      clockFlag: null,
      version: 0,
    };
    return { ...workset, inductionRecords: [...inductionRecords, unmarked] };
  },
});

function withReplacement(
  record: InductionRecord,
  replacement: ReplacementPayload,
): InductionRecord {
  const { recordId, uploads } = replacement;
  if (
    record.id !== recordId ||
    record.files.some((file) => uploads.some(({ key }) => key === file.key))
  )
    return record;

  const files = [
    ...record.files.map((file) => fileAfter(file, replacement)),
    ...filesAwaitingReview(replacement, []),
  ];
  return record.stage !== "files_rejected" || reopenedSlots(files).length > 0
    ? { ...record, files }
    : { ...record, files, stage: "pending", status: "pending", reason: "" };
}

export const replaceFiles = defineOperation<ReplacementPayload>({
  name: "induction.replace.v1",
  request: ({ id, recordId, uploads, dropped, at }) =>
    callTo(inductionsApi.replaceFiles, { body: { id, recordId, uploads, dropped, at } }),
  subject: inductionSubject,
  files: ({ files }) => files,
  apply: (workset, replacement) => ({
    ...workset,
    inductionRecords: workset.inductionRecords.map((record) =>
      withReplacement(record, replacement),
    ),
  }),
});

export const operations: Operation[] = [submitAttempt, replaceFiles];
