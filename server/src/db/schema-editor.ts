import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from "kysely";
import type { AnyDb } from "./any-table";
import type { DialectName } from "./dialect";
import type { Column, Index, Table } from "./table";

const SQL_TYPES: Record<DialectName, Record<Column["type"], string>> = {
  sqlite: { text: "text", integer: "integer", real: "real", bytes: "blob" },
  // Byte order, as on SQLite, so that lists sort alike on both.
  postgres: {
    text: 'text collate "C"',
    integer: "bigint",
    real: "double precision",
    bytes: "bytea",
  },
};

/** PostgreSQL cuts a longer name short, and does not fail. */
const LONGEST_NAME = 63;

function nameUnder(table: string, name: string): string {
  const whole = `${table}_${name}`;
  if (whole.length > LONGEST_NAME) throw new Error(`${whole} is over ${LONGEST_NAME} characters`);
  return whole;
}

/**
 * What a migration is given: changes that come out alike on both databases. Released migrations
 * call these, so what a call makes must never change. `db` is the migration's transaction.
 */
export class SchemaEditor {
  constructor(
    readonly db: AnyDb,
    readonly dialect: DialectName,
  ) {}

  /** They may reference each other. */
  async createTables(tables: Record<string, Table>): Promise<void> {
    for (const [name, { columns, primaryKey }] of Object.entries(tables)) {
      let builder: CreateTableBuilder<string, string> = this.db.schema.createTable(name);
      for (const [field, column] of Object.entries(columns)) {
        builder = builder.addColumn(field, ...this.define(column));
      }
      builder = builder.addPrimaryKeyConstraint(nameUnder(name, "pkey"), primaryKey);
      await (this.dialect === "sqlite" ? builder.modifyEnd(sql`strict`) : builder).execute();
    }
    for (const [name, { columns, indexes, isAppendOnly }] of Object.entries(tables)) {
      for (const [field, column] of Object.entries(columns)) await this.link(name, field, column);
      for (const index of indexes) await this.createIndex(name, index);
      for (const verb of isAppendOnly ? ["update", "delete"] : []) await this.forbid(name, verb);
    }
  }

  async addColumn(table: string, name: string, column: Column): Promise<void> {
    // Both databases would allow it on an empty table, so it would first fail on real data.
    if (!column.nullable && column.default === undefined) {
      throw new Error(
        `Give ${table}.${name} a default, or add it nullable, fill it and require it`,
      );
    }
    const altered = this.db.schema.alterTable(table);
    await altered.addColumn(name, ...this.define(column)).execute();
    await this.link(table, name, column);
  }

  /** Makes a nullable column `not null`, once every row has a value. */
  requireColumn(table: string, name: string): Promise<void> {
    const altered = this.db.schema.alterTable(table);
    return altered.alterColumn(name, (column) => column.setNotNull()).execute();
  }

  addIndex(table: string, name: string, on: string[], where?: string): Promise<void> {
    return this.createIndex(table, { name, on, where });
  }

  addUnique(table: string, name: string, on: string[], where?: string): Promise<void> {
    return this.createIndex(table, { name, on, where, unique: true });
  }

  dropIndex(table: string, name: string): Promise<void> {
    return this.db.schema.dropIndex(nameUnder(table, name)).execute();
  }

  /** Lets `fill` update an append-only table, to give its rows a new column's values. */
  async whileUpdatable(table: string, fill: () => Promise<unknown>): Promise<void> {
    const onTable = this.dialect === "postgres" ? sql`on ${sql.id(table)}` : sql``;
    await sql`drop trigger ${sql.id(nameUnder(table, "no_update"))} ${onTable}`.execute(this.db);
    await fill();
    await this.forbid(table, "update");
  }

  private define(column: Column) {
    const constrain = (definition: ColumnDefinitionBuilder): ColumnDefinitionBuilder => {
      if (!column.nullable) definition = definition.notNull();
      if (column.default !== undefined) definition = definition.defaultTo(column.default);
      return column.references && this.dialect === "sqlite"
        ? definition.modifyEnd(sql`references ${sql.id(column.references)}`)
        : definition;
    };
    return [sql.raw(SQL_TYPES[this.dialect][column.type]), constrain] as const;
  }

  /** PostgreSQL wants the referenced table first. Deferrable, so that a restore may load in any order. */
  private async link(table: string, name: string, { references }: Column): Promise<void> {
    if (!references || this.dialect !== "postgres") return;
    await sql`alter table ${sql.id(table)} add foreign key (${sql.id(name)})
      references ${sql.id(references)} deferrable`.execute(this.db);
  }

  private async createIndex(table: string, { name, on, where, unique }: Index): Promise<void> {
    await sql`create ${sql.raw(unique ? "unique" : "")} index ${sql.id(nameUnder(table, name))}
      on ${sql.id(table)} (${sql.join(on.map((field) => sql.id(field)))})
      ${sql.raw(where ? `where ${where}` : "")}`.execute(this.db);
  }

  /** The first migration made `refuse_change`. */
  private async forbid(table: string, verb: string): Promise<void> {
    const refusal =
      this.dialect === "postgres"
        ? sql`for each row execute function refuse_change()`
        : sql`begin select raise(abort, 'append-only table'); end`;
    await sql`create trigger ${sql.id(nameUnder(table, `no_${verb}`))}
      before ${sql.raw(verb)} on ${sql.id(table)} ${refusal}`.execute(this.db);
  }
}
