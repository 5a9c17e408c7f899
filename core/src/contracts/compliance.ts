import { z } from "zod";
import { EXPIRY_STATES } from "../compliance/expiry";
import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
  LICENCE_STATES,
  SUBJECT_TYPES,
} from "../compliance/kinds";
import { LIMITS } from "../limits";
import {
  DateInput,
  Id,
  IdParams,
  Instant,
  IsoDate,
  Line,
  Note,
  pageOf,
  PageQuery,
  Reason,
  Version,
} from "./common";
import type { Endpoints } from "./endpoint";
import { LicenceClass, OdometerKm } from "./vehicles";

const Kind = z.enum(DOCUMENT_KINDS);
const Status = z.enum(DOCUMENT_STATUSES);
const SubjectType = z.enum(SUBJECT_TYPES);
const LicenceState = z.enum(LICENCE_STATES);

export const HeldDocument = z.object({
  id: z.string(),
  subjectType: SubjectType,
  subjectId: z.string(),
  kind: Kind,
  title: z.string(),
  number: z.string(),
  /** Null only for maintenance that falls due by odometer alone. */
  expiresAt: IsoDate.nullable(),
  dueOdometerKm: z.number().nullable(),
  licenceState: LicenceState.nullable(),
  licenceClass: LicenceClass.nullable(),
  /** Empty for a reader who may not open them. */
  fileKeys: z.array(z.string()),
  status: Status,
  /** Why it was rejected, archived or withdrawn. */
  reason: z.string(),
  selfApproved: z.boolean(),
  version: z.number(),
});
export type HeldDocument = z.infer<typeof HeldDocument>;

export const ComplianceItem = HeldDocument.extend({
  orgId: z.string(),
  subjectName: z.string(),
  /** The vehicle's reading now. */
  odometerKm: z.number().nullable(),
  state: z.enum(EXPIRY_STATES),
  /** The renewal that took its place. */
  replacedById: z.string().nullable(),
});
export type ComplianceItem = z.infer<typeof ComplianceItem>;

const details = z
  .object({
    title: Line,
    number: Line,
    expiresAt: DateInput.nullable(),
    dueOdometerKm: OdometerKm.nullable(),
    licenceState: LicenceState.nullable(),
    licenceClass: LicenceClass.nullable(),
    fileKeys: z.array(Id).max(LIMITS.filesPerRegisterItem),
  })
  .partial();

export const NewComplianceItem = details.extend({
  id: Id.optional(),
  subjectType: SubjectType,
  /** May be left out for the organisation itself. */
  subjectId: Id.optional(),
  kind: Kind,
  /** The item that this one renews, which is archived. A person's licence needs none named. */
  replacesId: Id.optional(),
  /** When a driver's device made it. */
  submittedAt: Instant.optional(),
});
export type NewComplianceItem = z.input<typeof NewComplianceItem>;

export const ComplianceItemPatch = details.extend({ version: Version.optional() });
export type ComplianceItemPatch = z.input<typeof ComplianceItemPatch>;

export const Archiving = z.object({ reason: Note.default("") });

export const ItemWithdrawal = z.object({ itemId: Id, reason: Reason });

export const RenewalDecision = z.object({
  itemId: Id,
  accepted: z.boolean(),
  reason: Note.default(""),
});
export type RenewalDecision = z.input<typeof RenewalDecision>;

export const ComplianceItemQuery = PageQuery.extend({
  status: Status.default("current"),
  kind: Kind.optional(),
  subjectId: Id.optional(),
  /** Only what is amber or red. */
  due: z.stringbool().optional(),
});

/** The driver's own documents, with their renewals and any deleted licence that still blocks. */
export const complianceOwnWork = { documents: z.array(HeldDocument) };

export const complianceApi = {
  list: {
    method: "GET",
    path: "/compliance-items",
    summary: "The register, soonest expiry first; for a driver, their own items",
    query: ComplianceItemQuery,
    answer: pageOf(ComplianceItem),
  },
  get: {
    method: "GET",
    path: "/compliance-items/:id",
    summary: "One register item",
    params: IdParams,
    answer: ComplianceItem,
  },
  create: {
    method: "POST",
    path: "/compliance-items",
    summary: "Add a register item, or submit one's own licence for review",
    body: NewComplianceItem,
    fieldsSince: { replacesId: 2 },
    answer: ComplianceItem,
  },
  edit: {
    method: "PATCH",
    path: "/compliance-items/:id",
    summary: "Edit a register item; the audit log keeps its earlier values",
    params: IdParams,
    body: ComplianceItemPatch,
    answer: ComplianceItem,
  },
  archive: {
    method: "DELETE",
    path: "/compliance-items/:id",
    summary: "Take an item off the register, archiving it with a reason",
    params: IdParams,
    body: Archiving,
    answer: ComplianceItem,
  },
  withdraw: {
    method: "POST",
    path: "/compliance-withdrawals",
    summary: "Withdraw an item that was entered by mistake, which brings back what it replaced",
    since: 2,
    body: ItemWithdrawal,
    answer: ComplianceItem,
  },
  decideRenewal: {
    method: "POST",
    path: "/renewal-decisions",
    summary: "Accept or reject a driver's licence renewal",
    body: RenewalDecision,
    answer: ComplianceItem,
  },
} as const satisfies Endpoints;
