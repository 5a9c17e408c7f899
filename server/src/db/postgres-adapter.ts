import { PostgresAdapter, sql, type Kysely } from "kysely";

/** Kysely's own, so that an older release waits too. */
const MIGRATION_LOCK = 3853314791062309107n;

/**
 * Kysely locks the session, which a pooler may lend to another process. This opens the migration's
 * transaction early and locks that. PostgreSQL ignores the second `begin`, and a needless `rollback`.
 */
export class PoolerSafeAdapter extends PostgresAdapter {
  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`begin`.execute(db);
    await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(db);
  }

  override async releaseMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`rollback`.execute(db);
  }
}
