import { formatKm } from "../fields/numbers";
import { atField, refuse, type Refusal } from "../refusals";
import type { OdometerFlag, ShiftFlag } from "./states";

interface Readings {
  startOdometer: number;
  endOdometer: number | null;
  flags: readonly ShiftFlag[];
  wrongReadings?: readonly OdometerFlag[] | undefined;
}

export const READING_FIELDS = {
  start_odometer: "startOdometer",
  end_odometer: "endOdometer",
} as const satisfies Record<OdometerFlag, keyof Readings>;

export type OdometerInForce = Record<"startKm" | "endKm" | "distanceKm", number | null>;

/** A reading that is queried, or that the office called wrong, counts for nothing. */
export function odometerInForce(shift: Readings): OdometerInForce {
  const counted = (which: OdometerFlag): number | null =>
    shift.flags.includes(which) || shift.wrongReadings?.includes(which)
      ? null
      : shift[READING_FIELDS[which]];
  const [startKm, endKm] = [counted("start_odometer"), counted("end_odometer")];
  const isMeasured = startKm !== null && endKm !== null && endKm >= startKm;
  return { startKm, endKm, distanceKm: isMeasured ? endKm - startKm : null };
}

export function checkCorrection(shift: Readings, which: OdometerFlag, km: number): Refusal | null {
  const { startKm, endKm } = odometerInForce(shift);
  const [from, to] = which === "start_odometer" ? [km, endKm ?? km] : [startKm ?? km, km];
  return to < from
    ? atField("correctedKm", refuse("odometer_runs_backwards", formatKm(from), formatKm(to)))
    : null;
}
