import type { JobSightings } from "@tjd/core/contracts/jobs";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { sql } from "kysely";
import type { Read, Write } from "../http/context";
import type { JobRow } from "./queries";

const DAYS_AHEAD = 7;
const DAYS_OFFLINE = 14;

/** Unfinished jobs up to a week ahead, those finished since yesterday, and unheard cancellations. */
export function deviceJobs({ db, caller, now }: Read): Promise<JobRow[]> {
  const today = dateIn(caller.timezone, now);
  const day = (offset: number): number => instantAt(caller.timezone, plusDays(today, offset));
  return db
    .selectFrom("jobs")
    .selectAll()
    .where(({ and, or, eb, ref }) =>
      or([
        and([
          eb("driverId", "=", caller.id),
          eb("finishedAt", "is", null),
          eb("status", "<>", "draft"),
          eb("plannedStart", "<", day(DAYS_AHEAD + 1)).or("status", "<>", "scheduled"),
        ]),
        and([
          eb("driverId", "=", caller.id),
          eb("finishedAt", ">=", day(-DAYS_OFFLINE)),
          eb("finishedAt", ">=", day(-1)).or(
            eb("status", "=", "cancelled").and("driverSeenVersion", "<", ref("version")),
          ),
        ]),
      ]),
    )
    .orderBy("plannedStart")
    .orderBy("id")
    .execute();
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
