import { isFinished, JOB_STATUSES } from "@tjd/core/jobs/states";
import { DAY, HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { signUpFirm, staffedFirm } from "../accounts/testing";
import { deliverJob } from "../deliveries/testing";
import { jobFirm } from "../jobs/test-firm";
import { addJob, moveJob, scheduleJob } from "../jobs/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";

const server = await serverForFile({ now: "2027-03-10T23:00:00+10:00" });

test("unfinished jobs always count, and finished ones until the firm's midnight", async () => {
  const { admin, dispatcher, driver } = await staffedFirm(server);
  const truck = await addVehicle(admin);
  await addJob(dispatcher);
  await scheduleJob(dispatcher, driver, truck);
  await moveJob(dispatcher, await scheduleJob(dispatcher, driver, truck), "cancelled", {
    reason: "Booked twice",
  });

  expect(await dispatcher.get("/dashboard")).toMatchObject({
    jobCounts: { draft: 1, scheduled: 1, cancelled: 1, delivered: 0 },
    has: { vehicle: true, driver: true, checklist: false, job: true },
  });
  server.clock.advance(HOUR);
  expect((await dispatcher.get("/dashboard")).jobCounts).toMatchObject({
    scheduled: 1,
    cancelled: 0,
  });
  expect((await driver.send("GET", "/dashboard")).status).toBe(403);
});

test("a new firm has nothing, whatever other firms hold", async () => {
  const { jobCounts, has } = await (await signUpFirm(server)).get("/dashboard");
  expect([...new Set(Object.values(jobCounts))]).toEqual([0]);
  expect([...new Set(Object.values(has))]).toEqual([false]);
});

test("each count is the length of the list that it opens", async () => {
  const { dispatcher, driver, jobAt } = await jobFirm(server);
  const details = { assignmentReason: "One run" };
  for (const status of JOB_STATUSES) await jobAt(status, details);
  const overnight = await jobAt("at_drop", details);
  server.clock.advance(DAY);
  await deliverJob(driver, overnight);
  await jobAt("delivered", details);
  await jobAt("cancelled", details);
  await (await jobFirm(server)).jobAt("delivered");

  const { jobCounts } = await dispatcher.get("/dashboard");
  expect(jobCounts).toMatchObject({ at_drop: 1, delivered: 2, cancelled: 1 });
  for (const status of JOB_STATUSES) {
    const view = isFinished(status) ? "finished_today" : "unfinished";
    expect(await dispatcher.list(`/jobs?status=${status}&view=${view}`)).toHaveLength(
      jobCounts[status],
    );
  }
  expect(await dispatcher.list(`/jobs?view=finished_today&driverId=${driver.id}`)).toHaveLength(3);
});
