import type { Page } from "@playwright/test";
import { publishChecklist } from "@tjd/server/checklists/testing";
import { checkLoad, firmAtPickup, rejectLoad } from "@tjd/server/loads/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { answerLoadCheck, openLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button } from "./support/locators";
import { inspect } from "./support/look";
import { draftHolds } from "./support/page-work";
import { answerItems, fillShiftChecklist } from "./support/shifts";

const brakes = { id: "brakes", text: "Brakes", critical: true };
const horn = { id: "horn", text: "Horn sounds" };
const passes = (page: Page) => page.getByRole("radio", { name: "Pass", checked: true });

/** Publishes, and opens the page afresh on a cache that holds the new version. */
async function publishUnder(page: Page, admin, kind, items): Promise<void> {
  await publishChecklist(admin, kind, [...items, { id: "added", text: "Newly added" }]);
  await page.reload();
  await draftHolds(page, "Newly added");
  await page.reload();
}

test("a pass stands against the wording that the check began on", async ({ open, firm }) => {
  const { admin, driver } = firm;
  await addVehicle(admin);
  await publishChecklist(admin, "shift", [brakes]);
  const page = await open(driver, "/shift-checklist", await allowTracking(driver));
  await fillShiftChecklist(page);
  await draftHolds(page, '"pass"');
  await publishUnder(page, admin, "shift", [{ ...brakes, text: "Brakes were roller tested" }]);
  await button(page, "Submit checklist").click();
  await expect
    .poll(() => admin.list("/checklist-responses"))
    .toMatchObject([{ templateVersion: 1, answers: [{ text: "Brakes", result: "pass" }] }]);
});

test("a check with no answer yet takes the new version", async ({ open, firm }) => {
  const { admin, driver } = firm;
  await addVehicle(admin);
  const page = await open(driver, "/shift-checklist", await allowTracking(driver));
  await page.getByRole("textbox", { name: /^Odometer/ }).fill("120077");
  await draftHolds(page, "120077");
  await publishUnder(page, admin, "shift", []);
  await expect(page.getByText("Newly added")).toBeVisible();
  await expect(page.getByText("0 of 1 answered")).toBeVisible();
});

for (const savedBy of ["this app", "the first release"]) {
  test(`a critical fail saved by ${savedBy} outlives its item`, async ({ open, firm }) => {
    const { admin, driver } = firm;
    await addVehicle(admin);
    await publishChecklist(admin, "shift", [brakes, horn]);
    const page = await open(driver, "/shift-checklist", await allowTracking(driver));
    await fillShiftChecklist(page, { failing: /Brakes/ });
    await draftHolds(page, '"pass"');
    if (savedBy === "the first release") {
      await page.evaluate((userId) => {
        const key = `draft/${userId}/shift-checklist`;
        const { checklist: _checklist, ...values } = JSON.parse(localStorage[key]);
        localStorage[key] = JSON.stringify(values);
        localStorage.removeItem(`drafts-upgraded/${userId}`);
      }, driver.id);
    }
    await publishUnder(page, admin, "shift", [horn]);
    await expect(passes(page)).toHaveCount(1);
    await button(page, "Submit checklist").click();
    await expect.poll(() => admin.list("/shifts")).toMatchObject([{ status: "blocked" }]);
    expect(await admin.list("/defects")).toMatchObject([{ text: "Brakes", critical: true }]);
  });
}

test("a trailer swap stays on the built-in list, which is not version 1", async ({
  open,
  firm,
}) => {
  const { admin, driver } = firm;
  await addTrailer(admin, { rego: "TRL001" });
  const shift = await startShift(driver, await addVehicle(admin));
  const page = await open(driver, "/trailers", await allowTracking(driver));
  await page.getByRole("combobox", { name: /trailer/i }).selectOption({ label: "TRL001" });
  await expect(page.getByRole("radio", { name: "Pass" })).toHaveCount(3);
  await answerItems(page, /Coupling/);
  await draftHolds(page, '"pass"', 2);
  await publishUnder(page, admin, "shift", []);
  await button(page, "Save trailers").click();
  await expect.poll(() => admin.list("/shifts")).toMatchObject([{ status: "blocked" }]);

  const office = await open(admin, `/office/shifts/${shift.id}`);
  await expect(office.getByRole("heading", { name: "Checklist: Built-in list" })).toHaveCount(2);
  await inspect(office, "office-shift-built-in");
});

test("a defect report keeps the critical item that it was begun on", async ({ open, firm }) => {
  const { admin, driver } = firm;
  await publishChecklist(admin, "shift", [brakes]);
  await startShift(driver, await addVehicle(admin));
  const page = await open(driver, "/report-defect", await allowTracking(driver));
  await page.getByRole("combobox").last().selectOption({ label: "Brakes" });
  await page.getByRole("textbox").fill("Pedal sinks");
  await draftHolds(page, "Pedal sinks");
  await publishUnder(page, admin, "shift", []);
  await button(page, "Report defect").click();
  await expect
    .poll(() => admin.list("/defects"))
    .toMatchObject([{ text: "Brakes", note: "Pedal sinks", critical: true }]);
});

test("a load check stays on the version that it began on", async ({ open, server }) => {
  const { admin, driver, job } = await firmAtPickup(server);
  await publishChecklist(admin, "load", [{ id: "straps", text: "Straps" }]);
  const page = await open(driver, `/jobs/${job.id}`);
  await openLoadCheck(page);
  await photographLoad(page);
  await answerLoadCheck(page, "4.2 t");
  await draftHolds(page, '"pass"');
  await publishUnder(page, admin, "load", [{ id: "straps", text: "Chains" }]);
  await submitLoadCheck(page);
  await expect
    .poll(() => admin.list(`/checklist-responses?jobId=${job.id}`))
    .toMatchObject([{ templateVersion: 1, answers: [{ text: "Straps", result: "pass" }] }]);
});

test("a new attempt at a load keeps no pass for a reworded item", async ({ open, server }) => {
  const { admin, driver, job } = await firmAtPickup(server);
  const gates = { id: "gates", text: "Gates" };
  await publishChecklist(admin, "load", [{ id: "straps", text: "Straps" }, gates]);
  await checkLoad(driver, job);
  await rejectLoad(admin, job);
  await publishChecklist(admin, "load", [{ id: "straps", text: "Chains" }, gates]);
  const page = await open(driver, `/jobs/${job.id}/load`);
  await expect(page.getByRole("radio", { name: "Pass" })).toHaveCount(2);
  await expect(passes(page)).toHaveCount(1);
  await expect(passes(page.getByRole("radiogroup", { name: "Gates" }))).toHaveCount(1);
});

test("a defect keeps its words and its rego, and a reworded item is asked afresh", async ({
  open,
  firm,
}) => {
  const { admin, driver } = firm;
  const truck = await addVehicle(admin, { rego: "OLD001" });
  const trailer = await addTrailer(admin, { rego: "OLD002" });
  await publishChecklist(admin, "shift", [brakes]);
  const shift = await startShift(driver, truck, { trailerIds: [trailer.id], failing: ["brakes"] });
  await publishChecklist(admin, "shift", [{ ...brakes, text: "Fire extinguisher" }]);
  await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW001" });
  await admin.patch(`/vehicles/${trailer.id}`, { rego: "NEW002" });

  const office = await open(admin, `/office/shifts/${shift.id}`);
  await expect(office.getByText("OLD002", { exact: true })).toBeVisible();
  await expect(office.getByText(/NEW002|Fire extinguisher/)).toHaveCount(0);
  await inspect(office, "office-shift-renamed");
  await office.goto("/office/defects");
  await expect(office.getByText("OLD001 (now NEW001)")).toBeVisible();
  await expect(office.getByText(/Brakes/)).toBeVisible();

  const page = await open(driver, "/shift-checklist", await allowTracking(driver));
  await page.getByRole("combobox", { name: /^Vehicle/ }).selectOption({ index: 1 });
  await expect(page.getByText("Fire extinguisher")).toBeVisible();
  await expect(page.getByText("0 of 1 answered")).toBeVisible();
  await expect(page.getByText(/Brakes/).filter({ visible: true })).toHaveCount(1);
  await inspect(page, "checklist-reworded");
});
