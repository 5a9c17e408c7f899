import type { RefusedRecord } from "@tjd/core/contracts/audit";
import type { OwnWork } from "@tjd/core/contracts/workset";
import { JOB_STATUSES } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { addLicence } from "../compliance/testing";
import { deliverJob } from "../deliveries/testing";
import { overrideShift, startShift } from "../shifts/testing";
import type { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { jobFirm } from "./test-firm";
import { jobRequest, moveJob } from "./testing";

const NOW = Date.parse("2027-03-10T06:00:00+10:00");
const server = await serverForFile({ now: NOW });
beforeEach(() => server.clock.set(NOW));

const attempt = (person: Person, job: { id: string }, status: string, details = {}) =>
  person.send("POST", "/job-events", { jobId: job.id, status, ...details });

const STEPS = "scheduled>accepted accepted>at_pickup loaded>in_transit in_transit>at_drop";
const RETURNS = "scheduled>draft accepted>draft";
const CANCELS = JOB_STATUSES.slice(0, 7)
  .map((from) => `${from}>cancelled`)
  .join(" ");
const OFFICE = `${STEPS} ${RETURNS} at_pickup>draft ${CANCELS}`;

test.each([
  ["driver", `${STEPS} ${RETURNS}`],
  ["dispatcher", OFFICE],
  ["admin", OFFICE],
  ["compliance", ""],
] as const)(
  "of every pair of states, the API passes only the moves of the %s role",
  async (role, moves) => {
    const firm = await jobFirm(server);
    const passed = [];
    for (const from of JOB_STATUSES) {
      let job = await firm.jobAt(from);
      for (const to of JOB_STATUSES) {
        const { status } = await attempt(firm[role], job, to, { reason: "Why" });
        expect((await firm.read(job)).status).toBe(status === 200 ? to : from);
        if (status !== 200) continue;
        passed.push(`${from}>${to}`);
        job = await firm.jobAt(from);
      }
    }
    expect(passed.sort()).toEqual(moves.split(" ").filter(Boolean).sort());
  },
  60_000,
);

test("a refused step is answered with its reason and kept on record", async () => {
  const { driver, dispatcher, jobAt } = await jobFirm(server);
  const job = await jobAt("scheduled");
  expect(await attempt(driver, job, "in_transit")).toMatchObject({
    status: 409,
    body: { code: "load_not_approved", reason: "Load not approved" },
  });
  const kept = await dispatcher.list<RefusedRecord>(`/refused-records?jobId=${job.id}`);
  expect(kept).toMatchObject([{ kind: "job_event", request: { status: "in_transit" } }]);
});

test("a step keeps its own time and place, and is applied once however it is repeated", async () => {
  const { driver, jobAt, historyOf } = await jobFirm(server);
  const job = await jobAt("scheduled");
  const step = { id: randomUUID(), at: iso(NOW - HOUR), lat: -27.5, lng: 153 };
  const twins = await Promise.all([1, 2].map(() => attempt(driver, job, "accepted", step)));
  expect(twins.map(({ status }) => status)).toEqual([200, 200]);
  const rivals = await Promise.all(
    [1, 2].map(() => attempt(driver, job, "at_pickup", { lat: 0, lng: 0 })),
  );
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await historyOf(job)).toMatchObject([
    { status: "scheduled" },
    { ...step, status: "accepted", receivedAt: iso(NOW), outsideShift: false },
    { status: "at_pickup", lat: null, noPosition: true, outsideShift: true },
  ]);
});

test("a step is inside a shift whose start arrives later", async () => {
  const { driver, truck, jobAt, historyOf } = await jobFirm(server);
  const job = await jobAt("at_pickup");
  await startShift(driver, truck, { startAt: iso(NOW - HOUR) });
  expect((await historyOf(job)).at(-1)?.outsideShift).toBe(false);
});

test("a blocked shift or an expired licence stops a departure, whoever enters it", async () => {
  const { admin, driver, dispatcher, truck, jobAt } = await jobFirm(server);
  const job = await jobAt("loaded");
  const shift = await startShift(driver, truck, { failing: ["brakes"] });
  for (const person of [driver, dispatcher]) {
    expect((await attempt(person, job, "in_transit")).body.code).toBe("departure_shift_blocked");
  }
  await overrideShift(dispatcher, shift);
  await addLicence(admin, driver.id, "2027-03-10");
  server.clock.advance(DAY);
  expect((await attempt(driver, job, "in_transit")).body.code).toBe("departure_unlicensed");
  await moveJob(driver, job, "in_transit", { at: iso(NOW + HOUR) });
});

test("declining needs a reason, frees the job and alerts the office until it is reassigned", async () => {
  const { admin, driver, jobAt, read, alertsOn } = await jobFirm(server);
  const job = await jobAt("accepted");
  expect((await attempt(driver, job, "draft")).body.code).toBe("reason_required");
  await moveJob(driver, job, "draft", { reason: "Out of hours" });
  expect(await read(job)).toMatchObject({ status: "draft", driverId: null });
  expect(await alertsOn(job, "job_declined")).toMatchObject([
    { message: "Dana Driver declined Job 1 (Harbour Hardware): Out of hours", resolution: null },
  ]);
  await admin.patch(`/jobs/${job.id}`, { driverId: (await addPerson(admin, "driver")).id });
  expect((await alertsOn(job, "job_declined"))[0]?.resolution).toBe("Assignment changed");
  expect((await attempt(driver, job, "accepted")).body.code).toBe("job_reassigned");
  expect((await attempt(await addPerson(admin, "driver"), job, "accepted")).status).toBe(404);
});

test("the office enters and undoes steps under its own name, and undoing a load voids it", async () => {
  const { dispatcher, jobAt, read, historyOf } = await jobFirm(server);
  const job = await jobAt("loaded");
  await moveJob(dispatcher, job, "in_transit");
  await moveJob(dispatcher, job, "loaded", { undo: true, reason: "Wrong job" });
  expect((await historyOf(job)).slice(-2)).toMatchObject([
    { kind: "step", enteredByOffice: true, byName: "Des Dispatcher" },
    { kind: "undone", enteredByOffice: true, reason: "Wrong job" },
  ]);
  await moveJob(dispatcher, job, "at_pickup", { undo: true, reason: "Not loaded yet" });
  expect(await read(job)).toMatchObject({ status: "at_pickup", loadApproval: "none" });
});

test("a job is not on the driver's phone until that device reports the latest version", async () => {
  const { dispatcher, driver, jobAt, read } = await jobFirm(server);
  const job = await jobAt("scheduled");
  const pull = async () => (await driver.get<OwnWork>("/me/workset")).jobs;
  const report = async (jobs: object[]) => {
    await driver.post("/job-sightings", { jobs });
    return (await read(job)).onDriverPhone;
  };
  const held = await pull();
  expect((await read(job)).onDriverPhone).toBe(false);
  expect(await report(held)).toBe(true);
  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  expect(await report(held)).toBe(false);
  server.clock.advance(5 * DAY);
  expect(await pull()).toMatchObject([{ status: "cancelled" }]);
  expect(await report(await pull())).toBe(true);
  expect(await pull()).toEqual([]);
});

test("the pull holds a week of jobs, and changes with each step", async () => {
  const { driver, jobAt } = await jobFirm(server);
  const job = await jobAt("scheduled", jobRequest(NOW + 7 * DAY));
  await jobAt("scheduled", jobRequest(NOW + 8 * DAY));
  const first = await driver.send<OwnWork>("GET", "/me/workset");
  expect(first.body.jobs).toMatchObject([{ id: job.id }]);
  const pullAgain = () =>
    driver.send("GET", "/me/workset", undefined, { "if-none-match": String(first.headers.etag) });
  expect((await pullAgain()).status).toBe(304);
  await moveJob(driver, job, "accepted");
  expect((await pullAgain()).status).toBe(200);
});

test("a late job alerts once with the last contact, and an on-time proof clears it", async () => {
  const { driver, jobAt, alertsOn } = await jobFirm(server);
  const [onTime, late, done] = [
    await jobAt("at_drop"),
    await jobAt("at_drop"),
    await jobAt("delivered"),
  ];
  server.clock.advance(8 * HOUR + MINUTE);
  await Promise.all([server.sweep(), server.sweep()]);
  await server.sweep();
  expect(await alertsOn(done, "job_late")).toEqual([]);
  expect((await alertsOn(onTime, "job_late")).map(({ message }) => message)).toEqual([
    "Job 1 (Harbour Hardware) was not delivered by Wed 10 Mar, 14:00 AEST. Dana Driver was last heard from Wed 10 Mar, 06:00 AEST.",
  ]);
  await deliverJob(driver, onTime, { at: iso(NOW + 8 * HOUR) });
  await deliverJob(driver, late);
  expect(await alertsOn(onTime, "job_late")).toMatchObject([{ resolution: "Was on time" }]);
  expect(await alertsOn(late, "job_late")).toMatchObject([{ resolution: null }]);
});

test("deactivating a driver flags their unfinished jobs", async () => {
  const { admin, driver, jobAt, alertsOn } = await jobFirm(server);
  const [open, done] = [await jobAt("accepted"), await jobAt("delivered")];
  await admin.patch(`/users/${driver.id}`, { active: false });
  expect(await alertsOn(open, "job_driver_inactive")).toHaveLength(1);
  expect(await alertsOn(done, "job_driver_inactive")).toEqual([]);
});
