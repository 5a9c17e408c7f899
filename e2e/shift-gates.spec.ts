import { requestNumberOf } from "@tjd/server/read-back/testing";
import { arriveAtPickup, scheduleJob } from "@tjd/server/jobs/testing";
import { checkLoad, firmAtPickup, rejectLoad } from "@tjd/server/loads/testing";
import { endShift, reportDefect, startShift } from "@tjd/server/shifts/testing";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";
import { giveReason } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { inspect } from "./support/look";
import { answerItems, startShiftInApp } from "./support/shifts";

const button = (page, name) => page.getByRole("button", { name });
const blocked = (page) => page.getByText("Shift blocked: do not drive");

async function hearRequest(office, requestNumber) {
  await office.getByRole("combobox", { name: "Driver" }).selectOption({ label: "Dana Driver" });
  await office.getByLabel("Request number").fill(requestNumber);
}

test("clearing the defect lets the waiting driver go", async ({ open, firm }) => {
  await startShift(firm.driver, await addVehicle(firm.admin), { failing: ["brakes"] });
  const driver = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await expect(blocked(driver)).toBeVisible();
  const office = await open(firm.compliance, "/office/defects");
  await button(office, /^Clear defect on/).click();
  await giveReason(office, "Relined", "Clear defect");
  await expect(driver.getByText("Overridden by Connie Compliance: Relined")).toBeVisible({
    timeout: 15_000,
  });
  await expect(blocked(driver)).toBeHidden();
  await inspect(driver, "home-defect-cleared");
});

test("with no signal a driver drops a trailer that failed, and goes on", async ({ open, firm }) => {
  await addTrailer(firm.admin, { rego: "TR4401" });
  const shift = await startShift(firm.driver, await addVehicle(firm.admin));
  const page = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await button(page, "Change trailers").waitFor();
  await page.context().setOffline(true);
  await button(page, "Change trailers").click();
  await page.getByRole("combobox", { name: "Add a trailer" }).selectOption({ label: "TR4401" });
  await expect(page.getByRole("radiogroup")).toHaveCount(3);
  await answerItems(page, /coupl/i);
  await button(page, "Save trailers").click();
  await expect(blocked(page)).toBeVisible();
  await inspect(page, "home-trailer-failed");
  await button(page, "Drop trailer TR4401").click();
  await giveReason(page, "Kingpin worn, left in bay 4", "It is uncoupled");
  await expect(blocked(page)).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await firm.admin.get(`/shifts/${shift.id}`)).events.at(-1).kind)
    .toBe("unblocked");
  const office = await open(firm.compliance, `/office/shifts/${shift.id}`);
  await expect(office.getByRole("main").getByText("Kingpin worn, left in bay 4")).toBeVisible();
  await inspect(office, "office-shift-trailer-dropped");
});

test("an approver sees the defect that an offline phone has not heard of", async ({
  open,
  firm,
}) => {
  const truck = await addVehicle(firm.admin, { rego: "XQ12AB" });
  const page = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await button(page, "Start shift").waitFor();
  await page.context().setOffline(true);
  await reportDefect(firm.admin, truck, { text: "Steering wanders", note: "Worse when loaded" });
  await startShiftInApp(page, { failing: /Lights/ });
  await button(page, "Get a code by phone").click();

  const office = await open(firm.dispatcher, "/office/issue-code");
  await hearRequest(office, await page.getByText(/^\d{3} \d{3} \d{3}$/).innerText());
  await office.getByLabel("What the driver told you").fill("Walking pace, to the workshop");
  await office
    .getByRole("combobox", { name: "Vehicle" })
    .selectOption({ label: "XQ12AB (critical defect)" });
  await expect(office.getByText("XQ12AB: open defect “Steering wanders”")).toBeVisible();
  await inspect(office, "issue-code-defects");
  await button(office, "Issue code").click();
  await page
    .getByLabel("Code from the office")
    .fill(await office.getByText(/^\d{3} \d{3}$/).innerText());
  await button(page, "Check code").click();
  await expect(blocked(page)).toBeHidden();
  await page.context().setOffline(false);
  await expect.poll(() => firm.admin.list("/shifts")).toMatchObject([{ status: "open" }]);
});

test("a code that covered too little blocks the phone again, and cannot be used twice", async ({
  open,
  firm,
}) => {
  const { admin, dispatcher, driver } = firm;
  const truck = await addVehicle(admin, { rego: "XQ12AB" });
  const page = await open(driver, "/home", await allowTracking(driver));
  await button(page, "Start shift").waitFor();
  await page.context().setOffline(true);
  await startShiftInApp(page, { failing: /Lights/ });
  await button(page, "Get a code by phone").click();
  const requestNumber = await page.getByText(/^\d{3} \d{3} \d{3}$/).innerText();
  const shown = { unitIds: [truck.id], blocks: [] };
  const { code } = await dispatcher.post("/codes", {
    driverId: driver.id,
    requestNumber,
    note: "Daylight",
    shown,
  });
  await reportDefect(admin, truck, {
    text: "Steering wanders",
    openedAt: new Date(admin.site.now() - 3_600_000).toISOString(),
  });
  await page.getByLabel("Code from the office").fill(code);
  await button(page, "Check code").click();
  await expect(blocked(page)).toBeHidden();

  await page.context().setOffline(false);
  await expect(page.getByText("XQ12AB: open defect “Steering wanders”")).toBeVisible();
  await inspect(page, "home-blocked-again");
  await button(page, "Get a code by phone").click();
  await page.getByLabel("Code from the office").fill(code);
  await button(page, "Check code").click();
  await expect(page.getByText("Wrong code")).toBeVisible();
});

test("a code asked for a rejected load shows the rejection", async ({ open, firm }) => {
  const { admin, compliance, dispatcher, driver } = firm;
  const job = await scheduleJob(dispatcher, driver, await addVehicle(admin));
  await arriveAtPickup(driver, job);
  const check = await checkLoad(driver, job);
  await rejectLoad(compliance, job, "Two straps short");
  const office = await open(dispatcher, "/office/issue-code");
  await hearRequest(office, await requestNumberOf(driver, "load", check.id));
  await expect(office.getByText(/Connie Compliance.*Two straps short/)).toBeVisible();
  await expect(office.getByText("no failed item")).toHaveCount(0);
  await expect(button(office, "Issue code")).toBeDisabled();
  await inspect(office, "issue-code-rejected");
});

test("a load that is voided during the call is shown again, with its failed item", async ({
  open,
  server,
}) => {
  const { admin, dispatcher, driver, job } = await firmAtPickup(server);
  const check = await checkLoad(driver, job, { failing: ["restraint"] });
  const office = await open(dispatcher, "/office/issue-code");
  await hearRequest(office, await requestNumberOf(driver, "load_with_failures", check.id));
  await expect(office.getByText("has a failed item")).toBeVisible();
  await office.getByLabel("What the driver told you").fill("One strap is frayed");
  await admin.patch(`/jobs/${job.id}`, { dangerousGoods: true });
  await button(office, "Issue code").click();
  await expect(office.getByText("voided by a change")).toBeVisible();
  await expect(office.getByText("has a failed item")).toBeVisible();
  await inspect(office, "issue-code-voided");
  await button(office, "Issue code").click();
  await expect(office.getByText(/^\d{3} \d{3}$/)).toBeVisible();
});

test("a wrong odometer reading gives no distance until it is corrected", async ({ open, firm }) => {
  const shift = await startShift(firm.driver, await addVehicle(firm.admin), {
    startOdometer: 12_005,
  });
  await endShift(firm.driver, shift, { endOdometer: 120_100 });
  const office = await open(firm.dispatcher, `/office/shifts/${shift.id}`);
  await button(office, "It is wrong").click();
  await office.getByRole("dialog").waitFor();
  await office.reload();
  await expect(office.getByText("12,005 km (not counted)")).toBeVisible();
  await expect(office.getByText("108,095")).toHaveCount(0);
  await inspect(office, "office-shift-odometer-wrong");
  await button(office, "Correct it").click();
  await office.getByLabel("Right reading").fill("120,005");
  await office.getByLabel("How do you know?").fill("Fuel docket");
  await inspect(office, "odometer-correction");
  await button(office, "Save").click();
  await expect(office.getByText("95 km", { exact: true })).toBeVisible();
});

test("deactivating a driver on shift warns, and ends the shift", async ({ open, firm }) => {
  await startShift(firm.driver, await addVehicle(firm.admin, { rego: "XQ12AB" }));
  const office = await open(firm.admin, "/office/people");
  await office.getByText("Dana Driver").click();
  await button(office, /^Deactivate$/).click();
  await expect(office.getByText("Dana Driver is on shift in XQ12AB")).toBeVisible();
  await inspect(office, "deactivate-on-shift");
  await button(office, "End shift and deactivate").click();
  await expect.poll(() => firm.admin.list("/shifts")).toMatchObject([{ status: "closed" }]);
});
