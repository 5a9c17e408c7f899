import { auditApi } from "@tjd/core/contracts/audit";
import { jobsApi, type DriverJob, type JobSightings } from "@tjd/core/contracts/jobs";
import type { Position } from "@tjd/core/fields/position";
import { mayDecline } from "@tjd/core/jobs/moves";
import { hasReached, stepAfter, type JobStatus } from "@tjd/core/jobs/states";
import { callTo } from "../api/call";
import { defineOperation, type Operation, type Workset } from "../operation";

/** What every record that a driver makes about a job carries. */
export interface JobRecord extends Partial<Position> {
  id: string;
  jobId: string;
  /** The job's version on the device. Records queued by the first release have none. */
  jobVersion?: number;
  at: string;
}

export const jobSubject = ({ jobId }: { jobId: string }): string => `job:${jobId}`;

export function withJob(
  workset: Workset,
  jobId: string,
  change: (job: DriverJob) => Partial<DriverJob> | null,
): Workset {
  const job = workset.jobs.find(({ id }) => id === jobId);
  const changed = job && change(job);
  if (!changed) return workset;
  const jobs = workset.jobs.map((other) => (other === job ? { ...job, ...changed } : other));
  return { ...workset, jobs };
}

export const takeStep = defineOperation<JobRecord & { status: JobStatus }>({
  name: "job.step.v1",
  request: (step) => callTo(jobsApi.move, { body: step }),
  subject: jobSubject,
  // A departure that overtook its shift's override would be refused.
  after: ({ status }) => (status === "in_transit" ? ["shift"] : []),
  apply: (workset, { jobId, status }) =>
    withJob(workset, jobId, (job) => (stepAfter(job.status) === status ? { status } : null)),
  // Steps to the pickup are applied after all when the load that follows wins the job back.
  async isSettled(api, { id, jobId, status }, hasNews) {
    if (!hasNews || hasReached(status, "loaded")) return false;
    const { items } = await api.call(auditApi.listRefusedRecords, { query: { jobId } });
    return items.some(({ request, applied }) => applied && request.id === id);
  },
});

export const declineJob = defineOperation<JobRecord & { reason: string }>({
  name: "job.decline.v1",
  request: (decline) => callTo(jobsApi.move, { body: { ...decline, status: "draft" } }),
  subject: jobSubject,
  apply: (workset, { jobId }) => ({
    ...workset,
    jobs: workset.jobs.filter((job) => job.id !== jobId || !mayDecline(job.status)),
  }),
});

/** Tells the office which versions of its jobs this device has stored. */
export const reportSightings = defineOperation<JobSightings>({
  name: "job.sightings.v1",
  automatic: true,
  request: (sightings) => callTo(jobsApi.reportSightings, { body: sightings }),
  subject: () => "job-sightings",
  apply: (workset, sightings) => {
    const seen = new Map(sightings.jobs.map(({ id, version }) => [id, version]));
    const jobs = workset.jobs.map((job) =>
      seen.get(job.id) === job.version ? { ...job, onDriverPhone: true } : job,
    );
    return { ...workset, jobs };
  },
});

export const operations: Operation[] = [takeStep, declineJob, reportSightings];
