import { Migrator, sql, type Migration } from "kysely";
import { createTables, type DialectName } from "./create-tables";
import { firstReleaseTables } from "./migrations/first-release/tables";
import type { Db } from "./schema";

// A released migration never changes: add another.
const MIGRATIONS: Record<string, (dialect: DialectName) => Migration> = {
  "0001-first-release": (dialect) => ({
    up: (db) => createTables(db, dialect, firstReleaseTables),
  }),
};

export const NEWEST_MIGRATION = Object.keys(MIGRATIONS).at(-1)!;

export function refuseNewerData(migration: string | undefined): void {
  if (migration === undefined || Object.hasOwn(MIGRATIONS, migration)) return;
  throw new Error(
    `This data was written by a newer release (${migration}). Install that release or a later one`,
  );
}

/** Undefined for a database that has never been migrated. */
export async function lastMigrationOf(db: Db): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === "kysely_migration")) return undefined;
  const { rows } = await sql<{
    name: string | null;
  }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? undefined;
}

/** All or nothing, under a lock that makes a second process wait. */
export async function migrate(
  db: Db,
  dialect: DialectName,
  upTo = NEWEST_MIGRATION,
): Promise<void> {
  const last = await lastMigrationOf(db);
  refuseNewerData(last);
  if (last === upTo) return;
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, make]) => [name, make(dialect)]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateTo(upTo);
  if (error) throw error;
}
