import { licenceValidity } from "@tjd/core/compliance/licence";
import { STALE_AFTER, type ShiftFlag } from "@tjd/core/shifts/states";
import { dateIn } from "@tjd/core/time/calendar";
import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { documentsOf } from "../compliance/queries";
import { lockRow } from "../db/lock";
import { fromJson } from "../db/table";
import { eachApart, stepsApart } from "../http/apart";
import type { Scope, Work } from "../http/context";
import { transact } from "../http/transact";
import { flagUnlicensed, setFlag } from "./flags";
import {
  findShift,
  unflaggedShiftsBegunBy,
  unflaggedShiftsInDoubt,
  type NamedShiftRow,
  type RunningShift,
} from "./queries";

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
    if (shift?.endAt === null && !fromJson(shift.flags).includes(flag)) await raise(work, shift);
  });
}

/** The sweep only asks: it never invents an end time. */
async function flagStaleShifts(scope: Scope): Promise<void> {
  await eachApart(await unflaggedShiftsBegunBy(scope.db, scope.now - STALE_AFTER), (found) =>
    flagOnce(scope, found, "stale", (work, shift) => setFlag(work, shift, "stale", true)),
  );
}

async function flagLapsedLicences(scope: Scope): Promise<void> {
  // No zone's date is past Greenwich's tomorrow.
  const latestDate = iso(scope.now + DAY).slice(0, 10);
  await eachApart(await unflaggedShiftsInDoubt(scope.db, latestDate), async (found) => {
    const held = await documentsOf(scope.db, [found.driverId]);
    if (licenceValidity(held, dateIn(found.timezone, scope.now)).state !== "expired") return;
    await flagOnce(scope, found, "licence_expired", (work, shift) =>
      flagUnlicensed(work, shift, scope.now),
    );
  });
}

export const sweepShifts = stepsApart(flagStaleShifts, flagLapsedLicences);
