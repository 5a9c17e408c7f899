import { POINT_BYTES, unpackPoints } from "@tjd/core/gps/packing";
import type { GpsPoint } from "@tjd/core/gps/point";
import type { TrackingState } from "@tjd/core/gps/tracking";
import { sql } from "kysely";
import type { Db } from "../db/schema";
import { trackedShifts, type TrackedShift } from "./shift-queries";

export interface OpenShift extends TrackedShift {
  contactAt: number | null;
  state: TrackingState | null;
  /** Enough of its newest points to tell whether the very newest is a wild one. */
  tail: GpsPoint[];
}

const TAIL_BATCHES = 5;
const TAIL_OF_A_BATCH = 10;

type Shifts = ReturnType<typeof trackedShifts>;

/** Two statements, each a few index seeks a shift, however long the shifts or the history. */
async function withTails(db: Db, shifts: Shifts): Promise<OpenShift[]> {
  const open = shifts.where("shifts.status", "=", "open");
  const rows = await open
    .innerJoin("users", "users.id", "shifts.driverId")
    .select((query) => [
      "users.lastContactAt as contactAt",
      query
        .selectFrom("trackingChanges as changes")
        .select("state")
        .whereRef("changes.shiftId", "=", "shifts.id")
        .whereRef("changes.driverId", "=", "shifts.driverId")
        .orderBy("at", "desc")
        .limit(1)
        .as("state"),
    ])
    .orderBy("driverName")
    .orderBy("shifts.id")
    .execute();

  const { rows: batches } = await sql<{ shiftId: string; points: Uint8Array }>`
    with tails as materialized (
      select tracked.id, tracked."driverId", coalesce((
        select "newestAt" from "gpsBatches"
        where "shiftId" = tracked.id and "driverId" = tracked."driverId" and "newestAt" > 0
        order by "newestAt" desc limit 1 offset ${sql.lit(TAIL_BATCHES - 1)}
      ), 1) as since
      from ${open.as("tracked")}
    )
    select "shiftId", points from tails cross join "gpsBatches"
    where "shiftId" = tails.id and "gpsBatches"."driverId" = tails."driverId" and "newestAt" >= since`.execute(
    db,
  );

  const tails = new Map<string, GpsPoint[]>(rows.map(({ id }) => [id, []]));
  for (const { shiftId, points } of batches) {
    tails.get(shiftId)?.push(...unpackPoints(points.subarray(-TAIL_OF_A_BATCH * POINT_BYTES)));
  }
  return rows.map((row) => ({ ...row, tail: tails.get(row.id) ?? [] }));
}

export function openShiftsOfFirm(db: Db, orgId: string): Promise<OpenShift[]> {
  return withTails(db, trackedShifts(db).where("shifts.orgId", "=", orgId));
}

export function openShiftsOf(db: Db, driverId: string): Promise<OpenShift[]> {
  return withTails(db, trackedShifts(db).where("shifts.driverId", "=", driverId));
}
