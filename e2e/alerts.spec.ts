import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { raiseAlert } from "@tjd/server/alerts/raise";
import { watchBackupAge } from "@tjd/server/backup/overdue";
import { confirmHistory, startRest } from "@tjd/server/fatigue/testing";
import { transact } from "@tjd/server/http/transact";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { overrideShift, startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const raise = (server, { user }, alert) =>
  transact({ ...server, now: server.now() }, (work) =>
    raiseAlert(work, { orgId: user.orgId, refId: randomUUID(), driverId: user.id, ...alert }),
  );

test("the office is told of a new urgent alert, and acknowledging records who saw it", async ({
  server,
  firm,
  open,
  passTime,
}) => {
  await raise(server, firm.driver, {
    kind: "expiry",
    message: "Dana Driver's licence expires in 7 days",
  });
  const page = await open(firm.dispatcher, "/office/alerts");
  const feed = page.getByRole("main");
  await expect(feed).toContainText("licence expires in 7 days");

  const message = "Dana Driver worked past 5 h 15 min without a break";
  await raise(server, firm.driver, {
    kind: "fatigue_breach",
    message,
    occurredAt: server.now() - HOUR,
  });
  await passTime(5_000);
  await expect(page.getByRole("status").filter({ hasText: message })).toBeVisible();
  await expect(feed).toContainText("arrived");
  await inspect(page, "office-alerts");

  await page.getByRole("button", { name: `Acknowledge: ${message}` }).click();
  await expect(feed).not.toContainText(message);
  await page.getByRole("tab", { name: "All" }).click();
  await expect(feed).toContainText("Acknowledged by Des Dispatcher");
});

test("a driver's bell counts their own new alerts until they have looked", async ({
  server,
  firm,
  open,
  passTime,
}) => {
  const page = await open(firm.driver, "/home");
  await raise(server, firm.driver, {
    kind: "job_changed",
    audience: "driver",
    message: "Job 1042 has a new drop address",
  });
  await raise(server, firm.driver, { kind: "shift_stale", message: "Only the office sees this" });
  await passTime(MINUTE);
  await expect(page.getByText("Job 1042 has a new drop address")).toBeVisible();

  await page.getByRole("button", { name: "Alerts, 1 new" }).click();
  await expect(page.getByRole("main")).toContainText("Job update");
  await expect(page.getByRole("main")).not.toContainText("Only the office");
  await inspect(page, "driver-alerts");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Alerts", exact: true })).toBeVisible();
});

test("a load's approval leaves the bell once the driver has seen the job, or delivered it", async ({
  server,
  firm,
  open,
}) => {
  const { jobAt } = await withTruck(firm);
  // Booked for tomorrow, so that the approvals are the only news.
  const details = { windowStart: iso(server.now() + DAY), windowEnd: iso(server.now() + 2 * DAY) };
  await jobAt("delivered", details);
  await jobAt("loaded", { ...details, customer: "Loaded Lines" });
  const page = await open(firm.driver, "/home");
  await expect(page.getByRole("button", { name: "Alerts, 1 new" })).toBeVisible();
  await page.getByText("Loaded Lines").first().click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Alerts", exact: true }).click();
  await expect(page.getByRole("main").getByText("Load approved")).toHaveCount(2);
  await inspect(page, "driver-alerts-read");
});

test("opening the office's news reads it", async ({ server, firm, open }) => {
  await raise(server, firm.admin, {
    kind: "partner_changed",
    message: "Coastal Freight accepted the link with you.",
  });
  const page = await open(firm.admin, "/office/alerts");
  await page.getByText("Partner update").click();
  await expect(page).toHaveURL(/partners/);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("main").getByText("No open alerts")).toBeVisible();
});

test("a cleared block, a corrected odometer and a limit that was only reached leave nothing open", async ({
  firm,
  open,
  passTime,
}) => {
  const { admin, driver } = firm;
  const truck = await addVehicle(admin, { odometerKm: 90_000 });
  const service = { kind: "maintenance", title: "B service", dueOdometerKm: 100_000 };
  await admin.post("/compliance-items", {
    ...service,
    subjectType: "vehicle",
    subjectId: truck.id,
  });
  for (const odometerKm of [910_000, 91_000])
    await admin.patch(`/vehicles/${truck.id}`, { odometerKm });
  await confirmHistory(driver);
  await startShift(driver, truck, { failing: ["fit-for-duty"] });
  await passTime(MINUTE);
  await overrideShift(admin, await startShift(driver, truck));
  await passTime(314 * MINUTE);
  await startRest(driver);

  const page = await open(firm.dispatcher, "/office/alerts");
  const feed = page.getByRole("main");
  await expect(feed.getByRole("button", { name: /^Acknowledge/ })).toHaveCount(1);
  await expect(feed).toContainText("Limit reached");
  await passTime(15 * MINUTE);
  await expect(feed).toContainText("No open alerts");
  await page.getByRole("tab", { name: "All" }).click();
  await expect(feed).toContainText("Rest taken");
  await expect(feed).not.toContainText("Fatigue breach");
  await inspect(page, "office-alerts-resolved");
});

test("an overdue backup leads the admin to what to do", async ({ server, firm, open }) => {
  await watchBackupAge({ ...server, now: server.now() + 3 * DAY });
  const page = await open(firm.admin, "/office/alerts");
  const alert = page.getByText(/no good backup for over 2 days/);
  await expect(alert).toBeVisible();
  await inspect(page, "backup-overdue");
  await alert.click();
  await expect(page.getByText(/set BACKUP_DIR/)).toBeVisible();
});
