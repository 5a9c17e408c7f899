import { DAY } from "@tjd/core/time/units";
import { addPerson, signUpFirm } from "@tjd/server/accounts/testing";
import { addLicence } from "@tjd/server/compliance/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { addJob, scheduleJob } from "@tjd/server/jobs/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T06:00:00+10:00" });

test("a new firm's dashboard leads through its first steps", async ({ open, server }) => {
  const admin = await signUpFirm(server);
  await addVehicle(admin);
  const page = await open(admin, "/office", { size: "desktop" });
  await expect(page.getByText("1 of 4 done")).toBeVisible();
  await inspect(page, "dashboard-new");
  await page.getByRole("button", { name: "Invite a driver" }).click();
  await expect(page).toHaveURL(/people/);
});

test("the dashboard keeps itself fresh, puts a breach above lesser alerts and opens its counts", async ({
  open,
  firm,
  passTime,
}) => {
  const truck = await addVehicle(firm.admin);
  await addJob(firm.dispatcher, { customer: "Waiting Wares" });
  await scheduleJob(firm.dispatcher, firm.driver, truck, {
    windowEnd: "2027-03-10T11:25:00+10:00",
  });
  await startShift(firm.driver, truck);
  const page = await open(firm.dispatcher, "/office", { size: "desktop" });
  const main = page.getByRole("main");
  await expect(main.getByText("No open alerts")).toBeVisible();

  await passTime(5.5 * 3_600_000);
  const acknowledge = main.getByRole("button", { name: /^Acknowledge/ });
  await expect(acknowledge.first()).toHaveAccessibleName(/limit/, { timeout: 15_000 });
  await expect(main.getByRole("button", { name: /^Acknowledge.*Harbour Hardware/ })).toBeVisible();
  await inspect(page, "dashboard");

  const before = await acknowledge.count();
  await acknowledge.first().click();
  await expect(acknowledge).toHaveCount(before - 1);
  await main.getByRole("button", { name: "Draft: 1" }).click();
  await expect(page.getByRole("table")).toContainText("Waiting Wares");
  await expect(page.getByRole("table")).not.toContainText("Harbour Hardware");
});

test("each job count opens exactly its rows, whatever was searched before", async ({
  open,
  firm,
  passTime,
}) => {
  const { jobAt } = await withTruck(firm);
  const book = (status, customer) => jobAt(status, { customer, assignmentReason: "One run" });
  for (const status of ["delivered", "delivered", "cancelled"]) await book(status, "Yesterday Pty");
  await passTime(DAY);
  for (const status of ["delivered", "delivered", "cancelled", "draft"])
    await book(status, "Today Pty");
  const page = await open(firm.dispatcher, "/office", { size: "desktop" });
  const rows = page.getByRole("table").getByText(/Pty$/);
  const search = page.getByLabel("Search jobs");
  async function press(name: string) {
    await page.getByRole("navigation").getByText("Dashboard").click();
    await page.getByRole("button", { name }).click();
  }

  await press("Delivered today: 2");
  await expect(rows).toHaveText([/Today/, /Today/]);
  await inspect(page, "delivered-today");
  await page.getByRole("tab", { name: "Needs action" }).click();
  await search.pressSequentially("no such", { delay: 150 });
  await expect(page).toHaveURL(/search=no%20such/);
  await press("Draft: 1");
  await expect(rows).toHaveText([/Today/]);
  await expect(search).toHaveValue("");
  await search.fill("Yesterday");
  await expect(page.getByText("No jobs match")).toBeVisible();
  await press("1 cancelled today");
  await expect(rows).toHaveText([/Today/]);
});

test("the dashboard agrees with its bell when only expiries are open", async ({ open, firm }) => {
  for (const name of ["Ari Nguyen", "Bec Walsh", "Col Petrakis"]) {
    await addLicence(
      firm.compliance,
      (await addPerson(firm.admin, "driver", { name })).id,
      "2027-03-20",
    );
  }
  const page = await open(firm.dispatcher, "/office", { size: "desktop" });
  const acknowledge = page.getByRole("button", { name: /^Acknowledge/ });
  await expect(acknowledge).toHaveCount(3);
  await expect(page.getByText("No open alerts")).toBeHidden();
  await inspect(page, "dashboard-expiries");
  await page.getByRole("button", { name: "Alerts, 3 new" }).click();
  await expect(page).toHaveURL(/alerts/);
  await expect(acknowledge).toHaveCount(3);
});

test("the fatigue list's counts follow its search", async ({ open, firm }) => {
  await addPerson(firm.admin, "driver", { name: "Bec Walsh" });
  await startShift(firm.driver, await addVehicle(firm.admin));
  const page = await open(firm.dispatcher, "/office/fatigue", { size: "desktop" });
  const tabs = page.getByRole("main").getByRole("tab");
  await expect(tabs).toHaveText([/2$/, /1$/]);
  await page.getByRole("searchbox").fill("Bec");
  await expect(tabs).toHaveText([/1$/, /0$/]);
});
