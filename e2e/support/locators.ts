import type { Locator, Page } from "@playwright/test";

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function textbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("textbox", { name: new RegExp(`^${name}( \\(optional\\))?$`) });
}

export function mainOf(page: Page): Locator {
  return page.getByRole("main");
}

/** Text on the screen that is showing, and not on one underneath it or in a toast. */
export function shown(page: Page, text: string | RegExp): Locator {
  return mainOf(page).getByText(text, { exact: true }).first();
}
