import { isPersonalLicence } from "@tjd/core/compliance/kinds";
import type { ComplianceItem } from "@tjd/core/contracts/compliance";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import type { RowChange } from "../db/schema";
import type { Write } from "../http/context";
import { findItem, updateItem } from "./queries";

export const ITEM_SUBJECT = "compliance_item";

export async function saveItem(
  write: Write,
  action: string,
  before: ComplianceItem,
  change: RowChange<"complianceItems">,
): Promise<ComplianceItem> {
  await updateItem(write.db, before.id, change);
  const after = (await findItem(write, before.id))!;
  await audit(write, { action, subjectKind: ITEM_SUBJECT, subjectId: before.id, before, after });
  return after;
}

/** A licence's holder is locked first, so that only one of theirs is ever in force. */
export async function lockItem(write: Write, id: string): Promise<ComplianceItem | Refusal> {
  const item = await findItem(write, id);
  if (!item) return refuse("not_found", "Register item");
  if (isPersonalLicence(item)) await lockRow(write, "users", item.subjectId);
  await lockRow(write, "complianceItems", id);
  return (await findItem(write, id))!;
}
