import type { EntityName, FieldName } from "@tjd/core/reports/catalogue";
import { sql, type RawBuilder } from "kysely";

export type Sql = RawBuilder<unknown>;

/** Where an entity's rows are stored. */
export interface Source<Name extends EntityName = EntityName> {
  from: Sql;
  /** The rows that the reader may see, in parts that an index each holds in key order. */
  scopes: Sql[];
  /** The column to sort by, an id, and a position where one id has several rows. */
  key: [sort: Sql, id: Sql, position?: Sql];
  /** Sorted by a date, earliest first. Otherwise it is by an instant, newest first. */
  byDate?: boolean;
  /** An indexed column that equals the field wherever it is set. A range on it sorts by it. */
  rangeColumns?: Record<string, Sql>;
  fields: Record<FieldName<Name>, Sql>;
}

export const column = (name: string): Sql => sql.ref(name);

/** 1, 0, or null when the condition is unknown. */
export const whether = (condition: Sql): Sql => sql`cast((${condition}) as integer)`;

/** Fields that are the table's columns of the same names. */
export function columnsOf<Key extends string>(table: string, ...keys: Key[]): Record<Key, Sql> {
  return Object.fromEntries(keys.map((key) => [key, column(`${table}.${key}`)])) as Record<
    Key,
    Sql
  >;
}
