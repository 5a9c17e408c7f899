import { withTruck } from "@tjd/server/jobs/test-firm";
import { startShift } from "@tjd/server/shifts/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { sign, takeStep } from "./support/jobs";
import { answerLoadCheck, openLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { draftHolds } from "./support/page-work";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const BOOKED = { drop: { address: "1 Old Rd, Hamilton QLD" }, expectedItemCount: 6 };
const CHANGED = { drop: { address: "5 Depot Rd, Yatala QLD" }, expectedItemCount: 8 };

test("the office sees each change, and the arrival that missed it", async ({ open, firm }) => {
  const { driver, dispatcher, truck, jobAt, historyOf } = await withTruck(firm);
  await startShift(driver, truck);
  const job = await jobAt("in_transit", BOOKED);
  const page = await open(driver, `/jobs/${job.id}`, await allowTracking(driver));
  await page.context().setOffline(true);
  await dispatcher.patch(`/jobs/${job.id}`, CHANGED);
  await takeStep(page, "Arrived at drop");
  await expect(textbox(page, "Receiver name")).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, "Drop address is now: 5 Depot Rd, Yatala QLD")).toBeVisible();
  await expect
    .poll(async () => (await historyOf(job)).find(({ status }) => status === "at_drop"))
    .toMatchObject({ jobVersion: 1, jobVersionInferred: false });

  const office = await open(dispatcher);
  await button(office, /Driver missed a change/).click();
  await shown(office, "The driver did not have the change of drop").scrollIntoViewIfNeeded();
  await inspect(office, "office-job-missed-change");
  await expect(shown(office, "From: 1 Old Rd, Hamilton QLD")).toBeVisible();
  await expect(shown(office, `Changed by ${dispatcher.user.name}`)).toBeVisible();
  await shown(office, "To: 8").scrollIntoViewIfNeeded();
  await inspect(office, "office-job-changes");
});

for (const takesItUp of [false, true]) {
  test(`a proof that was signed before a change ${takesItUp ? "loses its signature if the driver takes the change up" : "stays on the booking that was signed for"}`, async ({
    open,
    firm,
  }) => {
    const { driver, dispatcher, jobAt } = await withTruck(firm);
    const job = await jobAt("at_drop", BOOKED);
    const page = await open(driver, `/jobs/${job.id}/delivery`);
    await sign(page);
    await textbox(page, "Receiver name").fill("Rita Receiver");
    await dispatcher.patch(`/jobs/${job.id}`, { expectedItemCount: 8 });
    await draftHolds(page, "Rita Receiver");
    await page.reload();
    await expect(shown(page, "Item count is now: 8")).toBeVisible();
    await expect(shown(page, /^Booked: 6/)).toBeVisible();
    await inspect(page, "proof-job-changed");
    if (takesItUp) {
      await button(page, "Use the new details, and sign again").click();
      await expect(shown(page, /^Booked: 8/)).toBeVisible();
      await expect(shown(page, "Signed")).toHaveCount(0);
    }
    await button(page, "Complete delivery").click();
    await expect
      .poll(() => dispatcher.list("/proofs-of-delivery"))
      .toMatchObject([
        takesItUp
          ? { jobVersion: 2, signatureKey: null, state: "applied" }
          : { jobVersion: 1, signatureKey: expect.any(String), state: "conflict" },
      ]);
  });
}

test("a wrong address that the office corrects while the form is open is reported of the old one", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop", BOOKED);
  const page = await open(driver, `/jobs/${job.id}`);
  await page.context().setOffline(true);
  await button(page, "Could not deliver").click();
  await page.getByRole("radio", { name: "Wrong address" }).click();
  await dispatcher.patch(`/jobs/${job.id}`, CHANGED);
  await page.context().setOffline(false);
  await expect(button(page, "Use the new details")).toBeVisible();
  await inspect(page, "failure-job-changed");
  await button(page, "Tell the office").click();
  await expect.poll(() => dispatcher.list("/failed-deliveries")).toMatchObject([{ jobVersion: 1 }]);
  expect(await read(job)).toMatchObject({ deliveryProblem: null });
});

test("a load check is sent only once its driver has seen a change that came meanwhile", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("at_pickup", { weightKg: 3_000 });
  const checks = async () =>
    (await dispatcher.get<{ checks: unknown[] }>(`/jobs/${job.id}/load-history`)).checks;
  const page = await open(driver, `/jobs/${job.id}`);
  await openLoadCheck(page);
  await page.context().setOffline(true);
  await answerLoadCheck(page, "3000");
  await photographLoad(page);
  await dispatcher.patch(`/jobs/${job.id}`, { weightKg: 3_500 });
  await page.context().setOffline(false);
  await expect(shown(page, /is now: 3,500/)).toBeVisible();
  await page.reload();
  await submitLoadCheck(page);
  await expect(page.getByText(/Read the change at the top/).first()).toBeVisible();
  await inspect(page, "load-job-changed");
  expect(await checks()).toEqual([]);

  await button(page, "Use the new details").click();
  await submitLoadCheck(page);
  await expect.poll(checks).toMatchObject([{ jobVersion: 2, bookedKg: 3_500, weightKg: 3_000 }]);
});
