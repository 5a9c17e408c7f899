import { formatKg, formatNumber } from "../fields/numbers";
import { formatDateTime, formatDuration } from "../time/format";
import type { Zone } from "../time/zones";

/** What a job's changes are listed by, in order. People and units go by name, and never by id. */
const LABELS = {
  customer: "Customer",
  reference: "Customer reference",
  pickupAddress: "Pickup address",
  pickupCoordinates: "Pickup coordinates",
  pickupContactName: "Pickup contact",
  pickupContactPhone: "Pickup phone",
  dropAddress: "Drop address",
  dropCoordinates: "Drop coordinates",
  dropContactName: "Drop contact",
  dropContactPhone: "Drop phone",
  timezone: "Time zone",
  windowStart: "Earliest pickup",
  pickupBy: "Pick up by",
  deliverFrom: "Deliver from",
  windowEnd: "Latest delivery",
  loadDesc: "Load description",
  weightKg: "Weight",
  expectedItemCount: "Item count",
  dangerousGoods: "Dangerous goods",
  instructions: "Driver instructions",
  assigneeName: "Carried by",
  driverName: "Driver",
  vehicleRego: "Vehicle",
  trailerRegos: "Trailers",
  plannedStart: "Planned start",
  workMinutes: "Work time",
};

export type ChangedField = keyof typeof LABELS;
export const CHANGED_FIELDS = Object.keys(LABELS) as [ChangedField, ...ChangedField[]];

const TIMES: ChangedField[] = [
  "windowStart",
  "pickupBy",
  "deliverFrom",
  "windowEnd",
  "plannedStart",
];

export type FieldValue = string | number | boolean | null;

export interface FieldChange {
  field: ChangedField;
  from: FieldValue;
  to: FieldValue;
}

function valueText(field: ChangedField, value: FieldValue, zone: Zone): string {
  if (value === null || value === "") return "None";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "string") {
    return TIMES.includes(field) ? formatDateTime(zone, Date.parse(value)) : value;
  }
  if (field === "workMinutes") return formatDuration(value);
  return field === "weightKg" ? formatKg(value) : formatNumber(value);
}

export function changeInWords(
  { field, from, to }: FieldChange,
  zone: Zone,
): { label: string; from: string; to: string } {
  return {
    label: LABELS[field],
    from: valueText(field, from, zone),
    to: valueText(field, to, zone),
  };
}
