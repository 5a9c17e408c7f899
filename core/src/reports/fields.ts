import type { Right } from "../access/roles";

export const FIELD_TYPES = ["text", "choice", "flag", "number", "time", "date"] as const;
type FieldType = (typeof FIELD_TYPES)[number];

/** A time is epoch milliseconds, and a date is `YYYY-MM-DD`. */
export type CellValue = string | number | boolean | null;

export interface ReportField {
  label: string;
  type: FieldType;
  choices?: readonly string[];
  /** A number that names something, and so is written without commas. */
  isSerial?: boolean;
  /** Needed to see it. Saved filters are shared, so such a field takes no filter. */
  right?: Right;
}

export interface Entity {
  label: string;
  fields: Record<string, ReportField>;
  /** The columns of a new report. */
  usualFields: readonly string[];
  /** The date range is required, as the rows are worked out day by day. */
  needsRange?: boolean;
}

const ofType =
  (type: FieldType) =>
  (label: string): ReportField => ({ label, type });

export const text = ofType("text");
export const flag = ofType("flag");
export const number = ofType("number");
export const time = ofType("time");
export const date = ofType("date");

export function serial(label: string): ReportField {
  return { label, type: "number", isSerial: true };
}

export function choice(label: string, choices: readonly string[]): ReportField {
  return { label, type: "choice", choices };
}

export function isDated({ type }: ReportField): boolean {
  return type === "time" || type === "date";
}
