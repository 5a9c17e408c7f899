import { sql, type Kysely } from "kysely";

// For backups and migrations, which meet tables as some other release left them.

export type AnyRow = Record<string, unknown>;
export type AnyDb = Kysely<Record<string, AnyRow>>;

export const untyped = <Tables>(db: Kysely<Tables>): AnyDb => db as unknown as AnyDb;

/** A restore inserts each page with one statement, so it must fit SQLite's 32,766 values. */
export const ROWS_A_PAGE = 400;

/** Every row, in key order. It names its columns, as PostgreSQL cannot widen a kept `select *`. */
export async function* pagesOf(
  db: AnyDb,
  table: string,
  columns: string[],
  primaryKey = ["id"],
): AsyncGenerator<AnyRow[]> {
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const wanted = [...new Set([...columns, ...primaryKey])];
  const all = db.selectFrom(table).select(wanted).orderBy(key).limit(ROWS_A_PAGE);
  let rows = await all.execute();
  while (rows.length > 0) {
    yield rows;
    const last = rows.at(-1)!;
    rows = await all
      .where(sql<boolean>`(${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`)
      .execute();
  }
}
