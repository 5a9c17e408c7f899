import type { Page } from "@playwright/test";
import type { Shift } from "@tjd/core/contracts/shifts";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { trailOf } from "@tjd/server/gps/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { button, mainOf } from "./support/locators";
import { inspect } from "./support/look";
import { startShiftInApp } from "./support/shifts";

test.use({ now: "2027-06-07T06:00:00+10:00" });

const strip = (page: Page) => page.getByRole("status").filter({ hasText: "device's clock" });
const gauge = (page: Page) => page.getByTestId("fatigue-gauge").filter({ visible: true });

const ERRORS = { "1 h fast": HOUR, "1 h slow": -HOUR, "24 h slow": -DAY };

for (const [words, error] of Object.entries(ERRORS)) {
  test(`a clock ${words} changes no count, through a restart and being put right`, async ({
    open,
    firm: { admin, driver },
    server,
    passTime,
  }) => {
    test.slow();
    await confirmHistory(driver);
    const { rego } = await addVehicle(admin);
    const page = await open(null, "/home", { ...(await allowTracking(driver)), offlineCopy: true });
    await page.clock.setSystemTime(server.now() + error);
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await signInAt(page, driver);
    await button(page, "Start shift").waitFor();

    await page.context().setOffline(true);
    await page.reload();
    await expect(strip(page)).toContainText(words);
    await startShiftInApp(page, { rego });
    await button(page, "Start break").waitFor();
    const startedAt = server.now();
    await passTime(4 * HOUR + 20 * MINUTE);
    await expect(gauge(page)).toContainText(/(?<!h )5[2-5] min/);
    await inspect(page, `clock-${words}`);

    await page.clock.setSystemTime(server.now());
    await expect(strip(page)).toBeHidden();
    await expect(gauge(page)).toContainText(/(?<!h )5[2-5] min/);
    await page.context().setOffline(false);
    await expect.poll(() => admin.list("/shifts")).toHaveLength(1);
    const [shift] = await admin.list<Shift>("/shifts");
    await expect.poll(async () => (await trailOf(admin, shift.id)).points.length).toBeTruthy();
    const [first] = (await trailOf(admin, shift.id)).points;
    for (const at of [shift.startAt, first.at])
      expect(Math.abs(new Date(at).getTime() - startedAt)).toBeLessThan(MINUTE);
    expect(Math.abs(shift.clockOffsetMs! - error)).toBeLessThan(MINUTE);

    await passTime(30 * MINUTE);
    await expect(mainOf(page)).toContainText("30 min warning");
    expect(await admin.list("/fatigue/breaches")).toEqual([]);
    await passTime(55 * MINUTE);
    expect(await admin.list("/fatigue/breaches")).toHaveLength(1);
  });
}

test("a count that rests on a guess at the time gives no all-clear until there is signal", async ({
  open,
  firm: { admin, driver },
  server,
}) => {
  await confirmHistory(driver);
  const { rego } = await addVehicle(admin);
  const page = await open(null, "/home", { ...(await allowTracking(driver)), offlineCopy: true });
  await signInAt(page, driver);
  await startShiftInApp(page, { rego });
  await button(page, "Start break").waitFor();
  await expect(gauge(page)).not.toContainText("Unconfirmed");

  await page.context().setOffline(true);
  const home = page.url();
  await page.goto("about:blank");
  await page.clock.setSystemTime(server.now() - HOUR);
  await page.goto(home);
  await expect(strip(page)).toContainText("was changed");
  await expect(gauge(page)).toContainText("Unconfirmed");
  await inspect(page, "clock-unconfirmed");

  await page.context().setOffline(false);
  await expect(strip(page)).toContainText("slow");
  await expect(gauge(page)).not.toContainText("Unconfirmed");
});

test("the office reads how far out the clock was, with no doubt cast on the time", async ({
  open,
  firm: { admin, driver },
  server,
}) => {
  await confirmHistory(driver);
  const { rego } = await addVehicle(admin);
  const page = await open(null, "/home", await allowTracking(driver));
  await page.clock.setSystemTime(server.now() + HOUR);
  await signInAt(page, driver);
  await startShiftInApp(page, { rego });
  await expect.poll(() => admin.list("/shifts")).toHaveLength(1);

  const [shift] = await admin.list<Shift>("/shifts");
  const office = await open(admin, `/office/shifts/${shift.id}`);
  await expect(mainOf(office)).toContainText("Device clock 1 h fast. Recorded in server time");
  await inspect(office, "office-shift-clock");
});
