import type { NewJobEvent } from "@tjd/core/contracts/jobs";
import type { NewLoadDecision } from "@tjd/core/contracts/loads";
import { hasReached } from "@tjd/core/jobs/states";
import { clockFrom } from "@tjd/core/time/device-clock";
import type { z } from "zod";
import type { Row } from "../db/schema";
import { fromJson } from "../db/table";
import { recordFailure } from "../deliveries/failures";
import type { Write } from "../http/context";
import { requestMove } from "../jobs/unheard";
import { approveByCode, decideLoad } from "../loads/decide";
import { submitCheck } from "../loads/submit";
import {
  idOnceApplied,
  isTripKind,
  recordsHolding,
  type TripKind,
} from "../refused-records/applied-queries";

const APPLIED_LATE = "Refused at first, and applied once the job was back with its driver";

async function takeStep(write: Write, step: z.output<typeof NewJobEvent>): Promise<void> {
  // A driver who went on to deliver no longer means to decline.
  if (hasReached(step.status, "accepted"))
    await requestMove(write, { ...step, reason: APPLIED_LATE });
}

/** Only an approver's decision is ever kept, so its driver had that right when it arrived. */
async function approveOwnLoad(
  write: Write,
  approval: z.output<typeof NewLoadDecision>,
): Promise<void> {
  await decideLoad({ ...write, caller: { ...write.caller, extraRoles: ["compliance"] } }, approval);
}

type Handler = (write: Write, request: never, firstReceivedAt: number) => Promise<unknown>;

const HANDLERS: Record<TripKind, Handler> = {
  job_event: takeStep,
  load_check: submitCheck,
  load_code: approveByCode,
  load_self_approval: approveOwnLoad,
  failed_delivery: recordFailure,
};

/** Puts a refused record through its usual rules again, as its driver. They may refuse it again. */
export async function replay(asDriver: Write, record: Row<"refusedRecords">): Promise<void> {
  const { kind } = record;
  const id = idOnceApplied(record);
  if (!isTripKind(kind) || (await recordsHolding(asDriver.db, kind, [id])).length > 0) return;
  const deviceClock = clockFrom(record);
  const request = { ...fromJson(record.request), id };
  await HANDLERS[kind]({ ...asDriver, deviceClock }, request as never, record.receivedAt);
}
