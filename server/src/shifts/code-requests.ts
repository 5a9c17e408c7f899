import type { CheckFacts } from "@tjd/core/contracts/read-back";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { FaultName } from "@tjd/core/shifts/blocks";
import { defectBlocks, driverBlocks, withDriverHolds } from "@tjd/core/shifts/gate";
import { FURTHEST_AHEAD } from "@tjd/core/time/device-clock";
import { responsesBy } from "../checklists/response-queries";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import type { AskedAbout } from "../read-back/service";
import { findVehicle } from "../vehicles/queries";
import { defectsOpenAt, defectsSentSince } from "./defect-queries";
import { eventsOf } from "./event-queries";
import { shiftsStartedBy, type ShiftRow } from "./queries";

async function settlementOf({ db }: Read, shift: ShiftRow): Promise<CheckFacts["settled"]> {
  if (shift.status === "blocked") return undefined;
  const hasEnded = shift.status === "closed";
  const events = await eventsOf(db, shift.id);
  const event = events.findLast(({ kind }) => kind === (hasEnded ? "closed" : "overridden"));
  return event && { ...event, outcome: hasEnded ? "ended" : "approved" };
}

/** The check itself if it has arrived, or else what would block one of the units named. */
export async function describeShiftRequest(
  read: Read,
  asked: AskedAbout,
): Promise<CheckFacts | Refusal | null> {
  if (asked.purpose !== "shift") return null;
  const { db, caller, now } = read;
  for (const id of asked.unitIds) {
    if (!(await findVehicle(db, caller.orgId, id))) return refuse("not_found", "Vehicle");
  }
  const recent = await shiftsStartedBy(db, asked.driverId, now + FURTHEST_AHEAD);
  const shift = recent.find(({ checkId }) => asked.isAbout(checkId));
  const unitIds = shift ? [shift.vehicleId, ...fromJson(shift.trailerIds)] : asked.unitIds;
  const defects = await defectsOpenAt(db, caller.orgId, unitIds, now);
  const blocks = shift
    ? fromJson(shift.blocks)
    : withDriverHolds(defectBlocks(defects), recent[0] ? fromJson(recent[0].blocks) : []);
  return {
    shift: { hasArrived: !!shift, unitIds, blocks, defects },
    settled: shift && (await settlementOf(read, shift)),
  };
}

/** What a driver says on the call: this check's fails, and what else they had not yet sent. */
export async function toldByDriver(
  { db }: Read,
  shift: ShiftRow,
  calledAt: number,
): Promise<FaultName[]> {
  const { id, driverId, checkId } = shift;
  const check = (await responsesBy(db, "shiftId", [id])).find((one) => one.id === checkId);
  const earlier = (await shiftsStartedBy(db, driverId, shift.startAt)).find((one) => one.id !== id);
  return [
    ...(check?.answers ?? []).filter(({ result }) => result === "fail"),
    ...(await defectsSentSince(db, shift, calledAt)),
    ...(earlier && earlier.receivedAt > calledAt ? driverBlocks(fromJson(earlier.blocks)) : []),
  ];
}
