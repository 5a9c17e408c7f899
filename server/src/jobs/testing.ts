import type { Job, JobEvent, NewJob, NewJobEvent } from "@tjd/core/contracts/jobs";
import type { JobStatus } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import type { Person } from "../testing/person";

/** A request for a Brisbane job whose eight-hour window opens at `now`. */
export function jobRequest(now: number, details: Partial<NewJob> = {}): NewJob {
  return {
    customer: "Harbour Hardware",
    pickup: { address: "12 Sherwood Rd, Rocklea QLD", lat: -27.5371, lng: 153.0019 },
    drop: { address: "88 Kingsford Smith Dr, Hamilton QLD", lat: -27.4398, lng: 153.0642 },
    windowStart: iso(now),
    windowEnd: iso(now + 8 * HOUR),
    loadDesc: "6 pallets of pavers",
    weightKg: 4_200,
    ...details,
  };
}

/** A draft, unless the details give it a driver and a vehicle. */
export function addJob(dispatcher: Person, details?: Partial<NewJob>): Promise<Job> {
  return dispatcher.post("/jobs", jobRequest(dispatcher.site.now(), details));
}

export function scheduleJob(
  dispatcher: Person,
  driver: { id: string },
  vehicle: { id: string },
  details?: Partial<NewJob>,
): Promise<Job> {
  return addJob(dispatcher, { driverId: driver.id, vehicleId: vehicle.id, ...details });
}

export function moveJob(
  person: Person,
  job: { id: string },
  status: JobStatus,
  details?: Partial<NewJobEvent>,
): Promise<JobEvent> {
  return person.post("/job-events", {
    jobId: job.id,
    status,
    at: iso(person.site.now()),
    ...details,
  });
}

/** Accepts a scheduled job and arrives at its pickup. */
export async function arriveAtPickup(driver: Person, job: { id: string }): Promise<void> {
  await moveJob(driver, job, "accepted");
  await moveJob(driver, job, "at_pickup");
}

/** Departs with a loaded job and arrives at its drop. */
export async function arriveAtDrop(driver: Person, job: { id: string }): Promise<void> {
  await moveJob(driver, job, "in_transit");
  await moveJob(driver, job, "at_drop");
}
