import { can, type RoleHolder } from "../access/roles";
import { refuse, type Refusal } from "../refusals";
import type { JobStatus } from "./states";

export interface JobParties {
  ownerOrgId: string;
  /** The firm that carries the job: the owner, until a partner accepts it. */
  assigneeOrgId: string;
  driverId: string | null;
  status: JobStatus;
}

interface Person extends RoleHolder {
  id: string;
  orgId: string;
}

/** What one person may do with one job. */
export interface JobRights {
  drives: boolean;
  /** Held the job once, so their evidence is still kept. */
  drove: boolean;
  /** In the office of the owner or of the assignee. */
  watches: boolean;
  /** Edits and cancels the job, and sees its pricing notes. */
  dispatchesForOwner: boolean;
  /** Picks the driver and vehicle, enters steps and settles conflicts. */
  dispatchesForAssignee: boolean;
}

export function rightsOver(job: JobParties, person: Person, everHeld = false): JobRights {
  const isOwner = job.ownerOrgId === person.orgId;
  const isAssignee = job.assigneeOrgId === person.orgId;
  const drives = job.driverId === person.id && job.status !== "draft" && can(person, "drive");
  return {
    drives,
    drove: everHeld && !drives,
    watches: (isOwner || isAssignee) && can(person, "watch"),
    dispatchesForOwner: isOwner && can(person, "dispatch"),
    dispatchesForAssignee: isAssignee && can(person, "dispatch"),
  };
}

export function maySee(rights: JobRights): boolean {
  return rights.drives || rights.watches;
}

/**
 * Of a job that they may see, whether they also see what one firm recorded on it. The owner's
 * office sees every carrier's records; nobody else sees another firm's.
 */
export function seesRecordsBy(
  orgId: string,
  job: Pick<JobParties, "ownerOrgId">,
  person: Person,
): boolean {
  return orgId === person.orgId || (job.ownerOrgId === person.orgId && can(person, "watch"));
}

/** The firm that settles a proof's conflict: the carrier for its own, and else the owner. */
export function settlerOf(proof: { orgId: string }, job: JobParties): string {
  return proof.orgId === job.assigneeOrgId ? job.assigneeOrgId : job.ownerOrgId;
}

export function checkOwner(rights: JobRights): Refusal | null {
  if (rights.dispatchesForOwner) return null;
  return refuse(rights.dispatchesForAssignee ? "job_owner_only" : "not_allowed");
}

export function checkAssignee(rights: JobRights): Refusal | null {
  if (rights.dispatchesForAssignee) return null;
  return refuse(rights.dispatchesForOwner ? "job_assignee_only" : "not_allowed");
}

/** The driver works a job, or the carrier's dispatcher enters the work for them. */
export function checkCarrier(rights: JobRights): Refusal | null {
  if (rights.drives || rights.dispatchesForAssignee) return null;
  return rights.drove ? refuse("job_reassigned") : checkAssignee(rights);
}
