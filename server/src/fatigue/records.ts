import type { WorkRestLog } from "@tjd/core/contracts/fatigue";
import { readLimits, readLog } from "@tjd/core/fatigue/log";
import { HISTORY_NEEDED, type FatigueRecord, type LimitsVersion } from "@tjd/core/fatigue/record";
import { clipSpans, type Span } from "@tjd/core/fatigue/spans";
import { iso } from "@tjd/core/time/iso";
import type { RecentWork, StoredSpan } from "../db/migrations/first-release/fatigue";
import type { Db } from "../db/schema";
import { movedRests } from "../gps/tracking-queries";
import { breachesIn, presentBreach } from "./breach-queries";
import { fatigueDriver, fatigueDrivers, type FatigueDriver } from "./driver-queries";
import { entriesIn, shiftsIn, type Window } from "./entry-queries";
import { limitsChangesOf } from "./limit-queries";

/** The log without what was found in it. */
async function bareLogOf(db: Db, driver: FatigueDriver, window: Window): Promise<WorkRestLog> {
  return {
    workRest: await entriesIn(db, driver.id, window),
    fatigue: {
      from: iso(Math.max(0, window.from)),
      zone: driver.zone,
      writtenDiary: driver.writtenDiary,
      knownSince: iso(driver.knownSince),
      limits: await limitsChangesOf(db, driver.orgId),
      shifts: await shiftsIn(db, driver.id, window),
      breaches: [],
      movedRests: [],
    },
  };
}

export async function logOf(db: Db, driver: FatigueDriver, window: Window): Promise<WorkRestLog> {
  const log = await bareLogOf(db, driver, window);
  const moved = await movedRests(db, driver.id, window.from);
  log.fatigue.breaches = (await breachesIn(db, driver.id, window)).map(presentBreach);
  log.fatigue.movedRests = moved.map((rest) => ({
    startAt: iso(rest.startAt),
    movedAt: iso(rest.movedAt),
  }));
  return log;
}

/** Worked out from the entries and shifts themselves. */
export async function recordOf(
  db: Db,
  driver: FatigueDriver,
  window: Window,
): Promise<FatigueRecord> {
  return readLog(await bareLogOf(db, driver, window)).record;
}

/** A record whose work is right between two instants. */
export async function fatigueRecordOf(
  db: Db,
  driverId: string,
  from: number,
  to: number,
): Promise<FatigueRecord> {
  return recordOf(db, (await fatigueDriver(db, driverId))!, { from, to });
}

const store = ({ start, end }: Span): StoredSpan => [start, end === Infinity ? null : end];

export function recentWorkOf({ work, shifts }: FatigueRecord, now: number): RecentWork {
  return {
    work: clipSpans(work, now - HISTORY_NEEDED, Infinity).map(store),
    shifts: shifts
      .filter(({ end }) => end >= now)
      .map((shift) => [...store(shift), shift.lightVehicle]),
  };
}

/** From what the last check stored, which serves for the present and the future with no query. */
export function recentRecordOf(driver: FatigueDriver, company: LimitsVersion[]): FatigueRecord {
  const { zone, writtenDiary, knownSince, recent } = driver;
  const work = recent.work.map(([start, end]) => ({ start, end: end ?? Infinity }));
  const shifts = recent.shifts.map(([start, end, lightVehicle]) => ({
    start,
    end: end ?? Infinity,
    lightVehicle,
  }));
  return { zone, writtenDiary, knownSince, company, work, shifts };
}

export async function companyLimitsOf(db: Db, orgId: string): Promise<LimitsVersion[]> {
  return readLimits(await limitsChangesOf(db, orgId));
}

/** The records of the named drivers, or of all the firm's, in two queries. */
export async function fatigueRecordsOf(
  db: Db,
  orgId: string,
  driverIds?: readonly string[],
): Promise<Map<string, FatigueRecord>> {
  const named = driverIds && new Set(driverIds);
  const users = await fatigueDrivers(
    db,
    driverIds?.length === 1 ? { id: driverIds[0]! } : { orgId },
  );
  const company = await companyLimitsOf(db, orgId);
  return new Map(
    users
      .filter((user) => user.orgId === orgId && (named ? named.has(user.id) : user.drives))
      .map((driver) => [driver.id, recentRecordOf(driver, company)]),
  );
}
