import { addPerson } from "@tjd/server/accounts/testing";
import { addLicence } from "@tjd/server/compliance/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { scheduleJob } from "@tjd/server/jobs/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { button, mainOf, shown } from "./support/locators";
import { inspect } from "./support/look";
import { dragByMouse, jobIn, rowOf, spotIn } from "./support/scheduler";

const at = (time) => `2027-03-${time}:00+10:00`;

test.use({ now: at("10T04:00") });

test("a driver's cards, their order and today follow the planned start", async ({ open, firm }) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const book = (customer, opens, start) =>
    jobAt("scheduled", {
      customer,
      windowStart: at(opens),
      windowEnd: at("11T17:00"),
      plannedStart: at(start),
    });
  await book("Night Freight", "10T20:00", "11T03:00");
  await book("Second Co", "10T05:00", "10T11:00");
  await book("First Co", "10T08:00", "10T08:00");

  const page = await open(driver, "/home");
  await expect(mainOf(page).getByText(/^Start .*\d\d:\d\d/)).toHaveText([
    /08:00/,
    /11:00/,
    /11 Mar, 03:00/,
  ]);
  await expect(button(page, "2. Second Co")).toBeVisible();
  await button(page, "Night Freight").scrollIntoViewIfNeeded();
  await inspect(page, "home-planned-start");
  await button(page, "Night Freight").click();
  await expect(button(page, "Accept job")).toBeVisible();
  await expect(shown(page, /^Start .*11 Mar, 03:00/)).toBeVisible();
  await inspect(page, "job-planned-start");

  const office = await open(dispatcher, "/office/jobs");
  await expect(shown(office, /^Start .*11 Mar, 03:00/)).toBeVisible();
  await inspect(office, "jobs-planned-start");
});

test("a dragged job keeps its truck and trailer, which a job's breaks still hold", async ({
  open,
  firm,
}) => {
  const { admin, dispatcher, driver, truck, jobAt, read } = await withTruck(firm);
  const mei = await addPerson(admin, "driver", { name: "Mei Tran" });
  for (const { id } of [driver, mei]) await addLicence(admin, id, "2030-01-01");
  const trailerIds = [(await addVehicle(admin, { type: "trailer", rego: "TR1" })).id];
  const plan = (start, workMinutes) => ({
    plannedStart: at(start),
    windowEnd: at("10T23:00"),
    workMinutes,
  });
  await jobAt("scheduled", { ...plan("10T05:00", 600), trailerIds });
  const job = await jobAt("scheduled", { ...plan("10T15:00", 60), trailerIds });
  await scheduleJob(dispatcher, mei, await addVehicle(admin), plan("10T09:00", 60));

  const page = await open(dispatcher, "/office/scheduler");
  const chip = jobIn(rowOf(page, "Dana Driver"), job);
  await expect(chip).toHaveAccessibleName(/overlap/i);
  await dragByMouse(page, await spotIn(chip), await spotIn(rowOf(page, "Mei Tran"), 0.05));
  await expect(page.getByText(`Job 2 scheduled: Mei Tran, ${truck.rego}`)).toBeVisible();
  expect(await read(job)).toMatchObject({ driverId: mei.id, vehicleId: truck.id, trailerIds });

  await jobIn(rowOf(page, "Mei Tran"), job).press("Enter");
  const form = page.getByRole("dialog");
  await expect(form).toContainText("Another driver has the vehicle for job 1");
  await expect(form).toContainText("Another driver has trailer TR1 for job 1");
  await inspect(page, "scheduler-overlap");
});

test("a job that was delivered after its window says so in the list", async ({ open, firm }) => {
  const { dispatcher, jobAt } = await withTruck(firm);
  await jobAt("delivered", { windowStart: at("09T08:00"), windowEnd: at("09T17:00") });
  await jobAt("delivered");
  const page = await open(dispatcher, "/office/jobs?view=all");
  await expect(mainOf(page).getByText("Late", { exact: true })).toHaveCount(1);
});
