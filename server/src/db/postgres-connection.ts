import { SECOND } from "@tjd/core/time/units";
import type { DatabaseConnection, QueryResult, TransactionSettings } from "kysely";
import pg from "pg";
import type { HintedQuery } from "./prepared";

type Statement = Pick<HintedQuery, "sql"> & Partial<HintedQuery>;

// Every connection keeps a plan for each name. Long lists of values seldom repeat, so take none.
const MOST_NAMES = 1_000;
const MOST_VALUES = 60;

/** Null behind a pooler, which lends each server session to others, who use the same names. */
const namesByClient = new WeakMap<pg.PoolClient, Map<string, string> | null>();

function nameOf(
  client: pg.PoolClient,
  text: string,
  values: readonly unknown[],
): string | undefined {
  const names = namesByClient.get(client);
  if (!names || values.length === 0 || values.length > MOST_VALUES) return undefined;
  if (!names.has(text) && names.size < MOST_NAMES) names.set(text, `s${names.size}`);
  return names.get(text);
}

const READ_ONLY = "25006";
const LIBRARY_TIMEOUT = "Query read timeout";

/** One loan of a pooled client, which sends statements without waiting for earlier replies. */
export class PipelinedConnection implements DatabaseConnection {
  /** The first fault of a statement that nobody waited for. It has aborted the transaction. */
  private fault: Error | undefined;
  private isBroken = false;

  private constructor(
    private readonly client: pg.PoolClient,
    private readonly deadlineMs: number | undefined,
  ) {}

  static async over(
    client: pg.PoolClient,
    deadlineMs: number | undefined,
  ): Promise<PipelinedConnection> {
    const connection = new PipelinedConnection(client, deadlineMs);
    if (namesByClient.has(client)) return connection;
    try {
      // A pooler greets its client with a made-up process id.
      const { rows } = await connection.ask({ sql: "select pg_backend_pid() as pid" });
      const ownsSession = "processID" in client && client.processID === rows[0].pid;
      namesByClient.set(client, ownsSession ? new Map() : null);
      return connection;
    } catch (fault) {
      client.release(true);
      throw fault;
    }
  }

  /** A server that is silent, or has been made a standby, must not be asked again. */
  private noteFault(fault: Error & { code?: string }): Error {
    const isSilent = fault.message === LIBRARY_TIMEOUT;
    this.isBroken ||= isSilent || fault.code === READ_ONLY;
    return isSilent
      ? new Error(`PostgreSQL did not answer in ${this.deadlineMs! / SECOND} s`)
      : fault;
  }

  private transmit({ sql, parameters = [], oneOff }: Statement): Promise<pg.QueryResult> {
    const { stream } = this.client.connection;
    // Statements that follow each other with no wait between them leave in one packet.
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    // Given an options object instead, the library copies it slowly for every statement.
    return new Promise((resolve, reject) => {
      const query = new pg.Query(sql, parameters as unknown[], (fault, result) =>
        fault ? reject(this.noteFault(fault)) : resolve(result),
      );
      const name = oneOff ? undefined : nameOf(this.client, sql, parameters);
      this.client.query(Object.assign(query, { name, query_timeout: this.deadlineMs }));
    });
  }

  private async ask(statement: Statement): Promise<pg.QueryResult> {
    try {
      const result = await this.transmit(statement);
      if (!this.fault) return result;
    } catch (fault) {
      // Its own stack leads only to the socket.
      Error.captureStackTrace(fault as Error);
      throw this.fault ?? fault;
    }
    throw this.fault;
  }

  send(statement: Statement): void {
    this.transmit(statement).catch((fault: Error) => (this.fault ??= fault));
  }

  async executeQuery<Row>(query: HintedQuery): Promise<QueryResult<Row>> {
    if (query.unread) {
      this.send(query);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.ask(query);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error("A pipelined connection cannot hold a cursor. Read in keyset pages");
  }

  /**
   * PostgreSQL keeps the deadline too, or a writer that is cut off would hold its locks for hours.
   * It is set here because a pooler refuses it as a setting of the connection.
   */
  begin({ isolationLevel, accessMode }: TransactionSettings): void {
    const isolation = isolationLevel ? `isolation level ${isolationLevel}` : "";
    const statements = [`begin ${isolation} ${accessMode ?? ""}`];
    if (this.deadlineMs && accessMode !== "read only") {
      for (const limit of ["statement_timeout", "idle_in_transaction_session_timeout"])
        statements.push(`set local ${limit} = ${this.deadlineMs}`);
    }
    this.send({ sql: statements.join("; ") });
  }

  async commit(): Promise<void> {
    // PostgreSQL answers the commit of an aborted transaction with "ROLLBACK", not an error.
    const { command } = await this.ask({ sql: "commit" });
    if (command !== "COMMIT") throw new Error("The transaction was aborted before its commit");
  }

  /** If this fails, closing the connection rolls back just as well. */
  async rollBack(): Promise<void> {
    await this.transmit({ sql: "rollback" }).catch(() => (this.isBroken = true));
    this.fault = undefined;
  }

  release(): void {
    // Otherwise rare statements would keep the common ones from ever having a plan.
    const isFull = namesByClient.get(this.client)?.size === MOST_NAMES;
    this.client.release(this.isBroken || isFull);
  }
}
