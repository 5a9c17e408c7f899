import { can } from "@tjd/core/access/roles";
import { maySee, rightsOver, type JobRights } from "@tjd/core/jobs/rights";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Read, Write } from "../http/context";
import { everHeld, jobRowById, lockJob, type JobRow } from "./queries";

export interface HeldJob {
  job: JobRow;
  rights: JobRights;
}

/** A job that the caller drives, or that their office owns or carries. */
export async function findVisibleJob(read: Read, id: string): Promise<JobRow | undefined> {
  const job = await jobRowById(read.db, id);
  return job && maySee(rightsOver(job, read.caller)) ? job : undefined;
}

/** Locks a job that the caller may see or once drove: a former driver's evidence still counts. */
export async function lockOwnJob(write: Write, id: string): Promise<HeldJob | Refusal> {
  const { db, caller } = write;
  const job = await lockJob(write, id);
  if (!job) return refuse("not_found", "Job");
  const mayHaveDriven = can(caller, "drive") && !rightsOver(job, caller).drives;
  const rights = rightsOver(job, caller, mayHaveDriven && (await everHeld(db, id, caller.id)));
  return maySee(rights) || rights.drove ? { job, rights } : refuse("not_found", "Job");
}

/** Lists the records of one visible job, or with no `jobId` the caller's own or their firm's. */
export async function listForJob<Answer>(
  read: Read,
  jobId: string | undefined,
  list: (job: JobRow | undefined) => Promise<Answer>,
): Promise<Answer | Refusal> {
  const job = jobId ? await findVisibleJob(read, jobId) : undefined;
  return jobId && !job ? refuse("not_found", "Job") : list(job);
}
