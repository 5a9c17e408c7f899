import type { DocumentKind } from "@tjd/core/compliance/kinds";
import type { ComplianceItem, ComplianceItemPatch } from "@tjd/core/contracts/compliance";
import { keysIn, type Attachments } from "@/components/Media/AttachmentsField/attachments";
import type { LicenceValues } from "./licence-fields";

export interface ItemValues
  extends
    LicenceValues,
    Pick<ComplianceItem, "kind" | "subjectId" | "expiresAt" | "dueOdometerKm"> {
  title: string | null;
  number: string | null;
  fileKeys: Attachments;
  /** The answer to whether a new item is a renewal, once one is given. */
  renews: string | null;
}

export const valuesOf = (item: ComplianceItem | undefined, kind: DocumentKind): ItemValues => ({
  kind: item?.kind ?? kind,
  subjectId: item?.subjectId ?? "",
  title: item?.title || null,
  number: item?.number || null,
  expiresAt: item?.expiresAt ?? null,
  dueOdometerKm: item?.dueOdometerKm ?? null,
  licenceState: item?.licenceState ?? null,
  licenceClass: item?.licenceClass ?? null,
  fileKeys: { kept: item?.fileKeys ?? [], added: [] },
  renews: null,
});

/** Leaves out what was typed for another kind before the kind was changed. */
export function detailsOf(values: ItemValues): Omit<ComplianceItemPatch, "version"> {
  const isLicence = values.kind === "licence";
  return {
    title: isLicence ? "" : (values.title ?? ""),
    number: values.number ?? "",
    expiresAt: values.expiresAt || null,
    dueOdometerKm: values.kind === "maintenance" ? values.dueOdometerKm : null,
    licenceState: isLicence ? values.licenceState : null,
    licenceClass: isLicence ? values.licenceClass : null,
    fileKeys: keysIn(values.fileKeys),
  };
}

/** All but what a renewal changes: when it is due, and its files. */
export function renewalOf(item: ComplianceItem): ItemValues {
  return {
    ...valuesOf({ ...item, expiresAt: null, dueOdometerKm: null, fileKeys: [] }, item.kind),
    renews: item.id,
  };
}
