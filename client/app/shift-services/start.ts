import { startBreakWarnings } from "@/stores/break-warnings";
import { startJobSightings } from "@/stores/job-sightings";
import { startShiftTracking } from "@/stores/tracking";

/** What a driver needs whichever screen is showing, even after the sign-in has expired. */
export function startShiftServices(): void {
  startBreakWarnings();
  startShiftTracking();
  startJobSightings();
}
