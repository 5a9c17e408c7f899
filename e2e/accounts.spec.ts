import { setupCode } from "@tjd/server/accounts/sign-up";
import { PASSWORD } from "@tjd/server/testing/person";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { inspect } from "./support/look";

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

test.describe("on a new server", () => {
  test.use({ settings: { SIGN_UP: "link" } });

  test("the first firm needs the printed address, and the next its link", async ({
    open,
    server,
  }) => {
    const stranger = await open(null);
    await button(stranger, "Set up an organisation").click();
    await fillSignUp(stranger, "Squatter", "squatter@example.com", "51824753556");
    await stranger.getByLabel("Sign-up code").fill("AGUESS");
    await button(stranger, "Create organisation").click();
    await expect(stranger.getByText("Use the code in the address")).toBeVisible();

    const page = await open(null, `/sign-up?code=${await setupCode(server)}`);
    await fillSignUp(page, "Ngũ & Sons <Haulage>", "owner@example.com", "51 824 753 557");
    await page.getByRole("checkbox", { name: "I also drive" }).click();
    await button(page, "Create organisation").click();
    await expect(page.getByText("That is not a valid ABN")).toBeVisible();
    await inspect(page, "sign-up");
    await page.getByLabel("ABN").fill("51 824 753 556");
    await button(page, "Create organisation").click();

    await goTo(page, "Organisation");
    await expect(page.getByLabel("Organisation name")).toHaveValue("Ngũ & Sons <Haulage>");
    await page.getByLabel("Office phone").fill("(07) 3000 1234");
    await button(page, "Save").click();
    await expect(page.getByText("Organisation saved")).toBeVisible();
    await expect(page.getByText("This server has never been backed up")).toBeVisible();
    await inspect(page, "organisation");
    await button(page, "Make a sign-up link").click();

    const second = await open(null, await page.getByTestId("link").innerText());
    await fillSignUp(second, "Second Freight", "owner@example.com", "51824753556");
    await button(second, "Create organisation").click();
    await expect(second.getByText("Someone already uses this email")).toBeVisible();
    await second.getByLabel("Email").fill("second@example.com");
    await button(second, "Create organisation").click();
    await expect(second.getByRole("navigation")).toContainText("Second Freight");
  });
});

async function fillSignUp(page, name, email, abn) {
  const form = page.getByRole("main");
  await form.getByLabel("Organisation name").fill(name);
  await form.getByLabel("ABN").fill(abn);
  await form.getByLabel("Time zone").selectOption({ label: "Brisbane" });
  await form.getByLabel("Your name").fill("Olive Owner");
  await form.getByLabel("Email").fill(email);
  await form.getByLabel("Password", { exact: true }).fill(PASSWORD);
}

test("an admin invites a person, resets their password and deactivates them", async ({
  open,
  firm,
}) => {
  const office = await open(firm.admin, "/office/people");
  await button(office, "Add person").click();
  const sheet = office.getByRole("dialog");
  await sheet.getByLabel("Name").fill("Tama O'Brien");
  await sheet.getByLabel("Email").fill(firm.driver.user.email);
  await sheet.getByLabel("Phone").fill("+61 412 345 678");
  await button(sheet, "Add and invite").click();
  await expect(sheet.getByText("Someone already uses this email")).toBeVisible();
  await inspect(office, "person");
  await sheet.getByLabel("Email").fill("tama@example.com");
  await button(sheet, "Add and invite").click();
  const link = await office.getByTestId("link").innerText();
  await inspect(office, "hand-over");
  await button(sheet, "Done").click();
  await expect(office.getByRole("row", { name: "Tama" })).toContainText("Invited");
  await inspect(office, "people");

  const phone = await open(null, link, { size: "phone" });
  await phone.getByLabel("New password").fill("too short");
  await button(phone, "Save and sign in").click();
  await expect(phone.getByText("Use 10 to 128 characters")).toBeVisible();
  await inspect(phone, "invite");
  await phone.getByLabel("New password").fill(PASSWORD);
  await button(phone, "Save and sign in").click();
  await goTo(phone, "More");
  await expect(phone.getByRole("main")).toContainText("Tama O'Brien");
  await inspect(phone, "more");

  await office.reload();
  await button(office, "Tama O'Brien").click();
  await button(sheet, "Reset password").click();
  await button(
    office.getByRole("dialog", { name: "Reset the password" }),
    "Reset password",
  ).click();
  const code = await office.getByTestId("code").innerText();
  await button(sheet, "Done").click();
  await phone.reload();
  await expect(phone.getByText("Your sign-in has ended")).toBeVisible();
  await button(phone, "Use an invite or reset code").click();
  await phone.getByLabel("Code", { exact: true }).fill(code.toLowerCase());
  await phone.getByLabel("New password").fill("a different password");
  await button(phone, "Save and sign in").click();
  await expect(phone.getByRole("navigation")).toBeVisible();

  await button(office, "Tama O'Brien").click();
  await button(sheet, "Deactivate").click();
  await button(office.getByRole("dialog", { name: "Deactivate Tama" }), "Deactivate").click();
  await expect(office.getByRole("row", { name: "Tama" })).toContainText("Deactivated");
});

test("a person changes their profile and password, and stays signed in", async ({ open, firm }) => {
  const page = await open(firm.dispatcher, "/office/settings");
  await button(page, "Password").click();
  await page.getByLabel("Current password").fill("not the password");
  await page.getByLabel("New password").fill("a different password");
  await button(page, "Change password").click();
  await expect(page.getByText("That is not your current password")).toBeVisible();
  await page.getByLabel("Current password").fill(PASSWORD);
  await button(page, "Change password").click();
  await expect(page.getByText("Password changed")).toBeVisible();

  await page.getByLabel("Name").fill("Desirée Dispatcher");
  await button(page, "Save profile").click();
  await expect(page.getByRole("navigation")).toContainText("Desirée Dispatcher");
  await button(page, "Notifications").click();
  await inspect(page, "settings");
});
