import type { Db } from "../db/schema";

const TURN = "nightly-backup";

/** False while another process holds it. */
export async function takeTurn(db: Db, now: number, until: number): Promise<boolean> {
  const taken = await db
    .insertInto("throttles")
    .values({ id: TURN, tries: 1, resetsAt: until })
    .onConflict((clash) =>
      clash.column("id").doUpdateSet({ resetsAt: until }).where("throttles.resetsAt", "<=", now),
    )
    .returning("id")
    .executeTakeFirst();
  return taken !== undefined;
}

export async function holdTurnUntil(db: Db, until: number): Promise<void> {
  await db.updateTable("throttles").set({ resetsAt: until }).where("id", "=", TURN).execute();
}

export interface WatchedFirm {
  id: string;
  createdAt: number;
  /** Of its unresolved alert about backups. */
  alertId: string | null;
}

export function watchedFirms(db: Db): Promise<WatchedFirm[]> {
  return db
    .selectFrom("organisations")
    .leftJoin("alerts", (join) =>
      join
        .onRef("alerts.refId", "=", "organisations.id")
        .on("alerts.kind", "=", "backup_overdue")
        .on("alerts.resolvedAt", "is", null),
    )
    .select(["organisations.id", "organisations.createdAt", "alerts.id as alertId"])
    .execute();
}
