import { HOUR, MINUTE } from "@tjd/core/time/units";
import { afterEach, beforeEach, expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { newId } from "../db/ids";
import { confirmHistory } from "../fatigue/testing";
import { beforeCommit } from "../http/transact";
import { endShift, startShift } from "../shifts/testing";
import { startTestServer } from "../testing/test-server";
import { addVehicle } from "../vehicles/testing";

let server;
beforeEach(async () => {
  server = await startTestServer({ now: "2027-06-07T06:00:00+10:00" });
});
afterEach(() => server.close());

async function onShift() {
  const firm = await staffedFirm(server);
  await confirmHistory(firm.driver);
  return { ...firm, shift: await startShift(firm.driver, await addVehicle(firm.admin)) };
}

const threeFirms = async () => [await onShift(), await onShift(), await onShift()];
const rowsIn = (table, db = server.db) => db.selectFrom(table).selectAll().execute();
const sweepState = async () => (await server.anonymous.get("/health")).sweep.state;

/** Fails the first transaction that stores such a row, whichever item comes first. */
function failFirst(table, isSuch = (_row) => true) {
  let hasFailed = false;
  const fault = beforeCommit.register(async ({ db }) => {
    if (hasFailed || !(await rowsIn(table, db)).some(isSuch)) return;
    hasFailed = true;
    throw new Error("Bad row");
  });
  server.env.hooks = [...server.env.hooks, fault];
}

test("a fault on one driver's hours holds up no other firm's alert, and names the driver", async () => {
  const firms = await threeFirms();
  const isBreach = ({ kind }) => kind === "fatigue_breach";
  server.clock.advance(6 * HOUR);
  for (const { driver } of firms) await driver.get("/me/workset");
  failFirst("alerts", isBreach);
  const fault = await server.sweep().catch((thrown) => thrown);
  const alerted = (await rowsIn("alerts")).filter(isBreach).map(({ driverId }) => driverId);
  const missed = firms.filter(({ driver }) => !alerted.includes(driver.user.id));
  expect(missed).toHaveLength(1);
  expect(fault.message).toContain(`${missed[0].driver.user.id}: Bad row`);
});

test("a fault on one stale shift leaves the others flagged", async () => {
  await threeFirms();
  const isStale = ({ flags }) => flags.includes("stale");
  server.clock.advance(30 * HOUR);
  failFirst("shifts", isStale);
  await expect(server.sweep()).rejects.toThrow("Bad row");
  expect((await rowsIn("shifts")).filter(isStale)).toHaveLength(2);
});

test("a fault on one trail leaves the others merged", async () => {
  for (const { driver, shift } of await threeFirms()) {
    const points = [{ at: shift.startAt, lat: -27.47, lng: 153.02 }];
    await driver.post("/gps-batches", { shiftId: shift.id, points });
    server.clock.advance(MINUTE);
    await endShift(driver, shift);
  }
  failFirst("gpsTracks");
  await expect(server.sweep()).rejects.toThrow("Bad row");
  expect(await rowsIn("gpsTracks")).toHaveLength(2);
});

test("more unreadable audit entries than a batch holds keep no other out of the search", async () => {
  await onShift();
  const [entry] = await rowsIn("auditEntries");
  const unreadable = Array.from({ length: 450 }, () => ({ ...entry, id: newId(), after: "{" }));
  await server.db.insertInto("auditEntries").values(unreadable).execute();
  await onShift();
  await expect(server.sweep()).rejects.toThrow("JSON");
  expect(await rowsIn("auditTexts")).toHaveLength((await rowsIn("auditEntries")).length - 450);
  await server.sweep();
});

test("a due time for an unknown kind of record holds up no other", async () => {
  const checks = [
    { subject: "unheard of", subjectId: newId(), dueAt: 1 },
    { subject: "job", subjectId: newId(), dueAt: 2 },
  ];
  await server.db.insertInto("alertChecks").values(checks).execute();
  await expect(server.sweep()).rejects.toThrow("unheard of");
  expect(await rowsIn("alertChecks")).toMatchObject([{ subject: "unheard of" }]);
});

test("health answers 200, and says when the sweep is late or failing", async () => {
  expect(await sweepState()).toBe("starting");
  await server.sweep();
  expect(await sweepState()).toBe("ok");
  server.clock.advance(MINUTE + 1);
  expect(await sweepState()).toBe("late");

  const check = { subject: "unheard of", subjectId: newId(), dueAt: 1 };
  await server.db.insertInto("alertChecks").values(check).execute();
  await expect(server.sweep()).rejects.toThrow();
  // The item has been put off, not mended.
  await server.sweep();
  expect(await sweepState()).toBe("failing");

  await server.db.deleteFrom("alertChecks").execute();
  server.clock.advance(2 * MINUTE);
  await server.sweep();
  expect(await sweepState()).toBe("ok");
});
