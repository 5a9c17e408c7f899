import { readFile } from "node:fs/promises";
import { formatCoordinates } from "@tjd/core/fields/position";
import { fixesEvery, START } from "@tjd/core/gps/testing";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import { sendPoints, startTrackedShift, trailOf } from "@tjd/server/gps/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { DEPOT, moveTo } from "./support/gps";
import { button, mainOf } from "./support/locators";
import { inspect } from "./support/look";
import { workDone } from "./support/page-work";

test.use({ now: START });

test("acceptance 2: with location denied the prompt says so, and its button shows the steps", async ({
  open,
  firm,
}) => {
  const page = await open(null, "/", { size: "phone" });
  const devTools = await page.context().newCDPSession(page);
  const { targetInfo } = await devTools.send("Target.getTargetInfo");
  await devTools.send("Browser.setPermission", {
    browserContextId: targetInfo.browserContextId,
    permission: { name: "geolocation" },
    setting: "denied",
  });
  await page.reload();

  await expect(page.getByText("Location permission: denied")).toBeVisible();
  await inspect(page, "launch");
  await button(page, "Open location settings").click();
  await expect(page.getByRole("dialog")).toContainText("Set Location to Allow");
  await page.keyboard.press("Escape");
  await button(page, "Continue").click();

  // It shows again after sign-in, never blocks, and the shift is flagged.
  await startTrackedShift(firm.admin, firm.driver);
  await signInAt(page, firm.driver);
  await expect(page).toHaveURL(/\/location$/);
  await button(page, "Continue").click();
  await expect(mainOf(page)).toContainText("flagged “No GPS” until you allow location");
  await expect
    .poll(() => firm.dispatcher.list("/live-positions"))
    .toMatchObject([{ state: "permission_off" }]);
});

test("nothing is logged until the driver accepts the notice, and only one device logs", async ({
  open,
  firm,
  passTime,
}) => {
  const shift = await startShift(firm.driver, await addVehicle(firm.admin));
  const pointCount = async () => (await trailOf(firm.driver, shift.id)).points.length;
  const phone = await open(firm.driver, "/home", { geolocation: DEPOT });
  await button(phone, "Read the notice").click();
  await expect(mainOf(phone)).toContainText("continuous during every shift");
  await inspect(phone, "tracking-notice");
  const saved = phone.waitForEvent("download");
  await button(phone, "Save a copy to print").click();
  expect(await readFile(await (await saved).path(), "utf8")).toContain(
    "From Test Freight to Dana Driver",
  );

  await button(phone, "Decline").click();
  await passTime(2 * MINUTE);
  await expect
    .poll(() => firm.dispatcher.list("/live-positions"))
    .toMatchObject([{ state: "notice_not_accepted", position: null }]);

  await button(phone, "Accept").click();
  await expect.poll(pointCount).toBe(1);
  await inspect(phone, "location");
  await button(phone, "Continue").click();
  await expect(mainOf(phone)).toContainText("Location is being logged");
  await inspect(phone, "home-logging");

  const tablet = await open(firm.driver, "/home", { geolocation: DEPOT });
  await button(tablet, "Log on this device").click();
  await expect.poll(pointCount).toBe(2);
  await passTime(MINUTE);
  await expect(mainOf(phone)).toContainText("Another device is logging this shift");
});

test("a marker moves, greys when the phone falls silent, and its trail fills in later", async ({
  open,
  firm,
  passTime,
  server,
}) => {
  const shift = await startTrackedShift(firm.admin, firm.driver);
  const phone = await open(firm.driver, "/home", { geolocation: DEPOT });
  const office = await open(firm.dispatcher, "/office");
  const list = office.getByRole("group", { name: "Drivers on shift" });
  const marker = office
    .getByRole("group", { name: "Live map of drivers" })
    .getByRole("button", { name: /^Dana Driver/ });
  const colourOfMarker = () =>
    marker
      .locator("div")
      .first()
      .evaluate((pin) => getComputedStyle(pin).backgroundColor);
  const pointCount = async () => (await trailOf(firm.driver, shift.id)).points.length;

  let kilometres = 0;
  async function driveAMinute(): Promise<string> {
    kilometres += 1;
    const place = {
      lat: DEPOT.latitude - kilometres * 0.008,
      lng: DEPOT.longitude + kilometres ** 2 * 0.0004,
    };
    await moveTo(phone.context(), place);
    await passTime(MINUTE);
    await workDone(phone.context());
    return formatCoordinates(place);
  }

  await expect.poll(pointCount).toBe(1);
  const reached = await driveAMinute();
  await passTime(15 * SECOND);
  await expect(list).toContainText(reached, { timeout: 10_000 });
  await expect(list).toContainText("Live");
  const liveColour = await colourOfMarker();
  await inspect(office, "live-map");

  await phone.context().setOffline(true);
  for (let minute = 0; minute < 7; minute++) await driveAMinute();
  await expect(marker).toHaveAccessibleName(/[67] min ago · No contact/);
  expect(await colourOfMarker()).not.toBe(liveColour);
  await button(office, "Trail of Dana Driver").click();
  await expect(mainOf(office)).toContainText(/Gap [67] min/);

  await phone.context().setOffline(false);
  await expect.poll(pointCount).toBeGreaterThanOrEqual(9);
  await passTime(15 * SECOND);
  await expect(mainOf(office)).toContainText("100%");
  await expect(mainOf(office)).not.toContainText(/Gap \d/);

  await button(phone, "End shift").click();
  await phone.getByRole("dialog").getByRole("button", { name: "End shift" }).click();
  await expect(mainOf(phone)).toContainText("Location is not being logged");
  await expect.poll(async () => (await trailOf(firm.driver, shift.id)).shift.endAt).not.toBeNull();
  const endedAt = server.now();
  const uploads: { at: string }[] = [];
  phone.on(
    "request",
    (request) =>
      request.url().endsWith("/gps-batches") && uploads.push(...request.postDataJSON().points),
  );
  for (let minute = 0; minute < 3; minute++) await driveAMinute();
  expect(uploads.filter(({ at }) => Date.parse(at) > endedAt)).toEqual([]);
});

test.describe("with a map key", () => {
  test.use({ settings: { GOOGLE_MAPS_KEY: "not-a-real-key" } });

  test("when the streets fail to load, a trail is still drawn, listed and exported", async ({
    open,
    firm,
    server,
    faults,
  }) => {
    const shift = await startTrackedShift(firm.admin, firm.driver);
    server.clock.advance(11 * MINUTE);
    await sendPoints(
      firm.driver,
      shift.id,
      fixesEvery(30, 60, 660, (seconds) => seconds * 15),
    );

    const page = await open(null, `/office/trail/${shift.id}`);
    faults.allow(/Google Maps|maps\.googleapis\.com/);
    await page.context().route(
      (url) => url.hostname !== "127.0.0.1",
      (route) => route.abort(),
    );
    await signInAt(page, firm.dispatcher);

    await expect(mainOf(page)).toContainText("Streets did not load");
    await expect(mainOf(page)).toContainText("9.0 km");
    await expect(page.getByRole("group", { name: "Timeline" })).toContainText(
      "-27.54191, 153.00000",
    );
    await expect(
      page
        .getByRole("group", { name: "Map of the trail" })
        .getByRole("button", { name: /^First position/ }),
    ).toBeVisible();
    await inspect(page, "trail-streets-failed");

    const saved = page.waitForEvent("download");
    await button(page, "Export CSV").click();
    expect((await readFile(await (await saved).path(), "utf8")).trim().split("\n")).toHaveLength(
      22,
    );
  });
});
