import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { addLicence } from "../compliance/testing";
import { confirmHistory, recordWork } from "../fatigue/testing";
import { addJob, jobRequest, moveJob, scheduleJob } from "../jobs/testing";
import { reportDefect, shiftRequest } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";

const now = Date.parse("2027-03-10T06:00:00+10:00");
const server = await serverForFile({ now });

async function firmWithTruck(licenceExpires = "2030-01-01") {
  const firm = await staffedFirm(server);
  await addLicence(firm.compliance, firm.driver.id, licenceExpires);
  await confirmHistory(firm.driver);
  const truck = await addVehicle(firm.admin);
  return { ...firm, truck, crew: { driverId: firm.driver.id, vehicleId: truck.id } };
}

const boardOf = (person, query = "from=2027-03-10&days=1") => person.get(`/schedule?${query}`);
const kinds = ({ flags }) => flags.map((flag) => flag.kind);

test("a driver whose licence expired yesterday is flagged, refused a job and refused a shift", async () => {
  const { dispatcher, driver, truck, crew } = await firmWithTruck("2027-03-09");
  const job = await addJob(dispatcher);
  const refused = { status: 409, body: { code: "driver_licence_expired" } };

  expect(
    await dispatcher.send("PATCH", `/jobs/${job.id}`, { ...crew, assignmentReason: "Urgent" }),
  ).toMatchObject(refused);
  expect(await dispatcher.send("PATCH", `/jobs/${job.id}`, { driverId: driver.id })).toMatchObject(
    refused,
  );
  expect(await dispatcher.send("POST", "/jobs", jobRequest(now, crew))).toMatchObject(refused);
  expect((await driver.send("POST", "/shifts", await shiftRequest(driver, truck))).status).toBe(
    409,
  );

  const board = await boardOf(dispatcher);
  expect(kinds(board.drivers[0])).toEqual(["licence_expired"]);
  expect(board.jobs).toMatchObject([{ status: "draft", driverId: null }]);
});

test("a red flag needs a reason, which the audit log keeps with the flag", async () => {
  const { admin, dispatcher, driver, truck, crew } = await firmWithTruck();
  await reportDefect(driver, truck, { critical: true });
  const job = await addJob(dispatcher);

  expect(
    await dispatcher.send("PATCH", `/jobs/${job.id}`, { ...crew, assignmentReason: "  " }),
  ).toMatchObject({
    status: 409,
    body: { code: "assignment_flagged", field: "assignmentReason" },
  });
  await dispatcher.patch(`/jobs/${job.id}`, { ...crew, assignmentReason: "Repair booked first" });

  expect(await admin.list(`/audit-entries?subjectId=${job.id}`)).toContainEqual(
    expect.objectContaining({
      after: { reason: "Repair booked first", flags: [expect.stringContaining("critical defect")] },
    }),
  );
  expect(kinds((await boardOf(dispatcher)).vehicles[0])).toEqual(["critical_defect"]);
});

test("a good plan turns red when the driver's real work arrives, and the offered start is accepted", async () => {
  const { dispatcher, driver, truck, crew } = await firmWithTruck();
  const job = await scheduleJob(dispatcher, driver, truck, {
    workMinutes: 300,
    windowEnd: iso(now + 2 * DAY),
  });
  expect((await boardOf(dispatcher)).jobs).toMatchObject([{ flags: [], onDriverPhone: false }]);

  await recordWork(driver, now - 12 * HOUR, now - 7 * HOUR);
  await recordWork(driver, now - 6 * HOUR, now - HOUR);
  const [flagged] = (await boardOf(dispatcher)).jobs;
  expect(kinds(flagged)).toEqual(["fatigue"]);

  const query = new URLSearchParams({
    ...crew,
    jobId: job.id,
    workMinutes: "300",
    plannedStart: flagged.earliestStart,
  });
  expect(await dispatcher.get(`/schedule/check?${query}`)).toMatchObject({
    flags: [],
    refusal: null,
  });
  expect(
    (await dispatcher.send("PATCH", `/jobs/${job.id}`, { plannedStart: flagged.earliestStart }))
      .status,
  ).toBe(200);
});

test("a day holds its own jobs, those that run into it and every draft, but none cancelled", async () => {
  const { dispatcher, driver, truck } = await firmWithTruck();
  const plan = (customer, hours, workMinutes) =>
    scheduleJob(dispatcher, driver, truck, {
      customer,
      workMinutes,
      plannedStart: iso(now + hours * HOUR),
    });
  await plan("Today", 1, 60);
  await plan("Overnight", 17, 120);
  await plan("Tomorrow", 30, 60);
  await plan("Next day", 42, 60);
  await moveJob(dispatcher, await plan("Cancelled", 28, 60), "cancelled", { reason: "Not needed" });
  await addJob(dispatcher, { customer: "Draft", pricingNotes: "$900" });

  const board = await boardOf(dispatcher, "from=2027-03-11&days=1");
  expect(board.jobs.map((job) => job.customer)).toEqual(["Overnight", "Tomorrow", "Draft"]);
  expect(JSON.stringify(board)).not.toContain("$900");
});

test("a driver who has left keeps a flagged row only while jobs are on it", async () => {
  const { admin, dispatcher, driver, truck } = await firmWithTruck();
  const job = await scheduleJob(dispatcher, driver, truck);
  await admin.patch(`/users/${driver.id}`, { active: false });
  expect((await boardOf(dispatcher)).drivers.map(kinds)).toEqual([["inactive"]]);
  await dispatcher.patch(`/jobs/${job.id}`, { driverId: null, vehicleId: null });
  expect((await boardOf(dispatcher)).drivers).toEqual([]);
});

test("the schedule is closed to drivers and to other firms, and refuses a bad period", async () => {
  const { dispatcher, driver, truck } = await firmWithTruck();
  await scheduleJob(dispatcher, driver, truck);
  const stranger = (await staffedFirm(server)).dispatcher;
  const statusOf = async (person, path) => (await person.send("GET", path)).status;

  expect((await boardOf(stranger)).jobs).toEqual([]);
  expect(
    await statusOf(stranger, `/schedule/check?driverId=${driver.id}&plannedStart=${iso(now)}`),
  ).toBe(404);
  expect(await statusOf(driver, "/schedule?from=2027-03-10")).toBe(403);
  expect(await statusOf(dispatcher, "/schedule?from=2027-03-10&days=8")).toBe(400);
  expect(await statusOf(dispatcher, "/schedule?from=2027-02-30")).toBe(400);
});
