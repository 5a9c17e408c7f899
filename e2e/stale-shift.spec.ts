import type { Page } from "@playwright/test";
import type { FatigueBreach } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { sendPoints, trailOf } from "@tjd/server/gps/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { inspect } from "./support/look";

const START = Date.parse("2027-03-10T12:00:00+10:00");
test.use({ now: START });

async function enterEnd(page: Page, time: string, reason: string): Promise<void> {
  await page.getByLabel("Ended date").fill("10/3/2027");
  await page.getByLabel("Ended time").fill(time);
  await page.getByLabel("Why is the time being entered afterwards?").fill(reason);
}

test("a shift left open overnight is closed with a reason, and fatigue and the trail follow", async ({
  open,
  firm,
  passTime,
}) => {
  const { admin, dispatcher, driver } = firm;
  await confirmHistory(driver);
  await allowTracking(driver);
  const shift = await startShift(driver, await addVehicle(admin), { startAt: iso(START) });
  await passTime(19 * HOUR);
  // A point a minute heading south: four hours of work, then the drive home.
  const points = Array.from({ length: 300 }, (_, minute) => ({
    at: START + (minute + 0.5) * MINUTE,
    lat: -27 - minute / 200,
    lng: 153,
  }));
  await sendPoints(driver, shift.id, points);
  const breaches = () => admin.list<FatigueBreach>(`/fatigue/breaches?driverId=${driver.id}`);
  expect((await trailOf(admin, shift.id)).points).toHaveLength(300);
  expect((await breaches()).map(({ clearedBy }) => clearedBy)).toContain(null);

  const office = await open(dispatcher, "/office/alerts");
  await office
    .getByRole("main")
    .getByText(/has been open since Wed 10 Mar, 12:00/)
    .waitFor();
  await office.goto(`/office/shifts/${shift.id}`);
  await expect(office.getByText("This shift has been open over 18 hours")).toBeVisible();
  await office.getByRole("button", { name: "End shift" }).click();
  await expect(office.getByLabel("Ended time")).toHaveValue("");
  await enterEnd(office, "4pm", "Dana rang: finished at four");
  await inspect(office, "office-end-shift");
  await office.getByRole("button", { name: "Save" }).click();
  await expect(office.getByText("End time entered afterwards")).toBeVisible();
  await inspect(office, "office-shift-closed");

  expect((await trailOf(admin, shift.id)).points).toHaveLength(240);
  expect(new Set((await breaches()).map(({ clearedBy }) => clearedBy))).toEqual(
    new Set(["amendment"]),
  );
  expect(await admin.list("/alerts?kind=shift_stale&open=true")).toEqual([]);
});

test("after 14 hours the driver is asked whether the shift has ended, and enters when", async ({
  open,
  firm,
  passTime,
}) => {
  const { admin, driver } = firm;
  const tracking = await allowTracking(driver);
  await startShift(driver, await addVehicle(admin), { startAt: iso(START) });
  await passTime(14 * HOUR);
  const page = await open(driver, "/home", tracking);
  await expect(page.getByText("Has this shift ended?")).toBeVisible();
  await inspect(page, "home-stale");

  await page.getByRole("button", { name: "Enter when it ended" }).click();
  const end = page.getByRole("dialog").getByRole("button", { name: "End shift" });
  await enterEnd(page, "11:00", "Forgot");
  await end.click();
  await expect(page.getByText("The end must be after the shift's start")).toBeVisible();
  await inspect(page, "end-shift");
  await page.getByLabel("Ended time").fill("16:30");
  await end.click();

  await expect(page.getByText(/Your last shift ended .*16:30/)).toBeVisible();
  await expect
    .poll(() => admin.list("/shifts"))
    .toMatchObject([{ endAt: iso(START + 4.5 * HOUR), ending: "entered" }]);
});
