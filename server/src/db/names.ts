import { groupBy } from "@tjd/core/group-by";
import { sql, type RawBuilder } from "kysely";
import type { Scope } from "../http/context";
import { newId } from "./ids";
import type { Db } from "./schema";

/**
 * Reads a name for the id in one column of the outer query. Unlike a join, that leaves the query's
 * other columns unambiguous. Say `<string | null>` where the id can be null.
 *
 * A record also gives the columns that date it, and gets the name in use at the earliest of them:
 * a device's clock can run ahead of `receivedAt`. With none, or only nulls, it is today's name.
 */
type NameReader = <Name extends string | null = string>(
  id: string,
  ...datedBy: string[]
) => RawBuilder<Name>;

function readerOf(table: string, column: string): NameReader {
  return (id, ...datedBy) => {
    const today = sql`(select ${sql.ref(column)} from ${sql.table(table)} named
      where named.id = ${sql.ref(id)})`;
    if (datedBy.length === 0) return sql`${today}`;
    const wasInUse = datedBy.map((instant) => sql`"usedUntil" >= ${sql.ref(instant)}`);
    return sql`coalesce((select "formerName" from "formerNames"
      where "partyId" = ${sql.ref(id)} and (${sql.join(wasInUse, sql` or `)})
      order by "usedUntil", "formerNames".id limit 1), ${today})`;
  };
}

export const nameOf = readerOf("users", "name");
export const regoOf = readerOf("vehicles", "rego");
export const firmOf = readerOf("organisations", "name");
/** The name of a person's firm. */
export const employerOf: NameReader = (userId, ...datedBy) =>
  sql`(select ${firmOf("employee.orgId", ...datedBy)} from users employee
    where employee.id = ${sql.ref(userId)})`;

/** A party's name or rego at an instant, or with none, today. */
export type Names = (id: string | null, at?: number | null) => string | null;

/** Every name that these people, vehicles and organisations have had, in one query. */
export async function namesOf(db: Db, partyIds: (string | null)[]): Promise<Names> {
  const ids = sql.join([...new Set([null, ...partyIds])]);
  const { rows } = await sql<{ partyId: string; name: string; usedUntil: number | null }>`
    select "partyId", "formerName" as name, "usedUntil", id from "formerNames" where "partyId" in (${ids})
    union all select id, name, null, id from users where id in (${ids})
    union all select id, name, null, id from organisations where id in (${ids})
    union all select id, rego, null, id from vehicles where id in (${ids})
    order by "usedUntil" nulls last, id`.execute(db);
  const byParty = groupBy(rows, (row): string | null => row.partyId);
  return (id, at) =>
    byParty.get(id)?.find(({ usedUntil }) => (usedUntil ?? Infinity) >= (at ?? Infinity))?.name ??
    null;
}

/** Keeps the name that a party is giving up, for the records that were made under it. */
export async function keepFormerName(
  { db, now }: Scope,
  partyId: string,
  formerName: string,
  newName: string,
): Promise<void> {
  if (formerName === newName) return;
  await db
    .insertInto("formerNames")
    .values({ id: newId(), partyId, formerName, usedUntil: now })
    .execute();
}
