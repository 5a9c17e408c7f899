import { withTruck } from "@tjd/server/jobs/test-firm";
import { startShift } from "@tjd/server/shifts/testing";
import { giveReason, goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { sign, takeStep } from "./support/jobs";
import { answerLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";

test("acceptance 5: a job cannot depart without load approval", async ({ open, firm }) => {
  const { driver, jobAt, read, historyOf } = await withTruck(firm);
  const job = await jobAt("scheduled");
  const reply = await driver.send("POST", "/job-events", { jobId: job.id, status: "in_transit" });
  expect(reply).toMatchObject({ status: 409, body: { reason: "Load not approved" } });

  const page = await open(driver, `/jobs/${job.id}`);
  await button(page, "Accept job").click();
  await takeStep(page, "Arrived at pickup");
  await button(page, "Carry on without a shift").click();
  await button(page, "Depart").click();
  await expect(page.getByRole("alert")).toContainText("Load not approved");
  await expect(shown(page, "At pickup")).toBeVisible();
  await inspect(page, "job-refused");
  await expect.poll(async () => (await read(job)).status).toBe("at_pickup");
  expect((await historyOf(job)).at(-1)).toMatchObject({ outsideShift: true });
});

test("a clean job takes at most 12 taps from Accept to Delivered", async ({ open, firm }) => {
  const { admin, driver, truck, jobAt, read } = await withTruck(firm);
  await admin.patch("/organisation", { loadAutoApprove: true });
  await startShift(driver, truck);
  const job = await jobAt("scheduled", {
    instructions: "Forklift on site. Enter by the Curtin Ave gate.",
    dropContactName: "Rita Receiver",
    dropContactPhone: "0412 345 678",
  });
  const page = await open(driver, "/home", await allowTracking(driver));
  await page.getByRole("button", { name: "1. Harbour Hardware" }).click();
  await expect(button(page, "Accept job")).toBeVisible();
  await inspect(page, "job-detail");
  await expect.poll(async () => (await read(job)).onDriverPhone).toBe(true);

  // Every press is counted, but for the checklist's answers and the signature's stroke.
  let taps = 0;
  await page.exposeFunction("countTap", () => taps++);
  await page.evaluate(`addEventListener("pointerdown", ({ target }) => {
    if (!target.closest("[role=radio], canvas")) countTap();
  }, true)`);
  await button(page, "Accept job").click();
  await takeStep(page, "Arrived at pickup");
  await button(page, "Check the load").click();
  await photographLoad(page);
  await answerLoadCheck(page, "4200");
  await submitLoadCheck(page);
  await takeStep(page, "Depart");
  await takeStep(page, "Arrived at drop");
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await sign(page);
  await button(page, "Complete delivery").click();
  await expect(shown(page, "Delivered")).toBeVisible();

  await expect.poll(async () => (await read(job)).status).toBe("delivered");
  expect(taps).toBe(11);
  await inspect(page, "job-delivered");
});

test("a driver declines a job with no signal, and the office hears why", async ({ open, firm }) => {
  const { driver, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("scheduled");
  const page = await open(driver, "/home", await allowTracking(driver));
  await goTo(page, "Active job");
  await page.context().setOffline(true);
  await button(page, "Decline").click();
  await button(page, "Decline job").click();
  await expect(page.getByRole("textbox", { name: "Reason" })).toBeFocused();
  await page.getByRole("radio", { name: "Vehicle not suitable" }).click();
  await button(page, "Decline job").click();
  await expect(shown(page, "No active job")).toBeVisible();
  await inspect(page, "active-job-empty");
  await page.context().setOffline(false);
  await expect.poll(async () => (await read(job)).status).toBe("draft");

  const office = await open(dispatcher, `/office/jobs/${job.id}`);
  await expect(shown(office, "Declined by Dana Driver")).toBeVisible();
  await expect(shown(office, "Vehicle not suitable")).toBeVisible();
  await expect(button(office, "Delete draft")).toBeHidden();
  await button(office, "Cancel job").click();
  await giveReason(office, "No other truck", "Cancel job");
  await expect(shown(office, "Cancelled")).toBeVisible();
});
