import type { Db } from "../db/schema";

export async function hasAny(
  db: Db,
  table: "vehicles" | "checklistTemplates" | "jobVersions",
  orgId: string,
): Promise<boolean> {
  const firm = table === "jobVersions" ? "ownerOrgId" : "orgId";
  return (
    (await db
      .selectFrom(table)
      .select(firm)
      .where(firm, "=", orgId)
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}
