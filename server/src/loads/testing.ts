import type { Role } from "@tjd/core/access/roles";
import type { Job as JobRecord, NewJob } from "@tjd/core/contracts/jobs";
import type { LoadCheck, LoadDecision, NewLoadCheck } from "@tjd/core/contracts/loads";
import type { NewVehicle, Vehicle } from "@tjd/core/contracts/vehicles";
import { iso } from "@tjd/core/time/iso";
import { staffedFirm } from "../accounts/testing";
import { answerChecklist } from "../checklists/testing";
import { arriveAtPickup, scheduleJob } from "../jobs/testing";
import { uploadPhoto } from "../media/testing";
import type { Person, Site } from "../testing/person";
import { addVehicle } from "../vehicles/testing";

type Job = { id: string };
/** `failing` holds the ids of the items to fail, such as "restraint". */
type CheckDetails = Partial<NewLoadCheck> & { failing?: string[] };

/** A check made now of the load as booked, with a new photo. */
export async function loadCheckRequest(
  driver: Person,
  job: Job,
  { failing, ...details }: CheckDetails = {},
): Promise<NewLoadCheck> {
  return {
    ...(await answerChecklist(driver, "load", { failing })),
    jobId: job.id,
    submittedAt: iso(driver.site.now()),
    photoKeys: details.photoKeys ?? [await uploadPhoto(driver, { facts: { source: "camera" } })],
    ...details,
  };
}

export async function checkLoad(
  driver: Person,
  job: Job,
  details?: CheckDetails,
): Promise<LoadCheck> {
  return driver.post("/checklist-responses", await loadCheckRequest(driver, job, details));
}

export function approveLoad(approver: Person, job: Job, reason?: string): Promise<LoadDecision> {
  return approver.post("/load-decisions", { jobId: job.id, approved: true, reason });
}

export function rejectLoad(
  approver: Person,
  job: Job,
  reason = "Add a strap to the rear pallet",
): Promise<LoadDecision> {
  return approver.post("/load-decisions", { jobId: job.id, approved: false, reason });
}

/** Takes a job from at_pickup to loaded. */
export async function loadJob(driver: Person, approver: Person, job: Job): Promise<void> {
  const { state } = await checkLoad(driver, job);
  if (state === "waiting") await approveLoad(approver, job);
}

export interface Dock extends Record<Role, Person> {
  vehicle: Vehicle;
  job: JobRecord;
}

/** A new firm whose driver has arrived at a job's pickup. */
export async function firmAtPickup(
  site: Site,
  details: Partial<NewJob> = {},
  truck: Partial<NewVehicle> = {},
): Promise<Dock> {
  const firm = await staffedFirm(site);
  const vehicle = await addVehicle(firm.admin, truck);
  return { ...firm, vehicle, job: await jobAtPickup(firm, vehicle, details) };
}

export async function jobAtPickup(
  { dispatcher, driver }: Record<"dispatcher" | "driver", Person>,
  vehicle: { id: string },
  details?: Partial<NewJob>,
): Promise<JobRecord> {
  const job = await scheduleJob(dispatcher, driver, vehicle, details);
  await arriveAtPickup(driver, job);
  return job;
}
