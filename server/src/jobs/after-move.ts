import { isOnBoard, STATUS_PHRASES } from "@tjd/core/jobs/states";
import type { Row } from "../db/schema";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { jobTitle, tellCarrier, tellDrivers, tellOtherFirm } from "./alerts";
import { noteFormerDriver } from "./former-drivers";
import type { JobRow } from "./queries";
import { auditJobChange } from "./shared-audit";

export interface JobMoved {
  before: JobRow;
  job: JobRow;
  event: Row<"jobEvents">;
  isDirect: boolean;
}

async function tellOfMove(write: Write, { before, job, event, isDirect }: JobMoved): Promise<void> {
  if (!isDirect) return;
  if (job.status === "cancelled") {
    const freight = isOnBoard(before.status) ? ". Its freight is on board: ring the office" : "";
    await tellDrivers(write, before, job, `was cancelled${freight}`);
    await tellOtherFirm(write, job, "was cancelled");
  } else if (event.kind !== "step") {
    const status = STATUS_PHRASES[job.status];
    await tellDrivers(write, before, job, `is ${status} again: a step was undone`);
  }
  if (event.kind !== "declined") return;
  await tellCarrier(write, before, {
    kind: "job_declined",
    occasion: event.id,
    occurredAt: event.at,
    message: `${write.caller.name} declined ${jobTitle(job)}: ${event.reason}`,
  });
}

async function auditMove(write: Write, { before, job, event, isDirect }: JobMoved): Promise<void> {
  const isCancellation = job.status === "cancelled";
  const isByOffice = isCancellation || event.enteredByOffice || event.kind === "unassigned";
  if (!isDirect || !isByOffice) return;
  const stepAction = isCancellation ? "cancelled" : "step entered";
  await auditJobChange(write, before, {
    action: event.kind === "step" ? stepAction : event.kind,
    subjectKind: "job",
    subjectId: job.id,
    before: { status: before.status },
    after: { status: job.status, reason: event.reason },
  });
}

/** The load's check and approval follow their job, which this may move again. */
export const loadAfterMove = hook<[write: Write, moved: JobMoved]>();
/** So does an offer of the job to a partner. */
export const offerAfterMove = hook<[write: Write, moved: JobMoved]>();

/** All that follows a job's move, in order. */
const AFTER_A_MOVE = [loadAfterMove, noteFormerDriver, tellOfMove, offerAfterMove, auditMove];

export async function followMove(write: Write, moved: JobMoved): Promise<void> {
  for (const step of AFTER_A_MOVE) await step(write, moved);
}
