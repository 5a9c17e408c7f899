import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { InductionRecord, InductionRecordQuery } from "@tjd/core/contracts/inductions";
import { groupBy } from "@tjd/core/group-by";
import { isInUse } from "@tjd/core/inductions/attempts";
import { recordStatus, stageNow } from "@tjd/core/inductions/progress";
import { dateIn } from "@tjd/core/time/calendar";
import { iso } from "@tjd/core/time/iso";
import type { SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf } from "../db/names";
import { pageAmong, readPage, type PageOrder } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import { presentReceipt } from "../http/device-receipt";
import { presentFile } from "../media/queries";
import { holdings } from "./grid";
import { recordStatusOf } from "./status-queries";

type Found = Row<"inductionRecords"> &
  Pick<Row<"inductionVersions">, "title" | "slots"> & {
    userName: string;
    redoBeforeVersion: number;
  };
type Records = SelectQueryBuilder<
  Schema,
  "inductionRecords" | "inductionVersions" | "inductions",
  Found
>;

/** A withdrawn record may hold somebody else's papers. */
export function mayOpenUploads({ caller }: Read, record: Pick<Found, "userId" | "stage">): boolean {
  return (record.userId === caller.id && record.stage !== "withdrawn") || can(caller, "comply");
}

function namedRecords(db: Db): Records {
  return db
    .selectFrom("inductionRecords")
    .innerJoin("inductions", "inductions.id", "inductionRecords.inductionId")
    .innerJoin("inductionVersions", (join) =>
      join
        .onRef("inductionVersions.inductionId", "=", "inductionRecords.inductionId")
        .onRef("inductionVersions.version", "=", "inductionVersion"),
    )
    .selectAll("inductionRecords")
    .select(["title", "slots", "redoBeforeVersion"])
    .select([nameOf("userId", "completedAt", "receivedAt").as("userName")]);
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
    .select(["recordId", "slotId", "status", "reason", "droppedReason"])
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
      stage: stageNow(row.redoBeforeVersion, row),
      status: recordStatus(row.redoBeforeVersion, row, today),
      slots: fromJson(row.slots),
      uploadKeys: own.filter(isInUse).map(({ key }) => key),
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

const latestRecordsOf = prepared((db, { userId }: { userId: string }) =>
  namedRecords(db)
    .where("userId", "=", userId)
    .where("overtaken", "=", 0)
    .orderBy("completedAt")
    .orderBy("inductionRecords.id"),
);

export async function ownRecords(read: Read): Promise<InductionRecord[]> {
  const rows = await latestRecordsOf.rows(read.db, { userId: read.caller.id });
  return presentRecords(read, rows);
}

type Query = z.output<typeof InductionRecordQuery>;

async function listHeld(
  read: Read,
  which: "all" | "due",
  query: Query,
): Promise<Page<InductionRecord>> {
  const { caller } = read;
  const today = dateIn(caller.timezone, read.now);
  const wanted = (await holdings(read, today, which))
    .filter(
      ({ attempt, redoBeforeVersion }) =>
        (can(caller, "watch") || attempt.userId === caller.id) &&
        (!query.userId || attempt.userId === query.userId) &&
        (!query.inductionId || attempt.inductionId === query.inductionId) &&
        (!query.status || recordStatus(redoBeforeVersion, attempt, today) === query.status),
    )
    .map(({ attempt: { id }, progress }) => ({ id, order: progress.expiresAt ?? today, progress }));
  const { items, nextCursor } = pageAmong(wanted, query);
  if (items.length === 0) return { items: [], nextCursor };
  const ids = items.map(({ id }) => id);
  const rows = await visibleRecords(read).where("inductionRecords.id", "in", ids).execute();
  const records = new Map((await presentRecords(read, rows)).map((record) => [record.id, record]));
  return {
    items: items.map(({ id, progress }) => ({ ...records.get(id)!, progress })),
    nextCursor,
  };
}

export async function listRecords(read: Read, query: Query): Promise<Page<InductionRecord>> {
  const { inductionId, userId, status, held } = query;
  if (held) return listHeld(read, held, query);
  const today = dateIn(read.caller.timezone, read.now);
  let records = visibleRecords(read);
  if (inductionId) records = records.where("inductionRecords.inductionId", "=", inductionId);
  if (userId) records = records.where("userId", "=", userId);
  if (status) records = records.where(recordStatusOf("inductionRecords", today), "=", status);
  // The queue is polled, and the stage has an index.
  if (status === "pending") records = records.where("stage", "=", "pending");
  const order: PageOrder = {
    by: "inductionRecords.completedAt",
    direction: status === "pending" ? "asc" : "desc",
  };
  const page = await readPage(records, order, query, (row) => row);
  return { ...page, items: await presentRecords(read, page.items) };
}
