import { prepared } from "../db/prepared";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import type { Scope } from "../http/context";

export function alertsNaming(
  db: Db,
  column: "refId" | "jobId",
  ids: string[],
): Promise<Row<"alerts">[]> {
  return db.selectFrom("alerts").selectAll().where(column, "in", ids).execute();
}

const newAlert = prepared((db, alert: NewRow<"alerts">) =>
  db
    .insertInto("alerts")
    .values(alert)
    .onConflict((clash) => clash.doNothing())
    .returning("id"),
);

/** False when that alert has been raised already. */
export async function insertAlert(db: Db, alert: NewRow<"alerts">): Promise<boolean> {
  return (await newAlert.rows(db, alert)).length > 0;
}

/** A resolved alert never changes again. */
export async function updateAlert(db: Db, id: string, change: RowChange<"alerts">): Promise<void> {
  await db
    .updateTable("alerts")
    .set(change)
    .where("id", "=", id)
    .where("resolvedAt", "is", null)
    .execute();
}

export function resolveAlert({ db, now }: Scope, id: string, resolution: string): Promise<void> {
  return updateAlert(db, id, { resolution, resolvedAt: now });
}

export function dueChecks({ db, now }: Scope, most: number): Promise<Row<"alertChecks">[]> {
  return db
    .selectFrom("alertChecks")
    .selectAll()
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(most)
    .execute();
}

export async function scheduleChecks(db: Db, checks: Row<"alertChecks">[]): Promise<void> {
  if (checks.length === 0) return;
  await db
    .insertInto("alertChecks")
    .values(checks)
    .onConflict((clash) =>
      clash
        .columns(["subject", "subjectId"])
        .doUpdateSet((row) => ({ dueAt: row.ref("excluded.dueAt") })),
    )
    .execute();
}

export async function deleteChecks(db: Db, subject: string, ids: string[]): Promise<void> {
  await db
    .deleteFrom("alertChecks")
    .where("subject", "=", subject)
    .where("subjectId", "in", ids)
    .execute();
}
