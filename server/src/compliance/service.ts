import { can } from "@tjd/core/access/roles";
import { checkItem } from "@tjd/core/compliance/item-rules";
import { documentName } from "@tjd/core/compliance/kinds";
import type {
  ComplianceItem,
  ComplianceItemPatch,
  HeldDocument,
  NewComplianceItem,
  RenewalDecision,
} from "@tjd/core/contracts/compliance";
import { atField, checkVersion, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { someoneElseHolds } from "../accounts/queries";
import { raiseAlert } from "../alerts/raise";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import type { RowChange } from "../db/schema";
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { attachFiles } from "../media/attachments";
import { documentsOf, findItem, insertItem, subjectExists, updateItem } from "./queries";

export const ITEM_SUBJECT = "compliance_item";
const NO_DATE = "9999-12-31";

type Outcome = Promise<ComplianceItem | Refusal>;

async function save(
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

async function lockItem(write: Write, id: string): Outcome {
  await lockRow(write, "complianceItems", id);
  return (await findItem(write, id)) ?? refuse("not_found", "Register item");
}

function archive(write: Write, item: ComplianceItem, reason: string): Promise<ComplianceItem> {
  return save(write, "archived", item, { status: "archived", reason });
}

/** A driver holds one licence, so a new one takes the place of those that end no later. */
async function replaceOlderLicences(write: Write, licence: ComplianceItem): Promise<void> {
  if (licence.kind !== "licence") return;
  for (const { id, kind, status, expiresAt } of await documentsOf(write.db, [licence.subjectId])) {
    const isOlder =
      id !== licence.id &&
      kind === "licence" &&
      status === "current" &&
      expiresAt! <= licence.expiresAt!;
    if (isOlder) await archive(write, (await findItem(write, id))!, "Replaced by a newer licence");
  }
}

const isPersonalLicence = ({
  kind,
  subjectType,
}: Pick<HeldDocument, "kind" | "subjectType">): boolean =>
  subjectType === "user" && (kind === "licence" || kind === "dangerous_goods");

/** The office enters anything; a driver submits their own licence, which then waits for review. */
export async function addItem(write: Write, request: z.output<typeof NewComplianceItem>): Outcome {
  const { caller, now } = write;
  const {
    id = newId(),
    submittedAt = now,
    fileKeys = [],
    expiresAt = null,
    dueOdometerKm = null,
    ...details
  } = request;
  const subjectId = request.subjectId ?? caller.orgId;
  const isOwnLicence = isPersonalLicence(request) && subjectId === caller.id;
  if (!isOwnLicence && !can(caller, "comply")) return refuse("not_allowed");
  const invalid = checkItem({ ...request, expiresAt, dueOdometerKm });
  if (invalid) return invalid;
  if (!(await subjectExists(write, request.subjectType, subjectId))) {
    return atField(
      "subjectId",
      refuse("not_found", request.subjectType === "vehicle" ? "Vehicle" : "Person"),
    );
  }
  const needsReview =
    isOwnLicence && (!can(caller, "comply") || (await someoneElseHolds(write, "comply")));
  if (needsReview && fileKeys.length === 0)
    return atField("fileKeys", refuse("licence_photo_required"));
  const unknown = await attachFiles(write, fileKeys, { kind: ITEM_SUBJECT, id });
  if (unknown) return unknown;

  await insertItem(write.db, {
    title: "",
    number: "",
    ...details,
    id,
    orgId: caller.orgId,
    subjectId,
    expiresAt,
    dueOdometerKm,
    sortDate: expiresAt ?? NO_DATE,
    fileKeys: toJson(fileKeys),
    status: needsReview ? "pending" : "current",
    selfApproved: toFlag(isOwnLicence && !needsReview),
    createdAt: submittedAt,
  });
  const item = (await findItem(write, id))!;
  await audit(write, {
    action: needsReview ? "submitted" : "created",
    subjectKind: ITEM_SUBJECT,
    subjectId: id,
    after: item,
  });
  if (!needsReview) await replaceOlderLicences(write, item);
  return item;
}

export async function changeItem(
  write: Write,
  id: string,
  { version, ...patch }: z.output<typeof ComplianceItemPatch>,
): Outcome {
  const before = await lockItem(write, id);
  if (isRefusal(before)) return before;
  if (before.status !== "current") return refuse("document_not_current");
  const wanted = { ...before, ...patch };
  const invalid = checkVersion(version, before) ?? checkItem(wanted);
  if (invalid) return invalid;
  const approval = isPersonalLicence(before)
    ? await checkCallerMayApprove(write, before.subjectId, "comply")
    : { selfApproved: false };
  if (isRefusal(approval)) return approval;
  const unknown = await attachFiles(write, wanted.fileKeys, { kind: ITEM_SUBJECT, id });
  if (unknown) return unknown;

  return save(write, "changed", before, {
    ...patch,
    sortDate: wanted.expiresAt ?? NO_DATE,
    fileKeys: toJson(wanted.fileKeys),
    selfApproved: toFlag(approval.selfApproved),
  });
}

export async function deleteItem(write: Write, id: string, reason: string): Outcome {
  const item = await lockItem(write, id);
  if (isRefusal(item)) return item;
  if (item.status !== "current") return refuse("document_not_current");
  return reason ? archive(write, item, reason) : atField("reason", refuse("reason_required"));
}

export async function decideRenewal(
  write: Write,
  { itemId, accepted, reason }: z.output<typeof RenewalDecision>,
): Outcome {
  const renewal = await lockItem(write, itemId);
  if (isRefusal(renewal)) return renewal;
  if (renewal.status !== "pending") return refuse("renewal_decided");
  if (!accepted && !reason) return atField("reason", refuse("reason_required"));
  const approval = await checkCallerMayApprove(write, renewal.subjectId, "comply");
  if (isRefusal(approval)) return approval;

  const action = accepted ? "accepted" : "rejected";
  const item = await save(write, action, renewal, {
    status: accepted ? "current" : "rejected",
    reason,
    selfApproved: toFlag(approval.selfApproved),
  });
  if (accepted) await replaceOlderLicences(write, item);
  await raiseAlert(write, {
    orgId: item.orgId,
    kind: "review_decided",
    refId: itemId,
    audience: "driver",
    driverId: item.subjectId,
    message: `${documentName(item)} renewal ${action}${reason && `: ${reason}`}`,
    detail: { subject: "licence", outcome: accepted ? "approved" : "rejected" },
  });
  return item;
}
