import { HOUR, MINUTE } from "@tjd/core/time/units";
import { raiseAlert } from "@tjd/server/alerts/raise";
import { transact } from "@tjd/server/http/transact";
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
