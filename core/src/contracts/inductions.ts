import { z } from "zod";
import { FILE_STATUSES } from "../inductions/attempts";
import { FILES_PER_PAGE, OPTIONS_PER_QUESTION, VALID_MONTHS } from "../inductions/content-rules";
import { ATTEMPT_STAGES, RECORD_STATUSES, VALIDITIES } from "../inductions/progress";
import { LIMITS } from "../limits";
import {
  DateInput,
  Id,
  IdParams,
  Instant,
  IsoDate,
  IsoTime,
  Name,
  Note,
  numberWithin,
  pageOf,
  PageQuery,
  Reason,
  receiptFields,
  Version,
} from "./common";
import type { Endpoints } from "./endpoint";
import { FileFacts, FileType } from "./media";

const Stage = z.enum(ATTEMPT_STAGES);
const Slot = z.object({
  id: z.string(),
  name: z.string(),
  instructions: z.string(),
  required: z.boolean(),
});
const Question = z.object({ text: z.string(), options: z.array(z.string()) });
const PageFile = z.object({ key: z.string(), type: FileType, name: z.string() });

/** An induction as a driver gets it. It has no field for the answer key. */
export const DriverInduction = z.object({
  id: z.string(),
  orgId: z.string(),
  title: z.string(),
  version: z.number(),
  pages: z.array(z.string()),
  /** Each page's images and PDFs, in the order of `pages`. */
  pageFiles: z.array(z.array(PageFile)),
  questions: z.array(Question),
  slots: z.array(Slot),
  /** The number of required slots. */
  uploadsRequired: z.number(),
  validMonths: z.number(),
  /** An approval on an earlier version than this no longer counts. */
  redoBeforeVersion: z.number(),
});
export type DriverInduction = z.infer<typeof DriverInduction>;

export const Induction = DriverInduction.extend({
  /** `answer` goes only to compliance and admins. */
  questions: z.array(Question.extend({ answer: z.number().optional() })),
  /** Null when it is required of all drivers, future ones included. */
  driverIds: z.array(z.string()).nullable(),
  active: z.boolean(),
});
export type Induction = z.infer<typeof Induction>;

const NewQuestion = z
  .object({
    text: Reason,
    options: z.array(Name).min(OPTIONS_PER_QUESTION.least).max(OPTIONS_PER_QUESTION.most),
    answer: z.int().min(0),
  })
  .refine(({ options, answer }) => answer < options.length, {
    path: ["answer"],
    error: "Must be the index of an option",
  });

const content = z.object({
  title: Name,
  pages: z.array(Note).max(LIMITS.inductionPages),
  pageFileKeys: z.array(z.array(Id).max(FILES_PER_PAGE)).max(LIMITS.inductionPages),
  questions: z.array(NewQuestion).max(LIMITS.inductionQuestions),
  slots: z
    .array(
      z.object({
        id: Id.optional(),
        name: Name,
        instructions: Note.default(""),
        required: z.boolean().default(true),
      }),
    )
    .max(LIMITS.inductionSlots)
    .refine(
      (slots) => new Set(slots.map(({ id }, place) => id ?? place)).size === slots.length,
      "Each slot needs its own id",
    ),
  /** Without `slots`, this many required slots are made. */
  uploadsRequired: z.int().min(0).max(LIMITS.inductionSlots),
  validMonths: numberWithin(VALID_MONTHS),
  driverIds: z.array(Id).max(LIMITS.users).nullable(),
});

export const NewInduction = content
  .partial()
  .required({ title: true, validMonths: true })
  .extend({ id: Id.optional() });
export type NewInduction = z.input<typeof NewInduction>;

export const InductionPatch = content
  .extend({
    version: Version,
    active: z.boolean(),
    /** Current holders must do the new version. */
    mustRedo: z.boolean(),
  })
  .partial();

export const InductionFile = FileFacts.extend({
  slotId: z.string(),
  status: z.enum(FILE_STATUSES),
  reason: z.string(),
  /** Why its driver went on without it. */
  droppedReason: z.string().optional(),
});
export type InductionFile = z.infer<typeof InductionFile>;

const Progress = z.object({
  validity: z.enum(VALIDITIES),
  expiresAt: IsoDate.nullable(),
  underWay: Stage.exclude(["approved"]).nullable(),
});

export const InductionRecord = z.object({
  id: z.string(),
  inductionId: z.string(),
  inductionVersion: z.number(),
  title: z.string(),
  userId: z.string(),
  userName: z.string(),
  /** Null for one done on paper, and on a device until the server has marked it. */
  score: z.number().nullable(),
  status: z.enum(RECORD_STATUSES),
  stage: Stage,
  /** In a `held` list: the driver's cell in the grid, which rests on this record. */
  progress: Progress.optional(),
  /** Why it was rejected or withdrawn. */
  reason: z.string(),
  /** The slots of the version that it was made on. */
  slots: z.array(Slot),
  /** Both are empty for a reader who may not open the files. `files` includes replaced ones. */
  uploadKeys: z.array(z.string()),
  files: z.array(InductionFile),
  completedAt: IsoTime,
  expiresAt: IsoDate,
  enteredByOffice: z.boolean(),
  reviews: z.array(
    z.object({
      approved: z.boolean(),
      reason: z.string(),
      byName: z.string(),
      at: IsoTime,
      selfApproved: z.boolean(),
    }),
  ),
  ...receiptFields,
  version: z.number(),
});
export type InductionRecord = z.infer<typeof InductionRecord>;

const MOST_UPLOADS = LIMITS.inductionSlots * LIMITS.filesPerSlot;
const Uploads = z.array(z.object({ slotId: Id, key: Id })).max(MOST_UPLOADS);

export const NewAttempt = z.object({
  id: Id.optional(),
  inductionId: Id,
  /** The version that the attempt started on. Default: the current one. */
  inductionVersion: Version.optional(),
  answers: z.array(z.int()).max(LIMITS.inductionQuestions).default([]),
  /** Fills the slots in order, unless `uploads` says which file goes where. */
  uploadKeys: z.array(Id).max(MOST_UPLOADS).default([]),
  uploads: Uploads.optional(),
  completedAt: Instant.optional(),
});
export type NewAttempt = z.input<typeof NewAttempt>;

export const Replacement = z
  .object({
    id: Id.optional(),
    recordId: Id,
    uploads: Uploads.default([]),
    /** Rejected files to go on without. A required slot must keep at least one file. */
    dropped: z
      .array(z.object({ key: Id, reason: Reason }))
      .max(MOST_UPLOADS)
      .optional(),
    at: Instant.optional(),
  })
  .refine(({ uploads, dropped = [] }) => uploads.length + dropped.length > 0, {
    path: ["uploads"],
    error: "Add a new file, or drop a rejected one",
  });

export const InductionWithdrawal = z.object({ recordId: Id, reason: Reason });

export const InductionReview = z.object({
  status: z.enum(["approved", "rejected"]),
  /** Needed to reject a whole attempt, which the driver then does again. */
  reason: Note.default(""),
  /** Approving accepts every file not listed. A rejected file needs a reason, and reopens its slot. */
  files: z
    .array(z.object({ key: Id, accepted: z.boolean(), reason: Note.default("") }))
    .max(MOST_UPLOADS)
    .default([]),
  version: Version.optional(),
});
export type InductionReview = z.input<typeof InductionReview>;

export const PaperInduction = z.object({
  id: Id.optional(),
  inductionId: Id,
  userId: Id,
  completedOn: DateInput,
  uploadKeys: z.array(Id).min(1, "Add a scan of the paper").max(LIMITS.filesPerRegisterItem),
});

export const InductionRecordQuery = PageQuery.extend({
  inductionId: Id.optional(),
  userId: Id.optional(),
  /** "pending" is the review queue, oldest first. Other lists are newest first. */
  status: z.enum(RECORD_STATUSES).optional(),
  /**
   * The record behind each cell of the grid, soonest expiry first. One to do again is due today.
   * "due" keeps only the amber and red.
   */
  held: z.enum(["all", "due"]).optional(),
});

export const InductionGrid = z.object({
  inductions: z.array(z.object({ id: z.string(), title: z.string() })),
  drivers: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      /** In the order of `inductions`; null where it is not required. */
      cells: z.array(Progress.nullable()),
    }),
  ),
});
export type InductionGrid = z.infer<typeof InductionGrid>;

/** Those required of this driver. */
export const inductionsFirm = { inductions: z.array(DriverInduction) };
/** Oldest first, without those that a later approval has overtaken. */
export const inductionsOwnWork = { inductionRecords: z.array(InductionRecord) };

export const inductionsApi = {
  list: {
    method: "GET",
    path: "/inductions",
    summary: "The firm's inductions; for a driver, those required of them, without answers",
    answer: pageOf(Induction),
  },
  get: {
    method: "GET",
    path: "/inductions/:id",
    summary: "One induction's current version",
    params: IdParams,
    answer: Induction,
  },
  create: {
    method: "POST",
    path: "/inductions",
    summary: "Publish an induction",
    body: NewInduction,
    answer: Induction,
  },
  edit: {
    method: "PATCH",
    path: "/inductions/:id",
    summary: "Publish a new version, change who must do it, or retire it",
    params: IdParams,
    body: InductionPatch,
    answer: Induction,
  },
  grid: {
    method: "GET",
    path: "/induction-grid",
    summary: "Every active driver's progress in every induction",
    answer: InductionGrid,
  },
  listRecords: {
    method: "GET",
    path: "/induction-records",
    summary: "Attempts at inductions; for a driver, their own",
    query: InductionRecordQuery,
    answer: pageOf(InductionRecord),
  },
  getRecord: {
    method: "GET",
    path: "/induction-records/:id",
    summary: "One attempt, with its files and reviews",
    params: IdParams,
    answer: InductionRecord,
  },
  submitAttempt: {
    method: "POST",
    path: "/induction-records",
    summary: "Submit an attempt, which the server marks",
    body: NewAttempt,
    answer: InductionRecord,
  },
  review: {
    method: "PATCH",
    path: "/induction-records/:id",
    summary: "Review an attempt and its files",
    params: IdParams,
    body: InductionReview,
    answer: InductionRecord,
  },
  replaceFiles: {
    method: "POST",
    path: "/induction-replacements",
    summary: "Replace or drop an attempt's rejected files",
    fieldsSince: { dropped: 2 },
    body: Replacement,
    answer: InductionRecord,
  },
  withdraw: {
    method: "POST",
    path: "/induction-withdrawals",
    summary: "Withdraw a paper induction or an approval that was a mistake",
    since: 2,
    body: InductionWithdrawal,
    answer: InductionRecord,
  },
  recordPaper: {
    method: "POST",
    path: "/paper-inductions",
    summary: "Record an induction that was done on paper",
    body: PaperInduction,
    answer: InductionRecord,
  },
} as const satisfies Endpoints;
