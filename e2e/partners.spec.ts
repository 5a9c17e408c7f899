import type { Page } from "@playwright/test";
import { staffedFirm } from "@tjd/server/accounts/testing";
import { deliverJob } from "@tjd/server/deliveries/testing";
import { sendPoints } from "@tjd/server/gps/testing";
import { withTruck, workJob, type JobFirm } from "@tjd/server/jobs/test-firm";
import { moveJob } from "@tjd/server/jobs/testing";
import { loadJob } from "@tjd/server/loads/testing";
import { answerLink, linkFirms, offerJob, subcontractJob } from "@tjd/server/partners/testing";
import { startShift } from "@tjd/server/shifts/testing";
import type { Site } from "@tjd/server/testing/person";
import { giveReason } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const POLL_MS = 5_000;

async function twoFirms(site: Site): Promise<[JobFirm, JobFirm]> {
  const named = async (name: string, abn: string) =>
    withTruck(await staffedFirm(site, { organisation: { name, abn } }));
  return [
    await named("Inland Haulage", "51 824 753 556"),
    await named("Coastal Freight", "53 004 085 616"),
  ];
}

async function agree(page: Page, action: string, firm: string): Promise<void> {
  await button(page, `${action}: ${firm}`).click();
  await button(page.getByRole("dialog"), action).click();
}

test("acceptance 7: both firms see each status of a subcontracted job", async ({
  server,
  open,
  passTime,
}) => {
  const [inland, coastal] = await twoFirms(server);
  await linkFirms(inland.admin, coastal.admin);
  const job = await inland.jobAt("draft", { pricingNotes: "$480 plus fuel levy" });

  const owner = await open(inland.dispatcher, `/office/jobs/${job.id}`);
  await button(owner, "Edit").click();
  await owner
    .getByRole("combobox", { name: /^Offer to a partner/ })
    .selectOption({ label: "Coastal Freight" });
  await textbox(owner, "Note to partner").fill("Tail lift needed");
  await inspect(owner, "job-form-partner");
  await button(owner, "Save job").click();
  await expect(shown(owner, "Offered to Coastal Freight")).toBeVisible();

  const carrier = await open(coastal.dispatcher, "/office");
  await carrier
    .getByText(/is offered to you by Inland Haulage/)
    .first()
    .click();
  await expect(shown(carrier, "Tail lift needed")).toBeVisible();
  await inspect(carrier, "offer");
  await button(carrier, "Accept job").click();
  await button(carrier, "Assign a driver").click();
  await carrier.getByRole("combobox", { name: /^Driver/ }).selectOption(coastal.driver.id);
  await carrier.getByRole("combobox", { name: /^Vehicle/ }).selectOption(coastal.truck.id);
  await button(carrier, "Save job").click();

  async function bothSee(text: string | RegExp): Promise<void> {
    await passTime(POLL_MS);
    for (const page of [owner, carrier]) await expect(shown(page, text)).toBeVisible();
  }
  const { driver } = coastal;
  await bothSee("Scheduled for Dana Driver");
  const shift = await startShift(driver, coastal.truck);
  await moveJob(driver, job, "accepted");
  await moveJob(driver, job, "at_pickup");
  await bothSee("At pickup");
  await loadJob(driver, coastal.dispatcher, job);
  await bothSee("Loaded");
  await moveJob(driver, job, "in_transit");
  await sendPoints(driver, shift.id, [{ at: server.now(), lat: -27.49, lng: 153.03 }]);
  await bothSee("In transit");
  await bothSee(/^Truck last seen/);
  await expect(shown(owner, "Fatigue managed by partner")).toBeVisible();
  await inspect(owner, "owner-follows");
  await moveJob(driver, job, "at_drop");
  await bothSee("At drop");
  await deliverJob(driver, job);
  await bothSee(/Rita Receiver/);
  await bothSee("Delivered");

  for (const page of [owner, carrier]) {
    // The offer's status, its history and the driver's step.
    await expect(page.getByRole("main").getByText("Accepted", { exact: true })).toHaveCount(3);
    await expect(page.getByRole("button", { name: /^Open photo/ })).toHaveCount(1);
  }
  await expect(shown(owner, "$480 plus fuel levy")).toBeVisible();
  await expect(carrier.getByText("fuel levy")).toHaveCount(0);
});

test("a refused offer keeps the form open, and says that the job was saved", async ({
  server,
  open,
}) => {
  const [inland, coastal] = await twoFirms(server);
  const link = await linkFirms(inland.admin, coastal.admin);
  const job = await inland.jobAt("draft");
  const page = await open(inland.dispatcher, `/office/job-form/${job.id}`);
  await textbox(page, "Customer").fill("Range Mills");
  await page
    .getByRole("combobox", { name: /^Offer to a partner/ })
    .selectOption({ label: "Coastal Freight" });
  await answerLink(coastal.admin, link, "revoked");
  await button(page, "Save job").click();
  await expect(shown(page, /^Job 1 is saved as a draft, but was not offered: /)).toBeVisible();

  await page.getByRole("combobox", { name: /^Driver/ }).selectOption(inland.driver.id);
  await page.getByRole("combobox", { name: /^Vehicle/ }).selectOption(inland.truck.id);
  await button(page, "Save job").click();
  await expect(page.getByText("Job 1 saved")).toBeVisible();
  expect(await inland.read(job)).toMatchObject({ customer: "Range Mills", status: "scheduled" });
});

test("admins link by code, and revoking says what becomes of the jobs", async ({
  server,
  open,
  passTime,
  faults,
}) => {
  faults.allow(/404/);
  const [inland, coastal] = await twoFirms(server);
  const asker = await open(inland.admin, "/office/partners");
  const asked = await open(coastal.admin, "/office/partners");
  await textbox(asker, "Their organisation code").fill("000000");
  await button(asker, "Send request").click();
  await expect(shown(asker, /No organisation has this code/)).toBeVisible();
  await inspect(asker, "partners-empty");
  const code = await asked.getByTestId("own-code").innerText();
  await textbox(asker, "Their organisation code").fill(code.toLowerCase());
  await button(asker, "Send request").click();
  await expect(shown(asker, "53 004 085 616")).toBeVisible();

  await passTime(POLL_MS);
  await expect(shown(asked, "51 824 753 556")).toBeVisible();
  await inspect(asked, "partners-request");
  await agree(asked, "Accept", "Inland Haulage");
  await expect(shown(asked, "Active")).toBeVisible();
  await passTime(POLL_MS);
  await button(asker, "Revoke: Coastal Freight").click();
  await expect(asker.getByRole("dialog")).toContainText("Loaded jobs run to the end");
  await button(asker.getByRole("dialog"), "Revoke").click();
  await expect(shown(asker, "Revoked")).toBeVisible();
});

test("a partner declines one offer from its queue and hands another job back", async ({
  server,
  open,
  faults,
}) => {
  // The job's page asks once more for a job that is no longer the firm's.
  faults.allow(/404/);
  const [inland, coastal] = await twoFirms(server);
  await linkFirms(inland.admin, coastal.admin);
  const [offered, taken] = [await inland.jobAt("draft"), await inland.jobAt("draft")];
  await offerJob(inland.dispatcher, offered, coastal.admin);
  await subcontractJob(inland.dispatcher, taken, coastal);

  const page = await open(coastal.dispatcher, "/office/jobs");
  await expect(shown(page, "Subcontracted")).toBeVisible();
  await inspect(page, "jobs-with-offer");
  await button(page, "See offers").click();
  await expect(shown(page, "Offered")).toBeVisible();
  await inspect(page, "offers");
  await page.getByRole("button", { name: /^#1/ }).click();
  await button(page, "Decline").click();
  await giveReason(page, "No truck free", "Decline");
  await expect(shown(page, "Declined")).toBeVisible();

  await page.goto(`/office/jobs/${taken.id}`);
  await button(page, "Hand back").click();
  await giveReason(page, "Gearbox failed", "Hand back");
  await expect(shown(page, "Returned")).toBeVisible();
  await inspect(page, "offer-returned");
  expect(await inland.read(taken)).toMatchObject({ status: "draft", driverId: null });
});

test("a revoked partner's driver leaves unaware of a change, and both offices see how it went", async ({
  server,
  open,
  passTime,
}) => {
  const [inland, coastal] = await twoFirms(server);
  const link = await linkFirms(inland.admin, coastal.admin);
  const job = await inland.jobAt("draft", { weightKg: 3_000 });
  await subcontractJob(inland.dispatcher, job, coastal);
  await workJob(coastal, job, "loaded");
  const { version: jobVersion } = await coastal.read(job);
  await answerLink(inland.admin, link, "revoked");
  await passTime(POLL_MS);
  await inland.dispatcher.patch(`/jobs/${job.id}`, { weightKg: 3_050, loadDesc: "Loose steel" });
  await passTime(POLL_MS);
  await moveJob(coastal.driver, job, "in_transit", { jobVersion });

  const owner = await open(inland.dispatcher, "/office");
  await owner
    .getByText(/stays with that truck to its end/)
    .first()
    .click();
  await expect(shown(owner, "Back with its carrier")).toBeVisible();
  await expect(shown(owner, "Approval upheld")).toBeVisible();
  await shown(owner, "Back with its carrier").scrollIntoViewIfNeeded();
  await inspect(owner, "job-resumed");

  const carrier = await open(coastal.dispatcher, "/office");
  await inspect(carrier, "already-loaded-alerts");
  await carrier
    .getByText(/Its approval stands/)
    .first()
    .click();
  await expect(shown(carrier, /had not heard that the weight changed/)).toBeVisible();
  await expect(shown(carrier, "Booked then as")).toBeVisible();
  await inspect(carrier, "load-upheld");
});
