import type { BreachClearance } from "@tjd/core/contracts/fatigue";
import { breachKey, findBreaches } from "@tjd/core/fatigue/breaches";
import type { FatigueRecord } from "@tjd/core/fatigue/record";
import { HOUR } from "@tjd/core/time/units";
import { newId } from "../db/ids";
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

/** Stores new breaches, updates those that have worsened, and marks those that no longer hold. */
export async function reconcileBreaches(
  work: Work,
  { driver, record, since, cause }: Check,
): Promise<void> {
  const { db, now } = work;
  const stored = await breachesIn(db, driver.id, { from: since - LONGEST_PAUSE });
  const uncleared = new Map(
    stored
      .filter(({ clearedAt }) => clearedAt === null)
      .map((row) => [
        breachKey({ ...row, period: { start: row.periodStart, end: row.periodEnd } }),
        row,
      ]),
  );

  for (const breach of findBreaches(record, now, since)) {
    const { rule, basis, at, period, allowed, measured, risk } = breach;
    const finding = { at, allowed, measured, risk, provisional: toFlag(breach.provisional) };
    const known = uncleared.get(breachKey(breach));
    uncleared.delete(breachKey(breach));
    if (!known) {
      const identity = { id: newId(), orgId: driver.orgId, driverId: driver.id, rule, basis };
      const bounds = { periodStart: period.start, periodEnd: period.end };
      await insertBreach(db, { ...identity, ...bounds, ...finding, foundAt: now });
    } else if (
      known.at !== at ||
      known.measured !== measured ||
      known.provisional !== finding.provisional
    ) {
      await updateBreach(db, known.id, finding);
    }
  }

  for (const gone of uncleared.values()) {
    if (gone.at < since) continue;
    await updateBreach(db, gone.id, { clearedAt: now, clearedBy: cause });
  }
}
