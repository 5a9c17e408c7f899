import type { Page } from "@playwright/test";
import type { Proof } from "@tjd/core/contracts/deliveries";
import { MINUTE } from "@tjd/core/time/units";
import { addPerson } from "@tjd/server/accounts/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { moveJob } from "@tjd/server/jobs/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { goTo, signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { addDeliveryPhoto, takeStep } from "./support/jobs";
import { generatedPhoto, pickFiles } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const banner = (page: Page, text: RegExp) => page.getByRole("status").filter({ hasText: text });
const item = (page: Page, label: string) =>
  page.getByTestId("outbox-item").filter({ hasText: label });

async function deliverWithPhoto(page: Page, job: { id: string }): Promise<void> {
  await page.goto(`/jobs/${job.id}`);
  await button(page, "Deliver").click();
  await textbox(page, "Receiver name").fill("Rae");
  await addDeliveryPhoto(page);
  await button(page, "Complete delivery").click();
  await expect(textbox(page, "Receiver name")).toBeHidden();
}

async function signOut(page: Page): Promise<void> {
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(page.getByLabel("Password", { exact: true })).toBeVisible();
}

test("refused, file-missing and failed items stay in view, each with its way out", async ({
  open,
  firm,
  passTime,
  faults,
}) => {
  faults.allow(/status of 500/);
  const { driver, dispatcher, jobAt, read } = await withTruck(firm);
  const [cancelled, oversize, failing] = [
    await jobAt("at_drop"),
    await jobAt("at_drop"),
    await jobAt("at_drop"),
  ];
  const page = await open(driver, "/home");

  await page.route(
    "**/api/media",
    async (route) => {
      await moveJob(dispatcher, cancelled, "cancelled", { reason: "Customer rang" });
      await route.continue();
    },
    { times: 1 },
  );
  await deliverWithPhoto(page, cancelled);
  await expect(banner(page, /1 needs attention/)).toBeVisible();

  await page.route("**/api/media", (route) => route.fulfill({ status: 413 }), { times: 1 });
  await deliverWithPhoto(page, oversize);
  await expect(banner(page, /2 need attention/)).toBeVisible();

  await page.route("**/api/media", (route) => route.fulfill({ status: 500 }));
  await deliverWithPhoto(page, failing);
  await banner(page, /1 pending/)
    .getByRole("button")
    .click();
  for (let retry = 1; retry <= 5; retry++) {
    await expect(item(page, "job 3")).toContainText(new RegExp(`Retry [${retry}-5] of 5|Failed`));
    await passTime(MINUTE / 3);
  }
  await expect(banner(page, /1 failed, tap to retry/)).toBeVisible();
  await expect(item(page, "job 1")).toContainText("This job was cancelled");
  await expect(item(page, "job 1")).toContainText("The office has a copy");
  await expect(item(page, "job 2")).toContainText("File missing");
  await inspect(page, "outbox-stuck");

  await page.unroute("**/api/media");
  await button(page, "Failed, tap to retry").click();
  await pickFiles(
    item(page, "job 2").getByRole("button", { name: /^Take photo/ }),
    await generatedPhoto(),
  );
  await expect(page.getByTestId("outbox-item")).toHaveCount(1);
  await button(page, "Dismiss").click();
  await button(page.getByRole("dialog"), "Dismiss").click();
  await expect(shown(page, "Everything is sent")).toBeVisible();

  expect(await read(cancelled)).toMatchObject({ status: "cancelled", hasConflict: true });
  expect((await read(failing)).status).toBe("delivered");
  const [proof] = await dispatcher.list<Proof>(`/proofs-of-delivery?jobId=${oversize.id}`);
  expect((await dispatcher.send("GET", `/media/${proof.photoKeys[0]}`)).status).toBe(200);
});

test("a break that failed while the server was broken goes with no tap", async ({
  open,
  firm,
  passTime,
  faults,
}) => {
  faults.allow(/status of 500/);
  const { admin, driver } = firm;
  const located = await allowTracking(driver);
  const shift = await startShift(driver, await addVehicle(admin));
  const page = await open(driver, "/home", located);
  await page.route("**/api/work-rest-entries", (route) => route.fulfill({ status: 500 }));
  await button(page, "Start break").click();
  await button(page, "End break").waitFor();
  for (let retry = 1; retry <= 6; retry++) await passTime(MINUTE / 3);
  await expect(banner(page, /1 failed/)).toBeVisible();

  await page.unroute("**/api/work-rest-entries");
  await passTime(MINUTE);
  await expect(banner(page, /failed|pending/)).toBeHidden();
  await expect.poll(() => admin.list(`/work-rest-entries?shiftId=${shift.id}`)).toHaveLength(1);
});

test("two tabs show one outbox, send it once and sign out together", async ({ open, firm }) => {
  const { driver, dispatcher, truck, jobAt } = await withTruck(firm);
  await startShift(driver, truck);
  const job = await jobAt("scheduled");
  const first = await open(driver, `/jobs/${job.id}`, await allowTracking(driver));
  const second = await first.context().newPage();
  await second.goto(`/jobs/${job.id}`);
  await button(second, "Accept job").waitFor();
  await first.context().setOffline(true);

  await button(first, "Accept job").click();
  await takeStep(second, "Arrived at pickup");
  for (const tab of [first, second]) await expect(banner(tab, /2 pending/)).toBeVisible();
  await expect(button(first, "Check the load")).toBeVisible();

  await first.context().setOffline(false);
  for (const tab of [first, second]) await expect(banner(tab, /pending|attention/)).toHaveCount(0);
  expect(await dispatcher.list(`/job-events?jobId=${job.id}`)).toHaveLength(3);

  await first.goto("/more");
  await button(first, "Sign out").click();
  await signOut(first);
  await expect(second.getByLabel("Password", { exact: true })).toBeVisible();
});

test("on a shared phone, unsent work waits out of sight for its own driver", async ({
  open,
  firm,
}) => {
  const { driver, admin, truck, jobAt, read } = await withTruck(firm);
  await startShift(driver, truck);
  const job = await jobAt("scheduled");
  const nextDriver = await addPerson(admin, "driver", { name: "Noor Next" });
  const page = await open(driver, `/jobs/${job.id}`, await allowTracking(driver));
  await page.context().setOffline(true);
  await button(page, "Accept job").click();
  await button(page, "Back").click();
  await goTo(page, "More");
  await button(page, "Sign out").click();
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText("1 item has not been sent");
  await expect(button(sheet, "End shift")).toBeVisible();
  await inspect(page, "sign-out");
  await signOut(page);

  await page.context().setOffline(false);
  await signInAt(page, nextDriver);
  await page.goto("/outbox");
  await expect(shown(page, /^Another user has items waiting/)).toBeVisible();
  await expect(page.getByTestId("outbox-item")).toHaveCount(0);
  expect((await read(job)).status).toBe("scheduled");

  await page.goto("/more");
  await button(page, "Sign out").click();
  await signOut(page);
  await signInAt(page, driver);
  await expect.poll(async () => (await read(job)).status).toBe("accepted");
});

test("a slow sign-out does not end the next person's sign-in", async ({ open, firm }) => {
  const nextDriver = await addPerson(firm.admin, "driver", { name: "Noor Next" });
  const page = await open(firm.driver, "/more", await allowTracking(firm.driver));
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body === "{}") setTimeout(() => send.call(this, body), 1_500);
      else send.call(this, body);
    };
  });
  const signedOut = page.waitForResponse("**/auth/logout");
  await button(page, "Sign out").click();
  await signOut(page);
  await signInAt(page, nextDriver);
  await signedOut;
  await page.goto("/more");
  await expect(shown(page, "Noor Next")).toBeVisible();
});

test("a browser that is not kept signed in opens offline, and sends after the next sign-in", async ({
  open,
  firm,
}) => {
  const { driver, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop");
  const page = await open(driver, `/jobs/${job.id}`, { keepSignedIn: false, offlineCopy: true });
  await button(page, "Deliver").click();
  await textbox(page, "Receiver name").fill("Rae");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Rae"));

  await page.reload();
  await signInAt(page, driver, { keepSignedIn: false });
  await expect(textbox(page, "Receiver name")).toHaveValue("Rae");
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(
    /token/i,
  );

  await page.context().setOffline(true);
  await page.reload();
  await button(page, "Complete delivery").click();
  await expect(banner(page, /1 pending/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByLabel("Password", { exact: true })).toBeVisible();
  expect((await read(job)).status).toBe("at_drop");

  await signInAt(page, driver);
  await expect.poll(async () => (await read(job)).status).toBe("delivered");
});
