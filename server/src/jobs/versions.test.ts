import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { savepoint, transact } from "../http/transact";
import { serverForFile } from "../testing/server-for-file";
import { jobRowById, updateJob } from "./queries";
import { jobFirm } from "./test-firm";
import { moveJob } from "./testing";
import { versionsOf } from "./version-queries";
import { jobAtVersion } from "./versions";

const server = await serverForFile();

test("each change adds a version that says who made it, and none can be altered", async () => {
  const { jobAt, admin, dispatcher } = await jobFirm(server);
  const { id } = await jobAt("scheduled", { expectedItemCount: 6 });
  await admin.patch(`/jobs/${id}`, { expectedItemCount: 8 });
  const job = (await jobRowById(server.db, id))!;
  expect(await versionsOf(server.db, job)).toMatchObject([
    { version: 1, expectedItemCount: 6, byUserId: dispatcher.id },
    { version: 2, expectedItemCount: 8, byUserId: admin.id },
  ]);
  expect(await jobAtVersion(server.db, job, 1)).toMatchObject({ expectedItemCount: 6 });
  const edit = server.db.updateTable("jobVersions").set({ customer: "Other" });
  await expect(edit.execute()).rejects.toThrow("append-only");
});

test("a step keeps the version that it names, and one that names none gets that of its time", async () => {
  const { jobAt, admin, driver } = await jobFirm(server);
  const job = await jobAt("scheduled");
  const at = iso(server.now() - MINUTE);
  await admin.patch(`/jobs/${job.id}`, { instructions: "Gate 2" });
  expect(await moveJob(driver, job, "accepted", { at })).toMatchObject({
    jobVersion: 1,
    jobVersionInferred: true,
  });
  expect(await moveJob(driver, job, "at_pickup", { jobVersion: 1 })).toMatchObject({
    jobVersion: 1,
    jobVersionInferred: false,
  });
});

test.each([1, 99])("version %i, which the driver never had, counts as left out", async (named) => {
  const { jobAt, admin, driver, truck } = await jobFirm(server);
  const job = await jobAt("draft");
  const at = iso(server.now() - MINUTE);
  await admin.patch(`/jobs/${job.id}`, { driverId: driver.id, vehicleId: truck.id });
  expect(await moveJob(driver, job, "accepted", { at, jobVersion: named })).toMatchObject({
    jobVersion: 2,
    jobVersionInferred: true,
  });
});

test("a change that was rolled back leaves no trace in the next version", async () => {
  const { jobAt } = await jobFirm(server);
  const job = await jobAt("scheduled", { expectedItemCount: 6 });
  const changed = await transact({ ...server, now: server.now() }, async (work) => {
    const rollBack = await savepoint(work);
    await updateJob(work, job, { expectedItemCount: 8 });
    await rollBack();
    return updateJob(work, job, { weightKg: 900 });
  });
  expect(changed).toMatchObject({ version: 2, expectedItemCount: 6, weightKg: 900 });
  expect(changed).toEqual(await jobRowById(server.db, job.id));
});
