import type { Page } from "@tjd/core/contracts/common";
import type { HeldRecordQuery } from "@tjd/core/contracts/held-work";
import type { HeldOutcome, HeldState } from "@tjd/core/held-work/decisions";
import type { Subject } from "../alerts/causes";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row } from "../db/schema";
import type { Read } from "../http/context";

export type HeldRow = Row<"heldRecords"> & { outcome: HeldOutcome | null };

export interface ListedRow extends HeldRow {
  userName: string;
  deactivatedAt: number | null;
  reason: string | null;
  byName: string | null;
  decidedAt: number | null;
}

const withDecisions = (db: Db) =>
  db.selectFrom("heldRecords").leftJoin("heldDecisions", "heldDecisions.id", "heldRecords.id");

const firmsRecords = ({ db, caller }: Read) =>
  withDecisions(db).where("heldRecords.orgId", "=", caller.orgId);

export async function insertHeldRecord(db: Db, record: NewRow<"heldRecords">): Promise<void> {
  await db.insertInto("heldRecords").values(record).execute();
}

export async function insertDecision(db: Db, decision: NewRow<"heldDecisions">): Promise<void> {
  await db.insertInto("heldDecisions").values(decision).execute();
}

export function findHeldRecord(read: Read, id: string): Promise<HeldRow | undefined> {
  return firmsRecords(read)
    .selectAll("heldRecords")
    .select("outcome")
    .where("heldRecords.id", "=", id)
    .executeTakeFirst();
}

export function heldPage(read: Read, query: HeldRecordQuery): Promise<Page<ListedRow>> {
  const { userId, waiting } = query;
  const records = firmsRecords(read)
    .selectAll("heldRecords")
    .select(["outcome", "reason", "decidedAt"])
    .select((record) =>
      record
        .selectFrom("users")
        .select("deactivatedAt")
        .whereRef("users.id", "=", "heldRecords.userId")
        .as("deactivatedAt"),
    )
    .select(nameOf("userId", "at", "receivedAt").as("userName"))
    .select(nameOf("byUserId", "decidedAt").as("byName"))
    .$if(!!userId, (found) => found.where("userId", "=", userId!))
    .$if(waiting !== undefined, (found) => found.where("outcome", waiting ? "is" : "is not", null));
  const direction = waiting ? "asc" : "desc";
  return readPage(records, { by: "heldRecords.receivedAt", direction }, query, (row) => row);
}

/** Every record of the drivers who sent these, in order of arrival. */
export function recordsBeside(read: Read, ids: string[]): Promise<HeldState[]> {
  const senders = read.db.selectFrom("heldRecords").select("userId").where("id", "in", ids);
  return firmsRecords(read)
    .select(["heldRecords.id", "userId", "kind", "jobId", "shiftId", "outcome"])
    .where("userId", "in", senders)
    .orderBy("receivedAt")
    .orderBy("heldRecords.id")
    .execute();
}

export type Sender = Pick<Row<"users">, "id" | "orgId" | "name"> & { waiting: number };

export function sendersById(db: Db, ids: string[]): Promise<Sender[]> {
  return db
    .selectFrom("users")
    .select(["id", "orgId", "name"])
    .select((user) =>
      user
        .selectFrom("heldRecords")
        .leftJoin("heldDecisions", "heldDecisions.id", "heldRecords.id")
        .select((rows) => rows.fn.countAll<number>().as("count"))
        .whereRef("userId", "=", "users.id")
        .where("outcome", "is", null)
        .as("waiting"),
    )
    .where("id", "in", ids)
    .$narrowType<{ waiting: number }>()
    .execute();
}

const sentBy = {
  columns: [],
  bearsOn: (db: Db, ids: string[]) =>
    db.selectFrom("heldRecords").select("userId as id").where("id", "in", ids).execute(),
};

export const SENDER: Subject<Sender> = {
  name: "sender of held work",
  watches: { heldRecords: sentBy, heldDecisions: sentBy },
  load: sendersById,
};

/** A decision has its record's id. */
export const HELD: Subject<HeldRow> = {
  name: "held record",
  owns: ({ heldRecordId }) => !!heldRecordId,
  watches: { heldRecords: { columns: [] }, heldDecisions: { columns: [] } },
  load: (db, ids) =>
    withDecisions(db)
      .selectAll("heldRecords")
      .select("outcome")
      .where("heldRecords.id", "in", ids)
      .execute(),
};
