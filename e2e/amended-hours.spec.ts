import type { Page } from "@playwright/test";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { inspect } from "./support/look";
import { goTo } from "./support/browser";
import { endShiftInApp, fillShiftChecklist } from "./support/shifts";

test.use({ now: "2027-03-10T06:00:00+10:00" });

const button = (page: Page, name: string) => page.getByRole("button", { name });
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function enterEnd(page: Page, time: string, action: string): Promise<void> {
  await page.getByLabel("Ended date").fill("10/3/2027");
  await page.getByLabel("Ended time").fill(time);
  await page.getByLabel("Why is the time being entered afterwards?").fill("Ended it from home");
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
  await button(page, "Start shift").waitFor();
}

test("an end corrected with no signal shows as an amendment, and the office gets it with its breach", async ({
  open,
  firm,
  passTime,
}) => {
  const { admin, driver } = firm;
  await confirmHistory(driver);
  const tracking = await allowTracking(driver);
  await startShift(driver, await addVehicle(admin));
  await passTime(6.5 * HOUR);
  const phone = await open(driver, "/home", tracking);
  await button(phone, "End shift").waitFor();
  await phone.context().setOffline(true);
  await endShiftInApp(phone);
  await button(phone, "Correct the end time").click();
  await enterEnd(phone, "10:30", "Save");
  await goTo(phone, "Rest log");
  await shown(phone, "Shift ended on Wed 10 Mar, 10:30");
  await shown(phone, /^Originally: Shift ended 12:3\d; Work 10:30/);
  await shown(phone, "Cleared by amendment");
  await phone.getByText("Reason: Ended it from home").scrollIntoViewIfNeeded();
  await inspect(phone, "amended-end-offline");

  await phone.context().setOffline(false);
  await expect
    .poll(() => admin.list("/alerts?kind=work_amended"), { timeout: 15_000 })
    .toHaveLength(1);
  const office = await open(admin, "/office/alerts");
  await shown(office, /That removes 2 h/);
  await inspect(office, "amended-end-alert");
  await office.goto(`/office/fatigue/${driver.id}`);
  await shown(office, /^Originally: Shift ended 12:3\d; Work 10:30/);
  await shown(office, "Cleared by amendment");
  await office.getByText("Reason: Ended it from home").scrollIntoViewIfNeeded();
  await inspect(office, "amended-end");
});

test("a driver who breaks in yesterday's shift, then enters its end, is off duty", async ({
  open,
  firm,
  passTime,
}) => {
  const { admin, driver } = firm;
  await confirmHistory(driver);
  const tracking = await allowTracking(driver);
  await startShift(driver, await addVehicle(admin));
  await passTime(24 * HOUR);
  const phone = await open(driver, "/home", tracking);
  await button(phone, "End shift").waitFor();
  await phone.context().setOffline(true);
  await button(phone, "Start break").first().click();
  await button(phone, "End break").waitFor();
  await passTime(20 * MINUTE);
  await button(phone, "End break").click();
  await phone
    .getByRole("dialog")
    .or(phone.getByRole("alertdialog"))
    .getByRole("button", { name: "End break" })
    .click();
  await button(phone, "Start break").first().waitFor();
  await button(phone, "Enter when it ended").click();
  await enterEnd(phone, "10:00", "End shift");
  await goTo(phone, "Rest log");
  await shown(phone, "Off duty");
  await shown(phone, /^Originally: Shift still open/);
  await inspect(phone, "entered-end-off-duty");

  await phone.context().setOffline(false);
  await expect
    .poll(() => admin.list("/shifts"), { timeout: 15_000 })
    .toMatchObject([{ ending: "entered" }]);
  await passTime(7 * HOUR);
  expect(await admin.list("/fatigue/drivers")).toMatchObject([{ state: "off" }]);
  expect(await admin.list("/alerts?kind=fatigue_breach&open=true")).toEqual([]);
});

test("a driver who returns to a checklist is asked when work began", async ({
  open,
  firm,
  passTime,
}) => {
  const { admin, driver } = firm;
  await addVehicle(admin);
  await confirmHistory(driver);
  const phone = await open(driver, "/home", await allowTracking(driver));
  await button(phone, "Start shift").click();
  await fillShiftChecklist(phone);
  await passTime(170 * MINUTE);
  await phone.reload();
  await shown(phone, "8 of 8 answered");
  await button(phone, "Submit checklist").click();
  await shown(phone, "Say when work began");
  await inspect(phone, "work-began");

  await phone.getByRole("radio", { name: "At another time" }).click();
  await phone.getByLabel("Work started date").fill("10/3/2027");
  await phone.getByLabel("Work started time").fill("08:30");
  await phone.getByLabel("Why did work start then?").fill("Sent home until the truck was back");
  await inspect(phone, "work-began-typed");
  await button(phone, "Submit checklist").click();
  await expect
    .poll(() => admin.list("/shifts"))
    .toMatchObject([{ workStartAt: "2027-03-09T22:30:00.000Z" }]);
  await goTo(phone, "Rest log");
  await shown(phone, "Work started on Wed 10 Mar, 08:30");
  await shown(phone, "Originally: Checklist opened 06:00");
});
