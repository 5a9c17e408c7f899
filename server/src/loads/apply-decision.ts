import type { LoadDecision } from "@tjd/core/contracts/loads";
import {
  jobStateAfter,
  type ApprovalRoute,
  type CheckState,
  type DecisionOutcome,
} from "@tjd/core/loads/states";
import type { LoadChange } from "@tjd/core/loads/voiding";
import { iso } from "@tjd/core/time/iso";
import { raiseAlert } from "../alerts/raise";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { toFlag, toJson } from "../db/table";
import type { Work, Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { setLoadApproval, type JobRow } from "../jobs/queries";
import { recordMove, type JobMove } from "../jobs/record-move";
import { describeChanges } from "./wording";
import { insertDecision, updateCheck, type CheckRow } from "./queries";

type Check = Pick<CheckRow, "id" | "jobId" | "queue">;

export interface Decision<Outcome extends DecisionOutcome = DecisionOutcome> {
  outcome: Outcome;
  id?: string;
  route?: ApprovalRoute;
  /** Null for the organisation's own setting. */
  by: { id: string; name: string } | null;
  reason?: string;
  changes?: LoadChange[];
  withdrawn?: boolean;
  /** Default: now. */
  at?: number;
}

/** Adds to a check's history, and to the audit log. */
export async function recordDecision(
  write: Write,
  check: Check,
  decision: Decision,
): Promise<LoadDecision> {
  const {
    id = newId(),
    outcome,
    route = null,
    by,
    reason = "",
    changes = [],
    withdrawn = false,
    at = write.now,
  } = decision;
  const entry = { id, jobId: check.jobId, checkId: check.id, outcome, route, reason };
  await insertDecision(write.db, {
    ...entry,
    ...receiptOf(write, at),
    byUserId: by?.id ?? null,
    changes: toJson(changes),
    withdrawn: toFlag(withdrawn),
    at,
  });
  const recorded = { ...entry, byName: by?.name ?? null, changes, withdrawn, at: iso(at) };
  await audit(write, {
    action: outcome,
    subjectKind: "load_check",
    subjectId: check.id,
    after: recorded,
  });
  return recorded;
}

/** Takes a check off the waiting list. */
export async function endWait(
  work: Work,
  check: Check,
  state: CheckState,
  needsReview = false,
): Promise<void> {
  // Voiding an approval does not excuse its photos from review.
  const queue = needsReview || check.queue === "review" ? "review" : null;
  await updateCheck(work.db, check.id, { state, queue });
}

async function tellOfMissedChanges(work: Work, job: JobRow, approval: LoadDecision): Promise<void> {
  await raiseAlert(work, {
    orgId: job.assigneeOrgId,
    kind: "load_upheld",
    refId: approval.checkId,
    occasion: approval.id,
    audience: "both",
    driverId: job.driverId,
    jobId: job.id,
    message: `Job ${job.number} was loaded without word that ${describeChanges(approval.changes)}. Its approval stands, and goes to review.`,
  });
}

/**
 * The only way that a job's load becomes approved, rejected or void. The job is locked, and
 * `check` is its current one. `move` adds to the job's event, when the job moves.
 */
export async function applyDecision(
  write: Write,
  job: JobRow,
  check: Check,
  decision: Decision<"approved" | "rejected" | "voided" | "upheld">,
  move: Partial<JobMove> = {},
): Promise<{ job: JobRow; decision: LoadDecision }> {
  const { outcome, route, withdrawn, changes = [], at } = decision;
  const state = outcome === "upheld" ? "approved" : outcome;
  const missedChanges = state === "approved" && changes.length > 0;
  const unseen = route === "preauthorised" || route === "code" || withdrawn || missedChanges;
  await endWait(write, check, state, unseen);
  const recorded = await recordDecision(write, check, decision);
  if (missedChanges) await tellOfMissedChanges(write, job, recorded);

  const { status, loadApproval } = jobStateAfter(job.status, state);
  const staysPut = status === job.status && move.kind === undefined;
  if (staysPut)
    return { job: await setLoadApproval(write, job.id, loadApproval), decision: recorded };
  const moved = await recordMove(write, job, { ...move, status, at }, { loadApproval });
  return { job: moved.job, decision: recorded };
}
