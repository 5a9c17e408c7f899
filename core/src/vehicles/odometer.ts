const ODOMETER_MAX_STEP_KM = 2000;

type OdometerDoubt = "below_last" | "far_above_last";

/** Why a reading should be queried, or null for an ordinary one. A last reading of 0 means none. */
export function odometerDoubt(readingKm: number, lastKm: number): OdometerDoubt | null {
  if (lastKm === 0) return null;
  if (readingKm < lastKm) return "below_last";
  return readingKm - lastKm > ODOMETER_MAX_STEP_KM ? "far_above_last" : null;
}
