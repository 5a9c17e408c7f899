import type { ExpiryState } from "@tjd/core/compliance/expiry";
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
    selfApproved: withDefault(flag(), 0),
    createdAt: instant(),
    /** When the sweep should next look at its date. */
    alertDueAt: nullable(instant()),
    /** How far the odometer alerts have got. */
    odometerAlerted: withDefault(text<ExpiryState>(), "current"),
    version: withDefault(integer(), 1),
  })
    .index("byDate", ["orgId", "status", "sortDate", "id"])
    .index("bySubject", ["subjectId", "status"])
    .index("byAlertDue", ["alertDueAt"], '"alertDueAt" is not null')
    .index("withOdometerDue", ["status"], '"dueOdometerKm" is not null'),
};
