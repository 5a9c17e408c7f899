import { addPerson } from "@tjd/server/accounts/testing";
import { goTo, signInAt, SIZES } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/look";

const heading = (page, name) => page.getByRole("heading", { level: 1, name });

test("screens have addresses and titles, Back works, and a reload returns to the same screen", async ({
  open,
  firm,
}) => {
  const page = await open(firm.admin, "/office/more", { keepSignedIn: false });
  await goTo(page, "People");
  await goTo(page, "Settings");
  await expect(page).toHaveURL("/office/settings");
  await expect(page).toHaveTitle("Settings · Transport Job Dispatch");
  await page.goBack();
  await expect(heading(page, "People")).toBeVisible();
  await page.goForward();
  await expect(heading(page, "Settings")).toBeVisible();

  await page.reload();
  await expect(heading(page, "Sign in")).toBeVisible();
  await page.reload();
  await signInAt(page, firm.admin);
  await expect(heading(page, "Settings")).toBeVisible();
  await page.setViewportSize(SIZES.tablet);
  await goTo(page, "More");
  await expect(page).toHaveURL("/office/more");
  await inspect(page, "office-more");

  await page.goto("/invite/ABCD2345");
  await expect(page.getByText("You are signed in as Ada Admin")).toBeVisible();
});

test("a screen that the role has no right to does not exist", async ({ open, firm }) => {
  const page = await open(firm.dispatcher, "/office/people");
  await expect(page).toHaveURL("/office");
  await expect(page.getByRole("link", { name: "People" })).toHaveCount(0);
});

test("someone who drives and works in the office switches between the two", async ({
  open,
  firm,
}) => {
  const both = await addPerson(firm.admin, "dispatcher", { extraRoles: ["driver"] });
  const page = await open(both, "/sign-in", { size: "tablet" });
  await goTo(page, "More");
  const drive = page.getByRole("radio", { name: "Drive" });
  async function expectOffice() {
    await expect(page.getByRole("radio", { name: "Office" })).toBeChecked();
    await expect(page).toHaveURL("/office/more");
  }

  // Back, just after the driver's screens have downloaded.
  await page.evaluate(() => {
    const goBack = ({ target }) =>
      target.src?.includes("/driver-") && setTimeout(() => history.back(), 100);
    document.addEventListener("load", goBack, { capture: true });
  });
  const wentBack = page.evaluate(() => new Promise((done) => (onpopstate = () => done())));
  await drive.click();
  await wentBack;
  await expectOffice();

  await drive.click();
  await expect(heading(page, "Home")).toBeVisible();
  await expect(page).toHaveURL("/home");
  await page.reload();
  await expect(heading(page, "Home")).toBeVisible();
  await page.goBack();
  await expectOffice();

  await page.goto("/");
  await expect(page).toHaveURL("/home");
});

test("a driver downloads no office screens, and can reload with no signal", async ({
  open,
  firm,
}) => {
  const page = await open(firm.driver, "/settings", { offlineCopy: true });
  const downloaded = await page.evaluate(async () => {
    const stored = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return [
      ...stored.flat().map(({ url }) => url),
      ...performance.getEntriesByType("resource").map(({ name }) => name),
    ].join();
  });
  expect(downloaded).toContain("/web/driver-");
  expect(downloaded).not.toContain("/web/office-");

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByLabel("Name")).toHaveValue("Dana Driver");
  await expect(
    page.getByText("Changing your profile or password needs a connection"),
  ).toBeVisible();
});
