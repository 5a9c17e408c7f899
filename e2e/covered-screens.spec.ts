import { fixAt, START } from "@tjd/core/gps/testing";
import { sendPoints, startTrackedShift } from "@tjd/server/gps/testing";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";

test.use({ now: START });

for (const [cover, link] of [
  ["another tab", "Jobs"],
  ["a pushed screen", "People"],
]) {
  test(`under ${cover}, a page takes no focus, and keeps its scroll and its map's view`, async ({
    open,
    firm,
  }) => {
    const shift = await startTrackedShift(firm.admin, firm.driver);
    await sendPoints(firm.driver, shift.id, [fixAt(0, 0)]);
    const page = await open(firm.admin, "/office");
    await page.setViewportSize({ width: 1440, height: 400 });
    await button(page, "Zoom in").click();
    const fit = page.getByLabel("Show everything");
    await fit.evaluate((control) => control.scrollIntoView());
    const place = await fit.boundingBox();

    await goTo(page, link);
    await expect(page.getByRole("heading", { level: 1, name: link })).toBeVisible();
    await fit.focus();
    await expect(fit).not.toBeFocused();

    await page.goBack();
    await expect.poll(() => fit.boundingBox()).toEqual(place);
  });
}
