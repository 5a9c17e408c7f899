import { shiftQuestions } from "@tjd/core/checklists/answers";
import { licenceValidity } from "@tjd/core/compliance/licence";
import type { NewShift, Shift } from "@tjd/core/contracts/shifts";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { driverBlocks, withDriverHolds } from "@tjd/core/shifts/gate";
import { awaitsOwnEnd, endingWhenReplaced } from "@tjd/core/shifts/states";
import { checkWorkStart } from "@tjd/core/shifts/work-start";
import { dateIn } from "@tjd/core/time/calendar";
import { formatDayTime } from "@tjd/core/time/format";
import type { z } from "zod";
import { documentsOf } from "../compliance/queries";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { fromJson, toFlag, toJson } from "../db/table";
import { amendShiftTime } from "../fatigue/amendments";
import { recheckFatigue } from "../fatigue/recheck";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { findVehicle } from "../vehicles/queries";
import { liftClearedUnheard } from "./clearing";
import { closeShift } from "./close";
import { combinationTaken } from "./combination";
import { recordEvent } from "./event-queries";
import { flagUnlicensed, raiseConflict } from "./flags";
import { inspect, recordVerdict } from "./inspection";
import { lockCombination } from "./locks";
import { takeReading } from "./odometer";
import {
  findShift,
  insertShift,
  presentShift,
  shiftsEndingAfter,
  shiftsStartedBy,
  type NamedShiftRow,
  type NewShiftRow,
} from "./queries";
import { regosAt } from "./regos";

type Start = z.output<typeof NewShift>;

/** A new check takes over from the shift that it names, and from any that is still blocked. */
function isReplacedBy({ startAt, replaces }: Start, other: NamedShiftRow): boolean {
  const givesWay = other.id === replaces?.shiftId || other.status === "blocked";
  return givesWay && awaitsOwnEnd(other) && other.startAt <= startAt;
}

/** An earlier shift may arrive after a later one, but must not slip in ahead of a fail about the driver. */
function clashesWith({ startAt }: Start, other: NamedShiftRow): boolean {
  const holdsDriver = driverBlocks(fromJson(other.blocks)).length > 0;
  return other.endAt === null || other.startAt <= startAt || holdsDriver;
}

function checkTimes({ startAt, workStartAt = startAt, enteredStart }: Start): Refusal | null {
  return (
    checkWorkStart("workStartAt", workStartAt, startAt) ??
    checkWorkStart("enteredStart.openedAt", enteredStart?.openedAt ?? startAt, startAt)
  );
}

/** A start of work that the driver gave amends the one that opening the checklist made. */
function storeShift(
  write: Write,
  { enteredStart }: Start,
  row: NewShiftRow,
): Promise<NamedShiftRow> {
  const store = (): Promise<NamedShiftRow> => insertShift(write.db, row);
  if (!enteredStart) return store();
  const { id: shiftId, driverId, workStartAt: toAt, startAt: madeAt } = row;
  const { openedAt, reason } = enteredStart;
  const change = { edge: "start" as const, fromAt: Math.min(openedAt, madeAt), toAt };
  return amendShiftTime(write, { ...change, shiftId, driverId, reason, madeAt }, store);
}

export async function startShift(write: Write, start: Start): Promise<Shift | Refusal> {
  const { db, caller } = write;
  const { id = newId(), vehicleId, trailerIds, startAt, startOdometer, replaces } = start;
  const misdated = checkTimes(start);
  if (misdated) return misdated;
  await lockRow(write, "users", caller.id);
  if (await findShift(db, id)) return refuse("id_taken");

  const others = await shiftsEndingAfter(db, caller.id, startAt);
  const replaced = others.filter((other) => isReplacedBy(start, other));
  const misfit = await lockCombination(
    write,
    start,
    replaced.map((other) => other.vehicleId),
  );
  if (misfit) return misfit;
  const verdict = await inspect(write, {
    shiftId: id,
    vehicleId,
    unitIds: [vehicleId, ...trailerIds],
    at: startAt,
    given: start.checklist,
    ask: (items) => shiftQuestions(items, trailerIds),
  });
  if (isRefusal(verdict)) return verdict;

  const [previous] = await shiftsStartedBy(db, caller.id, startAt);
  const blocks = withDriverHolds(verdict.blocks, previous ? fromJson(previous.blocks) : []);
  for (const other of replaced) {
    const endOdometer = other.id === replaces?.shiftId ? replaces.endOdometer : null;
    await closeShift(write, other, {
      endAt: startAt,
      ending: endingWhenReplaced(other),
      endOdometer,
      isPartOfStart: true,
    });
  }

  const vehicle = await findVehicle(db, caller.orgId, vehicleId);
  let shift = await storeShift(write, start, {
    ...receiptOf(write, startAt),
    id,
    orgId: caller.orgId,
    driverId: caller.id,
    vehicleId,
    lightVehicle: toFlag(vehicle?.type === "light"),
    trailerIds: toJson(trailerIds),
    startAt,
    workStartAt: Math.min(start.workStartAt ?? startAt, startAt),
    startOdometer,
    checkId: id,
    blocks: toJson(blocks),
    flags: toJson([]),
  });
  const regos = await regosAt(write, [vehicleId, ...trailerIds], startAt);
  const units = Object.values(regos).join(", ");
  const summary = verdict.wasSkipped ? `Took ${units} with no answers given` : `Checked ${units}`;
  await recordEvent(write, shift, { kind: "started", at: startAt, byUserId: caller.id, summary });
  await recordVerdict(write, shift, regos, { ...verdict, blocks });
  shift = await takeReading(write, shift, "start_odometer");

  const overlapping = others.filter(
    (other) => !replaced.includes(other) && clashesWith(start, other),
  );
  for (const other of overlapping) {
    const began = formatDayTime(caller.timezone, other.startAt);
    const message = `${caller.name} has two shifts at once: in ${shift.vehicleRego}, and in ${other.vehicleRego} from ${began}`;
    shift = await raiseConflict(write, shift, { occasion: other.id, at: startAt, message });
  }
  shift = await liftClearedUnheard(write, shift, startAt);
  if (caller.deactivatedAt !== null) {
    const endAt = Math.max(caller.deactivatedAt, startAt);
    shift = await closeShift(write, shift, { endAt, ending: "access_ended", isPartOfStart: true });
  }
  await recheckFatigue(write, caller.id, shift.workStartAt);
  if (blocks.length === 0) await combinationTaken(write, caller.id, start, startAt);

  // The device may have started from an older copy of the register, so the shift is kept and flagged.
  const licence = licenceValidity(
    await documentsOf(db, [caller.id]),
    dateIn(caller.timezone, startAt),
  );
  if (licence.state !== "expired") return presentShift(shift);
  await flagUnlicensed(write, shift, startAt);
  return refuse("shift_unlicensed");
}
