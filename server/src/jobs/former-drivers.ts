import type { ReassignedJob } from "@tjd/core/contracts/jobs";
import { isOnBoard, type JobStatus } from "@tjd/core/jobs/states";
import { findUser } from "../accounts/queries";
import type { Read, Write } from "../http/context";
import type { Evidence } from "../http/route";
import { hasSentProof, markFreight, saveFormerDriver } from "./former-driver-queries";
import { presentJob } from "./present";
import type { JobRow } from "./queries";
import { jobAtVersion } from "./versions";

/** Remembers who has just lost a job, the version that they had, and whether it was on board. */
export async function noteFormerDriver(
  { db, now }: Write,
  { before, job }: { before: JobRow; job: JobRow },
): Promise<void> {
  const { id: jobId, driverId, version: jobVersion, status } = before;
  const keepsIt = driverId === job.driverId && job.status !== "draft";
  if (!driverId || status === "draft" || keepsIt) return;
  const hadFreightAt = isOnBoard(status) ? now : null;
  await saveFormerDriver(db, { jobId, driverId, jobVersion, hadFreightAt });
}

const MADE_WITH_FREIGHT = [
  "load_check",
  "load_code",
  "load_self_approval",
  "failed_delivery",
  "proof_of_delivery",
];

/** A driver with no signal may load a job that is no longer theirs. What they send shows it. */
export async function noteFreight(
  { db, caller, now }: Write,
  { kind, jobId }: Evidence,
  request: Record<string, unknown>,
): Promise<void> {
  const hasFreight = MADE_WITH_FREIGHT.includes(kind) || isOnBoard(request.status as JobStatus);
  if (jobId && hasFreight) await markFreight(db, jobId, caller.id, now);
}

/** The job as this driver last had it, and who is to take its freight. */
export async function presentReassigned(
  read: Read,
  job: JobRow,
  heldVersion: number,
): Promise<ReassignedJob> {
  const { db, caller } = read;
  const held = await presentJob(read, await jobAtVersion(db, job, heldVersion));
  const takerId = job.status === "cancelled" ? null : job.driverId;
  const taker = takerId ? await findUser(db, caller.orgId, takerId) : undefined;
  return {
    ...held,
    version: heldVersion,
    handTo: taker?.name ?? null,
    hasConflict: job.hasConflict === 1 && (await hasSentProof(db, job.id, caller.id)),
  };
}
