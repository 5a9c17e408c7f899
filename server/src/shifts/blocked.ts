import { isBlockedAt } from "@tjd/core/shifts/blocks";
import type { Db } from "../db/schema";
import { fromJson } from "../db/table";
import { eventsOf } from "./event-queries";
import { shiftAt } from "./queries";

/**
 * Whether a block that has not been overridden held the driver at that instant. Records arrive
 * out of order, so the shift's present status cannot say: it may have been blocked or closed since.
 */
export async function wasBlockedAt(db: Db, driverId: string, at: number): Promise<boolean> {
  const shift = await shiftAt(db, driverId, at);
  if (!shift) return false;
  const hasSwapped = shift.checkId !== shift.id;
  if (!hasSwapped && fromJson(shift.blocks).length === 0) return false;
  return isBlockedAt(await eventsOf(db, shift.id), at);
}
