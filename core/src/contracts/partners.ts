import { z } from "zod";
import { parseCode } from "../fields/identifiers";
import { LINK_ANSWERS, LINK_STATUSES } from "../partners/links";
import { OFFER_ANSWERS, OFFER_STATUSES } from "../partners/offers";
import { Id, IsoTime, Note, PageQuery, parsedBy, Version } from "./common";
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
});
export type JobOffer = z.infer<typeof JobOffer>;

export const NewJobOffer = z.object({
  id: Id.optional(),
  jobId: Id,
  toOrgId: Id,
  note: Note.default(""),
});
export type NewJobOffer = z.input<typeof NewJobOffer>;

export const JobOfferPatch = z
  .object({
    status: z.enum(OFFER_ANSWERS),
    /** Needed to hand a job back. */
    reason: Note,
    /** The job's version that the partner read, so that nobody accepts a change unawares. */
    jobVersion: Version,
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
