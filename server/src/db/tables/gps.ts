import type { TrackingState } from "@tjd/core/gps/tracking";
import { bytes, flag, instant, integer, ref, table, text } from "../table";
import { receiptColumns } from "./columns";

// Points and changes can arrive before their shift does, so `shiftId` is no foreign key there.
export const gpsTables = {
  /** Packed points as they arrive. It holds little more than the open shifts, whatever the history. */
  gpsBatches: table({
    shiftId: text(),
    /** The sender. A batch counts only towards a shift of their own. */
    driverId: text(),
    /** The time of its last usable point, or 0 when it has none. */
    newestAt: instant(),
    /** A hash of `points`, so that a retry stores nothing. */
    digest: text(),
    points: bytes(),
  }).keyedBy("shiftId", "driverId", "newestAt", "digest"),
  /** A closed shift's batches, merged into one row. */
  gpsTracks: table({
    shiftId: text(),
    digest: text(),
    points: bytes(),
  }).keyedBy("shiftId", "digest"),
  trackingChanges: table({
    shiftId: text(),
    driverId: ref("users"),
    at: instant(),
    state: text<TrackingState>(),
    deviceId: text(),
  })
    .keyedBy("shiftId", "driverId", "at", "state")
    .appendOnly()
    .index("byDriver", ["driverId", "at"]),
  trackingNoticeAnswers: table({
    id: text(),
    userId: ref("users"),
    version: integer(),
    accepted: flag(),
    at: instant(),
    ...receiptColumns,
  })
    .appendOnly()
    .index("byUser", ["userId", "receivedAt"]),
  movedRests: table({ driverId: ref("users"), startAt: instant(), movedAt: instant() })
    .keyedBy("driverId", "startAt")
    .appendOnly(),
};
