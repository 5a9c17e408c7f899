import type { GpsBatchReceipt, NoticeAnswer, Trail } from "@tjd/core/contracts/gps";
import type { Shift } from "@tjd/core/contracts/shifts";
import type { GpsPoint } from "@tjd/core/gps/point";
import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { iso } from "@tjd/core/time/iso";
import { startShift, type ShiftDetails } from "../shifts/testing";
import type { Person } from "../testing/person";
import { addVehicle } from "../vehicles/testing";

type SentPoint = Pick<GpsPoint, "at" | "lat" | "lng"> & Partial<GpsPoint>;

export function acceptTrackingNotice(driver: Person): Promise<NoticeAnswer> {
  const at = iso(driver.site.now());
  return driver.post("/tracking-notice-answers", { version: NOTICE_VERSION, accepted: true, at });
}

export function sendPoints(
  driver: Person,
  shiftId: string,
  points: readonly SentPoint[],
): Promise<GpsBatchReceipt> {
  return driver.post("/gps-batches", {
    shiftId,
    points: points.map((point) => ({ ...point, at: iso(point.at) })),
  });
}

export function trailOf(reader: Person, shiftId: string): Promise<Trail> {
  return reader.get(`/shifts/${shiftId}/trail`);
}

/** Opens a shift in a new truck, with the tracking notice accepted. */
export async function startTrackedShift(
  admin: Person,
  driver: Person,
  details?: ShiftDetails,
): Promise<Shift> {
  await acceptTrackingNotice(driver);
  return startShift(driver, await addVehicle(admin), details);
}
