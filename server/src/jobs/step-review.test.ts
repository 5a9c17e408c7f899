import { expect, test } from "vitest";
import { pdfText } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { jobFirm } from "./test-firm";
import { jobRowById } from "./queries";
import { changesMissed } from "./step-review";
import { moveJob } from "./testing";
import { versionHad } from "./versions";

const server = await serverForFile();

const [old, moved] = [{ address: "1 Old Rd" }, { address: "2 New St" }];

test.each([
  ["accepted", "at_pickup", { pickup: moved }, ["pickup"]],
  ["loaded", "in_transit", { expectedItemCount: 8 }, ["load"]],
  ["in_transit", "at_drop", { drop: moved }, ["drop"]],
  ["scheduled", "accepted", { pickup: moved }, []],
  ["accepted", "at_pickup", { drop: moved }, []],
  ["in_transit", "at_drop", { instructions: "Gate 2", pricingNotes: "$900" }, []],
  ["in_transit", "at_drop", { drop: { ...old, lat: -27, lng: 153 } }, []],
])(
  "a step from %s to %s that missed %j stands, with %j to review",
  async (from, to, edit, missed) => {
    const { jobAt, read, alertsOn, admin, driver } = await jobFirm(server);
    const job = await jobAt(from, { pickup: old, drop: old });
    await admin.patch(`/jobs/${job.id}`, edit);
    const step = await moveJob(driver, job, to, { jobVersion: job.version });
    expect(step.missedChanges).toEqual(missed);
    expect((await read(job)).status).toBe(to);
    expect(await alertsOn(job, "step_review")).toHaveLength(missed.length);
  },
);

test("an arrival at the old drop says so for good, in the history and the evidence", async () => {
  const { jobAt, historyOf, admin, driver } = await jobFirm(server);
  const job = await jobAt("in_transit", { drop: old });
  await admin.patch(`/jobs/${job.id}`, { drop: moved });
  await moveJob(driver, job, "at_drop", { jobVersion: job.version });
  await admin.patch(`/jobs/${job.id}`, { drop: old });
  expect(await historyOf(job)).toContainEqual(
    expect.objectContaining({ status: "at_drop", address: "1 Old Rd", missedChanges: ["drop"] }),
  );
  const { bytes } = await admin.send("GET", `/jobs/${job.id}/evidence`);
  expect(pdfText(bytes)).toContain("1 Old Rd The driver did not have the change of drop");
});

test("a step on the latest version, named or not, reads no version from the database", async () => {
  const { jobAt, admin, driver } = await jobFirm(server);
  const { id } = await jobAt("accepted");
  await admin.patch(`/jobs/${id}`, { pickup: moved });
  const job = await jobRowById(server.db, id);
  const write = { db: null, caller: driver.user, now: job.versionAt + 2 };
  for (const request of [{ jobVersion: 2 }, { at: job.versionAt + 1 }]) {
    const madeOn = await versionHad(write, { job, rights: { drives: true } }, request);
    expect(madeOn.jobVersion).toBe(2);
    expect(await changesMissed(write, job, "at_pickup", madeOn)).toEqual([]);
  }
});
