import { plusMonths, dateIn } from "@tjd/core/time/calendar";
import { formatDate } from "@tjd/core/time/format";
import { addInduction, attempt, someQuestions } from "@tjd/server/inductions/testing";
import { makePdf, uploadPdf, uploadPhoto } from "@tjd/server/media/testing";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { fromRoot } from "../scripts/lib/paths.js";
import { expect, test } from "./support/fixtures";
import { allowTracking } from "./support/gps";
import { generatedPhoto, pickFiles } from "./support/loads";
import { button } from "./support/locators";
import { inspect, screenshot } from "./support/look";

const SAMPLE_PDFS = fromRoot("../shared/samples/pdf");

const shown = (page, text) => expect(page.getByRole("main").getByText(text).first()).toBeVisible();
const pdf = async (name = "medical.pdf") => ({
  name,
  mimeType: "application/pdf",
  buffer: await makePdf(name),
});
const thumbs = (page) => page.getByRole("button", { name: /^Open (photo|PDF)/ });

const filesOnDevice = (page) =>
  page.evaluate(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === "files")) return [];
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await resultOf(indexedDB.open("files"));
    return resultOf(database.transaction("files").objectStore("files").getAllKeys());
  });

async function openWaitingAttempt(office) {
  await office.goto("/office/induction-reviews");
  await office.getByRole("button", { name: "Dana Driver" }).click();
}

test("acceptance 9", async ({ open, firm }) => {
  const { id } = await addInduction(firm.compliance, {
    questions: someQuestions(20),
    uploadsRequired: 1,
    validMonths: 6,
  });
  const page = await open(firm.driver, "/home", await allowTracking(firm.driver));
  await shown(page, "To do: Depot safety");
  await button(page, "Open induction").click();
  await inspect(page, "induction-overview");
  await button(page, "Start induction").click();
  await button(page, "Next").click();
  await expect(page.getByRole("radiogroup")).toHaveCount(20);
  for (const [place, question] of (await page.getByRole("radiogroup").all()).entries()) {
    await question.getByRole("radio", { name: place < 17 ? "Yes" : "No" }).click();
  }
  await button(page, "Next").click();
  await button(page, "Submit induction").click();
  await shown(page, 'Add a photo or PDF for "Document 1"');
  await pickFiles(button(page, "Attach PDF: Document 1"), await pdf());
  await expect(thumbs(page)).toHaveCount(1);
  await button(page, "Submit induction").click();
  await shown(page, "Passed with 85%");
  expect(await firm.compliance.list("/induction-records")).toMatchObject([
    { score: 85, status: "pending" },
  ]);

  const office = await open(firm.compliance, "/office/induction-reviews");
  await inspect(office, "induction-reviews");
  await office.getByRole("button", { name: "Dana Driver" }).click();
  await button(office, "Approve").click();
  await shown(office, "Nothing to review");
  const [record] = await firm.compliance.list("/induction-records");
  const expiresAt = plusMonths(dateIn("Australia/Brisbane", Date.parse(record.completedAt)), 6);
  expect(record).toMatchObject({ inductionId: id, status: "approved", expiresAt });
  await page.goto("/inductions");
  await shown(page, `Valid until ${formatDate(expiresAt)}`);
  await inspect(page, "inductions");
});

test("an induction done with no signal survives a reload, and one rejected file is replaced", async ({
  open,
  firm,
}) => {
  const pageFileKeys = [[await uploadPhoto(firm.compliance), await uploadPdf(firm.compliance)]];
  const slots = [
    { name: "Licence", instructions: "Front and back, in good light." },
    { name: "Medical" },
  ];
  await addInduction(firm.compliance, { pageFileKeys, slots });
  const page = await open(firm.driver, "/home", {
    ...(await allowTracking(firm.driver)),
    offlineCopy: true,
  });
  await button(page, "Open induction").click();
  await expect.poll(() => filesOnDevice(page)).toEqual(expect.arrayContaining(pageFileKeys[0]));
  await page.context().setOffline(true);

  await button(page, "Start induction").click();
  await expect(button(page, "photo.jpg").locator("img")).toHaveJSProperty("naturalWidth", 64);
  await inspect(page, "induction-page");
  await button(page, "Next").click();
  await page.getByRole("radio", { name: "Yes" }).click();
  await inspect(page, "induction-questions");
  await button(page, "Next").click();
  await pickFiles(button(page, "Choose photo: Licence"), [
    await generatedPhoto(),
    await generatedPhoto(),
  ]);
  await expect(thumbs(page)).toHaveCount(2);
  await pickFiles(button(page, "Attach PDF: Medical"), {
    ...(await pdf("notes.pdf")),
    buffer: Buffer.from("Only text"),
  });
  await shown(page, "notes.pdf is not a PDF");
  await page.reload();
  await expect(thumbs(page)).toHaveCount(2);
  const medical = await pdf("Licence 50% #2 (Nguyễn).pdf");
  await pickFiles(button(page, "Attach PDF: Medical"), medical);
  await expect(thumbs(page)).toHaveCount(3);
  await inspect(page, "induction-uploads");
  await button(page, "Submit induction").click();
  await shown(page, "Sent for marking when online");
  await shown(page, "1 pending");
  await page.reload();
  await page.context().setOffline(false);
  await shown(page, "Passed with 100%");
  const [sent] = await firm.compliance.list("/induction-records");
  expect(sent.files[2].name).toBe(medical.name);
  expect((await firm.compliance.send("GET", `/media/${sent.files[2].key}`)).bytes).toEqual(
    medical.buffer,
  );

  const office = await open(firm.compliance, "/office");
  await openWaitingAttempt(office);
  await office
    .getByRole("radiogroup", { name: "Medical, file 1" })
    .getByRole("radio", { name: "Reject" })
    .click();
  await office.getByLabel("Why Medical, file 1 is rejected").fill("It ran out last year");
  await inspect(office, "induction-review");
  await button(office, "Send back").click();
  await shown(office, "Nothing to review");

  await page.reload();
  await shown(page, "Rejected: It ran out last year");
  await expect(page.getByRole("button", { name: /^Attach PDF/ })).toHaveCount(1);
  await pickFiles(button(page, "Attach PDF: New file for Medical"), await pdf());
  await expect(thumbs(page)).toHaveCount(4);
  await inspect(page, "induction-replace");
  await button(page, "Send new files").click();
  await shown(page, "The office will review it");
  await openWaitingAttempt(office);
  await shown(office, "Replaced");
  await button(office, "Approve").click();
  await shown(office, "Nothing to review");
  expect(await firm.driver.list("/induction-records")).toMatchObject([
    { status: "approved", completedAt: sent.completedAt },
  ]);
});

test("a failed attempt shows its score, and the next one keeps its uploads", async ({
  open,
  firm,
}) => {
  const induction = await addInduction(firm.compliance, { pages: [], uploadsRequired: 1 });
  const uploadKeys = [await uploadPdf(firm.driver)];
  await attempt(firm.driver, induction, { right: 0, uploadKeys });
  const page = await open(firm.driver, `/inductions/${induction.id}`);
  await shown(page, "You scored 0%");
  await button(page, "Try again").click();
  await page.getByRole("radio", { name: "Yes" }).click();
  await button(page, "Next").click();
  await button(page, "Submit induction").click();
  await shown(page, "Passed with 100%");
  expect(await firm.compliance.list("/induction-records?status=pending")).toMatchObject([
    { uploadKeys },
  ]);
});

test("compliance writes, previews and revises an induction, and records one done on paper", async ({
  open,
  firm,
}) => {
  const page = await open(firm.compliance, "/office/inductions");
  await button(page, "New induction").click();
  await page.getByLabel("Title").fill("Load restraint");
  await page.getByLabel("Page 1 text").fill("Check every strap before you leave.");
  await pickFiles(button(page, "Choose photo: Page 1 images and PDFs"), await generatedPhoto());
  await button(page, "Add question").click();
  await page
    .getByRole("textbox", { name: "Question 1", exact: true })
    .fill("When are straps checked?");
  await page.getByRole("textbox", { name: "Question 1 option 1" }).fill("Before leaving");
  await page.getByRole("textbox", { name: "Question 1 option 2" }).fill("On arrival");
  await page.getByLabel("Question 1 right answer").selectOption({ label: "Before leaving" });
  await button(page, "Add upload").click();
  await page.getByLabel("Upload 1 name").fill("Forklift ticket");
  await inspect(page, "induction-editor");
  await button(page, "Preview as a driver").click();
  await shown(page, "Check every strap before you leave.");
  await button(page, "Back").click();
  await button(page, "Publish").click();
  await button(page, "Load restraint").click();
  await page.getByLabel("Valid for").fill("2 years");
  await button(page, "Publish").click();
  await button(page, "Publish, and let approvals stand").click();
  await shown(page, "Version 2");
  await inspect(page, "induction-templates");
  expect(await firm.compliance.list("/inductions")).toMatchObject([
    {
      validMonths: 24,
      uploadsRequired: 1,
      questions: [{ answer: 0 }],
      pageFiles: [[{ type: "image/jpeg" }]],
    },
  ]);

  await page.goto("/office/induction-status");
  await button(page, "Dana Driver, Load restraint: Not done").click();
  await button(page, "Record one done on paper").click();
  await page
    .getByRole("textbox", { name: "Completed on" })
    .fill(dateIn("Australia/Brisbane", Date.now()));
  await pickFiles(button(page, "Attach PDF: Scan of the paper"), await pdf());
  await expect(thumbs(page)).toHaveCount(1);
  await button(page, "Record induction").click();
  await expect(button(page, "Dana Driver, Load restraint: Current")).toBeVisible();
  await inspect(page, "induction-grid");
});

test("every sample PDF uploads unchanged and opens for the reviewer", async ({
  open,
  firm,
  faults,
}) => {
  // The browser's own viewer logs this as it asks for the locked file's password.
  faults.allow(/Blocked autofocusing/);
  test.skip(!existsSync(SAMPLE_PDFS), "../shared/samples/pdf is not beside this checkout");
  const paths = readdirSync(SAMPLE_PDFS).map((name) => `${SAMPLE_PDFS}/${name}`);
  const { id } = await addInduction(firm.compliance, {
    pages: [],
    questions: [],
    uploadsRequired: 1,
  });
  const page = await open(firm.driver, `/inductions/${id}`);
  await button(page, "Start induction").click();
  await pickFiles(button(page, "Attach PDF: Document 1"), paths);
  await expect(thumbs(page)).toHaveCount(paths.length);
  await button(page, "Submit induction").click();
  await shown(page, "Passed with 100%");

  const [{ files, id: recordId }] = await firm.compliance.list("/induction-records");
  const office = await open(firm.compliance, `/office/induction-reviews/${recordId}`);
  await expect(office.getByText("Password-protected", { exact: true })).toHaveCount(1);
  for (const [place, { key, name, passwordProtected }] of files.entries()) {
    expect(
      (await firm.compliance.send("GET", `/media/${key}`)).bytes.equals(
        readFileSync(`${SAMPLE_PDFS}/${name}`),
      ),
    ).toBe(true);
    await thumbs(office).nth(place).click();
    await expect(office.getByTitle(name)).toHaveAttribute("src", /^blob:/);
    const viewer = () =>
      office.frames().find((frame) => frame.url().startsWith("chrome-extension:"));
    await expect.poll(viewer).toBeDefined();
    await expect(
      viewer().locator(passwordProtected ? "viewer-password-dialog" : "#pagelength"),
    ).toContainText(passwordProtected ? "Password" : "1");
    await screenshot(office, `induction-pdf-${place}`);
    await button(office, "Close").click();
  }
});
