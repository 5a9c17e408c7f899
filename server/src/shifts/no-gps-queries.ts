import type { Shift } from "@tjd/core/contracts/shifts";
import { isSwitchedOff, outagesOf } from "@tjd/core/gps/tracking";
import type { Read } from "../http/context";

/** Says of each shift whether its driver's device had logging switched off during it. */
export async function withNoGps({ db, now }: Read, shifts: Shift[]): Promise<Shift[]> {
  if (shifts.length === 0) return shifts;
  const changes = await db
    .selectFrom("trackingChanges")
    .select(["shiftId", "driverId", "at", "state"])
    .where(
      "shiftId",
      "in",
      shifts.map(({ id }) => id),
    )
    .orderBy("at")
    .orderBy("state")
    .execute();
  return shifts.map((shift) => {
    const { id, driverId, startAt, endAt } = shift;
    const own = changes.filter((change) => change.shiftId === id && change.driverId === driverId);
    const outages = outagesOf(own, Date.parse(startAt), endAt ? Date.parse(endAt) : now);
    return { ...shift, noGps: outages.some(({ cause }) => isSwitchedOff(cause)) };
  });
}
