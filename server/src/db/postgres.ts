import { Kysely, PostgresDialect, PostgresQueryCompiler, type Driver } from "kysely";
import pg from "pg";
import { withLiteralLimits } from "./literal-limits";
import { PipelinedConnection } from "./postgres-connection";
import type { Db } from "./schema";

// Epoch milliseconds, counts and sums all fit a double exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function pipelinedDriver(pool: pg.Pool): Driver {
  return {
    init: async () => undefined,
    acquireConnection: async () => new PipelinedConnection(await pool.connect()),
    async beginTransaction(connection: PipelinedConnection, { isolationLevel, accessMode }) {
      const isolation = isolationLevel ? `isolation level ${isolationLevel}` : "";
      connection.send({ sql: `begin ${isolation} ${accessMode ?? ""}` });
    },
    commitTransaction: (connection: PipelinedConnection) => connection.commit(),
    rollbackTransaction: (connection: PipelinedConnection) => connection.rollBack(),
    releaseConnection: async (connection: PipelinedConnection) => connection.release(),
    destroy: () => pool.end(),
  };
}

export function openPostgres(connectionString: string): Db {
  const pool = new pg.Pool({
    connectionString,
    pipeline: true,
    max: 16,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its query and leaves the pool; unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () => pipelinedDriver(pool);
  dialect.createQueryCompiler = withLiteralLimits(PostgresQueryCompiler);
  return new Kysely({ dialect });
}
