import { sql, type CreateTableBuilder, type Kysely } from "kysely";
import type { Column, Table } from "./table";

export type DialectName = "sqlite" | "postgres";
type AnyDb = Kysely<unknown>;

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

async function createTable(
  db: AnyDb,
  dialect: DialectName,
  name: string,
  table: Table,
): Promise<void> {
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [field, column] of Object.entries(table.columns)) {
    builder = builder.addColumn(field, sql.raw(SQL_TYPES[dialect][column.type]), (definition) => {
      if (!column.nullable) definition = definition.notNull();
      if (column.default !== undefined) definition = definition.defaultTo(column.default);
      if (column.references && dialect === "sqlite") {
        definition = definition.modifyEnd(sql`references ${sql.id(column.references)}`);
      }
      return definition;
    });
  }
  builder = builder.addPrimaryKeyConstraint(`${name}_pkey`, table.primaryKey);
  await (dialect === "sqlite" ? builder.modifyEnd(sql`strict`) : builder).execute();

  for (const [place, index] of table.indexes.entries()) {
    await sql`create ${sql.raw(index.unique ? "unique" : "")} index ${sql.id(`${name}_${place}_${index.on[0]}`)}
      on ${sql.id(name)} (${sql.join(index.on.map((field) => sql.id(field)))})
      ${sql.raw(index.where ? `where ${index.where}` : "")}`.execute(db);
  }
}

/** PostgreSQL wants the referenced table first. Deferrable, so that a restore may load in any order. */
async function addPostgresForeignKeys(db: AnyDb, name: string, table: Table): Promise<void> {
  for (const [field, { references }] of Object.entries(table.columns)) {
    if (!references) continue;
    await sql`alter table ${sql.id(name)} add foreign key (${sql.id(field)})
      references ${sql.id(references)} deferrable`.execute(db);
  }
}

async function forbidChanges(db: AnyDb, dialect: DialectName, name: string): Promise<void> {
  if (dialect === "postgres") {
    await sql`create or replace function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception 'append-only table'; end $$`.execute(db);
  }
  for (const change of ["update", "delete"]) {
    const body =
      dialect === "postgres"
        ? sql`for each row execute function refuse_change()`
        : sql`begin select raise(abort, 'append-only table'); end`;
    await sql`create trigger ${sql.id(`${name}_no_${change}`)}
      before ${sql.raw(change)} on ${sql.id(name)} ${body}`.execute(db);
  }
}

export async function createTables(
  db: AnyDb,
  dialect: DialectName,
  tables: Record<string, Table>,
): Promise<void> {
  const entries = Object.entries(tables);
  for (const [name, table] of entries) await createTable(db, dialect, name, table);
  for (const [name, table] of entries) {
    if (dialect === "postgres") await addPostgresForeignKeys(db, name, table);
    if (table.appendOnly) await forbidChanges(db, dialect, name);
  }
}
