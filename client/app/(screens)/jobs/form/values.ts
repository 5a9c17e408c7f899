import type { Job, NewJob } from "@tjd/core/contracts/jobs";
import { coordinatesOf, type Coordinates } from "@tjd/core/fields/position";
import type { Zone } from "@tjd/core/time/zones";

/** The form's fields. An optional one that is blank holds null. */
export interface JobValues {
  customer: string;
  reference: string | null;
  pickupAddress: string;
  pickupAt: Coordinates | null;
  pickupContactName: string | null;
  pickupContactPhone: string | null;
  dropAddress: string;
  dropAt: Coordinates | null;
  dropContactName: string | null;
  dropContactPhone: string | null;
  timezone: Zone;
  windowStart: string;
  pickupBy: string | null;
  deliverFrom: string | null;
  windowEnd: string;
  loadDesc: string;
  weightKg: number | null;
  expectedItemCount: number | null;
  dangerousGoods: boolean;
  driverId: string | null;
  vehicleId: string | null;
  trailerIds: string[];
  plannedStart: string | null;
  workMinutes: number | null;
  instructions: string | null;
  pricingNotes: string | null;
  assignmentReason: string;
  partnerOrgId: string | null;
  partnerNote: string | null;
}

export type JobField = Exclude<
  keyof JobValues,
  "assignmentReason" | "partnerOrgId" | "partnerNote"
>;

export const TIME_FIELDS = [
  "windowStart",
  "pickupBy",
  "deliverFrom",
  "windowEnd",
  "plannedStart",
] as const;

/** A job as the form holds it, or with no job a blank form. */
export function valuesOf(job: Job | undefined, firmZone: Zone): JobValues {
  return {
    customer: job?.customer ?? "",
    reference: job?.reference || null,
    pickupAddress: job?.pickup.address ?? "",
    pickupAt: job ? coordinatesOf(job.pickup) : null,
    pickupContactName: job?.pickupContactName || null,
    pickupContactPhone: job?.pickupContactPhone || null,
    dropAddress: job?.drop.address ?? "",
    dropAt: job ? coordinatesOf(job.drop) : null,
    dropContactName: job?.dropContactName || null,
    dropContactPhone: job?.dropContactPhone || null,
    timezone: job?.timezone ?? firmZone,
    windowStart: job?.windowStart ?? "",
    pickupBy: job?.pickupBy ?? null,
    deliverFrom: job?.deliverFrom ?? null,
    windowEnd: job?.windowEnd ?? "",
    loadDesc: job?.loadDesc ?? "",
    weightKg: job?.weightKg ?? null,
    expectedItemCount: job?.expectedItemCount ?? null,
    dangerousGoods: job?.dangerousGoods ?? false,
    driverId: job?.driverId ?? null,
    vehicleId: job?.vehicleId ?? null,
    trailerIds: job?.trailerIds ?? [],
    plannedStart: job && job.plannedStart !== job.windowStart ? job.plannedStart : null,
    workMinutes: job?.workMinutes ?? null,
    instructions: job?.instructions || null,
    pricingNotes: job?.pricingNotes || null,
    assignmentReason: "",
    partnerOrgId: null,
    partnerNote: null,
  };
}

export function requestOf(values: JobValues): Omit<NewJob, "id"> {
  const { pickupAddress, pickupAt, dropAddress, dropAt, partnerOrgId, partnerNote, ...plain } =
    values;
  return {
    ...plain,
    // A partner brings its own driver and vehicle.
    ...(partnerOrgId && { driverId: null, vehicleId: null, trailerIds: [] }),
    pickup: { address: pickupAddress, ...pickupAt },
    drop: { address: dropAddress, ...dropAt },
    weightKg: values.weightKg!,
    reference: values.reference ?? "",
    pickupContactName: values.pickupContactName ?? "",
    pickupContactPhone: values.pickupContactPhone ?? "",
    dropContactName: values.dropContactName ?? "",
    dropContactPhone: values.dropContactPhone ?? "",
    instructions: values.instructions ?? "",
    pricingNotes: values.pricingNotes ?? "",
    assignmentReason: values.assignmentReason ?? "",
  };
}
