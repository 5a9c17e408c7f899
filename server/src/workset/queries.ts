import { sql } from "kysely";
import type { Db } from "../db/schema";

export async function raisePullVersions(db: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  // Sorted, so that two transactions never wait on each other's rows.
  await db
    .insertInto("pullVersions")
    .values(ids.sort().map((id) => ({ id, version: 1 })))
    .onConflict((clash) =>
      clash.column("id").doUpdateSet({ version: sql`"pullVersions"."version" + 1` }),
    )
    .execute();
}

export async function pullVersionOf(db: Db, id: string): Promise<number> {
  const row = await db
    .selectFrom("pullVersions")
    .select("version")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.version ?? 0;
}
