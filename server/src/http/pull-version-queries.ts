import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/schema";

const raise = prepared((db, { id }: { id: string }) =>
  db
    .insertInto("pullVersions")
    .values({ id, version: 1 })
    .onConflict((clash) =>
      clash.column("id").doUpdateSet({ version: sql`"pullVersions"."version" + 1` }),
    ),
);

export async function raisePullVersions(db: Db, ids: string[]): Promise<void> {
  // Sorted, so that two transactions never wait on each other's rows.
  for (const id of ids.sort()) await raise.send(db, { id });
}

const versionById = prepared((db, { id }: { id: string }) =>
  db.selectFrom("pullVersions").select("version").where("id", "=", id),
);

export async function pullVersionOf(db: Db, id: string): Promise<number> {
  return (await versionById.rows(db, { id }))[0]?.version ?? 0;
}
