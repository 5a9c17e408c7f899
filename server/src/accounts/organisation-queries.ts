import type { Organisation } from "@tjd/core/contracts/accounts";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import type { Work } from "../http/context";
import { forgetCallers } from "./callers";

export function presentOrganisation(row: Row<"organisations">): Organisation {
  const { id, name, abn, code, timezone, phone, version } = row;
  return {
    id,
    name,
    abn,
    code,
    timezone,
    phone,
    loadAutoApprove: row.loadAutoApprove === 1,
    version,
  };
}

export async function organisationOf(db: Db, id: string): Promise<Organisation> {
  return presentOrganisation(
    await db.selectFrom("organisations").selectAll().where("id", "=", id).executeTakeFirstOrThrow(),
  );
}

/** Undefined when the code is taken. */
export function insertOrganisation(
  db: Db,
  values: NewRow<"organisations">,
): Promise<Row<"organisations"> | undefined> {
  return db
    .insertInto("organisations")
    .values(values)
    .onConflict((clash) => clash.column("code").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateOrganisation(
  work: Work,
  id: string,
  change: RowChange<"organisations">,
): Promise<Row<"organisations">> {
  forgetCallers(work);
  return work.db
    .updateTable("organisations")
    .set((row) => ({ ...change, version: row("version", "+", 1) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
