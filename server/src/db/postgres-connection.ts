import type { DatabaseConnection, QueryResult } from "kysely";
import pg from "pg";
import type { HintedQuery } from "./prepared";

type Statement = Pick<HintedQuery, "sql"> & Partial<HintedQuery>;

// Every connection keeps a plan for each name. Long lists of values seldom repeat, so take none.
const MOST_NAMES = 1_000;
const MOST_VALUES = 60;
const names = new Map<string, string>();

function nameOf(text: string, values: readonly unknown[]): string | undefined {
  if (values.length === 0 || values.length > MOST_VALUES) return undefined;
  if (!names.has(text) && names.size < MOST_NAMES) names.set(text, `s${names.size}`);
  return names.get(text);
}

/** One loan of a pooled client, which sends statements without waiting for earlier replies. */
export class PipelinedConnection implements DatabaseConnection {
  /** The first fault of a statement that nobody waited for. It has aborted the transaction. */
  private fault: Error | undefined;
  private isBroken = false;

  constructor(private readonly client: pg.PoolClient) {}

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
        fault ? reject(fault) : resolve(result),
      );
      this.client.query(
        Object.assign(query, { name: oneOff ? undefined : nameOf(sql, parameters) }),
      );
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
    this.client.release(this.isBroken);
  }
}
