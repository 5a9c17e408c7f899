import { licenceValidity } from "@tjd/core/compliance/licence";
import { OPEN_GATE, type DepartureGate } from "@tjd/core/jobs/moves";
import type { JobStatus } from "@tjd/core/jobs/states";
import { dateIn } from "@tjd/core/time/calendar";
import { documentsOf } from "../compliance/queries";
import type { Read } from "../http/context";
import { wasBlockedAt } from "../shifts/blocked";

/** The driver's shift and licence as they stood at the move's own time. Only a departure asks. */
export async function gateFor(
  { db, caller }: Read,
  driverId: string | null,
  { status, at }: { status: JobStatus; at: number },
): Promise<DepartureGate> {
  if (status !== "in_transit" || !driverId) return OPEN_GATE;
  const licence = licenceValidity(await documentsOf(db, [driverId]), dateIn(caller.timezone, at));
  return {
    shiftBlocked: await wasBlockedAt(db, driverId, at),
    licenceExpired: licence.state === "expired",
  };
}
