import type { Locator, Page } from "@playwright/test";

interface Spot {
  x: number;
  y: number;
}

export const rowOf = (page: Page, name: string): Locator =>
  page.getByRole("group", { name, exact: true });

export const jobIn = (within: Locator, job: { number: number }): Locator =>
  within.getByRole("button", { name: `Job ${job.number},` });

export const unscheduled = (page: Page): Locator =>
  page.getByRole("region", { name: "Unscheduled" });

/** A point near the foot of an element, `across` of the way from its left edge. */
export async function spotIn(element: Locator, across = 0.5): Promise<Spot> {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width * across, y: y + height - 20 };
}

/** Presses and moves the mouse, and leaves its button down. */
export async function carryByMouse(page: Page, from: Spot, to: Spot): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
}

export async function dragByMouse(page: Page, from: Spot, to: Spot): Promise<void> {
  await carryByMouse(page, from, to);
  await page.mouse.up();
}

/** Real touch input, which the browser would take for a scroll if the page let it. */
export async function dragByFinger(
  page: Page,
  from: Spot,
  to: Spot,
  hold: () => Promise<unknown>,
): Promise<void> {
  const screen = await page.context().newCDPSession(page);
  await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [from] });
  await hold();
  for (const part of [0.1, 0.3, 0.6, 0.9, 1]) {
    const spot = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
    await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [spot] });
  }
  await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
