import { addPerson, staffedFirm } from "@tjd/server/accounts/testing";
import { addLicence } from "@tjd/server/compliance/testing";
import { recordWork } from "@tjd/server/fatigue/testing";
import { addJob, scheduleJob } from "@tjd/server/jobs/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/look";
import { dragByFinger, dragByMouse, jobIn, rowOf, spotIn, unscheduled } from "./support/scheduler";

const DESKTOP = { size: "desktop" };
const utc = (time) => new Date(time).toISOString();

test.use({ now: "2027-03-31T06:00:00+10:00" });

test("acceptance 8: a job dragged onto a driver whose licence expired yesterday is refused", async ({
  open,
  firm,
}) => {
  const mei = await addPerson(firm.admin, "driver", { name: "Mei Tran" });
  await addLicence(firm.compliance, firm.driver.id, "2027-03-30");
  await addLicence(firm.compliance, mei.id, "2030-01-01");
  const truck = await addVehicle(firm.admin, { rego: "XQ42KD" });
  const job = await addJob(firm.dispatcher, { vehicleId: truck.id, workMinutes: 120 });
  const page = await open(firm.dispatcher, "/office/scheduler", DESKTOP);
  const [waiting, expired] = [jobIn(unscheduled(page), job), rowOf(page, "Dana Driver")];

  await dragByMouse(page, await spotIn(waiting), await spotIn(expired));
  await expect(
    page.getByText("Dana Driver cannot be scheduled: their licence has expired"),
  ).toBeVisible();
  await expect(expired.getByText("Licence expired")).toHaveCSS("color", "rgb(160, 3, 3)");
  await expect(waiting).toBeVisible();
  expect(await firm.dispatcher.get(`/jobs/${job.id}`)).toMatchObject({
    status: "draft",
    driverId: null,
  });

  await dragByMouse(page, await spotIn(waiting), await spotIn(rowOf(page, "Mei Tran")));
  await expect(page.getByText("Job 1 scheduled: Mei Tran, XQ42KD")).toBeVisible();
  await expect(jobIn(rowOf(page, "Mei Tran"), job)).toContainText("Not on phone");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await inspect(page, "scheduler-day");

  await dragByMouse(
    page,
    await spotIn(jobIn(rowOf(page, "Mei Tran"), job)),
    await spotIn(unscheduled(page)),
  );
  await page.getByRole("dialog").getByRole("button", { name: "Unschedule" }).click();
  await expect(waiting).toBeVisible();
});

test("by keyboard, a projected breach names its limit, wants a reason and offers a start that passes", async ({
  open,
  firm,
}) => {
  await addLicence(firm.compliance, firm.driver.id, "2030-01-01");
  await recordWork(
    firm.driver,
    Date.parse("2027-03-30T18:00+10:00"),
    Date.parse("2027-03-30T23:00+10:00"),
  );
  await recordWork(
    firm.driver,
    Date.parse("2027-03-31T00:00+10:00"),
    Date.parse("2027-03-31T05:00+10:00"),
  );
  await addVehicle(firm.admin, { rego: "XQ42KD" });
  const job = await addJob(firm.dispatcher, { windowEnd: "2027-04-01T12:00:00+10:00" });
  const page = await open(firm.dispatcher, "/office/scheduler", { size: "tablet" });
  const form = page.getByRole("dialog");

  await jobIn(unscheduled(page), job).press("Enter");
  await form.getByLabel("Driver").selectOption({ label: "Dana Driver" });
  await form.getByLabel("Vehicle").selectOption({ label: "XQ42KD" });
  await expect(form.getByText("Fatigue not checked")).toBeVisible();
  await form.getByLabel("Work time").fill("6 h");
  await expect(form.getByText("would pass the limit of 12 h of work in 24 h")).toBeVisible();
  await form.getByRole("button", { name: "Schedule job" }).press("Enter");
  await expect(form.getByLabel("Reason to go ahead")).toHaveAttribute("aria-invalid", "true");
  await inspect(page, "scheduler-form");

  await form.getByRole("button", { name: /^Start .* instead/ }).press("Enter");
  await expect(form.getByText("Break needed")).toBeVisible();
  await expect(form.getByLabel("Reason to go ahead")).toBeHidden();
  await form.getByRole("button", { name: "Schedule job" }).press("Enter");
  await expect(form).toBeHidden();

  await page.getByRole("radio", { name: "Vehicles" }).press("Space");
  await expect(jobIn(rowOf(page, "XQ42KD"), job)).toBeVisible();
});

test("a finger moves a job across a clock change, and it keeps its time on the clock", async ({
  open,
  server,
}) => {
  const firm = await staffedFirm(server, { organisation: { timezone: "Australia/Sydney" } });
  const window = {
    windowStart: "2027-04-02T08:00:00+11:00",
    windowEnd: "2027-04-05T08:00:00+10:00",
  };
  const job = await scheduleJob(firm.dispatcher, firm.driver, await addVehicle(firm.admin), {
    ...window,
    workMinutes: 90,
  });
  // Enough rows to scroll, which the browser would do in place of the drag.
  for (const letter of "EFGHIJ")
    await addPerson(firm.admin, "driver", { name: `${letter} Driver` });
  const page = await open(firm.dispatcher, "/office/scheduler?span=week", {
    size: "phone",
    hasTouch: true,
  });
  const row = rowOf(page, "Dana Driver");
  const plannedStart = async () => (await firm.dispatcher.get(`/jobs/${job.id}`)).plannedStart;

  const lifted = () => page.getByText("Job 1, Harbour Hardware").waitFor();
  await dragByFinger(
    page,
    await spotIn(jobIn(row, job)),
    await spotIn(rowOf(page, "E Driver"), 0.95),
    lifted,
  );
  await expect.poll(plannedStart).toBe(utc("2027-04-04T08:00:00+10:00"));
  await expect(jobIn(rowOf(page, "E Driver"), job)).toHaveAccessibleName(/Sun 4 Apr, 08:00/);
  await inspect(page, "scheduler-week");

  await page.getByRole("button", { name: "25 h day" }).tap();
  await expect(page).toHaveURL(/date=2027-04-04/);
  await jobIn(rowOf(page, "E Driver"), job).tap();
  await expect(page.getByLabel("Planned start time")).toHaveValue("08:00");
});
