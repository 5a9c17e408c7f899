import type { Insertable, Kysely, Selectable, Updateable } from "kysely";
import { firstReleaseTables } from "./migrations/first-release/tables";
import type { RowsOf } from "./table";

/** Every table as the newest migration leaves it. */
export const TABLES = firstReleaseTables;

export type Schema = RowsOf<typeof TABLES>;
export type Db = Kysely<Schema>;
export type Row<Name extends keyof Schema> = Selectable<Schema[Name]>;
export type NewRow<Name extends keyof Schema> = Insertable<Schema[Name]>;
export type RowChange<Name extends keyof Schema> = Updateable<Schema[Name]>;
