import { firmAtPickup, loadJob } from "@tjd/server/loads/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { parse } from "csv-parse/sync";
import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const approval = (page) => page.getByRole("row").filter({ hasText: "Load check: approved" });
const follow = (page, name) => approval(page).getByRole("link", { name }).click();

test("an entry leads to its job, its driver and its truck", async ({ open, server }) => {
  const { admin, compliance, driver, vehicle: truck, job } = await firmAtPickup(server);
  await loadJob(driver, admin, job);
  const page = await open(admin, "/office/audit");
  await expect(approval(page)).toBeVisible();
  await inspect(page, "audit-names");

  for (const [name, field] of [
    [truck.rego, /^Reg/],
    ["Dana Driver", /name/i],
  ]) {
    await follow(page, name);
    await expect(page.getByRole("dialog").getByRole("textbox", { name: field })).toHaveValue(name);
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await page.goBack();
  }
  await button(page, "Load check: approved").click();
  await inspect(page, "audit-approval");
  await page
    .getByRole("dialog")
    .getByRole("link", { name: `Job ${job.number}` })
    .click();
  await expect(page).toHaveURL(`/office/jobs/${job.id}`);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  const other = await open(compliance, "/office/audit");
  await follow(other, "Dana Driver");
  await expect(other).toHaveURL(`/office/fatigue/${driver.id}`);
});

test("the log is searched, narrowed by date and exported", async ({ open, server }) => {
  const { admin, driver, job } = await firmAtPickup(server);
  await loadJob(driver, admin, job);
  for (let count = 0; count < 60; count++) await addVehicle(admin);
  const page = await open(admin, "/office/audit");
  await expect(button(page, "Show more")).toBeVisible();
  await page.getByPlaceholder(/^Search/).fill(`job ${job.number} dana approved`);
  await expect(page.getByRole("row")).toHaveCount(2);
  await expect(approval(page)).toBeVisible();

  const [from, to] = ["From", "To"].map((name) => page.getByRole("textbox", { name, exact: true }));
  await from.fill("11/03/2027");
  await expect(page.getByText("No entries match")).toBeVisible();
  await to.fill("10/03/2027");
  await expect(page.getByText("Must not be before From")).toBeVisible();
  await from.fill("10/03/2027");
  await expect(approval(page)).toBeVisible();
  await inspect(page, "audit-search");

  const [file] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export CSV").click(),
  ]);
  expect(parse(await readFile(await file.path()), { bom: true, columns: true })).toMatchObject([
    { What: "Load check: approved", About: expect.stringContaining("Dana Driver") },
  ]);
});
