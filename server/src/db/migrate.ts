import { Migrator, sql, type Migration } from "kysely";
import { withoutDeadlines } from "./deadlines";
import type { DialectName } from "./dialect";
import { MIGRATIONS } from "./migrations";
import type { Db } from "./schema";
import { SchemaEditor } from "./schema-editor";

export const newestMigration = (): string => Object.keys(MIGRATIONS).at(-1)!;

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

interface Options {
  upTo?: string;
  /** Runs under the lock, before the first change to a database that is not new. */
  beforeUpgrade?: (firstPending: string) => Promise<void>;
}

/** All or nothing, under a lock that makes a second process wait. */
export async function migrate(db: Db, dialect: DialectName, options: Options = {}): Promise<void> {
  const { upTo = newestMigration(), beforeUpgrade } = options;
  const last = await lastMigrationOf(db);
  refuseNewerData(last);
  if (last === upTo) return;

  let hasBegun = false;
  const migrations: Record<string, Migration> = {};
  for (const [place, [name, load]] of Object.entries(MIGRATIONS).entries()) {
    migrations[name] = {
      async up(transaction) {
        if (!hasBegun && place > 0) await beforeUpgrade?.(name);
        hasBegun = true;
        await (await load()).up(new SchemaEditor(transaction, dialect));
      },
    };
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const outcome = await withoutDeadlines(db, () => migrator.migrateTo(upTo));
  const error = outcome.error as NodeJS.ErrnoException | undefined;
  // SQLite stops waiting for its lock after 5 seconds, and another process may migrate for longer.
  if (error?.code === "SQLITE_BUSY" && !hasBegun) return migrate(db, dialect, options);
  if (error) throw new Error(`The records were not migrated: ${error.message}`, { cause: error });
}
