import type { Page } from "@playwright/test";
import type { Job } from "@tjd/core/contracts/jobs";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { addJob } from "@tjd/server/jobs/testing";
import { giveReason, goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button, shown, textbox } from "./support/locators";
import { inspect, screenshot } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

async function fillTime(page: Page, label: string, date: string, time: string): Promise<void> {
  await textbox(page, `${label} date`).fill(date);
  await textbox(page, `${label} time`).fill(time);
}

test("the job form takes what people type, and the list finds the job", async ({ open, firm }) => {
  const { dispatcher, driver, truck, jobAt } = await withTruck(firm);
  const earlier = await jobAt("draft");
  const page = await open(dispatcher, "/office/jobs");
  await button(page, "New job").click();
  await textbox(page, "Customer").fill('Nguyễn "Fresh" & Co');
  await textbox(page, "Pickup address").fill("sherwood");
  await button(page, earlier.pickup.address).waitFor();
  await inspect(page, "job-form");
  await button(page, earlier.pickup.address).click();
  await textbox(page, "Drop address").fill("5 Wharf Rd, Newcastle NSW");
  await textbox(page, "Drop coordinates").fill("32.92° S, 151.78° E");
  await textbox(page, "Drop phone").fill("(02) 4900 1234");
  await fillTime(page, "Earliest pickup", "11/3/27", "8am");
  await fillTime(page, "Latest delivery", "11 March 2027", "0730");
  await page.getByLabel("Time zone").selectOption({ label: "Sydney" });
  await textbox(page, "Load description").fill("Chilled produce");
  await textbox(page, "Weight").fill("1,25");
  await button(page, "Save job").click();
  await expect(shown(page, "The latest delivery must be after the earliest pickup")).toBeVisible();
  await expect(shown(page, /"1,25" is unclear/)).toBeVisible();
  await screenshot(page, "job-form-errors");

  await textbox(page, "Latest delivery time").fill("4:30 pm");
  await textbox(page, "Weight").fill("1,250 kg");
  await page.getByRole("combobox", { name: /^Driver/ }).selectOption(driver.id);
  await page.getByRole("combobox", { name: /^Vehicle/ }).selectOption(truck.id);
  await textbox(page, "Work time").fill("2:30");
  await textbox(page, "Pricing notes").fill("$480 plus fuel levy");
  await screenshot(page, "job-form-crew");
  await button(page, "Save job").click();
  await expect(shown(page, "Not yet on the driver's phone")).toBeVisible();
  await inspect(page, "office-job");
  expect(await dispatcher.get<Job>(`/jobs/${page.url().split("/").pop()}`)).toMatchObject({
    status: "scheduled",
    pickup: earlier.pickup,
    drop: { lat: -32.92, lng: 151.78 },
    dropContactPhone: "0249001234",
    windowStart: "2027-03-10T21:00:00.000Z",
    windowEnd: "2027-03-11T05:30:00.000Z",
    weightKg: 1_250,
    workMinutes: 150,
    pricingNotes: "$480 plus fuel levy",
  });

  await goTo(page, "Jobs");
  const jobs = page.getByRole("button", { name: /^#\d/ });
  await expect(jobs).toHaveCount(2);
  await page.getByLabel("Search jobs").first().fill("nguyen");
  await expect(jobs).toHaveText([/Fresh/]);
  await page.getByLabel("Search jobs").first().fill("");
  await page.getByRole("combobox", { name: "Status" }).selectOption("draft");
  await expect(jobs).toHaveText([/Harbour Hardware/]);
  await jobs.click();
  await button(page, "Delete draft").click();
  await button(page.getByRole("dialog"), "Delete draft").click();
  await expect(shown(page, "No jobs match")).toBeVisible();
});

test("a stale edit shows the newer values, and saving again keeps both", async ({ open, firm }) => {
  const { admin, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("scheduled");
  const page = await open(dispatcher, `/office/jobs/${job.id}`);
  await button(page, "Edit").click();
  await textbox(page, "Weight").fill("5 t");
  await admin.patch(`/jobs/${job.id}`, { customer: "Harbour Trade" });
  await button(page, "Save job").click();
  await expect(page.getByRole("alert")).toContainText(
    /Someone else changed this job.*Harbour Trade/,
  );
  await inspect(page, "job-form-stale");
  expect((await read(job)).weightKg).toBe(4_200);
  await button(page, "Save job").click();
  await expect(shown(page, "5,000 kg")).toBeVisible();
  expect((await read(job)).customer).toBe("Harbour Trade");
});

test("the office enters steps, undoes one and completes a job from paper", async ({
  open,
  firm,
}) => {
  const { dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("in_transit");
  const page = await open(dispatcher, `/office/jobs/${job.id}`);
  const arrive = async (): Promise<void> => {
    await button(page, "Enter step: At drop").click();
    await button(page, "Enter step").click();
    await expect(button(page, "Enter paper proof of delivery")).toBeVisible();
  };
  await arrive();
  await expect(shown(page, "Entered by office")).toBeVisible();
  await button(page, "Undo last step").click();
  await giveReason(page, "Wrong job", "Undo last step");
  await arrive();

  await button(page, "Cancel job").click();
  await expect(page.getByRole("dialog")).toContainText("The freight is on board");
  await button(page, "Keep job").click();
  await button(page, "Enter paper proof of delivery").click();
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await textbox(page, "Delivered at time").fill("8:45");
  await inspect(page, "paper-proof");
  await button(page, "Complete delivery").click();
  await expect(shown(page, "Not signed")).toBeVisible();
  await button(page, "Add a note").click();
  await giveReason(page, "Signed on the paper docket", "Add a note");
  await expect(shown(page, "Signed on the paper docket")).toBeVisible();
  expect((await read(job)).finishedAt).toBe("2027-03-09T22:45:00.000Z");
});

test("Show more says when it fails, and works on the next press", async ({ open, firm }) => {
  for (let count = 0; count < 51; count++) await addJob(firm.dispatcher);
  const page = await open(firm.dispatcher, "/office/jobs");
  await page.route(/api\/jobs\?.*cursor=/, (route) => route.abort(), { times: 1 });
  await button(page, "Show more").click();
  await expect(page.getByText("Can't reach server", { exact: true })).toBeInViewport();
  await button(page, "Show more").click();
  await expect(page.getByRole("row").filter({ hasText: "Harbour Hardware" })).toHaveCount(51);
});
