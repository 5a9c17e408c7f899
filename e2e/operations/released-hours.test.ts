import { assembleServer } from "@tjd/server/open-server";
import { readSettings } from "@tjd/server/settings";
import { sweepOnce } from "@tjd/server/sweep/sweep";
import { readLog } from "@tjd/core/fatigue/log";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { migrate } from "@tjd/server/db/migrate";
import { fatigueDriver } from "@tjd/server/fatigue/driver-queries";
import { logOf } from "@tjd/server/fatigue/records";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { inspectStorage, withCleanUp } from "../server-rig/rig";
import { bothDatabases, sqlite } from "./databases";

const START = Date.parse("2027-06-07T06:00:00+10:00");
const YEAR = 365 * 24;
const hour = (hours) => (hours === null ? null : START + hours * HOUR);
const span = (from, to) => ({ start: hour(from), end: hour(to) });

const cast = await withCleanUp(async (keep) =>
  inspectStorage(await sqlite.releasedData(keep, "0.1.0"), async ({ db }) => {
    const rows = {};
    for (const table of ["organisations", "users", "vehicles", "shifts"])
      rows[table] = await db.selectFrom(table).selectAll().execute();
    return rows;
  }),
);
const [model] = cast.shifts;
const { id: shiftId, orgId, driverId } = model;

/** Writes one driver's rows as the first release did. Times are in hours. */
function firstRelease(db) {
  const add = (table, row) =>
    db
      .insertInto(table)
      .values({ id: randomUUID(), ...row })
      .execute();
  let position = 0;
  return {
    add,
    start: (at) =>
      add("shifts", {
        ...model,
        startAt: hour(at),
        workStartAt: hour(at),
        endAt: null,
        receivedAt: hour(at),
      }),
    async end({ from = null, to, received, reason }) {
      await db
        .updateTable("shifts")
        .set({ endAt: hour(to) })
        .execute();
      const event =
        from === null
          ? { kind: "closed", at: hour(to) }
          : { kind: "end_corrected", at: hour(received) };
      await add("shiftEvents", {
        ...event,
        shiftId,
        receivedAt: hour(received),
        summary: "",
        note: "",
      });
      if (!reason) return;
      await add("auditEntries", {
        ...{ orgId, userId: driverId, at: hour(received) },
        ...{ action: "end time entered", subjectKind: "shift", subjectId: shiftId },
        before: JSON.stringify({ endAt: iso(hour(from)) }),
        after: JSON.stringify({ endAt: iso(hour(to)), reason }),
      });
    },
    entry: (source, kind, from, to, received) =>
      add("workRestEntries", {
        ...{ orgId, driverId, byUserId: driverId, position: position++, selfApproved: 0 },
        ...{ source, kind, startAt: hour(from), endAt: hour(to), reachesTo: hour(to) },
        ...{ madeAt: hour(received), receivedAt: hour(received) },
      }),
  };
}

describe.each(await bothDatabases())("released hours on $database", ({ emptyData }) => {
  const upgraded = (write) =>
    withCleanUp(async (keep) => {
      const data = await emptyData(keep);
      return inspectStorage(data, async (storage) => {
        const { db, dialect } = storage;
        await migrate(db, dialect, { upTo: "0001-first-release" });
        for (const table of ["organisations", "users", "vehicles"])
          await db.insertInto(table).values(cast[table]).execute();
        await db.insertInto("fatigueDrivers").values({ driverId, orgId }).execute();
        await write(firstRelease(db));
        await migrate(db, dialect);
        await sweepOnce(await assembleServer(storage, readSettings(data), () => hour(48)));
        const driver = await fatigueDriver(db, driverId);
        const log = await logOf(db, driver, { from: hour(-24) });
        return { ...readLog(log), breaches: log.fatigue.breaches, recent: driver.recent };
      });
    });

  test("entered ends become amendments, and an amendment gets the original that it replaced", async () => {
    const { amendments, record } = await upgraded(async ({ start, end, entry }) => {
      await start(0);
      await entry("amended", "rest", 2, 3, 4);
      await end({ to: 4.5, received: 5, reason: "Forgot" });
      await end({ from: 4.5, to: 1, received: 6, reason: "Gate log" });
      await entry("amended", "work", 3, 4, 7);
    });
    expect(amendments).toMatchObject([
      { original: [{ kind: "work", ...span(2, 3) }] },
      { change: { fromAt: null, toAt: hour(4.5) }, reason: "Forgot", original: null },
      { change: { fromAt: hour(4.5), toAt: hour(1) }, reason: "Gate log", madeAt: hour(6) },
      { original: [{ kind: "rest", ...span(3, 4) }] },
    ]);
    expect(record.work).toEqual([span(0, 1), span(3, 4)]);
  });

  test("earlier bases and diary settings come back from the audit log", async () => {
    const { record } = await upgraded(async ({ add, entry }) => {
      const change = (at, subjectKind, subjectId, before) =>
        add("auditEntries", {
          ...{ orgId, at: hour(at), action: "changed", subjectKind, subjectId },
          before: JSON.stringify(before),
        });
      await change(1, "fatigue settings", driverId, { baseZone: "Australia/Hobart" });
      await entry("logged", "work", 0, 2, 2);
      await change(20, "organisation", orgId, { timezone: "Australia/Darwin" });
      await change(21, "organisation", orgId, { phone: "07 3000 0000" });
      await change(30, "fatigue settings", driverId, { writtenDiary: true });
      await change(10, "fatigue settings", driverId, { baseZone: "Australia/Perth" });
    });
    expect(record.formerSettings).toEqual([
      { until: hour(10), zone: "Australia/Perth", writtenDiary: true },
      { until: hour(20), zone: "Australia/Darwin", writtenDiary: true },
      { until: hour(30), zone: record.zone, writtenDiary: true },
    ]);
  });

  test("an original that depends on an unknown order is left unknown", async () => {
    const { amendments } = await upgraded(async ({ start, end, entry }) => {
      await start(0);
      await entry("amended", "rest", 2, 3, 4);
      await end({ to: 1, received: 4 });
    });
    expect(amendments).toMatchObject([{ original: null }]);
  });

  test.each([
    ["an entry", ({ entry }) => entry("logged", "work", 0, YEAR, 2)],
    ["a shift", ({ start, end }) => start(0).then(() => end({ to: YEAR, received: 2 }))],
  ])("%s that ends a year ahead counts only until it was received", async (_, write) => {
    const { record, recent, breaches } = await upgraded(async (release) => {
      await write(release);
      await release.add("fatigueBreaches", {
        ...{ orgId, driverId, rule: "5.5h", basis: "law", allowed: 315, measured: 330 },
        ...{ at: hour(5.25), periodStart: hour(0), periodEnd: hour(5.5) },
        ...{ foundAt: hour(6), provisional: 0 },
      });
    });
    expect(record.work).toEqual([span(0, 2)]);
    expect(recent.work).toEqual([[hour(0), hour(2)]]);
    expect(breaches).toMatchObject([{ clearedBy: "misdated" }]);
  });
});
