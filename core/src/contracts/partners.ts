import { z } from "zod";
import { parseCode } from "../fields/identifiers";
import { LINK_ANSWERS, LINK_STATUSES } from "../partners/links";
import { OFFER_ANSWERS, OFFER_EVENT_KINDS, OFFER_STATUSES } from "../partners/offers";
import { Id, IdParams, IsoTime, Note, pageOf, PageQuery, parsedBy, Version } from "./common";
import type { Endpoints } from "./endpoint";
import { Job } from "./jobs";

/** All that one firm learns of another from a link. */
const Partner = z.object({ id: z.string(), name: z.string(), abn: z.string() });

const between = { id: z.string(), fromOrgId: z.string(), toOrgId: z.string(), partner: Partner };

export const PartnerLink = z.object({
  ...between,
  status: z.enum(LINK_STATUSES),
  createdAt: IsoTime,
  changedAt: IsoTime,
});
export type PartnerLink = z.infer<typeof PartnerLink>;

export const NewPartnerLink = z.object({ id: Id.optional(), code: parsedBy(parseCode) });
export type NewPartnerLink = z.input<typeof NewPartnerLink>;

export const PartnerLinkPatch = z.object({ status: z.enum(LINK_ANSWERS) });

export const PartnerLinkQuery = PageQuery.extend({ status: z.enum(LINK_STATUSES).optional() });

/** Enough to decide on. The site contacts come with the job itself, once it is accepted. */
export const OfferedJob = Job.pick({
  number: true,
  version: true,
  status: true,
  customer: true,
  pickup: true,
  drop: true,
  timezone: true,
  windowStart: true,
  windowEnd: true,
  pickupBy: true,
  deliverFrom: true,
  loadDesc: true,
  weightKg: true,
  expectedItemCount: true,
  dangerousGoods: true,
});
export type OfferedJob = z.infer<typeof OfferedJob>;

/** One entry in an offer's history. Entries are only ever added. */
export const OfferEvent = z.object({
  id: z.string(),
  kind: z.enum(OFFER_EVENT_KINDS),
  at: IsoTime,
  /** Both are null when it followed from a driver's record, and nobody chose it. */
  byName: z.string().nullable(),
  byFirmName: z.string().nullable(),
  /** The note or the reason that went with it. */
  text: z.string(),
});
export type OfferEvent = z.infer<typeof OfferEvent>;

export const JobOffer = z.object({
  ...between,
  jobId: z.string(),
  status: z.enum(OFFER_STATUSES),
  /** The owner's note to the partner. */
  note: z.string(),
  /** Why it was declined, withdrawn or returned. */
  reason: z.string(),
  createdAt: IsoTime,
  changedAt: IsoTime,
  /** As it is now, or as it was when the offer ended. */
  job: OfferedJob,
  /** Oldest first. */
  history: z.array(OfferEvent),
});
export type JobOffer = z.infer<typeof JobOffer>;

export const NewJobOffer = z.object({
  id: Id.optional(),
  jobId: Id,
  toOrgId: Id,
  note: Note.default(""),
});

export const JobOfferPatch = z
  .object({
    status: z.enum(OFFER_ANSWERS),
    /** Needed to hand a job back. */
    reason: Note,
    /** The job's version that the partner read, so that nobody accepts a change unawares. */
    jobVersion: Version,
    /** The same for the owner's note: the text that the partner read. */
    seenNote: Note,
    note: Note,
  })
  .partial()
  .refine(
    ({ status, note }) => (status === undefined) !== (note === undefined),
    "Give either a status or a note",
  );
export type JobOfferPatch = z.input<typeof JobOfferPatch>;

export const JobOfferQuery = PageQuery.extend({
  direction: z.enum(["received", "sent"]).optional(),
  status: z.enum(OFFER_STATUSES).optional(),
  jobId: Id.optional(),
});

export const JobPosition = z.object({
  /** Null before the pickup, after the job, and while the truck has sent nothing since the pickup. */
  position: z.object({ at: IsoTime, lat: z.number(), lng: z.number() }).nullable(),
});
export type JobPosition = z.infer<typeof JobPosition>;

export const partnersApi = {
  listLinks: {
    method: "GET",
    path: "/partner-links",
    summary: "The firm's links and requests, newest first; for a dispatcher, the active links",
    query: PartnerLinkQuery,
    answer: pageOf(PartnerLink),
  },
  requestLink: {
    method: "POST",
    path: "/partner-links",
    summary: "Ask the organisation with this code for a link",
    body: NewPartnerLink,
    answer: PartnerLink,
  },
  editLink: {
    method: "PATCH",
    path: "/partner-links/:id",
    summary: "Accept or reject a request, or revoke a link, which returns its unloaded jobs",
    params: IdParams,
    body: PartnerLinkPatch,
    answer: PartnerLink,
  },
  listOffers: {
    method: "GET",
    path: "/job-offers",
    summary: "The offers that the firm has made and received, newest first",
    query: JobOfferQuery,
    answer: pageOf(JobOffer),
  },
  getOffer: {
    method: "GET",
    path: "/job-offers/:id",
    summary: "One offer",
    params: IdParams,
    answer: JobOffer,
  },
  offer: {
    method: "POST",
    path: "/job-offers",
    summary: "Offer a draft job to a linked firm",
    body: NewJobOffer,
    answer: JobOffer,
  },
  editOffer: {
    method: "PATCH",
    path: "/job-offers/:id",
    summary: "Accept, decline or withdraw an offer, hand its job back, or change its note",
    params: IdParams,
    body: JobOfferPatch,
    fieldsSince: { seenNote: 2 },
    answer: JobOffer,
  },
  jobPosition: {
    method: "GET",
    path: "/jobs/:id/position",
    summary: "Where a job's truck last was, from the pickup until the job ends",
    params: IdParams,
    answer: JobPosition,
  },
} as const satisfies Endpoints;
