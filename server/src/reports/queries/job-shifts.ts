import type { Defect } from "@tjd/core/contracts/shifts";
import { hasReached } from "@tjd/core/jobs/states";
import { unitIdsOf } from "@tjd/core/loads/assessment";
import type { Row } from "../../db/schema";
import { fromJson } from "../../db/table";
import type { Read } from "../../http/context";
import { defectsDuring } from "../../shifts/defect-queries";

/** A time for which one driver held the job. */
export interface Spell {
  driverId: string;
  at: number;
  until: number;
}

/** Who held the job and when, from its pickup on. */
export async function tripOf({ db, now }: Read, job: Row<"jobs">): Promise<Spell[]> {
  const events = await db
    .selectFrom("jobEvents")
    .select(["driverId", "status", "at"])
    .where("jobId", "=", job.id)
    // It is dated by the office's decision, which can come days after the trip.
    .where("kind", "<>", "resumed")
    .orderBy("sequence")
    .execute();
  // A driver who lost the job while out of signal has checks, but no steps.
  const checks = await db
    .selectFrom("loadChecks")
    .select(["driverId", "submittedAt as at", "submittedAt as until"])
    .where("jobId", "=", job.id)
    .execute();
  const steps = events.flatMap(({ driverId, status, at }, place) => {
    const until = status === "delivered" ? at : (events[place + 1]?.at ?? job.finishedAt ?? now);
    return driverId && hasReached(status, "at_pickup")
      ? { driverId, at, until: Math.max(at, until) }
      : [];
  });
  return [...steps, ...checks];
}

/** The reader's own firm's shifts in which the trip was made. */
export async function shiftsOfTrip({ db, caller }: Read, held: Spell[]): Promise<Row<"shifts">[]> {
  if (held.length === 0) return [];
  const from = Math.min(...held.map(({ at }) => at));
  const own = db
    .selectFrom("shifts")
    .selectAll()
    .where("driverId", "in", [...new Set(held.map(({ driverId }) => driverId))]);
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
        driverId === shift.driverId && shift.startAt <= until && (shift.endAt ?? Infinity) >= at,
    ),
  );
}

/** What was wrong with the reader's own units while they were on the trip. */
export async function defectsOfTrip(
  read: Read,
  trip: Spell[],
  combinations: Pick<Row<"jobs">, "vehicleId" | "trailerIds">[],
): Promise<Defect[]> {
  if (trip.length === 0) return [];
  const unitIds = combinations.flatMap(({ vehicleId, trailerIds }) =>
    unitIdsOf({ vehicleId, trailerIds: fromJson(trailerIds) }),
  );
  return defectsDuring(read.db, read.caller.orgId, unitIds, {
    from: Math.min(...trip.map(({ at }) => at)),
    to: Math.max(...trip.map(({ until }) => until)),
  });
}
