import type { NewProof, Proof } from "@tjd/core/contracts/deliveries";
import { iso } from "@tjd/core/time/iso";
import type { Person } from "../testing/person";

/** A request for an unsigned proof with no photos, made at `now`. */
export function proofRequest(
  job: { id: string },
  now: number,
  details?: Partial<NewProof>,
): NewProof {
  return { jobId: job.id, receiverName: "Rita Receiver", at: iso(now), ...details };
}

/** Completes a job that is at its drop. */
export function deliverJob(
  driver: Person,
  job: { id: string },
  details?: Partial<NewProof>,
): Promise<Proof> {
  return driver.post("/proofs-of-delivery", proofRequest(job, driver.site.now(), details));
}

export function settleProof(
  dispatcher: Person,
  proof: { id: string },
  accept: boolean,
): Promise<Proof> {
  return dispatcher.post(`/proofs-of-delivery/${proof.id}/settlement`, {
    accept,
    reason: "Rang the receiver",
  });
}
