import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import { isPowered } from "@tjd/core/vehicles/types";
import { lockRow } from "../db/lock";
import type { Write } from "../http/context";
import { findVisibleShift, type NamedShiftRow } from "./queries";

/** A shift changes only under its driver's lock. */
export async function lockShift(write: Write, id: string): Promise<NamedShiftRow | undefined> {
  const shift = await findVisibleShift(write, id);
  if (!shift) return undefined;
  await lockRow(write, "users", shift.driverId);
  return findVisibleShift(write, id);
}

interface Combination {
  vehicleId: string;
  trailerIds: readonly string[];
}

/** Locks a combination's units and any others in one pass, so that the order is always by id. */
export async function lockCombination(
  write: Write,
  { vehicleId, trailerIds }: Combination,
  otherIds: readonly string[] = [],
): Promise<Refusal | null> {
  for (const id of [...new Set([vehicleId, ...trailerIds, ...otherIds])].sort()) {
    const unit = await lockRow(write, "vehicles", id);
    if (unit?.orgId !== write.caller.orgId) return refuse("not_found", "Vehicle");
    if (id === vehicleId && !isPowered(unit))
      return atField("vehicleId", refuse("not_a_powered_vehicle", unit.rego));
    if (trailerIds.includes(id) && isPowered(unit))
      return atField("trailerIds", refuse("not_a_trailer", unit.rego));
  }
  return null;
}
