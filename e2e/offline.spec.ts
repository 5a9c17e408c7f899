import type { Page } from "@playwright/test";
import type { Proof } from "@tjd/core/contracts/deliveries";
import type { WorkRestEntry } from "@tjd/core/contracts/fatigue";
import type { JobEvent } from "@tjd/core/contracts/jobs";
import type { Shift } from "@tjd/core/contracts/shifts";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { trailOf } from "@tjd/server/gps/testing";
import { scheduleJob } from "@tjd/server/jobs/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { addDeliveryPhoto, sign, takeStep } from "./support/jobs";
import { answerLoadCheck, openLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { endShiftInApp, startShiftInApp } from "./support/shifts";

test.use({ now: "2027-03-10T06:00:00+10:00" });

const RECEIVERS = ["Ánh", "Bill", "Cleo"];

async function driveToDrop(page: Page): Promise<void> {
  await button(page, "Accept job").click();
  await takeStep(page, "Arrived at pickup");
  await openLoadCheck(page);
  await photographLoad(page);
  await answerLoadCheck(page, "4200");
  await submitLoadCheck(page);
  await takeStep(page, "Depart");
  await takeStep(page, "Arrived at drop");
}

test("a whole shift with no signal and a reload mid-delivery arrives once, at its own times", async ({
  open,
  firm,
  server,
  passTime,
}) => {
  test.slow();
  const { admin, driver, dispatcher } = firm;
  await admin.patch("/organisation", { loadAutoApprove: true });
  await confirmHistory(driver);
  const truck = await addVehicle(admin);
  const jobs = [];
  for (const name of RECEIVERS)
    jobs.push(await scheduleJob(dispatcher, driver, truck, { customer: `${name} Co` }));
  const options = { ...(await allowTracking(driver)), offlineCopy: true };
  const page = await open(driver, "/home", options);
  await page.context().setOffline(true);

  const startedAt = server.now();
  await startShiftInApp(page);
  await page.getByRole("button", { name: /Ánh Co/ }).click();
  const deliveredAt = [];
  for (const [index, receiver] of RECEIVERS.entries()) {
    await driveToDrop(page);
    await passTime(HOUR);
    await textbox(page, "Receiver name").fill(receiver);
    await sign(page);
    await addDeliveryPhoto(page);
    if (index === 1) {
      await page.reload();
      await expect(textbox(page, "Receiver name")).toHaveValue(receiver);
      await expect(shown(page, "Signed")).toBeVisible();
      await expect(page.getByRole("button", { name: /^Open photo/ })).toHaveCount(1);
    }
    deliveredAt.push(server.now());
    await button(page, "Complete delivery").click();
    // The form closes only once the proof is stored.
    await expect(textbox(page, "Receiver name")).toBeHidden();
    if (index === 1) await page.goto(`/jobs/${jobs[2].id}`);
    if (index === 0) await button(page, "Next job: Bill Co").click();
  }
  await expect(shown(page, "Delivered")).toBeVisible();

  await page.goto("/home");
  const restedAt = server.now();
  await button(page, "Start break").click();
  await button(page, "End break").waitFor();
  await passTime(HOUR);
  await button(page, "End break").click();
  await passTime(HOUR);
  const endedAt = server.now();
  await endShiftInApp(page);

  await page.getByRole("button", { name: /22 pending/ }).click();
  await expect(page.getByTestId("outbox-item")).toHaveCount(22);
  await inspect(page, "outbox-waiting");
  expect(await admin.list("/shifts")).toEqual([]);

  await passTime(3 * HOUR);
  await page.context().setOffline(false);
  await expect(shown(page, "Everything is sent")).toBeVisible({ timeout: 30_000 });
  await inspect(page, "outbox-empty");

  // Recorded within minutes of the tap, where the hours between taps would show any restamping.
  const minutesFrom = (tapped: number, at: string | null) =>
    Math.abs(Date.parse(at!) - tapped) / MINUTE;
  const shifts = await admin.list<Shift>("/shifts");
  expect(shifts).toMatchObject([{ status: "closed", clockFlag: null }]);
  expect(minutesFrom(startedAt, shifts[0].startAt)).toBeLessThan(2);
  expect(minutesFrom(endedAt, shifts[0].endAt)).toBeLessThan(2);
  expect((await trailOf(admin, shifts[0].id)).points.length).toBeGreaterThan(0);

  const entries = await admin.list<WorkRestEntry>(`/work-rest-entries?shiftId=${shifts[0].id}`);
  expect(entries.map(({ kind }) => kind).sort()).toEqual(["rest", "work"]);
  expect(minutesFrom(restedAt, entries.find(({ kind }) => kind === "rest")!.startAt)).toBeLessThan(
    2,
  );

  for (const [index, { id }] of jobs.entries()) {
    const proofs = await admin.list<Proof>(`/proofs-of-delivery?jobId=${id}`);
    expect(proofs).toMatchObject([{ state: "applied", receiverName: RECEIVERS[index] }]);
    expect(minutesFrom(deliveredAt[index], proofs[0].at)).toBeLessThan(2);
    const keys = [proofs[0].signatureKey, ...proofs[0].photoKeys];
    const files = await Promise.all(keys.map((key) => admin.send("GET", `/media/${key}`)));
    expect(files.map(({ headers }) => headers["content-type"])).toEqual([
      "image/png",
      "image/jpeg",
    ]);

    const events = await admin.list<JobEvent>(`/job-events?jobId=${id}`);
    const steps = events
      .filter(({ byUserId }) => byUserId === driver.id)
      .map(({ status }) => status);
    expect(steps.sort()).toEqual([
      "accepted",
      "at_drop",
      "at_pickup",
      "delivered",
      "in_transit",
      "loaded",
    ]);
  }
  expect(await admin.list("/refused-records")).toEqual([]);
});
