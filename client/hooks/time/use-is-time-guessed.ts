import { useSyncExternalStore } from "react";
import { clock } from "@/device/clock";

/** The device's clock was changed out of the app's sight, and the server has not been heard since. */
export function useIsTimeGuessed(): boolean {
  return useSyncExternalStore(clock.subscribe, clock.change) === "inferred";
}
