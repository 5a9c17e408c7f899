import { iso } from "@tjd/core/time/iso";
import { DAY, MINUTE } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { signUpFirm } from "../accounts/testing";
import { deliverJob } from "../deliveries/testing";
import { jobFirm, workJob } from "../jobs/test-firm";
import { arriveAtPickup, moveJob } from "../jobs/testing";
import { checkLoad, rejectLoad } from "../loads/testing";
import { readBack } from "../read-back/testing";
import { pdfText } from "../reports/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { answerLink, answerOffer, linkFirms, offerJob, subcontractJob } from "./testing";

const server = await serverForFile();

/** A subcontracted job at that status, and what its driver can then do with no signal. */
async function carriedTo(status) {
  const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
  await carrier.admin.patch("/organisation", { name: "Coastal Freight" });
  await carrier.admin.patch(`/users/${carrier.driver.id}`, { name: "Col Coastal" });
  server.clock.advance(MINUTE);
  const link = await linkFirms(owner.admin, carrier.admin);
  const job = await owner.jobAt("draft");
  const offer = await subcontractJob(owner.admin, job, carrier);
  await workJob(carrier, job, status);
  const { driver, dispatcher } = carrier;
  const had = { jobVersion: (await carrier.read(job)).version };
  const offline = {
    step: (to) => moveJob(driver, job, to, had),
    check: (details = {}) => checkLoad(driver, job, { ...had, ...details }),
    async code({ id }) {
      const proof = await readBack(dispatcher, driver, "load", id);
      await driver.post("/load-code-approvals", { jobId: job.id, checkId: id, proof });
    },
    async deliver() {
      await offline.step("in_transit");
      await offline.step("at_drop");
      return deliverJob(driver, job, had);
    },
  };
  async function revoke() {
    server.clock.advance(MINUTE);
    await answerLink(owner.admin, link, "revoked");
    server.clock.advance(MINUTE);
  }
  return { owner, carrier, job, offer, offline, revoke, path: `/jobs/${job.id}` };
}

const loadedAlerts = ({ admin }) => admin.list("/alerts?open=true&kind=job_already_loaded");
const ownCrew = ({ driver, truck }) => ({ driverId: driver.id, vehicleId: truck.id });

async function expectItRunsToTheEnd({ owner, carrier, job, offer, offline }) {
  const proof = await offline.deliver();
  for (const firm of [owner, carrier]) {
    expect(await firm.read(job)).toMatchObject({
      ...{ status: "delivered", loadApproval: "approved", hasConflict: false },
      ...{ assigneeName: "Coastal Freight", ...ownCrew(carrier) },
    });
    expect(await loadedAlerts(firm)).toHaveLength(1);
  }
  expect(await owner.admin.list("/alerts?open=true&kind=job_declined")).toEqual([]);
  const { status, history } = await carrier.admin.get(`/job-offers/${offer.id}`);
  expect(status).toBe("accepted");
  expect(history.map(({ kind }) => kind)).toEqual(["offered", "accepted", "returned", "resumed"]);
  return proof;
}

describe("a job that went back to its owner while its driver, offline, loaded and left", () => {
  test("runs to its end under its carrier, whom the proof names", async () => {
    const deal = await carriedTo("at_pickup");
    await deal.revoke();
    await deal.offline.code(await deal.offline.check());
    const { id } = await expectItRunsToTheEnd(deal);
    const { bytes } = await deal.owner.admin.send("GET", `/proofs-of-delivery/${id}/pdf`);
    expect(pdfText(bytes)).toContain("Coastal Freight");
  });

  test("keeps the steps that led to the pickup, and a pre-authorisation", async () => {
    const deal = await carriedTo("scheduled");
    const { carrier, job, offline } = deal;
    const { id } = await carrier.admin.post("/load-authorities", { jobId: job.id });
    await answerOffer(carrier.admin, deal.offer, "returned", "Cannot reach the driver");
    for (const step of ["accepted", "at_pickup"])
      await expect(offline.step(step)).rejects.toThrow("409");
    expect(await deal.owner.read(job)).toMatchObject({ status: "draft" });

    await offline.check({ approval: { route: "preauthorised", authorityId: id } });
    await expectItRunsToTheEnd(deal);
    const steps = (await carrier.historyOf(job)).filter(({ kind }) => kind === "step");
    expect(steps.map(({ status }) => status).slice(1, 4)).toEqual([
      "accepted",
      "at_pickup",
      "loaded",
    ]);
    expect(await carrier.admin.list("/load-queue?list=review")).toHaveLength(1);
    const refused = await carrier.admin.list(`/refused-records?jobId=${job.id}`);
    expect(refused.map(({ applied }) => applied)).toEqual([true, true]);
  });

  test("leaves the owner's own driver, even one whose check is waiting", async () => {
    const deal = await carriedTo("at_pickup");
    const { owner, job, offline } = deal;
    const check = await offline.check();
    await deal.revoke();
    await owner.admin.patch(deal.path, ownCrew(owner));
    await arriveAtPickup(owner.driver, job);
    await checkLoad(owner.driver, job);

    await offline.code(check);
    const { jobs, alerts } = await owner.driver.get("/me/workset");
    expect(jobs).toEqual([]);
    expect(JSON.stringify(alerts)).toContain("is no longer yours");
    expect(await owner.admin.list("/load-queue")).toEqual([]);
    // The carrier's check is the one in force again, though another was made after it.
    expect(await owner.admin.patch(deal.path, { weightKg: 1 })).toMatchObject({
      loadApproval: "none",
    });
  });

  test.each(["offered to", "accepted by"])(
    "leaves a firm that it was %s since, which learns nothing of the first",
    async (how) => {
      const deal = await carriedTo("at_pickup");
      const { owner, job, offline } = deal;
      const next = await jobFirm(server);
      await next.admin.patch("/organisation", { name: "Next Carriers" });
      await deal.revoke();
      await linkFirms(owner.admin, next.admin);
      await (how === "offered to"
        ? offerJob(owner.admin, job, next.admin)
        : subcontractJob(owner.admin, job, next));

      await offline.code(await offline.check());
      await expectItRunsToTheEnd(deal);
      expect(await next.admin.list("/job-offers")).toMatchObject([{ status: "withdrawn" }]);
      expect(await loadedAlerts(next)).toHaveLength(1);
      const { bytes } = await deal.carrier.admin.send("GET", `${deal.path}/evidence`);
      expect(pdfText(bytes)).not.toContain("Next Carriers");
      for (const path of ["/job-offers", "/alerts", "/audit-entries", "/job-events"]) {
        expect(JSON.stringify(await next.admin.list(path)), path).not.toContain("Coastal");
      }
    },
  );

  test("returns to an owner-driver who approved their own load", async () => {
    const owner = await jobFirm(server);
    const driver = await signUpFirm(server, { drives: true });
    const link = await linkFirms(owner.admin, driver);
    const job = await owner.jobAt("draft");
    await subcontractJob(owner.admin, job, {
      dispatcher: driver,
      driver,
      truck: await addVehicle(driver),
    });
    await arriveAtPickup(driver, job);
    const { id: checkId } = await checkLoad(driver, job);
    server.clock.advance(MINUTE);
    await answerLink(owner.admin, link, "revoked");
    await driver.post("/load-decisions", {
      jobId: job.id,
      checkId,
      approved: true,
      at: iso(server.now()),
    });
    expect(await owner.read(job)).toMatchObject({ status: "loaded", driverId: driver.id });
  });

  test("stays with its owner when the record arrives after 14 days", async () => {
    const { owner, job, offline, revoke } = await carriedTo("at_pickup");
    await revoke();
    const submittedAt = iso(server.now());
    server.clock.advance(15 * DAY);
    await expect(offline.check({ submittedAt })).rejects.toThrow("job_reassigned");
    expect(await owner.read(job)).toMatchObject({ status: "draft" });
  });

  test("stays with its owner's plan when the record that claims it is refused", async () => {
    const { owner, job, offline, revoke, path } = await carriedTo("at_pickup");
    await revoke();
    await owner.admin.patch(path, ownCrew(owner));
    await expect(offline.check({ photoKeys: [] })).rejects.toThrow("load_photo_needed");
    server.clock.advance(MINUTE);
    await expect(offline.step("in_transit")).rejects.toThrow("409");
    expect(await owner.read(job)).toMatchObject({ status: "scheduled", ...ownCrew(owner) });
    expect(await loadedAlerts(owner)).toEqual([]);
  });

  test.each(["loaded", "cancelled"])(
    "stays as it is once %s by its owner, and both offices are alerted",
    async (status) => {
      const { owner, carrier, job, offline, revoke, path } = await carriedTo("at_pickup");
      await revoke();
      await owner.admin.patch(path, ownCrew(owner));
      await (status === "loaded"
        ? workJob(owner, job, status)
        : moveJob(owner.admin, job, status, { reason: "No truck" }));
      await expect(offline.check()).rejects.toThrow("409");
      expect(await owner.read(job)).toMatchObject({ status, ...ownCrew(owner) });
      for (const firm of [owner, carrier]) expect(await loadedAlerts(firm)).toHaveLength(1);
    },
  );
});

describe("a revoked partner's loaded job", () => {
  const WAYS_BACK = {
    "the owner changes its weight": ({ owner, path }) =>
      owner.admin.patch(path, { weightKg: 5_000 }),
    "the carrier undoes the loading": ({ carrier, job }) =>
      moveJob(carrier.admin, job, "at_pickup", { undo: true, reason: "Unloaded" }),
    "its driver takes another truck": async ({ carrier }) =>
      startShift(carrier.driver, await addVehicle(carrier.admin)),
    async "its second check is rejected"({ owner, carrier, job, offline }) {
      await offline.check({ weightKg: 4_000 });
      expect(await owner.read(job)).toMatchObject({ status: "at_pickup", loadApproval: "pending" });
      await rejectLoad(carrier.admin, job);
    },
  };

  test.each(Object.entries(WAYS_BACK))("returns to its owner when %s", async (_way, goBack) => {
    const deal = await carriedTo("loaded");
    const { owner, carrier, job } = deal;
    await deal.revoke();
    await goBack(deal);
    expect(await owner.read(job)).toMatchObject({
      status: "draft",
      loadApproval: "none",
      assigneeOrgId: job.ownerOrgId,
    });
    expect(await owner.alertsOn(job, "job_declined")).toHaveLength(1);
    expect(JSON.stringify(await carrier.admin.list("/alerts"))).toContain("went back to");
    expect(await owner.admin.patch(deal.path, ownCrew(owner))).toMatchObject({
      status: "scheduled",
    });
  });

  test("runs to its end all the same if its driver had left, offline", async () => {
    const deal = await carriedTo("loaded");
    await deal.revoke();
    await WAYS_BACK["the carrier undoes the loading"](deal);
    server.clock.advance(MINUTE);
    await expectItRunsToTheEnd(deal);
  });
});

test("a linked partner keeps a job that goes back to the pickup", async () => {
  const { owner, path } = await carriedTo("loaded");
  expect(await owner.admin.patch(path, { weightKg: 5_000 })).toMatchObject({
    status: "at_pickup",
    assigneeName: "Coastal Freight",
  });
});
