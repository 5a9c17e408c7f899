import { groupBy } from "@tjd/core/group-by";
import type { Facts, PlannedJob } from "@tjd/core/scheduler/facts";
import { DAY } from "@tjd/core/time/units";
import { isActiveDriver } from "../accounts/queries";
import { documentsOf } from "../compliance/queries";
import type { Row } from "../db/schema";
import { fromJson } from "../db/table";
import { fatigueRecordsOf } from "../fatigue/records";
import type { Read } from "../http/context";
import { openCriticalDefects, type BoardJobRow } from "./queries";

/** The longest period that a fatigue limit counts over, so the furthest that one job can affect another. */
export const FATIGUE_REACH = 14 * DAY;
const CARRY_OVER = 7 * DAY;

/** From when unfinished jobs bear on an instant. One left over for more than a week is not being worked. */
export function planBegins(now: number, at: number): number {
  return Math.min(at, Math.max(now - CARRY_OVER, at - 2 * FATIGUE_REACH));
}

export type JobToPlan = Pick<
  BoardJobRow,
  | "id"
  | "status"
  | "driverId"
  | "vehicleId"
  | "trailerIds"
  | "plannedStart"
  | "workMinutes"
  | "windowStart"
  | "windowEnd"
  | "weightKg"
> & { number?: number };

export function plannedJobOf(row: JobToPlan): PlannedJob {
  return { ...row, driverId: row.driverId!, trailerIds: fromJson(row.trailerIds) };
}

/** A fixed number of queries, however many drivers and units there are. */
export async function factsAbout(
  { db, now, caller }: Read,
  drivers: Row<"users">[],
  units: Row<"vehicles">[],
): Promise<Facts> {
  const driverIds = drivers.map(({ id }) => id);
  const documents = groupBy(
    await documentsOf(db, [...driverIds, ...units.map(({ id }) => id)]),
    (item) => item.subjectId,
  );
  const defects = groupBy(
    await openCriticalDefects(db, caller.orgId),
    (defect) => defect.vehicleId,
  );
  const records = await fatigueRecordsOf(db, caller.orgId, driverIds);
  return {
    now,
    zone: caller.timezone,
    drivers: new Map(
      drivers.map((row) => [
        row.id,
        {
          name: row.name,
          active: isActiveDriver(row),
          documents: documents.get(row.id) ?? [],
          fatigue: records.get(row.id)!,
        },
      ]),
    ),
    units: new Map(
      units.map((row) => [
        row.id,
        {
          ...row,
          active: row.active === 1,
          documents: documents.get(row.id) ?? [],
          criticalDefects: [...new Set(defects.get(row.id)?.map(({ text }) => text))],
        },
      ]),
    ),
  };
}
