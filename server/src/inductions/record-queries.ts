import { can } from "@tjd/core/access/roles";
import { DUE_WITHIN_DAYS } from "@tjd/core/compliance/expiry";
import type { Page } from "@tjd/core/contracts/common";
import type { InductionRecord, InductionRecordQuery } from "@tjd/core/contracts/inductions";
import { groupBy } from "@tjd/core/group-by";
import { recordStatus } from "@tjd/core/inductions/progress";
import { dateIn, plusDays } from "@tjd/core/time/calendar";
import { iso } from "@tjd/core/time/iso";
import type { SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf } from "../db/names";
import { readPage, type PageOrder } from "../db/paging";
import type { Db, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import { presentReceipt } from "../http/device-receipt";
import { presentFile } from "../media/queries";

type Found = Row<"inductionRecords"> &
  Pick<Row<"inductionVersions">, "title" | "slots"> & { userName: string };
type Records = SelectQueryBuilder<
  Schema,
  "inductionRecords" | "inductionVersions" | "users",
  Found
>;

export function mayOpenUploads({ caller }: Read, record: { userId: string }): boolean {
  return record.userId === caller.id || can(caller, "comply");
}

function namedRecords(db: Db): Records {
  return db
    .selectFrom("inductionRecords")
    .innerJoin("users", "users.id", "userId")
    .innerJoin("inductionVersions", (join) =>
      join
        .onRef("inductionVersions.inductionId", "=", "inductionRecords.inductionId")
        .onRef("inductionVersions.version", "=", "inductionVersion"),
    )
    .selectAll("inductionRecords")
    .select(["title", "slots", nameOf("userId", "completedAt", "receivedAt").as("userName")]);
}

function visibleRecords({ db, caller }: Read): Records {
  return can(caller, "watch")
    ? namedRecords(db).where("inductionRecords.orgId", "=", caller.orgId)
    : namedRecords(db).where("userId", "=", caller.id);
}

async function presentRecords(read: Read, rows: Found[]): Promise<InductionRecord[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const files = await read.db
    .selectFrom("inductionFiles")
    .innerJoin("media", "media.key", "inductionFiles.key")
    .selectAll("media")
    .select(["recordId", "slotId", "status", "reason"])
    .where("recordId", "in", ids)
    .orderBy("id")
    .execute();
  const reviews = await read.db
    .selectFrom("inductionReviews")
    .select(["recordId", "approved", "reason", "at", "selfApproved"])
    .select(nameOf("byUserId", "at").as("byName"))
    .where("recordId", "in", ids)
    .orderBy("inductionReviews.id")
    .execute();
  const filesOf = groupBy(files, ({ recordId }) => recordId);
  const reviewsOf = groupBy(reviews, ({ recordId }) => recordId);
  const today = dateIn(read.caller.timezone, read.now);
  return rows.map((row) => {
    const own = mayOpenUploads(read, row) ? (filesOf.get(row.id) ?? []) : [];
    return {
      ...row,
      ...presentReceipt(row),
      status: recordStatus(row, today),
      slots: fromJson(row.slots),
      uploadKeys: own.filter(({ status }) => status !== "replaced").map(({ key }) => key),
      files: own.map((file) => ({ ...file, ...presentFile(file) })),
      completedAt: iso(row.completedAt),
      enteredByOffice: row.enteredByOffice === 1,
      reviews: (reviewsOf.get(row.id) ?? []).map((review) => ({
        ...review,
        at: iso(review.at),
        approved: review.approved === 1,
        selfApproved: review.selfApproved === 1,
      })),
    };
  });
}

export async function findRecord(read: Read, id: string): Promise<InductionRecord | undefined> {
  const rows = await visibleRecords(read).where("inductionRecords.id", "=", id).execute();
  return (await presentRecords(read, rows))[0];
}

export async function ownRecords(read: Read): Promise<InductionRecord[]> {
  const rows = await namedRecords(read.db)
    .where("userId", "=", read.caller.id)
    .where("overtaken", "=", 0)
    .orderBy("completedAt")
    .orderBy("inductionRecords.id")
    .execute();
  return presentRecords(read, rows);
}

function heldRecords({ db, caller, now }: Read, records: Records, which: "all" | "due"): Records {
  const active = db
    .selectFrom("inductions")
    .select("id")
    .where("orgId", "=", caller.orgId)
    .where("active", "=", 1);
  const held = records
    .where("stage", "=", "approved")
    .where("overtaken", "=", 0)
    .where("deactivatedAt", "is", null)
    .where("inductionRecords.inductionId", "in", active);
  return which === "all"
    ? held
    : held.where("expiresAt", "<=", plusDays(dateIn(caller.timezone, now), DUE_WITHIN_DAYS));
}

export async function listRecords(
  read: Read,
  query: z.output<typeof InductionRecordQuery>,
): Promise<Page<InductionRecord>> {
  const { inductionId, userId, status, held } = query;
  let records = visibleRecords(read);
  if (inductionId) records = records.where("inductionRecords.inductionId", "=", inductionId);
  if (userId) records = records.where("userId", "=", userId);
  if (status === "pending") records = records.where("stage", "=", "pending");
  if (status === "rejected")
    records = records.where("stage", "in", ["failed", "files_rejected", "rejected"]);
  if (status === "approved" || status === "expired") {
    const today = dateIn(read.caller.timezone, read.now);
    records = records
      .where("stage", "=", "approved")
      .where("expiresAt", status === "expired" ? "<" : ">=", today);
  }
  if (held) records = heldRecords(read, records, held);
  const order: PageOrder = held
    ? { by: "inductionRecords.expiresAt", direction: "asc", isText: true }
    : { by: "inductionRecords.completedAt", direction: status === "pending" ? "asc" : "desc" };
  const page = await readPage(records, order, query, (row) => row);
  return { ...page, items: await presentRecords(read, page.items) };
}
