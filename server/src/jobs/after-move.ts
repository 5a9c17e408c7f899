import { hasReached, isOnBoard, STATUS_PHRASES } from "@tjd/core/jobs/states";
import { resolveAlerts } from "../alerts/raise";
import { audit } from "../audit/audit";
import type { Row } from "../db/schema";
import type { Write } from "../http/context";
import { checkRowsOf } from "../loads/queries";
import { voidLoadApproval } from "../loads/voiding";
import { withdrawOfferOfFinished } from "../partners/endings";
import { jobTitle, resolveJobAlerts, tellCarrier, tellDrivers, tellOtherFirm } from "./alerts";
import type { JobRow } from "./queries";

type Event = Row<"jobEvents">;

async function followCancellation(write: Write, before: JobRow, job: JobRow): Promise<void> {
  await resolveJobAlerts(
    write,
    job,
    ["job_late", "job_declined", "job_driver_inactive", "delivery_failed"],
    "Job cancelled",
  );
  for (const { id } of await checkRowsOf(write.db, [job.id])) {
    await resolveAlerts(write, { kind: "load_waiting", refId: id }, "Job cancelled");
  }
  const freight = isOnBoard(before.status) ? ". Its freight is on board: ring the office" : "";
  await tellDrivers(write, before, job, `was cancelled${freight}`);
  await tellOtherFirm(write, job, "was cancelled");
  await withdrawOfferOfFinished(write, job);
}

async function followStepBack(
  write: Write,
  before: JobRow,
  job: JobRow,
  event: Event,
): Promise<void> {
  if (!hasReached(job.status, "loaded")) {
    await voidLoadApproval(write, job.id, [event.kind === "undone" ? "step_undone" : "unassigned"]);
  }
  if (job.status === "draft")
    await resolveJobAlerts(write, job, ["job_driver_inactive"], "Unassigned");
  await tellDrivers(
    write,
    before,
    job,
    `is ${STATUS_PHRASES[job.status]} again: a step was undone`,
  );
  if (event.kind !== "declined") return;
  await tellCarrier(write, before, {
    kind: "job_declined",
    occasion: event.id,
    occurredAt: event.at,
    message: `${write.caller.name} declined ${jobTitle(job)}: ${event.reason}`,
  });
}

/** All that follows from a move that was not simply the driver's next step. */
export async function followMove(
  write: Write,
  before: JobRow,
  job: JobRow,
  event: Event,
): Promise<void> {
  const isCancellation = job.status === "cancelled";
  if (isCancellation) await followCancellation(write, before, job);
  else if (event.kind !== "step") await followStepBack(write, before, job, event);

  if (isCancellation || event.enteredByOffice || event.kind === "unassigned") {
    const stepAction = isCancellation ? "cancelled" : "step entered";
    await audit(write, {
      action: event.kind === "step" ? stepAction : event.kind,
      subjectKind: "job",
      subjectId: job.id,
      before: { status: before.status },
      after: { status: job.status, reason: event.reason },
    });
  }
}
