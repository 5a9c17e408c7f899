import type { GpsPoint } from "@tjd/core/gps/point";
import { now } from "@/device/clock";
import { FIX_EVERY_MS, toPoint, type DeviceLocation } from "./types";

const LEVELS = { granted: "while_using", denied: "denied", prompt: "not_asked" } as const;

// With a `maximumAge` of 0 the browser never hands back a remembered position as a new one.
const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 30_000 };

let handleFixes: (fixes: GpsPoint[]) => Promise<void>;
let poller: ReturnType<typeof setInterval> | undefined;
let asking = false;

const askBrowser = (): Promise<GeolocationPosition | null> =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, () => resolve(null), FRESH),
  );

// Polled, because `watchPosition` says nothing while the truck is parked.
async function takeFix(): Promise<void> {
  if (asking) return;
  asking = true;
  const position = await askBrowser();
  asking = false;
  if (position) await handleFixes([toPoint({ coords: position.coords, timestamp: now() })]);
}

export const location: DeviceLocation = {
  async readPermission() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return {
      level: LEVELS[state],
      approximate: false,
      servicesOff: false,
      canAsk: state === "prompt",
    };
  },

  async askPermission() {
    await askBrowser();
  },

  openSettings: null,

  onFixes(handle) {
    handleFixes = handle;
  },

  async start() {
    poller ??= setInterval(takeFix, FIX_EVERY_MS);
    void takeFix();
  },

  async stop() {
    clearInterval(poller);
    poller = undefined;
  },
};
