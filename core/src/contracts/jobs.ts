import { z } from "zod";
import { DELIVERY_PROBLEMS } from "../deliveries/outcomes";
import { parsePhone } from "../fields/identifiers";
import { WEIGHT_KG } from "../fields/numbers";
import { CHANGED_FIELDS } from "../jobs/changes";
import { ITEM_COUNT, WORK_MINUTES } from "../jobs/fields";
import { JOB_EVENT_KINDS, JOB_STATUSES, LOAD_APPROVALS } from "../jobs/states";
import { JOB_ASPECTS } from "../jobs/versions";
import { LIMITS } from "../limits";
import { MAX_TRAILERS } from "../shifts/states";
import {
  Done,
  Id,
  IdParams,
  Instant,
  IsoTime,
  Line,
  Name,
  Note,
  numberWithin,
  pageOf,
  PageQuery,
  parsedBy,
  positionFields,
  Reason,
  receiptFields,
  recordedPosition,
  TimeZone,
  Version,
} from "./common";
import type { Endpoints } from "./endpoint";

const Status = z.enum(JOB_STATUSES);

export const Place = z.object({
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Place = z.infer<typeof Place>;

/** A job as lists show it. */
export const JobSummary = z.object({
  id: z.string(),
  number: z.number(),
  ownerOrgId: z.string(),
  assigneeOrgId: z.string(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  vehicleId: z.string().nullable(),
  vehicleRego: z.string().nullable(),
  customer: z.string(),
  pickup: Place,
  drop: Place,
  windowStart: IsoTime,
  windowEnd: IsoTime,
  plannedStart: IsoTime,
  finishedAt: IsoTime.nullable(),
  loadDesc: z.string(),
  weightKg: z.number(),
  status: Status,
  loadApproval: z.enum(LOAD_APPROVALS),
  deliveryProblem: z.enum(DELIVERY_PROBLEMS).nullable(),
  /** A proof of delivery that could not complete the job waits for a dispatcher. */
  hasConflict: z.boolean(),
  /** False until the driver's device has stored the office's latest change. */
  onDriverPhone: z.boolean(),
  /** Present while the draft is on offer to a partner. */
  offered: z.boolean().optional(),
  /** Present only for the owner's dispatchers and admins. */
  pricingNotes: z.string().optional(),
});
export type JobSummary = z.infer<typeof JobSummary>;

export const Job = JobSummary.extend({
  /** Counts the office's changes. A driver's steps leave it alone. */
  version: z.number(),
  ownerName: z.string(),
  assigneeName: z.string(),
  reference: z.string(),
  pickupContactName: z.string(),
  pickupContactPhone: z.string(),
  dropContactName: z.string(),
  dropContactPhone: z.string(),
  instructions: z.string(),
  /** The zone that the job's times were booked in. */
  timezone: TimeZone,
  pickupBy: IsoTime.nullable(),
  deliverFrom: IsoTime.nullable(),
  workMinutes: z.number().nullable(),
  trailerIds: z.array(z.string()),
  trailerRegos: z.array(z.string()),
  expectedItemCount: z.number().nullable(),
  dangerousGoods: z.boolean(),
  /** Was ever scheduled or offered, so it can be cancelled but not deleted. */
  wasDispatched: z.boolean(),
  /** When its last failed delivery was made. */
  failedAt: IsoTime.nullable(),
});
export type Job = z.infer<typeof Job>;

const PlaceInput = z
  .object({ address: Name, lat: positionFields.lat, lng: positionFields.lng })
  .refine(({ lat, lng }) => (typeof lat === "number") === (typeof lng === "number"), {
    path: ["lng"],
    error: "Give both latitude and longitude, or neither",
  });

const requiredDetails = {
  customer: Name,
  pickup: PlaceInput,
  drop: PlaceInput,
  windowStart: Instant,
  windowEnd: Instant,
  loadDesc: Reason,
  weightKg: numberWithin(WEIGHT_KG),
};

const OptionalFields = z
  .object({
    reference: Line,
    pickupContactName: Line,
    pickupContactPhone: parsedBy(parsePhone),
    dropContactName: Line,
    dropContactPhone: parsedBy(parsePhone),
    instructions: Note,
    pricingNotes: Note,
    timezone: TimeZone,
    pickupBy: Instant.nullable(),
    deliverFrom: Instant.nullable(),
    expectedItemCount: numberWithin(ITEM_COUNT).nullable(),
    dangerousGoods: z.boolean(),
    driverId: Id.nullable(),
    vehicleId: Id.nullable(),
    trailerIds: z
      .array(Id)
      .max(MAX_TRAILERS, `A job takes at most ${MAX_TRAILERS} trailers`)
      .transform((ids) => [...new Set(ids)]),
    /** Null follows `windowStart`. */
    plannedStart: Instant.nullable(),
    workMinutes: numberWithin(WORK_MINUTES).nullable(),
    /** Why the assignment goes ahead despite a red flag. */
    assignmentReason: Note,
  })
  .partial();

export const NewJob = OptionalFields.extend({ ...requiredDetails, id: Id.optional() });
export type NewJob = z.input<typeof NewJob>;

export const JobEdit = OptionalFields.extend({
  ...requiredDetails,
  version: Version,
  /** Moves the job as `POST /job-events` does, with `reason` where that needs one. */
  status: Status,
  /** Also kept in the audit log with a change to the pricing notes alone. */
  reason: Note,
}).partial();
export type JobEdit = z.input<typeof JobEdit>;

export const JobsQuery = PageQuery.extend({
  status: Status.optional(),
  /** "finished_today" is delivered or cancelled since the firm's midnight. */
  view: z.enum(["unfinished", "needs_action", "finished_today"]).optional(),
  driverId: Id.optional(),
  vehicleId: Id.optional(),
  /** Bounds on `windowStart`: `from` is included and `to` is not. */
  from: Instant.optional(),
  to: Instant.optional(),
  /** Words of the number, customer, reference, addresses or load. "#12" is job 12 alone. */
  search: Line.optional(),
  order: z.enum(["latest", "earliest"]).default("latest"),
});

export const PlacesQuery = z.object({ search: Name });

/** In a request, the job's `version` on the device. Left out, it is inferred from the record's time. */
export const SentJobVersion = Version.nullish();

/** The version of its job that a record's maker had. */
export const madeOnFields = { jobVersion: z.number(), jobVersionInferred: z.boolean() };

export const JobEvent = z.object({
  id: z.string(),
  jobId: z.string(),
  kind: z.enum(JOB_EVENT_KINDS),
  status: Status,
  at: IsoTime,
  ...recordedPosition,
  byUserId: z.string(),
  reason: z.string().nullable(),
  enteredByOffice: z.boolean(),
  ...madeOnFields,
  /** The office's changes that affect this step, and that its driver did not have. */
  missedChanges: z.array(z.enum(JOB_ASPECTS)),
  ...receiptFields,
});
export type JobEvent = z.infer<typeof JobEvent>;

export const JobHistoryEntry = JobEvent.extend({
  byName: z.string(),
  /** That person's firm, when it is not the reader's own. */
  byFirmName: z.string().nullable(),
  /** Who held the job once this had happened, or who gave it up. */
  driverName: z.string().nullable(),
  outsideShift: z.boolean(),
  /** A driver took this step with no recent fix. */
  noPosition: z.boolean(),
  /** Of an arrival or a failed delivery: the address in the version that it was made on. */
  address: z.string().nullable(),
});
export type JobHistoryEntry = z.infer<typeof JobHistoryEntry>;

export const NewJobEvent = z.object({
  id: Id.optional(),
  jobId: Id,
  jobVersion: SentJobVersion,
  status: Status,
  at: Instant.optional(),
  ...positionFields,
  /** Needed to cancel, decline or undo. */
  reason: Note.optional(),
  /** Takes back the last step: `status` is the one before it. */
  undo: z.boolean().optional(),
});
export type NewJobEvent = z.input<typeof NewJobEvent>;

export const JobRecordsQuery = PageQuery.extend({ jobId: Id.optional() });

const FieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);

/** How one version of a job differs from the one before it. */
export const JobRevision = z.object({
  version: z.number(),
  /** Null, as the author is, for an old change that the audit log did not account for. */
  at: IsoTime.nullable(),
  byName: z.string().nullable(),
  /** Set when the author's firm is not the reader's. */
  byFirmName: z.string().nullable(),
  changes: z.array(z.object({ field: z.enum(CHANGED_FIELDS), from: FieldValue, to: FieldValue })),
});
export type JobRevision = z.infer<typeof JobRevision>;

/** The versions of its jobs that a driver's device has stored. */
export const JobSightings = z.object({
  jobs: z.array(z.object({ id: Id, version: Version })).max(LIMITS.pageItems),
});
export type JobSightings = z.input<typeof JobSightings>;

export const DriverJob = Job.omit({ pricingNotes: true });
export type DriverJob = z.infer<typeof DriverJob>;

/** A job that a driver lost with its freight on board, as they last had it. */
export const ReassignedJob = Job.pick({
  id: true,
  number: true,
  version: true,
  customer: true,
  drop: true,
  loadDesc: true,
  expectedItemCount: true,
}).extend({
  /** Its driver now, if that is one of the firm's own. */
  handTo: z.string().nullable(),
  /** This driver's own proof of delivery waits for a dispatcher. */
  hasConflict: z.boolean(),
});
export type ReassignedJob = z.infer<typeof ReassignedJob>;

export const jobsOwnWork = {
  jobs: z.array(DriverJob),
  reassignedJobs: z.array(ReassignedJob).optional(),
};

export const jobsApi = {
  list: {
    method: "GET",
    path: "/jobs",
    summary: "The jobs that a firm owns or carries, or a driver's own, by the window's start",
    query: JobsQuery,
    answer: pageOf(JobSummary),
  },
  get: {
    method: "GET",
    path: "/jobs/:id",
    summary: "One job",
    params: IdParams,
    answer: Job,
  },
  create: {
    method: "POST",
    path: "/jobs",
    summary: "Create a job. With a driver and a vehicle it is scheduled",
    body: NewJob,
    answer: Job,
  },
  edit: {
    method: "PATCH",
    path: "/jobs/:id",
    summary: "Change a job's booking, or its driver, vehicle and plan",
    params: IdParams,
    body: JobEdit,
    answer: Job,
  },
  remove: {
    method: "DELETE",
    path: "/jobs/:id",
    summary: "Delete a draft that was never scheduled or offered",
    params: IdParams,
    answer: Done,
  },
  listChanges: {
    method: "GET",
    path: "/jobs/:id/changes",
    summary: "Each change to a job's booking, carrier and plan, oldest first, on one page",
    params: IdParams,
    since: 2,
    answer: pageOf(JobRevision),
  },
  findPlaces: {
    method: "GET",
    path: "/job-places",
    summary: "Addresses from the firm's earlier jobs, most recently used first",
    query: PlacesQuery,
    answer: pageOf(Place),
  },
  listEvents: {
    method: "GET",
    path: "/job-events",
    summary: "One job's history in order, or the latest events of the jobs that the firm carries",
    query: JobRecordsQuery,
    answer: pageOf(JobHistoryEntry),
  },
  move: {
    method: "POST",
    path: "/job-events",
    summary: "Move a job: take a step, decline it (to draft), undo a step, or cancel it",
    body: NewJobEvent,
    fieldsSince: { jobVersion: 2 },
    answer: JobEvent,
  },
  reportSightings: {
    method: "POST",
    path: "/job-sightings",
    summary: "Say which versions of its jobs the driver's device has stored",
    body: JobSightings,
    answer: Done,
  },
} as const satisfies Endpoints;
