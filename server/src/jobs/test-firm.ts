import type { Role } from "@tjd/core/access/roles";
import type { Alert } from "@tjd/core/contracts/alerts";
import type { Job, JobHistoryEntry, NewJob } from "@tjd/core/contracts/jobs";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { hasReached, type JobStatus } from "@tjd/core/jobs/states";
import { staffedFirm } from "../accounts/testing";
import { deliverJob } from "../deliveries/testing";
import { loadJob } from "../loads/testing";
import type { Person, Site } from "../testing/person";
import { addVehicle } from "../vehicles/testing";
import { addJob, moveJob, scheduleJob } from "./testing";

export interface JobFirm extends Record<Role, Person> {
  truck: Vehicle;
  /** A new job, taken to that status by its driver through the API. */
  jobAt(status: JobStatus, details?: Partial<NewJob>): Promise<Job>;
  /** The job as the dispatcher sees it now. */
  read(job: { id: string }): Promise<Job>;
  historyOf(job: { id: string }): Promise<JobHistoryEntry[]>;
  alertsOn(job: { id: string }, kind: Alert["kind"]): Promise<Alert[]>;
}

/** The driver takes a scheduled job as far as that status. */
export async function workJob(
  { driver, dispatcher }: Record<"driver" | "dispatcher", Person>,
  job: { id: string },
  status: JobStatus,
): Promise<void> {
  for (const step of ["accepted", "at_pickup", "loaded", "in_transit", "at_drop"] as const) {
    if (!hasReached(status, step)) break;
    await (step === "loaded" ? loadJob(driver, dispatcher, job) : moveJob(driver, job, step));
  }
  if (status === "delivered") await deliverJob(driver, job);
}

/** Gives a staffed firm a truck, and the means to put a job in any state. */
export async function withTruck(people: Record<Role, Person>): Promise<JobFirm> {
  const { admin, dispatcher, driver } = people;
  const truck = await addVehicle(admin);
  const read: JobFirm["read"] = ({ id }) => dispatcher.get(`/jobs/${id}`);
  return {
    ...people,
    truck,
    read,
    historyOf: ({ id }) => dispatcher.list(`/job-events?jobId=${id}`),
    alertsOn: ({ id }, kind) => dispatcher.list(`/alerts?jobId=${id}&kind=${kind}`),
    async jobAt(status, details) {
      if (status === "draft") return addJob(dispatcher, details);
      const job = await scheduleJob(dispatcher, driver, truck, details);
      if (status === "cancelled") await moveJob(dispatcher, job, status, { reason: "Not needed" });
      await workJob(people, job, status);
      return read(job);
    },
  };
}

export async function jobFirm(site: Site): Promise<JobFirm> {
  return withTruck(await staffedFirm(site));
}
