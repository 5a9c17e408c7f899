import type { NoticeAnswer } from "@tjd/core/contracts/gps";
import type { OwnWork } from "@tjd/core/contracts/workset";
import type { TrackingChange } from "@tjd/core/gps/tracking";
import { iso } from "@tjd/core/time/iso";
import type { Db, NewRow } from "../db/schema";
import type { OwnedShift } from "./point-queries";

export async function insertChanges(db: Db, changes: NewRow<"trackingChanges">[]): Promise<void> {
  await db
    .insertInto("trackingChanges")
    .values(changes)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export function changesOf(db: Db, shift: OwnedShift): Promise<TrackingChange[]> {
  return db
    .selectFrom("trackingChanges")
    .select(["at", "state"])
    .where("shiftId", "=", shift.id)
    .where("driverId", "=", shift.driverId)
    .orderBy("at")
    .orderBy("state")
    .execute();
}

export async function lastChangeOf(
  db: Db,
  driverId: string,
): Promise<OwnWork["tracking"]["lastChange"]> {
  const change = await db
    .selectFrom("trackingChanges")
    .select(["shiftId", "deviceId", "at", "state"])
    .where("driverId", "=", driverId)
    .orderBy("at", "desc")
    .limit(1)
    .executeTakeFirst();
  return change ? { ...change, at: iso(change.at) } : null;
}

export async function insertNoticeAnswer(
  db: Db,
  answer: NewRow<"trackingNoticeAnswers">,
): Promise<void> {
  await db.insertInto("trackingNoticeAnswers").values(answer).execute();
}

/** The last to arrive, so that a phone with a wrong clock cannot make an answer final. */
export async function latestNoticeAnswer(db: Db, userId: string): Promise<NoticeAnswer | null> {
  const answer = await db
    .selectFrom("trackingNoticeAnswers")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("receivedAt", "desc")
    .orderBy("at", "desc")
    .limit(1)
    .executeTakeFirst();
  return answer ? { ...answer, accepted: answer.accepted === 1, at: iso(answer.at) } : null;
}
