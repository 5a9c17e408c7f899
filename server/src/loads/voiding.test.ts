import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { answerChecklist } from "../checklists/testing";
import { moveJob } from "../jobs/testing";
import { endShift, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import { checkLoad, firmAtPickup, loadJob } from "./testing";

const server = await serverForFile();

const BACK_AT_PICKUP = { status: "at_pickup", loadApproval: "none" };
const jobOf = ({ admin, job }) => admin.get(`/jobs/${job.id}`);
const lastDecision = async ({ admin, job }) =>
  (await admin.list(`/load-decisions?jobId=${job.id}`)).at(-1);

test.each([
  ["vehicle", async ({ admin }) => ({ vehicleId: (await addVehicle(admin)).id })],
  ["trailers", async ({ admin }) => ({ trailerIds: [(await addTrailer(admin)).id] })],
  ["weight", () => ({ weightKg: 4_201 })],
  ["dangerous_goods", () => ({ dangerousGoods: true })],
])("changing the %s before departure returns the job to the pickup", async (change, editOf) => {
  const dock = await firmAtPickup(server);
  const { driver, dispatcher, job } = dock;
  await loadJob(driver, dispatcher, job);
  expect(await dispatcher.patch(`/jobs/${job.id}`, await editOf(dock))).toMatchObject(
    BACK_AT_PICKUP,
  );
  expect(await lastDecision(dock)).toMatchObject({
    outcome: "voided",
    changes: [change],
    byName: "Des Dispatcher",
  });
  expect((await driver.get("/me/workset")).alerts.map(({ kind }) => kind)).toContain(
    "load_recheck",
  );
  expect(
    (await driver.send("POST", "/job-events", { jobId: job.id, status: "in_transit" })).body.reason,
  ).toBe("Load not approved");
});

test("other edits leave the approval standing", async () => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  await loadJob(driver, dispatcher, job);
  const edit = { instructions: "Gate 4", weightKg: job.weightKg, vehicleId: job.vehicleId };
  expect(await dispatcher.patch(`/jobs/${job.id}`, edit)).toMatchObject({
    status: "loaded",
    loadApproval: "approved",
  });
});

test("a change voids a check that is still waiting", async () => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  await checkLoad(driver, job);
  await dispatcher.patch(`/jobs/${job.id}`, { weightKg: 9_000 });
  expect(await dispatcher.list("/load-queue")).toEqual([]);
  expect(
    (await dispatcher.send("POST", "/load-decisions", { jobId: job.id, approved: true })).body.code,
  ).toBe("load_already_decided");
});

test("after departure, a change flags the job until a fresh check is approved", async () => {
  const dock = await firmAtPickup(server);
  const { driver, dispatcher, job } = dock;
  const recheck = async () =>
    (await dispatcher.list("/alerts")).find(({ kind }) => kind === "load_recheck");
  await loadJob(driver, dispatcher, job);
  await moveJob(driver, job, "in_transit");
  expect(await dispatcher.patch(`/jobs/${job.id}`, { weightKg: 5_000 })).toMatchObject({
    status: "in_transit",
    loadApproval: "none",
  });
  expect(await recheck()).toMatchObject({ resolution: null });

  await loadJob(driver, dispatcher, job);
  expect(await jobOf(dock)).toMatchObject({ status: "in_transit", loadApproval: "approved" });
  expect(await recheck()).toMatchObject({ resolution: "A fresh check was approved" });
});

test("a trailer swap, or a shift on another truck, voids the approval; the same truck keeps it", async () => {
  const dock = await firmAtPickup(server);
  const { admin, driver, dispatcher, job, vehicle } = dock;
  const nextShift = async (previous, truck) => {
    server.clock.advance(MINUTE);
    await endShift(driver, previous);
    server.clock.advance(MINUTE);
    return startShift(driver, truck);
  };
  const first = await startShift(driver, vehicle);
  await loadJob(driver, dispatcher, job);
  const second = await nextShift(first, vehicle);
  expect((await jobOf(dock)).status).toBe("loaded");

  const trailerIds = [(await addTrailer(admin)).id];
  const checklist = await answerChecklist(driver, "shift", { trailerIds });
  await driver.post("/trailer-swaps", {
    shiftId: second.id,
    trailerIds,
    checklist,
    at: iso(server.now()),
  });
  expect(await jobOf(dock)).toMatchObject(BACK_AT_PICKUP);

  await loadJob(driver, dispatcher, job);
  await nextShift(second, await addVehicle(admin));
  expect(await jobOf(dock)).toMatchObject(BACK_AT_PICKUP);
  expect((await lastDecision(dock)).changes).toEqual(["vehicle", "trailers"]);
});
