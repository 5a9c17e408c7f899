import type { RefusalEntries } from "../refusal-entry";

export const partnerRefusals = {
  partner_code_unknown: {
    status: 404,
    reason: "No organisation has this code. Check it with the other firm",
  },
  partner_code_own: { status: 409, reason: "That is your own organisation's code" },
  partner_codes_paused: {
    status: 429,
    reason: (most: number, minutes: number) =>
      `The limit of ${most} partner codes an hour is reached. Try again in ${minutes} min`,
  },
  link_exists: { status: 409, reason: (firm: string) => `You are already linked with ${firm}` },
  link_requested: { status: 409, reason: (firm: string) => `You have already asked ${firm}` },
  link_awaits_you: {
    status: 409,
    reason: (firm: string) => `${firm} has already asked you. Accept their request instead`,
  },
  link_answered: { status: 409, reason: (state: string) => `This link is already ${state}` },
  link_not_yours_to_answer: { status: 403, reason: "Only the firm that was asked can answer" },
  link_not_active: { status: 409, reason: "There is no active link with that organisation" },
  job_on_offer: {
    status: 409,
    reason: "This job is on offer to a partner. Withdraw the offer first",
  },
  job_with_partner: { status: 409, reason: "A partner already carries this job" },
  job_not_passed_on: { status: 403, reason: "A partner's job cannot be passed on to another firm" },
  job_not_draft: { status: 409, reason: "Take the driver off this job before offering it" },
  offer_answered: { status: 409, reason: (state: string) => `This offer was already ${state}` },
  offer_not_yours_to_answer: {
    status: 403,
    reason: "Only the firm that was offered this job can do that",
  },
  offer_not_accepted: { status: 409, reason: "Decline this offer, as it has not been accepted" },
  too_late_to_hand_back: {
    status: 409,
    reason: "The freight is loaded, so the job cannot be handed back. Ring its owner",
  },
} satisfies RefusalEntries;
