import { sql, type RawBuilder } from "kysely";

// Each reads a name for the id in one column of the outer query. Unlike a join, that leaves the
// query's other columns unambiguous. Say `<string | null>` where the id can be null.

export function nameOf<Name extends string | null = string>(userId: string): RawBuilder<Name> {
  return sql`(select name from users where users.id = ${sql.ref(userId)})`;
}

export function regoOf<Rego extends string | null = string>(vehicleId: string): RawBuilder<Rego> {
  return sql`(select rego from vehicles where vehicles.id = ${sql.ref(vehicleId)})`;
}

export function firmOf(orgId: string): RawBuilder<string> {
  return sql`(select name from organisations where organisations.id = ${sql.ref(orgId)})`;
}
