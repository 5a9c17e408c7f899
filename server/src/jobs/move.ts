import { can } from "@tjd/core/access/roles";
import type { JobEvent, NewJobEvent } from "@tjd/core/contracts/jobs";
import { checkMove, kindOfMove, type Move } from "@tjd/core/jobs/moves";
import { hasReached } from "@tjd/core/jobs/states";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import type { Write } from "../http/context";
import { shiftForActivity } from "../shifts/activity";
import { lockOwnJob } from "./access";
import { gateFor } from "./departure";
import { presentEvent } from "./present";
import type { JobChange, JobRow } from "./queries";
import { recordMove } from "./record-move";
import { askForReview, changesMissed } from "./step-review";
import { versionHad } from "./versions";

function columnsChangedBy(move: Move, job: JobRow): JobChange {
  // A driver never saw a draft, so its cancellation is not theirs to see either.
  if (move.to === "draft" || job.status === "draft") return { driverId: null };
  if (move.undo && move.to === "loaded") return { isNewVersion: true, deliveryProblem: null };
  return { isNewVersion: move.undo || move.to === "cancelled" };
}

export async function moveJob(
  write: Write,
  body: z.output<typeof NewJobEvent>,
): Promise<JobEvent | Refusal> {
  const request = { ...body, at: body.at ?? write.now };
  const move: Move = { to: body.status, reason: body.reason, undo: body.undo };
  const isWork = can(write.caller, "drive") && hasReached(move.to, "at_pickup") && !move.undo;
  // It may lock the driver, who comes ahead of the job.
  if (isWork) await shiftForActivity(write, write.caller.id, request.at);
  const held = await lockOwnJob(write, request.jobId);
  if (isRefusal(held)) return held;
  const { job, rights } = held;
  const refusal = checkMove(job, move, rights, await gateFor(write, job.driverId, request));
  if (refusal) return refusal;

  const kind = kindOfMove(move, rights);
  const isForDriver = kind === "step" && move.to !== "cancelled" && !rights.drives;
  const enteredByOffice = isForDriver || kind === "undone";
  const madeOn = await versionHad(write, held, request);
  const missedChanges =
    kind === "step" && rights.drives ? await changesMissed(write, job, move.to, madeOn) : [];
  const { event } = await recordMove(
    write,
    job,
    { ...request, kind, enteredByOffice, madeOn, missedChanges, isDirect: true },
    columnsChangedBy(move, job),
  );
  if (missedChanges.length > 0) await askForReview(write, job, event, missedChanges);
  return presentEvent(event);
}
