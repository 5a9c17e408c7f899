import { positionOf } from "@tjd/core/contracts/common";
import type { JobEventKind, JobStatus } from "@tjd/core/jobs/states";
import type { JobAspect } from "@tjd/core/jobs/versions";
import { newId } from "../db/ids";
import type { Row } from "../db/schema";
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { followMove } from "./after-move";
import { insertEvent } from "./event-queries";
import { updateJob, type JobChange, type JobRow } from "./queries";
import type { MadeOn } from "./versions";

export interface JobMove {
  status: JobStatus;
  /** Default: a step. */
  kind?: JobEventKind;
  id?: string;
  /** Default: now. */
  at?: number;
  /** Default: the caller. */
  byUserId?: string | null;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  reason?: string | null;
  enteredByOffice?: boolean;
  /** Of the step, check or proof behind the move. Default: the version that the move leaves. */
  madeOn?: MadeOn;
  missedChanges?: JobAspect[];
  /** Asked for by itself. An edit, proof or decision that moves a job tells and audits in its own words. */
  isDirect?: boolean;
}

/** `job` is as the move left it, but with the driver whom the event names. */
export async function recordEvent(
  write: Write,
  job: JobRow,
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
    byUserId: move.byUserId ?? write.caller.id,
    driverId: job.driverId,
    reason: move.reason || null,
    enteredByOffice: toFlag(move.enteredByOffice ?? false),
    jobVersion: move.madeOn?.jobVersion ?? job.version,
    jobVersionInferred: move.madeOn?.jobVersionInferred ?? 0,
    missedChanges: move.missedChanges?.length ? toJson(move.missedChanges) : null,
    ...receiptOf(write, at),
  };
  await insertEvent(write.db, event);
  return event;
}

function columnsFor({ status, at }: JobMove, now: number): JobChange {
  if (status === "scheduled") return { wasDispatched: 1 };
  if (status === "delivered") return { finishedAt: at ?? now, cancelledAt: null };
  if (status !== "cancelled") return {};
  return { finishedAt: now, cancelledAt: now, deliveryProblem: null };
}

/** The only way that a job moves, with any other `change`. Lock it and ask `checkMove` first. */
export async function recordMove(
  write: Write,
  before: JobRow,
  move: JobMove,
  change: JobChange = {},
): Promise<{ job: JobRow; event: Row<"jobEvents"> }> {
  const job = await updateJob(write, before, {
    ...columnsFor(move, write.now),
    ...change,
    status: move.status,
    eventCount: before.eventCount + 1,
  });
  const { driverId } = move.status === "draft" ? before : job;
  const event = await recordEvent(write, { ...job, driverId }, move);
  await followMove(write, { before, job, event, isDirect: move.isDirect ?? false });
  return { job, event };
}
