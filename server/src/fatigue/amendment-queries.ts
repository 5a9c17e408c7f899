import type { ShiftAmendment } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { nameOf } from "../db/names";
import type { Db, NewRow } from "../db/schema";
import { fromJson } from "../db/table";
import type { Window } from "./entry-queries";

export async function insertShiftAmendment(db: Db, row: NewRow<"shiftAmendments">): Promise<void> {
  await db.insertInto("shiftAmendments").values(row).execute();
}

/** In order of arrival. */
export async function shiftAmendmentsIn(
  db: Db,
  driverId: string,
  { from, to }: Window,
): Promise<ShiftAmendment[]> {
  const rows = await db
    .selectFrom("shiftAmendments")
    .select(["id", "shiftId", "edge", "fromAt", "toAt", "original", "replacedIds"])
    .select(["reason", "madeAt", "receivedAt", "selfApproved"])
    .select(nameOf("byUserId", "madeAt", "receivedAt").as("byName"))
    .where("driverId", "=", driverId)
    .where("reachesTo", ">=", from)
    .$if(to !== undefined, (found) =>
      found.where((is) => is.or([is("toAt", "<=", to!), is("fromAt", "<=", to!)])),
    )
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({
    ...row,
    fromAt: iso(row.fromAt),
    toAt: iso(row.toAt),
    original: row.original && fromJson(row.original),
    replacedIds: fromJson(row.replacedIds),
    madeAt: iso(row.madeAt),
    receivedAt: iso(row.receivedAt),
    selfApproved: row.selfApproved === 1,
  }));
}
