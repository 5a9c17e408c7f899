import { pairAnswers, shiftQuestions, trailerQuestions } from "@tjd/core/checklists/answers";
import type { NewDefect, NewShift, NewTrailerSwap } from "@tjd/core/contracts/shifts";
import { defectBlocks, judgeInspection, type Fault } from "@tjd/core/shifts/gate";
import type { z } from "zod";
import { actingDriver } from "../accounts/acting-driver";
import type { Cause, TrueAlert } from "../alerts/causes";
import { answeredChecklist } from "../checklists/templates";
import { fromJson } from "../db/table";
import type { Read, Scope } from "../http/context";
import { describeBlocks } from "../shifts/inspection";
import { findVehicles } from "../vehicles/queries";
import { HELD, type HeldRow } from "./queries";

type Report = z.output<typeof NewDefect>;
type Check = z.output<typeof NewShift | typeof NewTrailerSwap>;

const FINDS_FAULTS = ["defect", "shift_checklist", "trailer_swap"];

async function faultsIn(asDriver: Read, request: Report | Check): Promise<Fault[]> {
  if (!("checklist" in request)) return [{ ...request, itemId: null }];
  const { checklist: given, trailerIds } = request;
  const items = (await answeredChecklist(asDriver, "shift", given))?.items ?? [];
  const vehicleId = "vehicleId" in request ? request.vehicleId : "";
  const questions = (vehicleId ? shiftQuestions : trailerQuestions)(items, trailerIds);
  const answered = pairAnswers(questions, given.answers);
  return judgeInspection({ answered, vehicleId, unitIds: [], openDefects: [] }).found;
}

async function warningsOf(record: HeldRow, scope: Scope): Promise<TrueAlert[]> {
  const { id: heldRecordId, orgId, userId: driverId } = record;
  if (record.outcome || !FINDS_FAULTS.includes(record.kind)) return [];
  const caller = await actingDriver(scope.db, orgId, driverId);
  const asDriver = { ...scope, caller, deviceClock: { offsetMs: null, jumped: false } };
  const faults = await faultsIn(asDriver, fromJson(record.request) as Report | Check);
  // The request has met no rule yet, so it may name any firm's unit.
  const units = await findVehicles(
    scope.db,
    orgId,
    faults.map(({ vehicleId }) => vehicleId),
  );
  const regos = Object.fromEntries(units.map(({ id, rego }) => [id, rego]));
  const blocks = defectBlocks(faults.filter(({ vehicleId }) => Object.hasOwn(regos, vehicleId)));
  if (blocks.length === 0) return [];
  const message =
    `${caller.name}, who is deactivated, reported ${describeBlocks(blocks, regos)} as unsafe. ` +
    "The unit is not grounded until compliance or an admin accepts this under Held work.";
  return [{ orgId, driverId, message, detail: { heldRecordId } }];
}

/** Someone who has left must not be able to ground a fleet, nor may their warning wait unseen. */
export const heldUnitUnsafe: Cause<"critical_fail", HeldRow> = {
  kind: "critical_fail",
  subject: HELD,
  find: async (record, scope) => ({
    alerts: await warningsOf(record, scope),
    otherwise: "Decided under Held work",
  }),
};
