import { setupCode } from "@tjd/server/accounts/sign-up";
import { MINUTE } from "@tjd/core/time/units";
import { signUpFirm } from "@tjd/server/accounts/testing";
import { PASSWORD } from "@tjd/server/testing/person";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { sign, takeStep } from "./support/jobs";
import { answerLoadCheck, openLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { startShiftInApp } from "./support/shifts";

test.use({ now: "2026-12-09T06:00:00+10:00", settings: { SIGN_UP: "link" } });

const chosen = (page, label) =>
  page.getByRole("combobox", { name: new RegExp(`^${label}`) }).locator("option:checked");

test("a truck that arrives after the job form has opened is still offered, and nothing typed is lost", async ({
  open,
  server,
  passTime,
}) => {
  const signUpCode = await setupCode(server);
  const owner = await signUpFirm(server, { drives: true, name: "Olive Owner", signUpCode });
  const page = await open(owner, "/office/job-form");
  await textbox(page, "Customer").fill("Kestrel Constructions");
  await addVehicle(owner, { rego: "XQ41KD" });
  await passTime(MINUTE);
  await expect(chosen(page, "Vehicle")).toHaveText("XQ41KD");
  await expect(chosen(page, "Driver")).toHaveText("Olive Owner");
  await expect(textbox(page, "Customer")).toHaveValue("Kestrel Constructions");
});

test("a new owner-driver gets from sign-up to a delivered job by following the screens", async ({
  open,
  server,
}) => {
  const geolocation = { latitude: -27.54, longitude: 153 };
  const page = await open(null, "/", { size: "phone", geolocation });
  const sheet = page.getByRole("dialog");
  const press = (name) => button(page, name).click();
  const fill = async (values, scope = page) => {
    for (const [label, value] of Object.entries(values)) await textbox(scope, label).fill(value);
  };

  await press("Continue");
  await page.getByRole("button", { name: /^Set up/ }).click();
  await fill({
    "Sign-up code": await setupCode(server),
    "Organisation name": "Tanner Haulage",
    ABN: "51 824 753 556",
    "Your name": "Mick Tanner",
    Email: "mick@example.com",
  });
  await page.getByRole("combobox", { name: "Time zone" }).selectOption({ label: "Brisbane" });
  await page.getByLabel("Password", { exact: true }).filter({ visible: true }).fill(PASSWORD);
  await page.getByRole("checkbox", { name: "I also drive" }).click();
  await press("Create organisation");

  // He goes straight to driving, and is sent back for what is missing.
  await expect(shown(page, "Add a vehicle")).toBeVisible();
  await page.getByRole("radio", { name: "Drive" }).click();
  await expect(shown(page, "No jobs today")).toBeVisible();
  await press("Start shift");
  await press("Add a vehicle");
  await button(page, "Add vehicle").first().click();
  await fill({ Rego: "xq41kd", Odometer: "120,000" }, sheet);
  await button(sheet, "Save").click();
  await expect(sheet).toBeHidden();
  await press("Back");

  await press("Create a job");
  await fill({
    Customer: "Kestrel Constructions",
    "Pickup address": "41 Medway St, Rocklea",
    "Drop address": "112 Darlington Dr, Yatala",
    "Load description": "7 pallets of blocks",
    Weight: "8,750",
  });
  await page
    .getByRole("textbox", { name: /^Earliest pickup/ })
    .first()
    .fill("9/12/2026");
  await page
    .getByRole("textbox", { name: /^Earliest pickup/ })
    .last()
    .fill("7:00");
  await page
    .getByRole("textbox", { name: /^Latest delivery/ })
    .first()
    .fill("9/12/2026");
  await page
    .getByRole("textbox", { name: /^Latest delivery/ })
    .last()
    .fill("15:00");
  await expect(chosen(page, "Vehicle")).toHaveText("XQ41KD");
  await press("Save job");
  await expect(button(page, "Drive this job")).toBeVisible();
  await press("Drive this job");
  await press("Accept job");
  await press("Back");

  await startShiftInApp(page);
  await press("Accept");
  await press("Continue");
  await goTo(page, "Active job");
  await takeStep(page, "Arrived at pickup");
  await openLoadCheck(page);
  await photographLoad(page);
  await answerLoadCheck(page, "8,750");
  await submitLoadCheck(page);
  await expect(shown(page, "Waiting for your approval")).toBeVisible();
  await press("Approve my own load");
  await press("Self-approve");
  await takeStep(page, "Depart");
  await takeStep(page, "Arrived at drop");
  await fill({ "Receiver name": "Paul Vella" });
  await sign(page);
  await press("Complete delivery");
  await expect(page.getByText("Delivery saved")).toBeVisible();

  await goTo(page, "More");
  await page.getByRole("radio", { name: "Office" }).click();
  await expect(button(page, "Delivered today: 1")).toBeVisible();
});
