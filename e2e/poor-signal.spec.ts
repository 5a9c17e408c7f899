import type { Page } from "@playwright/test";
import type { Job } from "@tjd/core/contracts/jobs";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button, mainOf, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { holdCalls, loseAnswers } from "./support/lost-calls";
import { workDone } from "./support/page-work";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const NEW_JOB = {
  Customer: "Once Co",
  "Pickup address": "1 Dock Rd",
  "Drop address": "2 Mill St",
  "Earliest pickup date": "11/3/27",
  "Earliest pickup time": "8am",
  "Latest delivery date": "11/3/27",
  "Latest delivery time": "4pm",
  "Load description": "Pallets",
  Weight: "100",
};

async function fillNewJob(page: Page): Promise<void> {
  await button(page, "New job").click();
  for (const [label, text] of Object.entries(NEW_JOB)) await textbox(page, label).fill(text);
}

async function loseAnswerAndReload(page: Page): Promise<void> {
  await fillNewJob(page);
  const restore = await loseAnswers(page, "**/api/jobs");
  await button(page, "Save job").click();
  await expect(page.getByRole("alert")).toContainText("Can't reach server");
  restore();
  await page.reload();
  await expect(textbox(page, "Customer")).toHaveValue("Once Co");
}

test("old data shows its age while its refetch hangs, even by a fast clock", async ({
  open,
  firm,
  server,
  passTime,
}) => {
  const page = await open(firm.dispatcher, "/office");
  await expect(shown(page, /^No open alerts/)).toBeVisible();
  await page.clock.setSystemTime(server.now() + HOUR);
  await page.reload();
  await expect(shown(page, /^No open alerts/)).toBeVisible();
  await goTo(page, "Jobs");
  await expect(page).toHaveURL(/jobs/);
  await workDone(page.context());
  const release = await holdCalls(page, "**/api/alerts?*");
  await passTime(4 * HOUR);

  await goTo(page, "Dashboard");
  const age = mainOf(page).getByText("Still waiting for the server. Last updated 4 h ago.");
  await expect(age).toBeVisible();
  await inspect(page, "dashboard-old");
  release();
  await expect(age).toBeHidden();
});

test("a new job whose answer is lost is made once, through a reload and a change", async ({
  open,
  firm,
}) => {
  const page = await open(firm.dispatcher, "/office/jobs");
  await loseAnswerAndReload(page);
  await textbox(page, "Weight").fill("900");
  await button(page, "Save job").click();
  await expect(page.getByRole("alert")).toContainText(/already saved.*Weight\s*100/);
  await inspect(page, "job-form-already-saved");
  await button(page, "Save job").click();
  await expect(shown(page, "900 kg")).toBeVisible();
  expect(await firm.dispatcher.list<Job>("/jobs")).toMatchObject([{ weightKg: 900 }]);
});

for (const weight of ["100", "900"]) {
  test(`a lost job that was deleted meanwhile is made afresh, at ${weight} kg`, async ({
    open,
    firm: { dispatcher },
  }) => {
    const page = await open(dispatcher, "/office/jobs");
    await loseAnswerAndReload(page);
    const [lost] = await dispatcher.list<Job>("/jobs");
    await dispatcher.delete(`/jobs/${lost.id}`);
    await textbox(page, "Weight").fill(weight);
    await button(page, "Save job").click();
    await expect(shown(page, `${weight} kg`)).toBeVisible();
    expect(await dispatcher.list<Job>("/jobs")).toMatchObject([{ weightKg: Number(weight) }]);
  });
}

test("discarding a lost job's draft gives a blank form, and not an edit of that job", async ({
  open,
  firm,
}) => {
  const page = await open(firm.dispatcher, "/office/jobs");
  await loseAnswerAndReload(page);
  await textbox(page, "Weight").fill("900");
  await button(page, "Save job").click();
  await expect(page.getByRole("alert")).toContainText("already saved");
  await button(page, "Discard them").click();
  await expect(textbox(page, "Customer")).toHaveValue("");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("New job");
});

test("a slow save does not take over the screen that was opened since", async ({ open, firm }) => {
  const page = await open(firm.dispatcher, "/office/jobs");
  await fillNewJob(page);
  const release = await holdCalls(page, "**/api/jobs");
  await Promise.all([page.waitForRequest("**/api/jobs"), button(page, "Save job").click()]);
  await button(page, "Back").click();
  await goTo(page, "Vehicles");
  await expect(page).toHaveURL(/vehicles/);

  release();
  await expect(page.getByText("Job 1 saved")).toBeVisible();
  await expect(shown(page, "No vehicles yet")).toBeVisible();
  await expect(page).toHaveURL(/vehicles/);
});

test("the dashboard names, in one warning, the lists that it cannot fetch", async ({
  open,
  firm,
  passTime,
}) => {
  const page = await open(firm.admin, "/office");
  await expect(shown(page, /^No open alerts/)).toBeVisible();
  await page.route(/api\/(load-queue|shifts\?|induction-records\?status)/, (route) =>
    route.abort(),
  );
  await passTime(MINUTE);
  const warning = mainOf(page).getByText(/: not (loaded|up to date)$/);
  await expect(warning).toHaveText([/(.+, ){2}.+: not/]);
  await inspect(page, "dashboard-not-loaded");

  await page.unrouteAll();
  await passTime(MINUTE);
  await expect(warning).toBeHidden();
});

test("an assignment is no longer called clear once its check fails", async ({
  open,
  firm,
  passTime,
}) => {
  const { dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("scheduled");
  const outlook = { flags: [], breaks: [], endAt: null, earliestStart: null, refusal: null };
  const page = await open(dispatcher, `/office/jobs/${job.id}`);
  await page.route("**/api/schedule/check?*", async (route) =>
    route.fulfill({ response: await route.fetch(), status: 200, json: outlook }),
  );
  await button(page, "Edit").click();
  await expect(shown(page, /^No flags/)).toBeVisible();

  await page.route("**/api/schedule/check?*", (route) => route.abort());
  await passTime(MINUTE);
  await expect(shown(page, "Not checked: Can't reach server")).toBeVisible();
  await expect(shown(page, /^No flags/)).toBeHidden();
});
