import { LIMITS } from "@tjd/core/limits";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { insertRows } from "./backup/queries";
import { proofRequest } from "./deliveries/testing";
import { someQuestions } from "./inductions/testing";
import { jobFirm } from "./jobs/test-firm";
import { jobRequest } from "./jobs/testing";
import { fileForm } from "./media/testing";
import { shiftRequest } from "./shifts/testing";
import { serverForFile } from "./testing/server-for-file";

const server = await serverForFile();
const firm = await jobFirm(server);
const { admin, driver } = firm;
const job = await firm.jobAt("at_drop");

const many = (count, make) => Array.from({ length: count }, (_, place) => make(place));
const ids = (count) => many(count, () => randomUUID());
const induction = (details) => ({ title: "Long", validMonths: 12, ...details });
const licence = {
  subjectType: "user",
  subjectId: driver.id,
  kind: "licence",
  expiresAt: "2099-01-01",
};
const signUp = (password) => ({ code: "ABCDEFGHJK", password });

test.each([
  ["1000 points", driver, "/gps-batches", { shiftId: job.id, points: many(1_001, () => ({})) }],
  ["10 MB", driver, "/media", fileForm(Buffer.alloc(LIMITS.fileBytes + 1))],
  [
    "30 photos",
    driver,
    "/proofs-of-delivery",
    proofRequest(job, server.now(), { photoKeys: ids(31) }),
  ],
  [
    "photoKeys.* <=30",
    driver,
    "/checklist-responses",
    { jobId: job.id, answers: [], photoKeys: ids(31) },
  ],
  ["fileKeys.* <=20", admin, "/compliance-items", { ...licence, fileKeys: ids(21) }],
  [
    "200 items",
    admin,
    "/checklist-templates",
    { kind: "load", items: many(201, () => ({ text: "Check" })) },
  ],
  ["pages.* <=100", admin, "/inductions", induction({ pages: many(101, String) })],
  ["questions.* <=100", admin, "/inductions", induction({ questions: someQuestions(101) })],
  ["slots.* <=20", admin, "/inductions", induction({ slots: many(21, () => ({ name: "Scan" })) })],
  ["200 characters", admin, "/jobs", jobRequest(server.now(), { customer: "x".repeat(201) })],
  [
    "5,000 characters",
    admin,
    "/jobs",
    jobRequest(server.now(), { instructions: "x".repeat(5_001) }),
  ],
  ["Use 10 to", admin, "/auth/accept-invite", signUp("x".repeat(9))],
  ["to 128 characters", admin, "/auth/accept-invite", signUp("x".repeat(129))],
])("a request past a limit is told so: %s", async (limit, person, path, body) => {
  expect((await person.send("POST", path, body)).body.reason).toMatch(new RegExp(limit));
});

/** Stores copies of a row, which is far quicker than making each through the API. */
async function copyRow(table, id, count, change) {
  const row = await server.db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();
  const rows = many(count, (place) => ({ ...row, id: randomUUID(), ...change(place) }));
  while (rows.length > 0) await insertRows(server.db, table, rows.splice(0, 200));
}

async function expectRoomForOne(person, path, makeBody, limit) {
  await person.post(path, makeBody(1));
  expect((await person.send("POST", path, makeBody(2))).body).toMatchObject({
    code: "limit_reached",
    reason: expect.stringContaining(limit),
  });
}

test("a firm holds 1,000 people and 2,000 vehicles", async () => {
  const { admin, driver, truck } = await jobFirm(server);
  await copyRow("users", driver.id, LIMITS.users - 5, () => ({
    email: `${randomUUID()}@example.com`,
  }));
  const person = (nth) => ({ name: "New", email: `${nth}-${driver.user.email}`, role: "driver" });
  await expectRoomForOne(admin, "/users", person, "1,000 active people");

  await copyRow("vehicles", truck.id, LIMITS.vehicles - 2, (place) => ({ rego: `T${place}` }));
  const vehicle = (nth) => ({ rego: `NEW${nth}`, type: "rigid", odometerKm: 1 });
  await expectRoomForOne(admin, "/vehicles", vehicle, "2,000 vehicles");
});

test("a day holds 100 jobs for a driver and 2,000 for a firm", async () => {
  const { admin, driver, truck, jobAt } = await jobFirm(server);
  const [draft, scheduled] = [await jobAt("draft"), await jobAt("scheduled")];
  const numberFrom = (first) => (place) => ({ number: first + place });
  await copyRow("jobs", scheduled.id, LIMITS.jobsPerDriverPerDay - 2, numberFrom(1_000));
  const crewed = () => jobRequest(server.now(), { driverId: driver.id, vehicleId: truck.id });
  await expectRoomForOne(admin, "/jobs", crewed, "100 jobs per driver a day");

  const room = LIMITS.jobsPerDay - LIMITS.jobsPerDriverPerDay - 2;
  await copyRow("jobs", draft.id, room, numberFrom(2_000));
  await expectRoomForOne(admin, "/jobs", () => jobRequest(server.now()), "2,000 jobs a day");
});

test("a shift is evidence, so the 301st is stored all the same", async () => {
  const { admin, driver, truck } = await jobFirm(server);
  const { id } = await driver.post("/shifts", await shiftRequest(driver, truck));
  const others = ids(LIMITS.openShifts);
  await copyRow("users", driver.id, others.length, (place) => ({
    id: others[place],
    email: `${others[place]}@example.com`,
  }));
  await copyRow("shifts", id, others.length, (place) => ({ driverId: others[place] }));
  await driver.patch(`/shifts/${id}`, { endAt: new Date(server.now()).toISOString() });
  server.clock.advance(1_000);
  await driver.post("/shifts", await shiftRequest(driver, truck));
  expect(await admin.list("/live-positions")).toHaveLength(LIMITS.openShifts + 1);
});
