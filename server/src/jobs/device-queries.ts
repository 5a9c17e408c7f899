import type { JobSightings } from "@tjd/core/contracts/jobs";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { sql, type SelectQueryBuilder } from "kysely";
import { prepared } from "../db/prepared";
import type { Db, Schema } from "../db/schema";
import type { Read, Write } from "../http/context";
import type { JobRow } from "./queries";

const DAYS_AHEAD = 7;
const DAYS_OFFLINE = 14;

interface DeviceWindow {
  driverId: string;
  plannedBefore: number;
  finishedSince: number;
  cancelledSince: number;
}

function windowOf({ caller, now }: Read): DeviceWindow {
  const today = dateIn(caller.timezone, now);
  const day = (offset: number): number => instantAt(caller.timezone, plusDays(today, offset));
  return {
    driverId: caller.id,
    plannedBefore: day(DAYS_AHEAD + 1),
    finishedSince: day(-1),
    cancelledSince: day(-DAYS_OFFLINE),
  };
}

/** Unfinished jobs up to a week ahead, those finished since yesterday, and unheard cancellations. */
function jobsOnDevice(db: Db, window: DeviceWindow): SelectQueryBuilder<Schema, "jobs", object> {
  return db
    .selectFrom("jobs")
    .where(({ and, or, eb, ref }) =>
      or([
        and([
          eb("driverId", "=", window.driverId),
          eb("finishedAt", "is", null),
          eb("status", "<>", "draft"),
          eb("plannedStart", "<", window.plannedBefore).or("status", "<>", "scheduled"),
        ]),
        and([
          eb("driverId", "=", window.driverId),
          eb("finishedAt", ">=", window.cancelledSince),
          eb("finishedAt", ">=", window.finishedSince).or(
            eb("status", "=", "cancelled").and("driverSeenVersion", "<", ref("version")),
          ),
        ]),
      ]),
    );
}

const wholeJobs = prepared((db, window: DeviceWindow) =>
  jobsOnDevice(db, window).selectAll().orderBy("plannedStart").orderBy("id"),
);

export function deviceJobs(read: Read): Promise<JobRow[]> {
  return wholeJobs.rows(read.db, windowOf(read));
}

const eventTotal = prepared((db, window: DeviceWindow) =>
  jobsOnDevice(db, window).select((rows) => rows.fn.sum<number | null>("eventCount").as("events")),
);

/** Rises with each step, which spares a step from marking the driver's work as changed. */
export async function deviceJobsStamp(read: Read): Promise<string> {
  return String((await eventTotal.rows(read.db, windowOf(read)))[0]!.events);
}

/** A sighting of anything but the current version changes nothing. */
export async function markSeen({ db, caller }: Write, { jobs }: JobSightings): Promise<void> {
  if (jobs.length === 0) return;
  await db
    .updateTable("jobs")
    .set((row) => ({ driverSeenVersion: row.ref("version") }))
    .where("driverId", "=", caller.id)
    .where(
      "id",
      "in",
      jobs.map(({ id }) => id),
    )
    .where(
      sql`id || ' ' || version`,
      "in",
      jobs.map(({ id, version }) => `${id} ${version}`),
    )
    .execute();
}
