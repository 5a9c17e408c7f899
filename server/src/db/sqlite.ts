import Database from "better-sqlite3";
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type SqliteDialectConfig,
  type SqliteStatement,
  type TransactionSettings,
} from "kysely";
import { LRUCache } from "lru-cache";
import { setImmediate as nextTurn } from "node:timers/promises";
import { withLiteralLimits } from "./literal-limits";
import type { Db } from "./schema";
import { withQuickRows } from "./sqlite-statement";

const LONGEST_TURN_MS = 10;
const CACHE_KIBIBYTES = 32 * 1024;

class LockingDriver extends SqliteDriver {
  private turnStartedAt: number | undefined;

  /** SQLite never waits, so a long run of queries, such as a sweep, would hold up every request. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    if (this.turnStartedAt === undefined) {
      this.turnStartedAt = performance.now();
      setImmediate(() => (this.turnStartedAt = undefined));
    } else if (performance.now() - this.turnStartedAt > LONGEST_TURN_MS) {
      await nextTurn();
    }
    return super.acquireConnection();
  }

  /** Takes the write lock at the start, so that a second process waits instead of failing midway. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === "read only" ? "begin" : "begin immediate";
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Without this, Kysely leaves a failed migration half applied. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): Driver {
    return new LockingDriver(this.config);
  }

  override createQueryCompiler = withLiteralLimits(SqliteQueryCompiler);

  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }
}

/** Of two processes that switch a new database together, one is refused with no wait. It asks again. */
function switchToWal(sqlite: Database.Database, triesLeft = 5): void {
  try {
    sqlite.pragma("journal_mode = WAL");
  } catch (error) {
    if ((error as { code?: string }).code !== "SQLITE_BUSY" || triesLeft === 0) throw error;
    switchToWal(sqlite, triesLeft - 1);
  }
}

/** For a connection that reads each page once. Sixteen full caches would hold 500 MB. */
export async function shrinkCache(db: Db): Promise<void> {
  await db.executeQuery(CompiledQuery.raw("pragma cache_size = -1024"));
}

export function openSqlite(path: string): Db {
  return sqliteOver(new Database(path));
}

export function sqliteOver(sqlite: Database.Database): Db {
  switchToWal(sqlite);
  // In WAL mode the library's default skips the flush, and a power cut loses acknowledged writes.
  sqlite.pragma("synchronous = FULL");
  sqlite.pragma(`cache_size = -${CACHE_KIBIBYTES}`);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1_000,
    memoMethod: (text) => withQuickRows(sqlite.prepare(text)),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    // After a full disk SQLite rolls back by itself, and a second rollback would hide the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
    close: () => sqlite.close(),
  };
  return new Kysely({ dialect: new Dialect({ database }) });
}
