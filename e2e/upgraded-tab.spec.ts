import type { Page } from "@playwright/test";
import { cp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename } from "node:path";
import { filesUnder, fromRoot } from "../scripts/lib/paths.js";
import { goTo, signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { inspect } from "./support/look";

const NEXT = "-next.js";

test.use({
  async webRoot({}, use, testInfo) {
    const copy = testInfo.outputPath("web");
    const filter = (file: string) => !/\.(br|gz)$/.test(file);
    await cp(fromRoot("dist/web"), copy, { recursive: true, filter });
    await use(copy);
    await rm(copy, { recursive: true });
  },
});

/** Turns the build into another: every script has a new name, and the page a new revision. */
async function upgrade(webRoot: string): Promise<void> {
  const files = filesUnder(webRoot).filter((file) => /\.(js|html)$/.test(file));
  const scripts = files.filter((file) => file.includes("_expo"));
  for (const file of files) {
    let text = (await readFile(file, "utf8")).replace(/(?<="index\.html",revision:")/, "next");
    for (const script of scripts)
      text = text.replaceAll(basename(script), basename(script, ".js") + NEXT);
    await writeFile(file, text);
  }
  for (const script of scripts) await rename(script, script.replace(/\.js$/, NEXT));
}

const newBuild = (page: Page) => page.locator(`meta[content$="${NEXT}"]`);
const title = (page: Page) => page.getByRole("heading", { level: 1 });

test.beforeEach(({ faults }) => faults.allow(/status of 404|Refused to execute/));

test("a tab left open through an upgrade opens the screen that was asked for", async ({
  open,
  firm,
  webRoot,
}) => {
  const page = await open(firm.dispatcher, "/office");
  await upgrade(webRoot);
  await goTo(page, "Scheduler");
  await expect(newBuild(page)).toBeAttached();
  await expect(title(page)).toHaveText("Scheduler");
  await inspect(page, "upgraded-tab");
});

test("its old offline copy is replaced first", async ({ open, firm, webRoot }) => {
  const page = await open(null, "/office/jobs", { offlineCopy: true });
  await upgrade(webRoot);
  await signInAt(page, firm.dispatcher);
  await expect(newBuild(page)).toBeAttached();
  await expect(title(page)).toHaveText("Jobs");
});

test("with no signal, it moves to the new build that another tab stored", async ({
  open,
  firm,
  webRoot,
}) => {
  const page = await open(firm.dispatcher, "/office", { offlineCopy: true });
  await upgrade(webRoot);
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  const storedScripts = () =>
    page.evaluate(async () => {
      const name = (await caches.keys()).find((each) => each.includes("precache"))!;
      return (await (await caches.open(name)).keys()).map(({ url }) => url).join();
    });
  await expect.poll(storedScripts).not.toMatch(/calendars-\w+\.js/);
  // The browser's own cache keeps a script only until it wants the room.
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
  await page.context().setOffline(true);
  await goTo(page, "Scheduler");
  await expect(newBuild(page)).toBeAttached();
});

test("a script that stays missing causes one reload, and then offers another", async ({
  open,
  firm,
  webRoot,
  faults,
}) => {
  faults.allow(/AsyncRequireError/);
  const page = await open(null);
  await rm(filesUnder(webRoot).find((file) => basename(file).startsWith("office-"))!);
  let loads = 0;
  page.on("load", () => loads++);
  // It never sees the screen that it waits for.
  signInAt(page, firm.dispatcher).catch(() => undefined);
  await expect(button(page, "Reload")).toBeVisible();
  expect(loads).toBe(1);
});
