import { isFinished, isUnderWay } from "@tjd/core/jobs/states";
import { LOAD_WAIT_ALERT_MS } from "@tjd/core/loads/approval";
import { MINUTE } from "@tjd/core/time/units";
import type { Cause, Ending, StoredAlert, Subject, TrueAlert } from "../alerts/causes";
import type { Db } from "../db/schema";
import { fromJson } from "../db/table";
import { doneWith } from "../jobs/alert-causes";
import { JOB, type JobFacts } from "../jobs/alert-queries";
import { forCarrier } from "../jobs/alerts";
import { latestEvent } from "../jobs/event-queries";
import { checkRowsOf, decisionsOf, queuesOf, type QueuedCheck } from "./queries";
import { describeChanges } from "./wording";

export const loadWaiting: Cause<"load_waiting", JobFacts> = {
  kind: "load_waiting",
  subject: JOB,
  async find(job, { db, now }) {
    async function otherwise(alert: StoredAlert): Promise<string | null> {
      const { state } = (await checkRowsOf(db, [job.id])).find(({ id }) => id === alert.refId)!;
      return state === "waiting" ? doneWith(job, alert) : `The check was ${state}`;
    }
    const isWaiting = job.loadApproval === "pending" && !isFinished(job.status);
    const check = isWaiting && (await checkRowsOf(db, [job.id])).at(-1);
    if (!check) return { alerts: [], otherwise };
    const dueAt = check.receivedAt + LOAD_WAIT_ALERT_MS;
    if (now < dueAt) return { alerts: [], otherwise, holdsUntil: dueAt };
    const { id: refId, orgId, driverId, driverName } = check;
    const message = `${driverName} has waited ${LOAD_WAIT_ALERT_MS / MINUTE} minutes for a decision on the load of job ${job.number}`;
    return {
      alerts: [{ orgId, refId, jobId: job.id, driverId, occurredAt: dueAt, message }],
      otherwise,
    };
  },
};

/** The office is told if the load had left, and the driver unless they voided it themselves. */
async function recheckAlerts(db: Db, job: JobFacts): Promise<TrueAlert[]> {
  if (job.loadApproval === "approved" || job.status === "draft" || isFinished(job.status))
    return [];
  const voiding = await latestEvent(db, job.id, "load_voided");
  if (voiding?.orgId !== job.assigneeOrgId || voiding.status === "draft") return [];
  const hadLeft = isUnderWay(voiding.status);
  if (!hadLeft && voiding.byUserId === job.driverId) return [];

  const check = (await checkRowsOf(db, [job.id])).findLast(({ state }) => state === "voided");
  const decision = (await decisionsOf(db, [job.id])).findLast(
    ({ checkId, outcome }) => checkId === check?.id && outcome === "voided",
  );
  if (!decision) return [];
  const message = `The load of job ${job.number} needs a new check: ${describeChanges(decision.changes)}`;
  return [
    forCarrier(job, { occasion: decision.checkId, audience: hadLeft ? "both" : "driver", message }),
  ];
}

export const loadToRecheck: Cause<"load_recheck", JobFacts> = {
  kind: "load_recheck",
  subject: JOB,
  find: async (job, { db }) => ({
    alerts: await recheckAlerts(db, job),
    otherwise(alert) {
      if (job.loadApproval === "approved") return "A fresh check was approved";
      const change =
        alert.driverId === job.driverId ? "The load changed again" : "Assignment changed";
      return doneWith(job, alert) ?? change;
    },
  }),
};

export const decisionOvertaken: Ending<JobFacts> = {
  kind: "load_decided",
  subject: JOB,
  resolution(job, alert) {
    if (isFinished(job.status)) return doneWith(job, alert);
    if (alert.driverId !== job.driverId) return "Assignment changed";
    if (job.loadApproval === fromJson(alert.detail).outcome) return null;
    return job.loadApproval === "none" ? "The load needs a new check" : "A new check was sent";
  },
};

const CHECK: Subject<QueuedCheck> = {
  name: "load_check",
  watches: { loadChecks: { columns: ["queue"] } },
  load: queuesOf,
};

export const upheldLoadReviewed: Ending<QueuedCheck> = {
  kind: "load_upheld",
  subject: CHECK,
  resolution: ({ queue }) => (queue === "review" ? null : "No longer waiting for a review"),
};
