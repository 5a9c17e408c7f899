import type { Trail } from "@tjd/core/contracts/gps";
import { iso } from "@tjd/core/time/iso";
import { nameOf, regoOf } from "../db/names";
import type { Db } from "../db/schema";
import type { Read } from "../http/context";

export interface TrackedShift {
  id: string;
  orgId: string;
  driverId: string;
  driverName: string;
  vehicleRego: string;
  startAt: number;
  endAt: number | null;
}

export const trackedShifts = (db: Db) =>
  db
    .selectFrom("shifts")
    .select([
      "shifts.id",
      "shifts.orgId",
      "shifts.driverId",
      nameOf("shifts.driverId", "shifts.startAt", "shifts.receivedAt").as("driverName"),
      regoOf("shifts.vehicleId", "shifts.startAt", "shifts.receivedAt").as("vehicleRego"),
      "shifts.startAt",
      "shifts.endAt",
    ]);

const IDS_A_QUERY = 5_000;

/** Those of the shifts that are closed and still have batches from their own driver. */
export async function closedShiftsWithBatches(db: Db, ids: string[]): Promise<TrackedShift[]> {
  const shifts: TrackedShift[] = [];
  for (let from = 0; from < ids.length; from += IDS_A_QUERY) {
    const found = await trackedShifts(db)
      .where("shifts.id", "in", ids.slice(from, from + IDS_A_QUERY))
      .where("shifts.endAt", "is not", null)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("gpsBatches")
            .select("newestAt")
            .whereRef("gpsBatches.shiftId", "=", "shifts.id")
            .whereRef("gpsBatches.driverId", "=", "shifts.driverId"),
        ),
      )
      .execute();
    shifts.push(...found);
  }
  return shifts;
}

/** The steps that the driver recorded during the shift. */
export async function jobEventsIn(db: Db, shift: TrackedShift): Promise<Trail["jobEvents"]> {
  const events = await db
    .selectFrom("jobEvents")
    .innerJoin("jobs", "jobs.id", "jobEvents.jobId")
    .select(["jobId", "jobs.number as jobNumber", "jobEvents.status", "at", "lat", "lng"])
    .where("jobEvents.driverId", "=", shift.driverId)
    .where("byUserId", "=", shift.driverId)
    .where("kind", "=", "step")
    .where("at", ">=", shift.startAt)
    .$if(shift.endAt !== null, (found) => found.where("at", "<=", shift.endAt))
    .orderBy("at")
    .execute();
  return events.map((event) => ({ ...event, at: iso(event.at) }));
}

export async function hasViewedSince(
  { db, caller }: Read,
  shiftId: string,
  since: number,
): Promise<boolean> {
  const entry = await db
    .selectFrom("auditEntries")
    .select("id")
    .where("subjectId", "=", shiftId)
    .where("subjectKind", "=", "trail")
    .where("userId", "=", caller.id)
    .where("at", ">", since)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
