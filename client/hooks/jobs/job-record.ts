import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { lastPosition } from "@/device/location/last-position";
import type { JobRecord } from "@/sync/operations/jobs";

/** Stamps a new record with the job as the driver sees it, and with this moment's time and place. */
export function newJobRecord(job: { id: string; version: number | undefined }): JobRecord {
  return { id: newId(), jobId: job.id, jobVersion: job.version, at: nowIso(), ...lastPosition() };
}
