import { atField, refuse, type Refusal } from "../refusals";
import type { Expiring } from "./expiry";
import { KIND_NAMES, SUBJECTS_OF_KIND, type DocumentKind, type SubjectType } from "./kinds";

export function checkItem(
  item: Expiring & { kind: DocumentKind; subjectType: SubjectType },
): Refusal | null {
  const subjects: readonly SubjectType[] = SUBJECTS_OF_KIND[item.kind];
  if (!subjects.includes(item.subjectType)) {
    return atField(
      "subjectType",
      refuse("wrong_document_subject", KIND_NAMES[item.kind], subjects.join(" or ")),
    );
  }
  if (item.dueOdometerKm !== null && item.kind !== "maintenance") {
    return atField("dueOdometerKm", refuse("odometer_not_maintenance"));
  }
  return item.expiresAt === null && item.dueOdometerKm === null
    ? atField("expiresAt", refuse("expiry_required"))
    : null;
}
