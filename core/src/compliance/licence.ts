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
  const licences = documents.filter(({ kind }) => kind === "licence");
  const isOnFile = licences.some(({ status }) => status === "current");
  let validity: LicenceValidity = { state: "missing", expiresAt: null, licenceClass: null };
  for (const { status, expiresAt, licenceClass } of licences) {
    if (expiresAt === null) continue;
    const state = expiryState(expiresAt, today);
    const counts = isOnFile ? status === "current" : status === "archived" && state === "expired";
    if (counts && expiresAt > (validity.expiresAt ?? ""))
      validity = { state, expiresAt, licenceClass };
  }
  return validity;
}
