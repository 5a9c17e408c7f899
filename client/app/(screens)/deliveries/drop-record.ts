import { newJobRecord } from "@/hooks/jobs/job-record";
import { getWorkset } from "@/stores/workset";
import { unitsIn, type DropRecord } from "@/sync/operations/deliveries";

/** Stamps a proof or a failed delivery, which also names the truck and trailers that came. */
export function newDropRecord(jobId: string, version: number | undefined): DropRecord {
  const workset = getWorkset();
  return { ...newJobRecord({ id: jobId, version }), units: workset ? unitsIn(workset) : undefined };
}
