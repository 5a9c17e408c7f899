import { can } from "@tjd/core/access/roles";
import { documentName, isPersonalLicence } from "@tjd/core/compliance/kinds";
import type { ComplianceItem, ItemWithdrawal } from "@tjd/core/contracts/compliance";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { formatDate } from "@tjd/core/time/format";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { raiseAlert } from "../alerts/raise";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { lockItem, saveItem } from "./changes";
import {
  itemsReplacedBy,
  licencesButFor,
  othersInForce,
  updateItem,
  type LicenceSpell,
} from "./queries";

export const licenceWithdrawn = hook<[write: Write, spell: LicenceSpell, reason: string]>();

/** A driver may take back what still waits. Anything else could lift a block, so it is an approval. */
async function checkMayWithdraw(
  write: Write,
  item: ComplianceItem,
): Promise<{ selfApproved: boolean } | Refusal> {
  if (item.status === "withdrawn") return refuse("document_not_current");
  if (item.status === "pending") return { selfApproved: false };
  if (item.status === "rejected" || !can(write.caller, "comply")) return refuse("renewal_decided");
  return isPersonalLicence(item)
    ? checkCallerMayApprove(write, item.subjectId, "comply")
    : { selfApproved: false };
}

/** What the mistake replaced comes back, unless a later item has come into force since. */
async function restoreReplaced(write: Write, mistake: ComplianceItem): Promise<void> {
  const [held] = isPersonalLicence(mistake) ? await othersInForce(write, mistake) : [];
  const successorId = mistake.replacedById ?? held?.id;
  for (const old of await itemsReplacedBy(write, mistake)) {
    if (successorId) await updateItem(write.db, old.id, { replacedById: successorId });
    else
      await saveItem(write, "restored", old, { status: "current", reason: "", replacedById: null });
  }
}

export async function withdrawItem(
  write: Write,
  { itemId, reason }: z.output<typeof ItemWithdrawal>,
): Promise<ComplianceItem | Refusal> {
  const before = await lockItem(write, itemId);
  if (isRefusal(before)) return before;
  const approval = await checkMayWithdraw(write, before);
  if (isRefusal(approval)) return approval;

  const item = await saveItem(write, "withdrawn", before, {
    status: "withdrawn",
    reason,
    selfApproved: toFlag(before.selfApproved || approval.selfApproved),
  });
  if (item.kind === "licence" && before.status !== "pending")
    await licenceWithdrawn(write, await licencesButFor(write.db, item), reason);
  await restoreReplaced(write, item);
  if (isPersonalLicence(item) && item.subjectId !== write.caller.id) {
    await raiseAlert(write, {
      orgId: item.orgId,
      kind: "review_decided",
      refId: itemId,
      occasion: "withdrawn",
      audience: "driver",
      driverId: item.subjectId,
      message: `${documentName(item)} to ${formatDate(item.expiresAt!)} was withdrawn: ${reason}`,
      detail: { subject: "licence", outcome: "rejected" },
    });
  }
  return item;
}
