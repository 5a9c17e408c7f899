import type { Proof } from "@tjd/core/contracts/deliveries";
import { FAILURE_PHRASES } from "@tjd/core/deliveries/outcomes";
import { checkProofBooking } from "@tjd/core/deliveries/rules";
import { settlerOf } from "@tjd/core/jobs/rights";
import { STATUS_PHRASES } from "@tjd/core/jobs/states";
import type { Cause, Ending, TrueAlert } from "../alerts/causes";
import { doneWith } from "../jobs/alert-causes";
import { JOB, type JobFacts } from "../jobs/alert-queries";
import { forCarrier, forOwner, jobTitle } from "../jobs/alerts";
import { latestFailure, proofsBy } from "./queries";

function conflictAlerts(job: JobFacts, proof: Proof): TrueAlert[] {
  const isAnothers = !proof.enteredByOffice && job.driverId !== proof.byUserId;
  const state = STATUS_PHRASES[job.status] + (isAnothers ? " and no longer theirs" : "");
  const changed = checkProofBooking(proof.consignment, job);
  const alert = {
    occasion: proof.id,
    occurredAt: Date.parse(proof.at),
    message: `${proof.byName} recorded a delivery of ${jobTitle(job)}, which is ${state}. ${changed ? `${changed.reason}. ` : ""}Accept it as delivered, or keep the job as it is.`,
  };
  return settlerOf(proof, job) === job.assigneeOrgId
    ? [forCarrier(job, alert)]
    : forOwner(job, alert);
}

export const proofInConflict: Cause<"job_conflict", JobFacts> = {
  kind: "job_conflict",
  subject: JOB,
  async find(job, { db }) {
    const proofs = job.hasConflict ? await proofsBy(db, "jobId", job.id) : [];
    const unsettled = proofs.filter(({ state }) => state === "conflict");
    return {
      alerts: unsettled.flatMap((proof) => conflictAlerts(job, proof)),
      otherwise({ occasion: proofId }) {
        if (unsettled.some(({ id }) => id === proofId)) return "Now for the other firm to settle";
        return proofId === job.proofId ? "Accepted as delivered" : "Kept as is";
      },
    };
  },
};

export const deliveryFailed: Cause<"delivery_failed", JobFacts> = {
  kind: "delivery_failed",
  subject: JOB,
  async find(job, { db }) {
    const failure = job.deliveryProblem === "not_delivered" && (await latestFailure(db, job.id));
    if (!failure) {
      const answer =
        job.status === "loaded" ? "Its departure was undone" : "New window or drop set";
      return { alerts: [], otherwise: (alert) => doneWith(job, alert) ?? answer };
    }
    const alert = {
      occasion: failure.id,
      occurredAt: failure.at,
      message: `${jobTitle(job)} could not be delivered: ${FAILURE_PHRASES[failure.reason]}. Set a new window, change the drop or cancel it.`,
    };
    return {
      alerts: [forCarrier(job, alert), ...forOwner(job, alert)],
      otherwise: "A later attempt failed too",
    };
  },
};

export const exceptionReplaced: Ending<JobFacts> = {
  kind: "delivery_exception",
  subject: JOB,
  // Release 0.1.0 named no proof, so its alerts stay until they are acknowledged.
  resolution: ({ proofId }, { occasion }) =>
    occasion === proofId || occasion === "" ? null : "Replaced by another proof",
};
