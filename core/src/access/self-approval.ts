import { refuse, type Refusal } from "../refusals";

interface Approval {
  approverId: string;
  /** Whose load, shift, induction, licence or amendment it is. */
  ownerId: string;
  someoneElseMayApprove: boolean;
}

/** Nobody approves their own record while another active person has that right. */
export function checkApprover(approval: Approval): { selfApproved: boolean } | Refusal {
  const selfApproved = approval.approverId === approval.ownerId;
  return selfApproved && approval.someoneElseMayApprove ? refuse("own_approval") : { selfApproved };
}
