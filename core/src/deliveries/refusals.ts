import type { RefusalEntries } from "../refusal-entry";

export const deliveryRefusals = {
  nothing_on_board: { status: 409, reason: "This job has not left the pickup yet" },
  conflict_settled: { status: 409, reason: "This proof of delivery is not waiting for a decision" },
  proof_booking_changed: {
    status: 409,
    reason: (changes: string) => `The office changed ${changes} before this proof arrived`,
  },
  proof_set_aside: { status: 409, reason: "The office has set this proof of delivery aside" },
} satisfies RefusalEntries;
