import type { Job } from "@tjd/core/contracts/jobs";
import { expect, test } from "vitest";
import { deliverJob } from "../deliveries/testing";
import { loadJob } from "../loads/testing";
import { uploadSignature } from "../media/testing";
import { answerOffer, linkFirms, offerJob } from "../partners/testing";
import { serverForFile } from "../testing/server-for-file";
import { jobFirm } from "./test-firm";
import { arriveAtDrop, moveJob } from "./testing";

const server = await serverForFile();

async function sharedJob() {
  const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
  const job = await owner.jobAt("draft", { pricingNotes: "marker" });
  await linkFirms(owner.admin, carrier.admin);
  await answerOffer(
    carrier.dispatcher,
    await offerJob(owner.dispatcher, job, carrier.admin),
    "accepted",
  );
  const crew = { driverId: carrier.driver.id, vehicleId: carrier.truck.id };
  return { owner, carrier, job, crew, path: `/jobs/${job.id}` };
}

test("the owner books and cancels, and the carrier picks the driver", async () => {
  const { owner, carrier, job, crew, path } = await sharedJob();
  const codeFor = async (firm: typeof owner, edit: object) =>
    (await firm.admin.send("PATCH", path, edit)).body.code;
  expect(await codeFor(owner, { driverId: owner.driver.id })).toBe("job_assignee_only");
  expect(await codeFor(carrier, { weightKg: 1 })).toBe("job_owner_only");
  expect(await codeFor(carrier, { pricingNotes: "marker" })).toBe("job_owner_only");
  expect(await codeFor(carrier, { driverId: owner.driver.id })).toBe("not_found");
  expect(await carrier.admin.patch<Job>(path, crew)).not.toHaveProperty("pricingNotes");
  await owner.admin.patch(path, { weightKg: 5_000 });
  expect(await owner.alertsOn(job, "job_changed")).toHaveLength(2);
  expect(await carrier.alertsOn(job, "job_changed")).toHaveLength(1);
  await expect(moveJob(carrier.admin, job, "cancelled", { reason: "No" })).rejects.toThrow(
    "job_owner_only",
  );
  await expect(moveJob(owner.admin, job, "accepted")).rejects.toThrow("job_assignee_only");
});

test("both firms follow the job to its proof, and each keeps its own affairs", async () => {
  const { owner, carrier, job, crew, path } = await sharedJob();
  const home = { lat: -27.1, lng: 153.1 };
  await carrier.admin.patch(path, crew);
  await moveJob(carrier.driver, job, "draft", { reason: "Too tired", ...home });
  await carrier.admin.patch(path, crew);
  await moveJob(carrier.driver, job, "accepted", home);
  await moveJob(carrier.driver, job, "at_pickup", { lat: -27.5, lng: 153 });
  await loadJob(carrier.driver, carrier.admin, job);
  await arriveAtDrop(carrier.driver, job);
  const signatureKey = await uploadSignature(carrier.driver);
  await deliverJob(carrier.driver, job, { signatureKey });

  const [owners, carriers] = [await owner.historyOf(job), await carrier.historyOf(job)];
  expect(owners.map(({ status }) => status)).toEqual(carriers.map(({ status }) => status));
  expect(JSON.stringify(carriers)).toMatch(/-27\.1.*Too tired.*"outsideShift":true/);
  expect(JSON.stringify(owners)).not.toMatch(/-27\.1|Too tired|"outsideShift":true/);
  expect(await owner.admin.list("/jobs")).toMatchObject([
    {
      status: "delivered",
      driverName: "Dana Driver",
      vehicleRego: carrier.truck.rego,
      pricingNotes: "marker",
    },
  ]);
  expect(JSON.stringify(await carrier.admin.list("/jobs"))).toMatch(/^(?!.*marker).*delivered/);

  const stranger = (await jobFirm(server)).admin;
  for (const shared of [
    path,
    `/job-events?jobId=${job.id}`,
    `/proofs-of-delivery?jobId=${job.id}`,
    `/media/${signatureKey}`,
  ]) {
    expect((await owner.admin.send("GET", shared)).status).toBe(200);
    expect((await stranger.send("GET", shared)).status).toBe(404);
  }
});
