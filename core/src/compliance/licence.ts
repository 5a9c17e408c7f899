import type { CalendarDate } from "../time/calendar";
import type { LicenceClass } from "../vehicles/licence-class";
import { expiryState, type ExpiryState } from "./expiry";
import type { DocumentKind, DocumentStatus } from "./kinds";

export interface HeldDocument {
  kind: DocumentKind;
  status: DocumentStatus;
  expiresAt: CalendarDate | null;
  licenceClass: LicenceClass | null;
}

type LicenceValidity =
  | { state: "missing"; expiresAt: null; licenceClass: null }
  | { state: ExpiryState; expiresAt: CalendarDate; licenceClass: LicenceClass | null };

/**
 * A driver's licence on a date, from their documents. Only "expired" blocks. A renewal counts once
 * it is accepted, and a deleted licence whose date has passed blocks until a current one is on file.
 */
export function licenceValidity(
  documents: readonly HeldDocument[],
  today: CalendarDate,
): LicenceValidity {
  let validity: LicenceValidity = { state: "missing", expiresAt: null, licenceClass: null };
  for (const { kind, status, expiresAt, licenceClass } of documents) {
    if (kind !== "licence" || expiresAt === null) continue;
    const counts = status === "current" || (status === "archived" && expiresAt < today);
    if (counts && expiresAt > (validity.expiresAt ?? "")) {
      validity = { state: expiryState(expiresAt, today), expiresAt, licenceClass };
    }
  }
  return validity;
}
