import type { LivePosition } from "@tjd/core/contracts/gps";
import { signalOf, type Signal } from "@tjd/core/gps/tracking";

export interface LiveDriver extends LivePosition {
  signal: Signal;
}

const msOf = (at: string | null | undefined): number | null => (at ? Date.parse(at) : null);

/** Judged on this device, so that a marker still turns grey when the office itself is offline. */
export function withSignal(driver: LivePosition, now: number): LiveDriver {
  const facts = {
    fixAt: msOf(driver.position?.at),
    contactAt: msOf(driver.contactAt),
    state: driver.state,
  };
  return { ...driver, signal: signalOf(facts, now) };
}
