import type { AuditEntry } from "@tjd/core/contracts/audit";
import { inWords } from "@tjd/core/reports/values";
import { t } from "@/locales/en/audit";

const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const INTERNAL_FIELD = /^(id|version)$|(Id|Key)s?$/;

interface Change {
  label: string;
  value: string;
  /** An id, which says little until it is looked up. */
  isInternal: boolean;
}

export function titleOf({ subjectKind, action }: AuditEntry): string {
  return t("entry", { subject: inWords(subjectKind), action: action.replace(/_/g, " ") });
}

/** Each field that the entry holds, as its value or as "before → after". */
export function changesOf(
  { before, after }: AuditEntry,
  writeTime: (iso: string) => string,
): Change[] {
  function write(value: unknown): string {
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    if (typeof value === "string" && ISO_TIME.test(value)) return writeTime(value);
    if (Array.isArray(value)) return value.map(write).join("; ");
    if (typeof value !== "object" || value === null) return String(value ?? "");
    return Object.entries(value)
      .map(([field, part]) => `${inWords(field)}: ${orBlank(part)}`)
      .join(", ");
  }
  const orBlank = (value: unknown): string => write(value) || t("blank");

  return Object.entries({ ...before, ...after })
    .map(([field, value]) => ({
      label: inWords(field),
      value:
        before && after && field in before
          ? t("change", { before: orBlank(before[field]), after: orBlank(after[field]) })
          : write(value),
      isInternal: INTERNAL_FIELD.test(field),
    }))
    .filter(({ value }) => value !== "");
}
