import { hasReached } from "@tjd/core/jobs/states";
import type { Row } from "../../db/schema";
import type { Read } from "../../http/context";

/** The reader's own firm's shifts in which a driver held the job, from its pickup on. */
export async function shiftsOfJob(
  { db, caller, now }: Read,
  job: Row<"jobs">,
): Promise<Row<"shifts">[]> {
  const events = await db
    .selectFrom("jobEvents")
    .select(["driverId", "status", "at"])
    .where("jobId", "=", job.id)
    .orderBy("sequence")
    .execute();
  const held = events
    .map((event, place) => ({ ...event, until: events[place + 1]?.at ?? job.finishedAt ?? now }))
    .filter(({ driverId, status }) => driverId && hasReached(status, "at_pickup"));
  if (held.length === 0) return [];
  const from = Math.min(...held.map(({ at }) => at));
  const own = db
    .selectFrom("shifts")
    .selectAll()
    .where("driverId", "in", [...new Set(held.map(({ driverId }) => driverId!))]);
  // Asked apart, as an "or" would read every shift that these drivers ever had.
  const shifts = [
    ...(await own.where("endAt", ">=", from).execute()),
    ...(await own.where("endAt", "is", null).execute()),
  ]
    .filter(({ orgId }) => orgId === caller.orgId)
    .sort((a, b) => a.startAt - b.startAt);
  return shifts.filter((shift) =>
    held.some(
      ({ driverId, at, until }) =>
        driverId === shift.driverId &&
        shift.startAt <= Math.max(at, until) &&
        (shift.endAt ?? Infinity) >= at,
    ),
  );
}
