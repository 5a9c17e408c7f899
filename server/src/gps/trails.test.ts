import { randomUUID } from "node:crypto";
import { fixAt, fixesEvery, START } from "@tjd/core/gps/testing";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";
import { sendPoints, startTrackedShift, trailOf } from "./testing";

const server = await serverForFile({ now: START });
beforeEach(() => server.clock.set(START));

const at = (minutes) => iso(START + minutes * MINUTE);
const driving = (from, to) => fixesEvery(10, from * 60, to * 60, (seconds) => seconds * 20);

async function onShift(driverDetails) {
  const firm = await staffedFirm(server);
  const driver = driverDetails ? await addPerson(firm.admin, "driver", driverDetails) : firm.driver;
  const { id } = await startTrackedShift(firm.admin, driver);
  server.clock.advance(2 * HOUR);
  return { ...firm, driver, id };
}

const rowsOf = (table, shiftId) =>
  server.db.selectFrom(table).select("points").where("shiftId", "=", shiftId).execute();
const csvOf = async (reader, id) =>
  parse((await reader.send("GET", `/shifts/${id}/trail.csv`)).bytes, { bom: true, columns: true });

test("a trail gives the spec's points in time order, with distance and gaps", async () => {
  const { driver, dispatcher, id } = await onShift();
  await sendPoints(driver, id, driving(20, 30));
  await sendPoints(driver, id, [{ ...fixAt(0), speedKmh: 71.5 }, ...driving(1, 10)]);
  await driver.patch(`/shifts/${id}`, { endAt: at(30) });

  const trail = await trailOf(dispatcher, id);
  expect(trail.points[0]).toEqual({
    id: expect.any(String),
    driverId: driver.id,
    shiftId: id,
    at: at(0),
    lat: -27.55,
    lng: 153,
    speedKmh: 71.5,
    accuracyM: 5,
  });
  expect(trail.points[1].speedKmh).toBeNull();
  expect(trail).toMatchObject({
    distanceKm: 36,
    coveragePercent: 66,
    gaps: [{ startAt: at(10), endAt: at(20), distanceKm: 12 }],
  });
});

test("bad points are kept and marked, and never fail their batch", async () => {
  const { driver, id } = await onShift();
  const good = { at: at(1), lat: -27.55, lng: 153 };
  const points = [
    good,
    { ...good, at: at(2), accuracyM: 900 },
    { ...good, at: at(3), mocked: true },
    { at: at(4), lat: 0, lng: 0 },
    { at: at(5), lat: 999, lng: "east" },
    { ...good, at: at(6), lat: -29 },
    { ...good, at: "2007-07-25T00:07:00Z", misdated: true },
    { ...good, at: "yesterday" },
    null,
    { ...good, at: at(8), speedKmh: -1 },
  ];
  expect(await driver.post("/gps-batches", { shiftId: id, points })).toEqual({ received: 10 });

  const trail = await trailOf(driver, id);
  expect(trail.points.map((point) => point.at)).toEqual([at(1), at(8)]);
  expect(trail.marked).toEqual({ inaccurate: 1, mocked: 1, no_fix: 3, jump: 1, misdated: 2 });
  expect(await csvOf(driver, id)).toHaveLength(10);
});

test("a batch that is dated ahead of the server and sent again counts once", async () => {
  const { driver, id } = await onShift();
  const ahead = driving(123, 124);
  for (let tries = 0; tries < 3; tries++) {
    await sendPoints(driver, id, ahead);
    server.clock.advance(2 * MINUTE);
  }
  expect(await csvOf(driver, id)).toHaveLength(ahead.length);
});

test("a batch of more than 1,000 points is refused, naming the limit", async () => {
  const { driver, id } = await onShift();
  const { status, body } = await driver.send("POST", "/gps-batches", {
    shiftId: id,
    points: Array(1001).fill({}),
  });
  expect([status, body.reason]).toEqual([400, expect.stringContaining("1000 points")]);
});

test("shuffling, repeating or re-batching a shift's points never changes its trail", async () => {
  const { admin } = await staffedFirm(server);
  const point = fc
    .tuple(fc.nat(240), fc.constantFrom(0, 30, 200, 900, 40_000), fc.constantFrom(5, 5, 8, 300))
    .map(([step, metres, accuracyM]) => fixAt(step * 10, metres, { accuracyM }));
  const deliveries = fc.array(point, { minLength: 1, maxLength: 80, size: "max" }).chain((points) =>
    fc.record({
      points: fc.constant(points),
      shuffled: fc.shuffledSubarray([...points, ...points.slice(0, 20)], {
        minLength: points.length + Math.min(20, points.length),
      }),
      batchSize: fc.integer({ min: 3, max: 30 }),
      mergeAfter: fc.nat(5),
    }),
  );

  async function trailAfter(batches, mergeAfter) {
    server.clock.set(START);
    const driver = await addPerson(admin, "driver");
    const { id } = await startTrackedShift(admin, driver);
    server.clock.advance(HOUR);
    await driver.patch(`/shifts/${id}`, { endAt: at(35) });
    for (const [i, batch] of batches.entries()) {
      await sendPoints(driver, id, batch);
      if (i === mergeAfter) await server.sweep();
    }
    const { shift, points, ...rest } = await trailOf(driver, id);
    return { ...rest, points: points.map(({ at, lat, accuracyM }) => [at, lat, accuracyM]) };
  }

  await fc.assert(
    fc.asyncProperty(deliveries, async ({ points, shuffled, batchSize, mergeAfter }) => {
      const batches = [];
      for (let i = 0; i < shuffled.length; i += batchSize)
        batches.push(shuffled.slice(i, i + batchSize));
      expect(await trailAfter([...batches, batches[0]], mergeAfter)).toEqual(
        await trailAfter([points]),
      );
    }),
    { seed: 5, numRuns: 25 },
  );
});

test("a repeated batch is stored once, and a closed shift's batches become one row", async () => {
  const { driver, id } = await onShift();
  for (const batch of [driving(0, 1), driving(0, 1), driving(1, 2)])
    await sendPoints(driver, id, batch);
  await server.sweep();
  expect(await rowsOf("gpsBatches", id)).toHaveLength(2);

  await driver.patch(`/shifts/${id}`, { endAt: at(10) });
  await Promise.all([server.sweep(), server.sweep()]);
  await sendPoints(driver, id, driving(2, 3));
  await server.sweep();
  expect(await rowsOf("gpsBatches", id)).toEqual([]);
  expect((await rowsOf("gpsTracks", id)).map(({ points }) => points.length)).toEqual([19 * 21]);
});

test("points may arrive before their shift, and count only towards the sender's own", async () => {
  const { admin, driver } = await staffedFirm(server);
  const id = randomUUID();
  await sendPoints(driver, id, [fixAt(0)]);
  await sendPoints(await addPerson(admin, "driver"), id, [fixAt(60)]);
  await server.sweep();
  await startTrackedShift(admin, driver, { id });
  server.clock.advance(HOUR);
  await driver.patch(`/shifts/${id}`, { endAt: at(10) });
  await server.sweep();
  expect((await trailOf(admin, id)).points).toHaveLength(1);
});

test("points after a corrected end are shown nowhere, yet are kept", async () => {
  const { driver, compliance, dispatcher, id } = await onShift();
  await sendPoints(driver, id, driving(0, 20));
  await driver.patch(`/shifts/${id}`, { endAt: at(20) });
  await compliance.patch(`/shifts/${id}`, { endAt: at(10), reason: "Forgot to end it" });
  await server.sweep();
  expect((await trailOf(dispatcher, id)).points.at(-1).at).toBe(at(10));
  expect((await csvOf(dispatcher, id)).at(-1).at).toBe(at(10));

  await compliance.patch(`/shifts/${id}`, { endAt: at(15), reason: "It was later" });
  expect((await trailOf(dispatcher, id)).points.at(-1).at).toBe(at(15));
});

test("only the driver and their own office can read a trail", async () => {
  const { admin, compliance, id } = await onShift();
  for (const path of ["trail", "trail.csv", "gps-coverage"].map(
    (part) => `/shifts/${id}/${part}`,
  )) {
    expect((await compliance.send("GET", path)).status).toBe(200);
    for (const outsider of [await addPerson(admin, "driver"), await signUpFirm(server)]) {
      expect((await outsider.send("GET", path)).status).toBe(404);
    }
  }
});

test("the office's views and every export are logged, a screen's polling once", async () => {
  const { admin, driver, dispatcher, id } = await onShift();
  for (const reader of [driver, dispatcher, dispatcher]) await trailOf(reader, id);
  server.clock.advance(HOUR);
  await trailOf(dispatcher, id);
  server.clock.advance(MINUTE);
  await csvOf(dispatcher, id);
  const entries = await admin.list(`/audit-entries?subjectKind=trail&subjectId=${id}`);
  expect(entries.map(({ action }) => action)).toEqual(["exported", "viewed", "viewed"]);
});

test("the CSV keeps coordinates as numbers and makes a formula-like name inert", async () => {
  const { driver, id } = await onShift({ name: '=Nguyễn "Fresh", Co' });
  await sendPoints(driver, id, [fixAt(0)]);
  expect(await csvOf(driver, id)).toMatchObject([
    {
      at: at(0),
      localTime: "10 Mar 2027, 10:00",
      driver: `'=Nguyễn "Fresh", Co`,
      lat: "-27.55",
      speedKmh: "",
      mark: "",
    },
  ]);
});

test.each(["while it runs", "after the shift has closed"])(
  "driving during a break marks it for review %s, once",
  async (when) => {
    const { driver, dispatcher, id } = await onShift();
    const log = (kind, minutes) =>
      driver.post("/work-rest-entries", { shiftId: id, kind, startAt: at(minutes) });
    await log("rest", 10);
    await log("work", 30);
    await log("rest", 40);
    if (when !== "while it runs") await driver.patch(`/shifts/${id}`, { endAt: at(60) });
    await sendPoints(driver, id, [
      ...fixesEvery(60, 0, 2700),
      ...fixesEvery(10, 2710, 3000, (s) => (s - 2700) * 20),
    ]);
    await server.sweep();
    await server.sweep();

    expect((await trailOf(dispatcher, id)).breaks).toMatchObject([
      { startAt: at(10), endAt: at(30), movedAt: null },
      { startAt: at(40), movedAt: at(45) },
    ]);
    expect(await dispatcher.list("/alerts?kind=rest_review")).toMatchObject([
      { occurredAt: at(45), driverId: driver.id },
    ]);
    expect((await driver.get("/me/workset")).fatigue.movedRests).toEqual([
      { startAt: at(40), movedAt: at(45) },
    ]);
  },
);
