import type { Page } from "@playwright/test";
import type { Proof } from "@tjd/core/contracts/deliveries";
import type { LoadHistory } from "@tjd/core/contracts/loads";
import { LIMITS } from "@tjd/core/limits";
import { arriveAtDrop } from "@tjd/server/jobs/testing";
import { firmAtPickup, loadJob } from "@tjd/server/loads/testing";
import { makePdf, makePhoto } from "@tjd/server/media/testing";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { fromRoot } from "../scripts/lib/paths.js";
import { expect, test } from "./support/fixtures";
import { answerLoadCheck, photographLoad, pickFiles, submitLoadCheck } from "./support/loads";
import { inspect } from "./support/look";

const PHOTOS = fromRoot("../shared/samples/photos");
const PDFS = fromRoot("../shared/samples/pdf");
const LANDSCAPES = [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => `Landscape_${orientation}.jpg`);

const library = (page: Page) =>
  page.getByRole("button", { name: "Choose photo: Photos of the load" });
const thumbs = (page: Page) => page.getByRole("button", { name: /^Open photo/ });

/** The mean difference of two pictures' pixels, from 0 to 255. */
async function difference(one: Buffer, other: Buffer): Promise<number> {
  const [a, b] = await Promise.all(
    [one, other].map((image) => sharp(image).resize(48, 32, { fit: "fill" }).raw().toBuffer()),
  );
  return a!.reduce((sum, value, index) => sum + Math.abs(value - b![index]!), 0) / a!.length;
}

test("real photos arrive upright, fitted, never enlarged and with no metadata", async ({
  open,
  server,
}) => {
  test.skip(!existsSync(PHOTOS), "../shared is absent");
  test.slow();
  const { driver, admin, job } = await firmAtPickup(server);
  const page = await open(driver, `/jobs/${job.id}/load`);

  const heic = readFileSync(join(PHOTOS, "phone-portrait.heic"));
  for (const [name, mimeType] of [
    ["phone-portrait.heic", "image/heic"],
    ["load.jpg", "image/jpeg"],
    ["untyped", "application/octet-stream"],
  ] as const) {
    await pickFiles(library(page), { name, mimeType, buffer: heic });
    const called = name === "untyped" ? "That file" : name;
    await expect(
      page.getByText(
        `${called} cannot be read here. If it is a HEIC photo, save it as JPEG or PNG`,
      ),
    ).toBeVisible();
  }

  const names = [...LANDSCAPES, "phone-large-gps.jpg", "rose-alpha.png", "rose-lossy.webp"];
  await pickFiles(
    library(page),
    names.map((name) => join(PHOTOS, name)),
  );
  await expect(thumbs(page)).toHaveCount(names.length, { timeout: 45_000 });
  await answerLoadCheck(page, "4200");
  await submitLoadCheck(page);

  const history = () => admin.get<LoadHistory>(`/jobs/${job.id}/load-history`);
  await expect.poll(async () => (await history()).checks.length).toBe(1);
  const { checks, photos } = await history();
  expect(photos.map(({ source }) => source)).toEqual(names.map(() => "library"));

  const upright = readFileSync(join(PHOTOS, "Landscape_1.jpg"));
  for (const [index, name] of names.entries()) {
    const { bytes } = await admin.send("GET", `/media/${checks[0]!.photoKeys[index]}`);
    const { format, width, height, exif, xmp } = await sharp(bytes).metadata();
    const size = name.startsWith("rose")
      ? [400, 301]
      : name.startsWith("phone")
        ? [1600, 686]
        : [1600, 1067];
    expect([format, width, height, exif, xmp], name).toEqual([
      "jpeg",
      ...size,
      undefined,
      undefined,
    ]);
    // Each Landscape is one scene with its own number on it; turned or mirrored, it differs by over 30.
    if (LANDSCAPES.includes(name)) expect(await difference(bytes, upright), name).toBeLessThan(5);
  }
});

test("a bad file is explained, and the form keeps everything else, even over a reload", async ({
  open,
  server,
}) => {
  const { driver, job } = await firmAtPickup(server);
  const page = await open(driver, `/jobs/${job.id}/load`);
  await photographLoad(page);
  await answerLoadCheck(page, "4,150");

  const whole = await makePhoto(900, 700);
  await pickFiles(library(page), [
    { name: "cut.jpg", mimeType: "image/jpeg", buffer: whole.subarray(0, whole.length / 2) },
    { name: "docket.jpg", mimeType: "image/jpeg", buffer: await makePdf() },
    { name: "whole.jpg", mimeType: "image/jpeg", buffer: whole },
  ]);
  await expect(page.getByText("cut.jpg is cut short")).toContainText(
    "docket.jpg cannot be read here",
  );
  await expect(thumbs(page)).toHaveCount(2);

  await thumbs(page).first().click();
  await page.getByRole("button", { name: "Remove" }).click();
  await expect(thumbs(page)).toHaveCount(1);
  await page.reload();
  await expect(thumbs(page).locator("img")).toHaveCount(1);
  await expect(page.getByLabel("Actual weight")).toHaveValue("4,150");
  await expect(page.getByRole("radio", { name: "Pass", checked: true })).toHaveCount(6);
});

test("PDFs are checked when picked, labelled when locked, read in place and sent unchanged", async ({
  open,
  server,
}) => {
  test.skip(!existsSync(PDFS), "../shared is absent");
  const { driver, dispatcher, job } = await firmAtPickup(server);
  await loadJob(driver, dispatcher, job);
  await arriveAtDrop(driver, job);
  const page = await open(dispatcher, `/office/jobs/${job.id}/paper-proof`);

  const pdf = (name: string, buffer: Buffer) => ({ name, mimeType: "application/pdf", buffer });
  const oddName = "Licence 50% #2 (Nguyễn).pdf";
  const plain = readFileSync(join(PDFS, "plain.pdf"));
  await pickFiles(page.getByRole("button", { name: /^Attach PDF/ }), [
    pdf(oddName, plain),
    pdf("locked.pdf", readFileSync(join(PDFS, "password-protected.pdf"))),
    pdf("notes.pdf", Buffer.from("Only text")),
    pdf("half.pdf", plain.subarray(0, 5_000)),
    pdf("scan.pdf", Buffer.alloc(LIMITS.fileBytes + 1)),
  ]);
  for (const problem of [
    "notes.pdf is not a PDF",
    "half.pdf is cut short",
    "scan.pdf is over 10 MB: photograph the pages instead",
  ]) {
    await expect(page.getByText(problem)).toBeVisible();
  }
  await expect(
    page.getByRole("button", { name: /^Open PDF 2 of 2.*Password-protected/ }),
  ).toBeVisible();
  await inspect(page, "pdf-field");

  await page.getByRole("button", { name: /^Open PDF 1 of 2/ }).click();
  await expect(page.getByTitle(oddName)).toHaveAttribute("src", /^blob:/);
  await inspect(page, "pdf-viewer");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByLabel("Receiver").fill("Rita Receiver");
  await page.getByRole("button", { name: "Complete delivery" }).click();
  const proofs = () => dispatcher.list<Proof>(`/proofs-of-delivery?jobId=${job.id}`);
  await expect.poll(proofs).toHaveLength(1);
  const [key] = (await proofs())[0]!.photoKeys;
  expect((await dispatcher.send("GET", `/media/${key}`)).bytes.equals(plain)).toBe(true);
  expect(await dispatcher.list(`/media?keys=${key}`)).toMatchObject([{ name: oddName }]);
});
