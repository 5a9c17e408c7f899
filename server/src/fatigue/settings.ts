import { can } from "@tjd/core/access/roles";
import type { DriverFatiguePatch, DriverLog } from "@tjd/core/contracts/fatigue";
import { readLimits } from "@tjd/core/fatigue/log";
import { HISTORY_NEEDED } from "@tjd/core/fatigue/record";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { DAY } from "@tjd/core/time/units";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { toFlag, toJson } from "../db/table";
import type { Read, Write } from "../http/context";
import { fatigueDriver, saveFatigueDriver, type FatigueDriver } from "./driver-queries";
import { lockDriver, recheckFatigue } from "./recheck";
import { logOf } from "./records";
import { fatigueStatusOf } from "./statuses";

const SHOWN = 7 * DAY;

function maySee({ caller }: Read, driver: FatigueDriver | undefined): driver is FatigueDriver {
  return driver?.orgId === caller.orgId && (driver.id === caller.id || can(caller, "watch"));
}

export async function driverLog(
  read: Read,
  driverId: string,
  until?: number,
): Promise<DriverLog | Refusal> {
  const driver = await fatigueDriver(read.db, driverId);
  if (!maySee(read, driver)) return refuse("not_found", "Driver");
  // In whole days, so that an unchanged log reads the same from one poll to the next.
  const from = Math.floor(((until ?? read.now) - SHOWN - HISTORY_NEEDED) / DAY) * DAY;
  const log = await logOf(read.db, driver, { from, to: until });
  const standing = fatigueStatusOf(driver, readLimits(log.fatigue.limits), read);
  return { ...log, standing, baseZone: driver.baseZone };
}

/** A driver may switch their own written diary. Their base is for compliance to set. */
export async function changeDriverSettings(
  write: Write,
  driverId: string,
  patch: z.output<typeof DriverFatiguePatch>,
): Promise<DriverLog | Refusal> {
  const driver = await lockDriver(write, driverId);
  if (!maySee(write, driver)) return refuse("not_found", "Driver");
  const isOwnDiary = driverId === write.caller.id && patch.baseZone === undefined;
  if (!isOwnDiary && !can(write.caller, "comply")) return refuse("not_allowed");

  const before = { baseZone: driver.baseZone, writtenDiary: driver.writtenDiary };
  const after = { ...before, ...patch };
  // With nothing on record, this sets a new driver up, and covers the history that they will enter.
  const isChange = driver.knownSince !== null && !isDeepStrictEqual(before, after);
  const former = isChange && {
    formerChoices: toJson([...driver.formerChoices, { ...before, until: write.now }]),
  };
  await saveFatigueDriver(write.db, driver, {
    ...after,
    ...former,
    writtenDiary: toFlag(after.writtenDiary),
  });
  await recheckFatigue(write, driverId, write.now);
  await audit(write, {
    action: "changed",
    subjectKind: "fatigue settings",
    subjectId: driverId,
    before,
    after,
  });
  return driverLog(write, driverId);
}
