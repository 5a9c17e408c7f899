import { signUpFirm } from "@tjd/server/accounts/testing";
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
