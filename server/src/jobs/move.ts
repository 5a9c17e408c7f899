import { can } from "@tjd/core/access/roles";
import type { JobEvent, NewJobEvent } from "@tjd/core/contracts/jobs";
import { checkMove, kindOfMove, type Move } from "@tjd/core/jobs/moves";
import { DRIVER_RIGHTS } from "@tjd/core/jobs/rights";
import { hasReached, stepBefore } from "@tjd/core/jobs/states";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import type { RowChange } from "../db/schema";
import type { Write } from "../http/context";
import { shiftForActivity } from "../shifts/activity";
import { lockOwnJob } from "./access";
import { followMove } from "./after-move";
import { gateFor } from "./departure";
import { presentEvent } from "./present";
import { advanceIfAsExpected, type JobRow } from "./queries";
import { recordEvent, recordMove } from "./record-move";

type Request = z.output<typeof NewJobEvent> & { at: number };

const moveOf = ({ status, reason, undo }: Request): Move => ({ to: status, reason, undo });

/**
 * Nearly every move is a driver's next step. So the rules are asked about a job that stands one
 * step back, and the update applies only if it does: no read comes first.
 */
async function tryUsualStep(write: Write, request: Request): Promise<JobEvent | undefined> {
  const { jobId: id, status } = request;
  const driverId = write.caller.id;
  const from = stepBefore(status);
  if (!from) return undefined;
  const approval = hasReached(status, "loaded") && ({ loadApproval: "approved" } as const);
  const expected = { id, driverId, status: from, ...approval };
  const gate = await gateFor(write, driverId, request);
  if (checkMove({ loadApproval: "none", ...expected }, moveOf(request), DRIVER_RIGHTS, gate)) {
    return undefined;
  }
  const moved = await advanceIfAsExpected(write.db, expected, status, request.at);
  return moved && presentEvent(await recordEvent(write, { ...moved, id, driverId }, request));
}

function columnsChangedBy(move: Move, job: JobRow): RowChange<"jobs"> {
  const version = job.version + 1;
  // A driver never saw a draft, so its cancellation is not theirs to see either.
  if (move.to === "draft" || job.status === "draft") return { version, driverId: null };
  if (move.undo && move.to === "loaded") return { version, deliveryProblem: null };
  return move.undo || move.to === "cancelled" ? { version } : {};
}

async function makeAnyMove(write: Write, request: Request): Promise<JobEvent | Refusal> {
  const held = await lockOwnJob(write, request.jobId);
  if (isRefusal(held)) return held;
  const { job: before, rights } = held;
  const move = moveOf(request);
  const refusal = checkMove(before, move, rights, await gateFor(write, before.driverId, request));
  if (refusal) return refusal;

  const kind = kindOfMove(move, rights);
  const isForDriver = kind === "step" && move.to !== "cancelled" && !rights.drives;
  const { job, event } = await recordMove(
    write,
    before,
    { ...request, kind, enteredByOffice: isForDriver || kind === "undone" },
    columnsChangedBy(move, before),
  );
  await followMove(write, before, job, event);
  return presentEvent(event);
}

export async function moveJob(
  write: Write,
  body: z.output<typeof NewJobEvent>,
): Promise<JobEvent | Refusal> {
  const request = { ...body, at: body.at ?? write.now };
  if (!can(write.caller, "drive")) return makeAnyMove(write, request);
  const usual = await tryUsualStep(write, request);
  if (usual) return usual;
  const isWork = hasReached(request.status, "at_pickup") && !request.undo;
  if (isWork) await shiftForActivity(write, write.caller.id, request.at);
  return makeAnyMove(write, request);
}
