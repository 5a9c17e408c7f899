import type { FatigueFacts, WorkRestLog } from "@tjd/core/contracts/fatigue";
import { readLimits, recordFrom } from "@tjd/core/fatigue/log";
import { HISTORY_NEEDED, type FatigueRecord, type LimitsVersion } from "@tjd/core/fatigue/record";
import { clipSpans, type Span } from "@tjd/core/fatigue/spans";
import { iso } from "@tjd/core/time/iso";
import type { RecentWork, StoredSpan } from "../db/tables/fatigue";
import type { Db } from "../db/schema";
import { shiftAmendmentsIn } from "./amendment-queries";
import { breachesIn, presentBreach } from "./breach-queries";
import { fatigueDriver, fatigueDrivers, type FatigueDriver } from "./driver-queries";
import { bareEntriesIn, entriesIn, presentEntry, shiftsIn, type Window } from "./entry-queries";
import { limitsChangesOf } from "./limit-queries";
import { movedRests } from "./moved-rest-queries";

/** Without what was found in the log. */
async function factsOf(
  db: Db,
  driver: FatigueDriver,
  window: Window,
  entries: readonly { startAt: number }[],
): Promise<FatigueFacts> {
  // The switch in force as the window opens may be one that an earlier amendment replaced.
  const from = entries.reduce((first, { startAt }) => Math.min(first, startAt), window.from);
  return {
    from: iso(Math.max(0, window.from)),
    zone: driver.zone,
    writtenDiary: driver.writtenDiary,
    formerSettings: driver.formerSettings
      .filter(({ until }) => until > window.from)
      .map((former) => ({ ...former, until: iso(former.until) })),
    knownSince: iso(driver.knownSince),
    limits: await limitsChangesOf(db, driver.orgId),
    shifts: await shiftsIn(db, driver.id, window),
    shiftAmendments: await shiftAmendmentsIn(db, driver.id, { ...window, from }),
    breaches: [],
    movedRests: [],
  };
}

export async function logOf(db: Db, driver: FatigueDriver, window: Window): Promise<WorkRestLog> {
  const moved = await movedRests(db, driver.id, window.from);
  const entries = await entriesIn(db, driver.id, window);
  return {
    workRest: entries.map(presentEntry),
    fatigue: {
      ...(await factsOf(db, driver, window, entries)),
      breaches: (await breachesIn(db, driver.id, window)).map(presentBreach),
      movedRests: moved.map((rest) => ({ startAt: iso(rest.startAt), movedAt: iso(rest.movedAt) })),
    },
  };
}

/** Worked out from the entries and shifts themselves. */
export async function recordOf(
  db: Db,
  driver: FatigueDriver,
  window: Window,
): Promise<FatigueRecord> {
  const entries = await bareEntriesIn(db, driver.id, window);
  return recordFrom(entries, await factsOf(db, driver, window, entries));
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
  const { zone, writtenDiary, formerSettings, knownSince, recent } = driver;
  const work = recent.work.map(([start, end]) => ({ start, end: end ?? Infinity }));
  const shifts = recent.shifts.map(([start, end, lightVehicle]) => ({
    start,
    end: end ?? Infinity,
    lightVehicle,
  }));
  return { zone, writtenDiary, formerSettings, knownSince, company, work, shifts };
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
