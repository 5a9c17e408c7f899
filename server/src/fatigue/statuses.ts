import type { FatigueStatus } from "@tjd/core/contracts/fatigue";
import { nextStart, readGauge } from "@tjd/core/fatigue/gauge";
import type { LimitsVersion } from "@tjd/core/fatigue/record";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { Read } from "../http/context";
import { isRecovering } from "../http/epoch";
import { fatigueDrivers, type FatigueDriver } from "./driver-queries";
import { companyLimitsOf, recentRecordOf } from "./records";

/** A phone with signal is heard from every minute. */
const SILENT_AFTER = 5 * MINUTE;

export function isSilent({ lastContactAt }: FatigueDriver, now: number): boolean {
  return now - (lastContactAt ?? 0) > SILENT_AFTER;
}

/** Their phone may hold a shift that the restore lost, so "off duty" is not known to be true. */
function isUnheardSinceRestore({ lastContactAt }: FatigueDriver, read: Read): boolean {
  return isRecovering(read) && (lastContactAt ?? 0) < read.env.epoch.startedAt;
}

export function fatigueStatusOf(
  driver: FatigueDriver,
  company: LimitsVersion[],
  read: Read,
): FatigueStatus {
  const { now } = read;
  const record = recentRecordOf(driver, company);
  const gauge = readGauge(record, now);
  return {
    ...gauge,
    driverId: driver.id,
    driverName: driver.name,
    zone: driver.zone,
    since: iso(gauge.since),
    nextStartAt: gauge.level === "limit" ? iso(nextStart(record, now).at) : null,
    lastContactAt: iso(driver.lastContactAt),
    silent: (gauge.state !== "off" && isSilent(driver, now)) || isUnheardSinceRestore(driver, read),
  };
}

/** Every driver's time left, in two queries: those on duty first, and least time first. */
export async function fatigueStatusesOf(read: Read): Promise<FatigueStatus[]> {
  const { db, caller } = read;
  const company = await companyLimitsOf(db, caller.orgId);
  const users = await fatigueDrivers(db, { orgId: caller.orgId });
  return users
    .filter(({ drives }) => drives)
    .map((driver) => fatigueStatusOf(driver, company, read))
    .sort(
      (a, b) =>
        Number(a.state === "off") - Number(b.state === "off") || a.workLeftMin - b.workLeftMin,
    );
}
