import { deliveriesApi } from "@tjd/core/contracts/deliveries";
import type { OwnShift } from "@tjd/core/contracts/shifts";
import {
  exceptionOf,
  type DeliveryException,
  type FailedDeliveryReason,
} from "@tjd/core/deliveries/outcomes";
import { awaitsProof } from "@tjd/core/deliveries/rules";
import { isUnderWay } from "@tjd/core/jobs/states";
import { currentShift } from "@tjd/core/shifts/states";
import { callTo } from "../api/call";
import { defineOperation, type Operation, type Workset } from "../operation";
import { keysOf, type StoredFile } from "../stored-file";
import { jobSubject, withJob, type JobRecord } from "./jobs";

export interface DropRecord extends JobRecord {
  /** Left out with no shift, and by the first release. */
  units?: Pick<OwnShift, "vehicleId" | "trailerIds">;
}

export function unitsIn({ shifts }: Workset): DropRecord["units"] {
  const shift = currentShift(shifts);
  return shift ? { vehicleId: shift.vehicleId, trailerIds: shift.trailerIds } : undefined;
}

interface ProofDetails {
  receiverName: string;
  signature: StoredFile | null;
  photos: StoredFile[];
  itemCount: number | null;
  exception: DeliveryException | null;
  note: string | null;
}

export interface FailureDetails {
  reason: FailedDeliveryReason;
  photos: StoredFile[];
  note: string | null;
}

/** The proof of a job that the driver has lost can only be a conflict. */
function withReassignedProof(workset: Workset, jobId: string): Workset {
  if (!workset.reassignedJobs?.some(({ id }) => id === jobId)) return workset;
  const reassignedJobs = workset.reassignedJobs.map((job) =>
    job.id === jobId ? { ...job, hasConflict: true } : job,
  );
  return { ...workset, reassignedJobs };
}

export const deliver = defineOperation<DropRecord & ProofDetails>({
  name: "delivery.proof.v1",
  request: ({ signature, photos, ...proof }) =>
    callTo(deliveriesApi.submitProof, {
      body: { ...proof, signatureKey: signature?.key ?? null, photoKeys: keysOf(photos) },
    }),
  subject: jobSubject,
  files: ({ signature, photos }) => (signature ? [signature, ...photos] : photos),
  apply: (workset, proof) =>
    withJob(withReassignedProof(workset, proof.jobId), proof.jobId, (job) => {
      if (job.status === "delivered") return null;
      if (!awaitsProof(job)) return { hasConflict: true };
      const deliveryProblem = exceptionOf(proof, job.expectedItemCount);
      return { status: "delivered", finishedAt: proof.at, deliveryProblem };
    }),
  isSettled: async (api, { id }) =>
    (await api.call(deliveriesApi.getProof, { params: { id } })).state !== "conflict",
});

export const failDelivery = defineOperation<DropRecord & FailureDetails>({
  name: "delivery.failure.v1",
  request: ({ photos, ...failure }) =>
    callTo(deliveriesApi.reportFailure, { body: { ...failure, photoKeys: keysOf(photos) } }),
  subject: jobSubject,
  files: ({ photos }) => photos,
  apply: (workset, { jobId, at }) =>
    withJob(workset, jobId, (job) =>
      isUnderWay(job.status) ? { deliveryProblem: "not_delivered", failedAt: at } : null,
    ),
});

export const operations: Operation[] = [deliver, failDelivery];
