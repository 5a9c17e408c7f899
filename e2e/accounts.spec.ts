import { PASSWORD } from "@tjd/server/testing/person";
import { goTo, signInAt } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/look";

const heading = (page, name) => page.getByRole("heading", { level: 1, name });
const button = (page, name) => page.getByRole("button", { name, exact: true });

test("sign-in names a wrong password and a lost server, and keeps what was typed", async ({
  open,
  firm,
}) => {
  const page = await open(null);
  await button(page, "Sign in").click();
  await expect(page.getByText("Required")).toHaveCount(2);

  await page.getByLabel("Email").fill(` ${firm.admin.user.email.toUpperCase()} `);
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Wrong email or password")).toBeVisible();
  await inspect(page, "sign-in");

  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await page.context().setOffline(true);
  await button(page, "Sign in").click();
  await expect(page.getByText("Can't reach server")).toBeVisible();

  await page.context().setOffline(false);
  await button(page, "Sign in").click();
  await expect(page).toHaveURL(/\/office/);
});
