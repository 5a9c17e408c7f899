import type { RefusalEntries } from "../refusal-entry";

export const readBackRefusals = {
  request_number_wrong: {
    status: 400,
    reason: "That is not this driver's request number. Ask them to read it again",
  },
  code_already_used: { status: 409, reason: "The code for this request has been used" },
  code_not_issued: {
    status: 409,
    reason: "No approver issued this code. The office has been told",
  },
} satisfies RefusalEntries;
