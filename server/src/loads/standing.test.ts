import { iso } from "@tjd/core/time/iso";
import { DAY, MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { signUpFirm } from "../accounts/testing";
import { moveJob } from "../jobs/testing";
import { readBack } from "../read-back/testing";
import { pdfText } from "../reports/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { approveLoad, checkLoad, firmAtPickup, jobAtPickup, loadJob } from "./testing";

const server = await serverForFile();

const atPickup = () => firmAtPickup(server, { weightKg: 3_000 });
const depart = ({ driver, job }) => moveJob(driver, job, "in_transit", { jobVersion: job.version });

async function reweigh({ admin, job }) {
  server.clock.advance(MINUTE);
  const changed = await admin.patch(`/jobs/${job.id}`, { weightKg: 3_050 });
  server.clock.advance(MINUTE);
  return changed;
}

async function enterCode({ dispatcher, driver, job }, { id }) {
  const proof = await readBack(dispatcher, driver, "load", id);
  return driver.post("/load-code-approvals", { jobId: job.id, checkId: id, proof });
}

async function expectItStands({ admin, job }, changes = ["weight"]) {
  const history = await admin.get(`/jobs/${job.id}/load-history`);
  const [check] = history.checks;
  expect(history.job).toMatchObject({ status: "in_transit", loadApproval: "approved" });
  expect(check).toMatchObject({ state: "approved", bookedKg: 3_000, weightKg: 3_000 });
  expect(check.decisions.at(-1)).toMatchObject({ changes });
  expect(await admin.list("/load-queue?list=review")).toMatchObject([{ id: check.id }]);
  const report = await admin.post("/reports/run", {
    entity: "loadChecks",
    fields: ["hasFailures"],
  });
  expect(report.items).toMatchObject([{ hasFailures: false }]);
  const { bytes } = await admin.send("GET", `/jobs/${job.id}/evidence`);
  expect(pdfText(bytes)).toContain("Failed items None");

  const open = () => admin.list("/alerts?open=true&kind=load_upheld");
  expect(await open()).toMatchObject([{ message: expect.stringContaining("approval stands") }]);
  await admin.post("/load-photo-reviews", { jobId: job.id, checkId: check.id });
  expect(await open()).toEqual([]);
}

const OFFLINE_APPROVALS = {
  async "a code"(dock, check) {
    await enterCode(dock, await check());
  },
  async "a pre-authorisation"({ dispatcher, job }, check) {
    const { id } = await dispatcher.post("/load-authorities", { jobId: job.id });
    await check({ route: "preauthorised", authorityId: id });
  },
  async "auto-approval"({ admin }, check) {
    await admin.patch("/organisation", { loadAutoApprove: true });
    await check({ route: "auto" });
  },
};

test.each(Object.entries(OFFLINE_APPROVALS))(
  "%s stands, and goes to review, when the weight changed while the driver was offline",
  async (_route, approve) => {
    const dock = await atPickup();
    const { driver, job } = dock;
    await reweigh(dock);
    await approve(dock, (approval) =>
      checkLoad(driver, job, { jobVersion: job.version, approval }),
    );
    await depart(dock);
    await expectItStands(dock);
  },
);

test.each([false, true])(
  "a code stands on a check that was sent and then voided unheard (approved first: %s)",
  async (isApproved) => {
    const dock = await atPickup();
    const check = await checkLoad(dock.driver, dock.job);
    if (isApproved) await approveLoad(dock.dispatcher, dock.job);
    await reweigh(dock);
    await enterCode(dock, check);
    await depart(dock);
    await expectItStands(dock);
  },
);

test.each(["before", "after"])(
  "an offline self-approval stands, its check sent %s the change",
  async (when) => {
    const admin = await signUpFirm(server, { drives: true });
    const people = { admin, driver: admin, dispatcher: admin };
    const job = await jobAtPickup(people, await addVehicle(admin), { weightKg: 3_000 });
    const dock = { ...people, job };
    if (when === "after") await reweigh(dock);
    const { id: checkId } = await checkLoad(admin, job, { jobVersion: job.version });
    if (when === "before") await reweigh(dock);
    await admin.post("/load-decisions", {
      jobId: job.id,
      checkId,
      approved: true,
      at: iso(server.now()),
    });
    await depart(dock);
    await expectItStands(dock);
  },
);

test("a departure on an approval that was voided unheard stands, and the evidence says so", async () => {
  const dock = await atPickup();
  await loadJob(dock.driver, dock.dispatcher, dock.job);
  expect(await reweigh(dock)).toMatchObject({ status: "at_pickup" });
  await depart(dock);
  await expectItStands(dock);
  const { bytes } = await dock.admin.send("GET", `/jobs/${dock.job.id}/evidence`);
  expect(pdfText(bytes).replace(/\s+/g, " ")).toMatch(/Voided.*Upheld.*had not heard: Weight/);
});

test("so does one after the office undid the loading", async () => {
  const dock = await atPickup();
  await loadJob(dock.driver, dock.dispatcher, dock.job);
  await moveJob(dock.admin, dock.job, "at_pickup", { undo: true, reason: "Wrong job" });
  server.clock.advance(MINUTE);
  await depart(dock);
  await expectItStands(dock, ["step_undone"]);
});

test("a driver who had heard of the change, or must have by now, needs a new check", async () => {
  const dock = await atPickup();
  await loadJob(dock.driver, dock.dispatcher, dock.job);
  const job = await reweigh(dock);
  await expect(depart({ ...dock, job })).rejects.toThrow("load_not_approved");
  const late = { jobVersion: dock.job.version, at: iso(server.now() + 15 * DAY) };
  await expect(moveJob(dock.driver, job, "in_transit", late)).rejects.toThrow("load_not_approved");
});

test("an old version lets nobody leave on a check that was never approved", async () => {
  const dock = await atPickup();
  const check = await checkLoad(dock.driver, dock.job, { failing: ["restraint"] });
  await reweigh(dock);
  await expect(enterCode(dock, check)).rejects.toThrow("load_code_misses_failure");
  await expect(depart(dock)).rejects.toThrow("load_not_approved");
});

test("a check keeps the rego that its truck had when it was made", async () => {
  const { admin, driver, job, vehicle } = await atPickup();
  const submittedAt = iso(server.now());
  server.clock.advance(MINUTE);
  await admin.patch(`/vehicles/${vehicle.id}`, { rego: "NEW001" });
  expect((await checkLoad(driver, job, { submittedAt })).regos).toEqual([vehicle.rego]);
});

test("a check that no device approved waits for a person, under the booking that its driver had", async () => {
  const dock = await atPickup();
  const { admin, driver, job } = dock;
  const { customer, loadDesc } = job;
  await admin.patch("/organisation", { loadAutoApprove: true });
  await admin.patch(`/jobs/${job.id}`, { customer: "Other Mills", loadDesc: "Loose steel" });
  await reweigh(dock);
  await checkLoad(driver, job, { jobVersion: job.version });

  const { checks } = await admin.get(`/jobs/${job.id}/load-history`);
  expect(checks[0].booking).toEqual({ customer, loadDesc, pickupAddress: job.pickup.address });
  expect(await admin.list("/load-queue")).toMatchObject([{ customer, state: "waiting" }]);
  const report = await admin.post("/reports/run", { entity: "loadChecks", fields: ["customer"] });
  expect(JSON.stringify(report)).toContain(customer);
  const { bytes } = await admin.send("GET", `/jobs/${job.id}/evidence`);
  expect(pdfText(bytes).replace(/\s+/g, " ")).toContain(`Booked as ${loadDesc} ${customer}`);
});

test("an approval that its driver voided, by taking another truck, is not restored", async () => {
  const dock = await atPickup();
  const { admin, dispatcher, driver, job } = dock;
  await loadJob(driver, dispatcher, job);
  await admin.patch(`/jobs/${job.id}`, { instructions: "Gate 4" });
  server.clock.advance(MINUTE);
  await startShift(driver, await addVehicle(admin));
  await expect(depart(dock)).rejects.toThrow("load_not_approved");
});

test("a code for a check that was never applied is kept for the office", async () => {
  const { dispatcher, driver, job } = await atPickup();
  const checkId = crypto.randomUUID();
  const proof = await readBack(dispatcher, driver, "load", checkId);
  const answer = await driver.send("POST", "/load-code-approvals", {
    jobId: job.id,
    checkId,
    proof,
  });
  expect(answer).toMatchObject({ status: 409, body: { code: "load_not_waiting", kept: true } });
});
