import { expiryAlerts } from "@tjd/core/compliance/expiry";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { formatDate } from "@tjd/core/time/format";
import type { Zone } from "@tjd/core/time/zones";
import type { Finding, TrueAlert } from "../alerts/causes";

export const LATER_REMINDER = "A later reminder follows";

export interface ExpiringRecord {
  orgId: string;
  /** Set when the record is a driver's own, so that they are told too. */
  driverId: string | null;
  /** "Driver licence for Dana Driver". */
  name: string;
  subject: "document" | "induction";
}

export function reminder(
  { orgId, driverId, name, subject }: ExpiringRecord,
  occasion: string,
  ending: string,
): TrueAlert {
  const audience = driverId ? "both" : "office";
  return { orgId, occasion, driverId, audience, message: `${name} ${ending}`, detail: { subject } };
}

/** Whichever of the 30-day, 7-day and expiry reminders fell due last, until the next does. */
export function reminderOfDate(
  record: ExpiringRecord,
  expiresAt: CalendarDate | null,
  zone: Zone,
  now: number,
): Omit<Finding, "otherwise"> {
  if (expiresAt === null) return { alerts: [] };
  const { reached, nextAt: holdsUntil } = expiryAlerts(expiresAt, zone, now);
  if (reached === null) return { alerts: [], holdsUntil };
  const ending = `${reached < 0 ? "expired" : "expires"} on ${formatDate(expiresAt)}`;
  return { alerts: [reminder(record, `${expiresAt} ${reached}`, ending)], holdsUntil };
}
