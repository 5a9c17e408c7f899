import type { Locator } from "@playwright/test";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { startShift } from "@tjd/server/shifts/testing";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { button } from "./support/locators";
import { workDone } from "./support/page-work";

/** Presses twice in one place, as quickly as the page can tell, however slow the machine is. */
async function pressTwice(
  control: Locator,
  by: "finger" | "mouse",
  between: () => Promise<unknown>,
): Promise<void> {
  const page = control.page();
  await control.click({ trial: true });
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width * 0.6, box.y + box.height / 2];
  const devTools = await page.context().newCDPSession(page);
  const startedAt = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const timestamp = startedAt + clickCount * 0.4;
    if (by === "mouse") {
      await page.mouse.move(x, y);
      await page.mouse.down({ clickCount });
      await page.mouse.up({ clickCount });
    } else {
      await devTools.send("Input.dispatchTouchEvent", {
        type: "touchStart",
        touchPoints: [{ x, y }],
        timestamp,
      });
      await devTools.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: [],
        timestamp,
      });
    }
    if (clickCount === 1) await between();
    await workDone(page.context());
  }
}

for (const by of ["finger", "mouse"] as const) {
  test(`a double tap by ${by} neither ends the break that it starts nor confirms a step`, async ({
    open,
    firm,
  }) => {
    const { driver, truck, jobAt, read } = await withTruck(firm);
    await startShift(driver, truck);
    const job = await jobAt("accepted");
    const options = { ...(await allowTracking(driver)), hasTouch: by === "finger" };
    const page = await open(driver, `/jobs/${job.id}`, options);
    const confirm = button(page, "Confirm: Arrived at pickup");
    await pressTwice(button(page, "Arrived at pickup"), by, () => confirm.waitFor());
    await expect(confirm).toBeVisible();
    expect((await read(job)).status).toBe("accepted");

    await page.goto("/home");
    await pressTwice(button(page, "Start break"), by, () => button(page, "End break").waitFor());
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect.poll(() => driver.list("/work-rest-entries")).toMatchObject([{ kind: "rest" }]);
  });
}
