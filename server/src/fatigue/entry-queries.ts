import type { Page } from "@tjd/core/contracts/common";
import type { FatigueFacts, WorkRestEntry, WorkRestQuery } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { insertIfNew } from "../db/insert";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, NewRow, Row, Schema } from "../db/schema";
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
  };
}

function entries(db: Db): Entries<EntryRow> {
  return db
    .selectFrom("workRestEntries")
    .selectAll()
    .select(nameOf<string | null>("byUserId").as("byName"));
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

/** With no `to`, everything from `from` on. */
export interface Window {
  from: number;
  to?: number;
}

export type DriverWindow = Window & { driverId: string };

/** Reads in order of arrival, with the switch that was in force as the window opened. */
function windowReader<Found extends { position: number }>(
  select: (db: Db) => Entries<Found>,
): (db: Db, driverId: string, window: Window) => Promise<Found[]> {
  const inForce = prepared((db, { driverId, from }: DriverWindow) =>
    select(db)
      .where("driverId", "=", driverId)
      .where("reachesTo", "<", from)
      .where("endAt", "is", null)
      .orderBy("reachesTo", "desc")
      .orderBy("position", "desc")
      .limit(1),
  );
  const within = prepared((db, { driverId, from, to }: DriverWindow) => {
    const found = select(db).where("driverId", "=", driverId).where("reachesTo", ">=", from);
    // The plus keeps the database off the index of starts, which would read all earlier entries.
    return to === undefined ? found : found.where(sql`+"startAt"`, "<=", to);
  });
  return async (db, driverId, window) => {
    const args = { driverId, ...window };
    const rows = [...(await inForce.rows(db, args)), ...(await within.rows(db, args))];
    return rows.sort((a, b) => a.position - b.position);
  };
}

export const entriesIn = windowReader(entries);

/** Only what the rules count. */
export const bareEntriesIn = windowReader((db) =>
  db
    .selectFrom("workRestEntries")
    .select(["kind", "source", "startAt", "endAt", "madeAt", "position"]),
);

const shiftsEnding = prepared(
  (db, { driverId, from, to }: DriverWindow, when: "before" | "after" | "never") => {
    const own = db
      .selectFrom("shifts")
      .innerJoin("vehicles", "vehicles.id", "shifts.vehicleId")
      .select(["shifts.id", "workStartAt", "endAt", "vehicles.type"])
      .where("driverId", "=", driverId)
      .$if(to !== undefined, (found) => found.where("workStartAt", "<=", to!));
    if (when === "before") return own.where("endAt", "<", from).orderBy("endAt", "desc").limit(1);
    if (when === "after") return own.where("endAt", ">=", from).orderBy("endAt");
    return own.where("endAt", "is", null);
  },
);

/** With the last shift to end before the window, as that end may be the switch in force. */
export async function shiftsIn(
  db: Db,
  driverId: string,
  window: Window,
): Promise<FatigueFacts["shifts"]> {
  const rows = [];
  for (const when of ["before", "after", "never"] as const) {
    rows.push(...(await shiftsEnding.rows(db, { driverId, ...window }, when)));
  }
  return rows.map(({ id, workStartAt, endAt, type }) => ({
    id,
    workStartAt: iso(workStartAt),
    endAt: iso(endAt),
    lightVehicle: type === "light",
  }));
}
