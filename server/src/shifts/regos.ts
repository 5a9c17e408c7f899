import type { Shift } from "@tjd/core/contracts/shifts";
import { namesOf } from "../db/names";
import type { Scope } from "../http/context";
import { lastSwapsOf } from "./event-queries";

/** By the id of each unit. */
export type Regos = Record<string, string>;

/** What units were called when a check was made, which may be long before it arrives. */
export async function regosAt({ db, now }: Scope, unitIds: string[], at: number): Promise<Regos> {
  const regoOf = await namesOf(db, unitIds);
  return Object.fromEntries(unitIds.map((id) => [id, regoOf(id, Math.min(at, now))!]));
}

/** A block stays after its trailer has been dropped. */
function unitsOf({ vehicleId, trailerIds, blocks }: Shift): string[] {
  return [vehicleId, ...trailerIds, ...blocks.flatMap((block) => block.vehicleId ?? [])];
}

/** Names each shift's vehicle as at its start, and its trailers as at their last change. */
export async function withRegos({ db }: Scope, shifts: Shift[]): Promise<Shift[]> {
  if (shifts.length === 0) return shifts;
  const regoOf = await namesOf(db, shifts.flatMap(unitsOf));
  const swaps = await lastSwapsOf(db, shifts);
  return shifts.map((shift) => {
    const at =
      swaps.get(shift.id) ?? Math.min(Date.parse(shift.startAt), Date.parse(shift.receivedAt));
    const regos = Object.fromEntries(unitsOf(shift).map((id) => [id, regoOf(id, at)!]));
    return { ...shift, regos: { ...regos, [shift.vehicleId]: shift.vehicleRego } };
  });
}
