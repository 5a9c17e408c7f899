import type { JobSightings } from "@tjd/core/contracts/jobs";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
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
const jobsOnDevice = prepared((db, window: DeviceWindow) =>
  db
    .selectFrom("jobs")
    .selectAll()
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
    )
    .orderBy("plannedStart")
    .orderBy("id"),
);

export function deviceJobs(read: Read): Promise<JobRow[]> {
  return jobsOnDevice.rows(read.db, windowOf(read));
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
