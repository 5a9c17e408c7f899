import type { DatabaseConnection, QueryResult } from "kysely";
import pg from "pg";
import type { UnreadQuery } from "./prepared";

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

  private transmit(text: string, values: readonly unknown[] = []): Promise<pg.QueryResult> {
    const { stream } = this.client.connection;
    // Statements that follow each other with no wait between them leave in one packet.
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    // Given an options object instead, the library copies it slowly for every statement.
    return new Promise((resolve, reject) => {
      const query = new pg.Query(text, values as unknown[], (fault, result) =>
        fault ? reject(fault) : resolve(result),
      );
      this.client.query(Object.assign(query, { name: nameOf(text, values) }));
    });
  }

  private async ask(text: string, values?: readonly unknown[]): Promise<pg.QueryResult> {
    try {
      const result = await this.transmit(text, values);
      if (!this.fault) return result;
    } catch (fault) {
      // Its own stack leads only to the socket.
      Error.captureStackTrace(fault as Error);
      throw this.fault ?? fault;
    }
    throw this.fault;
  }

  send(text: string, values?: readonly unknown[]): void {
    this.transmit(text, values).catch((fault: Error) => (this.fault ??= fault));
  }

  async executeQuery<Row>({ sql, parameters, unread }: UnreadQuery): Promise<QueryResult<Row>> {
    if (unread) {
      this.send(sql, parameters);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.ask(sql, parameters);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error("A pipelined connection cannot hold a cursor. Read in keyset pages");
  }

  async commit(): Promise<void> {
    // PostgreSQL answers the commit of an aborted transaction with "ROLLBACK", not an error.
    const { command } = await this.ask("commit");
    if (command !== "COMMIT") throw new Error("The transaction was aborted before its commit");
  }

  /** If this fails, closing the connection rolls back just as well. */
  async rollBack(): Promise<void> {
    await this.transmit("rollback").catch(() => (this.isBroken = true));
    this.fault = undefined;
  }

  release(): void {
    this.client.release(this.isBroken);
  }
}
