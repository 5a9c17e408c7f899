import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { storyOf } from "../alerts/testing";
import { sendPoints, trailOf } from "../gps/testing";
import { jobFirm } from "../jobs/test-firm";
import { fileForm, makePhoto, uploadPhoto } from "../media/testing";
import { firmWithTruck, reportDefect, shiftRequest, startShift } from "../shifts/testing";
import { PASSWORD, Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { acceptHeldWork } from "./testing";

const server = await serverForFile({ now: "2027-03-10T06:00:00+10:00" });
const ago = (ms) => iso(server.now() - ms);
const deactivate = ({ admin, driver }) => admin.patch(`/users/${driver.id}`, { active: false });
const waiting = (admin) => admin.list("/held-records?waiting=true");
const decide = (admin, records, decision, reason?) =>
  admin.post("/held-record-decisions", { ids: records.map(({ id }) => id), decision, reason });
const longDay = () => ({ kind: "work", startAt: ago(20 * HOUR), endAt: ago(2 * HOUR) });
const hoursOf = ({ admin, driver }) => admin.list(`/work-rest-entries?driverId=${driver.id}`);

test("back-dated hours from a fresh sign-in count only once the office accepts them", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver } = firm;
  await deactivate(firm);
  const login = { email: driver.user.email, password: PASSWORD, onlyToUpload: true };
  const afresh = new Person(server, await server.anonymous.post("/auth/login", login));
  expect(await afresh.send("POST", "/work-rest-entries", longDay())).toMatchObject({
    status: 202,
    body: { code: "held_for_office" },
  });
  expect(await hoursOf(firm)).toEqual([]);
  expect(await storyOf(admin, "fatigue_breach")).toEqual([]);
  expect(await storyOf(admin, "work_held")).toEqual([[expect.stringContaining("1 record"), null]]);

  const held = await waiting(admin);
  await Promise.all([decide(admin, held, "accepted"), decide(admin, held, "accepted")]);
  expect(await hoursOf(firm)).toMatchObject([longDay()]);
  expect(await storyOf(admin, "fatigue_breach")).not.toEqual([]);
  expect(await storyOf(admin, "work_held")).toEqual([[expect.any(String), "All decided"]]);
  expect(await admin.list("/held-records?waiting=false")).toMatchObject([
    { decision: { outcome: "accepted", byName: "Ada Admin" } },
  ]);
  expect((await admin.list(`/audit-entries?subjectId=${driver.id}`))[0]).toMatchObject({
    action: "held work accepted",
    userId: admin.id,
  });
});

test("work that is set aside needs a reason, never counts, and is kept as not applied", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver } = firm;
  await deactivate(firm);
  await driver.post("/work-rest-entries", longDay());
  const held = await waiting(admin);
  server.clock.advance(HOUR);
  await expect(decide(admin, held, "set_aside")).rejects.toThrow("reason_required");
  await decide(admin, held, "set_aside", "Not rostered");
  await expect(decide(admin, held, "accepted")).rejects.toThrow("held_record_decided");
  expect(await hoursOf(firm)).toEqual([]);
  expect(await admin.list("/refused-records")).toMatchObject([
    { reason: expect.stringContaining("Not rostered"), receivedAt: held[0].receivedAt },
  ]);
});

test("a repeat is held once, and one of a record that had applied is not held", async () => {
  const firm = await firmWithTruck(server);
  const send = (key) =>
    firm.driver.send("POST", "/work-rest-entries", longDay(), { "idempotency-key": key });
  await send("before");
  await deactivate(firm);
  const replies = [await send("before"), await send("after"), await send("after")];
  expect(replies.map(({ status }) => status)).toEqual([200, 202, 202]);
  expect(await waiting(firm.admin)).toHaveLength(1);
});

test("a decision covers only what it names, and more work brings an acknowledged alert back", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver } = firm;
  const open = () => admin.list("/alerts?open=true&kind=work_held");
  await deactivate(firm);
  await driver.post("/work-rest-entries", longDay());
  const seen = await waiting(admin);
  await admin.patch(`/alerts/${(await open())[0].id}`, {});
  await driver.post("/work-rest-entries", { kind: "rest", startAt: ago(HOUR) });
  expect(await open()).toMatchObject([{ message: expect.stringContaining("2 records") }]);
  await decide(admin, seen, "accepted");
  expect(await waiting(admin)).toMatchObject([{ request: { kind: "rest" } }]);
  expect(await open()).toHaveLength(1);
});

test("a shift's records apply in the order sent, and none before an earlier one is decided", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver, truck } = firm;
  const start = await shiftRequest(driver, truck, { id: randomUUID() });
  server.clock.advance(4 * HOUR);
  await deactivate(firm);
  await driver.post("/shifts", start);
  await driver.patch(`/shifts/${start.id}`, { endAt: ago(HOUR) });
  expect(await admin.list("/shifts")).toEqual([]);

  const [first, last] = await waiting(admin);
  await expect(decide(admin, [last], "accepted")).rejects.toThrow("earlier_record_held");
  await decide(admin, [last, first], "accepted");
  expect(await admin.list("/shifts")).toMatchObject([
    { driverId: driver.id, status: "closed", startAt: start.startAt, endAt: ago(HOUR) },
  ]);
});

test("an accepted record meets the usual rules, and one that they refuse is kept once", async () => {
  const firm = await jobFirm(server);
  const { admin, driver, jobAt, read } = firm;
  const [cancelled, live] = [await jobAt("accepted"), await jobAt("at_drop")];
  server.clock.advance(HOUR);
  await deactivate(firm);
  const at = ago(MINUTE);
  await driver.post("/job-events", { jobId: cancelled.id, status: "at_pickup", at });
  await driver.patch(`/shifts/${randomUUID()}`, { endAt: at });
  await driver.post("/proofs-of-delivery", { jobId: live.id, receiverName: "Bill", at });
  await admin.patch(`/jobs/${cancelled.id}`, { status: "cancelled", reason: "Not needed" });
  expect((await read(live)).status).toBe("at_drop");

  const outcomes = (await acceptHeldWork(admin)).map(({ outcome }) => outcome);
  expect(outcomes).toEqual(["refused", "refused", "accepted"]);
  expect((await read(live)).status).toBe("delivered");
  expect(await admin.list("/refused-records")).toHaveLength(2);
});

test("a held record's photos open for the office, and follow it once it is accepted", async () => {
  const firm = await firmWithTruck(server);
  const { admin, dispatcher, driver, truck } = firm;
  await deactivate(firm);
  const report = (key) => reportDefect(driver, truck, { openedAt: ago(HOUR), photoKeys: [key] });
  await expect(report(randomUUID())).rejects.toThrow("unknown_file");
  const key = await uploadPhoto(driver);
  await report(key);
  const opens = async (person) => (await person.send("GET", `/media/${key}`)).status;
  const stranger = (await firmWithTruck(server)).admin;
  expect([await opens(admin), await opens(dispatcher), await opens(stranger)]).toEqual([
    200, 404, 404,
  ]);
  expect(await waiting(stranger)).toEqual([]);
  await acceptHeldWork(admin);
  expect(await admin.list("/defects")).toMatchObject([{ photoKeys: [key] }]);
  expect(await opens(dispatcher)).toBe(200);
});

test("GPS points join the trail once accepted, and none from after the deactivation is stored", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver, truck } = firm;
  const shift = await startShift(driver, truck);
  server.clock.advance(HOUR);
  await deactivate(firm);
  server.clock.advance(HOUR);
  const [before, after] = [90, 30].map((minutes) => ({
    at: server.now() - minutes * MINUTE,
    lat: -27,
    lng: 153,
  }));
  await sendPoints(driver, shift.id, [before, after]);
  await sendPoints(driver, shift.id, [after]);
  expect((await trailOf(admin, shift.id)).points).toEqual([]);
  expect(await waiting(admin)).toMatchObject([{ kind: "gps_points", request: { points: 1 } }]);
  await acceptHeldWork(admin);
  expect((await trailOf(admin, shift.id)).points).toHaveLength(1);
});

test("a driver is not reactivated while their hours may be short of held work", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver } = firm;
  const reactivate = () => admin.patch(`/users/${driver.id}`, { active: true });
  await deactivate(firm);
  await driver.post("/work-rest-entries", longDay());
  await expect(reactivate()).rejects.toThrow("work_still_held");
  await acceptHeldWork(admin);
  expect(await reactivate()).toMatchObject({ active: true });
});

test("a deactivated driver cannot put a new file into a record that has applied", async () => {
  const firm = await firmWithTruck(server);
  const { driver, truck } = firm;
  const { key } = await driver.post("/missing-media", { key: randomUUID() });
  await reportDefect(driver, truck, { photoKeys: [key] });
  await deactivate(firm);
  await expect(
    driver.post("/media", fileForm(await makePhoto()), { "idempotency-key": key }),
  ).rejects.toThrow("account_deactivated");
});

test("a record that reuses an id is refused on acceptance, and holds up no other", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver } = firm;
  const rest = { kind: "rest", startAt: ago(HOUR) };
  const { id } = await driver.post("/work-rest-entries", rest);
  await deactivate(firm);
  await driver.post("/work-rest-entries", { ...longDay(), id });
  await driver.post("/work-rest-entries", rest);
  expect(await acceptHeldWork(admin)).toMatchObject([
    { outcome: "refused" },
    { outcome: "accepted" },
  ]);
  expect(await admin.list("/refused-records")).toMatchObject([{ code: "id_taken" }]);
});

test("work done before the phone heard of the deactivation is held too, with its photos", async () => {
  const firm = await jobFirm(server);
  const { admin, driver, jobAt, read } = firm;
  const job = await jobAt("at_drop");
  await deactivate(firm);
  server.clock.advance(HOUR);
  const at = ago(MINUTE);
  const photoKeys = [await uploadPhoto(driver, { facts: { takenAt: at } })];
  const proof = { jobId: job.id, receiverName: "Bill", photoKeys };
  await expect(driver.post("/proofs-of-delivery", proof)).rejects.toThrow("account_deactivated");
  await driver.post("/proofs-of-delivery", { ...proof, at });
  expect(await waiting(admin)).toMatchObject([{ at, fileKeys: photoKeys, afterAccessEnded: true }]);
  expect((await read(job)).status).toBe("at_drop");
  await acceptHeldWork(admin);
  expect((await read(job)).status).toBe("delivered");
});

test("a shift begun after the deactivation never ends before its start, and takes its own end", async () => {
  const firm = await firmWithTruck(server);
  const { admin, driver, truck } = firm;
  const start = await shiftRequest(driver, truck, { id: randomUUID(), startAt: ago(-HOUR) });
  await deactivate(firm);
  server.clock.advance(4 * HOUR);
  await driver.post("/shifts", start);
  await acceptHeldWork(admin);
  expect(await admin.list("/shifts")).toMatchObject([{ status: "closed", endAt: start.startAt }]);
  await driver.patch(`/shifts/${start.id}`, { endAt: ago(HOUR) });
  await acceptHeldWork(admin);
  expect(await admin.list("/shifts")).toMatchObject([{ endAt: ago(HOUR) }]);
});

test("a held report or check that finds a truck unsafe is urgent until it is decided", async () => {
  const firm = await firmWithTruck(server);
  const { admin, dispatcher, driver, truck } = firm;
  const failed = await shiftRequest(driver, truck, { failing: ["brakes"] });
  const passed = await shiftRequest(driver, truck);
  const foreign = (await firmWithTruck(server)).truck;
  await deactivate(firm);
  const openedAt = ago(HOUR);
  await reportDefect(driver, truck, { openedAt });
  await driver.post("/shifts", failed);
  await driver.post("/shifts", passed);
  await reportDefect(driver, truck, { openedAt, critical: false });
  await reportDefect(driver, foreign, { openedAt });
  const urgent = async () =>
    (await dispatcher.list("/alerts?open=true&kind=critical_fail")).map(({ message }) => message);
  expect((await urgent()).sort()).toEqual([
    expect.stringMatching(`Air leak.*${truck.rego}.*not grounded`),
    expect.stringMatching(`rakes.*${truck.rego}.*not grounded`),
  ]);

  const [report, check] = await waiting(admin);
  await decide(admin, [check], "set_aside", "Never drove it");
  await decide(admin, [report], "accepted");
  expect(await urgent()).toEqual([expect.stringContaining(`${truck.rego} unsafe to drive`)]);
});
