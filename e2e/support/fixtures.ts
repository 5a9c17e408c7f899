import { test as base, type BrowserContext, type Page } from "@playwright/test";
import { can, type Role } from "@tjd/core/access/roles";
import { staffedFirm } from "@tjd/server/accounts/testing";
import type { Person } from "@tjd/server/testing/person";
import { startTestServer, type TestServer } from "@tjd/server/testing/test-server";
import { fromRoot } from "../../scripts/lib/paths.js";
import { contextOptions, signInAt, type OpenOptions } from "./browser";
import { PageFaults } from "./page-faults";
import { watchWork, workDone } from "./page-work";

export { expect } from "@playwright/test";

interface Options {
  /** Where the server's and the pages' clocks start. They tick on from there. */
  now: number | string | undefined;
  /** The server's environment variables. */
  settings: Record<string, string>;
  /** The web build that the server serves. */
  webRoot: string;
}

interface Fixtures {
  /** The real server, on loopback and an empty database, serving `dist/web`. */
  server: TestServer & { origin: string };
  /** An organisation with one person in each role. */
  firm: Record<Role, Person>;
  /** Opens the app in a browser of its own, signed in as the person unless that is null. */
  open: (person: Person | null, path?: string, options?: OpenOptions) => Promise<Page>;
  /** Moves the server's and every page's clock on together, then runs the sweep. Needs `now`. */
  passTime: (ms: number) => Promise<void>;
  /** Fails the test on a console error or a request off loopback, unless `allow` names it. */
  faults: PageFaults;
  browsers: BrowserContext[];
}

export const test = base.extend<Options & Fixtures>({
  now: [undefined, { option: true }],
  settings: [{}, { option: true }],
  webRoot: [fromRoot("dist/web"), { option: true }],

  async server({ now, settings, webRoot }, use) {
    const server = await startTestServer({
      now,
      settings,
      webRoot,
      ticking: true,
      realSignIn: true,
    });
    await use({ ...server, origin: await server.listen() });
    await server.close();
  },

  async firm({ server }, use) {
    await use(await staffedFirm(server));
  },

  async faults({}, use) {
    const faults = new PageFaults();
    await use(faults);
    base.expect(faults.unexpected(), "faults in the browser").toEqual([]);
  },

  // It names the server so that the browsers close before it does.
  async browsers({ server: _server }, use) {
    const browsers: BrowserContext[] = [];
    await use(browsers);
    await Promise.all(browsers.map((context) => context.close()));
  },

  async open({ browser, browsers, server, faults, now }, use) {
    await use(async (person, path = "/sign-in", options = {}) => {
      const context = await browser.newContext(
        contextOptions(person, { baseURL: server.origin, ...options }),
      );
      browsers.push(context);
      faults.watch(context);
      if (now !== undefined) await context.clock.install({ time: server.clock.now() });
      await watchWork(context);
      const page = await context.newPage();
      // A journey may cut the signal next, and a driver's break warnings and GPS are fetched last.
      const shiftServices =
        person &&
        can(person.user, "drive") &&
        page.waitForEvent("requestfinished", {
          predicate: (request) => request.url().includes("/start-"),
          timeout: 0,
        });
      await page.goto(path);
      if (person) await signInAt(page, person, options);
      await shiftServices;
      if (options.offlineCopy) await page.waitForFunction(() => navigator.serviceWorker.controller);
      return page;
    });
  },

  async passTime({ server, browsers, now }, use) {
    await use(async (ms) => {
      if (now === undefined) throw new Error("passTime needs test.use({ now })");
      // Work that is under way would have ended long before, and would skip the turn that falls due.
      await Promise.all(browsers.map(workDone));
      server.clock.advance(ms);
      await Promise.all(browsers.map((context) => context.clock.fastForward(ms)));
      await server.sweep();
    });
  },
});
