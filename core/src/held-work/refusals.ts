import type { RefusalEntries } from "../refusal-entry";

export const heldWorkRefusals = {
  held_record_decided: {
    status: 409,
    reason: "Someone has already decided some of this the other way. Check the list again",
  },
  earlier_record_held: {
    status: 409,
    reason: "Decide the earlier record of this shift or job first",
  },
  work_still_held: {
    status: 409,
    reason: "Accept or set aside this driver's records under Held work first",
  },
} satisfies RefusalEntries;
