import type {
  LoadDecision,
  NewCodeApproval,
  NewLoadDecision,
  NewPhotoReview,
} from "@tjd/core/contracts/loads";
import { checkUnfinished } from "@tjd/core/jobs/moves";
import { checkDecision } from "@tjd/core/loads/approval";
import { failuresAtDock } from "@tjd/core/loads/failures";
import { currentCheck } from "@tjd/core/loads/states";
import { checkLoadIsDue } from "@tjd/core/loads/submission";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { someoneElseHolds } from "../accounts/queries";
import { raiseAlert, type NewAlert } from "../alerts/raise";
import { redeemCode } from "../read-back/service";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { isRecovering } from "../http/epoch";
import type { JobRow } from "../jobs/queries";
import { lockJobToDecide, lockJobToDrive } from "./access";
import { checkRowsOf, updateCheck, type CheckRow } from "./queries";
import { recordDecision, applyDecision } from "./apply-decision";
import { approvalOf, changesUnheard } from "./standing";
import { loadLapsed } from "./voiding";

/** The check that was named, or else the job's current one. */
async function checkOf(
  { db, caller }: Write,
  jobId: string,
  checkId: string | undefined,
): Promise<CheckRow | Refusal> {
  const checks = (await checkRowsOf(db, [jobId])).filter(({ orgId }) => orgId === caller.orgId);
  const check = checkId ? checks.find(({ id }) => id === checkId) : currentCheck(checks);
  // A conflict, so that the approval of a check that was refused is kept along with it.
  return check ?? refuse("load_not_waiting");
}

function about(job: JobRow, check: CheckRow): Omit<NewAlert, "kind" | "message"> {
  return { orgId: check.orgId, refId: check.id, jobId: job.id, driverId: job.driverId };
}

/** A check is approved once. After that its approval can only be restored. */
async function approvalOutcome(write: Write, check: CheckRow): Promise<"approved" | "upheld"> {
  return check.state === "voided" && (await approvalOf(write, check)) ? "upheld" : "approved";
}

export async function decideLoad(
  write: Write,
  request: z.output<typeof NewLoadDecision>,
): Promise<LoadDecision | Refusal> {
  const { caller } = write;
  const { id, jobId, checkId, approved } = request;
  const reason = request.reason ?? "";
  const job = await lockJobToDecide(write, jobId);
  if (isRefusal(job)) return job;
  const check = await checkOf(write, jobId, checkId);
  // A job that has ended will have refused the check too.
  if (isRefusal(check)) return checkUnfinished(job.status) ?? check;

  // After a handover the load is the new driver's own as well.
  const driverId = job.driverId === caller.id ? caller.id : check.driverId;
  const someoneElseMayApprove = driverId !== caller.id || (await someoneElseHolds(write, "decide"));
  // Only a self-approval can have waited in an outbox, and so missed a change.
  const at = someoneElseMayApprove ? undefined : request.at;
  const unheard = approved && at !== undefined && (await changesUnheard(write, job, check, at));
  const changes = unheard && !isRefusal(unheard) ? unheard : [];
  const failures = fromJson(check.failures);
  const verdict =
    checkLoadIsDue(job.status) ??
    checkDecision(
      changes.length > 0
        ? { state: "waiting", driverId, failures: failuresAtDock(failures) }
        : { state: check.state, driverId, failures },
      { approved, reason, deciderId: caller.id, someoneElseMayApprove },
    );
  if (isRefusal(verdict)) return verdict;

  const { route } = verdict;
  const outcome = approved ? await approvalOutcome(write, check) : "rejected";
  const { decision } = await applyDecision(write, job, check, {
    id,
    outcome,
    route,
    by: caller,
    reason,
    changes,
    at,
  });
  if (route === "person") {
    const message = `${caller.name} ${outcome} the load of job ${job.number}${reason && `: ${reason}`}`;
    await raiseAlert(write, {
      ...about(job, check),
      kind: "load_decided",
      audience: "driver",
      message,
      detail: { outcome },
    });
  }
  if (!approved) await loadLapsed(write, job);
  return decision;
}

export async function approveByCode(
  write: Write,
  request: z.output<typeof NewCodeApproval>,
): Promise<LoadDecision | Refusal> {
  const { id, jobId, checkId, proof, at } = request;
  const { caller } = write;
  const job = await lockJobToDrive(write, jobId);
  if (isRefusal(job)) return job;
  const check = await checkOf(write, jobId, checkId);
  if (isRefusal(check)) return check;

  const conflict = async (refusal: Refusal, what: string): Promise<Refusal> => {
    const message = `${caller.name} entered a read-back code for job ${job.number}, but ${what}`;
    await raiseAlert(write, {
      ...about(job, check),
      kind: "code_conflict",
      audience: "both",
      message,
      occurredAt: at,
    });
    return refusal;
  };

  const code = await redeemCode(write, {
    driverId: caller.id,
    subjectId: checkId,
    purposes: ["load", "load_with_failures"],
    proof,
  });
  if (!code && isRecovering(write))
    return conflict(refuse("code_not_in_backup"), "the restored backup has no record of it");
  if (!code) return conflict(refuse("code_not_issued"), "no approver issued it");
  // The check may have synced, and been approved another way, while the driver was on the phone.
  if (check.state === "approved") return (await approvalOf(write, check))!;
  const changes = await changesUnheard(write, job, check, at);
  if (isRefusal(changes)) return conflict(changes, `the check had been ${check.state}`);
  if (code.purpose === "load" && failuresAtDock(fromJson(check.failures)).length > 0) {
    return conflict(refuse("load_code_misses_failure"), "it did not cover a failed item");
  }

  const by = { id: code.issuedBy, name: code.issuedByName };
  const { decision } = await applyDecision(write, job, check, {
    id,
    outcome: await approvalOutcome(write, check),
    route: "code",
    changes,
    by,
    reason: code.note,
    at,
  });
  return decision;
}

/** A concern alerts people, and never changes the approval. */
export async function reviewPhotos(
  write: Write,
  { jobId, checkId, concern }: z.output<typeof NewPhotoReview>,
): Promise<LoadDecision | Refusal> {
  const { caller } = write;
  const job = await lockJobToDecide(write, jobId);
  if (isRefusal(job)) return job;
  const check = await checkOf(write, jobId, checkId);
  if (isRefusal(check)) return check;
  if (check.queue !== "review") return refuse("load_not_in_review");
  const reviewer = await checkCallerMayApprove(write, check.driverId, "decide");
  if (isRefusal(reviewer)) return reviewer;

  await updateCheck(write.db, checkId, { queue: null });
  if (concern) {
    const message = `${caller.name} raised a concern about the load of job ${job.number}: ${concern}`;
    await raiseAlert(write, {
      ...about(job, check),
      kind: "load_concern",
      audience: "both",
      message,
    });
  }
  return recordDecision(write, check, {
    outcome: concern ? "concern" : "reviewed",
    by: caller,
    reason: concern,
  });
}
