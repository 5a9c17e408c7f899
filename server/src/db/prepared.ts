import type { Compilable, CompiledQuery, RawBuilder } from "kysely";
import { LRUCache } from "lru-cache";
import { rememberWrite } from "./changes";
import type { Db } from "./schema";

/** Stands for an argument while a query is built. */
class Slot {
  constructor(readonly name: string) {}
}

/** Each shape makes another query, so one helper's are bounded by their size. */
const MOST_CHARACTERS_KEPT = 50_000;

export interface HintedQuery<Found = unknown> extends CompiledQuery<Found> {
  /** Nobody reads its result. */
  unread?: true;
  /** PostgreSQL keeps no plan for it. */
  oneOff?: true;
}

interface Prepared<Args, Found, Shape> {
  rows(db: Db, args: Args, shape?: Shape): Promise<Found[]>;
  /**
   * In a PostgreSQL transaction this does not wait for the reply, which saves a round trip. Order
   * is kept, and a failure is thrown by the next statement or the commit.
   */
  send(db: Db, args: Args): Promise<unknown>;
}

/**
 * Builds SQL once instead of for every use: only for steps, pulls, the job list and the rows
 * that one checklist adds by the hundred. `build` gets stand-ins for the arguments that are defined,
 * which it may only pass to Kysely as values. Whatever else decides the SQL goes in `shape`.
 */
export function prepared<Args extends object, Found, Shape = undefined>(
  build: (db: Db, args: Args, shape: Shape) => Compilable<Found>,
): Prepared<Args, Found, Shape> {
  const compiled = new LRUCache<string, CompiledQuery<Found>>({
    maxSize: MOST_CHARACTERS_KEPT,
    sizeCalculation: ({ sql }) => sql.length,
  });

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
    const bound = (each: unknown): unknown => (each instanceof Slot ? values[each.name] : each);
    const queryId = { ...query.queryId };
    rememberWrite(queryId, query.query, bound);
    return { sql: query.sql, query: query.query, queryId, parameters: query.parameters.map(bound) };
  }

  return {
    rows: async (db, args, shape) => (await db.executeQuery(bind(db, args, shape))).rows,
    send(db, args) {
      const query: HintedQuery<Found> = bind(db, args);
      if (db.isTransaction) query.unread = true;
      return db.executeQuery(query);
    },
  };
}

/** Runs SQL that a user's choices shape. Its endless forms would crowd out the hot paths' plans. */
export async function oneOffRows<Found>(db: Db, query: RawBuilder<Found>): Promise<Found[]> {
  const hinted: HintedQuery<Found> = { ...query.compile(db), oneOff: true };
  return (await db.executeQuery<Found>(hinted)).rows;
}
