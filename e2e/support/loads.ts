import { expect, type Locator, type Page } from "@playwright/test";
import { makePhoto } from "@tjd/server/media/testing";

export type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function generatedPhoto(): Promise<PickedFile> {
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer: await makePhoto(800, 600) };
}

export const fileWait = (page: Page): Locator =>
  page.getByRole("dialog", { name: "Preparing the file…" });

/** Presses a button that opens the camera or a picker, and answers it with these files. */
export async function pickFiles(button: Locator, files: PickedFile | PickedFile[]): Promise<void> {
  const chooser = button.page().waitForEvent("filechooser");
  await button.click();
  await (await chooser).setFiles(files as string[]);
  await expect(fileWait(button.page())).toBeHidden({ timeout: 60_000 });
}

/** From Job detail, to which an approval returns. */
export async function openLoadCheck(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Check the load", exact: true }).click();
  await expect(page.getByLabel("Actual weight")).toBeVisible();
}

export async function photographLoad(page: Page, photo?: PickedFile): Promise<void> {
  const field = page.getByRole("group", { name: "Photos of the load" });
  const thumbs = field.getByRole("button", { name: /^Open photo/ });
  const take = field.getByRole("button", { name: /^Take photo/ });
  await expect(take).toBeVisible();
  const before = await thumbs.count();
  await pickFiles(take, photo ?? (await generatedPhoto()));
  await expect(thumbs).toHaveCount(before + 1);
}

/** Passes every item on the Load check screen, and gives the weight from the docket. */
export async function answerLoadCheck(page: Page, weight: string): Promise<void> {
  await page.getByLabel("Actual weight").fill(weight);
  await page.getByRole("radio", { name: "Docket" }).click();
  for (const pass of await page.getByRole("radio", { name: "Pass" }).all()) await pass.click();
}

export function submitLoadCheck(page: Page): Promise<void> {
  return page.getByRole("button", { name: /^(Send for approval|Submit load check)$/ }).click();
}

/** The notice that holds the driver's one clear state. */
export function loadState(page: Page, state: string): Locator {
  const notices = page.getByRole("status").or(page.getByRole("alert"));
  return notices.filter({ has: page.getByText(state, { exact: true }) });
}
