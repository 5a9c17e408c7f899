import type { Page } from "@playwright/test";

/** Calls hang until the returned function is called. */
export async function holdCalls(page: Page, url: string): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return release;
}

/** Writes reach the server and their answers do not come back, until the returned function is called. */
export async function loseAnswers(page: Page, url: string): Promise<() => void> {
  let isLosing = true;
  await page.route(url, (route) =>
    isLosing && route.request().method() !== "GET"
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );
  return () => void (isLosing = false);
}
