import type { NewOdometerReview, Shift } from "@tjd/core/contracts/shifts";
import { formatKm } from "@tjd/core/fields/numbers";
import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import { checkCorrection, READING_FIELDS } from "@tjd/core/shifts/readings";
import { queriedReading, type OdometerFlag } from "@tjd/core/shifts/states";
import { odometerDoubt } from "@tjd/core/vehicles/odometer";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import { fromJson, toJson } from "../db/table";
import type { Write } from "../http/context";
import { updateVehicle, type VehicleRow } from "../vehicles/queries";
import { recordEvent } from "./event-queries";
import { setFlag } from "./flags";
import { lockShift } from "./locks";
import { presentShift, updateShift, type NamedShiftRow } from "./queries";

type Review = z.output<typeof NewOdometerReview>;

interface Reading {
  vehicle: VehicleRow;
  km: number;
  at: number;
  /** The vehicle has a later reading, which this one must not replace. */
  isOvertaken: boolean;
}

const NAMES: Record<OdometerFlag, string> = {
  start_odometer: "Start odometer",
  end_odometer: "End odometer",
};

async function readingOf(
  write: Write,
  shift: NamedShiftRow,
  which: OdometerFlag,
): Promise<Reading> {
  const vehicle = (await lockRow(write, "vehicles", shift.vehicleId))!;
  const at = (which === "end_odometer" ? shift.endAt : null) ?? shift.startAt;
  return {
    vehicle,
    km: queriedReading(shift, which),
    at,
    isOvertaken:
      at < (vehicle.odometerAt ?? 0) || (which === "start_odometer" && shift.endKm !== null),
  };
}

async function applyReading(write: Write, { vehicle, km, at }: Reading): Promise<void> {
  // A device whose clock is ahead must not make every reading until then look old.
  await updateVehicle(write.db, vehicle.id, {
    odometerKm: km,
    odometerAt: Math.min(at, write.now),
  });
}

/** One that syncs late is naturally below the vehicle's, so an end is judged by its own start. */
function isDoubtful({ vehicle, km, isOvertaken }: Reading, { startKm }: NamedShiftRow): boolean {
  const doubt = odometerDoubt(km, vehicle.odometerKm);
  if (!isOvertaken) return doubt !== null;
  return doubt === "far_above_last" || odometerDoubt(km, startKm ?? 0) !== null;
}

/** An ordinary reading updates the vehicle at once; a doubtful one waits for the office. */
export async function takeReading(
  write: Write,
  shift: NamedShiftRow,
  which: OdometerFlag,
): Promise<NamedShiftRow> {
  const reading = await readingOf(write, shift, which);
  if (isDoubtful(reading, shift)) return setFlag(write, shift, which, true);
  if (!reading.isOvertaken) await applyReading(write, reading);
  return shift;
}

function checkReview(shift: Shift, review: Review): Refusal | null {
  const { reading: which, correctedKm, previousKm, reason } = review;
  const km = shift[READING_FIELDS[which]];
  if (previousKm !== undefined && previousKm !== km)
    return { ...refuse("stale_edit"), current: shift };
  if (correctedKm === undefined)
    return shift.flags.includes(which) ? null : refuse("odometer_not_queried");
  if (km === null) return refuse("not_found", "End odometer");
  if (!reason) return atField("reason", refuse("reason_required"));
  return checkCorrection(shift, which, correctedKm);
}

export async function reviewReading(write: Write, review: Review): Promise<Shift | Refusal> {
  const { shiftId, reading: which, confirmed, correctedKm, reason } = review;
  const before = await lockShift(write, shiftId);
  if (!before) return refuse("not_found", "Shift");
  const refusal = checkReview(presentShift(before), review);
  if (refusal) return refusal;

  const reading = await readingOf(write, before, which);
  const km = correctedKm ?? reading.km;
  const verdict = correctedKm !== undefined ? "corrected" : confirmed ? "confirmed" : "rejected";
  // An end that was moved earlier leaves the vehicle holding this reading under its first time.
  const isHeldByVehicle =
    which === "end_odometer" &&
    before.ending === "entered" &&
    before.endKm === reading.vehicle.odometerKm;
  if (verdict !== "rejected" && (isHeldByVehicle || !reading.isOvertaken))
    await applyReading(write, { ...reading, km });

  await recordEvent(write, before, {
    kind: `odometer_${verdict}`,
    at: write.now,
    byUserId: write.caller.id,
    summary:
      verdict === "corrected"
        ? `${NAMES[which]} corrected from ${formatKm(reading.km)} to ${formatKm(km)}`
        : `Odometer reading of ${formatKm(km)} ${verdict}`,
    note: reason,
  });
  await audit(write, {
    action: `odometer ${verdict}`,
    subjectKind: "shift",
    subjectId: shiftId,
    before: { odometerKm: verdict === "corrected" ? reading.km : reading.vehicle.odometerKm },
    after: { odometerKm: km, reason },
  });
  const othersWrong = fromJson(before.wrongReadings).filter((other) => other !== which);
  const shift = await updateShift(write.db, before, {
    [READING_FIELDS[which]]: km,
    flags: toJson(fromJson(before.flags).filter((flag) => flag !== which)),
    wrongReadings: toJson(verdict === "rejected" ? [...othersWrong, which] : othersWrong),
  });
  return presentShift(shift);
}
