import type { Db, NewRow } from "../db/schema";

export async function insertMovedRest(db: Db, rest: NewRow<"movedRests">): Promise<void> {
  await db
    .insertInto("movedRests")
    .values(rest)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** The driver's rests, begun at or after `from`, during which their vehicle was driven. */
export function movedRests(
  db: Db,
  driverId: string,
  from: number,
): Promise<{ startAt: number; movedAt: number }[]> {
  return db
    .selectFrom("movedRests")
    .select(["startAt", "movedAt"])
    .where("driverId", "=", driverId)
    .where("startAt", ">=", from)
    .orderBy("startAt")
    .execute();
}
