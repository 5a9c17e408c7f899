import { NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { deliverJob } from "../deliveries/testing";
import { recordWork } from "../fatigue/testing";
import { transact } from "../http/transact";
import { updateJob } from "../jobs/queries";
import { jobFirm } from "../jobs/test-firm";
import { arriveAtDrop, arriveAtPickup, moveJob } from "../jobs/testing";
import { approveLoad, checkLoad, rejectLoad } from "../loads/testing";
import { uploadPhoto, uploadSignature } from "../media/testing";
import { overrideShift, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { pdfText } from "./testing";

const server = await serverForFile({ now: "2027-03-10T09:00:00+10:00" });

async function pdfAt(reader, path) {
  const { status, headers, bytes } = await reader.send("GET", path);
  expect([status, headers["content-type"]]).toEqual([200, "application/pdf"]);
  return { text: pdfText(bytes), images: bytes.toString("latin1").split("/DCTDecode").length - 1 };
}

/** A blocked and overridden shift, a refused step, a rejected load, and a short delivery. */
async function eventfulDelivery({ admin, driver, truck }, job) {
  await overrideShift(
    admin,
    await startShift(driver, truck, { failing: ["brakes"] }),
    "Workshop cleared it",
  );
  await arriveAtPickup(driver, job);
  await expect(moveJob(driver, job, "in_transit")).rejects.toThrow("Load not approved");
  await checkLoad(driver, job, { failing: ["restraint"] });
  await rejectLoad(admin, job, "Add a strap");
  await checkLoad(driver, job);
  await approveLoad(admin, job);
  await arriveAtDrop(driver, job);
  server.clock.advance(20 * MINUTE);
  return deliverJob(driver, job, {
    signatureKey: await uploadSignature(driver),
    photoKeys: [await uploadPhoto(driver)],
    exception: "short",
    note: "One pallet missing",
  });
}

test("a job's evidence tells its whole story with its photos, and never its price", async () => {
  const firm = await jobFirm(server);
  const job = await firm.jobAt("scheduled", { pricingNotes: "marker" });
  await eventfulDelivery(firm, job);
  const { text, images } = await pdfAt(firm.admin, `/jobs/${job.id}/evidence`);
  expect(text).toMatch(
    /At pickup.*Workshop cleared it.*Shift checklist.*FAIL.*GPS coverage.*Attempt 1: Rejected.*Add a strap.*Attempt 2: Approved.*Rita Receiver.*One pallet missing.*Load not approved/,
  );
  expect(text).not.toContain("marker");
  expect(images).toBe(4);
  expect((await firm.driver.send("GET", `/jobs/${job.id}/evidence`)).status).toBe(403);
  expect((await firm.admin.list(`/audit-entries?subjectId=${job.id}`))[0].action).toBe("exported");
});

test("the owner of a subcontracted job gets its loads and proof, but not the carrier's shift", async () => {
  const [owner, carrier, stranger] = [
    await jobFirm(server),
    await jobFirm(server),
    await jobFirm(server),
  ];
  const job = await owner.jobAt("draft");
  await transact({ ...server, now: server.now() }, (work) =>
    updateJob(work, job, { assigneeOrgId: carrier.admin.user.orgId, wasDispatched: 1 }),
  );
  await carrier.admin.patch(`/jobs/${job.id}`, {
    driverId: carrier.driver.id,
    vehicleId: carrier.truck.id,
  });
  const proof = await eventfulDelivery(carrier, job);
  const { text, images } = await pdfAt(owner.admin, `/jobs/${job.id}/evidence`);
  expect(text).toMatch(/Fatigue managed by partner.*Add a strap.*Rita Receiver/);
  expect(text).not.toMatch(/Workshop|Shift checklist|GPS coverage|Load not approved/);
  expect(images).toBe(4);
  for (const path of [`/jobs/${job.id}/evidence`, `/proofs-of-delivery/${proof.id}/pdf`])
    expect((await stranger.admin.send("GET", path)).status).toBe(404);
  const hours = `/fatigue/drivers/${carrier.driver.id}/evidence?from=2027-03-01&to=2027-03-10`;
  expect((await owner.admin.send("GET", hours)).status).toBe(404);
});

test("a proof's PDF says when it is unsigned or uncounted, and carries its corrections", async () => {
  const firm = await jobFirm(server);
  const proof = await deliverJob(
    firm.driver,
    await firm.jobAt("at_drop", { pricingNotes: "marker" }),
  );
  await firm.dispatcher.post(`/proofs-of-delivery/${proof.id}/notes`, {
    text: "Her name is Rita Ricci",
  });
  const { text } = await pdfAt(firm.dispatcher, `/proofs-of-delivery/${proof.id}/pdf`);
  expect(text).toMatch(
    /Harbour Hardware.*Rita Receiver.*Not signed.*Not counted.*No position.*Rita Ricci/,
  );
  expect(text).not.toContain("marker");
});

test("a driver's PDF keeps what an amendment replaced, and the breach that it cleared", async () => {
  const { compliance, dispatcher, driver } = await jobFirm(server);
  const start = Date.parse("2027-03-07T06:00:00+10:00");
  await recordWork(driver, start, start + 6 * HOUR);
  await recordWork(driver, start + DAY, start + DAY + 7 * HOUR);
  await compliance.post("/work-rest-amendments", {
    driverId: driver.id,
    kind: "rest",
    startAt: iso(start + 3 * HOUR),
    endAt: iso(start + 3.5 * HOUR),
    reason: "Break at Gatton",
  });
  const path = (days) => `/fatigue/drivers/${driver.id}/evidence?${days}`;
  const week = path("from=2027-03-06&to=2027-03-12");
  const { text } = await pdfAt(compliance, week);
  expect(text).toContain(NOT_A_WORK_DIARY);
  expect(text).toMatch(
    /1 of standard hours.*History incomplete.*12 h of work in 24 h.*Cleared by amendment.*Work, Sun 7 Mar, 09:00.*Break at Gatton.*24 h not recorded.*09:00–09:30 Rest/,
  );
  expect(text).not.toMatch(/compliant|legal/i);
  expect((await dispatcher.send("GET", week)).status).toBe(403);
  const backwards = await compliance.send("GET", path("from=2027-03-12&to=2027-03-06"));
  expect(backwards.body.reason).toContain("ends before it starts");
});
