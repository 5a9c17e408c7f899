import { sql } from "kysely";
import type { Work } from "../http/context";
import { prepared, type HintedQuery } from "./prepared";
import type { Row, Schema } from "./schema";

type TableWithId = {
  [Name in keyof Schema]: "id" extends keyof Schema[Name] ? Name : never;
}[keyof Schema];

const lockedRow = prepared((db, { id }: { id: string }, [table, locks]: [TableWithId, boolean]) => {
  const row = db.selectFrom(table).selectAll().where("id", "=", id);
  return locks ? row.forNoKeyUpdate() : row;
});

/**
 * Reads a row and holds it until the transaction ends. Lock in this order, and by id within a
 * kind: link, job-number counter, driver, vehicle, job. On SQLite the transaction is the lock.
 */
export async function lockRow<Name extends TableWithId>(
  work: Work,
  table: Name,
  id: string,
): Promise<Row<Name> | undefined> {
  const [row] = await lockedRow.rows(work.db, { id }, [table, work.env.dialect === "postgres"]);
  return row as Row<Name> | undefined;
}

/** Names share this many locks, as PostgreSQL has room for only a few thousand. A power of two. */
const NAME_LOCKS = 1_024;

/**
 * Holds these names, which need no row, until the transaction ends. Take them all at once and after
 * every row's lock. The next statement waits for them, so this costs no round trip.
 */
export async function lockNames({ db, env }: Work, names: string[]): Promise<void> {
  if (env.dialect !== "postgres") return;
  const locks = sql`select pg_advisory_xact_lock(1, slot) from (
    select distinct hashtext(name) & ${sql.lit(NAME_LOCKS - 1)} as slot
    from unnest(${names}::text[]) as name order by slot) as slots`;
  const query: HintedQuery = { ...locks.compile(db), unread: true };
  await db.executeQuery(query);
}
