import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { acceptHeldWork } from "../held-work/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { endShift, firmWithTruck, shiftRequest, startShift } from "./testing";

const server = await serverForFile();

async function alertsNextDay(office) {
  server.clock.advance(20 * HOUR);
  await server.sweep();
  return (await office.list("/alerts")).map(({ kind }) => kind);
}

test.each([{ active: false }, { role: "dispatcher" }])(
  "%o ends the driver's shift on the record, and no breach follows",
  async (change) => {
    const { admin, dispatcher, driver, truck } = await firmWithTruck(server);
    const shift = await startShift(driver, truck);
    server.clock.advance(2 * HOUR);
    const endedAt = server.now();
    await admin.patch(`/users/${driver.id}`, change);
    expect(await admin.get(`/shifts/${shift.id}`)).toMatchObject({
      status: "closed",
      endAt: iso(endedAt),
      events: [{ kind: "started" }, { kind: "closed", summary: expect.stringContaining("access") }],
    });
    expect(await alertsNextDay(admin)).toEqual([]);
    const corrected = { endAt: iso(endedAt - HOUR), reason: "Handed in the keys then" };
    expect((await endShift(dispatcher, shift, corrected)).endAt).toBe(corrected.endAt);
  },
);

test("a shift that arrives after its driver was deactivated ends when they were", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const start = await shiftRequest(driver, truck);
  server.clock.advance(HOUR);
  const endAt = iso(server.now());
  await admin.patch(`/users/${driver.id}`, { active: false });
  server.clock.advance(9 * HOUR);
  await driver.post("/shifts", start);
  await acceptHeldWork(admin);
  expect(await admin.list("/shifts")).toMatchObject([{ status: "closed", endAt }]);
  expect(await alertsNextDay(admin)).toEqual(["work_held"]);
});

test("a change of truck and an end that were waiting on the phone stand, with no conflict", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const first = await startShift(driver, truck);
  server.clock.advance(HOUR);
  const change = await shiftRequest(driver, await addVehicle(admin), {
    id: randomUUID(),
    replaces: { shiftId: first.id },
  });
  const endAt = iso(server.now() + HOUR);
  server.clock.advance(3 * HOUR);
  await admin.patch(`/users/${driver.id}`, { active: false });
  await driver.post("/shifts", change);
  await endShift(driver, change, { endAt, previousEndAt: null });
  await acceptHeldWork(admin);
  expect(await admin.list("/shifts")).toMatchObject([
    { ending: "ended", endAt, flags: [] },
    { ending: "vehicle_changed", endAt: change.startAt, flags: [] },
  ]);
});
