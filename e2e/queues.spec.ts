import type { Locator, Page } from "@playwright/test";
import { staffedFirm } from "@tjd/server/accounts/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { checkLoad, firmAtPickup, jobAtPickup } from "@tjd/server/loads/testing";
import { linkFirms, offerJob } from "@tjd/server/partners/testing";
import { endShift, reportDefect, startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { workDone } from "./support/page-work";

/**
 * Acts in the first frame in which `text` has come or gone, and so well within a double click of
 * the queue moving, however slow the machine is.
 */
function onceMoved(page: Page, text: string, act: { x: number; y: number } | { key: string }) {
  return page.evaluate(
    async ([text, act]) => {
      const isShown = () => document.body.innerText.includes(text);
      const before = isShown();
      while (isShown() === before) await new Promise(requestAnimationFrame);
      if ("key" in act) document.dispatchEvent(new KeyboardEvent("keydown", act));
      else document.elementFromPoint(act.x, act.y)!.closest("button")!.click();
      await new Promise(requestAnimationFrame);
      return { isAsking: document.querySelector("[aria-modal]") !== null };
    },
    [text, act] as const,
  );
}

async function placeOf(control: Locator): Promise<{ x: number; y: number }> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width - 12, y: y + height / 2 };
}

/** Two clicks that the system does not count as a double click. */
async function clickTwice(control: Locator, movingText: string): Promise<void> {
  const page = control.page();
  const second = onceMoved(page, movingText, await placeOf(control));
  await control.click();
  await second;
  await workDone(page.context());
}

async function twoLoads(server, preauthorised = false) {
  const dock = await firmAtPickup(server);
  for (const job of [dock.job, await jobAtPickup(dock, dock.vehicle, { customer: "Unseen Co" })]) {
    if (preauthorised)
      await dock.admin.post("/load-authorities", { jobId: job.id, note: "Remote" });
    await checkLoad(dock.driver, job);
  }
  return dock;
}

for (const [list, label] of [
  ["waiting", "Approve"],
  ["review", "Photos are fine"],
]) {
  test(`a double click on ${label} decides one load, and the next once it is seen`, async ({
    open,
    server,
  }) => {
    const { dispatcher } = await twoLoads(server, list === "review");
    const left = () => dispatcher.list(`/load-queue?list=${list}`);
    const page = await open(dispatcher, `/office/loads?list=${list}`);
    await shown(page, "Job 1 · Harbour Hardware").click();
    await clickTwice(button(page, label), "Unseen Co");
    expect(await left()).toMatchObject([{ jobNumber: 2 }]);
    await button(page, label).click();
    await expect.poll(left).toEqual([]);
  });
}

test("a key pressed as the next load appears waits for it, and then asks about it by name", async ({
  open,
  server,
}) => {
  const { dispatcher } = await twoLoads(server);
  const page = await open(dispatcher, "/office/loads");
  await shown(page, "Job 1 · Harbour Hardware").click();
  await expect(button(page, "Approve")).toBeEnabled();
  const second = onceMoved(page, "Unseen Co", { key: "a" });
  await page.keyboard.press("a");
  await button(page.getByRole("dialog"), "Approve").press("Enter");
  expect(await second).toEqual({ isAsking: false });
  await expect(page.getByRole("dialog")).toContainText("job 2");
  expect(await dispatcher.list("/load-queue?list=waiting")).toHaveLength(1);
});

test("a double click on Acknowledge leaves the alert that slides up", async ({ open, server }) => {
  const { dispatcher, driver, vehicle } = await firmAtPickup(server);
  for (const text of ["Horn is weak", "Mirror is loose"])
    await reportDefect(driver, vehicle, { text });
  const page = await open(dispatcher, "/office/alerts");
  const first = button(page, /^Acknowledge/).first();
  const [topmost] = /Horn is weak|Mirror is loose/.exec(await first.getAttribute("aria-label"));
  await clickTwice(first, topmost);
  expect(await dispatcher.list("/alerts?open=true")).toHaveLength(1);
});

test("a double click on one odometer query leaves the other", async ({ open, firm }) => {
  const { admin, driver } = firm;
  const shift = await startShift(driver, await addVehicle(admin), { startOdometer: 12_005 });
  await endShift(driver, shift, { endOdometer: 220_100 });
  const flags = async () => (await admin.get(`/shifts/${shift.id}`)).flags;
  expect(await flags()).toEqual(expect.arrayContaining(["start_odometer", "end_odometer"]));
  const page = await open(admin, `/office/shifts/${shift.id}`);
  await clickTwice(button(page, "It is right").first(), "Start odometer queried");
  expect(await flags()).toContain("end_odometer");
  expect(await flags()).not.toContain("start_odometer");
});

test("an offer is not accepted on a note that appears just as Accept is pressed", async ({
  open,
  server,
  firm,
}) => {
  const partner = await staffedFirm(server, { organisation: { abn: "53 004 085 616" } });
  await linkFirms(firm.admin, partner.admin);
  const job = await (await withTruck(firm)).jobAt("draft");
  const { id } = await offerJob(firm.dispatcher, job, partner.dispatcher, "$900");
  const page = await open(partner.dispatcher, `/office/offers/${id}`);
  const press = onceMoved(page, "$400", await placeOf(button(page, "Accept job")));
  const { status } = await firm.dispatcher.patch(`/job-offers/${id}`, { note: "$400" });
  await press;
  await workDone(page.context());
  expect(await firm.dispatcher.get(`/job-offers/${id}`)).toMatchObject({ status });
});

test("a load check that replaces the one on screen is not approved by a press meant for that", async ({
  open,
  server,
}) => {
  const { dispatcher, driver, job } = await firmAtPickup(server);
  await checkLoad(driver, job);
  const page = await open(dispatcher, "/office/loads");
  await shown(page, "Job 1 · Harbour Hardware").click();
  const press = onceMoved(page, "4,321", await placeOf(button(page, "Approve")));
  await checkLoad(driver, job, { weightKg: 4_321 });
  await press;
  await workDone(page.context());
  expect(await dispatcher.list("/load-queue?list=waiting")).toHaveLength(1);
});
