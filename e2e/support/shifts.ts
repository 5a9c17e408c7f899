import { expect, type Locator, type Page } from "@playwright/test";

interface ShiftCheck {
  /** Leave it out to keep the vehicle that the app offers. */
  rego?: string;
  odometer?: string;
  /** Matches the items to fail. All others pass. */
  failing?: RegExp;
}

const itemsOn = (page: Page): Locator =>
  page.getByRole("radiogroup").filter({ has: page.getByRole("radio", { name: "N/A" }) });

/** Answers every item that the page is showing. */
export async function answerItems(page: Page, failing?: RegExp): Promise<void> {
  const items = itemsOn(page);
  await items.first().waitFor();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor({ state: "hidden" });
  for (const item of await items.all()) {
    const fails = failing?.test((await item.getAttribute("aria-label")) ?? "");
    await item.getByRole("radio", { name: fails ? "Fail" : "Pass" }).click();
  }
}

/** Fills in the Shift checklist screen, without submitting it. */
export async function fillShiftChecklist(page: Page, check: ShiftCheck = {}): Promise<void> {
  const { rego, odometer = "120,050", failing } = check;
  if (rego) await page.getByRole("combobox", { name: "Vehicle" }).selectOption({ label: rego });
  await page.getByRole("textbox", { name: /^Odometer/ }).fill(odometer);
  // All but the first item are drawn a moment later.
  const progress = await page.getByText(/^\d+ of \d+ answered/).innerText();
  await expect(itemsOn(page)).toHaveCount(Number(/of (\d+)/.exec(progress)![1]));
  await answerItems(page, failing);
}

/** From Driver home, through the checklist. */
export async function startShiftInApp(page: Page, check?: ShiftCheck): Promise<void> {
  await page.getByRole("button", { name: "Start shift" }).click();
  await fillShiftChecklist(page, check);
  await page.getByRole("button", { name: "Submit checklist" }).click();
}

/** From Driver home. */
export async function endShiftInApp(page: Page): Promise<void> {
  await page.getByRole("button", { name: "End shift" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "End shift" }).click();
  await page.getByRole("button", { name: "Start shift" }).waitFor();
}
