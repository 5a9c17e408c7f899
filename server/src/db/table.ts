import type { Generated } from "kysely";

/** JSON kept as text, so that both databases hold the same bytes. */
export type Json<Value> = string & { readonly holds: Value };
export const toJson = <Value>(value: Value): Json<Value> => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(stored: Json<Value>): Value => JSON.parse(stored) as Value;

/** SQLite has no boolean. */
type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export interface Column<Value = unknown> {
  type: "text" | "integer" | "real" | "bytes";
  nullable?: boolean;
  references?: string;
  default?: string | number;
  /** Never set: it carries the column's type. */
  value?: Value;
}

export const text = <Value extends string = string>(): Column<Value> => ({ type: "text" });
export const json = <Value>(): Column<Json<Value>> => ({ type: "text" });
/** A foreign key to another table's primary key. */
export const ref = (tableName: string): Column<string> => ({ type: "text", references: tableName });
/** 64 bits on both databases. */
export const integer = (): Column<number> => ({ type: "integer" });
/** Epoch milliseconds. */
export const instant = integer;
export const flag = (): Column<Flag> => ({ type: "integer" });
export const real = (): Column<number> => ({ type: "real" });
export const bytes = (): Column<Uint8Array> => ({ type: "bytes" });

export function nullable<Value>(column: Column<Value>): Column<Value | null> {
  return { ...column, nullable: true };
}

export function withDefault<Value extends string | number>(
  column: Column<Value>,
  value: NoInfer<Value>,
): Column<Generated<Value>> {
  return { type: column.type, default: value };
}

type Columns = Record<string, Column>;
type Field<Shape> = keyof Shape & string;

export interface Index {
  /** Says what it is for. In the database it follows the table's name: `jobs_byDriver`. */
  name: string;
  on: string[];
  /** SQL for a partial index, with column names in double quotes. */
  where?: string;
  unique?: boolean;
}

/** One description gives a table on both databases, its row type, and its place in a backup. */
export class Table<Shape extends Columns = Columns> {
  constructor(
    readonly columns: Shape,
    readonly primaryKey: string[] = ["id"],
    readonly indexes: Index[] = [],
    readonly isAppendOnly = false,
  ) {}

  /** A table like this one, with more columns. */
  with<More extends Columns>(more: More): Table<Shape & More> {
    const { columns, primaryKey, indexes, isAppendOnly } = this;
    return new Table({ ...columns, ...more }, primaryKey, indexes, isAppendOnly);
  }

  /** For a primary key other than `id`. */
  keyedBy(...primaryKey: Field<Shape>[]): Table<Shape> {
    return new Table(this.columns, primaryKey, this.indexes, this.isAppendOnly);
  }

  /** The database itself refuses to change or delete a row. */
  appendOnly(): Table<Shape> {
    return new Table(this.columns, this.primaryKey, this.indexes, true);
  }

  index(name: string, on: Field<Shape>[], where?: string): Table<Shape> {
    return this.withIndex({ name, on, where });
  }

  unique(name: string, on: Field<Shape>[], where?: string): Table<Shape> {
    return this.withIndex({ name, on, where, unique: true });
  }

  private withIndex(index: Index): Table<Shape> {
    return new Table(this.columns, this.primaryKey, [...this.indexes, index], this.isAppendOnly);
  }
}

export const table = <Shape extends Columns>(columns: Shape): Table<Shape> => new Table(columns);

export type RowsOf<Tables extends Record<string, Table>> = {
  [Name in keyof Tables]: {
    [Field in keyof Tables[Name]["columns"]]: Tables[Name]["columns"][Field] extends Column<
      infer Value
    >
      ? Value
      : never;
  };
};
