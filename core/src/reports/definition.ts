import type { RoleHolder } from "../access/roles";
import { atField, isRefusal, refuse, type Refusal } from "../refusals";
import type { CalendarDate } from "../time/calendar";
import {
  ENTITY_NAMES,
  entityOf,
  fieldsOf,
  maySeeField,
  type EntityName,
  type NamedField,
} from "./catalogue";
import { isDated } from "./fields";
import { readTest, workDaysProblem, type Filter, type FilterValue, type Range } from "./filters";

/** As it is asked for or saved. Each filter is under the name of its field. */
export interface Definition {
  entity: string;
  fields: string[];
  filters: Record<string, unknown>;
}

/** A definition that the catalogue and the reader's rights allow. */
export interface Report {
  entity: EntityName;
  columns: NamedField[];
  filters: Filter[];
}

function readColumns(
  entity: EntityName,
  keys: string[],
  reader: RoleHolder,
): NamedField[] | Refusal {
  const columns: NamedField[] = [];
  for (const key of new Set(keys)) {
    const field = fieldsOf(entity).find((known) => known.key === key);
    if (!field) return atField("fields", refuse("unknown_field", key, entity));
    if (!maySeeField(reader, field))
      return atField("fields", refuse("field_not_allowed", field.label));
    columns.push(field);
  }
  return columns;
}

const badFilter = ({ key, label }: NamedField, problem: string): Refusal =>
  atField(`filters.${key}`, refuse("invalid_filter", label, problem));

function readFilters(entity: EntityName, given: Definition["filters"]): Filter[] | Refusal {
  const filters: Filter[] = [];
  for (const [key, value] of Object.entries(given)) {
    const field = fieldsOf(entity).find((known) => known.key === key && !known.right);
    if (!field) return atField("filters", refuse("unknown_filter", key, entity));
    if (value === null || value === undefined) continue;
    const test = readTest(field, value);
    if (!test.ok) return badFilter(field, test.problem);
    filters.push({ ...test.value, field });
  }
  return filters;
}

export function daysOf({ filters }: Pick<Report, "filters">): Range<CalendarDate> {
  return filters.find((filter) => filter.test === "during")?.value ?? {};
}

export function readReport(definition: Definition, reader: RoleHolder): Report | Refusal {
  const entity = ENTITY_NAMES.find((name) => name === definition.entity);
  if (!entity)
    return atField("entity", refuse("unknown_entity", definition.entity, ENTITY_NAMES.join(", ")));
  const columns = readColumns(entity, definition.fields, reader);
  if (isRefusal(columns)) return columns;
  const filters = readFilters(entity, definition.filters);
  if (isRefusal(filters)) return filters;
  const problem = entityOf(entity).needsRange && workDaysProblem(daysOf({ filters }));
  return problem
    ? badFilter(fieldsOf(entity).find(isDated)!, problem)
    : { entity, columns, filters };
}

/** The tidied definition, for saving. */
export function definitionOf({ entity, columns, filters }: Report): {
  entity: EntityName;
  fields: string[];
  filters: Record<string, FilterValue>;
} {
  return {
    entity,
    fields: columns.map(({ key }) => key),
    filters: Object.fromEntries(filters.map(({ field, value }) => [field.key, value])),
  };
}

/** Such a report must say that it is not a work diary. */
export function isAboutFatigue({ entity, filters }: Report): boolean {
  const namesFatigue = (filter: Filter): boolean =>
    filter.test === "among" && filter.value.some((kind) => kind.startsWith("fatigue_"));
  return entity === "workDays" || filters.some(namesFatigue);
}
