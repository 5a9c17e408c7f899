import type { RefusalEntries } from "../refusal-entry";

export const inductionRefusals = {
  induction_unanswered: {
    status: 400,
    reason: (questions: number) => `Choose one answer for each of the ${questions} questions`,
  },
  induction_slot_empty: {
    status: 400,
    reason: (slot: string) => `Add a photo or PDF for "${slot}"`,
  },
  induction_slot_full: {
    status: 400,
    reason: (slot: string, most: number) => `"${slot}" takes at most ${most} files`,
  },
  induction_slot_unknown: { status: 400, reason: "A file has no upload slot in this induction" },
  induction_file_repeated: { status: 400, reason: "The same file is listed twice" },
  induction_slot_closed: { status: 409, reason: "No file in this slot is waiting to be replaced" },
  induction_failed: { status: 409, reason: "An attempt below 80% cannot be approved" },
  induction_decided: { status: 409, reason: "This attempt is not waiting for review" },
  induction_file_rejected: {
    status: 400,
    reason: "An attempt with a rejected file cannot be approved",
  },
  induction_outdated: {
    status: 409,
    reason: "This attempt is on a version that must be done again, so it can no longer count",
  },
  induction_not_approved: { status: 409, reason: "Only an approved induction can be withdrawn" },
  induction_empty: {
    status: 400,
    reason: "Add a page to read, a question or an upload before you publish",
  },
  induction_in_future: { status: 400, reason: "The date cannot be in the future" },
} satisfies RefusalEntries;
