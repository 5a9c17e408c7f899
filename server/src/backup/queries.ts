import { sql, type Kysely } from "kysely";
import type { DialectName } from "../db/create-tables";
import type { Db } from "../db/schema";
import type { Table } from "../db/table";
import type { AnyRow } from "./format";

const ROWS_AT_A_TIME = 400;

const untyped = (db: Db): Kysely<Record<string, AnyRow>> =>
  db as unknown as Kysely<Record<string, AnyRow>>;

export async function* rowsOf(
  db: Db,
  name: string,
  { primaryKey }: Pick<Table, "primaryKey">,
): AsyncGenerator<AnyRow[]> {
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const all = untyped(db).selectFrom(name).selectAll().orderBy(key).limit(ROWS_AT_A_TIME);
  let rows = await all.execute();
  while (rows.length > 0) {
    yield rows;
    const last = rows.at(-1)!;
    rows = await all
      .where(sql<boolean>`(${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`)
      .execute();
  }
}

export async function insertRows(db: Db, table: string, rows: AnyRow[]): Promise<void> {
  await untyped(db).insertInto(table).values(rows).execute();
}

export async function hasOrganisations(db: Db): Promise<boolean> {
  return !!(await db.selectFrom("organisations").select("id").limit(1).executeTakeFirst());
}

/** Lets rows arrive in any order, and drops what a server that was merely started has written. */
export async function prepareToLoad(db: Db, dialect: DialectName): Promise<void> {
  await (
    dialect === "postgres" ? sql`set constraints all deferred` : sql`pragma defer_foreign_keys = on`
  ).execute(db);
  await db.deleteFrom("serverFacts").execute();
  await db.deleteFrom("throttles").execute();
}
