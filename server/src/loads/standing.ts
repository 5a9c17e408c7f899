import { can } from "@tjd/core/access/roles";
import type { LoadDecision } from "@tjd/core/contracts/loads";
import { checkIsWaiting, couldBeUnheard } from "@tjd/core/loads/approval";
import { changesMissed } from "@tjd/core/loads/failures";
import { canBeVoided } from "@tjd/core/loads/states";
import type { LoadChange } from "@tjd/core/loads/voiding";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { lockOwnJob } from "../jobs/access";
import type { JobRow } from "../jobs/queries";
import { despiteUnheard, type Loading } from "../jobs/unheard";
import { versionsOf } from "../jobs/version-queries";
import { versionHad } from "../jobs/versions";
import { lockJobToDrive } from "./access";
import { applyDecision } from "./apply-decision";
import { checkRowsOf, decisionsOf, lastVoidingOf, type CheckRow } from "./queries";

// What a driver did on an approval that was good at the time is never undone. It goes to review.

/** A handler answers whether it gave the job back to the driver who loaded it. */
export const loadingRefused = hook<[write: Write, loading: Loading], boolean>();

/** Applies a driver's record, even if its job left their firm while they had no signal. */
export function recordLoading<Answer>(
  write: Write,
  loading: Loading,
  record: () => Promise<Answer | Refusal>,
): Promise<Answer | Refusal> {
  return despiteUnheard(write, record, () => loadingRefused(write, loading));
}

/** The caller's last check of a job, unless one that stands has taken its place. */
async function lapsedCheckOf({ db, caller }: Write, jobId: string): Promise<CheckRow | undefined> {
  const checks = (await checkRowsOf(db, [jobId])).filter(({ orgId }) => orgId === caller.orgId);
  if (checks.some(({ state }) => canBeVoided(state))) return undefined;
  return checks.findLast(({ driverId }) => driverId === caller.id);
}

export async function approvalOf(
  { db }: Write,
  check: CheckRow,
): Promise<LoadDecision | undefined> {
  const decisions = await decisionsOf(db, [check.jobId]);
  return decisions.find(({ checkId, outcome }) => checkId === check.id && outcome === "approved");
}

/** The office's changes that voided the caller's latest check, if their device had not heard. */
async function unheardVoiding(
  write: Write,
  job: JobRow,
  check: CheckRow,
  acted: { jobVersion: number; at?: number },
): Promise<LoadChange[] | null> {
  if (check.state !== "voided") return null;
  if ((await lapsedCheckOf(write, job.id))?.id !== check.id) return null;
  const voiding = await lastVoidingOf(write.db, check);
  // The office voids by making a version, or by giving the job to a driver who then does. A
  // driver's own change of units makes no version.
  const isByAnotherDriver = (driverId: string | null): boolean =>
    driverId === voiding.byUserId && driverId !== check.driverId;
  const isByLaterVersion = (await versionsOf(write.db, job)).some(
    ({ version, at, byUserId, driverId }) =>
      version > acted.jobVersion &&
      ((at === voiding.receivedAt && byUserId === voiding.byUserId) || isByAnotherDriver(driverId)),
  );
  const isUnheard = isByLaterVersion && couldBeUnheard(voiding.receivedAt, acted.at ?? write.now);
  return isUnheard ? fromJson(voiding.changes) : null;
}

/** For an approval given on a device: what had changed unknown to it, or why it came too late. */
export async function changesUnheard(
  write: Write,
  job: JobRow,
  check: CheckRow,
  at?: number,
): Promise<LoadChange[] | Refusal> {
  const missed = changesMissed(fromJson(check.failures));
  const since = await unheardVoiding(write, job, check, { jobVersion: check.jobVersion, at });
  return since ? [...new Set([...missed, ...since])] : (checkIsWaiting(check.state) ?? missed);
}

/** Restores the approval that a driver left on, which the office had voided unknown to them. */
export async function upholdForDeparture(write: Write, departure: Loading): Promise<boolean> {
  const { jobId, at } = departure;
  const held = await lockOwnJob(write, jobId);
  if (isRefusal(held) || !can(write.caller, "drive")) return false;
  const check = await lapsedCheckOf(write, jobId);
  if (!check) return false;
  const madeOn = await versionHad(write, held, departure);
  const changes = await unheardVoiding(write, held.job, check, { ...madeOn, at });
  if (!changes || !(await approvalOf(write, check))) return false;

  await loadingRefused(write, departure);
  const job = await lockJobToDrive(write, jobId);
  if (isRefusal(job)) return false;
  const move = { madeOn, reason: "The approval that the driver left on was upheld" };
  await applyDecision(write, job, check, { outcome: "upheld", by: null, changes, at }, move);
  return true;
}
