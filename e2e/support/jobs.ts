import { expect, type Page } from "@playwright/test";
import { generatedPhoto, pickFiles, type PickedFile } from "./loads";
import { button, shown } from "./locators";

/** Takes a step by the swipe control's tap-then-confirm route. */
export async function takeStep(page: Page, step: string): Promise<void> {
  await button(page, step).click();
  await button(page, `Confirm: ${step}`).click();
}

export async function sign(page: Page): Promise<void> {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.hover({ position: { x: 40, y: 130 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let across = 50; across < 280; across += 10) {
    await page.mouse.move(x + across, y + 105 + 40 * Math.sin(across / 14));
  }
  await page.mouse.up();
  await expect(shown(page, "Signed")).toBeVisible();
}

/** Adds a photo to a proof of delivery or a failed delivery. */
export async function addDeliveryPhoto(page: Page, photo?: PickedFile): Promise<void> {
  const thumbs = page.getByRole("button", { name: /^Open photo/ });
  const before = await thumbs.count();
  await pickFiles(button(page, "Take photo: Photos"), photo ?? (await generatedPhoto()));
  await expect(thumbs).toHaveCount(before + 1);
}
