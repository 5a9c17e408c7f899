import type {
  DocumentKind,
  DocumentStatus,
  LicenceState,
  SubjectType,
} from "@tjd/core/compliance/kinds";
import type { LicenceClass } from "@tjd/core/vehicles/licence-class";
import { flag, instant, integer, json, nullable, ref, table, text, withDefault } from "../table";

export const complianceTables = {
  complianceItems: table({
    id: text(),
    orgId: ref("organisations"),
    subjectType: text<SubjectType>(),
    subjectId: text(),
    kind: text<DocumentKind>(),
    title: text(),
    number: text(),
    expiresAt: nullable(text()),
    /** `expiresAt`, or a date after every other when there is none, for sorting. */
    sortDate: text(),
    dueOdometerKm: nullable(integer()),
    licenceState: nullable(text<LicenceState>()),
    licenceClass: nullable(text<LicenceClass>()),
    fileKeys: json<string[]>(),
    status: text<DocumentStatus>(),
    reason: withDefault(text(), ""),
    /** The item that took its place. Withdrawing that one brings this one back. */
    replacedById: nullable(text()),
    selfApproved: withDefault(flag(), 0),
    createdAt: instant(),
    version: withDefault(integer(), 1),
  })
    .index("byDate", ["orgId", "status", "sortDate", "id"])
    .index("bySubject", ["subjectId", "status"])
    .index("withOdometerDue", ["status"], '"dueOdometerKm" is not null'),
};
