import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { Fix, LivePosition } from "@tjd/core/contracts/gps";
import { goodPoints, markPoints } from "@tjd/core/gps/marks";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { Read, Scope } from "../http/context";
import { openShiftsOf, openShiftsOfFirm, type OpenShift } from "./live-queries";

// Contact is recorded only now and then, so a true fix can be a little later than it.
const CONTACT_SLACK = MINUTE;

function latestFix(shift: OpenShift, now: number): Fix | null {
  const point = goodPoints(markPoints(shift.tail, shift, now)).at(-1);
  if (!point) return null;
  const { lat, lng, speedKmh, accuracyM } = point;
  // A phone whose clock runs ahead must not look live once it has fallen silent.
  return {
    at: iso(Math.min(point.at, (shift.contactAt ?? now) + CONTACT_SLACK)),
    lat,
    lng,
    speedKmh,
    accuracyM,
  };
}

export async function livePositions(read: Read): Promise<Page<LivePosition>> {
  const { db, caller } = read;
  const shifts = can(caller, "watch")
    ? await openShiftsOfFirm(db, caller.orgId)
    : await openShiftsOf(db, caller.id);
  const items = shifts.map((shift) => ({
    shiftId: shift.id,
    driverId: shift.driverId,
    driverName: shift.driverName,
    vehicleRego: shift.vehicleRego,
    position: latestFix(shift, read.now),
    contactAt: iso(shift.contactAt),
    state: shift.state,
  }));
  return { items, nextCursor: null };
}

/** Null off shift. It checks no rights: the caller decides who may know. */
export async function latestPositionOf({ db, now }: Scope, driverId: string): Promise<Fix | null> {
  const fixes = (await openShiftsOf(db, driverId)).flatMap((shift) => latestFix(shift, now) ?? []);
  return fixes.sort((a, b) => a.at.localeCompare(b.at)).at(-1) ?? null;
}
