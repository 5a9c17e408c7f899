import { addLicence } from "@tjd/server/compliance/testing";
import { addInduction } from "@tjd/server/inductions/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { uploadPhoto } from "@tjd/server/media/testing";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { generatedPhoto, pickFiles } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { workDone } from "./support/page-work";
import { jobIn, unscheduled } from "./support/scheduler";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const overtaken = { hasText: /Someone else changed this.*still in the form/ };

test("a job's draft outlives someone else's edit, and both are kept", async ({ open, firm }) => {
  const { admin, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("draft");
  const page = await open(dispatcher, `/office/job-form/${job.id}`);
  await expect(button(page, "Save job")).toBeEnabled();
  await textbox(page, "Customer").fill("Typed here");
  await workDone(page.context());
  await admin.patch(`/jobs/${job.id}`, { weightKg: 500 });

  await page.reload();
  await expect(textbox(page, "Customer")).toHaveValue("Typed here");
  await expect(page.getByRole("alert").filter(overtaken)).toContainText(/again\.Weight500$/);
  await button(page, "Save job").click();
  await expect(page.getByText("Job 1 saved")).toBeVisible();
  expect(await read(job)).toMatchObject({ customer: "Typed here", weightKg: 500 });
});

test("a first-release draft of an older version opens, and lists what it would replace", async ({
  open,
  firm,
}) => {
  const { admin, dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("draft");
  await admin.patch(`/jobs/${job.id}`, { weightKg: 500 });
  const page = await open(dispatcher, "/office/jobs");
  await page.evaluate(([key, draft]) => localStorage.setItem(key, draft), [
    `draft/${dispatcher.id}/job:${job.id}:${job.version}`,
    JSON.stringify({ customer: "Typed here", weightKg: job.weightKg }),
  ] as const);

  await page.goto(`/office/job-form/${job.id}`);
  await expect(textbox(page, "Customer")).toHaveValue("Typed here");
  await expect(page.getByRole("alert").filter(overtaken)).toContainText("Weight500");
  await button(page, "Discard them").click();
  await expect(textbox(page, "Customer")).toHaveValue(job.customer);
  await expect(page.getByRole("alert")).toBeHidden();
});

test("an overtaken induction shows the newer values, and keeps the writing", async ({
  open,
  firm,
}) => {
  const { id } = await addInduction(firm.compliance);
  const page = await open(firm.compliance, `/office/induction-editor/${id}`);
  const notice = page.getByRole("alert").filter(overtaken);
  const publish = async (): Promise<void> => {
    await button(page, "Publish").click();
    await button(page, "Publish, and let approvals stand").click();
  };
  await textbox(page, "Page 1 text").fill("An hour of writing");
  await firm.admin.patch(`/inductions/${id}`, { title: "Renamed", pages: ["Their page"] });
  await publish();
  await expect(notice).toContainText(/Renamed.*Their page/);
  await inspect(page, "induction-editor-stale");

  await page.reload();
  await expect(textbox(page, "Page 1 text")).toHaveValue("An hour of writing");
  // Retiring it makes no new version, so the server would not refuse the older copy.
  await firm.admin.patch(`/inductions/${id}`, { active: false });
  await publish();
  await expect(notice).toContainText(/In use\s*No/);
  await publish();
  await expect(page.getByText("Published", { exact: true })).toBeVisible();
  expect(await firm.admin.get(`/inductions/${id}`)).toMatchObject({
    title: "Renamed",
    pages: expect.arrayContaining(["An hour of writing"]),
    active: false,
  });
});

test("each sheet shows someone else's change, and saving again keeps both", async ({
  open,
  firm,
}) => {
  const { admin, driver, truck, jobAt } = await withTruck(firm);
  const licence = await addLicence(firm.compliance, firm.dispatcher.id, "2030-01-01");
  const job = await jobAt("draft");
  const page = await open(admin, "/office/vehicles");
  const sheet = page.getByRole("dialog");

  async function saveOver(path: string, theirs: object, told: RegExp, mine: object): Promise<void> {
    await admin.patch(path, theirs);
    const save = button(sheet, /^(Save|Schedule)/);
    await save.click();
    await expect(sheet.getByRole("alert").filter(overtaken)).toContainText(told);
    if (path.includes(truck.id)) await inspect(page, "vehicle-stale");
    await save.click();
    await expect(sheet).toBeHidden();
    expect(await admin.get(path)).toMatchObject({ ...theirs, ...mine });
  }

  await shown(page, truck.rego).click();
  await textbox(sheet, "Description").fill("Curtainsider");
  await saveOver(`/vehicles/${truck.id}`, { payloadKg: 9_000 }, /9,000/, {
    description: "Curtainsider",
  });

  await goTo(page, "People");
  await shown(page, driver.user.name).click();
  await textbox(sheet, "(Full n|N)ame").fill("Dana Wu");
  await saveOver(`/users/${driver.id}`, { phone: "0412345678" }, /0412/, { name: "Dana Wu" });

  await page.goto("/office/register");
  await shown(page, licence.subjectName).click();
  await textbox(sheet, ".*[Nn]umber").fill("L123");
  await saveOver(`/compliance-items/${licence.id}`, { expiresAt: "2031-02-03" }, /2031/, {
    number: "L123",
  });

  await goTo(page, "Scheduler");
  await jobIn(unscheduled(page), job).press("Enter");
  await sheet.getByLabel("Driver").selectOption(driver.id);
  await sheet.getByLabel("Vehicle").selectOption(truck.id);
  await saveOver(`/jobs/${job.id}`, { workMinutes: 45 }, /45/, { driverId: driver.id });
});

test("two people's scans for one licence are both kept, and a removed one stays removed", async ({
  open,
  firm,
}) => {
  const { admin, driver } = firm;
  const [old, theirs] = [await uploadPhoto(admin), await uploadPhoto(admin)];
  const licence = await addLicence(admin, driver.id, "2030-01-01", { fileKeys: [old] });
  const page = await open(firm.compliance, "/office/register");
  await shown(page, licence.subjectName).click();
  await button(page, /^Open photo 1 of 1/).click();
  await button(page, "Remove").click();
  await pickFiles(button(page, /^Choose photo/), await generatedPhoto());
  const path = `/compliance-items/${licence.id}`;
  await admin.patch(path, { fileKeys: [old, theirs] });

  await button(page, "Save item").click();
  await expect(page.getByRole("alert").filter(overtaken)).toBeVisible();
  await button(page, "Save item").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await admin.get(path)).fileKeys).toEqual([theirs, expect.not.stringContaining(old)]);
});
