import type { Page } from "@playwright/test";
import { addPerson } from "@tjd/server/accounts/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { giveReason } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { sign, takeStep } from "./support/jobs";
import { answerLoadCheck, openLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const attention = (phone: Page) => phone.getByText(/\d needs? attention/).filter({ visible: true });

async function fillProof(phone: Page, count: string): Promise<void> {
  await textbox(phone, "Receiver name").fill("Rita Receiver");
  await textbox(phone, "Item count").fill(count);
  await sign(phone);
}

async function completeAndSync(phone: Page): Promise<void> {
  await button(phone, "Complete delivery").click();
  await expect(shown(phone, "Delivered")).toBeVisible();
  await phone.context().setOffline(false);
  await expect(attention(phone)).toBeVisible();
  await expect(phone.getByText(/\d pending/)).toHaveCount(0);
}

async function settle(office: Page, phone: Page, choice: string): Promise<void> {
  await button(office, choice).click();
  await giveReason(office, "Rang the receiver", choice);
  await expect(shown(office, "Needs a decision")).toBeHidden();
  await phone.goto("/alerts");
  await expect(phone.getByText(/accepted as delivered|stays as it was/).first()).toBeVisible();
  await expect(attention(phone)).toHaveCount(0);
}

for (const [choice, status, address] of [
  ["Accept as delivered", "delivered", "4 Wharf Rd, Pinkenba"],
  ["Keep as is", "at_drop", "90 Bell St, Ipswich"],
] as const) {
  test(`6 of 6 delivered offline while the drop and count change: ${choice}`, async ({
    open,
    firm,
  }) => {
    const { admin, driver, dispatcher, truck, jobAt, read } = await withTruck(firm);
    const job = await jobAt("at_drop", {
      drop: { address: "4 Wharf Rd, Pinkenba" },
      expectedItemCount: 6,
    });
    const phone = await open(driver, `/jobs/${job.id}`);
    await phone.context().setOffline(true);
    await button(phone, "Deliver").click();
    await fillProof(phone, "6");
    await admin.patch(`/jobs/${job.id}`, {
      drop: { address: "90 Bell St, Ipswich" },
      expectedItemCount: 8,
    });
    await completeAndSync(phone);

    const office = await open(dispatcher, `/office/jobs/${job.id}`);
    await expect(office.getByText("The item count was 6, and is now 8.")).toBeVisible();
    await inspect(office, "proof-rebooked");
    await settle(office, phone, choice);
    expect(await read(job)).toMatchObject({ status, drop: { address }, deliveryProblem: null });

    await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW001" });
    await office.reload();
    for (const fact of ["6 of 6 booked", job.drop.address, truck.rego])
      await expect(shown(office, fact).first()).toBeVisible();
    await inspect(office, `proof-rebooked-${status}`);
  });
}

test("a job given to another driver reads as the first one's once their delivery is accepted", async ({
  open,
  firm,
}) => {
  const { admin, driver, dispatcher, truck, jobAt, read } = await withTruck(firm);
  const [relief, spare] = [await addPerson(admin, "driver"), await addVehicle(admin)];
  await admin.patch(`/users/${relief.id}`, { name: "Bea Relief" });
  await startShift(driver, truck);
  const job = await jobAt("accepted", { expectedItemCount: 6 });
  const phone = await open(driver, `/jobs/${job.id}`, await allowTracking(driver));
  await phone.context().setOffline(true);
  await admin.patch(`/jobs/${job.id}`, { driverId: relief.id, vehicleId: spare.id });

  await takeStep(phone, "Arrived at pickup");
  await openLoadCheck(phone);
  await photographLoad(phone);
  await answerLoadCheck(phone, "4200");
  await submitLoadCheck(phone);
  await button(phone, "Use a read-back code").click();
  const { code } = await dispatcher.post<{ code: string }>("/codes", {
    driverId: driver.id,
    requestNumber: (await phone.getByTestId("spoken-number").innerText()).replace(/\D/g, ""),
    note: "Six pallets, two straps each",
  });
  await phone.getByLabel("Code from the office").fill(code);
  await button(phone, "Check code").click();
  await takeStep(phone, "Depart");
  await takeStep(phone, "Arrived at drop");
  await fillProof(phone, "6");
  await completeAndSync(phone);

  const office = await open(dispatcher, `/office/jobs/${job.id}`);
  await expect(shown(office, "Recorded, not applied")).toBeVisible();
  await settle(office, phone, "Accept as delivered");
  expect(await read(job)).toMatchObject({ driverId: driver.id, vehicleId: truck.id });
  await expect(office.getByText("Approved by read-back code from Des Dispatcher")).toBeVisible();
  await expect(shown(office, "Recorded, not applied")).toBeHidden();
  await inspect(office, "trip-accepted");
  await office.goto("/office/loads");
  await office.getByRole("tab", { name: /Review photos/ }).click();
  await expect(office.getByText("Job 1 · Harbour Hardware")).toBeVisible();

  const reliefPhone = await open(relief, "/alerts");
  await expect(reliefPhone.getByText(/was delivered by Dana Driver/).first()).toBeVisible();
});

test("a driver's signed short delivery takes the place of the office's paper proof", async ({
  open,
  firm,
}) => {
  const { driver, dispatcher, jobAt, read } = await withTruck(firm);
  const job = await jobAt("at_drop", { expectedItemCount: 6 });
  const phone = await open(driver, `/jobs/${job.id}`);
  await phone.context().setOffline(true);
  const office = await open(dispatcher, `/office/jobs/${job.id}/paper-proof`);
  await textbox(office, "Receiver name").fill("Front desk");
  await button(office, "Complete delivery").click();
  await expect.poll(() => read(job)).toMatchObject({ status: "delivered" });

  await button(phone, "Deliver").click();
  await fillProof(phone, "4");
  await textbox(phone, "Say what was short, damaged or refused").fill("Two left at the depot");
  await completeAndSync(phone);
  await office.goto(`/office/jobs/${job.id}`);
  await settle(office, phone, "Use this proof");
  await expect(shown(office, "Kept, not applied")).toBeVisible();
  await expect(shown(office, "No exception noted")).toBeHidden();
  await inspect(office, "paper-replaced");
  expect(await read(job)).toMatchObject({ deliveryProblem: "short" });
});
