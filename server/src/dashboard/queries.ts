import type { Db } from "../db/schema";

export async function hasAny(
  db: Db,
  table: "vehicles" | "checklistTemplates" | "jobCounters",
  orgId: string,
): Promise<boolean> {
  return (
    (await db
      .selectFrom(table)
      .select("orgId")
      .where("orgId", "=", orgId)
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}
