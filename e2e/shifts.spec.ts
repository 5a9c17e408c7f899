import type { Page } from "@playwright/test";
import type { IssuedReadBackCode } from "@tjd/core/contracts/read-back";
import type { Shift } from "@tjd/core/contracts/shifts";
import { MINUTE } from "@tjd/core/time/units";
import { addPerson, signUpFirm } from "@tjd/server/accounts/testing";
import { addLicence } from "@tjd/server/compliance/testing";
import { arriveAtPickup, scheduleJob } from "@tjd/server/jobs/testing";
import { loadJob } from "@tjd/server/loads/testing";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";
import { giveReason } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { generatedPhoto, pickFiles } from "./support/loads";
import { inspect } from "./support/look";
import { draftHolds } from "./support/page-work";
import { answerItems, endShiftInApp, fillShiftChecklist, startShiftInApp } from "./support/shifts";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const blocked = (page: Page) => page.getByText("Shift blocked: do not drive");

test("acceptance 3: a critical fail blocks the shift and alerts the office", async ({
  open,
  firm,
}) => {
  await addVehicle(firm.admin, { rego: "XQ12AB" });
  const driver = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await inspect(driver, "home-off-shift");
  await button(driver, "Start shift").click();
  await expect(driver.getByRole("radio", { name: "Pass" })).toHaveCount(8);
  await button(driver, "Submit checklist").click();
  await expect(driver.getByText("Choose Pass, Fail or N/A")).toHaveCount(8);
  await inspect(driver, "checklist-unanswered");
  await fillShiftChecklist(driver, { failing: /Brakes/ });
  await button(driver, "Submit checklist").click();
  await expect(blocked(driver)).toBeVisible();
  await expect(driver.getByText("The office has been told")).toBeVisible();
  await inspect(driver, "home-blocked");

  expect(await firm.dispatcher.list("/shifts")).toMatchObject([{ status: "blocked" }]);
  expect(await firm.dispatcher.list("/alerts")).toMatchObject([{ kind: "critical_fail" }]);
  const office = await open(firm.dispatcher, "/office");
  const alert = /Dana Driver is blocked by a critical fail: “Brakes/;
  await expect(office.getByRole("main").getByText(alert)).toBeVisible();
});

test("a checklist waits for its draft, and starts the shift on the draft's truck", async ({
  open,
  firm,
}) => {
  const { admin, dispatcher, driver } = firm;
  await scheduleJob(dispatcher, driver, await addVehicle(admin, { rego: "OFFER1" }));
  const drafted = await addVehicle(admin, { rego: "DRAFT1" });
  const page = await open(driver, "/shift-checklist", await allowTracking(driver));
  await fillShiftChecklist(page, { rego: "DRAFT1" });
  await draftHolds(page, '"pass"', 8);

  // A phone's storage answers later than a browser's.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    const released = new Promise((release) => (window.releaseDraft = release));
    Storage.prototype.getItem = function (key) {
      const value = getItem.call(this, key);
      return key.startsWith("draft/") ? released.then(() => value) : value;
    };
  });
  await page.reload();
  await expect(page.getByRole("main").getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(button(page, "Submit checklist")).toHaveCount(0);
  await page.evaluate(() => window.releaseDraft());
  await expect(page.getByRole("radio", { name: "Pass", checked: true })).toHaveCount(8);
  await button(page, "Submit checklist").click();
  await expect
    .poll(() => dispatcher.list("/shifts"))
    .toMatchObject([{ vehicleId: drafted.id, status: "open" }]);
});

test("a shift's defects that fail to load are not shown as none", async ({ open, firm }) => {
  const shift = await startShift(firm.driver, await addVehicle(firm.admin), {
    failing: ["brakes"],
  });
  const office = await open(firm.compliance, "/office/vehicles");
  await office.route(/api\/(defects|refused-records)/, (route) => route.abort());
  await office.goto(`/office/shifts/${shift.id}`);
  await expect(office.getByText(/: not loaded$/)).toHaveCount(2);
  await inspect(office, "office-shift-not-loaded");
  await office.unrouteAll();
  await button(office, "Try again").first().click();
  await expect(button(office, /^Clear defect/)).toBeVisible();
});

test("a critical defect is overridden for one shift, and blocks the next driver until it is cleared", async ({
  open,
  firm,
}) => {
  const truck = await addVehicle(firm.admin, { rego: "XQ12AB" });
  const shift = await startShift(firm.driver, truck, { failing: ["brakes"] });
  const first = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await expect(blocked(first)).toBeVisible();

  const office = await open(firm.compliance, `/office/shifts/${shift.id}`);
  await button(office, "Override the shift of Dana Driver").waitFor();
  await inspect(office, "office-shift-blocked");
  await button(office, "Override the shift of Dana Driver").click();
  await giveReason(office, "Straight to the workshop", "Override");
  await expect(
    first.getByText("Overridden by Connie Compliance: Straight to the workshop"),
  ).toBeVisible({ timeout: 15_000 });
  await endShiftInApp(first);

  const nextDriver = await addPerson(firm.admin, "driver", { name: "Noah Next" });
  const next = await open(nextDriver, "/home", await allowTracking(nextDriver));
  await button(next, "Start shift").click();
  await expect(next.getByText("An open defect fails this item")).toBeVisible();
  await expect(next.getByRole("radiogroup", { name: /Brakes/ })).toHaveCount(0);
  await fillShiftChecklist(next);
  await button(next, "Submit checklist").click();
  await expect(next.getByText("XQ12AB: open defect “Brakes")).toBeVisible();

  await endShiftInApp(next);
  await expect.poll(() => firm.admin.list("/shifts?status=closed")).toHaveLength(2);

  await office.goto("/office/defects");
  await button(office, /^Clear defect on XQ12AB/).waitFor();
  await inspect(office, "defects");
  await button(office, /^Clear defect on XQ12AB/).click();
  await giveReason(office, "Relined and road tested", "Clear defect");
  await expect(office.getByText("No open defects")).toBeVisible();

  await next.reload();
  await button(next, "Start shift").click();
  await fillShiftChecklist(next, { rego: "XQ12AB" });
  await button(next, "Submit checklist").click();
  await expect(next.getByText("Shift started")).toBeVisible();
  await expect
    .poll(() => firm.admin.list(`/shifts?driverId=${nextDriver.id}`))
    .toMatchObject([{ status: "open" }, { ending: "abandoned" }]);

  await office.goto("/office/shifts");
  await expect(office.getByText("Abandoned")).toBeVisible();
  await inspect(office, "office-shifts");
});

test("with no signal a driver is blocked, opened by a code, swaps trailers, reports a defect and ends", async ({
  open,
  firm,
}) => {
  const { admin, dispatcher, driver } = firm;
  await admin.patch("/organisation", { phone: "07 3000 1234" });
  await addVehicle(admin, { rego: "XQ12AB", type: "prime_mover" });
  const trailer = await addTrailer(admin, { rego: "TR4401" });
  const page = await open(driver, "/home", await allowTracking(driver));
  await button(page, "Start shift").waitFor();
  await page.context().setOffline(true);

  await startShiftInApp(page, { odometer: "1,200,500", failing: /Lights/ });
  await expect(page.getByText("is over 2,000 km above the last reading, 120,000 km")).toBeVisible();
  await button(page, "Change it").click();
  await page.getByRole("textbox", { name: /^Odometer/ }).fill("120050 km");
  await page.getByLabel("What is wrong?").fill("Left indicator out");
  await pickFiles(button(page, /^Take photo/), await generatedPhoto());
  await button(page, /^Open photo/).scrollIntoViewIfNeeded();
  await inspect(page, "checklist-failed");
  await button(page, "Submit checklist").click();
  await expect(page.getByText("The office has not been told yet")).toBeVisible();
  await expect(button(page, "Call the office on 07 3000 1234")).toBeVisible();

  await button(page, "Get a code by phone").click();
  const requestNumber = await page
    .getByRole("dialog")
    .getByText(/^\d{3} \d{3} \d{3}$/)
    .innerText();
  const request = { driverId: driver.id, requestNumber, note: "Daylight run only" };
  const { code } = await dispatcher.post<IssuedReadBackCode>("/codes", request);
  await page.getByLabel("Code from the office").fill(code);
  await button(page, "Check code").click();
  await expect(blocked(page)).toBeHidden();

  await button(page, "Change trailers").click();
  await page.getByRole("combobox", { name: "Add a trailer" }).selectOption({ label: "TR4401" });
  await expect(page.getByRole("radiogroup")).toHaveCount(3);
  await answerItems(page);
  await inspect(page, "trailer-swap");
  await button(page, "Save trailers").click();
  await expect(page.getByText("Towing TR4401")).toBeVisible();
  await inspect(page, "home-on-shift");

  await button(page, "Report defect").click();
  await page
    .getByRole("combobox", { name: "Vehicle or trailer" })
    .selectOption({ label: "TR4401" });
  await page.getByLabel("What is wrong?").fill("Torn curtain");
  await inspect(page, "report-defect");
  await button(page, "Report defect").click();
  await endShiftInApp(page);
  await expect(page.getByText(/5 pending/).last()).toBeAttached();

  await page.context().setOffline(false);
  await expect
    .poll(() => admin.list<Shift>("/shifts"))
    .toMatchObject([
      {
        ending: "ended",
        trailerIds: [trailer.id],
        override: { route: "code", byName: "Des Dispatcher" },
        flags: [],
      },
    ]);
  await expect
    .poll(() => admin.list("/defects"))
    .toMatchObject([
      { vehicleRego: "TR4401", text: "Torn curtain", critical: false },
      {
        vehicleRego: "XQ12AB",
        note: "Left indicator out",
        critical: true,
        photoKeys: [expect.any(String)],
      },
    ]);
});

test("an owner-driver overrides their own block, and is warned of freight on board at the end", async ({
  open,
  server,
}) => {
  const owner = await signUpFirm(server, { drives: true, name: "Olive Owner" });
  const truck = await addVehicle(owner, { rego: "XQ12AB" });
  await confirmHistory(owner);
  await startShift(owner, truck, { failing: ["lights"] });
  const page = await open(owner, "/home", { ...(await allowTracking(owner)), size: "phone" });
  await button(page, "Override it myself").click();
  await giveReason(page, "Changed the globe", "Override");
  await expect(page.getByText("Self-approved by Olive Owner: Changed the globe")).toBeVisible();
  await expect.poll(() => owner.list("/shifts")).toMatchObject([{ override: { route: "self" } }]);

  const job = await scheduleJob(owner, owner, truck, { assignmentReason: "Globe changed" });
  await arriveAtPickup(owner, job);
  await loadJob(owner, owner, job);
  await page.reload();
  await page.getByText("Harbour Hardware").waitFor();
  await inspect(page, "home-with-job");
  await page.getByRole("switch", { name: "On shift" }).click();
  await expect(
    page.getByRole("dialog").getByText(`Job ${job.number}, Harbour Hardware`),
  ).toBeVisible();
});

test.describe(() => {
  test.use({ now: "2027-03-10T05:00:00+10:00" });

  test("a half-done checklist survives a reload, but not the night", async ({
    open,
    firm,
    passTime,
  }) => {
    await addVehicle(firm.admin);
    const page = await open(firm.driver, "/shift-checklist", await allowTracking(firm.driver));
    const passes = page.getByRole("radio", { name: "Pass", checked: true });
    await fillShiftChecklist(page);
    await draftHolds(page, '"pass"', 8);
    await page.reload();
    await expect(passes).toHaveCount(8);

    await passTime(20 * 3_600_000);
    await expect(page.getByText("0 of 8 answered")).toBeVisible();
    await expect(page.getByText("opened over 3 hours ago")).toBeVisible();
    await expect(passes).toHaveCount(0);
    await page.reload();
    await expect(page.getByText("Work started at 01:00")).toBeVisible();
    await expect(page.getByRole("textbox", { name: /^Odometer/ })).toHaveValue("");
    await expect(passes).toHaveCount(0);
  });

  test("an old checklist is not cleared while it is being answered", async ({
    open,
    firm,
    passTime,
  }) => {
    await addVehicle(firm.admin);
    const page = await open(firm.driver, "/shift-checklist", await allowTracking(firm.driver));
    await expect(page.getByText("0 of 8 answered")).toBeVisible();
    await passTime(175 * MINUTE);
    await fillShiftChecklist(page);
    await page.getByRole("radio", { name: /^Just now/ }).click();
    await passTime(10 * MINUTE);
    await button(page, "Submit checklist").click();
    await expect.poll(() => firm.admin.list("/shifts")).toMatchObject([{ status: "open" }]);
  });

  test("a defect's draft from another truck says so", async ({ open, firm }) => {
    await addVehicle(firm.admin, { rego: "OTHER1" });
    await startShift(firm.driver, await addVehicle(firm.admin, { rego: "MINE22" }));
    const page = await open(firm.driver, "/report-defect", await allowTracking(firm.driver));
    const unit = page.getByRole("combobox", { name: "Vehicle or trailer" });
    const problem = page.getByLabel("What is wrong?");
    await unit.selectOption({ label: "OTHER1" });
    await problem.fill("Cracked mirror");
    await draftHolds(page, "Cracked mirror");
    await page.reload();
    await expect(problem).toHaveValue("Cracked mirror");
    await expect(page.getByText("OTHER1, which is not on your shift")).toBeVisible();
    await inspect(page, "defect-other-unit");
  });

  test("a driver whose licence expired yesterday cannot start a shift", async ({ open, firm }) => {
    await addVehicle(firm.admin);
    await addLicence(firm.admin, firm.driver.id, "2027-03-09");
    const page = await open(firm.driver, "/home", await allowTracking(firm.driver));
    await button(page, "Start shift").click();
    await expect(page.getByRole("button", { name: "Send my renewal" })).toBeVisible();
    await expect(button(page, "Submit checklist")).toHaveCount(0);
  });
});
