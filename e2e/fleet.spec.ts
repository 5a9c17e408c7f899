import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { inspect } from "./support/look";

test("compliance adds, edits and retires a vehicle, typing as people do", async ({
  open,
  firm,
}) => {
  await addVehicle(firm.admin, {
    rego: "TAKEN1",
    description: "Kenworth T610",
    type: "prime_mover",
  });
  const page = await open(firm.compliance, "/office/vehicles");
  const save = page.getByRole("button", { name: "Save" });
  await page.getByRole("button", { name: "Add vehicle" }).click();
  await page.getByRole("textbox", { name: "Rego", exact: true }).fill("taken 1");
  await page.getByRole("textbox", { name: "Odometer" }).fill("84,200 km");
  await page.getByRole("textbox", { name: "Payload limit" }).fill("8.5 t");
  await page.getByRole("combobox", { name: "Licence class needed" }).selectOption({ label: "HR" });
  await save.click();
  await expect(page.getByText("TAKEN1 is already in your fleet")).toBeVisible();
  await inspect(page, "vehicle-sheet");

  await page.getByRole("textbox", { name: "Rego", exact: true }).fill("xq-12 ab");
  await save.click();
  await expect(page.getByRole("main").getByText("8,500 kg")).toBeVisible();
  await inspect(page, "vehicles");
  expect(await firm.admin.list("/vehicles")).toMatchObject([
    {},
    { rego: "XQ12AB", odometerKm: 84_200, licenceClass: "HR" },
  ]);

  await page.getByRole("main").getByText("XQ12AB").click();
  await page.getByRole("button", { name: "Retire" }).click();
  await page
    .getByRole("dialog", { name: "Retire XQ12AB?" })
    .getByRole("button", { name: "Retire" })
    .click();
  await expect(page.getByRole("main").getByText("XQ12AB")).toHaveCount(0);
  await page.getByRole("tab", { name: "Retired" }).click();
  await expect(page.getByRole("main").getByText("XQ12AB")).toBeVisible();
});

test("each published checklist is a new version, and drivers get the newest", async ({
  open,
  firm,
}) => {
  await addVehicle(firm.admin);
  const page = await open(firm.compliance, "/office/templates");
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();
  await expect(page.getByText("Built-in checklist")).toBeVisible();
  await press("Edit checklist");
  await press("Add item");
  await press("Publish");
  await expect(page.getByText("Required")).toBeVisible();
  await page
    .getByRole("textbox", { name: "What to check" })
    .last()
    .fill("Fridge unit holds temperature");
  await page.getByRole("checkbox", { name: "Photo needed" }).last().click();
  await press("Move item 12 up");
  await inspect(page, "checklist-editor");
  await press("Publish");
  await expect(page.getByRole("heading", { name: "Version 1" })).toBeVisible();

  await press("Edit checklist");
  await press("Remove item 1");
  await press("Publish");
  await expect(page.getByRole("heading", { name: "Version 2" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Version 1" })).toBeVisible();
  await inspect(page, "templates");

  const driver = await open(firm.driver, "/shift-checklist", await allowTracking(firm.driver));
  await driver
    .getByRole("radiogroup", { name: "Fridge unit" })
    .getByRole("radio", { name: "Pass" })
    .click();
  await expect(driver.getByRole("radiogroup", { name: "I am rested" })).toHaveCount(0);
  await driver.getByRole("button", { name: "Submit checklist" }).click();
  await expect(driver.getByText(/Add at least one photo|Add a photo/)).toBeVisible();
});
