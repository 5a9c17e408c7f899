import type { NewOdometerReview, Shift } from "@tjd/core/contracts/shifts";
import { formatKm } from "@tjd/core/fields/numbers";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { queriedReading, type OdometerFlag } from "@tjd/core/shifts/states";
import { odometerDoubt } from "@tjd/core/vehicles/odometer";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { updateVehicle, type VehicleRow } from "../vehicles/queries";
import { recordEvent } from "./event-queries";
import { setFlag } from "./flags";
import { lockShift } from "./locks";
import { presentShift, type NamedShiftRow } from "./queries";

interface Reading {
  vehicle: VehicleRow;
  km: number;
  at: number;
  /** The vehicle has a later reading, which this one must neither replace nor be judged by. */
  isOvertaken: boolean;
}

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
    isOvertaken: at < (vehicle.odometerAt ?? 0),
  };
}

async function applyReading(write: Write, { vehicle, km, at }: Reading): Promise<void> {
  // A device whose clock is ahead must not make every reading until then look old.
  await updateVehicle(write.db, vehicle.id, {
    odometerKm: km,
    odometerAt: Math.min(at, write.now),
  });
}

/** An ordinary reading updates the vehicle at once; a doubtful one waits for the office. */
export async function takeReading(
  write: Write,
  shift: NamedShiftRow,
  which: OdometerFlag,
): Promise<NamedShiftRow> {
  const reading = await readingOf(write, shift, which);
  const { vehicle, km } = reading;
  if (reading.isOvertaken) return shift;
  if (!odometerDoubt(km, vehicle.odometerKm)) {
    await applyReading(write, reading);
    return shift;
  }
  return setFlag(write, shift, which, true);
}

export async function reviewReading(
  write: Write,
  { shiftId, reading: which, confirmed }: NewOdometerReview,
): Promise<Shift | Refusal> {
  const shift = await lockShift(write, shiftId);
  if (!shift) return refuse("not_found", "Shift");
  if (!fromJson(shift.flags).includes(which)) return refuse("odometer_not_queried");

  const reading = await readingOf(write, shift, which);
  if (confirmed && !reading.isOvertaken) await applyReading(write, reading);
  const verdict = confirmed ? "confirmed" : "rejected";
  const summary = `Odometer reading of ${formatKm(reading.km)} ${verdict}`;
  await recordEvent(write, shift, {
    kind: `odometer_${verdict}`,
    at: write.now,
    byUserId: write.caller.id,
    summary,
  });
  await audit(write, {
    action: `odometer ${verdict}`,
    subjectKind: "shift",
    subjectId: shiftId,
    before: { odometerKm: reading.vehicle.odometerKm },
    after: { odometerKm: reading.km },
  });
  return presentShift(await setFlag(write, shift, which, false));
}
