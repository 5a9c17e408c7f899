import { can } from "@tjd/core/access/roles";
import type { RefusalAnswer } from "@tjd/core/contracts/common";
import { newId } from "../db/ids";
import type { Row } from "../db/schema";
import { toJson } from "../db/table";
import type { Caller, Read, Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import type { Evidence } from "../http/route";
import type { FileAccess } from "../media/access";
import { attachOwnFiles } from "../media/attachments";
import { findRefusedRecord, insertRefusedRecord } from "./queries";

/** The transition was refused, but what the driver recorded is kept with its files. */
export async function keepRefusedRecord(
  write: Write,
  evidence: Evidence,
  request: Record<string, unknown>,
  { code, reason }: RefusalAnswer,
): Promise<void> {
  const at = evidence.at ?? write.now;
  const subject = { kind: "refused_record", id: newId() };
  const fileKeys = await attachOwnFiles(write, evidence.fileKeys ?? [], subject);
  await insertRefusedRecord(write.db, {
    ...evidence,
    ...receiptOf(write, at),
    at,
    id: subject.id,
    orgId: write.caller.orgId,
    userId: write.caller.id,
    code,
    reason,
    request: toJson(request),
    fileKeys: toJson(fileKeys),
  });
}

/** Files sent for a job or shift are the office's to see; any others are personal documents. */
export function accessToUnapplied(
  caller: Caller,
  record: Pick<Row<"refusedRecords">, "userId" | "jobId" | "shiftId"> | undefined,
): FileAccess {
  if (!record) return false;
  const isOwn = record.userId === caller.id;
  if (record.jobId ?? record.shiftId) return isOwn || can(caller, "watch");
  return (isOwn || can(caller, "comply")) && "personal";
}

export async function mayReadRefusedFiles({ db, caller }: Read, id: string): Promise<FileAccess> {
  return accessToUnapplied(caller, await findRefusedRecord(db, caller.orgId, id));
}
