import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { deliverJob, settleProof } from "../deliveries/testing";
import { jobFirm, workJob } from "../jobs/test-firm";
import { moveJob } from "../jobs/testing";
import { approveLoad, checkLoad } from "../loads/testing";
import { answerOffer, linkFirms, subcontractJob } from "../partners/testing";
import { readBack } from "../read-back/testing";
import { pdfText } from "../reports/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";

const server = await serverForFile({ now: "2027-03-10T01:00:00+10:00" });

const printed = async (reader, path) => pdfText((await reader.send("GET", path)).bytes);
const toldTo = async (driver) => JSON.stringify((await driver.get("/me/workset")).alerts);

/** What a driver does on that version of the job, all of which the server refuses. */
function offlineOn(job, { driver, dispatcher }) {
  async function refused(send) {
    server.clock.advance(MINUTE);
    const record = {
      id: randomUUID(),
      jobId: job.id,
      jobVersion: job.version,
      at: iso(server.now()),
    };
    await expect(send(record)).rejects.toThrow("409");
    return record;
  }
  const offline = {
    async steps(...statuses) {
      for (const status of statuses)
        await refused((record) => moveJob(driver, job, status, record));
    },
    check: (details = {}) => refused((record) => checkLoad(driver, job, { ...record, ...details })),
    async code({ id: checkId }) {
      const proof = await readBack(dispatcher, driver, "load", checkId);
      await refused((record) => driver.post("/load-code-approvals", { ...record, checkId, proof }));
    },
    approve: ({ id: checkId }) =>
      refused((record) => driver.post("/load-decisions", { ...record, checkId, approved: true })),
    fail: () =>
      refused((record) => driver.post("/failed-deliveries", { ...record, reason: "site_closed" })),
    proof: () => refused((record) => deliverJob(driver, job, record)),
    async deliver() {
      await offline.steps("in_transit", "at_drop");
      return offline.proof();
    },
  };
  return offline;
}

/** Dana loses signal with the job at that status, and the office gives it to Bea and another truck. */
async function reassignedAt(
  status,
  beforehand = async (_firm, _job) => undefined,
  isSwapped = true,
) {
  const firm = await jobFirm(server);
  const { admin, driver, truck } = firm;
  const [relief, spare] = [await addPerson(admin, "driver"), await addVehicle(admin)];
  await admin.patch(`/users/${relief.id}`, { name: "Bea Relief" });
  await startShift(driver, truck);
  const job = await firm.jobAt(status);
  const earlier = await beforehand(firm, job);
  server.clock.advance(MINUTE);
  await admin.patch(`/jobs/${job.id}`, {
    driverId: relief.id,
    vehicleId: (isSwapped ? spare : truck).id,
  });
  async function accept(proof) {
    server.clock.advance(MINUTE);
    await settleProof(admin, proof, true);
    const delivered = await firm.read(job);
    expect(delivered).toMatchObject({
      status: "delivered",
      driverId: driver.id,
      vehicleId: truck.id,
    });
    return delivered.loadApproval;
  }
  const inReview = () => admin.list("/load-queue?list=review");
  return { ...firm, relief, spare, job, earlier, accept, inReview, offline: offlineOn(job, firm) };
}

test("an accepted delivery brings its driver, truck, shift, steps, check and approval", async () => {
  const trip = await reassignedAt("accepted");
  const { admin, driver, relief, truck, spare, job, offline } = trip;
  await offline.steps("at_pickup");
  const check = await offline.check();
  await offline.code(check);
  const proof = await offline.deliver();
  const crew = `Vehicle ${truck.rego} Driver Dana Driver`;
  expect(await printed(admin, `/proofs-of-delivery/${proof.id}/pdf`)).toContain(crew);

  expect(await trip.accept(proof)).toBe("approved");
  const [queued] = await trip.inReview();
  expect(queued).toMatchObject({ id: check.id, regos: [truck.rego], failures: [] });
  expect((await admin.send("GET", `/media/${queued.photoKeys[0]}`)).status).toBe(200);
  const steps = (await trip.historyOf(job)).slice(-5);
  expect(steps.map(({ status, driverName }) => [status, driverName])).toEqual(
    ["at_pickup", "loaded", "in_transit", "at_drop", "delivered"].map((step) => [
      step,
      "Dana Driver",
    ]),
  );
  const refused = await admin.list(`/refused-records?jobId=${job.id}`);
  expect(refused.filter(({ applied }) => !applied)).toEqual([]);

  const row = { driver: "Dana Driver", vehicle: truck.rego };
  for (const entity of ["jobs", "loadChecks"]) {
    const report = await admin.post("/reports/run", { entity, fields: Object.keys(row) });
    expect(report.items).toMatchObject([row]);
  }
  const evidence = await printed(admin, `/jobs/${job.id}/evidence`);
  expect(evidence).toContain(crew);
  expect(evidence).toContain("Attempt 1: Approved");
  expect(evidence).not.toMatch(/No shift is on record|No load check/);
  expect(await printed(admin, `/proofs-of-delivery/${proof.id}/pdf`)).not.toMatch(
    new RegExp(`${spare.rego}|not approved`),
  );
  expect(await toldTo(driver)).toContain("was accepted as delivered");
  expect(await toldTo(relief)).toContain("was delivered by Dana Driver");
  expect((await relief.get("/me/workset")).jobs).toEqual([]);
});

test("a delivery that is set aside changes nothing, and its driver is told why", async () => {
  const { admin, driver, relief, job, offline, read, inReview } = await reassignedAt("at_pickup");
  await offline.code(await offline.check());
  await settleProof(admin, await offline.deliver(), false);
  expect(await read(job)).toMatchObject({
    status: "scheduled",
    driverId: relief.id,
    loadApproval: "none",
  });
  expect(await inReview()).toEqual([]);
  expect(await toldTo(driver)).toContain("stays as it was: Rang the receiver");
});

describe("the approval of an accepted delivery", () => {
  test("can be a pre-authorisation", async () => {
    const { offline, earlier, accept } = await reassignedAt("at_pickup", ({ admin }, job) =>
      admin.post("/load-authorities", { jobId: job.id }),
    );
    await offline.check({ approval: { route: "preauthorised", authorityId: earlier.id } });
    expect(await accept(await offline.deliver())).toBe("approved");
  });

  test("can be a code on a check that was sent before the job was taken away", async () => {
    const { offline, earlier, accept } = await reassignedAt("at_pickup", ({ driver }, job) =>
      checkLoad(driver, job),
    );
    await offline.code(earlier);
    expect(await accept(await offline.deliver())).toBe("approved");
  });

  test.each(["loaded", "at_drop"])(
    "is restored if the other truck voided it at %s",
    async (status) => {
      const { offline, accept, inReview } = await reassignedAt(status);
      expect(await accept(await (status === "loaded" ? offline.deliver() : offline.proof()))).toBe(
        "approved",
      );
      expect(await inReview()).toHaveLength(1);
    },
  );

  test.each([
    ["none", false],
    ["approved", true],
  ])("is never the other driver's (%s)", async (approval, hasCode) => {
    const { admin, relief, job, offline, accept } = await reassignedAt("at_pickup");
    await workJob({ driver: relief, dispatcher: admin }, job, "loaded");
    if (hasCode) await offline.code(await offline.check());
    expect(await accept(await offline.proof())).toBe(approval);
    const { checks } = await admin.get(`/jobs/${job.id}/load-history`);
    expect(checks[0]).toMatchObject({ driverName: "Bea Relief", state: "voided" });
  });

  test.each([
    ["the office changed the truck", true],
    ["only the driver changed", false],
  ])("is restored though the other driver has checked another truck (%s)", async (_, isSwapped) => {
    const trip = await reassignedAt("loaded", undefined, isSwapped);
    const { admin, relief, spare, job, offline } = trip;
    server.clock.advance(MINUTE);
    await checkLoad(relief, job, { vehicleId: spare.id });
    await approveLoad(admin, job);
    expect(await trip.accept(await offline.deliver())).toBe("approved");
    expect(await trip.inReview()).toMatchObject([{ driverName: "Dana Driver", state: "approved" }]);
    const loaded = (await trip.historyOf(job)).findLast(({ status }) => status === "loaded");
    expect(loaded.reason).toContain("upheld");
    const refused = await admin.list(`/refused-records?jobId=${job.id}`);
    expect(refused.filter(({ applied }) => !applied)).toEqual([]);
  });

  test("can be an owner-driver's own", async () => {
    const owner = await jobFirm(server);
    const driver = await signUpFirm(server, { drives: true });
    await linkFirms(owner.admin, driver);
    const job = await owner.jobAt("draft");
    const carrier = { dispatcher: driver, driver, truck: await addVehicle(driver) };
    await subcontractJob(owner.admin, job, carrier);
    await workJob(carrier, job, "at_pickup");
    const offline = offlineOn(await owner.read(job), carrier);
    await moveJob(owner.admin, job, "cancelled", { reason: "Customer rang" });
    await offline.approve(await offline.check());
    await settleProof(driver, await offline.deliver(), true);
    expect(await owner.read(job)).toMatchObject({ status: "delivered", loadApproval: "approved" });
    expect(await driver.list(`/load-decisions?jobId=${job.id}`)).toMatchObject([{ route: "self" }]);
  });

  test("is not made up for a check that nobody approved, whose photos are still reviewed", async () => {
    const { admin, offline, accept, inReview } = await reassignedAt("at_pickup");
    const { id } = await offline.check();
    expect(await accept(await offline.deliver())).toBe("pending");
    expect(await inReview()).toMatchObject([{ id }]);
    expect(await admin.list("/load-queue")).toEqual([]);
  });

  test("is judged without the freight that the truck has loaded since", async () => {
    const { admin, job, jobAt, offline, accept } = await reassignedAt("at_pickup");
    await offline.code(await offline.check());
    const proof = await offline.deliver();
    server.clock.advance(MINUTE);
    await jobAt("loaded");
    await accept(proof);
    const { checks } = await admin.get(`/jobs/${job.id}/load-history`);
    expect(checks).toMatchObject([{ onBoardKg: job.weightKg }]);
  });
});

test("a record that was sent twice applies once, though its driver has since left", async () => {
  const { admin, driver, offline, accept, inReview } = await reassignedAt("at_pickup");
  const check = await offline.check();
  await offline.check({ id: check.id });
  await offline.code(check);
  const proof = await offline.deliver();
  await admin.patch(`/users/${driver.id}`, { active: false });
  expect(await accept(proof)).toBe("approved");
  expect(await inReview()).toHaveLength(1);
});

test("a failed attempt on the way joins the job, and leaves no open alert", async () => {
  const { admin, job, offline, accept } = await reassignedAt("at_drop");
  await offline.fail();
  await accept(await offline.proof());
  expect(await admin.list(`/failed-deliveries?jobId=${job.id}`)).toMatchObject([
    { byName: "Dana Driver" },
  ]);
  expect(await admin.list("/alerts?open=true&kind=delivery_failed")).toEqual([]);
});

test("a cancelled job gets its trip too", async () => {
  const firm = await jobFirm(server);
  const job = await firm.jobAt("at_pickup");
  const offline = offlineOn(job, firm);
  await moveJob(firm.admin, job, "cancelled", { reason: "Customer rang" });
  await offline.code(await offline.check());
  await settleProof(firm.admin, await offline.deliver(), true);
  expect(await firm.read(job)).toMatchObject({ status: "delivered", loadApproval: "approved" });
});

describe("a job goes to the firm that delivered it", () => {
  async function linked() {
    const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
    await linkFirms(owner.admin, carrier.admin);
    return { owner, carrier };
  }

  test("from its owner, who had taken it back and cancelled it", async () => {
    const { owner, carrier } = await linked();
    const job = await owner.jobAt("draft");
    const offer = await subcontractJob(owner.admin, job, carrier);
    await workJob(carrier, job, "at_pickup");
    const had = await carrier.read(job);
    const offline = offlineOn(had, carrier);
    await answerOffer(carrier.admin, offer, "returned", "Cannot reach the driver");
    await moveJob(owner.admin, job, "cancelled", { reason: "No truck" });
    await offline.code(await offline.check());
    await settleProof(owner.admin, await offline.deliver(), true);

    const { assigneeOrgId, driverId, vehicleId } = had;
    for (const firm of [owner, carrier])
      expect(await firm.read(job)).toMatchObject({
        assigneeOrgId,
        driverId,
        vehicleId,
        status: "delivered",
        loadApproval: "approved",
      });
    expect(await carrier.admin.list("/job-offers")).toMatchObject([{ status: "accepted" }]);
    expect(await carrier.admin.list("/load-queue?list=review")).toHaveLength(1);
    expect(await toldTo(carrier.driver)).toContain("was accepted as delivered");
  });

  test("from a partner, whose offer ends", async () => {
    const { owner, carrier } = await linked();
    const job = await owner.jobAt("at_pickup");
    await owner.admin.patch(`/jobs/${job.id}`, { driverId: null });
    await subcontractJob(owner.admin, job, carrier);
    await settleProof(owner.admin, await offlineOn(job, owner).proof(), true);

    expect(await owner.read(job)).toMatchObject({
      assigneeOrgId: job.ownerOrgId,
      driverId: owner.driver.id,
    });
    expect(await carrier.admin.list("/job-offers")).toMatchObject([{ status: "withdrawn" }]);
    expect(await toldTo(carrier.driver)).toContain("was delivered by another carrier");
  });
});
