import { dateIn, daysBetween, instantAt, plusDays, type CalendarDate } from "../time/calendar";
import type { Zone } from "../time/zones";

export const EXPIRY_STATES = ["current", "due", "expired"] as const;
export type ExpiryState = (typeof EXPIRY_STATES)[number];

export const DUE_WITHIN_DAYS = 30;
export const DUE_WITHIN_KM = 1_000;

/** An item is valid through the end of its expiry date. */
export function expiryState(expiresAt: CalendarDate, today: CalendarDate): ExpiryState {
  const daysLeft = daysBetween(today, expiresAt);
  if (daysLeft < 0) return "expired";
  return daysLeft <= DUE_WITHIN_DAYS ? "due" : "current";
}

export function odometerState(dueOdometerKm: number, odometerKm: number): ExpiryState {
  const kmLeft = dueOdometerKm - odometerKm;
  if (kmLeft <= 0) return "expired";
  return kmLeft <= DUE_WITHIN_KM ? "due" : "current";
}

export interface Expiring {
  expiresAt: CalendarDate | null;
  dueOdometerKm: number | null;
}

/** By date or by odometer, whichever comes first. */
export function documentState(
  item: Expiring,
  today: CalendarDate,
  odometerKm?: number | null,
): ExpiryState {
  const states = [
    item.expiresAt !== null && expiryState(item.expiresAt, today),
    item.dueOdometerKm !== null && odometerState(item.dueOdometerKm, odometerKm ?? 0),
  ];
  return EXPIRY_STATES.findLast((state) => states.includes(state)) ?? "current";
}

export const NO_DATE = "9999-12-31";

/** An item's place in the register: its date, unless the odometer has made it due sooner. */
export function dueOrder(item: Expiring, today: CalendarDate, odometerKm?: number | null): string {
  const date = item.expiresAt ?? NO_DATE;
  const byKm = item.dueOdometerKm !== null && odometerState(item.dueOdometerKm, odometerKm ?? 0);
  if (byKm === "expired") return "";
  return byKm === "due" && date > today ? today : date;
}

/** Days left at which an alert falls due; -1 is the morning after the last valid day. */
export const ALERT_AT_DAYS_LEFT = [DUE_WITHIN_DAYS, 7, -1];

interface ExpiryAlerts {
  /** The latest alert that has fallen due, as its days left. Earlier ones are overtaken. */
  reached: number | null;
  nextAt: number | null;
}

export function expiryAlerts(expiresAt: CalendarDate, zone: Zone, now: number): ExpiryAlerts {
  const daysLeft = daysBetween(dateIn(zone, now), expiresAt);
  const next = ALERT_AT_DAYS_LEFT.find((days) => days < daysLeft);
  return {
    reached: ALERT_AT_DAYS_LEFT.findLast((days) => days >= daysLeft) ?? null,
    nextAt: next === undefined ? null : instantAt(zone, plusDays(expiresAt, -next)),
  };
}
