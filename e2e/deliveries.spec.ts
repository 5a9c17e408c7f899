import type { Page } from "@playwright/test";
import type { Proof } from "@tjd/core/contracts/deliveries";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { moveJob } from "@tjd/server/jobs/testing";
import { startShift } from "@tjd/server/shifts/testing";
import type { Person } from "@tjd/server/testing/person";
import sharp from "sharp";
import { giveReason } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { addDeliveryPhoto, sign, takeStep } from "./support/jobs";
import { fileWait, generatedPhoto } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect, screenshot } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const proofsOf = (reader: Person, job: { id: string }) =>
  reader.list<Proof>(`/proofs-of-delivery?jobId=${job.id}`);

async function openJob(office: Page, name: RegExp): Promise<void> {
  await office.getByRole("button", { name }).click();
}

test("acceptance 6: a proof of delivery made offline syncs with its original time", async ({
  open,
  firm,
  server,
  passTime,
}) => {
  const { driver, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop", { expectedItemCount: 6 });
  const page = await open(driver, `/jobs/${job.id}`);
  await page.context().setOffline(true);

  await button(page, "Deliver").click();
  await button(page, "Complete delivery").click();
  await expect(shown(page, "Required")).toBeVisible();
  await textbox(page, "Receiver name").fill("Trần Thị Ánh");
  await sign(page);
  await addDeliveryPhoto(page);
  await addDeliveryPhoto(page);
  await inspect(page, "proof-form");
  const madeAt = await page.evaluate(() => Date.now());
  await button(page, "Complete delivery").click();
  await expect(shown(page, "Delivered")).toBeVisible();
  await expect(page.getByText(/\b1 pending/).filter({ visible: true })).toBeVisible();
  expect((await read(job)).status).toBe("at_drop");

  await passTime(2 * HOUR);
  await page.context().setOffline(false);
  await expect(page.getByText(/\d pending/)).toHaveCount(0);
  const [proof] = await proofsOf(dispatcher, job);
  expect(proof).toMatchObject({ receiverName: "Trần Thị Ánh", itemCount: null, state: "applied" });
  expect(Math.abs(Date.parse(proof!.at) - madeAt)).toBeLessThan(MINUTE);
  expect(server.now() - Date.parse(proof!.at)).toBeGreaterThan(2 * HOUR - MINUTE);
  const files = [proof!.signatureKey, ...proof!.photoKeys];
  const replies = await Promise.all(files.map((key) => dispatcher.send("GET", `/media/${key}`)));
  expect(replies.map(({ headers }) => headers["content-type"])).toEqual([
    "image/png",
    "image/jpeg",
    "image/jpeg",
  ]);
});

test("three drops with no signal: one clean, one short, one not delivered", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, truck, jobAt, read } = await withTruck(firm);
  await startShift(driver, truck);
  const clean = await jobAt("in_transit", { customer: "Clean Co" });
  await jobAt("in_transit", { customer: "Short Co", expectedItemCount: 6 });
  const failed = await jobAt("in_transit", { customer: "Shut Co" });
  const page = await open(driver, `/jobs/${clean.id}`, await allowTracking(driver));
  await page.context().setOffline(true);

  await takeStep(page, "Arrived at drop");
  await textbox(page, "Receiver name").fill("Cleo");
  await button(page, "Complete delivery").click();
  await button(page, "Next job: Short Co").click();

  await takeStep(page, "Arrived at drop");
  await textbox(page, "Receiver name").fill("Sam");
  await sign(page);
  await textbox(page, "Item count").fill("5");
  await button(page, "Complete delivery").click();
  await expect(shown(page, "Required")).toBeVisible();
  await screenshot(page, "proof-short");
  await textbox(page, "Say what was short, damaged or refused").fill(
    "One pallet left at the depot",
  );
  await button(page, "Complete delivery").click();
  await button(page, "Next job: Shut Co").click();

  await takeStep(page, "Arrived at drop");
  await expect(textbox(page, "Receiver name")).toBeVisible();
  await button(page, "Could not deliver").click();
  await page.getByRole("radio", { name: "Site closed" }).click();
  await addDeliveryPhoto(page);
  await inspect(page, "could-not-deliver");
  await button(page, "Tell the office").click();
  await expect(shown(page, "Marked as not delivered")).toBeVisible();
  await expect(page.getByText(/\b6 pending/).filter({ visible: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/\d pending/)).toHaveCount(0);

  const office = await open(dispatcher, "/office/jobs");
  await office.getByRole("tab", { name: "All" }).click();
  const row = (customer: string) => office.getByRole("row").filter({ hasText: customer });
  await expect(row("Clean Co")).toContainText(/Delivered$/);
  await expect(row("Short Co")).toContainText(/Delivered.*Short/);
  await expect(row("Shut Co")).toContainText(/At drop.*Not delivered/);
  await inspect(office, "jobs");
  await openJob(office, /Short Co/);
  await expect(shown(office, "5 of 6 booked")).toBeVisible();
  await expect(shown(office, "Read the driver's note below and tell the customer.")).toBeVisible();
  await inspect(office, "office-job-short");
  await office.goBack();
  await openJob(office, /Shut Co/);
  await expect(shown(office, "Site closed")).toBeVisible();
  await inspect(office, "office-job-failed");
  await button(office, "Set a new window or drop").click();
  await office.getByLabel("Latest delivery date").first().fill("11/3/27");
  await button(office, "Save job").click();
  await expect(shown(office, "New window or drop set")).toBeVisible();
  expect(await read(failed)).toMatchObject({ status: "in_transit", deliveryProblem: null });
});

test("a proof survives a restart as a draft, and a cancellation as a conflict", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop");
  const page = await open(driver, `/jobs/${job.id}/delivery`, { offlineCopy: true });
  await page.context().setOffline(true);
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await sign(page);
  await addDeliveryPhoto(page);
  await page.reload();

  await expect(textbox(page, "Receiver name")).toHaveValue("Rita Receiver");
  await expect(page.getByRole("img", { name: "The receiver's signature" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Open photo/ })).toHaveCount(1);
  await expect(page.getByText(/\d pending/)).toHaveCount(0);
  await inspect(page, "proof-restored");
  expect((await read(job)).status).toBe("at_drop");

  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  await button(page, "Complete delivery").click();
  await page.context().setOffline(false);
  await expect(page.getByText(/1 needs attention/).filter({ visible: true })).toBeVisible();

  const office = await open(dispatcher, `/office/jobs/${job.id}`);
  await expect(office.getByRole("img", { name: "The receiver's signature" })).toBeVisible();
  await inspect(office, "office-job-conflict");
  await button(office, "Accept as delivered").click();
  await giveReason(office, "It was already unloaded", "Accept as delivered");
  await expect(shown(office, "Accepted as delivered")).toBeVisible();
  expect(await read(job)).toMatchObject({ status: "delivered", hasConflict: false });
});

test("a proof whose save is cut short by a restart comes back whole, and is sent once", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("at_drop");
  const page = await open(driver, `/jobs/${job.id}/delivery`);
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await sign(page);
  await addDeliveryPhoto(page);

  // Holding the outbox's lock keeps the save waiting until the page has gone.
  await page.evaluate(
    (name) => void navigator.locks.request(name, () => new Promise(() => {})),
    `outbox/${driver.id}/`,
  );
  await button(page, "Complete delivery").click();
  await expect(button(page, "Complete delivery")).toHaveAttribute("aria-busy", "true");
  await page.reload();

  await expect(textbox(page, "Receiver name")).toHaveValue("Rita Receiver");
  expect(await proofsOf(dispatcher, job)).toEqual([]);
  await button(page, "Complete delivery").click();
  await expect
    .poll(() => proofsOf(dispatcher, job))
    .toMatchObject([{ signatureKey: expect.any(String), photoKeys: [expect.any(String)] }]);
});

test("a proof cannot be sent while its photo is being prepared", async ({ open, firm }) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const job = await jobAt("at_drop");
  const page = await open(driver, `/jobs/${job.id}/delivery`);
  await textbox(page, "Receiver name").fill("Rita Receiver");
  const takePhoto = async () => {
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Take photo: Photos").click();
    return chooser;
  };
  // Some pickers never say that they were closed.
  await takePhoto();
  await button(fileWait(page), "Leave it out").click();

  const finishPhoto = await page.evaluateHandle(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const { promise, resolve } = Promise.withResolvers();
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      void promise.then(() => toBlob.apply(this, args));
    };
    return resolve;
  });
  await (await takePhoto()).setFiles(await generatedPhoto());
  await button(page, "Complete delivery").click({ force: true });
  await expect(fileWait(page)).toBeVisible();
  await expect(button(page, "Leave it out")).not.toBeFocused();
  await inspect(page, "file-wait");
  await finishPhoto.evaluate((finish) => finish());
  await button(page, "Complete delivery").click();
  await expect
    .poll(() => proofsOf(dispatcher, job))
    .toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

test("a long vertical stroke leaves the page still, and survives turning the phone", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt } = await withTruck(firm);
  const [signed, untouched] = [await jobAt("at_drop"), await jobAt("at_drop")];
  const phone = { viewport: { width: 360, height: 640 }, hasTouch: true };
  const page = await open(driver, `/jobs/${signed.id}/delivery`, phone);
  await textbox(page, "Receiver name").fill("Rita Receiver");
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.evaluate((canvas) => canvas.scrollIntoView({ block: "center" }));
  const box = (await pad.boundingBox())!;

  const finger = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove", down: number) =>
    finger.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: box.x + box.width - 20, y: box.y + down }],
    });
  await touch("touchStart", box.height - 10);
  for (let down = box.height - 20; down >= 10; down -= 10) await touch("touchMove", down);
  await finger.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(shown(page, "Signed")).toBeVisible();
  expect(await pad.boundingBox()).toEqual(box);
  await page.setViewportSize({ width: 640, height: 360 });
  await button(page, "Complete delivery").click();
  await expect.poll(() => proofsOf(dispatcher, signed)).toHaveLength(1);

  const [proof] = await proofsOf(dispatcher, signed);
  const { bytes } = await dispatcher.send("GET", `/media/${proof!.signatureKey}`);
  const { info: ink } = await sharp(bytes).trim().toBuffer({ resolveWithObject: true });
  expect(ink.height / (await sharp(bytes).metadata()).height).toBeGreaterThan(0.8);

  await page.goto(`/jobs/${untouched.id}/delivery`);
  await textbox(page, "Receiver name").fill("Rita Receiver");
  await button(page, "Complete delivery").click();
  await expect.poll(() => proofsOf(dispatcher, untouched)).toMatchObject([{ signatureKey: null }]);
});
