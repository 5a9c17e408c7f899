import type { Db, Row } from "../db/schema";
import type { Read } from "../http/context";

/** Of several processes that ask at once, one gets the value, and the rest wait for its commit. */
export async function takeServerFact(db: Db, name: string): Promise<string | undefined> {
  const fact = await db
    .deleteFrom("serverFacts")
    .where("name", "=", name)
    .returning("value")
    .executeTakeFirst();
  return fact?.value;
}

export function allFirms(db: Db): Promise<Pick<Row<"organisations">, "id" | "timezone">[]> {
  return db.selectFrom("organisations").select(["id", "timezone"]).execute();
}

export async function skipJobNumbers(db: Db, orgId: string, count: number): Promise<void> {
  await db
    .insertInto("jobCounters")
    .values({ orgId, lastNumber: count })
    .onConflict((clash) =>
      clash
        .column("orgId")
        .doUpdateSet((row) => ({ lastNumber: row("jobCounters.lastNumber", "+", count) })),
    )
    .execute();
}

export async function wasStartRefused({ db, caller }: Read, shiftId: string): Promise<boolean> {
  const start = await db
    .selectFrom("refusedRecords")
    .select("id")
    .where(({ and }) => and({ shiftId, userId: caller.id, kind: "shift_checklist" }))
    .executeTakeFirst();
  return start !== undefined;
}
