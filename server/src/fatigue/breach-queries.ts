import type { Page } from "@tjd/core/contracts/common";
import type { BreachQuery, FatigueBreach } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import type { Window } from "./entry-queries";

export function presentBreach(row: Row<"fatigueBreaches">): FatigueBreach {
  return {
    ...row,
    at: iso(row.at),
    periodStart: iso(row.periodStart),
    periodEnd: iso(row.periodEnd),
    provisional: row.provisional === 1,
    foundAt: iso(row.foundAt),
    clearedAt: iso(row.clearedAt),
  };
}

/** Those whose periods touch the window, cleared or not. */
export function breachesIn(
  db: Db,
  driverId: string,
  { from, to }: Window,
): Promise<Row<"fatigueBreaches">[]> {
  return db
    .selectFrom("fatigueBreaches")
    .selectAll()
    .where("driverId", "=", driverId)
    .where("periodEnd", ">", from)
    .$if(to !== undefined, (found) => found.where("periodStart", "<=", to!))
    .orderBy("at")
    .orderBy("id")
    .execute();
}

export function listBreaches(
  db: Db,
  orgId: string,
  query: z.output<typeof BreachQuery>,
): Promise<Page<FatigueBreach>> {
  let found = db.selectFrom("fatigueBreaches").selectAll().where("orgId", "=", orgId);
  if (query.driverId) found = found.where("driverId", "=", query.driverId);
  if (query.basis) found = found.where("basis", "=", query.basis);
  return readPage(found, { by: "fatigueBreaches.at", direction: "desc" }, query, presentBreach);
}

export async function insertBreach(db: Db, row: NewRow<"fatigueBreaches">): Promise<void> {
  await db.insertInto("fatigueBreaches").values(row).execute();
}

export async function updateBreach(
  db: Db,
  id: string,
  change: RowChange<"fatigueBreaches">,
): Promise<void> {
  await db.updateTable("fatigueBreaches").set(change).where("id", "=", id).execute();
}

export function fatigueAlertsSince(
  db: Db,
  driverId: string,
  since: number,
): Promise<Row<"alerts">[]> {
  return db
    .selectFrom("alerts")
    .selectAll()
    .where("driverId", "=", driverId)
    .where("createdAt", ">=", since)
    .where("kind", "in", ["fatigue_warning", "fatigue_breach"])
    .execute();
}
