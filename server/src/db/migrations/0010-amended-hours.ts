import { recordedOver } from "@tjd/core/fatigue/amendments";
import { spanOf, workFrom, type Entry } from "@tjd/core/fatigue/timeline";
import { groupBy } from "@tjd/core/group-by";
import { DAY, MINUTE } from "@tjd/core/time/units";
import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";
import { flag, instant, json, nullable, ref, table, text, withDefault } from "../table";

type Db = SchemaEditor["db"];

export async function up(schema: SchemaEditor): Promise<void> {
  await schema.createTables({
    shiftAmendments: table({
      id: text(),
      driverId: ref("users"),
      shiftId: ref("shifts"),
      edge: text(),
      fromAt: nullable(instant()),
      toAt: instant(),
      original: nullable(json()),
      replacedIds: json(),
      reachesTo: instant(),
      reason: text(),
      byUserId: ref("users"),
      selfApproved: flag(),
      madeAt: instant(),
      receivedAt: instant(),
    })
      .appendOnly()
      .index("byDriverReach", ["driverId", "reachesTo"]),
  });
  await schema.addColumn("workRestEntries", "original", nullable(json()));
  await schema.addColumn("shifts", "countsUntil", nullable(instant()));
  await schema.addColumn("shifts", "lightVehicle", withDefault(flag(), 0));
  await schema.addColumn("fatigueDrivers", "checkCause", nullable(text()));

  await sql`update shifts set "lightVehicle" = 1
    where "vehicleId" in (select id from vehicles where type = 'light')`.execute(schema.db);
  await fileEnteredEnds(schema.db);
  await schema.whileUpdatable("workRestEntries", () => storeOriginals(schema.db));
  await recountMisdated(schema.db);
}

interface EnteredEnd {
  id: string;
  shiftId: string;
  driverId: string;
  byUserId: string;
  at: number;
  before: string;
  after: string;
}

/**
 * The audit log has each typed end, with the one before it. A typed start was stored just as the
 * checklist's opening was, so none can be told from the other.
 */
async function fileEnteredEnds(db: Db): Promise<void> {
  const { rows } = await sql<EnteredEnd>`
    select entry.id, shifts.id as "shiftId", shifts."driverId", entry."userId" as "byUserId",
      entry.at, entry."before", entry."after"
    from "auditEntries" entry join shifts on shifts.id = entry."subjectId"
    where entry.action = 'end time entered'`.execute(db);
  for (const { at, before, after, ...ids } of rows) {
    const [was, given] = [JSON.parse(before), JSON.parse(after)];
    const fromAt = was.endAt ? Date.parse(was.endAt) : null;
    const toAt = Date.parse(given.endAt);
    await db
      .insertInto("shiftAmendments")
      .values({
        ...ids,
        edge: "end",
        fromAt,
        toAt,
        replacedIds: "[]",
        reachesTo: Math.max(at, toAt, fromAt ?? at),
        reason: given.reason,
        // Only self-approval let a driver correct an end that was this old.
        selfApproved: Number(ids.byUserId === ids.driverId && at - (fromAt ?? at) > 7 * DAY),
        madeAt: at,
        receivedAt: at,
      })
      .execute();
  }
}

interface StoredEntry extends Entry {
  id: string;
  receivedAt: number;
}

/** A shift's times, from when the server learnt of them. */
interface ShiftTimes {
  id: string;
  start: number;
  end: number | null;
  receivedAt: number;
}

async function shiftHistory(db: Db, driverId: string): Promise<ShiftTimes[][]> {
  const { rows } = await sql<ShiftTimes>`
    select shifts.id, "workStartAt" as "start", event.at as "end", event."receivedAt" as "receivedAt", 1 as step, event.id as tie
      from shifts join "shiftEvents" event on event."shiftId" = shifts.id
      where "driverId" = ${driverId} and kind = 'closed'
    union all select id, "workStartAt", null, "receivedAt", 0, id from shifts where "driverId" = ${driverId}
    union all select shifts.id, "workStartAt", "toAt", typed."receivedAt", 2, typed.id
      from shifts join "shiftAmendments" typed on typed."shiftId" = shifts.id
      where typed."driverId" = ${driverId}
    order by "receivedAt", step, tie`.execute(db);
  return [...groupBy(rows, ({ id }) => id).values()];
}

function originalOf(
  amendment: Entry,
  earlier: Entry[],
  history: ShiftTimes[][],
  asOf: number,
): string {
  const shifts = history
    .flatMap((times) => times.filter(({ receivedAt }) => receivedAt <= asOf).slice(-1))
    .map(({ start, end }) => ({ start, end: end ?? Infinity }));
  const starts = [...earlier.map(({ startAt }) => startAt), ...shifts.map(({ start }) => start)];
  const knownSince = starts.reduce((first, at) => Math.min(first, at), Infinity);
  return JSON.stringify(
    recordedOver({ work: workFrom(earlier, shifts), knownSince }, spanOf(amendment)),
  );
}

/** Replays each driver's record as it stood when each amendment arrived. */
async function storeOriginals(db: Db): Promise<void> {
  const amended = await sql<{ driverId: string }>`
    select distinct "driverId" from "workRestEntries" where source = 'amended'`.execute(db);
  for (const { driverId } of amended.rows) {
    const history = await shiftHistory(db, driverId);
    const { rows: entries } = await sql<StoredEntry>`
      select id, kind, source, "startAt", "endAt", "madeAt", "receivedAt" from "workRestEntries"
      where "driverId" = ${driverId} order by position`.execute(db);
    for (const [position, entry] of entries.entries()) {
      if (entry.source !== "amended") continue;
      const [original, alternative] = [entry.receivedAt, entry.receivedAt - 1].map((asOf) =>
        originalOf(entry, entries.slice(0, position), history, asOf),
      );
      // A shift that changed in the same millisecond may have done so before or after.
      if (original !== alternative) continue;
      await db
        .updateTable("workRestEntries")
        .set({ original })
        .where("id", "=", entry.id)
        .execute();
    }
  }
}

/** Times that were dated far ahead stop counting, so the sweep must look at those drivers again. */
async function recountMisdated(db: Db): Promise<void> {
  await sql`update shifts set "countsUntil" = case when ended.at > "startAt" then ended.at else "startAt" end
    from (select "shiftId", max("receivedAt") as at from "shiftEvents"
      where kind in ('closed', 'end_corrected') group by "shiftId") ended
    where ended."shiftId" = shifts.id and "endAt" > ended.at + ${DAY} and "endAt" > "startAt" + ${DAY}`.execute(
    db,
  );

  await sql`update "fatigueDrivers" set "dueAt" = 0, "checkCause" = 'misdated',
      "checkFrom" = case when "checkFrom" < earliest.at then "checkFrom" else earliest.at end
    from (select "driverId", min(at) as at from (
        select "driverId", "countsUntil" as at from shifts where "countsUntil" is not null
        union all select "driverId", "receivedAt" from "workRestEntries"
          where "reachesTo" > "receivedAt" + ${DAY}
            or (source = 'amended' and "madeAt" > "receivedAt" + ${2 * MINUTE})
      ) misdated group by "driverId") earliest
    where earliest."driverId" = "fatigueDrivers"."driverId"`.execute(db);
}
