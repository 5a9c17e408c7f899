import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { jobFirm } from "../jobs/test-firm";
import { pdfText } from "../reports/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import { deliverJob, settleProof } from "./testing";

const server = await serverForFile({ now: "2027-03-10T06:00:00+10:00" });

const [OLD, NEW] = ["4 Old Wharf Rd, Pinkenba", "90 Newer St, Ipswich"];
const printed = async (reader, path) => pdfText((await reader.send("GET", path)).bytes);

/** A proof of 6 of 6, made with no signal. The office then changes the job. */
async function deliveredBefore(change) {
  const firm = await jobFirm(server);
  const job = await firm.jobAt("at_drop", { drop: { address: OLD }, expectedItemCount: 6 });
  const proof = { id: randomUUID(), at: iso(server.now()), itemCount: 6, jobVersion: job.version };
  server.clock.advance(MINUTE);
  await firm.admin.patch(`/jobs/${job.id}`, change);
  const sync = (details = {}) => deliverJob(firm.driver, job, { ...proof, ...details });
  return { ...firm, job, proof, sync, path: `/proofs-of-delivery/${proof.id}` };
}

describe("a proof made before the drop and count changed", () => {
  const change = { drop: { address: NEW, lat: -27.6, lng: 152.7 }, expectedItemCount: 8 };

  test.each([{}, { jobVersion: null }])(
    "reads as its driver had it, and is a conflict: %o",
    async (details) => {
      const { admin, job, sync, path, read, alertsOn } = await deliveredBefore(change);
      await expect(sync(details)).rejects.toThrow("changed the drop and the item count");
      await expect(sync(details)).rejects.toThrow("proof_booking_changed");

      expect(await read(job)).toMatchObject({ status: "at_drop", hasConflict: true });
      expect(await alertsOn(job, "job_conflict")).toMatchObject([
        { message: expect.stringContaining("changed the drop") },
      ]);
      expect(await admin.get(path)).toMatchObject({
        state: "conflict",
        exception: null,
        consignment: { dropAddress: OLD, expectedItemCount: 6 },
      });
      const text = await printed(admin, `${path}/pdf`);
      expect(text).toMatch(/Old Wharf.*6 \(6 booked\)/);
      expect(text).not.toMatch(/Newer|short/);
    },
  );

  test("gives the job, its search and its report that booking once accepted", async () => {
    const { admin, job, proof, sync, read } = await deliveredBefore(change);
    await expect(sync()).rejects.toThrow("409");
    await settleProof(admin, proof, true);

    expect(await read(job)).toMatchObject({
      status: "delivered",
      drop: job.drop,
      expectedItemCount: 6,
    });
    expect(await admin.list("/jobs?search=wharf")).toHaveLength(1);
    const row = { drop: OLD, itemCount: 6, deliveryProblem: null };
    const report = await admin.post("/reports/run", { entity: "jobs", fields: Object.keys(row) });
    expect(report.items).toMatchObject([row]);
  });

  test("leaves the new booking to be delivered once set aside", async () => {
    const { admin, driver, job, proof, sync } = await deliveredBefore(change);
    await expect(sync()).rejects.toThrow("409");
    await settleProof(admin, proof, false);
    expect(await deliverJob(driver, job, { itemCount: 6 })).toMatchObject({ exception: "short" });
    expect(await printed(admin, `/jobs/${job.id}/evidence`)).toMatch(
      /complete the job. Drop 4 Old.*6 \(6 booked\).*Proof of delivery Drop 90 Newer.*6 \(8 booked\)/,
    );
  });
});

test.each([{ drop: { address: NEW } }, { expectedItemCount: 4 }, { loadDesc: "Steel" }])(
  "a change to what was signed for is a conflict: %o",
  async (change) => {
    await expect((await deliveredBefore(change)).sync()).rejects.toThrow("proof_booking_changed");
  },
);

test("a new weight that the driver never heard of leaves their approval standing, for review", async () => {
  const { admin, job, sync, read } = await deliveredBefore({ weightKg: 4_250 });
  expect(await sync()).toMatchObject({ state: "applied", consignment: { weightKg: job.weightKg } });
  expect(await read(job)).toMatchObject({ status: "delivered", loadApproval: "approved" });
  expect(await admin.list("/load-queue?list=review")).toHaveLength(1);
});

test("a lower count does not hide a short delivery", async () => {
  const { admin, sync, path } = await deliveredBefore({ expectedItemCount: 4 });
  await expect(sync({ itemCount: 4 })).rejects.toThrow("409");
  expect(await admin.get(path)).toMatchObject({ exception: "short" });
});

test("any other change is harmless, and stays off the proof", async () => {
  const change = {
    customer: "Renamed",
    reference: "Renamed",
    drop: { address: OLD, lat: -27.4, lng: 153.1 },
  };
  const { admin, sync, path } = await deliveredBefore(change);
  expect(await sync()).toMatchObject({ state: "applied" });
  expect(await printed(admin, `${path}/pdf`)).not.toContain("Renamed");
});

test("a proof that syncs after a rename has the names that it was made under", async () => {
  const { admin, driver, truck, job, sync, path } = await deliveredBefore({ instructions: "Ring" });
  await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW001" });
  await admin.patch(`/users/${driver.id}`, { name: "Newname" });
  await admin.patch("/organisation", { name: "Newfirm" });
  const proof = await sync();
  expect(proof).toMatchObject({
    byName: job.driverName,
    consignment: { driverName: job.driverName, carrierName: job.assigneeName, regos: [truck.rego] },
  });
  expect(await admin.get(path)).toEqual(proof);
});

test("a delivery names the units that its driver was in, whatever was planned", async () => {
  const { admin, driver, jobAt, read } = await jobFirm(server);
  const spare = await addVehicle(admin);
  await startShift(driver, spare);
  const job = await jobAt("at_drop");
  const { consignment } = await deliverJob(driver, job);
  expect(consignment.regos).toEqual([spare.rego]);
  expect(await read(job)).toMatchObject({ vehicleRego: spare.rego, loadApproval: "approved" });
});

test("a record from the drop names the units on its device, though their shift has not synced", async () => {
  const { admin, driver, jobAt } = await jobFirm(server);
  const job = await jobAt("at_drop");
  const [truck, trailer] = [await addVehicle(admin), await addTrailer(admin)];
  const units = { vehicleId: truck.id, trailerIds: [trailer.id] };
  const consignment = { regos: [truck.rego, trailer.rego] };
  const failure = { jobId: job.id, reason: "site_closed", units };
  expect(await driver.post("/failed-deliveries", failure)).toMatchObject({ consignment });
  expect(await deliverJob(driver, job, { units })).toMatchObject({ consignment });
});

test("a proof cannot name another firm's truck", async () => {
  const { driver, jobAt } = await jobFirm(server);
  const { id: vehicleId } = await addVehicle((await jobFirm(server)).admin);
  const units = { vehicleId, trailerIds: [] };
  await expect(deliverJob(driver, await jobAt("at_drop"), { units })).rejects.toThrow("not_found");
});

test("a paper proof names the job's driver and truck", async () => {
  const { admin, truck, jobAt, read } = await jobFirm(server);
  const job = await jobAt("at_drop");
  const { consignment } = await deliverJob(admin, job, { at: iso(server.now() - HOUR) });
  expect(consignment).toMatchObject({ driverName: job.driverName, regos: [truck.rego] });
  expect(await read(job)).toMatchObject({ driverId: job.driverId, version: job.version });
});

test("a failed delivery keeps the drop that was tried", async () => {
  const { admin, driver, jobAt } = await jobFirm(server);
  const job = await jobAt("at_drop", { drop: { address: OLD } });
  await driver.post("/failed-deliveries", { jobId: job.id, reason: "wrong_address" });
  await admin.patch(`/jobs/${job.id}`, { drop: { address: NEW } });
  expect(await printed(admin, `/jobs/${job.id}/evidence`)).toContain(`was wrong Drop ${OLD}`);
});
