import { BUILT_IN_CHECKLISTS } from "@tjd/core/checklists/built-in";
import type { RefusedRecord } from "@tjd/core/contracts/audit";
import { refusedContents } from "@tjd/core/refused-records/contents";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { jobFirm } from "../jobs/test-firm";
import { moveJob } from "../jobs/testing";
import { uploadPhoto } from "../media/testing";
import { startShift } from "../shifts/testing";
import type { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { pdfText } from "./testing";

const NOW = Date.parse("2027-03-10T09:00:00+10:00");
const server = await serverForFile({ now: NOW });

const printed = async (reader: Person, path: string) =>
  pdfText((await reader.send("GET", path)).bytes).replace(/\s+/g, " ");
const shown = async (reader: Person) =>
  (await reader.list<RefusedRecord>("/refused-records"))
    .flatMap((record) => refusedContents(record, "Australia/Brisbane"))
    .map(({ label, value }) => `${label} ${value}`);

test("a failed delivery of a cancelled job shows its drop, reason, note and position", async () => {
  const { driver, dispatcher, admin, jobAt } = await jobFirm(server);
  const job = await jobAt("at_drop");
  await dispatcher.patch(`/jobs/${job.id}`, { drop: { address: "5 Depot Rd, Yatala QLD" } });
  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  const attempt = { reason: "no_access", note: "Crane in the lane", lat: -27.44, lng: 153.06 };
  await driver.send("POST", "/failed-deliveries", {
    jobId: job.id,
    jobVersion: job.version,
    ...attempt,
  });

  const facts = await shown(dispatcher);
  expect(facts).toEqual([
    `Drop ${job.drop.address}`,
    `Job version ${job.version}`,
    "Note Crane in the lane",
    expect.stringMatching(/^Position .27\.44/),
    "Reason No access",
  ]);
  const text = await printed(admin, `/jobs/${job.id}/evidence`);
  for (const fact of facts) expect(text).toContain(fact);
});

test("a refused load check shows its questions and its rego of the time, and no stranger's", async () => {
  const { driver, admin, truck, jobAt } = await jobFirm(server);
  const stranger = await jobFirm(server);
  const job = await jobAt("cancelled");
  const { id: templateId, version: templateVersion, items } = BUILT_IN_CHECKLISTS.load;
  const reply = await driver.send("POST", "/checklist-responses", {
    jobId: job.id,
    templateId,
    templateVersion,
    answers: items.map(({ id }) => ({ itemId: id, result: "fail", note: "Slack strap" })),
    photoKeys: [await uploadPhoto(driver)],
    vehicleId: truck.id,
    weightKg: 4_350,
    booking: { vehicleId: stranger.truck.id, trailerIds: [], weightKg: 1, dangerousGoods: false },
    submittedAt: iso(NOW - HOUR),
  });
  expect(reply.status).toBe(409);
  await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW001" });

  const facts = (await shown(admin)).join("\n");
  expect(facts).toContain(`${items[0]!.text} Fail · Note: Slack strap`);
  expect(facts).toContain(`Vehicle ${truck.rego}`);
  expect(facts).toContain("Weight (kg) 4,350");
  expect(facts).toContain("Booked as Weight (kg): 1 · Dangerous goods: No");
  expect(await printed(admin, `/jobs/${job.id}/evidence`)).toContain("Fail · Note: Slack strap");
});

test("a shift's refused records are in its job's PDF and in the work and rest PDF", async () => {
  const { driver, admin, truck, jobAt } = await jobFirm(server);
  const shift = await startShift(driver, truck, { startAt: iso(NOW - 2 * HOUR) });
  const job = await jobAt("at_drop");
  await admin.patch(`/shifts/${shift.id}`, { endAt: iso(NOW), reason: "Went home" });
  const late = { endAt: iso(NOW - HOUR), previousEndAt: iso(NOW - 1), reason: "Parked at eight" };
  expect((await driver.send("PATCH", `/shifts/${shift.id}`, late)).status).toBe(409);

  const days = "from=2027-03-10&to=2027-03-10";
  for (const path of [
    `/jobs/${job.id}/evidence`,
    `/fatigue/drivers/${driver.id}/evidence?${days}`,
  ]) {
    expect(await printed(admin, path)).toContain("Reason Parked at eight");
  }
});

test("a kind or a field that has no words of its own is still shown", () => {
  const request = { id: "a", tyreDepth: 3, seenAt: NOW, answers: [1], spares: [{ note: "Bald" }] };
  expect(refusedContents({ kind: "tyre_check", request }, "Australia/Brisbane")).toEqual([
    { label: "Tyre depth", value: "3" },
    { label: "Seen", value: expect.stringContaining("9:00") },
    { label: "Question 1", value: "Option 2" },
    { label: "Spares", value: "Note: Bald" },
  ]);
});
