import { startBreakWarnings } from "@/stores/break-warnings";
import { startShiftTracking } from "@/stores/tracking";

/** What an open shift needs whichever screen is showing, even after the sign-in has expired. */
export function startShiftServices(): void {
  startBreakWarnings();
  startShiftTracking();
}
