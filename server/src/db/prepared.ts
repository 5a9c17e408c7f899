import type { Compilable, CompiledQuery, QueryResult } from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./schema";

/** Stands for an argument while a query is built. */
class Slot {
  constructor(readonly name: string) {}
}

/** A query whose result nobody reads. */
export type UnreadQuery = CompiledQuery & { unread?: true };

interface Prepared<Args, Found, Shape> {
  run(db: Db, args: Args, shape?: Shape): Promise<QueryResult<Found>>;
  /**
   * In a PostgreSQL transaction this does not wait for the reply, which saves a round trip. Order
   * is kept, and a failure is thrown by the next statement or the commit.
   */
  send(db: Db, args: Args, shape?: Shape): Promise<unknown>;
}

/**
 * Builds a hot path's SQL once instead of for every request. `build` gets stand-ins for the
 * arguments that are defined, which it may only pass to Kysely as values. Whatever else decides
 * the SQL goes in `shape`.
 */
export function prepared<Args extends object, Found, Shape = undefined>(
  build: (db: Db, args: Args, shape: Shape) => Compilable<Found>,
): Prepared<Args, Found, Shape> {
  const compiled = new LRUCache<string, CompiledQuery<Found>>({ max: 100 });

  function bind(db: Db, args: Args, shape?: Shape): CompiledQuery<Found> {
    const values = args as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const dialect = db.getExecutor().adapter.constructor.name;
    const key = `${dialect} ${names.join()} ${JSON.stringify(shape)}`;
    let query = compiled.get(key);
    if (!query) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      query = build(db, slots as Args, shape as Shape).compile();
      compiled.set(key, query);
    }
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? values[each.name] : each,
    );
    return { sql: query.sql, query: query.query, queryId: query.queryId, parameters };
  }

  return {
    run: (db, args, shape) => db.executeQuery(bind(db, args, shape)),
    send(db, args, shape) {
      const query: UnreadQuery = bind(db, args, shape);
      if (db.isTransaction) query.unread = true;
      return db.executeQuery(query);
    },
  };
}
