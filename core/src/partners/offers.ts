import { checkUnfinished } from "../jobs/moves";
import type { JobParties } from "../jobs/rights";
import { hasReached, isFinished, isOnBoard, type JobStatus } from "../jobs/states";
import { refuse, type Refusal } from "../refusals";

/** "returned" is an accepted job that went back to its owner before it was loaded. */
export const OFFER_ANSWERS = ["accepted", "declined", "withdrawn", "returned"] as const;
export const OFFER_STATUSES = ["offered", ...OFFER_ANSWERS] as const;
export type OfferAnswer = (typeof OFFER_ANSWERS)[number];
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** What an entry in an offer's history records. "resumed" undoes a return: the freight was loaded. */
export const OFFER_EVENT_KINDS = [...OFFER_STATUSES, "note_changed", "resumed"] as const;
export type OfferEventKind = (typeof OFFER_EVENT_KINDS)[number];

interface OfferParties {
  fromOrgId: string;
  toOrgId: string;
  status: OfferStatus;
}

export function isSubcontracted(job: Pick<JobParties, "ownerOrgId" | "assigneeOrgId">): boolean {
  return job.ownerOrgId !== job.assigneeOrgId;
}

export function isLive(status: OfferStatus): boolean {
  return status === "offered" || status === "accepted";
}

/** Only its owner offers a job, as a draft, and to one partner at a time. */
export function checkOffering(
  job: JobParties & { offered?: boolean },
  orgId: string,
): Refusal | null {
  if (job.ownerOrgId !== orgId) return refuse("job_not_passed_on");
  if (isFinished(job.status)) return checkUnfinished(job.status);
  if (isSubcontracted(job)) return refuse("job_with_partner");
  if (job.offered) return refuse("job_on_offer");
  return job.status === "draft" ? null : refuse("job_not_draft");
}

/** A job goes back to its owner only before loading. Loaded freight runs to the end. */
export function checkReturn(status: JobStatus): Refusal | null {
  return isOnBoard(status) ? refuse("too_late_to_hand_back") : checkUnfinished(status);
}

/** The owner withdraws, and the partner does the rest. The first answer wins. */
export function checkOfferAnswer(
  offer: OfferParties,
  jobStatus: JobStatus,
  orgId: string,
  to: OfferAnswer,
): Refusal | null {
  if (to === "withdrawn" && orgId !== offer.fromOrgId) return refuse("job_owner_only");
  if (to !== "withdrawn" && orgId !== offer.toOrgId) return refuse("offer_not_yours_to_answer");
  if (to === "returned" && offer.status === "accepted") return checkReturn(jobStatus);
  if (offer.status !== "offered") return refuse("offer_answered", offer.status);
  return to === "returned" ? refuse("offer_not_accepted") : null;
}

/** The note that stood when the partner accepted, whatever the owner has written since. */
export function acceptedNote(
  history: readonly { kind: OfferEventKind; text: string }[],
): string | undefined {
  let note: string | undefined;
  for (const { kind, text } of history) {
    if (kind === "accepted") return note;
    if (kind === "offered" || kind === "note_changed") note = text;
  }
  return undefined;
}

/** The owner learns where a partner's truck is only from the pickup until the job ends. */
export function sharesPosition(status: JobStatus): boolean {
  return hasReached(status, "at_pickup") && !isFinished(status);
}
