import type { GpsBatchReceipt, NewGpsBatch } from "@tjd/core/contracts/gps";
import { comparePoints, faultOf, readPoint, type GpsPoint } from "@tjd/core/gps/point";
import type { z } from "zod";
import type { Read } from "../http/context";
import { insertBatch } from "./point-queries";
import { insertChanges } from "./tracking-queries";

type Batch = z.output<typeof NewGpsBatch>;

/**
 * One statement, with no transaction, receipt or look at the shift: repeats, order, marks and
 * whose shift it is are all worked out on reading.
 */
export async function storeBatch(
  read: Read,
  { shiftId, points, changes = [] }: Batch,
): Promise<GpsBatchReceipt> {
  const driverId = read.caller.id;
  // What a deactivated driver recorded afterwards is left out. Refusing it would strand the rest.
  const keptUntil = read.caller.deactivatedAt ?? Infinity;
  const faulty: GpsPoint[] = [];
  const usable: GpsPoint[] = [];
  for (const sent of points) {
    const point = readPoint(sent);
    if (point.at > keptUntil && !point.misdated) continue;
    (faultOf(point) ? faulty : usable).push(point);
  }

  if (faulty.length + usable.length > 0) {
    // The live map reads only the end of a batch, so the newest usable points go there.
    usable.sort(comparePoints);
    // A point from the future must not keep its batch the newest.
    const newestAt = Math.min(usable.at(-1)?.at ?? 0, read.now);
    await insertBatch(read.db, { id: shiftId, driverId }, newestAt, faulty.concat(usable));
  }
  const keptChanges = changes.filter(({ at }) => at <= keptUntil);
  if (keptChanges.length > 0) {
    await insertChanges(
      read.db,
      keptChanges.map((change) => ({ ...change, shiftId, driverId })),
    );
  }
  return { received: points.length };
}
