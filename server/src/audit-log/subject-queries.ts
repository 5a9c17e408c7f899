import { sql } from "kysely";
import type { Db, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";

export type Columns = Record<string, string | null>;

export async function columnsById(
  db: Db,
  table: keyof Schema,
  columns: string[],
  ids: string[],
): Promise<Map<string, Columns>> {
  const { rows } = await sql<Columns & { id: string }>`
    select id, ${sql.join(columns.map((column) => sql.ref(column)))}
    from ${sql.table(table)} where id in (${sql.join([...new Set(ids)])})`.execute(db);
  return new Map(rows.map(({ id, ...found }) => [id, found]));
}

/** What an id stands for. Only a job has a number, and an owner that may not be its `orgId`. */
export type Party = { id: string; orgId: string } & (
  { kind: "job"; number: number; ownerOrgId: string } | { kind: "person" | "vehicle" | "firm" }
);

export async function partiesById(db: Db, partyIds: string[]): Promise<Map<string, Party>> {
  const ids = sql.join([...new Set([null, ...partyIds])]);
  const { rows } = await sql<Party>`
    select 'job' as kind, id, "assigneeOrgId" as "orgId", number, "ownerOrgId" from jobs where id in (${ids})
    union all select 'person', id, "orgId", null, null from users where id in (${ids})
    union all select 'vehicle', id, "orgId", null, null from vehicles where id in (${ids})
    union all select 'firm', id, id, null, null from organisations where id in (${ids})`.execute(
    db,
  );
  return new Map(rows.map((party) => [party.id, party]));
}

export type Edit = Pick<Row<"auditEntries">, "subjectId" | "at"> & {
  after: Record<string, unknown>;
};

/** What these records were created with and changed to, oldest first. */
export async function editsOf(db: Db, orgId: string, subjectIds: string[]): Promise<Edit[]> {
  if (subjectIds.length === 0) return [];
  const rows = await db
    .selectFrom("auditEntries")
    .select(["subjectId", "at", "after"])
    .where("subjectId", "in", [...new Set(subjectIds)])
    .where("orgId", "=", orgId)
    .where("action", "in", ["created", "changed"])
    .execute();
  // Sorted here, or the database might walk the firm's whole log in order of time.
  return rows
    .map((row) => ({ ...row, after: row.after ? fromJson(row.after) : {} }))
    .sort((one, other) => one.at - other.at);
}

export interface PartyName {
  id: string;
  name: string;
}

/** Every name, today's too, of the firm's own people and vehicles that have had more than one. */
export async function namesOfRenamed(db: Db, orgId: string): Promise<PartyName[]> {
  const { rows } = await sql<PartyName & { formerName: string }>`
    select own.id, own.name, "formerName" from (
      select id, name from users where "orgId" = ${orgId}
      union all select id, rego from vehicles where "orgId" = ${orgId}
    ) own join "formerNames" on "partyId" = own.id`.execute(db);
  return rows.flatMap(({ id, name, formerName }) => [
    { id, name },
    { id, name: formerName },
  ]);
}
