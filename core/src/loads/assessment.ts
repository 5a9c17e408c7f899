import { expiryState } from "../compliance/expiry";
import type { CalendarDate } from "../time/calendar";
import type { LoadSetting } from "./failures";
import { currentCheck, type CheckState } from "./states";
import type { Combination, LoadFacts } from "./voiding";
import {
  otherFreightKg,
  payloadLimitKg,
  type Freight,
  type Unit,
  type WeighedLoad,
} from "./weight";

export function unitIdsOf({ vehicleId, trailerIds }: Combination): string[] {
  return vehicleId === null ? [...trailerIds] : [vehicleId, ...trailerIds];
}

/** The records that a check is judged by, as the device or the server holds them. */
interface LoadRecords {
  job: LoadFacts & { id: string };
  driverId: string;
  combination: Combination;
  today: CalendarDate;
  items: LoadSetting["items"];
  vehicles: readonly (Unit & { id: string })[];
  jobs: readonly Freight[];
  /** Oldest first. */
  checks: readonly (WeighedLoad & { jobId: string; state: CheckState })[];
  goodsLicences: readonly { subjectId: string; expiresAt: CalendarDate }[];
}

export function loadSettingOf(records: LoadRecords): LoadSetting {
  const { job, combination, today } = records;
  const unitIds = unitIdsOf(combination);
  const units = records.vehicles.filter((vehicle) => unitIds.includes(vehicle.id));
  // A voided check says nothing of the load as it is now.
  const weighedBy = (id: string): WeighedLoad | undefined => {
    const check = currentCheck(records.checks.filter(({ jobId }) => jobId === id));
    return check?.state === "voided" ? undefined : check;
  };
  const isLicensed = (subjectId: string): boolean =>
    records.goodsLicences.some(
      (one) => one.subjectId === subjectId && expiryState(one.expiresAt, today) !== "expired",
    );
  const carriers = units.filter((unit) => unit.type !== "prime_mover");
  const holders = carriers.length > 0 ? carriers : units;

  return {
    items: records.items,
    booked: job,
    otherFreightKg: otherFreightKg(
      { jobId: job.id, vehicleId: combination.vehicleId },
      records.jobs,
      weighedBy,
    ),
    payloadLimitKg: payloadLimitKg(units),
    goodsLicences: {
      driver: isLicensed(records.driverId),
      // The check does not say which unit holds the receptacle, so each that could must be licensed.
      vehicle: holders.length > 0 && holders.every((unit) => isLicensed(unit.id)),
    },
  };
}
