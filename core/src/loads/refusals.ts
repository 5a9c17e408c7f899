import type { RefusalEntries } from "../refusal-entry";

export const loadRefusals = {
  load_not_due: { status: 409, reason: "A load is checked at the pickup" },
  load_already_approved: {
    status: 409,
    reason:
      "This load is already approved, with the same vehicle, trailers, weight and dangerous goods",
  },
  load_photo_needed: { status: 409, reason: "Add at least one photo of the load" },
  load_new_photo_needed: { status: 409, reason: "A new attempt needs a new photo of the load" },
  load_photo_limit: {
    status: 400,
    reason: (most: number) => `A load check takes at most ${most} photos`,
  },
  load_not_waiting: { status: 409, reason: "No load check is waiting for a decision" },
  load_already_decided: {
    status: 409,
    reason: (outcome: string) => `This load check was already ${outcome}`,
  },
  load_check_replaced: {
    status: 409,
    reason: "The driver has sent a newer check. Look at that one",
  },
  load_reason_to_reject: { status: 400, reason: "Give the driver a reason for the rejection" },
  load_reason_to_approve: { status: 400, reason: "Give a reason for approving with a failed item" },
  load_code_misses_failure: {
    status: 409,
    reason:
      "The office found a failed item that the code did not cover, so it must decide this load",
  },
  load_own_authority: { status: 403, reason: "You cannot pre-authorise your own load" },
  load_authority_unscheduled: {
    status: 409,
    reason: "Schedule the job before pre-authorising its load",
  },
  load_not_in_review: { status: 409, reason: "These photos are not waiting for a review" },
  load_partner_decides: { status: 403, reason: "The firm that carries this job decides its load" },
} satisfies RefusalEntries;
