import type { Expiring } from "../compliance/expiry";
import type { HeldDocument } from "../compliance/licence";
import type { FatigueRecord } from "../fatigue/record";
import type { JobStatus } from "../jobs/states";
import type { Unit } from "../loads/weight";
import type { Zone } from "../time/zones";
import type { LicenceClass } from "../vehicles/licence-class";

export type Document = HeldDocument & Expiring & { title: string };

export interface DriverFacts {
  name: string;
  active: boolean;
  documents: readonly Document[];
  fatigue: FatigueRecord;
}

/** A truck or a trailer. */
export interface UnitFacts extends Unit {
  rego: string;
  active: boolean;
  odometerKm: number;

  licenceClass: LicenceClass | null;
  documents: readonly Document[];
  criticalDefects: readonly string[];
}

/** All that the flags are worked out from. None is stored, so each is as fresh as its facts. */
export interface Facts {
  now: number;
  zone: Zone;
  drivers: ReadonlyMap<string, DriverFacts>;
  units: ReadonlyMap<string, UnitFacts>;
}

/** An unfinished job. One that is still being typed may have no number, window or weight yet. */
export interface PlannedJob {
  id: string;
  number?: number;
  status: JobStatus;
  driverId: string;
  vehicleId: string | null;
  trailerIds: readonly string[];
  plannedStart: number;
  workMinutes: number | null;
  windowStart?: number;
  windowEnd?: number;
  weightKg?: number;
}

export const nameOf = ({ number }: PlannedJob): string =>
  number === undefined ? "this job" : `job ${number}`;
