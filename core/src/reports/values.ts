import { formatNumber } from "../fields/numbers";
import { formatDate, formatDateTime } from "../time/format";
import { zoneOffset, type Zone } from "../time/zones";
import type { CellValue, ReportField } from "./fields";
import { describeDays, describeRange, type Filter } from "./filters";

const OWN_WORDS = new Map([
  ["na", "N/A"],
  ["self", "Self-approved"],
  ["auto", "Auto-approved"],
  ["code", "Read-back code"],
  ["person", "By a person"],
  ["preauthorised", "Pre-authorised"],
  ["due", "Due soon"],
  ["entered", "Entered afterwards"],
]);

/** A code or a field's name as people write it: "at_pickup" and "atPickup" give "At pickup". */
export function inWords(code: string): string {
  const words = code.replace(/_|(?<=[a-z])(?=[A-Z])/g, " ").toLowerCase();
  return OWN_WORDS.get(code) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** For the screen and the PDF. */
export function cellText({ type, isSerial }: ReportField, value: CellValue, zone: Zone): string {
  if (value === null) return "";
  switch (type) {
    case "choice":
      return inWords(String(value));
    case "flag":
      return value ? "Yes" : "No";
    case "number":
      return isSerial ? String(value) : formatNumber(Number(value));
    case "time":
      return formatDateTime(zone, Number(value));
    case "date":
      return formatDate(String(value));
    default:
      return String(value);
  }
}

export function spreadsheetTime(zone: Zone, at: number): string {
  return new Date(at + zoneOffset(zone, at)).toISOString().slice(0, 19).replace("T", " ");
}

/** Numbers, dates and times in the forms that a spreadsheet reads as such in any locale. */
export function spreadsheetCell(field: ReportField, value: CellValue, zone: Zone): string | number {
  if (typeof value === "number" && field.type === "time") return spreadsheetTime(zone, value);
  const staysAsItIs = field.type === "number" || field.type === "date";
  return staysAsItIs ? ((value as string | number | null) ?? "") : cellText(field, value, zone);
}

export function describeFilter(filter: Filter): string {
  const { label } = filter.field;
  switch (filter.test) {
    case "contains":
      return `${label} contains “${filter.value}”`;
    case "among":
      return `${label}: ${filter.value.map(inWords).join(" or ")}`;
    case "is":
      return `${label}: ${filter.value ? "Yes" : "No"}`;
    case "between":
      return `${label}: ${describeRange(filter.value, formatNumber)}`;
    case "during":
      return `${label}: ${describeDays(filter.value)}`;
  }
}
