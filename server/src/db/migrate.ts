import { Migrator, type Migration } from "kysely";
import { createTables, type DialectName } from "./create-tables";
import { firstReleaseTables } from "./migrations/first-release/tables";
import type { Db } from "./schema";

function migrationsFor(dialect: DialectName): Record<string, Migration> {
  return {
    "0001-first-release": { up: (db) => createTables(db, dialect, firstReleaseTables) },
  };
}

export async function migrate(db: Db, dialect: DialectName): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(dialect) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
