import { randomUUID } from "node:crypto";
import { fixAt, fixesEvery, START } from "@tjd/core/gps/testing";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { beforeEach, expect, test } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { acceptHeldWork } from "../held-work/testing";
import { serverForFile } from "../testing/server-for-file";
import { latestPositionOf } from "./live";
import { acceptTrackingNotice, sendPoints, startTrackedShift, trailOf } from "./testing";

const server = await serverForFile({ now: START });
beforeEach(() => server.clock.set(START));

const at = (minutes) => iso(START + minutes * MINUTE);

async function onShift() {
  const firm = await staffedFirm(server);
  const { id } = await startTrackedShift(firm.admin, firm.driver);
  server.clock.advance(HOUR);
  return {
    ...firm,
    id,
    marker: async () => (await firm.dispatcher.list("/live-positions"))[0],
    async sendEach(points) {
      for (const point of points) await sendPoints(firm.driver, id, [point]);
    },
  };
}

test("an open shift is listed before its first point, and goes when it ends", async () => {
  const { driver, id, marker } = await onShift();
  expect(await marker()).toMatchObject({ shiftId: id, driverName: "Dana Driver", position: null });
  await driver.patch(`/shifts/${id}`, { endAt: at(60) });
  expect(await marker()).toBeUndefined();
});

test("a late backlog never moves the marker back", async () => {
  const { driver, marker, sendEach } = await onShift();
  await sendEach([fixAt(3000, 500), ...fixesEvery(60, 0, 600)]);
  expect(await marker()).toMatchObject({ position: { at: at(50) }, contactAt: at(60) });
  expect(await latestPositionOf({ ...server, now: server.now() }, driver.id)).toMatchObject({
    at: at(50),
  });
});

test("a wild fix, or a long run of poor ones, leaves the marker at the last good position", async () => {
  const { marker, sendEach } = await onShift();
  await sendEach([...fixesEvery(60, 0, 600), fixAt(660, 40_000)]);
  expect((await marker()).position.at).toBe(at(10));
  await sendEach(fixesEvery(60, 720, 1800).map((fix) => ({ ...fix, accuracyM: 2000 })));
  expect((await marker()).position.at).toBe(at(10));
});

test("a phone whose clock runs ahead does not stay live once it is silent", async () => {
  const { marker, sendEach } = await onShift();
  await sendEach([fixAt(5 * 3600)]);
  server.clock.advance(HOUR);
  expect((await marker()).position.at).toBe(at(61));
});

test("a driver sees only their own marker, and another firm sees none", async () => {
  const { admin, driver } = await onShift();
  await startTrackedShift(admin, await addPerson(admin, "driver"));
  expect(await admin.list("/live-positions")).toHaveLength(2);
  expect(await driver.list("/live-positions")).toMatchObject([{ driverId: driver.id }]);
  expect(await (await signUpFirm(server)).list("/live-positions")).toEqual([]);
});

test("no GPS reaches the map and the driver's other devices, and lasts only while it is true", async () => {
  const { driver, dispatcher, id, marker } = await onShift();
  const deviceId = randomUUID();
  const report = (state, minutes) =>
    driver.post("/gps-batches", {
      shiftId: id,
      points: [],
      changes: [{ at: at(minutes), state, deviceId }],
    });
  await report("permission_off", 0);
  expect((await marker()).state).toBe("permission_off");

  await report("logging", 20);
  await report("permission_off", 0);
  expect((await marker()).state).toBe("logging");
  expect((await driver.get("/me/workset")).tracking.lastChange).toEqual({
    shiftId: id,
    deviceId,
    at: at(20),
    state: "logging",
  });
  expect((await dispatcher.get(`/shifts/${id}/gps-coverage`)).noGps).toEqual([
    { startAt: at(0), endAt: at(20), cause: "permission_off" },
  ]);
});

test("the driver's latest answer to the notice is the one that counts, and each is on record", async () => {
  const { admin, driver } = await staffedFirm(server);
  await acceptTrackingNotice(driver);
  server.clock.advance(MINUTE);
  await driver.post("/tracking-notice-answers", { version: 1, accepted: false, at: at(1) });
  expect((await driver.get("/me/workset")).tracking.notice).toMatchObject({ accepted: false });
  expect(await admin.list("/audit-entries?subjectKind=tracking notice")).toMatchObject([
    { action: "declined" },
    { action: "accepted" },
  ]);
});

test("a deactivated driver can still send what was logged before, and nothing later", async () => {
  const { admin, driver, id } = await onShift();
  await admin.patch(`/users/${driver.id}`, { active: false });
  server.clock.advance(HOUR);
  await expect(sendPoints(driver, id, [fixAt(600)])).resolves.toEqual({ received: 1 });
  await sendPoints(driver, id, [fixAt(4000), fixAt(1200)]);
  await acceptHeldWork(admin);
  expect((await trailOf(admin, id)).points).toHaveLength(2);
});
