import { gpsApi } from "@tjd/core/contracts/gps";
import type { GpsPoint } from "@tjd/core/gps/point";
import { SECOND } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import type { Api } from "@/sync/api/api";
import { PointQueue, type ShiftOwner } from "@/sync/gps/point-queue";
import { chunkStoreOn } from "@/sync/gps/testing";

const POINTS_A_CHUNK = 100;

/** The real GPS queue. Its chunks are files on a phone, so they are kept apart from AsyncStorage. */
export function pointQueueOn(chunks: Map<string, string>): PointQueue {
  return new PointQueue(chunkStoreOn(chunks), randomUUID);
}

/** Queues a steady drive west, with as many decimals as a receiver gives. */
export async function logDrive(
  queue: PointQueue,
  owner: ShiftOwner,
  from: number,
  count: number,
): Promise<void> {
  const points = Array.from({ length: count }, (_, index): GpsPoint => ({
    at: from + (index + 1) * SECOND,
    lat: Number((-27.47 + Math.sin(index / 900) / 50).toFixed(7)),
    lng: Number((153.03 - index / 4_321).toFixed(7)),
    speedKmh: 82.4,
    accuracyM: 6.5,
    mocked: false,
    misdated: false,
  }));
  for (let first = 0; first < count; first += POINTS_A_CHUNK) {
    await queue.add(owner, { points: points.slice(first, first + POINTS_A_CHUNK), changes: [] });
  }
}

export function uploadPoints(queue: PointQueue, userId: string, api: Api): Promise<void> {
  return queue.upload(userId, (body) => api.call(gpsApi.sendBatch, { body }));
}
