import { z } from "zod";
import { DELIVERY_EXCEPTIONS, FAILED_DELIVERY_REASONS, PROOF_STATES } from "../deliveries/outcomes";
import { exceptionNoteProblem, failureNoteProblem } from "../deliveries/rules";
import { ITEM_COUNT } from "../jobs/fields";
import { LIMITS } from "../limits";
import {
  Id,
  IdParams,
  Instant,
  IsoTime,
  Name,
  Note,
  numberWithin,
  pageOf,
  positionFields,
  Reason,
  receiptFields,
  recordedPosition,
} from "./common";
import type { Endpoints } from "./endpoint";
import { JobRecordsQuery, madeOnFields, SentJobVersion } from "./jobs";
import { TrailerIds } from "./shifts";

const captureFields = {
  id: Id.optional(),
  jobId: Id,
  jobVersion: SentJobVersion,
  /** What the driver was in. Left out, it is their shift's as the server holds it, or else the job's. */
  units: z.object({ vehicleId: Id, trailerIds: TrailerIds }).optional(),
  photoKeys: z
    .array(Id)
    .max(LIMITS.photosPerRecord, `Add at most ${LIMITS.photosPerRecord} photos`)
    .default([]),
  note: Note.nullish(),
  at: Instant.optional(),
  ...positionFields,
};

function reportAtNote(problem: string | undefined, context: z.RefinementCtx): void {
  if (problem) context.addIssue({ code: "custom", path: ["note"], message: problem });
}

export const NewProof = z
  .object({
    ...captureFields,
    receiverName: Name,
    signatureKey: Id.nullish(),
    itemCount: numberWithin(ITEM_COUNT).nullish(),
    exception: z.enum(DELIVERY_EXCEPTIONS).nullish(),
  })
  .superRefine((proof, context) =>
    reportAtNote(exceptionNoteProblem(proof.exception, proof.note), context),
  );
export type NewProof = z.input<typeof NewProof>;

export const NewFailedDelivery = z
  .object({ ...captureFields, reason: z.enum(FAILED_DELIVERY_REASONS) })
  .superRefine((failure, context) =>
    reportAtNote(failureNoteProblem(failure.reason, failure.note), context),
  );

/** The booking that a record's maker had, and who carried it, under their names of the time. */
export const Consignment = z.object({
  customer: z.string(),
  reference: z.string(),
  pickupAddress: z.string(),
  dropAddress: z.string(),
  loadDesc: z.string(),
  weightKg: z.number(),
  expectedItemCount: z.number().nullable(),
  dangerousGoods: z.boolean(),
  /** Null when the carrier booked it itself. */
  ownerName: z.string().nullable(),
  carrierName: z.string(),
  driverName: z.string().nullable(),
  /** The truck, then its trailers. */
  regos: z.array(z.string()),
});
export type Consignment = z.infer<typeof Consignment>;

const Capture = z.object({
  id: z.string(),
  jobId: z.string(),
  /** The firm of whoever recorded it. */
  orgId: z.string(),
  photoKeys: z.array(z.string()),
  note: z.string(),
  at: IsoTime,
  ...recordedPosition,
  byUserId: z.string(),
  byName: z.string(),
  enteredByOffice: z.boolean(),
  consignment: Consignment,
  ...madeOnFields,
  ...receiptFields,
});

/** A correction, or the decision on a conflict. The proof itself is never changed. */
export const ProofNote = z.object({
  id: z.string(),
  kind: z.enum(["correction", "accepted", "set_aside"]),
  text: z.string(),
  byName: z.string(),
  at: IsoTime,
});
export type ProofNote = z.infer<typeof ProofNote>;

export const Proof = Capture.extend({
  receiverName: z.string(),
  /** Null reads "Not signed". */
  signatureKey: z.string().nullable(),
  /** Null is "not counted", never zero. */
  itemCount: z.number().nullable(),
  exception: z.enum(DELIVERY_EXCEPTIONS).nullable(),
  state: z.enum(PROOF_STATES),
  /** Why it was recorded but not applied to the job. */
  refusedReason: z.string().nullable(),
  notes: z.array(ProofNote),
});
export type Proof = z.infer<typeof Proof>;

export const FailedDelivery = Capture.extend({ reason: z.enum(FAILED_DELIVERY_REASONS) });
export type FailedDelivery = z.infer<typeof FailedDelivery>;

export const NewProofNote = z.object({ id: Id.optional(), text: Reason });
export type NewProofNote = z.input<typeof NewProofNote>;

export const Settlement = z.object({ accept: z.boolean(), reason: Reason });
export type Settlement = z.input<typeof Settlement>;

export const deliveriesApi = {
  submitProof: {
    method: "POST",
    path: "/proofs-of-delivery",
    summary: "Complete a job. A proof that is refused with a 409 is kept as a conflict",
    body: NewProof,
    fieldsSince: { jobVersion: 2, units: 2 },
    answer: Proof,
  },
  listProofs: {
    method: "GET",
    path: "/proofs-of-delivery",
    summary: "One job's proofs of delivery, or those that the firm recorded, newest first",
    query: JobRecordsQuery,
    answer: pageOf(Proof),
  },
  getProof: {
    method: "GET",
    path: "/proofs-of-delivery/:id",
    summary: "One proof of delivery",
    params: IdParams,
    answer: Proof,
  },
  addNote: {
    method: "POST",
    path: "/proofs-of-delivery/:id/notes",
    summary: "Correct a proof of delivery by adding a note",
    params: IdParams,
    body: NewProofNote,
    answer: Proof,
  },
  settleConflict: {
    method: "POST",
    path: "/proofs-of-delivery/:id/settlement",
    summary: "Settle a conflict: accept the job as delivered, or keep it as it is",
    params: IdParams,
    body: Settlement,
    answer: Proof,
  },
  reportFailure: {
    method: "POST",
    path: "/failed-deliveries",
    summary: "Record that a job could not be delivered",
    body: NewFailedDelivery,
    fieldsSince: { jobVersion: 2, units: 2 },
    answer: FailedDelivery,
  },
  listFailures: {
    method: "GET",
    path: "/failed-deliveries",
    summary: "One job's failed deliveries, or those that the firm recorded, newest first",
    query: JobRecordsQuery,
    answer: pageOf(FailedDelivery),
  },
} as const satisfies Endpoints;
