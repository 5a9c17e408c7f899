import type { Right } from "@tjd/core/access/roles";
import { checkApprover } from "@tjd/core/access/self-approval";
import type { Refusal } from "@tjd/core/refusals";
import type { Read } from "../http/context";
import { someoneElseHolds } from "./queries";

/** Whether the caller may approve a record of `ownerId`'s, and whether it then reads "self-approved". */
export async function checkCallerMayApprove(
  read: Read,
  ownerId: string,
  right: Right,
): Promise<{ selfApproved: boolean } | Refusal> {
  const approverId = read.caller.id;
  const someoneElseMayApprove = approverId !== ownerId || (await someoneElseHolds(read, right));
  return checkApprover({ approverId, ownerId, someoneElseMayApprove });
}
