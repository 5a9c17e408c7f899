import { positionOf } from "@tjd/core/contracts/common";
import type { JobEventKind, JobStatus } from "@tjd/core/jobs/states";
import { newId } from "../db/ids";
import type { Row, RowChange } from "../db/schema";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { insertEvent } from "./event-queries";
import { updateJob, type JobRow } from "./queries";

export interface JobMove {
  status: JobStatus;
  /** Default: a step. */
  kind?: JobEventKind;
  id?: string;
  /** Default: now. */
  at?: number;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  reason?: string | null;
  enteredByOffice?: boolean;
}

/** `job` is as the move left it, but with the driver whom the event names. */
export async function recordEvent(
  write: Write,
  job: Pick<JobRow, "id" | "assigneeOrgId" | "driverId" | "eventCount">,
  move: JobMove,
): Promise<Row<"jobEvents">> {
  const at = move.at ?? write.now;
  const event = {
    id: move.id ?? newId(),
    jobId: job.id,
    sequence: job.eventCount,
    orgId: job.assigneeOrgId,
    kind: move.kind ?? "step",
    status: move.status,
    at,
    ...positionOf(move),
    byUserId: write.caller.id,
    driverId: job.driverId,
    reason: move.reason || null,
    enteredByOffice: toFlag(move.enteredByOffice ?? false),
    ...receiptOf(write, at),
  };
  await insertEvent(write.db, event);
  return event;
}

function columnsFor({ status, at }: JobMove, now: number): RowChange<"jobs"> {
  if (status === "scheduled") return { wasDispatched: 1 };
  if (status === "delivered") return { finishedAt: at ?? now, cancelledAt: null, lateAt: null };
  if (status !== "cancelled") return {};
  return { finishedAt: now, cancelledAt: now, lateAt: null, deliveryProblem: null };
}

/** Moves a locked job and writes its event, with any other `change`. Ask `checkMove` first. */
export async function recordMove(
  write: Write,
  before: JobRow,
  move: JobMove,
  change: RowChange<"jobs"> = {},
): Promise<{ job: JobRow; event: Row<"jobEvents"> }> {
  const job = await updateJob(write, before, {
    ...columnsFor(move, write.now),
    ...change,
    status: move.status,
    eventCount: before.eventCount + 1,
  });
  const { driverId } = move.status === "draft" ? before : job;
  return { job, event: await recordEvent(write, { ...job, driverId }, move) };
}
