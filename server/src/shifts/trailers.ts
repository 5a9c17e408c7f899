import { trailerQuestions } from "@tjd/core/checklists/answers";
import type { NewTrailerSwap, Shift } from "@tjd/core/contracts/shifts";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { blocksAfterDropping } from "@tjd/core/shifts/blocks";
import type { z } from "zod";
import { newId } from "../db/ids";
import { fromJson, toJson } from "../db/table";
import type { Write } from "../http/context";
import { contradictEnd } from "./activity";
import { liftClearedUnheard } from "./clearing";
import { combinationTaken } from "./combination";
import { markDropped } from "./defect-queries";
import { recordEvent } from "./event-queries";
import { describeBlocks, inspect, recordVerdict } from "./inspection";
import { lockCombination, lockShift } from "./locks";
import { presentShift, updateShift } from "./queries";
import { regosAt } from "./regos";

const UNBLOCKED = { kind: "unblocked", byUserId: null, summary: "No longer blocked" } as const;

/** Asks only about the trailers just coupled. A failed one that is dropped keeps its defects. */
export async function swapTrailers(
  write: Write,
  swap: z.output<typeof NewTrailerSwap>,
): Promise<Shift | Refusal> {
  const { id: checkId = newId(), shiftId, at, trailerIds, reason } = swap;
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

  const held = fromJson(before.blocks);
  const kept = blocksAfterDropping({ vehicleId, blocks: held }, swap);
  const dropped = held.filter((block) => !kept.includes(block));
  const droppedIds = dropped.flatMap((block) => block.vehicleId ?? []);
  let shift = await updateShift(write.db, before, {
    trailerIds: toJson(trailerIds),
    checkId,
    blocks: toJson([...kept, ...verdict.blocks]),
  });
  const regos = await regosAt(write, [vehicleId, ...trailerIds, ...droppedIds], at);
  const towed = trailerIds.map((id) => regos[id]).join(", ");
  const summary = [
    towed ? `Now towing ${towed}` : "Dropped all trailers",
    ...(dropped.length > 0 ? [`leaving behind ${describeBlocks(dropped, regos)}`] : []),
  ].join(", ");
  await recordEvent(write, shift, {
    kind: "trailers_changed",
    at,
    byUserId: write.caller.id,
    summary,
    note: reason,
  });
  if (reason && dropped.length > 0) {
    await markDropped(write.db, droppedIds, reason);
    if (kept.length === 0) await recordEvent(write, shift, { ...UNBLOCKED, at });
  }
  await recordVerdict(write, shift, regos, verdict);
  if (isAfterEnd) shift = await contradictEnd(write, shift, at);
  if (shift.status === "open")
    await combinationTaken(write, shift.driverId, { vehicleId, trailerIds }, at);
  return presentShift(endAt === null ? await liftClearedUnheard(write, shift, at) : shift);
}
