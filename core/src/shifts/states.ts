import { DAY, HOUR } from "../time/units";

export const SHIFT_STATUSES = ["open", "blocked", "closed"] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

/**
 * How a shift closed. "entered" is a time that someone typed afterwards, with a reason, and
 * "access_ended" the time that its driver was deactivated or lost the role.
 */
export const SHIFT_ENDINGS = [
  "ended",
  "entered",
  "abandoned",
  "vehicle_changed",
  "access_ended",
] as const;
export type ShiftEnding = (typeof SHIFT_ENDINGS)[number];

export const ODOMETER_FLAGS = ["start_odometer", "end_odometer"] as const;
export type OdometerFlag = (typeof ODOMETER_FLAGS)[number];

export const SHIFT_FLAGS = ["licence_expired", "conflict", "stale", ...ODOMETER_FLAGS] as const;
export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export const OVERRIDE_ROUTES = ["person", "code", "self"] as const;
export type OverrideRoute = (typeof OVERRIDE_ROUTES)[number];

export const SHIFT_EVENT_KINDS = [
  "started",
  "blocked",
  "overridden",
  "partly_overridden",
  "unblocked",
  "trailers_changed",
  "closed",
  "end_corrected",
  "odometer_confirmed",
  "odometer_rejected",
  "odometer_corrected",
  "licence_expired",
  "licence_withdrawn",
  "conflict",
] as const;
export type ShiftEventKind = (typeof SHIFT_EVENT_KINDS)[number];

export const MAX_TRAILERS = 4;
export const ASK_IF_ENDED_AFTER = 14 * HOUR;
export const STALE_AFTER = 18 * HOUR;
export const DRIVER_CORRECTS_WITHIN = 7 * DAY;

interface Started {
  startAt: string;
  status: ShiftStatus;
}

export function latestShift<Shift extends Started>(shifts: readonly Shift[]): Shift | null {
  return [...shifts].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt)).at(-1) ?? null;
}

/** The shift that a driver is on, open or blocked. */
export function currentShift<Shift extends Started>(shifts: readonly Shift[]): Shift | null {
  return latestShift(shifts.filter((shift) => shift.status !== "closed"));
}

/** The end of a driver's access only stands in for their own, which may still be on their phone. */
export function awaitsOwnEnd({ ending }: { ending: ShiftEnding | null }): boolean {
  return ending === null || ending === "access_ended";
}

/** How a shift closes when the driver goes straight on to check another vehicle. */
export function endingWhenReplaced(shift: { status: ShiftStatus }): ShiftEnding {
  return shift.status === "blocked" ? "abandoned" : "vehicle_changed";
}

/** How a shift closes when someone ends it. A reason means that the time was typed. */
export function closingOf(shift: { status: ShiftStatus }, reason: string | undefined): ShiftEnding {
  if (reason) return "entered";
  return shift.status === "blocked" ? "abandoned" : "ended";
}

export function queriedReading(
  shift: { startOdometer: number; endOdometer: number | null },
  flag: OdometerFlag,
): number {
  return (flag === "end_odometer" ? shift.endOdometer : null) ?? shift.startOdometer;
}
