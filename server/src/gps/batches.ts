import { gpsApi, type GpsBatchReceipt, type NewGpsBatch } from "@tjd/core/contracts/gps";
import { comparePoints, faultOf, readPoint, type GpsPoint } from "@tjd/core/gps/point";
import { GPS_POINTS } from "@tjd/core/held-work/decisions";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import type { Read } from "../http/context";
import { holdForOffice } from "../http/hold";
import { transact } from "../http/transact";
import { insertBatch } from "./point-queries";
import { insertChanges } from "./tracking-queries";

export type Batch = z.output<typeof NewGpsBatch>;

/**
 * One statement, with no transaction, receipt or look at the shift: repeats, order, marks and
 * whose shift it is are all worked out on reading.
 */
export async function storeBatch(
  read: Read,
  { shiftId, points, changes = [] }: Batch,
): Promise<void> {
  const driverId = read.caller.id;
  const faulty: GpsPoint[] = [];
  const usable: GpsPoint[] = [];
  for (const sent of points) {
    const point = readPoint(sent);
    (faultOf(point) ? faulty : usable).push(point);
  }

  if (faulty.length + usable.length > 0) {
    // The live map reads only the end of a batch, so the newest usable points go there.
    usable.sort(comparePoints);
    // A point from the future must not keep its batch the newest.
    const newestAt = Math.min(usable.at(-1)?.at ?? 0, read.now);
    await insertBatch(read.db, { id: shiftId, driverId }, newestAt, faulty.concat(usable));
  }
  if (changes.length > 0) {
    await insertChanges(
      read.db,
      changes.map((change) => ({ ...change, shiftId, driverId })),
    );
  }
}

/** What was recorded after `deactivatedAt` is left out. Refusing it would strand the rest. */
async function holdBatch(read: Read, batch: Batch, deactivatedAt: number): Promise<void> {
  const { shiftId } = batch;
  const points = batch.points
    .map(readPoint)
    .filter(({ at, misdated }) => at <= deactivatedAt || misdated)
    .sort(comparePoints);
  const changes = (batch.changes ?? []).filter(({ at }) => at <= deactivatedAt);
  const last = points.at(-1) ?? changes.at(-1);
  if (!last) return;
  const evidence = { kind: GPS_POINTS, at: Math.min(last.at, deactivatedAt), shiftId };
  const body = {
    shiftId,
    changes,
    points: points.map((point) => ({ ...point, at: iso(point.at) })),
  };
  await transact(read, (write) => holdForOffice(write, gpsApi.sendBatch, evidence, { body }));
}

export function summariseHeldBatch(batch: object): Record<string, unknown> {
  const { points, changes } = batch as Batch;
  const times = points.map(readPoint).flatMap(({ at, misdated }) => (misdated ? [] : at));
  return {
    points: points.length,
    firstAt: times[0],
    lastAt: times.at(-1),
    loggingChanges: changes?.length || undefined,
  };
}

export async function receiveBatch(read: Read, batch: Batch): Promise<GpsBatchReceipt> {
  const { deactivatedAt } = read.caller;
  await (deactivatedAt === null ? storeBatch(read, batch) : holdBatch(read, batch, deactivatedAt));
  return { received: batch.points.length };
}
