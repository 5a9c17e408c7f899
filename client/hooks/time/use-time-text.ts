import { useMemo } from "react";
import type { Zone } from "@tjd/core/time/zones";
import { now } from "@/device/clock";
import { timeTextFor, type TimeText } from "@/utils/time-text";
import { useFirmZone } from "./use-firm-zone";

/** Writes times in the firm's zone, or in `zone`, naming it whenever the device's differs. */
export function useTimeText(zone?: Zone): TimeText {
  const firmZone = useFirmZone();
  return useMemo(() => timeTextFor(zone ?? firmZone, now), [zone, firmZone]);
}
