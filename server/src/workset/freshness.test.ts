import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { sendPoints } from "../gps/testing";
import { addInduction } from "../inductions/testing";
import { moveJob, scheduleJob } from "../jobs/testing";
import { firmWithTruck, startShift } from "../shifts/testing";
import type { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";

const server = await serverForFile({ now: "2027-03-10T12:00:00+10:00" });

/** The pull's status, for a device that last pulled just before the change. */
async function pullAfter(person: Person, path: string, change: () => Promise<unknown>) {
  const { headers } = await person.send("GET", path);
  await change();
  return (await person.send("GET", path, undefined, { "if-none-match": headers.etag! })).status;
}

const PULLS = ["/me/workset", "/me/firm"];

test.each(PULLS)("%s follows the records, whoever changes or restores them", async (path) => {
  const { admin, driver, truck } = await firmWithTruck(server);
  await scheduleJob(admin, driver, truck);
  async function etagWithRego(rego: string) {
    await server.db.updateTable("vehicles").set({ rego }).where("id", "=", truck.id).execute();
    return (await driver.send("GET", path)).headers.etag;
  }
  const first = await etagWithRego("OLD123");
  expect(await etagWithRego("NEW123")).not.toBe(first);
  expect(await etagWithRego("OLD123")).toBe(first);
});

test.each(PULLS)("%s is not sent again to a driver who only drives on", async (path) => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const shift = await startShift(driver, truck);
  await moveJob(driver, await scheduleJob(admin, driver, truck), "accepted");
  await addInduction(admin);
  async function driveOn() {
    server.clock.advance(MINUTE);
    await sendPoints(driver, shift.id, [{ at: server.now(), lat: -30, lng: 150, speedKmh: 96 }]);
    await server.sweep();
  }
  await driveOn();
  expect(await pullAfter(driver, path, driveOn)).toBe(304);
});

test("a driver's pull changes with their truck's rego and its dangerous goods licence", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  await scheduleJob(admin, driver, truck, { dangerousGoods: true });
  const addToRegister = (kind: string) => () =>
    admin.post("/compliance-items", {
      subjectType: "vehicle",
      subjectId: truck.id,
      kind,
      expiresAt: "2030-01-01",
    });
  const newRego = () => admin.patch(`/vehicles/${truck.id}`, { rego: "NEW123" });

  expect(await pullAfter(driver, "/me/workset", addToRegister("insurance"))).toBe(304);
  expect(await pullAfter(driver, "/me/workset", addToRegister("dangerous_goods"))).toBe(200);
  expect(await pullAfter(driver, "/me/workset", newRego)).toBe(200);
});

test("a driver's pull changes as their breach worsens", async () => {
  const { driver, truck } = await firmWithTruck(server);
  await startShift(driver, truck, { startAt: iso(server.now() - 7.6 * HOUR) });
  const workOn = () => {
    server.clock.advance(5 * MINUTE);
    return server.sweep();
  };
  await workOn();
  expect(await pullAfter(driver, "/me/workset", workOn)).toBe(200);
});

test("someone who becomes a driver gets the firm's inductions", async () => {
  const { admin, dispatcher } = await firmWithTruck(server);
  await addInduction(admin);
  const promote = () => admin.patch(`/users/${dispatcher.id}`, { extraRoles: ["driver"] });
  expect(await pullAfter(dispatcher, "/me/firm", promote)).toBe(200);
});

test("drivers who pull together share the firm's changes, but not each other's inductions", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const other = await addPerson(admin, "driver");
  await addInduction(admin, { driverIds: [driver.id] });
  expect((await driver.get("/me/firm")).inductions).toHaveLength(1);
  expect((await other.get("/me/firm")).inductions).toEqual([]);
  await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW123" });
  expect((await other.get("/me/firm")).vehicles).toMatchObject([{ rego: "NEW123" }]);
});
