import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { lastPosition } from "@/device/location/last-position";
import type { JobRecord } from "@/sync/operations/jobs";

/** Stamps a new record about a job with its id, and with the time and place of this moment. */
export function newJobRecord(jobId: string): JobRecord {
  return { id: newId(), jobId, at: nowIso(), ...lastPosition() };
}
