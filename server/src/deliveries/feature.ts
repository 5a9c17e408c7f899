import { deliveriesApi } from "@tjd/core/contracts/deliveries";
import { refuse } from "@tjd/core/refusals";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { listForJob } from "../jobs/access";
import { fileReader } from "../media/access";
import { refusedWording } from "../refused-records/wording";
import { mayRead } from "./access";
import { settleConflict } from "./conflicts";
import { recordFailure } from "./failures";
import { addProofNote } from "./notes";
import { fileKeysOf, recordProof } from "./proofs";
import { listFailures, listProofs, proofsBy } from "./queries";
import { failureWording } from "./refused-wording";

export const deliveries: Feature = {
  routes: [
    writeRoute(deliveriesApi.submitProof, {
      access: ["drive", "dispatch"],
      evidence: (proof) => ({
        kind: "proof_of_delivery",
        at: proof.at,
        jobId: proof.jobId,
        fileKeys: fileKeysOf(proof),
      }),
      keepsOwnEvidence: ["proof_set_aside"],
      handle: (write, { body }) => recordProof(write, body),
    }),
    route(deliveriesApi.listProofs, {
      access: "signedIn",
      handle: (read, { query }) =>
        listForJob(read, query.jobId, (job) => listProofs(read, job, query)),
    }),
    route(deliveriesApi.getProof, {
      access: "signedIn",
      handle: async (read, { params }) =>
        (await mayRead(read, "proofs", params.id))
          ? (await proofsBy(read.db, "id", params.id))[0]
          : refuse("not_found", "Proof of delivery"),
    }),
    writeRoute(deliveriesApi.addNote, {
      access: ["dispatch"],
      handle: (write, { params, body }) => addProofNote(write, params.id, body),
    }),
    writeRoute(deliveriesApi.settleConflict, {
      access: ["dispatch"],
      handle: (write, { params, body }) => settleConflict(write, params.id, body),
    }),
    writeRoute(deliveriesApi.reportFailure, {
      access: ["drive", "dispatch"],
      evidence: ({ at, jobId, photoKeys }) => ({
        kind: "failed_delivery",
        at,
        jobId,
        fileKeys: photoKeys,
      }),
      handle: (write, { body }) => recordFailure(write, body),
    }),
    route(deliveriesApi.listFailures, {
      access: "signedIn",
      handle: (read, { query }) =>
        listForJob(read, query.jobId, (job) => listFailures(read, job, query)),
    }),
  ],
  hooks: [
    refusedWording.register(failureWording),
    fileReader("proof", (read, id) => mayRead(read, "proofs", id)),
    fileReader("failed_delivery", (read, id) => mayRead(read, "failedDeliveries", id)),
  ],
};
