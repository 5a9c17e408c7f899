import type { AuditEntry } from "@tjd/core/contracts/audit";
import { formatKg, formatKm } from "@tjd/core/fields/numbers";
import { inWords } from "@tjd/core/reports/values";
import { formatDate, formatDuration } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { t } from "@/locales/en/audit";

const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const DATE_FIELD = /^(from|to)$|(At|Date)$/;
const INTERNAL_FIELD = /^(id|version|createdBy|sortDate|alertDueAt|odometerAlerted)$|(Id|Key)s?$/;
const UNIT = /(Kg|Km|Min|Minutes)$/;
const WITH_UNIT = { Kg: formatKg, Km: formatKm, Min: formatDuration, Minutes: formatDuration };
const OWN_LABELS = ["abn", "byName", "loadDesc", "workMinutes"] as const;

/** Only these hold codes. Any other text may be what somebody typed, and is left as it is. */
const CODE_FIELDS = new Set([
  "dateField",
  "deliveryProblem",
  "entity",
  "exception",
  "extraRoles",
  "fields",
  "kind",
  "loadApproval",
  "outcome",
  "purpose",
  "role",
  "route",
  "state",
  "status",
  "subjectType",
  "type",
]);

interface Change {
  label: string;
  value: string;
  /** An id or the server's own bookkeeping, which says little to a reader. */
  isInternal: boolean;
}

export function titleOf({ subjectKind, action }: AuditEntry): string {
  return t("entry", { subject: inWords(subjectKind), action: action.replace(/_/g, " ") });
}

function labelOf(field: string): string {
  const own = OWN_LABELS.find((name) => name === field);
  if (own) return t(`field.${own}`);
  return inWords(field.replace(UNIT, "")).replace(/(?<=[a-z]{2})(?=\d)/, " ");
}

/** Each field that the entry holds, as its value or as "before → after", with internal ones last. */
export function changesOf(
  { action, before, after }: AuditEntry,
  writeTime: (iso: string) => string,
): Change[] {
  const holdsCode = (field: string): boolean =>
    CODE_FIELDS.has(field) || (field === "reason" && action === "failed delivery entered");

  function write(field: string, value: unknown): string {
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    if (typeof value === "number") {
      const unit = UNIT.exec(field)?.[0] as keyof typeof WITH_UNIT | undefined;
      if (unit) return WITH_UNIT[unit](value);
      return field.endsWith("At") ? writeTime(iso(value)) : String(value);
    }
    if (typeof value === "string") {
      if (ISO_TIME.test(value)) return writeTime(value);
      if (DATE_FIELD.test(field) && ISO_DATE.test(value)) return formatDate(value);
      return holdsCode(field) ? inWords(value) : value;
    }
    if (Array.isArray(value)) return value.map((item) => write(field, item)).join("; ");
    return Object.entries(value ?? {})
      .map(([name, part]) => `${labelOf(name)}: ${orBlank(name, part)}`)
      .join(", ");
  }
  const orBlank = (field: string, value: unknown): string => write(field, value) || t("blank");

  return Object.entries({ ...before, ...after })
    .map(([field, value]) => ({
      label: labelOf(field),
      value:
        before && after && field in before
          ? t("change", {
              before: orBlank(field, before[field]),
              after: orBlank(field, after[field]),
            })
          : write(field, value),
      isInternal: INTERNAL_FIELD.test(field),
    }))
    .filter(({ value }) => value !== "")
    .sort((one, other) => Number(one.isInternal) - Number(other.isInternal));
}
