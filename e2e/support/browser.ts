import { expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { PASSWORD, type Person } from "@tjd/server/testing/person";
import { button } from "./locators";

export const SIZES = {
  phone: { width: 360, height: 740 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1440, height: 900 },
};

export interface OpenOptions extends BrowserContextOptions {
  /** Default: a phone for a driver, a desktop for anyone else. */
  size?: keyof typeof SIZES;
  /** Default: ticked, so that the sign-in outlasts `goto` and `reload`. */
  keepSignedIn?: boolean;
  /** Waits for the service worker to store the app, for a reload with no signal. */
  offlineCopy?: boolean;
}

export function contextOptions(
  person: Person | null,
  { size, keepSignedIn, offlineCopy, ...others }: OpenOptions,
): BrowserContextOptions {
  return {
    viewport: SIZES[size ?? (person?.user.role === "driver" ? "phone" : "desktop")],
    locale: "en-AU",
    timezoneId: "Australia/Brisbane",
    reducedMotion: "reduce",
    serviceWorkers: offlineCopy ? "allow" : "block",
    permissions: others.geolocation ? ["geolocation"] : undefined,
    ...others,
  };
}

/** Fills in the Sign-in screen that the page is showing, and waits until it has gone. */
export async function signInAt(
  page: Page,
  person: Person,
  { keepSignedIn = true }: Pick<OpenOptions, "keepSignedIn"> = {},
): Promise<void> {
  const password = page.getByLabel("Password", { exact: true });
  await page.getByLabel("Email").fill(person.user.email);
  await password.fill(PASSWORD);
  if (keepSignedIn) await page.getByRole("checkbox", { name: "Keep me signed in" }).click();
  await button(page, "Sign in").click();
  await expect(password).toBeHidden();
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
}

/** Follows a link in the tab bar, the rail or the sidebar. */
export async function goTo(page: Page, name: string): Promise<void> {
  await page.getByRole("navigation").getByRole("link", { name, exact: true }).click();
}

/** Answers a sheet that asks for a reason. */
export async function giveReason(page: Page, reason: string, confirmLabel: string): Promise<void> {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("textbox").fill(reason);
  await button(sheet, confirmLabel).click();
  await expect(sheet).toBeHidden();
}
