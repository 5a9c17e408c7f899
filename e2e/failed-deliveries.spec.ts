import type { Page } from "@playwright/test";
import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { addPerson } from "@tjd/server/accounts/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { moveJob } from "@tjd/server/jobs/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { addDeliveryPhoto, sign, takeStep } from "./support/jobs";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const NEW_DROP = { address: "5 Depot Rd, Yatala QLD" };
const photosOn = (page: Page) => page.getByRole("button", { name: /^Open photo/ });

test("a failed attempt takes its proof's photo, and tomorrow's proof starts blank", async ({
  open,
  firm,
  server,
  passTime,
}) => {
  const { driver, dispatcher, truck, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop", { customer: "Shut Co" });
  await jobAt("scheduled", { customer: "Next Co" });
  const page = await open(driver, `/jobs/${job.id}`, await allowTracking(driver));
  await button(page, "Deliver").click();
  await textbox(page, "Receiver name").fill("First Receiver");
  await sign(page);
  await addDeliveryPhoto(page);
  await button(page, "Could not deliver").click();
  await page.getByRole("radio", { name: "Site closed" }).click();
  await expect(photosOn(page)).toHaveCount(1);
  await inspect(page, "failure-with-photo");
  await button(page, "Tell the office").click();
  await expect.poll(() => read(job)).toMatchObject({ deliveryProblem: "not_delivered" });
  expect(await dispatcher.list("/failed-deliveries")).toMatchObject([
    { photoKeys: [expect.any(String)] },
  ]);

  await dispatcher.patch(`/jobs/${job.id}`, { drop: NEW_DROP, windowEnd: iso(server.now() + DAY) });
  await page.goto("/active-job");
  await expect(shown(page, "In transit")).toBeVisible();
  await expect(button(page, "Accept job")).toBeVisible();

  await passTime(DAY);
  await startShift(driver, truck);
  await page.goto("/active-job");
  await expect(shown(page, "To be delivered again")).toBeVisible();
  await inspect(page, "job-replanned");
  await takeStep(page, "Arrived at drop");
  await expect(textbox(page, "Receiver name")).toHaveValue("");
  await textbox(page, "Receiver name").fill("Second Receiver");
  await button(page, "Complete delivery").click();
  await expect
    .poll(() => dispatcher.list("/proofs-of-delivery"))
    .toMatchObject([
      { receiverName: "Second Receiver", signatureKey: null, photoKeys: [], state: "applied" },
    ]);

  const office = await open(dispatcher, `/office/jobs/${job.id}`);
  await shown(office, "Site closed").scrollIntoViewIfNeeded();
  await expect(shown(office, job.drop.address)).toBeVisible();
  await inspect(office, "office-job-redelivered");
});

test("a proof that was left overnight is offered, and not put back unasked", async ({
  open,
  firm,
  passTime,
}) => {
  const { driver, jobAt } = await withTruck(firm);
  const page = await open(driver, `/jobs/${(await jobAt("at_drop")).id}/delivery`);
  await textbox(page, "Receiver name").fill("First Receiver");
  await sign(page);
  await addDeliveryPhoto(page);
  await passTime(DAY);
  await page.reload();

  await expect(textbox(page, "Receiver name")).toHaveValue("");
  await expect(photosOn(page)).toHaveCount(0);
  await inspect(page, "proof-earlier-visit");
  await button(page, "Bring it back").click();
  await expect(textbox(page, "Receiver name")).toHaveValue("First Receiver");
  await expect(page.getByRole("img", { name: "The receiver's signature" })).toBeVisible();
  await expect(photosOn(page)).toHaveCount(1);
});

test("the office sees all of a failed attempt at a job that was cancelled meanwhile", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("at_drop");
  const page = await open(driver, `/jobs/${job.id}`);
  await page.context().setOffline(true);
  await button(page, "Could not deliver").click();
  await page.getByRole("radio", { name: "Site closed" }).click();
  await textbox(page, "Note").fill("Gate chained");
  await addDeliveryPhoto(page);
  await button(page, "Tell the office").click();
  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  await page.context().setOffline(false);
  await expect.poll(() => dispatcher.list("/refused-records")).toHaveLength(1);

  const office = await open(dispatcher, `/office/jobs/${job.id}`);
  await shown(office, /Gate chained/).scrollIntoViewIfNeeded();
  await expect(shown(office, /Site closed/)).toBeVisible();
  await inspect(office, "office-job-refused-failure");
});

test("a driver who loses a loaded job is told what to do, and can still record it", async ({
  open,
  firm,
}) => {
  const { admin, driver, dispatcher, jobAt } = await withTruck(firm);
  const other = await addPerson(admin, "driver", { name: "Bea Relief" });
  const job = await jobAt("in_transit");
  await dispatcher.patch(`/jobs/${job.id}`, { driverId: other.id, drop: NEW_DROP });
  const page = await open(driver);
  await button(page, "What to do").scrollIntoViewIfNeeded();
  await inspect(page, "home-freight-to-hand-over");
  await page.context().setOffline(true);
  await button(page, "What to do").click();
  await expect(shown(page, /gave it to Bea Relief/)).toBeVisible();
  await expect(shown(page, job.drop.address)).toBeVisible();
  await inspect(page, "job-reassigned");

  await button(page, "Record delivery anyway").click();
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await inspect(page, "proof-reassigned");
  await button(page, /^(Record delivery|Complete delivery)/).click();
  await expect(shown(page, /a dispatcher will decide/)).toBeVisible();
  await expect(button(page, "Record delivery anyway")).toHaveCount(0);
  await page.context().setOffline(false);
  await expect
    .poll(() => dispatcher.list("/proofs-of-delivery"))
    .toMatchObject([{ state: "conflict", jobVersion: job.version, jobVersionInferred: false }]);
});

test("a driver who has handed freight over removes its reminder, and no other", async ({
  open,
  firm,
}) => {
  const { admin, driver, jobAt } = await withTruck(firm);
  const other = await addPerson(admin, "driver");
  for (const job of [await jobAt("in_transit"), await jobAt("in_transit")])
    await admin.patch(`/jobs/${job.id}`, { driverId: other.id });
  const page = await open(driver);
  await button(page, "What to do").first().click();
  await button(page, "I have handed it over").click();
  await button(page, "Remove reminder").click();
  await expect(button(page, "What to do")).toHaveCount(1);
  await page.reload();
  await expect(button(page, "What to do")).toHaveCount(1);
});

test("a failed attempt that syncs after its replan reads as replanned", async ({
  open,
  firm,
  server,
}) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("at_drop");
  const page = await open(driver, `/jobs/${job.id}`);
  await page.context().setOffline(true);
  await button(page, "Could not deliver").click();
  await page.getByRole("radio", { name: "Site closed" }).click();
  await button(page, "Tell the office").click();
  await expect(shown(page, /1 pending/)).toBeVisible();
  await dispatcher.patch(`/jobs/${job.id}`, { drop: NEW_DROP, windowEnd: iso(server.now() + DAY) });
  await page.context().setOffline(false);
  await expect(shown(page, "To be delivered again")).toBeVisible();

  const office = await open(dispatcher, `/office/jobs/${job.id}`);
  await expect(shown(office, "Site closed")).toBeVisible();
  await inspect(office, "office-job-late-failure");
  expect(await dispatcher.list("/alerts?open=true&kind=delivery_failed")).toEqual([]);
});
