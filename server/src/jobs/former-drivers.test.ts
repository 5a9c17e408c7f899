import type { Proof } from "@tjd/core/contracts/deliveries";
import type { OwnWork } from "@tjd/core/contracts/workset";
import type { JobStatus } from "@tjd/core/jobs/states";
import { expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { deliverJob, proofRequest, settleProof } from "../deliveries/testing";
import { serverForFile } from "../testing/server-for-file";
import { jobFirm } from "./test-firm";
import { moveJob } from "./testing";

const NOW = Date.parse("2027-03-10T09:00:00+10:00");
const server = await serverForFile({ now: NOW });

async function takenAway(status: JobStatus, change?: object) {
  const firm = await jobFirm(server);
  const other = await addPerson(firm.admin, "driver");
  const job = await firm.jobAt(status, { pricingNotes: "$900", expectedItemCount: 6 });
  const edit = (fields: object) => firm.dispatcher.patch(`/jobs/${job.id}`, fields);
  await edit(change ?? { driverId: other.id });
  const toHandOver = async () => (await firm.driver.get<OwnWork>("/me/workset")).reassignedJobs;
  return { ...firm, other, job, edit, toHandOver };
}

test("a driver who loses a loaded job is told, and keeps only the job as they had it", async () => {
  const { driver, other, job, edit, toHandOver } = await takenAway("at_drop");
  await edit({ drop: { address: "5 Depot Rd, Yatala QLD" }, expectedItemCount: 8 });
  const { id, number, version, customer, drop, loadDesc } = job;
  expect(await toHandOver()).toEqual([
    {
      id,
      number,
      version,
      customer,
      drop,
      loadDesc,
      expectedItemCount: 6,
      handTo: other.user.name,
      hasConflict: false,
    },
  ]);
  expect(JSON.stringify(await driver.list("/alerts"))).toContain("hand over its freight");

  await deliverJob(other, job);
  expect(await toHandOver()).toEqual([]);
});

test("their proof waits for a dispatcher, and accepting it ends the handover", async () => {
  const { driver, dispatcher, job, toHandOver } = await takenAway("in_transit");
  await driver.send("POST", "/proofs-of-delivery", proofRequest(job, NOW));
  expect(await toHandOver()).toMatchObject([{ hasConflict: true }]);
  const [proof] = await dispatcher.list<Proof>(`/proofs-of-delivery?jobId=${job.id}`);
  await settleProof(dispatcher, proof!, true);
  expect(await toHandOver()).toEqual([]);
});

test.each([
  ["reassigned", undefined],
  ["left with no driver", { driverId: null }],
  ["left with no truck", { vehicleId: null }],
])("a job %s before loading has freight only once the phone says so", async (_, change) => {
  const { driver, job, toHandOver } = await takenAway("at_pickup", change);
  expect(await toHandOver()).toEqual([]);
  await driver.send("POST", "/job-events", { jobId: job.id, status: "in_transit" });
  expect(await toHandOver()).toMatchObject([{ id: job.id, version: job.version }]);
});

test("a job that is given back needs no handover", async () => {
  const { driver, edit, toHandOver } = await takenAway("loaded");
  await edit({ driverId: driver.id });
  expect(await toHandOver()).toEqual([]);
});

test("the freight of a job that is then cancelled goes to no other driver", async () => {
  const { dispatcher, job, toHandOver } = await takenAway("loaded");
  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  expect(await toHandOver()).toMatchObject([{ handTo: null }]);
});
