import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { sendPoints } from "@tjd/server/gps/testing";
import { addHeldRecord } from "@tjd/server/held-work/testing";
import { uploadPhoto } from "@tjd/server/media/testing";
import { reportDefect, shiftRequest } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { randomUUID } from "node:crypto";
import { giveReason, signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { button, shown } from "./support/locators";
import { inspect } from "./support/look";
import { startShiftInApp } from "./support/shifts";

test.use({ now: "2027-03-10T06:00:00+10:00" });

async function shiftStartedWithNoSignal(open, { admin, driver }, more = {}) {
  await confirmHistory(driver);
  await addVehicle(admin);
  const options = { ...(await allowTracking(driver)), offlineCopy: true, ...more };
  const phone = await open(driver, "/home", options);
  await phone.context().setOffline(true);
  await startShiftInApp(phone);
  return phone;
}

async function restartWithNoSignal(page) {
  await page.context().setOffline(true);
  await page.reload();
}

const breakWarning = (page) => page.getByText("30 min warning · Stop work by");

test("a signed-out phone stays shut with no signal, warns of breaks and keeps its work", async ({
  open,
  firm,
  passTime,
}) => {
  const phone = await shiftStartedWithNoSignal(open, firm);
  const office = await open(firm.admin, "/office/people");
  await button(office, "Dana Driver").click();
  await button(office, "Sign out everywhere").scrollIntoViewIfNeeded();
  await inspect(office, "person-access");
  await button(office, "Sign out everywhere").click();
  await button(office.getByRole("dialog", { name: "Sign Dana Driver out" }), "Sign out").click();
  await expect(office.getByText("Dana Driver signed out")).toBeVisible();

  await phone.context().setOffline(false);
  await expect(phone.getByText("Your sign-in has ended")).toBeVisible();
  await restartWithNoSignal(phone);
  await expect(phone.getByText("Your sign-in has ended")).toBeVisible();
  await passTime(4 * HOUR + 50 * MINUTE);
  await expect(breakWarning(phone)).toBeVisible();
  await inspect(phone, "sign-in-ended");
  expect(await firm.admin.list("/shifts")).toEqual([]);

  await phone.context().setOffline(false);
  await signInAt(phone, firm.driver);
  await expect.poll(() => firm.admin.list("/shifts")).toHaveLength(1);
  await restartWithNoSignal(phone);
  await expect(button(phone, "End shift")).toBeVisible();
});

test("a browser that only forgot its token opens with no signal, until its sign-in is ended", async ({
  open,
  firm,
}) => {
  const phone = await shiftStartedWithNoSignal(open, firm, { keepSignedIn: false });
  const restartAfterSomeSignal = async () => {
    await phone.context().setOffline(false);
    await expect(button(phone, "Sign in")).toBeVisible();
    await restartWithNoSignal(phone);
  };
  await phone.reload();
  await expect(button(phone, "End shift")).toBeVisible();
  await restartAfterSomeSignal();
  await expect(button(phone, "End shift")).toBeVisible();
  await firm.admin.post(`/users/${firm.driver.id}/sign-out`);
  await restartAfterSomeSignal();
  await expect(button(phone, "Sign in")).toBeVisible();
});

test("a deactivated driver's phone stays shut with no signal, and still warns of breaks", async ({
  open,
  firm,
  passTime,
}) => {
  const phone = await shiftStartedWithNoSignal(open, firm);
  await passTime(HOUR);
  await firm.admin.patch(`/users/${firm.driver.id}`, { active: false });
  await phone.context().setOffline(false);
  await expect(shown(phone, "This account is deactivated")).toBeVisible();
  await restartWithNoSignal(phone);
  await expect(shown(phone, "This account is deactivated")).toBeVisible();
  await passTime(3 * HOUR + 50 * MINUTE);
  await expect(breakWarning(phone)).toBeVisible();
  await inspect(phone, "deactivated");
});

test("a sign-out with no signal reaches the server later, even after a restart", async ({
  open,
  firm,
  server,
}) => {
  const options = { ...(await allowTracking(firm.driver)), offlineCopy: true };
  const phone = await open(firm.driver, "/more", options);
  const [{ name, value }] = await phone.context().cookies();
  const withCookie = async () =>
    (await server.anonymous.send("POST", "/auth/refresh", {}, { cookie: `${name}=${value}` }))
      .status;
  await phone.context().setOffline(true);
  await button(phone, "Sign out").click();
  await button(phone.getByRole("dialog"), "Sign out").click();
  await expect(phone).toHaveURL("/sign-in");
  expect(await withCookie()).toBe(200);
  await phone.reload();
  await expect(button(phone, "Sign in")).toBeVisible();
  await phone.context().setOffline(false);
  await expect.poll(withCookie).toBe(401);
});

test("the office follows an alert to held work, sets some aside and accepts the rest", async ({
  open,
  firm: { admin, compliance, driver },
  server,
}) => {
  const ago = (hours) => iso(server.now() - hours * HOUR);
  const truck = await addVehicle(admin);
  const shift = await shiftRequest(driver, truck, { id: randomUUID(), startAt: ago(4) });
  await admin.patch(`/users/${driver.id}`, { active: false });
  await driver.post("/work-rest-entries", { kind: "work", startAt: ago(40), endAt: ago(22) });
  await reportDefect(driver, truck, { openedAt: ago(2), photoKeys: [await uploadPhoto(driver)] });
  await sendPoints(driver, shift.id, [{ at: server.now() - 3 * HOUR, lat: -27, lng: 153 }]);
  await driver.post("/shifts", shift);
  await driver.patch(`/shifts/${shift.id}`, { endAt: ago(1) });

  const page = await open(compliance, "/office/alerts");
  await expect(page.getByRole("main")).toContainText("has 5 records to accept or set aside");
  await button(page.getByRole("main"), "Held work").click();
  await expect(button(page, "Accept these 5")).toBeVisible();
  await inspect(page, "held-work");
  const another = await addHeldRecord(admin);
  await button(page, "Set aside").first().click();
  await giveReason(page, "Was not rostered that day", "Set aside");
  await button(page, "Accept these 4").click();
  await button(page.getByRole("dialog"), "Accept").click();
  await expect(shown(page, "Nothing here for this driver")).toBeVisible();
  await button(page, "Show all drivers").click();
  await expect(shown(page, "Work or rest entry")).toBeVisible();
  await page.getByRole("tab", { name: "Decided" }).click();
  await expect(page.getByRole("main")).toContainText("Was not rostered that day");
  await inspect(page, "held-work-decided");
  expect(await admin.list("/shifts")).toMatchObject([{ status: "closed" }]);
  expect(await admin.list("/alerts?open=true&kind=work_held")).toMatchObject([
    { driverId: another.userId },
  ]);
});
