import type { LimitsChange } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { insertIfNew } from "../db/insert";
import { nameOf } from "../db/names";
import type { Db, NewRow } from "../db/schema";
import { fromJson } from "../db/table";

/** Every change that the firm has made to its limits, oldest first. */
export async function limitsChangesOf(db: Db, orgId: string): Promise<LimitsChange[]> {
  const rows = await db
    .selectFrom("fatigueLimits")
    .select(["fromAt", "limits", "reason", nameOf("byUserId", "fromAt").as("byName")])
    .where("fatigueLimits.orgId", "=", orgId)
    .orderBy("fatigueLimits.version")
    .execute();
  return rows.map(({ fromAt, limits, ...row }) => ({
    ...row,
    from: iso(fromAt),
    limits: fromJson(limits),
  }));
}

/** False when someone else saved that version first. */
export function insertLimits(db: Db, row: NewRow<"fatigueLimits">): Promise<boolean> {
  return insertIfNew(db, "fatigueLimits", [row]);
}
