import type { BrowserContext } from "@playwright/test";
import type { Coordinates } from "@tjd/core/fields/position";
import { acceptTrackingNotice } from "@tjd/server/gps/testing";
import type { Person } from "@tjd/server/testing/person";

export const DEPOT = { latitude: -27.5723, longitude: 153.0907, accuracy: 5 };

/** Accepts the tracking notice, and gives the options for `open` that allow location. */
export async function allowTracking(driver: Person): Promise<{ geolocation: typeof DEPOT }> {
  await acceptTrackingNotice(driver);
  return { geolocation: DEPOT };
}

export function moveTo(context: BrowserContext, { lat, lng }: Coordinates): Promise<void> {
  return context.setGeolocation({ latitude: lat, longitude: lng, accuracy: DEPOT.accuracy });
}
