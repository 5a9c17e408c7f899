import type { QueryParams } from "@/sync/api/api";

/** A form's values, any of which may be blank or half typed. */
export interface Proposal {
  id?: string;
  driverId?: string | null;
  vehicleId?: string | null;
  trailerIds?: readonly (string | null)[];
  plannedStart?: string | null;
  workMinutes?: unknown;
  windowStart?: string | null;
  windowEnd?: string | null;
  weightKg?: unknown;
}

export const CHECK_PATH = "/schedule/check";

const instant = (value?: string | null): string | undefined =>
  value?.endsWith("Z") && Date.parse(value) ? value : undefined;

const amount = (value: unknown): number | undefined =>
  typeof value === "number" ? value : undefined;

/** Undefined until there is a driver and a start to check. */
export function checkParams(job: Proposal): QueryParams | undefined {
  const plannedStart = instant(job.plannedStart?.trim() || job.windowStart);
  if (!job.driverId || !plannedStart) return undefined;
  return {
    jobId: job.id,
    driverId: job.driverId,
    vehicleId: job.vehicleId || undefined,
    trailerIds: job.trailerIds?.filter(Boolean).join(","),
    plannedStart,
    workMinutes: amount(job.workMinutes),
    windowStart: instant(job.windowStart),
    windowEnd: instant(job.windowEnd),
    weightKg: amount(job.weightKg),
  };
}
