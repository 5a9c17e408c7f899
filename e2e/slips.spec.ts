import { withTruck } from "@tjd/server/jobs/test-firm";
import { checkLoad, firmAtPickup, rejectLoad } from "@tjd/server/loads/testing";
import { expect, test } from "./support/fixtures";
import {
  answerLoadCheck,
  loadState,
  openLoadCheck,
  photographLoad,
  submitLoadCheck,
} from "./support/loads";
import { button, mainOf, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";

test("with no signal, tonnes typed as kilograms are queried and never auto-approved", async ({
  open,
  server,
}) => {
  const { admin, driver, job } = await firmAtPickup(
    server,
    { weightKg: 20_000 },
    { payloadKg: 22_000 },
  );
  await admin.patch("/organisation", { loadAutoApprove: true });
  const phone = await open(driver, `/jobs/${job.id}`);
  await openLoadCheck(phone);
  await expect(phone.getByText("less than half")).toBeHidden();
  await phone.context().setOffline(true);
  await photographLoad(phone);
  await answerLoadCheck(phone, "24.5");
  await expect(shown(phone, "24.5 kg is less than half of the 20,000 kg booked")).toBeVisible();
  await submitLoadCheck(phone);
  await expect(phone.getByRole("dialog")).toContainText("Is 24.5 kg right?");
  await inspect(phone, "load-weight-query");
  await button(phone, "Change it").click();
  await expect(phone.getByLabel("Actual weight")).toHaveValue("24.5");

  await submitLoadCheck(phone);
  await button(phone, "Yes, it is right").click();
  await expect(loadState(phone, "Not sent yet")).toBeVisible();
  await phone.context().setOffline(false);
  const office = await open(admin, "/office/loads");
  await expect(shown(office, "24.5 kg is less than half of the 20,000 kg booked")).toBeVisible();
});

test("a count of 60 against 6 is queried, and then delivers as usual", async ({ open, firm }) => {
  const { driver, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop", { expectedItemCount: 6 });
  const page = await open(driver, `/jobs/${job.id}`);
  await button(page, "Deliver").click();
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await page.getByLabel(/^Item count/).fill("60");
  await button(page, "Complete delivery").click();
  await expect(page.getByRole("dialog")).toContainText("Is a count of 60 right?");
  await inspect(page, "proof-count-query");
  await button(page, "Yes, it is right").click();
  await expect.poll(() => read(job)).toMatchObject({ status: "delivered", deliveryProblem: null });
});

test("a paper proof's count is queried too, and can be put right", async ({ open, firm }) => {
  const { dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("at_drop", { expectedItemCount: 6 });
  const page = await open(dispatcher, `/office/jobs/${job.id}`);
  await button(page, "Enter paper proof of delivery").click();
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await page.getByLabel(/^Item count/).fill("60");
  await button(page, "Complete delivery").click();
  await button(page, "Change it").click();
  await page.getByLabel(/^Item count/).fill("6");
  await button(page, "Complete delivery").click();
  await expect.poll(() => dispatcher.list("/proofs-of-delivery")).toMatchObject([{ itemCount: 6 }]);
});

test("Depart leads to the load check while that is the driver's to do", async ({
  open,
  server,
}) => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  const page = await open(driver, `/jobs/${job.id}`);
  const anyway = button(page, "Record delivery anyway");
  await button(page, "Depart").click();
  await expect(page.getByRole("alert")).toContainText("Load not approved");
  await expect(anyway).toBeHidden();
  await inspect(page, "depart-unchecked");
  await button(page, "Start the load check").click();
  await expect(page.getByLabel("Actual weight")).toBeVisible();

  await checkLoad(driver, job);
  await page.goto(`/jobs/${job.id}`);
  await button(page, "Depart").click();
  await expect(anyway).toBeVisible();
  await rejectLoad(dispatcher, job);
  await expect(button(page, "Start the load check")).toBeVisible();
  await expect(anyway).toBeHidden();
});

test("a finished job's pricing notes change with a reason, and never over a colleague's unseen", async ({
  open,
  firm,
}) => {
  const { admin, dispatcher, compliance, jobAt } = await withTruck(firm);
  const job = await jobAt("delivered", { pricingNotes: "$400" });
  const page = await open(admin, `/office/jobs/${job.id}`);
  await button(page, "Edit pricing notes").click();
  const sheet = page.getByRole("dialog");
  const save = button(sheet, "Save pricing notes");
  await textbox(sheet, "Pricing notes").fill("$480");
  await save.click();
  await expect(textbox(sheet, "Reason")).toHaveAttribute("aria-invalid", "true");
  await textbox(sheet, "Reason").fill("Waited an hour at the drop");

  await dispatcher.patch(`/jobs/${job.id}`, { pricingNotes: "$420" });
  await save.click();
  await expect(sheet).toContainText("$420");
  await inspect(page, "job-pricing");
  await save.click();
  await expect(shown(page, "$480")).toBeVisible();
  await page.goto("/office/audit");
  await expect(mainOf(page)).toContainText("Waited an hour at the drop");
  await inspect(page, "audit-pricing");

  const other = await open(compliance, `/office/jobs/${job.id}`);
  await expect(shown(other, "Plan")).toBeVisible();
  await expect(button(other, "Edit pricing notes")).toBeHidden();
});
