import type { InductionRecord, InductionWithdrawal } from "@tjd/core/contracts/inductions";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import type { Db } from "../db/schema";
import type { Write } from "../http/context";
import { overtakeEarlier, reviveAttempts, updateRecord } from "./queries";
import { decide, lockRecord } from "./reviews";

/** Leaves the driver's other attempts as they would be had this one never been approved. */
async function recountOthers(db: Db, withdrawn: InductionRecord): Promise<void> {
  const overtaken: string[] = [];
  for (const attempt of await reviveAttempts(db, withdrawn)) {
    if (attempt.stage === "approved" && !overtaken.includes(attempt.id))
      overtaken.push(...(await overtakeEarlier(db, attempt)));
  }
}

export async function withdrawApproval(
  write: Write,
  { recordId, reason }: z.output<typeof InductionWithdrawal>,
): Promise<InductionRecord | Refusal> {
  const record = await lockRecord(write, recordId);
  if (!record) return refuse("not_found", "Attempt");
  if (record.stage !== "approved") return refuse("induction_not_approved");
  const approval = await checkCallerMayApprove(write, record.userId, "comply");
  if (isRefusal(approval)) return approval;

  await updateRecord(write.db, recordId, { overtaken: 1 });
  const withdrawn = await decide(write, record, { ...approval, stage: "withdrawn", reason });
  await recountOthers(write.db, withdrawn);
  return withdrawn;
}
