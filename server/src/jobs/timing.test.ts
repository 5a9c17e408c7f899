import { isLate } from "@tjd/core/jobs/lateness";
import { LIMITS } from "@tjd/core/limits";
import { expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";
import { jobFirm } from "./test-firm";

const at = (time) => new Date(`2027-03-${time}:00+10:00`).toISOString();
const server = await serverForFile({ now: Date.parse(at("10T12:00")) });

const newsFor = async (driver) =>
  (await driver.get("/me/workset")).alerts
    .filter(({ kind }) => kind === "job_changed")
    .map(({ message }) => message);

test("a moved start reaches the driver's alert, the list and reports", async () => {
  const { dispatcher, driver, jobAt } = await jobFirm(server);
  const job = await jobAt("scheduled", { windowStart: at("10T20:00"), windowEnd: at("11T17:00") });
  const moved = { plannedStart: at("11T03:00") };
  await dispatcher.patch(`/jobs/${job.id}`, moved);
  expect((await newsFor(driver)).join()).toContain("now starts Thu 11 Mar, 03:00 AEST");
  expect(await dispatcher.list("/jobs")).toMatchObject([moved]);
  const report = await dispatcher.post("/reports/run", {
    entity: "jobs",
    fields: ["plannedStart"],
  });
  expect(report.items).toMatchObject([moved]);
});

test.each([
  ["10T23:30", "Australia/Sydney", 1],
  ["11T00:30", "Australia/Perth", 0],
])(
  "a job at %s, booked in %s, is today's by the firm's calendar",
  async (start, timezone, told) => {
    const { driver, jobAt } = await jobFirm(server);
    await jobAt("scheduled", { plannedStart: at(start), timezone });
    expect(await newsFor(driver)).toHaveLength(told);
  },
);

test("a job that was begun ahead of its day is today's for the driver who takes it over", async () => {
  const { admin, jobAt } = await jobFirm(server);
  const job = await jobAt("in_transit", { plannedStart: at("11T03:00") });
  const relief = await addPerson(admin, "driver");
  await admin.patch(`/jobs/${job.id}`, { driverId: relief.id });
  expect(await newsFor(relief)).toEqual([expect.stringContaining("is yours today")]);
});

test("a driver's daily limit counts jobs on the day that they are planned for", async () => {
  const { dispatcher, jobAt } = await jobFirm(server);
  for (let count = 0; count < LIMITS.jobsPerDriverPerDay; count++) await jobAt("scheduled");
  const { id } = await jobAt("scheduled", { plannedStart: at("11T03:00") });
  const back = await dispatcher.send("PATCH", `/jobs/${id}`, { plannedStart: at("10T15:00") });
  expect(back.body.code).toBe("limit_reached");
});

test.each([
  ["10T11:59", true],
  ["10T12:00", false],
])("delivered at noon and due by %s, list, report and alert agree", async (due, late) => {
  const { dispatcher, jobAt, alertsOn } = await jobFirm(server);
  const job = await jobAt("delivered", { windowStart: at("10T06:00"), windowEnd: at(due) });
  const [listed] = await dispatcher.list("/jobs");
  expect(isLate(listed, Date.parse(at("12T12:00")))).toBe(late);
  const report = await dispatcher.post("/reports/run", { entity: "jobs", fields: ["late"] });
  expect(report.items).toMatchObject([{ late }]);
  expect((await alertsOn(job, "job_late")).some((alert) => !alert.resolution)).toBe(late);
});
