import type { ShiftEvent } from "@tjd/core/contracts/shifts";
import type { ShiftEventKind } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import { newId } from "../db/ids";
import { nameOf } from "../db/names";
import type { Db } from "../db/schema";
import type { Work } from "../http/context";
import type { ShiftRow } from "./queries";

interface NewShiftEvent {
  kind: ShiftEventKind;
  at: number;
  /** Null when the server noticed it. */
  byUserId: string | null;
  summary: string;
  note?: string | undefined;
}

export async function recordEvent(
  work: Work,
  shift: ShiftRow,
  event: NewShiftEvent,
): Promise<void> {
  await work.db
    .insertInto("shiftEvents")
    .values({
      ...event,
      id: newId(),
      shiftId: shift.id,
      receivedAt: work.now,
      note: event.note ?? "",
    })
    .execute();
}

/** In the order that the server learnt of them. */
export async function eventsOf(db: Db, shiftId: string): Promise<ShiftEvent[]> {
  const rows = await db
    .selectFrom("shiftEvents")
    .selectAll("shiftEvents")
    .select(nameOf<string | null>("byUserId", "at", "receivedAt").as("byName"))
    .where("shiftId", "=", shiftId)
    .orderBy("receivedAt")
    .orderBy("shiftEvents.id")
    .execute();
  return rows.map((row) => ({ ...row, at: iso(row.at), receivedAt: iso(row.receivedAt) }));
}

/** When each of these shifts last changed its trailers, for those that did. */
export async function lastSwapsOf(db: Db, shifts: { id: string }[]): Promise<Map<string, number>> {
  const shiftIds = shifts.map(({ id }) => id);
  const swaps = await db
    .selectFrom("shiftEvents")
    .select(["shiftId", "at", "receivedAt"])
    .where("shiftId", "in", shiftIds)
    .where("kind", "=", "trailers_changed")
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
  return new Map(swaps.map(({ shiftId, at, receivedAt }) => [shiftId, Math.min(at, receivedAt)]));
}
