import { can } from "@tjd/core/access/roles";
import { seesRecordsBy } from "@tjd/core/jobs/rights";
import { checkLoadIsDue } from "@tjd/core/loads/submission";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { Read, Write } from "../http/context";
import { findVisibleJob, lockOwnJob } from "../jobs/access";
import type { JobRow } from "../jobs/queries";
import type { FileSubject } from "../media/attachments";

/** The firm that carries a job decides its load. The owner of a subcontracted job only watches. */
export function decidesLoadOf({ caller }: Read, job: JobRow): boolean {
  return can(caller, "decide") && job.assigneeOrgId === caller.orgId;
}

export async function lockJobToDecide(write: Write, jobId: string): Promise<JobRow | Refusal> {
  const held = await lockOwnJob(write, jobId);
  if (isRefusal(held)) return held;
  if (decidesLoadOf(write, held.job)) return held.job;
  return refuse(held.rights.watches ? "load_partner_decides" : "job_reassigned");
}

/** Locks a job whose load the caller, as its driver, may check now. */
export async function lockJobToDrive(write: Write, jobId: string): Promise<JobRow | Refusal> {
  const held = await lockOwnJob(write, jobId);
  if (isRefusal(held)) return held;
  const { job, rights } = held;
  if (!rights.drives) return refuse(rights.drove ? "job_reassigned" : "not_allowed");
  return checkLoadIsDue(job.status) ?? job;
}

export const LOAD_PHOTOS = "load_photos";

/** Load photos belong to a job and to the firm that took them, as a job can change carriers. */
export function loadPhotosOf(jobId: string, orgId: string): FileSubject {
  return { kind: LOAD_PHOTOS, id: `${jobId} ${orgId}` };
}

export async function mayReadLoadPhotos(read: Read, subjectId: string): Promise<boolean> {
  const { caller } = read;
  const [jobId, orgId] = subjectId.split(" ") as [string, string];
  if (orgId === caller.orgId && can(caller, "watch")) return true;
  const job = await findVisibleJob(read, jobId);
  return job !== undefined && seesRecordsBy(orgId, job, caller);
}
