import type { FatigueStatus } from "@tjd/core/contracts/fatigue";
import type { LivePosition } from "@tjd/core/contracts/gps";
import { signalOf, type Signal } from "@tjd/core/gps/tracking";
import { parseIso } from "@tjd/core/time/iso";
import { describeTimeLeft } from "@/components/Fatigue/TimeLeftPill/describe";
import type { MapMarker } from "@/components/Map/types";
import { t } from "@/locales/en/gps-office";
import { dotted } from "@/utils/dotted";

export interface LiveDriver extends LivePosition {
  signal: Signal;
  /** Undefined when it is not known. */
  fatigueStatus: FatigueStatus | undefined;
}

/** Judged on this device, so that a marker still turns grey when the office itself is offline. */
export function describeDriver(
  driver: LivePosition,
  fatigueStatus: FatigueStatus | undefined,
  now: number,
): LiveDriver {
  const facts = {
    fixAt: parseIso(driver.position?.at),
    contactAt: parseIso(driver.contactAt),
    state: driver.state,
  };
  return { ...driver, fatigueStatus, signal: signalOf(facts, now) };
}

/** Grey unless live. A live marker takes the colour of the driver's fatigue state, or blue if unknown. */
export function markerOf(driver: LiveDriver, ago: (at: string) => string): MapMarker | null {
  const { shiftId, driverName, position, signal, fatigueStatus } = driver;
  if (!position) return null;
  const timeLeft = fatigueStatus && describeTimeLeft(fatigueStatus);
  const isLive = signal.kind === "live";
  const isKnown = timeLeft && fatigueStatus.level !== "unknown";
  const fatigue = isKnown ? timeLeft.label : t("live.historyIncomplete");
  const liveTone = timeLeft && timeLeft.tone !== "neutral" ? timeLeft.tone : "info";
  const state = isLive ? fatigue : t(`live.${signal.kind}`);
  return {
    id: shiftId,
    lat: position.lat,
    lng: position.lng,
    label: driverName,
    detail: dotted([ago(position.at), state]),
    icon: fatigueStatus?.state === "break" ? "local-cafe" : "local-shipping",
    tone: isLive ? liveTone : "neutral",
  };
}
