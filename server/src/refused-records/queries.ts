import { can } from "@tjd/core/access/roles";
import type { RefusedRecord, RefusedRecordQuery } from "@tjd/core/contracts/audit";
import type { Page } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import { presentReceipt } from "../http/device-receipt";
import { appliedAmong } from "./applied-queries";
import { wordingOf } from "./wording";

type Query = z.output<typeof RefusedRecordQuery>;

export interface RefusedFilter extends Pick<Query, "jobId" | "shiftId" | "userId"> {
  kinds?: string[];
  /** `start` is included and `end` is not. */
  during?: { start: number; end: number };
}

export async function withMissingJobs<Kept extends { jobId: string | null }>(
  db: Db,
  records: Kept[],
): Promise<Set<Kept>> {
  const ids = records.flatMap(({ jobId }) => jobId ?? []);
  if (ids.length === 0) return new Set();
  const jobs = await db.selectFrom("jobs").select("id").where("id", "in", ids).execute();
  const found = new Set(jobs.map(({ id }) => id));
  return new Set(records.filter(({ jobId }) => jobId !== null && !found.has(jobId)));
}

export async function listRefusedRecords(
  read: Read,
  query: Query & RefusedFilter,
): Promise<Page<RefusedRecord>> {
  const { db, caller } = read;
  const { kinds, during } = query;
  const userId = can(caller, "watch") ? query.userId : caller.id;
  const records = db
    .selectFrom("refusedRecords")
    .selectAll("refusedRecords")
    .select(nameOf("userId", "at", "receivedAt").as("userName"))
    .where("refusedRecords.orgId", "=", caller.orgId)
    .$if(!!query.jobId, (found) => found.where("jobId", "=", query.jobId!))
    .$if(!!query.shiftId, (found) => found.where("shiftId", "=", query.shiftId!))
    .$if(!!userId, (found) => found.where("userId", "=", userId!))
    .$if(!!kinds, (found) => found.where("kind", "in", kinds!))
    .$if(!!during, (found) => found.where("at", ">=", during!.start).where("at", "<", during!.end));
  const page = await readPage(
    records,
    { by: "refusedRecords.at", direction: "desc" },
    query,
    (row) => row,
  );
  const applied = await appliedAmong(db, page.items);
  const jobless = await withMissingJobs(db, page.items);
  const items: RefusedRecord[] = [];
  for (const row of page.items) {
    const record = { ...row, request: fromJson(row.request) };
    items.push({
      ...record,
      ...presentReceipt(row),
      at: iso(row.at),
      fileKeys: fromJson(row.fileKeys),
      applied: applied.has(row),
      jobMissing: jobless.has(row),
      wording: await wordingOf(read, record, Math.min(row.at, row.receivedAt)),
    });
  }
  return { ...page, items };
}

export async function insertRefusedRecord(db: Db, record: NewRow<"refusedRecords">): Promise<void> {
  await db.insertInto("refusedRecords").values(record).execute();
}

export function findRefusedRecord(
  db: Db,
  orgId: string,
  id: string,
): Promise<Row<"refusedRecords"> | undefined> {
  return db
    .selectFrom("refusedRecords")
    .selectAll()
    .where("id", "=", id)
    .where("orgId", "=", orgId)
    .executeTakeFirst();
}
