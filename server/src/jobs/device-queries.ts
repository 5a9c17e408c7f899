import type { JobSightings } from "@tjd/core/contracts/jobs";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Read, Write } from "../http/context";
import type { JobRow } from "./queries";

const DAYS_AHEAD = 7;
const DAYS_OFFLINE = 14;

/** `heldVersion` is set on a job that is no longer this driver's. */
type DeviceJob = JobRow & { heldVersion: number | null };

type DeviceDays = { driverId: string } & Record<"longAgo" | "yesterday" | "horizon", number>;

const jobsOnDevice = prepared((db, { driverId, longAgo, yesterday, horizon }: DeviceDays) => {
  const lost = db
    .selectFrom("formerDrivers")
    .innerJoin("jobs", "jobs.id", "jobId")
    .selectAll("jobs")
    .select("jobVersion as heldVersion")
    .where("formerDrivers.driverId", "=", driverId)
    .where("hadFreightAt", ">=", longAgo)
    .where(({ eb }) => eb("jobs.driverId", "is distinct from", driverId).or("status", "=", "draft"))
    .where(({ eb }) => eb("finishedAt", "is", null).or("cancelledAt", ">=", yesterday));
  return db
    .selectFrom("jobs")
    .selectAll()
    .select(sql<number | null>`null`.as("heldVersion"))
    .where(({ and, or, eb, ref }) =>
      or([
        and([
          eb("driverId", "=", driverId),
          eb("finishedAt", "is", null),
          eb("status", "<>", "draft"),
          eb("plannedStart", "<", horizon).or("status", "<>", "scheduled"),
        ]),
        and([
          eb("driverId", "=", driverId),
          eb("finishedAt", ">=", longAgo),
          eb("finishedAt", ">=", yesterday).or(
            eb("status", "=", "cancelled").and("driverSeenVersion", "<", ref("version")),
          ),
        ]),
      ]),
    )
    .unionAll(lost)
    .orderBy("plannedStart")
    .orderBy("id");
});

/**
 * Unfinished jobs up to a week ahead, those finished since yesterday, unheard cancellations, and
 * undelivered jobs that the driver lost with their freight on board.
 */
export function deviceJobs({ db, caller, now }: Read): Promise<DeviceJob[]> {
  const today = dateIn(caller.timezone, now);
  const day = (offset: number): number => instantAt(caller.timezone, plusDays(today, offset));
  return jobsOnDevice.rows(db, {
    driverId: caller.id,
    longAgo: day(-DAYS_OFFLINE),
    yesterday: day(-1),
    horizon: day(DAYS_AHEAD + 1),
  });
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
