import { hasReached, isFinished } from "@tjd/core/jobs/states";
import { canBeVoided, currentCheck } from "@tjd/core/loads/states";
import {
  combinationChanges,
  loadChanges,
  type Combination,
  type LoadChange,
} from "@tjd/core/loads/voiding";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import type { JobEdited } from "../jobs/after-edit";
import type { JobMoved } from "../jobs/after-move";
import { lockJob, setLoadApproval, unfinishedJobsOf, type JobRow } from "../jobs/queries";
import { withdrawAuthorities } from "./authority-queries";
import { checkRowsOf, updateCheck, type CheckRow } from "./queries";
import { loadFactsOf } from "./records";
import { applyDecision, endWait } from "./apply-decision";
import { describeChanges } from "./wording";

/** A job's check was rejected or voided, and no other has taken its place. */
export const loadLapsed = hook<[write: Write, job: JobRow]>();

/** Before departure the job returns to the pickup; after it, the job is flagged where it is. */
export async function voidCheck(
  write: Write,
  job: JobRow,
  check: CheckRow,
  changes: LoadChange[],
  at?: number,
): Promise<JobRow> {
  const { caller } = write;
  const decision = { outcome: "voided", by: caller, changes, at } as const;
  const voided = await applyDecision(write, job, check, decision, {
    kind: "load_voided",
    reason: `The load needs a new check: ${describeChanges(changes)}`,
  });
  return voided.job;
}

/** Locks a job whose carrier has a check that is approved or waiting. */
async function checkInForce(
  write: Write,
  jobId: string,
): Promise<{ job: JobRow; check: CheckRow } | null> {
  const job = await lockJob(write, jobId);
  if (!job || isFinished(job.status)) return null;
  const checks = await checkRowsOf(write.db, [jobId]);
  const check = currentCheck(checks.filter(({ orgId }) => orgId === job.assigneeOrgId));
  return check && canBeVoided(check.state) ? { job, check } : null;
}

async function voidLatestCheck(
  write: Write,
  jobId: string,
  changesTo: (check: CheckRow) => LoadChange[],
  at?: number,
): Promise<void> {
  const found = await checkInForce(write, jobId);
  const changes = found ? changesTo(found.check) : [];
  if (!found || changes.length === 0) return;
  await loadLapsed(write, await voidCheck(write, found.job, found.check, changes, at));
}

/** Voids a job's approval, or its waiting check. Call it after saving the change; it may move the job. */
async function voidLoadApproval(write: Write, jobId: string, changes: LoadChange[]): Promise<void> {
  if (changes.length > 0) await voidLatestCheck(write, jobId, () => changes);
}

export async function followJobMove(
  write: Write,
  { job, event, isDirect }: JobMoved,
): Promise<void> {
  if (job.status === "cancelled") {
    for (const { id, queue } of await checkRowsOf(write.db, [job.id])) {
      if (queue === "waiting") await updateCheck(write.db, id, { queue: null });
    }
  } else if (isDirect && event.kind !== "step" && !hasReached(job.status, "loaded")) {
    await voidLoadApproval(write, job.id, [event.kind === "undone" ? "step_undone" : "unassigned"]);
  }
}

export function followJobEdit(write: Write, { before, job, outcome }: JobEdited): Promise<void> {
  const changes: LoadChange[] = loadChanges(loadFactsOf(before), loadFactsOf(job));
  if (outcome && outcome.kind !== "handover") changes.push("unassigned");
  return voidLoadApproval(write, job.id, changes);
}

/** A job that leaves its carrier takes none of that firm's approvals, and leaves it no work. */
export async function releaseLoad(write: Write, jobId: string): Promise<void> {
  const found = await checkInForce(write, jobId);
  if (found) await voidCheck(write, found.job, found.check, ["unassigned"]);
  await dropLoadWork(write, jobId);
}

/** Ends a job's waiting checks, reviews and pre-authorisations, in nobody's name. */
export async function dropLoadWork(write: Write, jobId: string): Promise<void> {
  await withdrawAuthorities(write, "jobId", jobId);
  for (const check of await checkRowsOf(write.db, [jobId])) {
    if (check.state === "waiting") await endWait(write, check, "replaced");
    else if (check.queue) await updateCheck(write.db, check.id, { queue: null });
  }
  await setLoadApproval(write, jobId, "none");
}

/** A driver took another vehicle or other trailers at `at`: checks made before then no longer hold. */
export async function voidLoadsOffCombination(
  write: Write,
  driverId: string,
  combination: Combination,
  at: number,
): Promise<void> {
  for (const job of await unfinishedJobsOf(write.db, driverId)) {
    if (job.loadApproval === "none") continue;
    await voidLatestCheck(
      write,
      job.id,
      (check) =>
        Math.min(check.submittedAt, check.receivedAt) <= at
          ? combinationChanges(loadFactsOf(check), combination)
          : [],
      at,
    );
  }
}
