import type { Page } from "@tjd/core/contracts/common";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import type { HeldRecord, HeldRecordQuery } from "@tjd/core/contracts/held-work";
import { GPS_POINTS } from "@tjd/core/held-work/decisions";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import { newId } from "../db/ids";
import { fromJson, toJson } from "../db/table";
import { summariseHeldBatch } from "../gps/batches";
import type { Read, Write } from "../http/context";
import { presentReceipt, receiptOf } from "../http/device-receipt";
import type { SentRequest } from "../http/hold";
import { RefusalError } from "../http/refusal-error";
import type { Evidence } from "../http/route";
import type { FileAccess } from "../media/access";
import { attachFiles } from "../media/attachments";
import { withMissingJobs } from "../refused-records/queries";
import { accessToUnapplied } from "../refused-records/records";
import { wordingOf } from "../refused-records/wording";
import { findHeldRecord, heldPage, insertHeldRecord, sendersById, type HeldRow } from "./queries";

export const HELD_RECORD = "held_record";

export const nameOfRoute = ({ method, path }: Endpoint): string => `${method} ${path}`;

export async function holdRecord(
  write: Write,
  endpoint: Endpoint,
  { kind, jobId, shiftId, at = write.now, fileKeys = [] }: Evidence,
  { params, body }: SentRequest,
): Promise<void> {
  const id = newId();
  const unknownFile = await attachFiles(write, fileKeys, { kind: HELD_RECORD, id });
  // Thrown, so that no receipt stops the device from sending the file and the record again.
  if (unknownFile) throw new RefusalError(unknownFile);
  await insertHeldRecord(write.db, {
    ...receiptOf(write, at),
    id,
    orgId: write.caller.orgId,
    userId: write.caller.id,
    kind,
    jobId,
    shiftId,
    at,
    route: nameOfRoute(endpoint),
    params: toJson({ ...(params as object) }),
    request: toJson({ ...(body as object) }),
    fileKeys: toJson(fileKeys),
  });
}

/** The request as the office reads it. */
export function shownRequest({ kind, request }: HeldRow): Record<string, unknown> {
  return kind === GPS_POINTS ? summariseHeldBatch(fromJson(request)) : fromJson(request);
}

export async function listHeldRecords(
  read: Read,
  query: HeldRecordQuery,
): Promise<Page<HeldRecord>> {
  const page = await heldPage(read, query);
  const jobless = await withMissingJobs(read.db, page.items);
  const items: HeldRecord[] = [];
  for (const row of page.items) {
    const { outcome, reason, byName, decidedAt } = row;
    const record = { ...row, request: shownRequest(row) };
    items.push({
      ...record,
      ...presentReceipt(row),
      at: iso(row.at),
      fileKeys: fromJson(row.fileKeys),
      wording: await wordingOf(read, record, row.at),
      jobMissing: jobless.has(row),
      afterAccessEnded: !outcome && row.at > (row.deactivatedAt ?? Infinity),
      decision: outcome && { outcome, reason: reason!, byName: byName!, at: iso(decidedAt!) },
    });
  }
  return { ...page, items };
}

export async function mayReadHeldFiles(read: Read, id: string): Promise<FileAccess> {
  return accessToUnapplied(read.caller, await findHeldRecord(read, id));
}

/** Back at work with hours still held, a driver would be shown more time than they have. */
export async function checkNothingHeld({ db }: Write, userId: string): Promise<Refusal | null> {
  const [sender] = await sendersById(db, [userId]);
  return sender?.waiting ? refuse("work_still_held") : null;
}
