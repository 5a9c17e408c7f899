import { DAY, HOUR } from "@tjd/core/time/units";
import { recordWork } from "@tjd/server/fatigue/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { addReport, pdfText } from "@tjd/server/reports/testing";
import { parse } from "csv-parse/sync";
import { readFile } from "node:fs/promises";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button, textbox } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const tick = (page, group, name) =>
  page.getByRole("group", { name: group }).getByRole("checkbox", { name, exact: true }).click();

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test("acceptance 10: a report on three delivered jobs exports as three rows of its columns", async ({
  open,
  firm,
}) => {
  const depot = await withTruck(firm);
  const customers = ["Harbour Hardware", 'Nguyễn "Fresh", Māori & Co', "Moreton Steel"];
  for (const customer of customers) await depot.jobAt("delivered", { customer });
  await depot.jobAt("draft");

  const page = await open(firm.compliance, "/office/reports");
  await tick(page, "Columns", "Job number");
  await expect(page.getByRole("checkbox", { name: "Pricing notes" })).toHaveCount(0);
  await page.getByLabel("Add a filter").selectOption({ label: "Status" });
  await tick(page, "Status", "Delivered");
  await page.getByLabel("Date range of").selectOption({ label: "Delivered date" });
  await page.getByRole("textbox", { name: /^From/ }).fill("10/3/2027");
  await page.getByRole("textbox", { name: /^To/ }).fill("9/3/2027");
  await button(page, "Run report").click();
  await expect(page.getByText("The range ends before it starts")).toBeVisible();
  await inspect(page, "report-form");
  await page.getByRole("textbox", { name: /^To/ }).fill("10/3/2027");
  await button(page, "Run report").click();
  await expect(page.getByText("3 rows. Times are in Australia/Brisbane.")).toBeVisible();

  const csv = await download(page, "Export CSV");
  const [header, ...rows] = parse(csv.bytes, { bom: true });
  expect(csv.name).toBe("Jobs report.csv");
  expect(header).toEqual(["Status", "Customer", "Delivered date (Australia/Brisbane)"]);
  expect(rows.reverse()).toEqual(
    customers.map((customer) => ["Delivered", customer, expect.stringMatching(/^2027-03-10 09:0/)]),
  );
  expect(pdfText((await download(page, "Export PDF")).bytes)).toContain("Rows 3");
  expect(await firm.dispatcher.list("/reports")).toEqual([]);
  await page.getByRole("row").last().scrollIntoViewIfNeeded();
  await inspect(page, "report-results");
});

test("a shared report opens within the reader's rights, and a change is saved only on request", async ({
  open,
  firm,
}) => {
  await (await withTruck(firm)).jobAt("draft");
  const filters = { weightKg: { from: 1_000 }, customer: "harbour" };
  await addReport(firm.dispatcher, { name: "Priced", fields: ["customer", "pricingNotes"] });
  const heavy = await addReport(firm.dispatcher, { name: "Heavy", filters });
  const page = await open(firm.compliance, "/office/reports");
  await page.getByLabel("Saved report").selectOption({ label: "Priced" });
  await expect(page.getByText("Your role cannot see “Pricing notes”")).toBeVisible();
  await page.getByLabel("Saved report").selectOption({ label: "Heavy" });
  await expect(page.getByText("1 row.")).toBeVisible();
  await inspect(page, "report-saved");

  await page.getByLabel("Weight (kg) from").fill("5,000");
  expect(parse((await download(page, "Export CSV")).bytes, { bom: true })).toHaveLength(1);
  await expect(page.getByText("No rows match")).toBeVisible();
  expect(await firm.admin.get(`/reports/${heavy.id}`)).toEqual(heavy);
  await button(page, "Save changes").click();
  await expect(page.getByText("Saved as “Heavy”")).toBeVisible();
  expect((await firm.admin.get(`/reports/${heavy.id}`)).filters.weightKg).toEqual({ from: 5_000 });

  await page.getByLabel("Report on").selectOption({ label: "Shifts" });
  await button(page, "Save as new").click();
  await expect.poll(async () => (await firm.admin.list("/reports")).length).toBe(3);
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(page.getByText("Nothing run yet")).toBeVisible();
});

test("the menu leaves a colleague's report, so the next save is a new one", async ({
  open,
  firm,
}) => {
  const theirs = await addReport(firm.dispatcher, { name: "Theirs" });
  const page = await open(firm.compliance, `/office/reports?reportId=${theirs.id}`);
  await expect(textbox(page, "Name")).toHaveValue("Theirs");
  await goTo(page, "Reports");
  await expect(textbox(page, "Name")).toHaveValue("");
  await textbox(page, "Name").fill("Mine");
  await button(page, "Save").click();
  await expect(page).toHaveURL(/reportId=/);
  await expect(textbox(page, "Name")).toHaveValue("Mine");
  expect(await firm.admin.list("/reports")).toMatchObject([{ name: "Mine" }, theirs]);
  await goTo(page, "Reports");
  await expect(textbox(page, "Name")).toHaveValue("");
});

test("the menu asks before it discards changes to an opened report", async ({ open, firm }) => {
  const { id } = await addReport(firm.dispatcher, { name: "Theirs" });
  const page = await open(firm.compliance, `/office/reports?reportId=${id}`);
  await textbox(page, "Name").fill("Ours");
  await goTo(page, "Reports");
  await button(page.getByRole("dialog"), "Keep editing").click();
  await expect(textbox(page, "Name")).toHaveValue("Ours");
  await expect(page).toHaveURL(new RegExp(id));
  await goTo(page, "Reports");
  await button(page, "Discard").click();
  await expect(textbox(page, "Name")).toHaveValue("");
  await expect(page).not.toHaveURL(/reportId/);
});

test("an export holds the rows on screen, though a colleague has changed the report", async ({
  open,
  firm,
}) => {
  const depot = await withTruck(firm);
  for (const customer of ["Harbour", "Moreton"]) await depot.jobAt("draft", { customer });
  const filters = { customer: "Harbour" };
  const { id } = await addReport(firm.dispatcher, { fields: ["customer"], filters });
  const page = await open(firm.compliance, `/office/reports?reportId=${id}`);
  await expect(page.getByText("1 row.")).toBeVisible();
  await firm.dispatcher.patch(`/reports/${id}`, { filters: { customer: "Moreton" } });
  const { bytes } = await download(page, "Export CSV");
  expect(parse(bytes, { bom: true })).toEqual([["Customer"], ["Harbour"]]);
});

test("compliance downloads a proof and a driver's hours, and the audit log shows both", async ({
  open,
  firm,
  server,
}) => {
  const job = await (await withTruck(firm)).jobAt("delivered");
  await recordWork(firm.driver, server.now() - DAY, server.now() - DAY + 4 * HOUR);
  await firm.admin.patch(`/users/${firm.driver.id}`, { name: "Dana Singh" });

  const jobPage = await open(firm.compliance, `/office/jobs/${job.id}`);
  expect(pdfText((await download(jobPage, "Download PDF")).bytes)).toContain("Rita Receiver");
  const hours = await open(firm.compliance, `/office/fatigue/${firm.driver.id}`);
  expect(pdfText((await download(hours, "Download PDF")).bytes)).toContain("09:00–13:00 Work");
  await inspect(hours, "work-rest-pdf");

  const log = await open(firm.compliance, "/office/audit");
  await expect(log.getByRole("row").filter({ hasText: "exported" })).toHaveCount(2);
  await inspect(log, "audit-log");
  await log.getByRole("button", { name: "User: changed" }).click();
  await expect(log.getByRole("dialog").getByText("Dana Driver → Dana Singh")).toBeVisible();
  await inspect(log, "audit-entry");
});
