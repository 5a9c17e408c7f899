import type { RefusalEntries } from "../refusal-entry";

export const readBackRefusals = {
  request_number_wrong: {
    status: 400,
    reason: "That is not this driver's request number. Ask them to read it again",
  },
  code_already_used: { status: 409, reason: "The code for this request has been used" },
  code_check_settled: {
    status: 409,
    reason: (how: string) => `No code can be issued, as it was already ${how}`,
  },
  code_request_changed: {
    status: 409,
    reason: "More has come in about this check. Read it again before you issue a code",
  },
  code_not_in_backup: {
    status: 409,
    reason:
      "The server was restored, and has no record of this code. Ask the office to approve this again",
  },
  code_not_issued: {
    status: 409,
    reason: "No approver issued this code. The office has been told",
  },
} satisfies RefusalEntries;
