import type { AuditEntry } from "../contracts/audit";
import { formatKg, formatKm } from "../fields/numbers";
import { inWords } from "../reports/values";
import { formatDate, formatDuration } from "../time/format";

const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const DATE_FIELD = /^(from|to)$|(At|Date)$/;
const TIME_FIELD = /^(at|start|end|from|to)$|(At|Start|End|Since|Until)$/;
const ID_FIELD = /^createdBy$|Ids?$/;
const INTERNAL_FIELD = /^(id|version|sortDate|alertDueAt|odometerAlerted)$|Keys?$/;
const UNIT = /(Kg|Km|Min|Minutes)$/;
const WITH_UNIT = { Kg: formatKg, Km: formatKm, Min: formatDuration, Minutes: formatDuration };
const OWN_LABELS = new Map([
  ["abn", "ABN"],
  ["assigneeOrgId", "Carrier"],
  ["byName", "By"],
  ["loadDesc", "Load description"],
  ["workMinutes", "Work time"],
]);

/** Names that a record holds beside their ids, and that would otherwise show twice. */
const ID_BEHIND = new Map([
  ["assigneeName", "assigneeOrgId"],
  ["driverName", "driverId"],
  ["ownerName", "ownerOrgId"],
  ["subjectName", "subjectId"],
  ["trailerRegos", "trailerIds"],
  ["vehicleRego", "vehicleId"],
]);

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
  "subjectKind",
  "subjectType",
  "type",
]);

type TimeWriter = (at: number) => string;

interface Change {
  label: string;
  value: string;
  /** An id that has no name, or the server's own bookkeeping, which says little to a reader. */
  isInternal: boolean;
}

export function titleOf({ subjectKind, action }: AuditEntry): string {
  return `${inWords(subjectKind)}: ${action.replace(/_/g, " ")}`;
}

export const jobName = (number: number): string => `Job ${number}`;

export const authorOf = ({ userName }: AuditEntry): string => userName ?? "The server";

export function aboutText({ about = [] }: AuditEntry): string {
  return about.map(({ name }) => name).join(" · ");
}

/** The ids among an entry's values. Typed text is never one, whatever it looks like. */
export function idsIn({ before, after }: Pick<AuditEntry, "before" | "after">): string[] {
  return [before, after]
    .flatMap((values) => Object.entries(values ?? {}))
    .flatMap(([field, value]) => (ID_FIELD.test(field) ? value : []))
    .filter((id) => typeof id === "string");
}

function labelOf(field: string): string {
  const bare = field.replace(UNIT, "");
  return OWN_LABELS.get(field) ?? inWords(bare).replace(/(?<=[a-z]{2})(?=\d)/, " ");
}

/** Each field that the entry holds, as its value or as "before → after", with internal ones last. */
export function changesOf(
  { action, before, after, names = {}, about = [] }: AuditEntry,
  writeTime: TimeWriter,
): Change[] {
  const holdsCode = (field: string): boolean =>
    CODE_FIELDS.has(field) || (field === "reason" && action === "failed delivery entered");

  function write(field: string, value: unknown): string {
    if (typeof value === "boolean") return value ? "Yes" : "No";
    if (typeof value === "number") {
      const unit = UNIT.exec(field)?.[0] as keyof typeof WITH_UNIT | undefined;
      if (unit) return WITH_UNIT[unit](value);
      return field.endsWith("At") ? writeTime(value) : String(value);
    }
    if (typeof value === "string") {
      if (ID_FIELD.test(field)) return names[value] ?? value;
      if (TIME_FIELD.test(field) && ISO_TIME.test(value)) return writeTime(Date.parse(value));
      if (DATE_FIELD.test(field) && ISO_DATE.test(value)) return formatDate(value);
      return holdsCode(field) ? inWords(value) : value;
    }
    if (Array.isArray(value)) return value.map((item) => write(field, item)).join("; ");
    return Object.entries(value ?? {})
      .map(([name, part]) => `${labelOf(name)}: ${orBlank(name, part)}`)
      .join(", ");
  }
  const orBlank = (field: string, value: unknown): string => write(field, value) || "(none)";

  const values = { ...before, ...after };
  const isChanged = (field: string): boolean => !!before && !!after && field in before;
  function changeOf(field: string): Change {
    const value = isChanged(field)
      ? `${orBlank(field, before![field])} → ${orBlank(field, after![field])}`
      : write(field, values[field]);
    if (!ID_FIELD.test(field))
      return { label: labelOf(field), value, isInternal: INTERNAL_FIELD.test(field) };
    const isNamed = [before?.[field], after?.[field]].flat().some((id) => names[String(id)]);
    const label =
      OWN_LABELS.get(field) ?? labelOf(isNamed ? field.replace(/Id(?=s?$)/, "") : field);
    return { label, value, isInternal: !isNamed };
  }

  const givenIds = [values.orgId, values.ownerOrgId, ...about.map(({ id }) => id)];
  function isRepeat(field: string): boolean {
    if ((ID_BEHIND.get(field) ?? "") in values) return true;
    return !isChanged(field) && ID_FIELD.test(field) && givenIds.includes(values[field]);
  }

  return Object.keys(values)
    .filter((field) => !isRepeat(field))
    .map(changeOf)
    .filter(({ value }) => value !== "")
    .sort((one, other) => Number(one.isInternal) - Number(other.isInternal));
}

/** All that an entry says to a reader, on one line. */
export function detailsText(entry: AuditEntry, writeTime: TimeWriter): string {
  return changesOf(entry, writeTime)
    .filter(({ isInternal }) => !isInternal)
    .map(({ label, value }) => `${label}: ${value}`)
    .join(" · ");
}
