import { SECOND } from "@tjd/core/time/units";
import { Kysely, PostgresDialect, PostgresQueryCompiler, type Driver } from "kysely";
import pg from "pg";
import { hasDeadlines } from "./deadlines";
import { withLiteralLimits } from "./literal-limits";
import { PoolerSafeAdapter } from "./postgres-adapter";
import { PipelinedConnection } from "./postgres-connection";
import type { Db } from "./schema";

// Epoch milliseconds, counts and sums all fit a double exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** After a failover the old server may say nothing at all, and the system would wait for many minutes. */
const DEADLINE = 20 * SECOND;

function unreachable(fault: NodeJS.ErrnoException): never {
  throw new Error(`Could not connect to PostgreSQL: ${fault.message || fault.code}`, {
    cause: fault,
  });
}

function pipelinedDriver(pool: pg.Pool, deadlineMs: () => number | undefined): Driver {
  return {
    init: async () => undefined,
    acquireConnection: async () =>
      PipelinedConnection.over(await pool.connect().catch(unreachable), deadlineMs()),
    async beginTransaction(connection: PipelinedConnection, settings) {
      connection.begin(settings);
    },
    commitTransaction: (connection: PipelinedConnection) => connection.commit(),
    rollbackTransaction: (connection: PipelinedConnection) => connection.rollBack(),
    releaseConnection: async (connection: PipelinedConnection) => connection.release(),
    destroy: () => pool.end(),
  };
}

export function openPostgres(connectionString: string, deadlineMs = DEADLINE): Db {
  const pool = new pg.Pool({
    connectionString,
    pipeline: true,
    max: 16,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // One that has gone silent never finishes closing.
    allowExitOnIdle: true,
  });
  // A dropped connection fails its query and leaves the pool; unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () =>
    pipelinedDriver(pool, () => (hasDeadlines(db) ? deadlineMs : undefined));
  dialect.createAdapter = () => new PoolerSafeAdapter();
  dialect.createQueryCompiler = withLiteralLimits(PostgresQueryCompiler);
  const db: Db = new Kysely({ dialect });
  return db;
}
