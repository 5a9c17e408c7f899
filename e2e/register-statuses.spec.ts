import { DAY } from "@tjd/core/time/units";
import { plusDays } from "@tjd/core/time/calendar";
import { addPerson } from "@tjd/server/accounts/testing";
import { addLicence } from "@tjd/server/compliance/testing";
import { addInduction, approve, attempt } from "@tjd/server/inductions/testing";
import { makePdf, uploadPdf, uploadPhoto } from "@tjd/server/media/testing";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { expect, test } from "./support/fixtures";
import { generatedPhoto, pickFiles } from "./support/loads";
import { button } from "./support/locators";
import { inspect } from "./support/look";

test.use({ now: "2027-03-10T09:00:00+10:00" });

const row = (page, text) => page.getByRole("row").filter({ hasText: text });
const tab = (page, name) => page.getByRole("tab", { name }).click();
const shown = (page, text) => expect(page.getByRole("main").getByText(text).first()).toBeVisible();
const expiry = (page) => page.getByRole("textbox", { name: "Expiry date" });
const pdf = async () => ({
  name: "scan.pdf",
  mimeType: "application/pdf",
  buffer: await makePdf("Scan"),
});
const thumbs = (page) => page.getByRole("button", { name: /^Open (photo|PDF)/ });

async function giveReason(page, title, reason, confirm) {
  const question = page.getByRole("dialog", { name: title });
  await question.getByRole("textbox").fill(reason);
  await button(question, confirm).click();
  await expect(question).toBeHidden();
}

test("35 drivers' inductions are listed among the documents, as the grid has them", async ({
  open,
  firm,
}) => {
  const { admin, compliance } = firm;
  const depot = await addInduction(compliance);
  for (let place = 1; place <= 35; place++) {
    const driver = await addPerson(admin, "driver", { name: `Driver ${place}` });
    await addLicence(compliance, driver.id, plusDays("2027-03-01", place * 20));
    await addLicence(compliance, driver.id, plusDays("2027-06-01", place), {
      kind: "dangerous_goods",
    });
    const completedAt = `${place === 1 ? 2026 : 2027}-03-01T09:00:00+10:00`;
    await approve(compliance, await attempt(driver, depot, { completedAt }));
  }
  const restraint = await addInduction(compliance, { title: "Load restraint" });
  await approve(compliance, await attempt(firm.driver, restraint));
  await compliance.patch(`/inductions/${restraint.id}`, { mustRedo: true });

  const page = await open(compliance, "/office/register");
  await expect(row(page, "Depot safety").first()).toContainText("Expired");
  await button(page, "Show more").click();
  await expect(page.getByRole("row")).toHaveCount(1 + 35 * 3 + 1);
  await tab(page, "Due");
  await expect(row(page, "Depot safety")).toHaveText([/Expired/]);
  await expect(row(page, "Load restraint")).toContainText("Do again");
  await inspect(page, "register-due");
  await page.goto("/office/induction-status");
  await expect(button(page, "Dana Driver, Load restraint: Do again")).toBeVisible();

  await compliance.patch(`/inductions/${depot.id}`, { driverIds: [firm.driver.id] });
  await page.goto("/office");
  await shown(page, "Load restraint, Dana Driver");
  await expect(page.getByText("Depot safety")).toBeHidden();
});

test("a redo moves a driver who is half-way on to the new version, with their files", async ({
  open,
  firm,
}) => {
  const { id } = await addInduction(firm.compliance, { questions: [], uploadsRequired: 1 });
  const page = await open(firm.driver, `/inductions/${id}`);
  await button(page, "Start induction").click();
  await button(page, "Next").click();
  await pickFiles(button(page, "Attach PDF: Document 1"), await pdf());
  await expect(thumbs(page)).toHaveCount(1);
  await firm.compliance.patch(`/inductions/${id}`, { pages: ["New rules"], mustRedo: true });
  await page.reload();
  await shown(page, "The one that you began no longer counts");
  await inspect(page, "induction-set-aside");
  await button(page, "Start induction").click();
  await shown(page, "New rules");
  await button(page, "Next").click();
  await button(page, "Submit induction").click();
  await shown(page, "Passed with 100%");
  expect(await firm.compliance.list("/induction-records")).toMatchObject([
    { inductionVersion: 2, status: "pending" },
  ]);
});

test("next year's registration is offered as the renewal, and a policy is asked about", async ({
  open,
  firm,
}) => {
  const truck = await addVehicle(firm.admin, { rego: "XQ12AB" });
  for (const details of [{ kind: "registration" }, { kind: "insurance", title: "Motor" }]) {
    await firm.compliance.post("/compliance-items", {
      subjectType: "vehicle",
      subjectId: truck.id,
      expiresAt: "2027-03-01",
      ...details,
    });
  }
  const page = await open(firm.compliance, "/office/register");
  async function add(kind) {
    await button(page, "Add item").click();
    await page.getByLabel("Kind").selectOption({ label: kind });
    await page.getByLabel("For", { exact: true }).selectOption({ label: "XQ12AB" });
    await expiry(page).fill("1/3/2028");
  }
  await add("Registration");
  await expect(page.getByRole("radio", { name: /replaces “Registration”/ })).toBeChecked();
  await inspect(page, "register-renews");
  await button(page, "Save item").click();
  await expect(row(page, "Registration")).toHaveText([/1 Mar 2028.*Current/]);

  await add("Insurance");
  await page.getByLabel("Description").fill("Cargo");
  await button(page, "Save item").click();
  await expect(page.getByText("Choose whether it replaces")).toBeVisible();
  await page.getByRole("radio", { name: /separate/ }).click();
  await button(page, "Save item").click();
  await expect(row(page, "Cargo")).toContainText("Current");

  await button(page, "Motor").click();
  await button(page, "Renew").click();
  await expiry(page).fill("1/3/2028");
  await button(page, "Save item").click();
  await expect(row(page, "Motor")).toHaveText([/Current/]);
});

test("an accepted licence of a lower class governs, until it is withdrawn as a mistake", async ({
  open,
  firm,
}) => {
  const { compliance, driver } = firm;
  await addLicence(compliance, driver.id, "2031-01-01");
  const fileKeys = [await uploadPhoto(driver)];
  await addLicence(driver, driver.id, "2027-01-01", { licenceClass: "MR", fileKeys });
  const page = await open(compliance, "/office/register?tab=pending");
  await button(page, "Driver licence").click();
  await expect(page.getByText("It replaces the licence on file")).toBeVisible();
  await expect(page.getByText("Its date has already passed")).toBeVisible();
  await inspect(page, "register-lower-licence");
  await button(page, "Accept").click();
  await tab(page, "Licences");
  await expect(row(page, "Dana Driver")).toHaveText([/MR.*Expired/]);

  await button(page, "Driver licence").click();
  await button(page, "Entered by mistake").scrollIntoViewIfNeeded();
  await inspect(page, "register-item");
  await button(page, "Entered by mistake").click();
  await giveReason(page, /^Withdraw/, "Wrong person", "Withdraw");
  await expect(row(page, "Dana Driver")).toHaveText([/MC.*Current/]);
  await tab(page, "Withdrawn");
  await expect(row(page, "Dana Driver")).toHaveText([/MR.*Withdrawn/]);
  await shown(await open(driver, "/licence"), "1 Jan 2031");
});

test("a driver is asked about a past date, and takes the renewal back", async ({ open, firm }) => {
  await addLicence(firm.compliance, firm.driver.id, "2027-04-01");
  const page = await open(firm.driver, "/licence");
  await pickFiles(button(page, "Take photo: Licence, front and back"), await generatedPhoto());
  await expect(thumbs(page)).toHaveCount(1);
  await expiry(page).fill("1/4/2023");
  await button(page, "Send licence").click();
  await button(page, "Send anyway").click();
  await shown(page, "Waiting for the office");
  await inspect(page, "my-licence-waiting");
  await button(page, "Take it back").click();
  await giveReason(page, /^Take this/, "Wrong date", "Take it back");
  await expect(button(page, "Send licence")).toBeVisible();
  await expect
    .poll(() => firm.compliance.list("/compliance-items?status=withdrawn"))
    .toMatchObject([{ reason: "Wrong date" }]);
});

test("a paper dated before a redo does not count, and can be withdrawn", async ({
  open,
  firm,
  passTime,
}) => {
  const { id } = await addInduction(firm.compliance);
  await passTime(DAY);
  await firm.compliance.patch(`/inductions/${id}`, { mustRedo: true });
  const page = await open(firm.compliance, "/office/induction-status");
  await button(page, "Dana Driver, Depot safety: Not done").click();
  await button(page, "Record one done on paper").click();
  await page.getByRole("textbox", { name: "Completed on" }).fill("10/3/2027");
  await pickFiles(button(page, "Attach PDF: Scan of the paper"), await pdf());
  await expect(thumbs(page)).toHaveCount(1);
  await button(page, "Record induction").click();
  await expect(page.getByText("dated before the redo")).toBeVisible();
  await button(page, "Dana Driver, Depot safety: Do again").click();
  await button(page.getByRole("dialog"), "Dana Driver").click();
  await button(page, "Entered by mistake").click();
  await giveReason(page, /^Withdraw/, "Wrong driver", "Withdraw");
  await shown(page, "Withdrawn by");
  await inspect(page, "induction-withdrawn");
  await page.goto("/office/induction-status");
  await expect(button(page, "Dana Driver, Depot safety: Not done")).toBeVisible();
});

test("a driver with no signal drops a rejected optional file", async ({ open, firm }) => {
  const { compliance, driver } = firm;
  const induction = await addInduction(compliance, {
    slots: [{ name: "Forklift ticket", required: false }],
  });
  const key = await uploadPdf(driver);
  const { id } = await attempt(driver, induction, { uploadKeys: [key] });
  const files = [{ key, accepted: false, reason: "Out of date" }];
  await compliance.patch(`/induction-records/${id}`, { status: "rejected", files });
  const page = await open(driver, `/inductions/${induction.id}`);
  await shown(page, "Rejected: Out of date");
  await inspect(page, "induction-drop");
  await page.context().setOffline(true);
  await button(page, "Go on without it").click();
  await giveReason(page, /^Drop/, "It has lapsed", "Go on without it");
  await shown(page, "when there is signal");
  await page.context().setOffline(false);
  await shown(page, "The office will review it");
  const office = await open(compliance, `/office/induction-reviews/${id}`);
  await shown(office, "The driver went on without it: It has lapsed");
  await expect(button(office, "Approve")).toBeVisible();
});

test("an empty induction does not publish", async ({ open, firm }) => {
  const page = await open(firm.compliance, "/office/inductions");
  await button(page, "New induction").click();
  await page.getByLabel("Title").fill("Yard");
  await button(page, "Publish").click();
  await expect(page.getByText("Add a page to read, a question or an upload")).toBeVisible();
  await page.getByLabel("Page 1 text").fill("Wear hi-vis.");
  await button(page, "Publish").click();
  await shown(page, "Version 1");
});
