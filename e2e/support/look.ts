import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fromRoot } from "../../scripts/lib/paths.js";
import { SIZES } from "./browser";

const AXE = readFileSync(fromRoot("node_modules/axe-core/axe.min.js"), "utf8");
// Screens are also checked with their text doubled, where axe would settle for 3 to 1.
const FULL_CONTRAST = {
  checks: { "color-contrast": { options: { largeTextPt: 999, boldTextPt: 999 } } },
};

/** Fails on any serious or critical accessibility finding in what the page is showing. */
async function expectAccessible(page: Page): Promise<void> {
  // The builder would send the page over a megabyte of script, twice, for every check.
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(AXE);
  // Legacy mode checks in place, without opening a second page.
  const { violations } = await new AxeBuilder({ page, axeSource: "undefined" })
    .setLegacyMode()
    .options({ resultTypes: ["violations"], iframes: false, ...FULL_CONTRAST })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
  expect(findings).toEqual([]);
}

/** With SHOTS set to a folder, saves the page there at phone and desktop size. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SHOTS;
  if (!folder) return;
  const before = page.viewportSize() ?? SIZES.desktop;
  for (const size of [SIZES.phone, SIZES.desktop]) {
    await page.setViewportSize(size);
    // Layout follows a resize over a few frames.
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(folder, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(before);
}

/** Checks a screen's accessibility, and saves its pictures when asked to. */
export async function inspect(page: Page, name: string): Promise<void> {
  await screenshot(page, name);
  await expectAccessible(page);
}
