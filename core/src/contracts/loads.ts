import { z } from "zod";
import { ANSWER_RESULTS } from "../checklists/answers";
import { WEIGHT_KG } from "../fields/numbers";
import { LIMITS } from "../limits";
import {
  GOODS_CHECKS,
  GOODS_CLASSES,
  GOODS_QUANTITY,
  GOODS_UNITS,
  parseUnNumber,
} from "../loads/dangerous-goods";
import { APPROVAL_ROUTES, CHECK_STATES, DECISION_OUTCOMES } from "../loads/states";
import { LOAD_CHANGES } from "../loads/voiding";
import { WEIGHT_SOURCES } from "../loads/weight";
import { MAX_TRAILERS } from "../shifts/states";
import { ChecklistInput, ChecklistResponse } from "./checklists";
import { ReadBackProof } from "./read-back";
import {
  Done,
  Id,
  IdParams,
  Instant,
  IsoDate,
  IsoTime,
  Note,
  numberWithin,
  pageOf,
  PageQuery,
  parsedBy,
  positionFields,
  Reason,
  receiptFields,
  recordedPosition,
} from "./common";
import type { Endpoints } from "./endpoint";
import { JobSummary, SentJobVersion } from "./jobs";
import { FileFacts } from "./media";

const Changes = z.array(z.enum(LOAD_CHANGES));
const WeightSource = z.enum(WEIGHT_SOURCES);
const WeightKg = numberWithin(WEIGHT_KG);
const TrailerIds = z.array(Id).max(MAX_TRAILERS);

const Goods = z.object({
  unNumber: z.string(),
  goodsClass: z.enum(GOODS_CLASSES),
  quantity: z.number(),
  unit: z.enum(GOODS_UNITS),
  largeReceptacle: z.boolean(),
  checks: z.record(z.enum(GOODS_CHECKS), z.enum(ANSWER_RESULTS)),
});

const Failure = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("item"), itemId: z.string(), text: z.string() }),
  z.object({ kind: z.literal("over_payload"), onBoardKg: z.number(), limitKg: z.number() }),
  z.object({
    kind: z.enum(["over_booked", "under_booked"]),
    weightKg: z.number(),
    bookedKg: z.number(),
  }),
  z.object({
    kind: z.enum(["goods_undeclared", "goods_not_found", "goods_details_missing", "photo_missing"]),
  }),
  z.object({ kind: z.literal("goods_check"), check: z.enum(GOODS_CHECKS) }),
  z.object({ kind: z.literal("goods_licence"), holder: z.enum(["driver", "vehicle"]) }),
  z.object({ kind: z.literal("booking_changed"), changes: Changes }),
]);

/** One entry in a check's history. Entries are only ever added. */
export const LoadDecision = z.object({
  id: z.string(),
  jobId: z.string(),
  checkId: z.string(),
  outcome: z.enum(DECISION_OUTCOMES),
  /** How an approval or a rejection came about. */
  route: z.enum(APPROVAL_ROUTES).nullable(),
  /** Null for an auto-approval, and on the device for a code that has not been sent yet. */
  byName: z.string().nullable(),
  reason: z.string(),
  /** What voided the check, or what an approval's device had not heard of. */
  changes: Changes,
  /** The setting or authority had been withdrawn, but the device had not heard. */
  withdrawn: z.boolean(),
  at: IsoTime,
});
export type LoadDecision = z.infer<typeof LoadDecision>;

const checkFields = {
  id: z.string(),
  jobId: z.string(),
  attempt: z.number(),
  driverId: z.string(),
  driverName: z.string(),
  submittedAt: IsoTime,
  /** The vehicle's, then each trailer's. */
  regos: z.array(z.string()),
  weightKg: z.number(),
  /** Every photo, those of single items included. */
  photoKeys: z.array(z.string()),
  failures: z.array(Failure),
  state: z.enum(CHECK_STATES),
};

/** A load check as the driver's device holds it. */
export const OwnLoadCheck = ChecklistResponse.extend({
  ...checkFields,
  vehicleId: z.string().nullable(),
  trailerIds: z.array(z.string()),
  weightSource: WeightSource.nullable(),
  bookedKg: z.number(),
  /** With every other job on the vehicle. */
  onBoardKg: z.number(),
  payloadLimitKg: z.number().nullable(),
  dangerousGoods: z.boolean(),
  goods: Goods.nullable(),
  decisions: z.array(LoadDecision),
});
export type OwnLoadCheck = z.infer<typeof OwnLoadCheck>;

export const LoadCheck = OwnLoadCheck.extend({
  ...recordedPosition,
  /** The firm whose driver made it. */
  orgId: z.string(),
  firmName: z.string(),
  /** The version of the job that its driver had. */
  jobVersion: z.number(),
  /** Photos whose bytes were already used on another job's load. */
  reusedPhotoKeys: z.array(z.string()),
  /** Approved by someone who had not seen its photos, and nobody has since. */
  awaitsReview: z.boolean(),
  ...receiptFields,
});
export type LoadCheck = z.infer<typeof LoadCheck>;

export const QueuedLoad = z.object({
  ...checkFields,
  jobNumber: z.number(),
  customer: z.string(),
  pickupAddress: z.string(),
  receivedAt: IsoTime,
});
export type QueuedLoad = z.infer<typeof QueuedLoad>;

export const LoadQueueQuery = PageQuery.extend({
  list: z.enum(["waiting", "review"]).default("waiting"),
});

export const LoadCounts = z.object({ waiting: z.number(), review: z.number() });
export type LoadCounts = z.infer<typeof LoadCounts>;

/** An approver's leave for a job's check to be approved on the device, in their name. */
export const LoadAuthority = z.object({
  id: z.string(),
  jobId: z.string(),
  byName: z.string(),
  note: z.string(),
  at: IsoTime,
  withdrawnAt: IsoTime.nullable(),
});
export type LoadAuthority = z.infer<typeof LoadAuthority>;

/** A check with the booking that its driver had. */
export const BookedLoadCheck = LoadCheck.extend({
  booking: z.object({ customer: z.string(), loadDesc: z.string(), pickupAddress: z.string() }),
});
export type BookedLoadCheck = z.infer<typeof BookedLoadCheck>;

export const LoadHistory = z.object({
  job: JobSummary.pick({
    number: true,
    customer: true,
    loadDesc: true,
    vehicleId: true,
    status: true,
    loadApproval: true,
  }).extend({ pickupAddress: z.string() }),
  /** The reader decides loads for the firm that carries the job. */
  mayDecide: z.boolean(),
  /** Oldest first. */
  checks: z.array(BookedLoadCheck),
  photos: z.array(FileFacts),
  authorities: z.array(LoadAuthority),
});
export type LoadHistory = z.infer<typeof LoadHistory>;

export const JobLoadQuery = z.object({ jobId: Id });

export const NewLoadCheck = ChecklistInput.extend({
  id: Id.optional(),
  jobId: Id,
  jobVersion: SentJobVersion,
  /** Of the whole load. Each answer may add its own. */
  photoKeys: z.array(Id).max(LIMITS.photosPerRecord).default([]),
  /** Left out, the combination is the shift's, or the job's when there is no shift. */
  vehicleId: Id.nullish(),
  trailerIds: TrailerIds.optional(),
  weightKg: WeightKg.optional(),
  weightSource: WeightSource.optional(),
  dangerousGoods: z.boolean().optional(),
  goods: Goods.extend({
    unNumber: parsedBy(parseUnNumber),
    quantity: numberWithin(GOODS_QUANTITY),
  }).nullish(),
  /** The job as the device knew it, so that a change made meanwhile is noticed. */
  booking: z
    .object({
      vehicleId: Id.nullable(),
      trailerIds: TrailerIds,
      weightKg: z.number(),
      dangerousGoods: z.boolean(),
    })
    .optional(),
  /** The approval that the device gave by itself. */
  approval: z
    .discriminatedUnion("route", [
      z.object({ route: z.literal("auto") }),
      z.object({ route: z.literal("preauthorised"), authorityId: Id }),
    ])
    .nullish(),
  ...positionFields,
});
export type NewLoadCheck = z.input<typeof NewLoadCheck>;

const decidedFields = { id: Id.optional(), jobId: Id, at: Instant.optional() };

export const NewLoadDecision = z.object({
  ...decidedFields,
  /** The check that the approver saw. Left out, it is the job's latest. */
  checkId: Id.optional(),
  approved: z.boolean(),
  reason: Note.nullish(),
});

export const NewCodeApproval = z.object({ ...decidedFields, checkId: Id, proof: ReadBackProof });

export const NewPhotoReview = z.object({ jobId: Id, checkId: Id, concern: Reason.optional() });

export const NewLoadAuthority = z.object({ id: Id.optional(), jobId: Id, note: Note.default("") });

export const loadsOwnWork = {
  /** Of the driver's unfinished jobs, oldest first. */
  loadChecks: z.array(OwnLoadCheck),
  loadAuthorities: z.array(LoadAuthority),
  /** The dangerous goods licences of the driver and of the firm's vehicles. */
  goodsLicences: z.array(z.object({ subjectId: z.string(), expiresAt: IsoDate })),
};

export const loadsApi = {
  submitCheck: {
    method: "POST",
    path: "/checklist-responses",
    summary: "Submit a job's load check",
    body: NewLoadCheck,
    fieldsSince: { jobVersion: 2 },
    answer: LoadCheck,
  },
  decide: {
    method: "POST",
    path: "/load-decisions",
    summary: "Approve or reject a waiting load check; the first decision wins",
    body: NewLoadDecision,
    answer: LoadDecision,
  },
  listDecisions: {
    method: "GET",
    path: "/load-decisions",
    summary: "Every decision on a job's load, oldest first",
    query: JobLoadQuery,
    answer: pageOf(LoadDecision),
  },
  approveByCode: {
    method: "POST",
    path: "/load-code-approvals",
    summary: "Approve a load check with the code that an approver read back",
    body: NewCodeApproval,
    answer: LoadDecision,
  },
  reviewPhotos: {
    method: "POST",
    path: "/load-photo-reviews",
    summary: "Review the photos of a load that was approved unseen, or raise a concern",
    body: NewPhotoReview,
    answer: LoadDecision,
  },
  giveAuthority: {
    method: "POST",
    path: "/load-authorities",
    summary: "Pre-authorise a job's load, for a pickup with no signal",
    body: NewLoadAuthority,
    answer: LoadAuthority,
  },
  withdrawAuthority: {
    method: "DELETE",
    path: "/jobs/:id/load-authority",
    summary: "Withdraw a job's pre-authorisation",
    params: IdParams,
    answer: Done,
  },
  history: {
    method: "GET",
    path: "/jobs/:id/load-history",
    summary: "A job's load checks, with their decisions, photos and pre-authorisations",
    params: IdParams,
    answer: LoadHistory,
  },
  queue: {
    method: "GET",
    path: "/load-queue",
    summary: "Loads waiting for a decision, or for a review of their photos, oldest first",
    query: LoadQueueQuery,
    answer: pageOf(QueuedLoad),
  },
  queueCounts: {
    method: "GET",
    path: "/load-queue/counts",
    summary: "How many loads each list holds",
    answer: LoadCounts,
  },
} as const satisfies Endpoints;
