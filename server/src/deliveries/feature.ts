import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  FailedDelivery,
  NewFailedDelivery,
  NewProof,
  NewProofNote,
  Proof,
  Settlement,
} from "@tjd/core/contracts/deliveries";
import { JobRecordsQuery } from "@tjd/core/contracts/jobs";
import { refuse } from "@tjd/core/refusals";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { listForJob } from "../jobs/access";
import { mayRead } from "./access";
import { settleConflict } from "./conflicts";
import { recordFailure } from "./failures";
import { addProofNote } from "./notes";
import { fileKeysOf, recordProof } from "./proofs";
import { listFailures, listProofs, proofsBy } from "./queries";

export const deliveries: Feature = {
  routes: [
    writeRoute({
      method: "POST",
      url: "/proofs-of-delivery",
      summary: "Complete a job. A proof that is refused with a 409 is kept as a conflict",
      access: ["drive", "dispatch"],
      body: NewProof,
      answer: Proof,
      evidence: (proof) => ({
        kind: "proof_of_delivery",
        at: proof.at,
        jobId: proof.jobId,
        fileKeys: fileKeysOf(proof),
      }),
      handle: (write, { body }) => recordProof(write, body),
    }),
    route({
      method: "GET",
      url: "/proofs-of-delivery",
      summary: "One job's proofs of delivery, or those that the firm recorded, newest first",
      access: "signedIn",
      query: JobRecordsQuery,
      answer: pageOf(Proof),
      handle: (read, { query }) =>
        listForJob(read, query.jobId, (job) => listProofs(read, job, query)),
    }),
    route({
      method: "GET",
      url: "/proofs-of-delivery/:id",
      summary: "One proof of delivery",
      access: "signedIn",
      params: IdParams,
      answer: Proof,
      handle: async (read, { params }) =>
        (await mayRead(read, "proofs", params.id))
          ? (await proofsBy(read.db, "id", params.id))[0]
          : refuse("not_found", "Proof of delivery"),
    }),
    writeRoute({
      method: "POST",
      url: "/proofs-of-delivery/:id/notes",
      summary: "Correct a proof of delivery by adding a note",
      access: ["dispatch"],
      params: IdParams,
      body: NewProofNote,
      answer: Proof,
      handle: (write, { params, body }) => addProofNote(write, params.id, body),
    }),
    writeRoute({
      method: "POST",
      url: "/proofs-of-delivery/:id/settlement",
      summary: "Settle a conflict: accept the job as delivered, or keep it as it is",
      access: ["dispatch"],
      params: IdParams,
      body: Settlement,
      answer: Proof,
      handle: (write, { params, body }) => settleConflict(write, params.id, body),
    }),
    writeRoute({
      method: "POST",
      url: "/failed-deliveries",
      summary: "Record that a job could not be delivered",
      access: ["drive", "dispatch"],
      body: NewFailedDelivery,
      answer: FailedDelivery,
      evidence: ({ at, jobId, photoKeys }) => ({
        kind: "failed_delivery",
        at,
        jobId,
        fileKeys: photoKeys,
      }),
      handle: (write, { body }) => recordFailure(write, body),
    }),
    route({
      method: "GET",
      url: "/failed-deliveries",
      summary: "One job's failed deliveries, or those that the firm recorded, newest first",
      access: "signedIn",
      query: JobRecordsQuery,
      answer: pageOf(FailedDelivery),
      handle: (read, { query }) =>
        listForJob(read, query.jobId, (job) => listFailures(read, job, query)),
    }),
  ],
  fileReaders: {
    proof: (read, id) => mayRead(read, "proofs", id),
    failed_delivery: (read, id) => mayRead(read, "failedDeliveries", id),
  },
};
