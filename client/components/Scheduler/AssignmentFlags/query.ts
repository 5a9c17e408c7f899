import type { schedulerApi } from "@tjd/core/contracts/scheduler";
import type { RequestOf } from "@/sync/api/call";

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

const instant = (value?: string | null): string | undefined =>
  value?.endsWith("Z") && Date.parse(value) ? value : undefined;

const amount = (value: unknown): number | undefined =>
  typeof value === "number" ? value : undefined;

/** Null until there is a driver and a start to check. */
export function checkRequest(job: Proposal): RequestOf<typeof schedulerApi.checkAssignment> | null {
  const plannedStart = instant(job.plannedStart?.trim() || job.windowStart);
  if (!job.driverId || !plannedStart) return null;
  const query = {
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
  return { query };
}
