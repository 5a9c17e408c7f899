import { isFinished } from "@tjd/core/jobs/states";
import { LOAD_WAIT_ALERT_MS } from "@tjd/core/loads/approval";
import { MINUTE } from "@tjd/core/time/units";
import { raiseAlert } from "../alerts/raise";
import type { Scope } from "../http/context";
import { transact } from "../http/transact";
import { lockJob } from "../jobs/queries";
import { checkRowsOf, updateCheck } from "./queries";
import { checksWaitingTooLong } from "./queue-queries";

export async function alertOnLongWaits(scope: Scope): Promise<void> {
  for (const { id, jobId } of await checksWaitingTooLong(scope)) {
    await transact(scope, async (work) => {
      const job = await lockJob(work, jobId);
      const check = (await checkRowsOf(work.db, [jobId])).find((one) => one.id === id);
      if (!job || !check || check.alertDueAt === null) return;
      if (isFinished(job.status))
        return updateCheck(work.db, id, { alertDueAt: null, queue: null });

      await updateCheck(work.db, id, { alertDueAt: null });
      await raiseAlert(work, {
        orgId: check.orgId,
        kind: "load_waiting",
        refId: id,
        jobId,
        driverId: check.driverId,
        occurredAt: check.alertDueAt,
        message: `${check.driverName} has waited ${LOAD_WAIT_ALERT_MS / MINUTE} minutes for a decision on the load of job ${job.number}`,
      });
    });
  }
}
