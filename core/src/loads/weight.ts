import { isOnBoard, type JobStatus, type LoadApproval } from "../jobs/states";
import type { VehicleType } from "../vehicles/types";

/** Over this share above the booked weight, a load goes to a person. */
export const BOOKED_WEIGHT_TOLERANCE_PERCENT = 10;

export const WEIGHT_SOURCES = ["docket", "weighbridge", "estimate"] as const;
export type WeightSource = (typeof WEIGHT_SOURCES)[number];

export interface Unit {
  type: VehicleType;
  payloadKg: number | null;
}

export interface Freight {
  id: string;
  status: JobStatus;
  loadApproval: LoadApproval;
  vehicleId: string | null;
  weightKg: number;
}

export interface WeighedLoad {
  vehicleId: string | null;
  weightKg: number;
  state: string;
}

function totalPayloadKg(units: readonly Unit[]): number | null {
  if (units.length === 0 || units.some((unit) => unit.payloadKg === null)) return null;
  return units.reduce((sum, unit) => sum + (unit.payloadKg ?? 0), 0);
}

/**
 * What a combination may carry, or null when a unit that carries freight has no limit recorded.
 * A prime mover carries nothing itself, so its limit caps its trailers' and is not added to it.
 */
export function payloadLimitKg(units: readonly Unit[]): number | null {
  const cap = units.find((unit) => unit.type === "prime_mover")?.payloadKg ?? null;
  const carried = totalPayloadKg(units.filter((unit) => unit.type !== "prime_mover"));
  return cap !== null && carried !== null ? Math.min(cap, carried) : (cap ?? carried);
}

/** Freight waiting for a decision is already on the truck. */
function isOnTruck({ status, loadApproval }: Freight): boolean {
  return status === "at_pickup" ? loadApproval === "pending" : isOnBoard(status);
}

/** A job's weight as last checked. One far below the booking counts only once it is approved. */
export function freightKg(booked: { weightKg: number }, check: WeighedLoad | undefined): number {
  const isBelieved =
    check && (check.state === "approved" || !isUnderBooked(check.weightKg, booked.weightKg));
  return (isBelieved ? check : booked).weightKg;
}

/** The other jobs' weight on a vehicle. */
export function otherFreightKg(
  load: { jobId: string; vehicleId: string | null },
  jobs: readonly Freight[],
  lastCheckOf: (jobId: string) => WeighedLoad | undefined,
): number {
  return jobs
    .filter((job) => job.id !== load.jobId && isOnTruck(job))
    .filter((job) => (lastCheckOf(job.id) ?? job).vehicleId === load.vehicleId)
    .reduce((sum, job) => sum + freightKg(job, lastCheckOf(job.id)), 0);
}

export function isOverBooked(weightKg: number, bookedKg: number): boolean {
  return weightKg * 100 > bookedKg * (100 + BOOKED_WEIGHT_TOLERANCE_PERCENT);
}

/** Under half of the booking is more often a slip, such as tonnes typed as kilograms, than a light load. */
export function isUnderBooked(weightKg: number, bookedKg: number): boolean {
  return weightKg * 2 < bookedKg;
}
