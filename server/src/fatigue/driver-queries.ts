import type { BreachClearance } from "@tjd/core/contracts/fatigue";
import { inForceAt, type Former, type SettingsHistory } from "@tjd/core/fatigue/settings";
import type { Zone } from "@tjd/core/time/zones";
import { isActiveDriver } from "../accounts/queries";
import type { DriverChoices, RecentWork } from "../db/tables/fatigue";
import type { Db, RowChange } from "../db/schema";
import { fromJson } from "../db/table";

/** A user with their fatigue settings, which are the defaults until something is stored. */
export interface FatigueDriver extends SettingsHistory, DriverChoices {
  id: string;
  orgId: string;
  name: string;
  /** Active, and holds the driver's role. */
  drives: boolean;
  lastContactAt: number | null;
  formerChoices: Former<DriverChoices>[];
  entryCount: number;
  knownSince: number | null;
  recent: RecentWork;
  checkFrom: number | null;
  checkCause: BreachClearance | null;
}

type Which = { id: string } | { orgId: string };

/** A driver with no base of their own moves when the firm does. */
function formerSettingsOf(
  today: DriverChoices & { timezone: Zone },
  choices: Former<DriverChoices>[],
  firmZones: Former<{ timezone: Zone }>[],
): SettingsHistory["formerSettings"] {
  const changes = [...choices, ...firmZones].map(({ until }) => until).sort((a, b) => a - b);
  return changes.map((until) => {
    const { baseZone, writtenDiary } = inForceAt<DriverChoices>(choices, today, until - 1);
    const { timezone } = inForceAt<{ timezone: Zone }>(firmZones, today, until - 1);
    return { until, zone: baseZone ?? timezone, writtenDiary };
  });
}

export async function fatigueDrivers(db: Db, which: Which): Promise<FatigueDriver[]> {
  const users = db
    .selectFrom("users")
    .innerJoin("organisations", "organisations.id", "users.orgId")
    .leftJoin("fatigueDrivers", "fatigueDrivers.driverId", "users.id")
    .select(["users.id", "users.orgId", "users.name", "role", "extraRoles", "deactivatedAt"])
    .select(["lastContactAt", "timezone", "baseZone", "writtenDiary", "entryCount"])
    .select(["knownSince", "recent", "checkFrom", "checkCause"])
    .select(["users.createdAt", "formerChoices", "formerZones"]);
  const chosen =
    "id" in which
      ? users.where("users.id", "=", which.id)
      : users.where("users.orgId", "=", which.orgId).orderBy("users.name");
  return (await chosen.execute()).map((row) => {
    const today = { ...row, writtenDiary: row.writtenDiary === 1 };
    const formerChoices = row.formerChoices ? fromJson(row.formerChoices) : [];
    const firmZones = row.formerZones ? fromJson(row.formerZones) : [];
    const sinceJoining = firmZones.filter(({ until }) => until > row.createdAt);
    return {
      ...today,
      drives: isActiveDriver(row),
      zone: row.baseZone ?? row.timezone,
      formerChoices,
      formerSettings: formerSettingsOf(today, formerChoices, sinceJoining),
      entryCount: row.entryCount ?? 0,
      recent: row.recent === null ? { work: [], shifts: [] } : fromJson(row.recent),
    };
  });
}

export async function fatigueDriver(db: Db, id: string): Promise<FatigueDriver | undefined> {
  return (await fatigueDrivers(db, { id }))[0];
}

export async function saveFatigueDriver(
  db: Db,
  { id, orgId }: FatigueDriver,
  change: RowChange<"fatigueDrivers">,
): Promise<void> {
  await db
    .insertInto("fatigueDrivers")
    .values({ ...change, driverId: id, orgId })
    .onConflict((clash) => clash.column("driverId").doUpdateSet(change))
    .execute();
}

/** Those whose time has come, and those whose silent phone has been heard from again. */
export async function driversDue(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom("fatigueDrivers")
    .select("driverId")
    .where("dueAt", "<=", now)
    .union(
      db
        .selectFrom("fatigueDrivers")
        .innerJoin("users", "users.id", "fatigueDrivers.driverId")
        .select("driverId")
        .where("silentSince", "is not", null)
        .whereRef("lastContactAt", ">", "silentSince"),
    )
    .execute();
  return rows.map(({ driverId }) => driverId);
}

export async function makeWorkingDriversDue(db: Db, orgId: string, now: number): Promise<void> {
  await db
    .updateTable("fatigueDrivers")
    .set({ dueAt: now })
    .where("orgId", "=", orgId)
    .where("dueAt", ">", now)
    .execute();
}
