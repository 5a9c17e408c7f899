import type { Locator, Page } from "@playwright/test";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory, recordWork } from "@tjd/server/fatigue/testing";
import { endShift, startShift } from "@tjd/server/shifts/testing";
import type { Person } from "@tjd/server/testing/person";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { goTo } from "./support/browser";
import { expect, test as base } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { button, mainOf } from "./support/locators";
import { inspect } from "./support/look";

const SIX_AM = Date.parse("2027-06-07T06:00:00+10:00");

const test = base.extend<{
  workedFor(hours: number, minutes: number, seconds?: number): Promise<void>;
}>({
  // Moves on to a whole number of minutes after six, however long the test has taken so far.
  workedFor: ({ server, passTime }, use) =>
    use((hours, minutes, seconds = 5) =>
      passTime(SIX_AM + hours * HOUR + minutes * MINUTE + seconds * 1000 - server.now()),
    ),
});
test.use({ now: SIX_AM });

const gaugeOn = (page: Page) => page.getByTestId("fatigue-gauge").filter({ visible: true });

/** Starts a shift at six, and gives the options that open its phone. */
async function onShift({ admin, driver }: Record<"admin" | "driver", Person>) {
  await confirmHistory(driver);
  const located = await allowTracking(driver);
  await startShift(driver, await addVehicle(admin), { startAt: iso(SIX_AM) });
  return located;
}

async function fillTime(within: Locator, label: string, date: string, time: string) {
  await within.getByLabel(`${label} date`).fill(date);
  await within.getByLabel(`${label} time`).fill(time);
}

test("acceptance 4: warnings fire at 4:45 and 5:05 of unbroken work, and the alert at 5:15", async ({
  firm,
  open,
  workedFor,
}) => {
  const page = await open(firm.driver, "/home", await onShift(firm));
  const main = mainOf(page);

  await workedFor(4, 44);
  await expect(gaugeOn(page)).toContainText("Within these limits");
  await expect(main).not.toContainText("min warning");

  await workedFor(4, 45);
  await expect(page.getByText("Break due in 30 min. Stop work by 11:15")).toBeVisible();
  await workedFor(4, 55);
  await expect(main).toContainText("30 min warning");
  await inspect(page, "home-warning");

  await workedFor(5, 4);
  await expect(main).not.toContainText("10 min warning");
  await workedFor(5, 5);
  await expect(page.getByText("Break due in 10 min. Stop work by 11:15")).toBeVisible();
  await expect(main).toContainText("10 min warning");

  await workedFor(5, 15);
  await expect(main).toContainText("Work limit reached");
  await expect(gaugeOn(page)).toContainText("No work time left");
  const alerts = await firm.dispatcher.list("/alerts?kind=fatigue_warning,fatigue_breach");
  expect(alerts).toMatchObject([
    { kind: "fatigue_breach", occurredAt: iso(SIX_AM + 315 * MINUTE) },
    { kind: "fatigue_warning", occurredAt: iso(SIX_AM + 305 * MINUTE) },
    { kind: "fatigue_warning", occurredAt: iso(SIX_AM + 285 * MINUTE) },
  ]);
  const office = await open(firm.dispatcher, "/office");
  await expect(mainOf(office)).toContainText("Dana Driver: Work limit reached");
});

test("warnings fire with no signal, and a 14-minute break earns nothing", async ({
  firm,
  open,
  passTime,
  workedFor,
}) => {
  const page = await open(firm.driver, "/rest-log", await onShift(firm));
  await page.context().setOffline(true);

  await workedFor(4, 45);
  await expect(page.getByText("Break due in 30 min. Stop work by 11:15")).toBeVisible();
  await workedFor(4, 52);
  await button(page, "Start break").click();
  await expect(gaugeOn(page)).toContainText("On a break");
  await expect(mainOf(page)).not.toContainText("min warning");

  await passTime(14 * MINUTE);
  await expect(gaugeOn(page)).toContainText("Rest until 11:08");
  await inspect(page, "rest-log-break");
  await button(page, "End break").click();
  const warning = page.getByRole("dialog", { name: "This break is too short to count" });
  await expect(warning).toContainText("You have stopped for 14 min");
  await button(warning, "End break").click();
  await expect(gaugeOn(page)).toContainText("until the next rest is due, at 11:15");
  await expect(mainOf(page)).toContainText("10 min warning");
  await expect(mainOf(page)).toContainText("Short stop, 14 min");

  await workedFor(5, 15);
  await expect(mainOf(page)).toContainText("Work limit reached");
  await button(page, "Start break").click();
  await expect(gaugeOn(page)).toContainText("On a break");
  await passTime(15 * MINUTE);
  await button(page, "End break").click();
  await expect(gaugeOn(page)).toContainText("7 h 30 min of work in 8 h");
  await expect(gaugeOn(page)).toContainText("Working");
});

test("a silent phone's breach reaches the dashboard unconfirmed, and clears when its break syncs", async ({
  firm,
  open,
  passTime,
  workedFor,
}) => {
  const phone = await open(firm.driver, "/home", await onShift(firm));
  await phone.context().setOffline(true);
  await workedFor(3, 0);
  await button(phone, "Start break").click();
  await expect(gaugeOn(phone)).toContainText("On a break");
  await workedFor(3, 20);
  await button(phone, "End break").click();
  await expect(gaugeOn(phone)).toContainText("Working");

  await workedFor(5, 30);
  const office = await open(firm.dispatcher, "/office");
  const alert = mainOf(office).getByText(
    /Dana Driver: Work limit exceeded.*Unconfirmed, no contact since Mon 7 Jun, 06:00/,
  );
  await expect(alert).toBeVisible();

  await phone.context().setOffline(false);
  await expect.poll(() => firm.driver.list("/work-rest-entries")).toHaveLength(3);
  await passTime(15_000);
  await expect(alert).toBeHidden();

  await office.goto("/office/fatigue");
  await expect(mainOf(office)).toContainText(/2 h (19|20) min left/);
  await inspect(office, "fatigue-list");
  await mainOf(office).getByText("Dana Driver").click();
  await office.getByRole("button", { name: /Worked out before the phone synced/ }).click();
  await expect(mainOf(office)).toContainText("Cleared by a late entry");
});

test("an amendment keeps its original in view, for the driver and the office", async ({
  firm,
  open,
}) => {
  const { admin, driver, compliance } = firm;
  await confirmHistory(driver);
  for (const days of [6, 5, 4, 3]) {
    await recordWork(driver, SIX_AM - days * DAY, SIX_AM - days * DAY + 5 * HOUR);
    await recordWork(driver, SIX_AM - days * DAY + 6 * HOUR, SIX_AM - days * DAY + 10 * HOUR);
  }
  const shift = await startShift(driver, await addVehicle(admin), { startAt: iso(SIX_AM - DAY) });
  await endShift(driver, shift, { endAt: iso(SIX_AM - DAY + 6 * HOUR) });

  const page = await open(driver, "/rest-log", await allowTracking(driver));
  await expect(mainOf(page)).toContainText(
    "The 5.5 h from Sun 6 Jun, 06:00 held 5 h 30 min of work",
  );
  await expect(mainOf(page)).toContainText("Not an NHVR-approved electronic work diary");
  await page.getByRole("button", { name: /^Sun 6 Jun/ }).click();
  await inspect(page, "rest-log-breach");
  await button(page, "Amend 06:00 to 12:00").click();
  const sheet = page.getByRole("dialog", { name: "Amend work and rest" });
  await fillTime(sheet, "From", "6/6/2027", "09:00");
  await fillTime(sheet, "Until", "6/6/2027", "08:30");
  await sheet.getByLabel("Reason").fill("Forgot to tap Start break at Gatton");
  await button(sheet, "Save amendment").click();
  await expect(sheet).toContainText("The end must be after the start");
  await inspect(page, "amend");
  await sheet.getByLabel("Until time").fill("9.30 am");
  await button(sheet, "Save amendment").click();
  await expect(mainOf(page)).toContainText("Cleared by amendment");

  const office = await open(compliance, `/office/fatigue/${driver.id}`);
  for (const main of [mainOf(page), mainOf(office)]) {
    await expect(main).toContainText("Rest on Sun 6 Jun, 09:00 to 09:30");
    await expect(main).toContainText("Originally: Work 09:00 to 09:30");
    await expect(main).toContainText("Reason: Forgot to tap Start break at Gatton");
    await expect(main).toContainText("Cleared by amendment");
  }
  await inspect(office, "driver-fatigue");
  await button(office, "Earlier week").click();
  await expect(mainOf(office)).toContainText("Tue 25 May to 31 May 2027");
  await expect(mainOf(office)).not.toContainText("Gatton");
});

test("a new driver declares recent work, and the gauge follows the firm's own limits", async ({
  firm,
  open,
}) => {
  const office = await open(firm.compliance, "/office/fatigue-limits");
  await office.getByLabel("Most work in 24 h").fill("13 h");
  await button(office, "Save limits").click();
  await expect(mainOf(office)).toContainText("Custom limits");
  await expect(mainOf(office)).toContainText("Required");
  await office.getByLabel("Most work in 24 h").fill("6:30");
  await button(office, "Save limits").click();
  await expect(mainOf(office)).toContainText("Most work in 24 h: 6 h 30 min");
  await inspect(office, "limits");

  const page = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await expect(gaugeOn(page)).toContainText("History incomplete");
  await goTo(page, "Rest log");
  await button(page, "Confirm history").click();
  const sheet = page.getByRole("dialog", { name: "Confirm your rest" });
  await button(sheet, "Add work").click();
  await fillTime(sheet, "Work 1 start", "5/6/2027", "19:00");
  await fillTime(sheet, "Work 1 end", "5/6/2027", "23:00");
  await button(sheet, "Repeat for the next day").click();
  await inspect(page, "declare");
  await button(sheet, "Save and confirm").click();
  await expect(gaugeOn(page)).toContainText("Within these limits");
  await expect(gaugeOn(page)).toContainText("2 h 30 min");
  await expect(gaugeOn(page)).toContainText("6 h 30 min of work in 24 h (company limit)");
  await expect
    .poll(() => firm.compliance.list("/fatigue/drivers"))
    .toMatchObject([{ level: "ok", workLeftMin: 150 }]);
});
