import { sql } from "kysely";
import { pagesOf, untyped, type AnyRow } from "../db/any-table";
import type { DialectName } from "../db/dialect";
import { TABLES, type Db } from "../db/schema";
import type { Table } from "../db/table";

export function rowsOf(db: Db, name: string, table: Table): AsyncGenerator<AnyRow[]> {
  return pagesOf(untyped(db), name, Object.keys(table.columns), table.primaryKey);
}

export async function insertRows(db: Db, table: string, rows: AnyRow[]): Promise<void> {
  await untyped(db).insertInto(table).values(rows).execute();
}

export async function hasOrganisations(db: Db): Promise<boolean> {
  return !!(await db.selectFrom("organisations").select("id").limit(1).executeTakeFirst());
}

export async function firstOrganisationId(db: Db): Promise<string> {
  const oldestFirst = db
    .selectFrom("organisations")
    .select("id")
    .orderBy("createdAt")
    .orderBy("id");
  return (await oldestFirst.limit(1).executeTakeFirstOrThrow()).id;
}

/** Lets rows arrive in any order, and drops what a server that was merely started has written. */
export async function prepareToLoad(db: Db, dialect: DialectName): Promise<void> {
  await (
    dialect === "postgres" ? sql`set constraints all deferred` : sql`pragma defer_foreign_keys = on`
  ).execute(db);
  await db.deleteFrom("serverFacts").execute();
  await db.deleteFrom("throttles").execute();
}

/** Takes a database at the newest migration back to one that has had none. */
export async function dropTables(db: Db, dialect: DialectName): Promise<void> {
  const names = Object.keys(TABLES).map((name) => sql.id(name));
  // SQLite drops one at a time, and PostgreSQL only together with those that reference it.
  for (const dropped of dialect === "postgres" ? [sql.join(names)] : names) {
    await sql`drop table ${dropped}`.execute(db);
  }
  await sql`delete from kysely_migration`.execute(db);
}
