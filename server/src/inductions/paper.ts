import type { InductionRecord, PaperInduction } from "@tjd/core/contracts/inductions";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { dateIn, instantAt, plusMonths } from "@tjd/core/time/calendar";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { findUser } from "../accounts/queries";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { attachFiles } from "../media/attachments";
import { RECORD_SUBJECT } from "./attempts";
import { insertFiles, insertRecord } from "./queries";
import { findRecord } from "./record-queries";
import { decide } from "./reviews";
import { findVersion, versionOfPaper } from "./template-queries";

export async function enterFromPaper(
  write: Write,
  request: z.output<typeof PaperInduction>,
): Promise<InductionRecord | Refusal> {
  const { db, caller, now } = write;
  const { id = newId(), inductionId, userId, completedOn } = request;
  const current = await findVersion(write, inductionId);
  if (!current) return atField("inductionId", refuse("not_found", "Induction"));
  if (!(await findUser(db, caller.orgId, userId)))
    return atField("userId", refuse("not_found", "Driver"));
  if (completedOn > dateIn(caller.timezone, now))
    return atField("completedOn", refuse("induction_in_future"));
  const approval = await checkCallerMayApprove(write, userId, "comply");
  if (isRefusal(approval)) return approval;
  await lockRow(write, "users", userId);
  const keys = [...new Set(request.uploadKeys)];
  const unknown = await attachFiles(write, keys, { kind: RECORD_SUBJECT, id });
  if (unknown) return unknown;

  // The paper gives only a date. Its last minute puts the record after that day's attempts.
  const completedAt = Math.min(now, instantAt(caller.timezone, completedOn, 24 * 60 - 1));
  const version = await versionOfPaper(db, current, completedAt);
  await insertRecord(db, {
    id,
    orgId: caller.orgId,
    inductionId,
    inductionVersion: version.version,
    userId,
    answers: toJson<number[]>([]),
    stage: "pending",
    reason: "",
    completedAt,
    expiresAt: plusMonths(completedOn, version.validMonths),
    enteredByOffice: 1,
    ...receiptOf(write, completedAt),
  });
  await insertFiles(
    db,
    id,
    keys.map((key) => ({ key, slotId: "", status: "accepted", reason: "" })),
  );
  return decide(write, (await findRecord(write, id))!, {
    ...approval,
    stage: "approved",
    reason: "",
  });
}
