import type { Page } from "@playwright/test";
import type { LoadHistory } from "@tjd/core/contracts/loads";
import { checkLoad, firmAtPickup, jobAtPickup, type Dock } from "@tjd/server/loads/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { takeStep } from "./support/jobs";
import {
  answerLoadCheck,
  generatedPhoto,
  loadState,
  openLoadCheck,
  photographLoad,
  pickFiles,
  submitLoadCheck,
} from "./support/loads";
import { button } from "./support/locators";
import { inspect } from "./support/look";

const historyOf = ({ admin, job }: Dock) => admin.get<LoadHistory>(`/jobs/${job.id}/load-history`);

async function fillCheck(page: Page): Promise<void> {
  await photographLoad(page);
  await answerLoadCheck(page, "4.2 t");
}

async function openOffline(page: Page): Promise<void> {
  await openLoadCheck(page);
  await page.context().setOffline(true);
}

test("a load is rejected, photographed again and approved", async ({ open, server }) => {
  const dock = await firmAtPickup(server, {}, { payloadKg: 9_000 });
  const [phone, office] = await Promise.all([
    open(dock.driver, `/jobs/${dock.job.id}`),
    open(dock.dispatcher, "/office/loads"),
  ]);
  await expect(office.getByText("No loads are waiting")).toBeVisible();

  await openLoadCheck(phone);
  await submitLoadCheck(phone);
  await expect(phone.getByText("Add at least one photo of the load")).toBeVisible();
  await fillCheck(phone);
  await button(phone, /^Open photo 1 of 1/).click();
  await inspect(phone, "photo-preview");
  await pickFiles(button(phone, "Retake"), await generatedPhoto());
  await button(phone, "Close").click();
  await inspect(phone, "load-check");
  await submitLoadCheck(phone);
  await expect(loadState(phone, "Waiting for the office")).toBeVisible();

  await office.getByText("Job 1 · Harbour Hardware").click();
  await expect(button(office, "Reject")).toBeVisible();
  await office.keyboard.press("r");
  await office.getByRole("dialog").getByRole("textbox").fill("Strap the rear pallet");
  await office.getByRole("dialog").getByRole("button", { name: "Reject" }).click();
  await expect(loadState(phone, "Rejected")).toContainText("Strap the rear pallet");

  await expect(phone.getByRole("radio", { name: "Pass", checked: true })).toHaveCount(6);
  await inspect(phone, "load-rejected");
  await submitLoadCheck(phone);
  await expect(phone.getByText("Add at least one photo of the load")).toBeVisible();
  await photographLoad(phone);
  await submitLoadCheck(phone);

  await office.getByText("Job 1 · Harbour Hardware").click();
  await expect(office.getByRole("heading", { name: /^Attempt/ })).toHaveText([
    "Attempt 2",
    "Attempt 1",
  ]);
  await inspect(office, "load-review");
  await button(office, "Approve").click();
  await expect(loadState(phone, "Approved")).toContainText("Approved by Des Dispatcher");

  await inspect(phone, "load-approved");
  await expect(button(phone, "Depart")).toBeVisible();

  const { job, checks } = await historyOf(dock);
  expect(job.status).toBe("loaded");
  expect(checks).toMatchObject([
    { state: "rejected", weightKg: 4_200, weightSource: "docket", photoKeys: [expect.any(String)] },
    { state: "approved", weightKg: 4_200 },
  ]);
});

test("with no signal, auto-approval refuses a failed item and approves a clean check", async ({
  open,
  server,
}) => {
  const dock = await firmAtPickup(server);
  await dock.admin.patch("/organisation", { loadAutoApprove: true });
  const phone = await open(dock.driver, `/jobs/${dock.job.id}`);
  await openOffline(phone);
  await fillCheck(phone);
  await phone.getByRole("radio", { name: "Fail" }).first().click();
  await expect(phone.getByText("A person must decide this load.")).toBeVisible();
  await submitLoadCheck(phone);
  await expect(loadState(phone, "Not sent yet")).toBeVisible();
  await inspect(phone, "load-unsent");

  await button(phone, "Redo the check").click();
  await photographLoad(phone);
  await phone.getByRole("radio", { name: "Pass" }).first().click();
  await submitLoadCheck(phone);
  await expect(loadState(phone, "Approved")).toContainText("Auto-approved");
  expect((await historyOf(dock)).checks).toEqual([]);

  await phone.context().setOffline(false);
  await expect
    .poll(() => historyOf(dock))
    .toMatchObject({
      job: { status: "loaded" },
      checks: [{ state: "replaced", decisions: [] }, { decisions: [{ route: "auto" }] }],
    });
});

test("a read-back code, wrong and then right, approves a load with no signal", async ({
  open,
  server,
}) => {
  const dock = await firmAtPickup(server);
  const [phone, office] = await Promise.all([
    open(dock.driver, `/jobs/${dock.job.id}`),
    open(dock.dispatcher, "/office/issue-code"),
  ]);
  await openOffline(phone);
  await fillCheck(phone);
  await submitLoadCheck(phone);
  await button(phone, "Use a read-back code").click();

  const enter = async (code: string) => {
    await phone.getByLabel("Code from the office").fill(code);
    await button(phone, "Check code").click();
  };
  const request = phone.getByTestId("spoken-number");
  const firstRequest = await request.innerText();
  for (const answer of [
    "4 tries left",
    "3 tries left",
    "2 tries left",
    "1 try left",
    "the new request number",
  ]) {
    await enter("000 000");
    await expect(phone.getByRole("dialog")).toContainText(answer);
  }
  await expect(request).not.toHaveText(firstRequest);
  await inspect(phone, "read-back");

  await office.getByRole("combobox", { name: "Driver" }).selectOption({ label: "Dana Driver" });
  await office.getByLabel("Request number").fill(await request.innerText());
  await expect(office.getByText("a load check with no failed item")).toBeVisible();
  await office.getByLabel("What the driver told you").fill("Six pallets, two straps each");
  await inspect(office, "issue-code");
  await button(office, "Issue code").click();
  await enter(await office.getByTestId("spoken-number").innerText());
  await expect(loadState(phone, "Approved")).toContainText("read-back code");

  await phone.context().setOffline(false);
  await expect.poll(async () => (await historyOf(dock)).job.status).toBe("loaded");
  await goTo(office, "Loads");
  await office.getByRole("tab", { name: /Review photos/ }).click();
  await office.getByText("Job 1 · Harbour Hardware").click();
  await expect(office.getByText("Approved by read-back code from Des Dispatcher")).toBeVisible();
  await button(office, "Photos are fine").click();
  await expect(office.getByText("No photos to review")).toBeVisible();
});

test("a code and a departure with no signal stand when the weight changed meanwhile", async ({
  open,
  server,
}) => {
  const dock = await firmAtPickup(server, { weightKg: 3_000 });
  const { dispatcher, driver, job } = dock;
  await startShift(driver, dock.vehicle);
  const phone = await open(driver, `/jobs/${job.id}`);
  await openOffline(phone);
  await dispatcher.patch(`/jobs/${job.id}`, { weightKg: 3_050 });
  await photographLoad(phone);
  await answerLoadCheck(phone, "3 t");
  await submitLoadCheck(phone);
  await button(phone, "Use a read-back code").click();
  const { code } = await dispatcher.post<{ code: string }>("/codes", {
    driverId: driver.id,
    requestNumber: await phone.getByTestId("spoken-number").innerText(),
    note: "Six pallets, two straps each",
  });
  await phone.getByLabel("Code from the office").fill(code);
  await button(phone, "Check code").click();
  await takeStep(phone, "Depart");
  await phone.context().setOffline(false);
  await expect.poll(async () => (await historyOf(dock)).job.status).toBe("in_transit");

  const office = await open(dispatcher, "/office");
  await office.getByText(/Its approval stands/).click();
  await expect(office.getByText(/had not heard that the weight changed/)).toBeVisible();
  await inspect(office, "load-changed-unheard");
  await button(office, "Photos are fine").click();
  await expect.poll(() => dispatcher.list("/alerts?open=true&kind=load_upheld")).toEqual([]);
});

test("a pre-authorised load of dangerous goods is approved on the device, and voided by a change", async ({
  open,
  server,
}) => {
  const dock = await firmAtPickup(server, { dangerousGoods: true });
  const office = await open(dock.dispatcher, `/office/jobs/${dock.job.id}`);
  await button(office, "Pre-authorise the load").click();
  await office.getByRole("dialog").getByRole("button", { name: "Pre-authorise" }).click();
  await expect(office.getByText("Pre-authorised by Des Dispatcher")).toBeVisible();

  await inspect(office, "office-job-load");

  const phone = await open(dock.driver, `/jobs/${dock.job.id}`);
  await openOffline(phone);
  await fillCheck(phone);
  await phone.getByLabel("UN number").fill("UN1203");
  await phone.getByLabel("Class").selectOption("3");
  await phone.getByLabel("Quantity").fill("400");
  await phone
    .getByRole("radiogroup", { name: /over 500 L/ })
    .getByRole("radio", { name: "No" })
    .click();
  await inspect(phone, "dangerous-goods");
  await submitLoadCheck(phone);
  await expect(loadState(phone, "Approved")).toContainText("Pre-authorised by Des Dispatcher");

  await phone.context().setOffline(false);
  await expect
    .poll(async () => (await historyOf(dock)).checks)
    .toMatchObject([{ awaitsReview: true, goods: { unNumber: "1203" } }]);
  await dock.dispatcher.patch(`/jobs/${dock.job.id}`, { weightKg: 5_000 });
  await phone.reload();
  await expect(loadState(phone, "Needs a new check")).toContainText("the weight changed");
});

test("an approver works the queue by keyboard, failures first", async ({ open, server }) => {
  const dock = await firmAtPickup(server);
  await checkLoad(dock.driver, dock.job, { failing: ["restraint"], weightKg: 5_000 });
  const second = await jobAtPickup(dock, dock.vehicle, { customer: "Ipswich Steel" });
  await checkLoad(dock.driver, second);
  const office = await open(dock.compliance, "/office/loads");
  await expect(
    office.getByText("5,000 kg is more than 10% above the 4,200 kg booked"),
  ).toBeVisible();
  await inspect(office, "load-queue");

  await button(office, "Job 1 · Harbour Hardware").press("Enter");
  await expect(office.getByText("2 failed items")).toBeVisible();
  await office.keyboard.press("p");
  const photo = office.getByRole("dialog").locator("img");
  await expect(photo).toBeVisible();
  const { width } = (await photo.boundingBox())!;
  await office.keyboard.press("+");
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(width * 1.5);
  await office.keyboard.press("Escape");
  await expect(photo).toBeHidden();

  await office.keyboard.press("a");
  await office.getByRole("dialog").getByRole("textbox").fill("Re-weighed; chain replaced");
  await office.getByRole("dialog").getByRole("button", { name: "Approve" }).press("Enter");
  await expect(office.getByRole("heading", { name: "Job 2 · Ipswich Steel" })).toBeVisible();
  await expect(office.getByRole("dialog")).toBeHidden();
  await office.keyboard.press("a");
  await office.getByRole("dialog").getByRole("button", { name: "Approve" }).press("Enter");
  await expect(office.getByText("No loads are waiting")).toBeVisible();
});
