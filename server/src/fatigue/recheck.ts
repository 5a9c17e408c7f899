import type { BreachClearance } from "@tjd/core/contracts/fatigue";
import { HISTORY_NEEDED, type FatigueRecord } from "@tjd/core/fatigue/record";
import { countdownsSince, noticesOf, type Countdown } from "@tjd/core/fatigue/warnings";
import { CLOCK_TOLERANCE } from "@tjd/core/time/device-clock";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import { lockRow } from "../db/lock";
import { toJson } from "../db/table";
import { eachApart } from "../http/apart";
import type { Scope, Work, Write } from "../http/context";
import { transact } from "../http/transact";
import { reconcileAlerts } from "./alert-causes";
import { reconcileBreaches } from "./breaches";
import { driversDue, fatigueDriver, saveFatigueDriver, type FatigueDriver } from "./driver-queries";
import { recentWorkOf, recordOf } from "./records";

/** How long the rest of a phone's backlog has to arrive. */
export const BACKLOG_WAIT = 5 * SECOND;
/** Past a limit, other rules fail and risk categories worsen with no notice of their own. */
const OVER_LIMIT_RECHECK = 5 * MINUTE;

function nextDue(
  record: FatigueRecord,
  countdowns: Countdown[],
  restedAt: number,
  now: number,
): number | null {
  const isOver = countdowns.some(({ limitAt, work }) => limitAt <= now && work.end > now);
  const instants = [
    ...countdowns.flatMap(noticesOf).map(({ at }) => at),
    // Entries dated ahead of the server's clock.
    ...record.work.flatMap(({ start, end }) => [start, end]),
    restedAt,
    isOver ? now + OVER_LIMIT_RECHECK : Infinity,
  ];
  const next = instants.reduce(
    (soonest, at) => (at > now && at < soonest ? at : soonest),
    Infinity,
  );
  return next === Infinity ? null : next;
}

async function check(
  work: Work,
  driver: FatigueDriver,
  change: { since: number; cause: BreachClearance; moreToCome: boolean },
): Promise<void> {
  const { db, now } = work;
  const checkFrom = Math.min(change.since, driver.checkFrom ?? now, now);
  // A breach needs a whole minute of work, so the minute before a change can be undone by it.
  const since = checkFrom - MINUTE;
  const record = await recordOf(db, driver, { from: since - HISTORY_NEEDED });
  const stored = { knownSince: record.knownSince, recent: toJson(recentWorkOf(record, now)) };
  if (change.moreToCome) {
    const waiting = { checkFrom, dueAt: now + BACKLOG_WAIT, silentSince: null };
    return saveFatigueDriver(db, driver, { ...stored, ...waiting });
  }

  const look = { driver, record, since, cause: driver.checkCause ?? change.cause };
  const countdowns = countdownsSince(record, since, now);
  await reconcileBreaches(work, look);
  const { unconfirmedFrom, restingFrom, restedAt } = await reconcileAlerts(work, look, countdowns);
  const dueAt = nextDue(record, countdowns, restedAt, now);
  await saveFatigueDriver(db, driver, {
    ...stored,
    dueAt,
    checkCause: null,
    checkFrom: unconfirmedFrom ?? (dueAt === null ? null : Math.min(restingFrom, now)),
    silentSince: unconfirmedFrom === null ? null : (driver.lastContactAt ?? 0),
  });
}

/** Locks the driver, which orders every change to their hours. */
export async function lockDriver(work: Work, driverId: string): Promise<FatigueDriver | undefined> {
  await lockRow(work, "users", driverId);
  return fatigueDriver(work.db, driverId);
}

/** Call after any change to a driver's shifts or entries. `since` is the earliest time it affects. */
export async function recheckFatigue(
  write: Write,
  driverId: string,
  since: number,
  cause: BreachClearance = "late_entry",
): Promise<void> {
  const driver = (await lockDriver(write, driverId))!;
  const isOwn = write.caller.id === driverId;
  // The app sends a backlog one item at a time. Judging half of it would raise false breaches.
  const moreToCome =
    isOwn &&
    cause !== "amendment" &&
    write.deviceClock.offsetMs !== null &&
    since < write.now - CLOCK_TOLERANCE;
  await check(write, isOwn ? { ...driver, lastContactAt: write.now } : driver, {
    since,
    cause,
    moreToCome,
  });
}

export async function sweepFatigue(scope: Scope): Promise<void> {
  await eachApart(await driversDue(scope.db, scope.now), (driverId) =>
    transact(scope, async (work) => {
      const driver = (await lockDriver(work, driverId))!;
      await check(work, driver, { since: work.now, cause: "late_entry", moreToCome: false });
    }),
  );
}
