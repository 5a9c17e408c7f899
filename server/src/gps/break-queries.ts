import type { Db } from "../db/schema";
import { trackedShifts, type TrackedShift } from "./shift-queries";

/** Open shifts whose driver's last switch was to rest, begun by `begunBy` and not yet marked. */
export function unmarkedRunningBreaks(
  db: Db,
  begunBy: number,
): Promise<(TrackedShift & { restStartAt: number })[]> {
  return trackedShifts(db)
    .innerJoin("workRestEntries as rest", "rest.driverId", "shifts.driverId")
    .select("rest.startAt as restStartAt")
    .where("shifts.endAt", "is", null)
    .where("shifts.status", "=", "open")
    .whereRef("rest.startAt", ">=", "shifts.startAt")
    .where("rest.startAt", "<=", begunBy)
    .where("rest.kind", "=", "rest")
    .where("rest.endAt", "is", null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("workRestEntries as later")
            .select("later.id")
            .whereRef("later.driverId", "=", "rest.driverId")
            .whereRef("later.startAt", ">", "rest.startAt"),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("movedRests")
            .select("movedAt")
            .whereRef("movedRests.driverId", "=", "rest.driverId")
            .whereRef("movedRests.startAt", "=", "rest.startAt"),
        ),
      ),
    )
    .execute();
}
