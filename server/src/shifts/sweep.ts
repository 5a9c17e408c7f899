import { licenceStanding } from "@tjd/core/compliance/licence";
import { STALE_AFTER, type ShiftFlag } from "@tjd/core/shifts/states";
import { dateIn } from "@tjd/core/time/calendar";
import { formatDayTime } from "@tjd/core/time/format";
import { documentsOf } from "../compliance/queries";
import { lockRow } from "../db/lock";
import { fromJson } from "../db/table";
import type { Scope, Work } from "../http/context";
import { transact } from "../http/transact";
import { alertAbout, flagUnlicensed, setFlag } from "./flags";
import { findShift, runningShifts, type NamedShiftRow, type RunningShift } from "./queries";

const lacks = (flag: ShiftFlag) => (shift: NamedShiftRow) => !fromJson(shift.flags).includes(flag);

/** Looks again under the driver's lock, as the shift may have ended or been flagged meanwhile. */
function flagOnce(
  scope: Scope,
  { id, driverId }: RunningShift,
  flag: ShiftFlag,
  raise: (work: Work, shift: NamedShiftRow) => Promise<unknown>,
): Promise<void> {
  return transact(scope, async (work) => {
    await lockRow(work, "users", driverId);
    const shift = await findShift(work.db, id);
    if (shift?.endAt === null && lacks(flag)(shift)) await raise(work, shift);
  });
}

/** The sweep only asks: it never invents an end time. */
async function flagStaleShifts(scope: Scope, running: RunningShift[]): Promise<void> {
  const overdue = running.filter(({ startAt }) => scope.now - startAt >= STALE_AFTER);
  for (const found of overdue.filter(lacks("stale"))) {
    const began = formatDayTime(found.timezone, found.startAt);
    await flagOnce(scope, found, "stale", async (work, shift) => {
      const message = `${shift.driverName}'s shift in ${shift.vehicleRego} has been open since ${began}`;
      await alertAbout(work, shift, {
        kind: "shift_stale",
        message,
        occurredAt: shift.startAt + STALE_AFTER,
      });
      await setFlag(work, shift, "stale", true);
    });
  }
}

const DRIVERS_A_QUERY = 500;

async function flagLapsedLicences(scope: Scope, running: RunningShift[]): Promise<void> {
  const unflagged = running.filter(lacks("licence_expired"));
  for (let from = 0; from < unflagged.length; from += DRIVERS_A_QUERY) {
    const batch = unflagged.slice(from, from + DRIVERS_A_QUERY);
    const documents = await documentsOf(
      scope.db,
      batch.map(({ driverId }) => driverId),
    );
    for (const found of batch) {
      const held = documents.filter(({ subjectId }) => subjectId === found.driverId);
      if (licenceStanding(held, dateIn(found.timezone, scope.now)).state !== "expired") continue;
      await flagOnce(scope, found, "licence_expired", (work, shift) =>
        flagUnlicensed(work, shift, scope.now),
      );
    }
  }
}

export async function sweepShifts(scope: Scope): Promise<void> {
  const running = await runningShifts(scope.db);
  await flagStaleShifts(scope, running);
  await flagLapsedLicences(scope, running);
}
