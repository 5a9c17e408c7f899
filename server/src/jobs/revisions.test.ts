import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { answerOffer, linkFirms, subcontractJob } from "../partners/testing";
import { pdfText } from "../reports/testing";
import { reportDefect } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import { jobFirm } from "./test-firm";

const server = await serverForFile();

const changesOf = (reader, job) => reader.list(`/jobs/${job.id}/changes`);
const evidenceOf = async (reader, job) =>
  pdfText((await reader.send("GET", `/jobs/${job.id}/evidence`)).bytes);

test("a wrong address stays on its attempt, and the new drop and count show as changes", async () => {
  const { jobAt, historyOf, admin, dispatcher, driver } = await jobFirm(server);
  const job = await jobAt("at_drop", { drop: { address: "1 Old Rd" }, expectedItemCount: 6 });
  expect(await evidenceOf(admin, job)).toContain("unchanged since it was booked");
  await driver.post("/failed-deliveries", { jobId: job.id, reason: "wrong_address" });
  await dispatcher.patch(`/jobs/${job.id}`, {
    drop: { address: "2 New St" },
    expectedItemCount: 8,
  });

  const { name } = dispatcher.user;
  expect(await changesOf(admin, job)).toEqual([
    {
      version: 2,
      at: expect.any(String),
      byName: name,
      byFirmName: null,
      changes: [
        { field: "dropAddress", from: "1 Old Rd", to: "2 New St" },
        { field: "expectedItemCount", from: 6, to: 8 },
      ],
    },
  ]);
  expect((await historyOf(job)).flatMap(({ address }) => address ?? [])).toEqual([
    job.pickup.address,
    "1 Old Rd",
    "1 Old Rd",
  ]);
  const text = await evidenceOf(admin, job);
  expect(text).toMatch(new RegExp(`\\d\\d:\\d\\d ${name} Drop address 1 Old Rd 2 New St`));
  expect(text).toContain(`${name} Item count 6 8`);
});

test("every field that the office can edit shows when it changes, but the pricing notes", async () => {
  const { jobAt, admin, driver } = await jobFirm(server);
  const job = await jobAt("scheduled", { plannedStart: iso(server.now() + HOUR) });
  const inHours = (hours) => iso(server.now() + hours * HOUR);
  const edits = Object.entries({
    customer: "Other",
    reference: "PO1",
    pickup: { ...job.pickup, lat: -27 },
    drop: { ...job.drop, lng: 152 },
    pickupContactName: "Pat",
    pickupContactPhone: "0400 000 001",
    dropContactName: "Rita",
    dropContactPhone: "0400 000 002",
    timezone: "Australia/Perth",
    windowStart: inHours(-1),
    pickupBy: inHours(3),
    deliverFrom: inHours(4),
    windowEnd: inHours(9),
    loadDesc: "Sand",
    weightKg: 5_000,
    expectedItemCount: 2,
    dangerousGoods: true,
    instructions: "Gate 2",
    driverId: (await addPerson(admin, "driver", { name: driver.user.name })).id,
    vehicleId: (await addVehicle(admin)).id,
    trailerIds: [(await addTrailer(admin)).id],
    plannedStart: inHours(2),
    workMinutes: 90,
  });
  for (const [field, value] of [...edits, ["pricingNotes", "marker"]]) {
    await admin.patch(`/jobs/${job.id}`, { [field]: value, assignmentReason: "Agreed" });
  }
  const revisions = await changesOf(admin, job);
  expect(revisions.map(({ changes }) => changes.length)).toEqual(edits.map(() => 1));
  const text = await evidenceOf(admin, job);
  expect(text).toMatch(/Weight 4,200 kg 5,000 kg.*Item count None 2.*Dangerous goods No Yes/s);
  expect(text).not.toContain("marker");
});

test("a carrier sees the changes and red flags of its own time, and the owner no red flag of a carrier's", async () => {
  const [owner, first, second] = [
    await jobFirm(server),
    await jobFirm(server),
    await jobFirm(server),
  ];
  const job = await owner.jobAt("draft");
  for (const carrier of [first, second]) await linkFirms(owner.admin, carrier.admin);
  await answerOffer(first.admin, await subcontractJob(owner.admin, job, first), "returned", "Busy");
  await subcontractJob(owner.admin, job, second);
  await owner.admin.patch(`/jobs/${job.id}`, { weightKg: 5_000, pricingNotes: "marker" });
  await reportDefect(second.driver, second.truck, { critical: true });
  await second.admin.patch(`/jobs/${job.id}`, {
    workMinutes: 30,
    assignmentReason: "Repair booked",
  });

  expect(await changesOf(second.compliance, job)).toMatchObject([
    { byFirmName: null, changes: [{ field: "driverName" }, { from: null, to: second.truck.rego }] },
    { byFirmName: job.ownerName, changes: [{ field: "weightKg" }] },
    { changes: [{ field: "workMinutes" }] },
  ]);
  const carriers = await evidenceOf(second.dispatcher, job);
  expect(carriers).toMatch(/Scheduled despite red flags.*critical defect.*Repair booked/s);
  expect(carriers).not.toMatch(new RegExp(`marker|${first.truck.rego}`));
  const owners = await evidenceOf(owner.admin, job);
  expect(owners).toContain(first.truck.rego);
  expect(owners).not.toMatch(/critical defect|Repair booked/);
  expect((await first.admin.send("GET", `/jobs/${job.id}/changes`)).status).toBe(404);
  expect((await second.driver.send("GET", `/jobs/${job.id}/changes`)).status).toBe(403);
});
