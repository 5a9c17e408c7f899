import { addLicence } from "@tjd/server/compliance/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { generatedPhoto, pickFiles } from "./support/loads";
import { button } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const row = (page, text) => page.getByRole("row").filter({ hasText: text });

test("compliance adds, edits and deletes register items, which turn amber and red", async ({
  open,
  firm,
}) => {
  await addVehicle(firm.admin, { rego: "XQ12AB", odometerKm: 199_400 });
  const page = await open(firm.compliance, "/office/register");
  await button(page, "Add item").click();
  await page.getByLabel("For", { exact: true }).selectOption({ label: "Dana Driver" });
  await page.getByRole("textbox", { name: "Expiry date" }).fill("4/31/2027");
  await pickFiles(button(page, "Choose photo: Attachments"), await generatedPhoto());
  await expect(page.getByRole("button", { name: /^Open photo/ })).toBeVisible();
  await button(page, "Save item").click();
  await expect(page.getByText("Put the day first")).toBeVisible();
  await inspect(page, "register-form");
  await page.getByRole("textbox", { name: "Expiry date" }).fill("10/4/2027");
  await button(page, "Save item").click();
  await expect(row(page, "Dana Driver")).toContainText("Current");

  await button(page, "Add item").click();
  await page.getByLabel("Kind").selectOption({ label: "Maintenance" });
  await page.getByLabel("For", { exact: true }).selectOption({ label: "XQ12AB" });
  await page.getByLabel("Description").fill("B service");
  await page.getByLabel("Due at odometer").fill("200,000 km");
  await button(page, "Save item").click();
  await expect(row(page, "B service")).toContainText("Due soon");

  await button(page, "Driver licence").click();
  await expect(page.getByRole("button", { name: /^Open photo/ })).toBeVisible();
  await page.getByRole("textbox", { name: "Expiry date" }).fill("9 Mar 2027");
  await button(page, "Save item").click();
  await expect(row(page, "Dana Driver")).toContainText("Expired");
  await inspect(page, "register");

  await button(page, "B service").click();
  await button(page, "Delete").click();
  const question = page.getByRole("dialog", { name: /^Delete “B service/ });
  await question.getByRole("textbox").fill("Done early");
  await button(question, "Delete").click();
  await expect(row(page, "B service")).toBeHidden();
  await page.getByRole("tab", { name: "Archived" }).click();
  await expect(row(page, "B service")).toContainText("Archived");
});

test("a driver's renewal counts once compliance accepts it", async ({ open, firm }) => {
  await addLicence(firm.compliance, firm.driver.id, "2027-03-09");
  const page = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await expect(page.getByText("Driver licence expired on 9 Mar 2027")).toBeVisible();
  await button(page, "Send my licence").click();
  await pickFiles(button(page, "Take photo: Licence, front and back"), await generatedPhoto());
  await expect(page.getByRole("button", { name: /^Open photo/ })).toBeVisible();
  await page.getByRole("textbox", { name: "Expiry date" }).fill("9/3/32");
  await inspect(page, "my-licence");
  await button(page, "Send licence").click();
  await expect(
    page.getByRole("main").getByText("Waiting for the office", { exact: true }),
  ).toBeVisible();

  const office = await open(firm.compliance, "/office/register?tab=pending");
  await button(office, "Driver licence").click();
  await inspect(office, "register-renewal");
  await button(office, "Accept").click();
  await expect(office.getByRole("dialog")).toBeHidden();
  await page.reload();
  await expect(page.getByRole("main").getByText("Current", { exact: true })).toBeVisible();
});
