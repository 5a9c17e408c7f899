import { KMH_PER_METRE_A_SECOND } from "@tjd/core/gps/geometry";
import { readPoint, type GpsPoint } from "@tjd/core/gps/point";
import type { LocationObject } from "expo-location";

export interface LocationPermission {
  /** A browser never grants "always". Location switched off for the whole device is "denied". */
  level: "always" | "while_using" | "denied" | "not_asked";
  approximate: boolean;
  servicesOff: boolean;
  /** The system would still show its own question, for this level or a higher one. */
  canAsk: boolean;
}

export interface DeviceLocation {
  readPermission(): Promise<LocationPermission>;
  /** Asks for the next level up. */
  askPermission(): Promise<void>;
  /** Null in a browser, which cannot open any settings. */
  openSettings: (() => Promise<void>) | null;
  /** Call it once, as the app loads: a phone can deliver fixes with no screen mounted. */
  onFixes(handle: (fixes: GpsPoint[]) => Promise<void>): void;
  /** Starts a fine stream of fixes. Android shows `notice` for as long as it runs. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export function toPoint({ timestamp, coords, mocked }: LocationObject): GpsPoint {
  return readPoint({
    at: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: coords.speed === null ? null : coords.speed * KMH_PER_METRE_A_SECOND,
    accuracyM: coords.accuracy,
    mocked,
  });
}

export const FIX_EVERY_MS = 5_000;
