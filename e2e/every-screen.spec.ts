import { seedDemo } from "../demo/seed";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { inspect } from "./support/look";
import { addressOf, screenPaths } from "./support/screen-list";

const MOST_TAB_PRESSES = 200;

/** Words that reach past either edge of the window, and are not in something that scrolls sideways. */
function textPastTheEdge() {
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto], input, select, textarea")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const isPast = width > 0 && (left < -1 || right > innerWidth + 1);
      return isPast && !element.closest("[aria-hidden=true]") && !scrollsSideways(element);
    })
    .map((element) => element.textContent || element.ariaLabel);
}

/** The teal button where there is one, and otherwise the first control on the page. */
async function mainAction(page) {
  const teal = page.getByRole("button").filter({ has: page.locator("> [style*=gradient]") });
  const controls = page.locator("[tabindex='0'], input, select").filter({ visible: true });
  const candidates = [teal, page.getByRole("main").locator(controls), controls];
  for (const candidate of candidates) if ((await candidate.count()) > 0) return candidate.first();
  throw new Error("The screen has no control");
}

async function tabReaches(page, control) {
  const handle = await control.elementHandle();
  await handle.evaluate((element) =>
    element.addEventListener("focus", () => (element.wasReached = true)),
  );
  for (let presses = 0; presses < MOST_TAB_PRESSES; presses++) {
    await page.keyboard.press("Tab");
    if (await handle.evaluate((element) => element.wasReached)) return true;
  }
  return false;
}

/** The browser's own setting, which holds from the next load. */
async function doubleTextSize(page) {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}

async function check(page, name) {
  await expect(page.locator("html")).toHaveCSS("font-size", "32px");
  await inspect(page, name.replace(/\W+/g, "-"));
  expect.soft(await page.evaluate(textPastTheEdge), `${name} fits`).toEqual([]);
}

async function visit(page, paths, demo) {
  expect(paths).not.toEqual([]);
  await doubleTextSize(page);
  for (const path of paths) {
    await test.step(path, async () => {
      const address = await addressOf(path, demo);
      await page.goto(address);
      await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
      await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
      expect(new URL(page.url()).pathname).toBe(address);
      await check(page, `screen${path}`);
      expect.soft(await tabReaches(page, await mainAction(page)), `${path} by keyboard`).toBe(true);
    });
  }
}

const RULE = "is accessible, fits a small phone at 200% text and works by keyboard";
const DAYS_OF_HISTORY = 1;
const OFFICE_PARTS = 3;

test.describe.configure({ timeout: 300_000 });

test(`every driver's and signed-out screen ${RULE}`, async ({ open, server }) => {
  const demo = await seedDemo(server, DAYS_OF_HISTORY);
  await visit(await open(null, "/", { size: "phone" }), screenPaths("signed-out"), demo);
  const geolocation = { latitude: -27.55, longitude: 153 };
  const phone = await open(demo.crews.jess.driver, "/home", { geolocation });
  await visit(phone, screenPaths("driver"), demo);
});

for (let part = 0; part < OFFICE_PARTS; part++) {
  test(`every office screen ${RULE}: part ${part + 1}`, async ({ open, server }) => {
    const demo = await seedDemo(server, DAYS_OF_HISTORY);
    const paths = screenPaths("office").filter((_, place) => place % OFFICE_PARTS === part);
    await visit(await open(demo.admin, "/office", { size: "phone" }), paths, demo);
  });
}

/** Sheets that no other journey checks: a screen, then the buttons that open one over another. */
const SHEETS = [
  ["/office/vehicles", "XB09WE", "Retire"],
  ["/office/register", "Add item", "Open the calendar"],
  ["/office/register", "Goods in transit", /^Open PDF/],
  ["/office/register?tab=pending", "Driver licence", "Reject"],
  ["/office/induction-status", /^Konstantinos.*Depot safety/],
];

test("sheets, alone and stacked, are accessible and fit a small phone at 200% text", async ({
  open,
  server,
}) => {
  const demo = await seedDemo(server, DAYS_OF_HISTORY);
  const page = await open(demo.admin, "/office", { size: "phone" });
  await doubleTextSize(page);
  for (const [path, ...presses] of SHEETS) {
    await page.goto(path);
    for (const name of presses) {
      await button(page, name).last().click();
      await expect(page.getByRole("dialog")).toBeVisible();
      await check(page, `sheet ${name}`);
    }
  }
});
