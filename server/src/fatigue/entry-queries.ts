import type { Page } from "@tjd/core/contracts/common";
import type { FatigueFacts, WorkRestEntry, WorkRestQuery } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { insertIfNew } from "../db/insert";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import { presentReceipt } from "../http/device-receipt";

type EntryRow = Row<"workRestEntries"> & { byName: string | null };
type Entries<Found> = SelectQueryBuilder<Schema, "workRestEntries", Found>;

export function presentEntry(row: EntryRow): WorkRestEntry {
  return {
    ...row,
    ...presentReceipt(row),
    startAt: iso(row.startAt),
    endAt: iso(row.endAt),
    madeAt: iso(row.madeAt),
    byName: row.source === "amended" ? row.byName : null,
    selfApproved: row.selfApproved === 1,
    original: row.original ? fromJson(row.original) : undefined,
  };
}

function entries(db: Db): Entries<EntryRow> {
  return db
    .selectFrom("workRestEntries")
    .selectAll()
    .select(nameOf<string | null>("byUserId", "madeAt", "receivedAt").as("byName"));
}

/** False when one of the ids is taken. */
export function insertEntries(db: Db, rows: NewRow<"workRestEntries">[]): Promise<boolean> {
  return insertIfNew(db, "workRestEntries", rows);
}

export function listEntries(
  db: Db,
  orgId: string,
  query: z.output<typeof WorkRestQuery>,
): Promise<Page<WorkRestEntry>> {
  let found = entries(db).where("orgId", "=", orgId);
  if (query.driverId) found = found.where("driverId", "=", query.driverId);
  if (query.shiftId) found = found.where("shiftId", "=", query.shiftId);
  return readPage(found, { by: "workRestEntries.startAt", direction: "desc" }, query, presentEntry);
}

/** When the driver last switched to work in this shift. */
export async function lastResumedAt(db: Db, shiftId: string): Promise<number | null> {
  const { at } = await db
    .selectFrom("workRestEntries")
    .select(({ fn }) => fn.max<number | null>("startAt").as("at"))
    .where("shiftId", "=", shiftId)
    .where("kind", "=", "work")
    .executeTakeFirstOrThrow();
  return at;
}

/** A driver's entries that name this shift, earliest first. */
export async function entriesOfShift(
  db: Db,
  shift: { id: string; driverId: string },
): Promise<Row<"workRestEntries">[]> {
  const rows = await db
    .selectFrom("workRestEntries")
    .selectAll()
    .where("shiftId", "=", shift.id)
    .orderBy("startAt")
    .execute();
  return rows.filter(({ driverId }) => driverId === shift.driverId);
}

/** With no `to`, everything from `from` on. */
export interface Window {
  from: number;
  to?: number;
}

/** Reads in order of arrival, with the switch that was in force as the window opened. */
function windowReader<Found extends { position: number }>(
  select: (db: Db) => Entries<Found>,
): (db: Db, driverId: string, window: Window) => Promise<Found[]> {
  return async (db, driverId, { from, to }) => {
    const own = select(db).where("driverId", "=", driverId);
    const inForce = own
      .where("reachesTo", "<", from)
      .where("endAt", "is", null)
      .orderBy("reachesTo", "desc")
      .orderBy("position", "desc")
      .limit(1);
    let within = own.where("reachesTo", ">=", from);
    // The plus keeps the database off the index of starts, which would read all earlier entries.
    if (to !== undefined) within = within.where(sql`+"startAt"`, "<=", to);
    const rows = [...(await inForce.execute()), ...(await within.execute())];
    return rows.sort((a, b) => a.position - b.position);
  };
}

export const entriesIn = windowReader(entries);

/** Only what the rules count. */
export const bareEntriesIn = windowReader((db) =>
  db
    .selectFrom("workRestEntries")
    .select(["id", "kind", "source", "startAt", "endAt", "madeAt", "position"])
    .select(["receivedAt", "clockOffsetMs"]),
);

/** With the last shift to end before the window, as that end may be the switch in force. */
export async function shiftsIn(
  db: Db,
  driverId: string,
  { from, to }: Window,
): Promise<FatigueFacts["shifts"]> {
  const own = db
    .selectFrom("shifts")
    .select(["id", "workStartAt", "endAt", "countsUntil", "lightVehicle"])
    .where("driverId", "=", driverId)
    .$if(to !== undefined, (found) => found.where("workStartAt", "<=", to!));
  const rows = [
    ...(await own.where("endAt", "<", from).orderBy("endAt", "desc").limit(1).execute()),
    ...(await own
      .where("endAt", ">=", from)
      .unionAll(own.where("endAt", "is", null))
      .orderBy("endAt", (order) => order.asc().nullsLast())
      .execute()),
  ];
  return rows.map(({ id, workStartAt, endAt, countsUntil, lightVehicle }) => ({
    id,
    workStartAt: iso(workStartAt),
    endAt: iso(endAt),
    countsUntil: iso(countsUntil) ?? undefined,
    lightVehicle: lightVehicle === 1,
  }));
}
