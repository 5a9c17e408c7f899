import type { RoleHolder } from "@tjd/core/access/roles";
import type { SavedReport } from "@tjd/core/contracts/reports";
import {
  entityOf,
  fieldsOf,
  maySeeField,
  type EntityName,
  type NamedField,
} from "@tjd/core/reports/catalogue";
import type { Definition } from "@tjd/core/reports/definition";
import { isDated } from "@tjd/core/reports/fields";
import type { Range } from "@tjd/core/reports/filters";
import type { CalendarDate } from "@tjd/core/time/calendar";

/** A field's type decides whether its filter uses `value` or the two ends. */
export interface FilterValues {
  field: string;
  value: string | string[] | boolean | null;
  from: number | CalendarDate | null;
  to: number | CalendarDate | null;
}

export interface ReportValues {
  name: string | null;
  entity: EntityName;
  fields: string[];
  range: FilterValues;
  filters: FilterValues[];
}

export const blankFilter = (field: string): FilterValues => ({
  field,
  value: null,
  from: null,
  to: null,
});

export function fieldNamed(entity: EntityName, key: string): NamedField {
  return { ...entityOf(entity).fields[key]!, key };
}

export function blankReport(entity: EntityName): ReportValues {
  return {
    name: null,
    entity,
    fields: [...entityOf(entity).usualFields],
    range: blankFilter(fieldsOf(entity).find(isDated)!.key),
    filters: [],
  };
}

const isRanged = (field: NamedField): boolean => field.type === "number" || isDated(field);

export function withheldFrom(reader: RoleHolder, { entity, fields }: SavedReport): NamedField[] {
  return fields
    .map((key) => fieldNamed(entity, key))
    .filter((field) => !maySeeField(reader, field));
}

export function valuesOf(saved: SavedReport, reader: RoleHolder): ReportValues {
  const { name, entity } = saved;
  const filters = Object.entries(saved.filters).map(([key, value]) => ({
    ...blankFilter(key),
    ...(isRanged(fieldNamed(entity, key))
      ? (value as Range<number>)
      : { value: value as FilterValues["value"] }),
  }));
  const range = filters.find(({ field }) => isDated(fieldNamed(entity, field)));
  return {
    name,
    entity,
    fields: saved.fields.filter((key) => maySeeField(reader, fieldNamed(entity, key))),
    range: range ?? blankReport(entity).range,
    filters: filters.filter((filter) => filter !== range),
  };
}

export function definitionFrom({ entity, fields, range, filters }: ReportValues): Definition {
  const used = (range.from ?? range.to) ? [range, ...filters] : filters;
  const entries = used.map(({ field, value, from, to }) => [
    field,
    isRanged(fieldNamed(entity, field)) ? { from, to } : value,
  ]);
  return { entity, fields, filters: Object.fromEntries(entries) };
}
