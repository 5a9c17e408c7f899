import type { ReadBackProof } from "@tjd/core/contracts/read-back";
import {
  loadsApi,
  type LoadDecision,
  type NewLoadCheck,
  type OwnLoadCheck,
} from "@tjd/core/contracts/loads";
import { isFinished } from "@tjd/core/jobs/states";
import { canBeVoided, currentCheck, jobStateAfter, type CheckState } from "@tjd/core/loads/states";
import { changesReported, checkLoadIsDue } from "@tjd/core/loads/submission";
import { combinationChanges, type Combination, type LoadChange } from "@tjd/core/loads/voiding";
import { isRefusal } from "@tjd/core/refusals";
import { callTo } from "../api/call";
import { defineOperation, type Operation, type Workset } from "../operation";
import type { StoredFile } from "../stored-file";
import { jobSubject, withJob } from "./jobs";

export interface LoadCheckPayload {
  body: NewLoadCheck;
  files: StoredFile[];
  /** The check as the device judged it, shown until the server's own is pulled. */
  check: OwnLoadCheck;
  /** The outbox subjects of other freight that decides whether this load fits, which goes first. */
  weighedAfter: string[];
}

export interface DeviceApproval {
  id: string;
  jobId: string;
  checkId: string;
  at: string;
}

export function checksOf(workset: Workset, jobId: string): OwnLoadCheck[] {
  return workset.loadChecks.filter((check) => check.jobId === jobId);
}

export function currentCheckOf(workset: Workset, jobId: string): OwnLoadCheck | undefined {
  return currentCheck(checksOf(workset, jobId));
}

export function decisionOn(
  check: Pick<OwnLoadCheck, "id" | "jobId">,
  decision: Pick<LoadDecision, "outcome" | "at"> & Partial<LoadDecision>,
): LoadDecision {
  const blank = { route: null, byName: null, reason: "", changes: [], withdrawn: false };
  const id = `${check.id}:${decision.outcome}`;
  return { id, jobId: check.jobId, checkId: check.id, ...blank, ...decision };
}

/** Stores a job's latest check, and moves the job to match it. */
function withCheck(workset: Workset, check: OwnLoadCheck): Workset {
  const { state } = check;
  const held = workset.loadChecks.some(({ id }) => id === check.id);
  const loadChecks = held
    ? workset.loadChecks.map((other) => (other.id === check.id ? check : other))
    : [...workset.loadChecks, check];
  return withJob({ ...workset, loadChecks }, check.jobId, ({ status }) =>
    state === "replaced" ? null : jobStateAfter(status, state),
  );
}

function decided(check: OwnLoadCheck, state: CheckState, decision: LoadDecision): OwnLoadCheck {
  return { ...check, state, decisions: [...check.decisions, decision] };
}

function voided(check: OwnLoadCheck, changes: LoadChange[], at: string): OwnLoadCheck {
  return decided(check, "voided", decisionOn(check, { outcome: "voided", changes, at }));
}

function checksOffCombination(workset: Workset, combination: Combination): OwnLoadCheck[] {
  return workset.loadChecks.filter(
    (check) => canBeVoided(check.state) && combinationChanges(check, combination).length > 0,
  );
}

/**
 * The outbox subjects that must reach the server before this change of units. Jobs delivered on
 * the device are among them: until its proof arrives, the server would void such a job's load.
 */
export function subjectsVoidedBy(workset: Workset, combination: Combination): string[] {
  return checksOffCombination(workset, combination).map(jobSubject);
}

/** Voids the checks made before `at` on another vehicle or other trailers. */
export function voidOffCombination(
  workset: Workset,
  combination: Combination,
  at: string,
): Workset {
  return checksOffCombination(workset, combination)
    .filter((check) =>
      workset.jobs.some((job) => job.id === check.jobId && !isFinished(job.status)),
    )
    .filter((check) => Date.parse(check.submittedAt) <= Date.parse(at))
    .map((check) => voided(check, combinationChanges(check, combination), at))
    .reduce(withCheck, workset);
}

export const submitLoadCheck = defineOperation<LoadCheckPayload>({
  name: "load.check.v1",
  request: ({ body }) => callTo(loadsApi.submitCheck, { body }),
  subject: ({ check }) => jobSubject(check),
  // A trailer swap that arrived after this check would void it.
  after: ({ weighedAfter }) => ["shift", ...weighedAfter],
  files: ({ files }) => files,
  apply(workset, { check }) {
    const job = workset.jobs.find(({ id }) => id === check.jobId);
    const earlier = checksOf(workset, check.jobId);
    const latest = currentCheck(earlier);
    const changes = changesReported(latest, check);
    if (!job || checkLoadIsDue(job.status) || isRefusal(changes)) return workset;
    if (earlier.some(({ id }) => id === check.id)) return workset;
    if (!latest || !canBeVoided(latest.state)) return withCheck(workset, check);
    const outdated: OwnLoadCheck =
      latest.state === "approved"
        ? voided(latest, changes, check.submittedAt)
        : { ...latest, state: "replaced" };
    return [outdated, check].reduce(withCheck, workset);
  },
});

function approve(workset: Workset, approval: DeviceApproval, how: Partial<LoadDecision>): Workset {
  const check = workset.loadChecks.find(({ id }) => id === approval.checkId);
  if (check?.state !== "waiting") return workset;
  const decision = decisionOn(check, { ...how, outcome: "approved", at: approval.at });
  return withCheck(workset, decided(check, "approved", decision));
}

export const approveByCode = defineOperation<DeviceApproval & { proof: ReadBackProof }>({
  name: "load.code.v1",
  request: (body) => callTo(loadsApi.approveByCode, { body }),
  subject: jobSubject,
  apply: (workset, approval) => approve(workset, approval, { route: "code" }),
});

export const approveOwnLoad = defineOperation<DeviceApproval & { reason: string }>({
  name: "load.self.v1",
  request: (approval) => callTo(loadsApi.decide, { body: { ...approval, approved: true } }),
  subject: jobSubject,
  apply: (workset, approval) =>
    approve(workset, approval, {
      route: "self",
      byName: workset.user.name,
      reason: approval.reason,
    }),
});

export const operations: Operation[] = [submitLoadCheck, approveByCode, approveOwnLoad];
