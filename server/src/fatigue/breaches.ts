import type { BreachClearance } from "@tjd/core/contracts/fatigue";
import { breachKey, extentOf, findBreaches, type Breach } from "@tjd/core/fatigue/breaches";
import type { FatigueRecord } from "@tjd/core/fatigue/record";
import { HOUR } from "@tjd/core/time/units";
import { newId } from "../db/ids";
import type { Row } from "../db/schema";
import { toFlag } from "../db/table";
import type { Work } from "../http/context";
import { breachesIn, insertBreach, updateBreach } from "./breach-queries";
import type { FatigueDriver } from "./driver-queries";

/** One look at a driver's hours. Nothing before `since` has changed since the last. */
export interface Check {
  driver: FatigueDriver;
  record: FatigueRecord;
  since: number;
  cause: BreachClearance;
}

// A breach can begin as work resumes after its period, by at most the longest rest block.
const LONGEST_PAUSE = HOUR;

type Filed = Row<"fatigueBreaches">;
type Finding = Pick<Filed, "at" | "allowed" | "measured" | "risk" | "provisional">;

function findingOf({ at, allowed, measured, risk, provisional }: Breach): Finding {
  return { at, allowed, measured, risk, provisional: toFlag(provisional) };
}

async function standingBreaches(
  { db }: Work,
  driverId: string,
  since: number,
): Promise<Map<string, Filed>> {
  const stored = await breachesIn(db, driverId, { from: since - LONGEST_PAUSE });
  return new Map(
    stored
      .filter(({ clearedAt }) => clearedAt === null)
      .map((row) => [
        breachKey({ ...row, period: { start: row.periodStart, end: row.periodEnd } }),
        row,
      ]),
  );
}

function fileBreach({ db, now }: Work, driver: FatigueDriver, breach: Breach): Promise<void> {
  const { rule, basis, period } = breach;
  const identity = { id: newId(), orgId: driver.orgId, driverId: driver.id, rule, basis };
  const bounds = { periodStart: period.start, periodEnd: period.end };
  return insertBreach(db, { ...identity, ...bounds, ...findingOf(breach), foundAt: now });
}

/** Puts on file what the record showed at an instant, and clears nothing. */
export async function fileBreachesAsOf(
  work: Work,
  { driver, record, since }: Omit<Check, "cause">,
  asOf: number,
): Promise<void> {
  const standing = await standingBreaches(work, driver.id, since);
  for (const breach of findBreaches(record, asOf, since)) {
    const known = standing.get(breachKey(breach));
    if (!known) await fileBreach(work, driver, breach);
    else if (extentOf(breach) > extentOf(known))
      await updateBreach(work.db, known.id, findingOf(breach));
  }
}

/** Stores new breaches, updates those that have worsened, and marks those that no longer hold. */
export async function reconcileBreaches(
  work: Work,
  { driver, record, since, cause }: Check,
): Promise<void> {
  const { db, now } = work;
  const standing = await standingBreaches(work, driver.id, since);
  const clear = ({ id }: Filed): Promise<void> =>
    updateBreach(db, id, { clearedAt: now, clearedBy: cause });

  for (const breach of findBreaches(record, now, since)) {
    const finding = findingOf(breach);
    const known = standing.get(breachKey(breach));
    standing.delete(breachKey(breach));
    if (!known) {
      await fileBreach(work, driver, breach);
    } else if (cause === "amendment" && extentOf(breach) < extentOf(known)) {
      // The graver finding stays on file, beside what the amendment leaves of it.
      await clear(known);
      await fileBreach(work, driver, breach);
    } else if (
      known.at !== finding.at ||
      known.measured !== finding.measured ||
      known.provisional !== finding.provisional
    ) {
      await updateBreach(db, known.id, finding);
    }
  }

  for (const gone of standing.values()) if (gone.at >= since) await clear(gone);
}
