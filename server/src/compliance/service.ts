import { can } from "@tjd/core/access/roles";
import { NO_DATE } from "@tjd/core/compliance/expiry";
import { checkItem } from "@tjd/core/compliance/item-rules";
import { documentName, isPersonalLicence } from "@tjd/core/compliance/kinds";
import { checkRenewal } from "@tjd/core/compliance/renewal";
import type {
  ComplianceItem,
  ComplianceItemPatch,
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
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { attachFiles } from "../media/attachments";
import { ITEM_SUBJECT, lockItem, saveItem } from "./changes";
import { findItem, insertItem, othersInForce, subjectExists } from "./queries";

type Outcome = Promise<ComplianceItem | Refusal>;

/** Archives what an item that has come into force takes the place of, whatever their dates. */
async function replaceWith(
  write: Write,
  item: ComplianceItem,
  renewed?: ComplianceItem,
): Promise<void> {
  const isLicence = isPersonalLicence(item);
  const reason = isLicence ? "Replaced by a newer licence" : "Renewed";
  const replaced = isLicence ? await othersInForce(write, item) : renewed ? [renewed] : [];
  for (const old of replaced)
    await saveItem(write, "archived", old, { status: "archived", reason, replacedById: item.id });
}

/** The office enters anything; a driver submits their own licence, which then waits for review. */
export async function addItem(write: Write, request: z.output<typeof NewComplianceItem>): Outcome {
  const { caller, now } = write;
  const {
    id = newId(),
    submittedAt = now,
    fileKeys = [],
    expiresAt = null,
    dueOdometerKm = null,
    replacesId,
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
  if (isPersonalLicence(request)) await lockRow(write, "users", subjectId);
  const renewed = replacesId === undefined ? undefined : await lockItem(write, replacesId);
  if (isRefusal(renewed)) return atField("replacesId", renewed);
  const unrelated = renewed && checkRenewal({ kind: request.kind, subjectId }, renewed);
  if (unrelated) return unrelated;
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
  if (!needsReview) await replaceWith(write, item, renewed);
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

  return saveItem(write, "changed", before, {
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
  if (!reason) return atField("reason", refuse("reason_required"));
  return saveItem(write, "archived", item, { status: "archived", reason });
}

export async function decideRenewal(
  write: Write,
  { itemId, accepted, reason }: z.output<typeof RenewalDecision>,
): Outcome {
  const renewal = await lockItem(write, itemId);
  if (isRefusal(renewal)) return renewal;
  if (renewal.status === "withdrawn") return refuse("renewal_withdrawn");
  if (renewal.status !== "pending") return refuse("renewal_decided");
  if (!accepted && !reason) return atField("reason", refuse("reason_required"));
  const approval = await checkCallerMayApprove(write, renewal.subjectId, "comply");
  if (isRefusal(approval)) return approval;

  const action = accepted ? "accepted" : "rejected";
  const item = await saveItem(write, action, renewal, {
    status: accepted ? "current" : "rejected",
    reason,
    selfApproved: toFlag(approval.selfApproved),
  });
  if (accepted) await replaceWith(write, item);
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
