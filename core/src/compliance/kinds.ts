export const SUBJECT_TYPES = ["user", "vehicle", "org"] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

/** What each kind of register item can be about. `licence` is the driver licence. */
export const SUBJECTS_OF_KIND = {
  licence: ["user"],
  insurance: ["org", "vehicle", "user"],
  maintenance: ["vehicle"],
  dangerous_goods: ["user", "vehicle"],
  registration: ["vehicle"],
  other: ["user", "vehicle", "org"],
} as const satisfies Record<string, readonly SubjectType[]>;

export type DocumentKind = keyof typeof SUBJECTS_OF_KIND;
export const DOCUMENT_KINDS = Object.keys(SUBJECTS_OF_KIND) as [DocumentKind, ...DocumentKind[]];

export const KIND_NAMES: Record<DocumentKind, string> = {
  licence: "Driver licence",
  insurance: "Insurance",
  maintenance: "Maintenance",
  dangerous_goods: "Dangerous goods licence",
  registration: "Registration",
  other: "Document",
};

/**
 * "pending" and "rejected" are a driver's renewal; "archived" has been deleted or replaced;
 * "withdrawn" was entered by mistake, and counts for nothing.
 */
export const DOCUMENT_STATUSES = [
  "current",
  "pending",
  "rejected",
  "archived",
  "withdrawn",
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const LICENCE_STATES = ["NSW", "VIC", "QLD", "SA", "WA", "TAS", "NT", "ACT"] as const;
export type LicenceState = (typeof LICENCE_STATES)[number];

export function documentName(item: { kind: DocumentKind; title: string }): string {
  return item.title || KIND_NAMES[item.kind];
}

/** A person holds one of each, so a new one always takes the place of the one on file. */
export function isPersonalLicence(item: { kind: DocumentKind; subjectType: SubjectType }): boolean {
  return (
    item.subjectType === "user" && (item.kind === "licence" || item.kind === "dangerous_goods")
  );
}
