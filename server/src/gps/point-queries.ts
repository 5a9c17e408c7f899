import { hash } from "node:crypto";
import { packPoints, POINT_BYTES, unpackPoints } from "@tjd/core/gps/packing";
import type { GpsPoint } from "@tjd/core/gps/point";
import { sql } from "kysely";
import type { DialectName } from "../db/dialect";
import { groupCommit } from "../db/group-commit";
import type { Db, NewRow } from "../db/schema";

export interface OwnedShift {
  id: string;
  driverId: string;
}

function packed(points: readonly GpsPoint[]): { points: Buffer; digest: string } {
  const bytes = packPoints(points, Buffer.allocUnsafe(points.length * POINT_BYTES));
  return { points: bytes, digest: hash("sha1", bytes, "base64url") };
}

const insertPacked = groupCommit((db, batches: NewRow<"gpsBatches">[]) =>
  db
    .insertInto("gpsBatches")
    // Sorted, so that two groups that hold the same retries never wait on each other.
    .values(batches.sort((a, b) => (a.digest + a.shiftId < b.digest + b.shiftId ? -1 : 1)))
    .onConflict((clash) => clash.doNothing())
    .execute(),
);

export async function insertBatch(
  db: Db,
  { id: shiftId, driverId }: OwnedShift,
  newestAt: number,
  batch: readonly GpsPoint[],
): Promise<void> {
  await insertPacked(db, { shiftId, driverId, newestAt, ...packed(batch) });
}

const unpackRows = (rows: { points: Uint8Array }[]): GpsPoint[] =>
  rows.flatMap(({ points }) => unpackPoints(points));

const batchesOf = (db: Db, shift: OwnedShift) =>
  db
    .selectFrom("gpsBatches")
    .select("points")
    .where("shiftId", "=", shift.id)
    .where("driverId", "=", shift.driverId);

const JOINED = {
  // It joins by length, so zero bytes and bytes that are no text come through.
  sqlite: sql<Buffer | null>`cast(group_concat(points, '') as blob)`,
  postgres: sql<Buffer | null>`string_agg(points, '')`,
};

/**
 * Packed, in no order, and with repeats. It is one statement, so a merge under way hides nothing.
 * The database joins the rows, as a long shift has tens of thousands.
 */
export async function storedPointsOf(
  db: Db,
  dialect: DialectName,
  shift: OwnedShift,
): Promise<Uint8Array> {
  const merged = db.selectFrom("gpsTracks").select("points").where("shiftId", "=", shift.id);
  const { joined } = await db
    .selectFrom(batchesOf(db, shift).unionAll(merged).as("stored"))
    .select(JOINED[dialect].as("joined"))
    .executeTakeFirstOrThrow();
  return joined ?? new Uint8Array();
}

/** At least an open shift's usable points from `since` on. */
export async function recentPointsOf(
  db: Db,
  shift: OwnedShift,
  since: number,
): Promise<GpsPoint[]> {
  return unpackRows(await batchesOf(db, shift).where("newestAt", ">=", since).execute());
}

/** Removes a shift's rows and gives their points. Two transactions can never take the same row. */
export async function takePointsOf(trx: Db, shift: OwnedShift): Promise<GpsPoint[]> {
  const batches = await trx
    .deleteFrom("gpsBatches")
    .where("shiftId", "=", shift.id)
    .where("driverId", "=", shift.driverId)
    .returning("points")
    .execute();
  if (batches.length === 0) return [];
  const tracks = await trx
    .deleteFrom("gpsTracks")
    .where("shiftId", "=", shift.id)
    .returning("points")
    .execute();
  return unpackRows([...tracks, ...batches]);
}

export async function insertTrack(
  db: Db,
  shiftId: string,
  points: readonly GpsPoint[],
): Promise<void> {
  await db
    .insertInto("gpsTracks")
    .values({ shiftId, ...packed(points) })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Hops from one shift to the next along the index, where `distinct` would read every batch. */
export async function shiftIdsWithBatches(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive hops (id) as (
      select min("shiftId") from "gpsBatches"
      union all
      select (select min("shiftId") from "gpsBatches" where "shiftId" > hops.id)
      from hops where hops.id is not null
    )
    select id from hops where id is not null`.execute(db);
  return rows.map(({ id }) => id);
}
