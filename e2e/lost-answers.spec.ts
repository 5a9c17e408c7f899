import { staffedFirm } from "@tjd/server/accounts/testing";
import { withTruck } from "@tjd/server/jobs/test-firm";
import { linkFirms, offerJob } from "@tjd/server/partners/testing";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { holdCalls, loseAnswers } from "./support/lost-calls";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const notice = (page, text) => page.getByRole("alert").filter({ hasText: text });

async function loseSave(page, url, label, told = /may or may not be saved/) {
  const restore = await loseAnswers(page, `**/api/${url}`);
  await button(page, label).click();
  await expect(notice(page, told)).toBeVisible();
  restore();
}

async function withPartner(server, firm) {
  const partner = await staffedFirm(server, {
    organisation: { name: "Coastal Freight", abn: "53 004 085 616" },
  });
  await linkFirms(firm.admin, partner.admin);
  return { partner, job: await (await withTruck(firm)).jobAt("draft") };
}

test("an offer whose answer is lost is made once, and takes what was typed since", async ({
  server,
  open,
  firm,
}) => {
  const { job } = await withPartner(server, firm);
  const page = await open(firm.dispatcher, `/office/job-form/${job.id}`);
  await page.getByLabel(/^Offer to a partner/).selectOption({ label: "Coastal Freight" });
  await textbox(page, "Note to partner").fill("Tail lift");
  await loseSave(page, "job-offers", "Save job", /no answer came about its offer/);
  await inspect(page, "offer-unanswered");

  await textbox(page, "Note to partner").fill("Tail lift and straps");
  await textbox(page, "Weight").fill("900");
  await button(page, "Save job").click();
  await expect(page.getByText("Job 1 saved")).toBeVisible();
  expect(await firm.dispatcher.list("/job-offers")).toMatchObject([
    { status: "offered", note: "Tail lift and straps", job: { weightKg: 900 } },
  ]);
});

test("an offer whose answer is lost after Back is found when its form is saved again", async ({
  server,
  open,
  firm,
}) => {
  const { job } = await withPartner(server, firm);
  const page = await open(firm.dispatcher, `/office/jobs/${job.id}`);
  await button(page, "Edit").click();
  await page.getByLabel(/^Offer to a partner/).selectOption({ label: "Coastal Freight" });
  const restore = await loseAnswers(page, "**/api/job-offers");
  const release = await holdCalls(page, "**/api/job-offers");
  await Promise.all([page.waitForRequest("**/api/job-offers"), button(page, "Save job").click()]);
  await button(page, "Back").click();
  release();
  await expect(page.getByText(/did not finish.*no answer came about its offer/)).toBeVisible();
  restore();
  await button(page, "Dismiss").click();
  await button(page, "Edit").click();
  await button(page, "Save job").click();
  await expect(page.getByText("Job 1 saved")).toBeVisible();
  expect(await firm.dispatcher.list("/job-offers")).toHaveLength(1);
});

test("an offer is accepted only on the note that was read, which is kept", async ({
  server,
  open,
  firm,
}) => {
  const { partner, job } = await withPartner(server, firm);
  const { id } = await offerJob(firm.dispatcher, job, partner.dispatcher, "$900");
  const path = `/job-offers/${id}`;
  const page = await open(partner.dispatcher, `/office/offers/${id}`);
  await page.route(`**/api${path}`, async (route) => {
    if (route.request().method() === "PATCH") await firm.dispatcher.patch(path, { note: "$400" });
    await route.fallback();
  });
  await button(page, "Accept job").click();
  await expect(page.getByText("Someone else changed this")).toBeVisible();
  await expect(shown(page, "$400")).toBeVisible();
  await button(page, "Accept job").click();
  await expect(page).toHaveURL(/office\/jobs/);

  await firm.dispatcher.patch(path, { note: "$100" });
  await page.reload();
  await expect(page.getByRole("main")).toContainText(/\$100\s*Note when accepted\s*\$400/);
  await inspect(page, "offer-accepted-note");
});

test("a person whose answer is lost is added once, with the later edits and a code", async ({
  open,
  firm,
}) => {
  const page = await open(firm.admin, "/office/people");
  await button(page, "Add person").click();
  await textbox(page, "Name").fill("Sam Lee");
  await textbox(page, "Email").fill("sam@example.com");
  await loseSave(page, "users", "Add and invite");
  await textbox(page, "Name").fill("Sam Leigh");
  await button(page, "Add and invite").click();
  await expect(notice(page, /already saved.*Sam Lee/)).toBeVisible();
  await inspect(page, "person-already-saved");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("/invite/");
  const people = await firm.admin.list("/users");
  expect(people.filter(({ name }) => name.startsWith("Sam"))).toMatchObject([
    { name: "Sam Leigh" },
  ]);
});

for (const isSeparate of [false, true]) {
  test(`a register item edited after a lost answer ${isSeparate ? "can be a second one" : "replaces the first"}`, async ({
    open,
    firm,
  }) => {
    const { truck } = await withTruck(firm);
    const page = await open(firm.compliance, "/office/register");
    await button(page, "Add item").first().click();
    await page.getByLabel("Kind").selectOption({ label: "Maintenance" });
    await page.getByLabel("For", { exact: true }).selectOption(truck.id);
    await textbox(page, "Description").fill("A service");
    await page.getByLabel("Due at odometer").fill("900,000");
    await loseSave(page, "compliance-items", "Save item");
    await textbox(page, "Description").fill("B service");
    await button(page, "Save item").click();
    await expect(notice(page, /already saved.*A service/)).toBeVisible();
    if (isSeparate) await button(page, "Make this a separate one").click();
    await button(page, "Save item").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    const titles = (await firm.admin.list("/compliance-items")).flatMap(({ title }) => title || []);
    expect(titles.sort()).toEqual(isSeparate ? ["A service", "B service"] : ["B service"]);
  });
}

test("an edit whose answer is lost is not blamed on someone else", async ({ open, firm }) => {
  const { truck } = await withTruck(firm);
  const page = await open(firm.admin, `/office/vehicles?vehicleId=${truck.id}`);
  await textbox(page, "Description").fill("Curtainsider");
  await loseSave(page, "vehicles/*", "Save");
  await textbox(page, "Description").fill("Tautliner");
  await button(page, "Save").click();
  await expect(notice(page, /already saved.*Curtainsider/)).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await firm.admin.get(`/vehicles/${truck.id}`)).toMatchObject({ description: "Tautliner" });
});

test("a save that fails after Back says so until it is seen, and its form comes back filled", async ({
  open,
  firm,
  passTime,
}) => {
  const page = await open(firm.admin, "/office");
  await goTo(page, "People");
  await button(page, "Add person").click();
  await textbox(page, "Name").fill("Sam Lee");
  await textbox(page, "Email").fill(firm.driver.user.email);
  const release = await holdCalls(page, "**/api/users");
  await Promise.all([page.waitForRequest("**/api/users"), button(page, "Add and invite").click()]);
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  release();
  const told = page.getByText(/^“Add person” did not finish\. .*email/);
  await expect(told).toBeVisible();
  await passTime(60_000);
  await expect(told).toBeVisible();
  await inspect(page, "failed-after-back");

  await goTo(page, "People");
  await button(page, "Add person").click();
  await expect(textbox(page, "Name")).toHaveValue("Sam Lee");
  await expect(notice(page, /What you typed last time is back/)).toBeVisible();
  await expect(told).toBeHidden();
});

test("pricing notes that fail after Back are there when their sheet opens again", async ({
  open,
  firm,
}) => {
  const job = await (await withTruck(firm)).jobAt("delivered");
  const page = await open(firm.admin, "/office");
  await button(page, /Delivered today/).click();
  await shown(page, /Harbour Hardware/).click();
  await button(page, "Edit pricing notes").click();
  await textbox(page, "Pricing notes").fill("$480");
  await textbox(page, "Reason").fill("Demurrage");
  const release = await holdCalls(page, `**/api/jobs/${job.id}`);
  await Promise.all([
    page.waitForRequest((request) => request.method() === "PATCH"),
    button(page, "Save pricing notes").click(),
  ]);
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await firm.dispatcher.patch(`/jobs/${job.id}`, { pricingNotes: "$420" });
  release();
  await expect(page.getByText(/did not finish/)).toBeVisible();
  await page.goForward();
  await button(page, "Edit pricing notes").click();
  await expect(textbox(page, "Pricing notes")).toHaveValue("$480");
  await expect(textbox(page, "Reason")).toHaveValue("Demurrage");
});

test("a slow save does not close the sheet that was opened since", async ({ open, firm }) => {
  const page = await open(firm.admin, "/office/vehicles");
  await button(page, "Add vehicle").first().click();
  await textbox(page, "Rego").fill("AAA111");
  const release = await holdCalls(page, "**/api/vehicles");
  await Promise.all([page.waitForRequest("**/api/vehicles"), button(page, "Save").click()]);
  await button(page, "Close").click();
  await button(page, "Discard").click();
  await button(page, "Add vehicle").first().click();
  await textbox(page, "Rego").fill("BBB222");
  release();
  await expect(page.getByText("AAA111 saved")).toBeVisible();
  await expect(textbox(page, "Rego")).toHaveValue("BBB222");
});
