import type { DriverJob, ReassignedJob } from "@tjd/core/contracts/jobs";
import {
  CHANGED_FIELDS,
  type ChangedField,
  type FieldChange,
  type FieldValue,
} from "@tjd/core/jobs/changes";

export type FormJob = (DriverJob | ReassignedJob) & Partial<DriverJob>;

interface HeldJob {
  /** What the form shows, and what its record is made on. */
  job: FormJob | undefined;
  /** What the office has changed since, which the driver has yet to take up. */
  changes: FieldChange[];
}

function shownTermsOf(job: FormJob): Partial<Record<ChangedField, FieldValue>> {
  const { customer, windowStart, deliverFrom, windowEnd, vehicleRego } = job;
  const { loadDesc, weightKg, expectedItemCount, dangerousGoods } = job;
  return {
    ...{ customer, windowStart, deliverFrom, windowEnd, vehicleRego },
    ...{ loadDesc, weightKg, expectedItemCount, dangerousGoods },
    pickupAddress: job.pickup?.address,
    dropAddress: job.drop?.address,
    trailerRegos: job.trailerRegos?.join(", "),
  };
}

/** A form stays on the job that it began on, so that a sync cannot change what was signed for. */
export function heldJob(begunOn: FormJob | undefined, latest: FormJob | undefined): HeldJob {
  if (!begunOn || !latest) return { job: latest ?? begunOn, changes: [] };
  if (begunOn.version === latest.version) return { job: latest, changes: [] };
  const [was, is] = [shownTermsOf(begunOn), shownTermsOf(latest)];
  const changes = CHANGED_FIELDS.flatMap((field) => {
    const [from, to] = [was[field], is[field]];
    return from === undefined || to === undefined || from === to ? [] : { field, from, to };
  });
  return { job: changes.length > 0 ? begunOn : latest, changes };
}
