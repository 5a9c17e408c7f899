import { checkMove, checkUnfinished, type MovingJob } from "../jobs/moves";
import { checkCarrier, type JobRights } from "../jobs/rights";
import { isRetry, isUnderWay, type AttemptedJob, type JobStatus } from "../jobs/states";
import { refuse, type Refusal } from "../refusals";
import {
  stands,
  type DeliveryException,
  type FailedDeliveryReason,
  type ProofState,
} from "./outcomes";

/** A phone that has not heard of a replan is still at the drop, and sends no second arrival. */
export function awaitsProof(job: AttemptedJob): boolean {
  return job.status === "at_drop" || isRetry(job);
}

/** Whether a proof of delivery completes the job. One that does not is still kept. */
export function checkProof(job: MovingJob & AttemptedJob, rights: JobRights): Refusal | null {
  const status = awaitsProof(job) ? "at_drop" : job.status;
  return checkMove({ ...job, status }, { to: "delivered", withProof: true }, rights);
}

/** What a refused proof's record says. A job that its driver lost could not take their approval either. */
export function conflictReason(status: JobStatus, rights: JobRights, refusal: Refusal): string {
  if (rights.drove) return "The job was no longer with this driver";
  return (checkUnfinished(status) ?? refusal).reason;
}

/** What a receiver signs for. A new weight or truck puts the load's approval in question instead. */
const SIGNED_FOR = {
  dropAddress: "the drop",
  loadDesc: "the load",
  expectedItemCount: "the item count",
};
export type SignedTerm = keyof typeof SIGNED_FOR;
type Signed = Record<SignedTerm, unknown>;

/** Where the job now differs from the booking that a proof's maker had. */
export function termsDisputed(had: Signed, job: Signed): SignedTerm[] {
  return (Object.keys(SIGNED_FOR) as SignedTerm[]).filter((term) => had[term] !== job[term]);
}

export function checkProofBooking(had: Signed, job: Signed): Refusal | null {
  const changes = termsDisputed(had, job).map((term) => SIGNED_FOR[term]);
  return changes.length > 0 ? refuse("proof_booking_changed", changes.join(" and ")) : null;
}

export function checkFailedDelivery(status: JobStatus, rights: JobRights): Refusal | null {
  return (
    checkCarrier(rights) ??
    checkUnfinished(status) ??
    (isUnderWay(status) ? null : refuse("nothing_on_board"))
  );
}

interface FiledProof {
  state: ProofState;
  enteredByOffice: boolean;
}

/** One of a job's proofs counts. Only a paper one gives way, and only to a driver's own. */
export function checkSettlement(
  proof: FiledProof,
  jobProofs: readonly FiledProof[],
  accept: boolean,
): Refusal | null {
  if (proof.state !== "conflict") return refuse("conflict_settled");
  const standing = jobProofs.find(stands);
  const isFree = !standing || (standing.enteredByOffice && !proof.enteredByOffice);
  return accept && !isFree ? refuse("job_delivered") : null;
}

type Note = string | null | undefined;

export function exceptionNoteProblem(
  exception: DeliveryException | null | undefined,
  note: Note,
): string | undefined {
  return exception && !note?.trim() ? "Say what was short, damaged or refused" : undefined;
}

export function failureNoteProblem(reason: FailedDeliveryReason, note: Note): string | undefined {
  return reason === "other" && !note?.trim() ? "Say what happened" : undefined;
}
