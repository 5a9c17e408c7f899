import { signUpFirm } from "@tjd/server/accounts/testing";
import { PASSWORD } from "@tjd/server/testing/person";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { inspect } from "./support/look";

const press = (page, name) => button(page, name).first().click();

test("acceptance 1: a new firm's vehicle, driver and checklist are listed, and the driver has no jobs", async ({
  open,
  server,
}) => {
  const office = await open(await signUpFirm(server));
  const list = office.getByRole("main");
  const sheet = office.getByRole("dialog");

  await goTo(office, "Vehicles");
  await expect(list).toContainText("No vehicles yet");
  await press(office, "Add vehicle");
  await sheet.getByRole("textbox", { name: "Rego", exact: true }).fill("xq12ab");
  await sheet.getByRole("textbox", { name: "Odometer" }).fill("84,200");
  await press(sheet, "Save");
  await expect(list.getByRole("row", { name: "XQ12AB" })).toBeVisible();

  await goTo(office, "Templates");
  await press(office, "Edit checklist");
  await press(office, "Add item");
  await office.getByRole("textbox", { name: "What to check" }).last().fill("Tail lift works");
  await press(office, "Publish");
  await expect(office.getByRole("heading", { name: "Version 1" })).toBeVisible();
  await expect(list).toContainText("Tail lift works");

  await goTo(office, "People");
  await expect(list).toContainText("It's just you so far");
  await press(office, "Add person");
  await sheet.getByLabel("Name").fill("Priya Singh");
  await sheet.getByLabel("Email").fill("priya@example.com");
  await press(sheet, "Add and invite");
  const link = await office.getByTestId("link").innerText();
  await press(sheet, "Done");
  await expect(list.getByRole("row", { name: "Priya Singh" })).toContainText("Driver");

  const phone = await open(null, link, { size: "phone" });
  await phone.getByLabel("New password").fill(PASSWORD);
  await press(phone, "Save and sign in");
  await expect(phone).toHaveURL("/home");
  await expect(phone.getByRole("main")).toContainText("No jobs today");
  await inspect(phone, "first-home");
});
