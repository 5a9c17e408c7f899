import type { Page } from "@playwright/test";
import { MINUTE } from "@tjd/core/time/units";
import { addPerson } from "@tjd/server/accounts/testing";
import { scheduleJob } from "@tjd/server/jobs/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button, mainOf } from "./support/locators";
import { inspect } from "./support/look";
import { workDone } from "./support/page-work";

test.use({ now: "2027-03-10T09:00:00+10:00" });

async function fillStorage(page: Page): Promise<void> {
  await workDone(page.context());
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? "") + "x".repeat(size);
      } catch {
        // The next, smaller piece may fit.
      }
    }
  });
}

const keysOf = (page: Page, { id }: { id: string }) =>
  page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), id);

test("a full browser drops an earlier driver's cache, keeps their work and still opens offline", async ({
  open,
  firm: { admin, dispatcher, driver },
}) => {
  const truck = await addVehicle(admin);
  const job = await scheduleJob(dispatcher, driver, truck);
  const [second, third] = [await addPerson(admin, "driver"), await addPerson(admin, "driver")];
  const options = { keepSignedIn: false, offlineCopy: true };
  const page = await open(driver, `/jobs/${job.id}`, options);
  await page.context().setOffline(true);
  await button(page, "Accept job").click();
  await expect(page.getByRole("button", { name: /1 pending/ })).toBeVisible();
  await page.goto("about:blank");
  await page.context().setOffline(false);

  // Nobody signs out: they close the tab.
  for (const next of [second, third]) {
    await page.goto("/home");
    if (next === third) await fillStorage(page);
    await signInAt(page, next, options);
    await button(page, "Start shift").waitFor();
    await workDone(page.context());
  }
  await page.context().setOffline(true);
  await page.reload();
  await expect(button(page, "Start shift")).toBeVisible();
  expect((await keysOf(page, driver)).join()).not.toContain("cache/");

  await page.context().setOffline(false);
  await page.reload();
  await signInAt(page, driver);
  await expect.poll(() => dispatcher.get(`/jobs/${job.id}`)).toMatchObject({ status: "accepted" });
});

test("a browser with nothing left to drop says so, until it has room again", async ({
  open,
  firm: { admin, dispatcher, driver },
  passTime,
  faults,
}) => {
  faults.allow(/QuotaExceededError|Not saved/);
  const page = await open(driver, "/home");
  await fillStorage(page);
  await scheduleJob(dispatcher, driver, await addVehicle(admin), { customer: "Late Co" });
  await passTime(MINUTE);
  const warning = page.getByRole("status").filter({ hasText: "Storage is full" });
  await expect(mainOf(page)).toContainText("Late Co");
  await expect(warning).toBeVisible();
  await inspect(page, "storage-full");

  await page.evaluate(() => localStorage.removeItem("filler"));
  await passTime(MINUTE);
  await expect(warning).toBeHidden();
});
