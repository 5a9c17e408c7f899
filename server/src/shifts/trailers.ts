import { trailerQuestions } from "@tjd/core/checklists/answers";
import type { NewTrailerSwap, Shift } from "@tjd/core/contracts/shifts";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { newId } from "../db/ids";
import { fromJson, toJson } from "../db/table";
import type { Write } from "../http/context";
import { contradictEnd } from "./activity";
import { combinationTaken } from "./combination";
import { recordEvent } from "./event-queries";
import { inspect, recordVerdict } from "./inspection";
import { lockCombination, lockShift } from "./locks";
import { presentShift, updateShift } from "./queries";
import { regosAt } from "./regos";

/** Asks only about the trailers just coupled. Dropping one never lifts a block. */
export async function swapTrailers(
  write: Write,
  swap: z.output<typeof NewTrailerSwap>,
): Promise<Shift | Refusal> {
  const { id: checkId = newId(), shiftId, at, trailerIds } = swap;
  const before = await lockShift(write, shiftId);
  if (before?.driverId !== write.caller.id) return refuse("not_found", "Shift");
  const { vehicleId, endAt } = before;
  const misfit = await lockCombination(write, { vehicleId, trailerIds });
  if (misfit) return misfit;
  const isAfterEnd = endAt !== null && at > endAt;
  if (isAfterEnd && before.ending !== "entered") return refuse("shift_already_ended");

  const coupled = trailerIds.filter((id) => !fromJson(before.trailerIds).includes(id));
  const verdict = await inspect(write, {
    shiftId,
    vehicleId,
    unitIds: coupled,
    at,
    given: swap.checklist,
    ask: (items) => trailerQuestions(items, coupled),
  });
  if (isRefusal(verdict)) return verdict;

  const blocks = [...fromJson(before.blocks), ...verdict.blocks];
  const running = blocks.length > 0 ? "blocked" : "open";
  let shift = await updateShift(write.db, before, {
    trailerIds: toJson(trailerIds),
    checkId,
    blocks: toJson(blocks),
    status: endAt === null ? running : "closed",
  });
  const regos = await regosAt(write, [vehicleId, ...trailerIds], at);
  const towed = trailerIds.map((id) => regos[id]).join(", ");
  const summary = towed ? `Now towing ${towed}` : "Dropped all trailers";
  await recordEvent(write, shift, {
    kind: "trailers_changed",
    at,
    byUserId: write.caller.id,
    summary,
  });
  await recordVerdict(write, shift, regos, verdict);
  if (isAfterEnd) shift = await contradictEnd(write, shift, at);
  if (shift.status === "open")
    await combinationTaken(write, shift.driverId, { vehicleId, trailerIds }, at);
  return presentShift(shift);
}
