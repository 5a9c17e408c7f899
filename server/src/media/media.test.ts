import { LIMITS } from "@tjd/core/limits";
import { createHash, randomUUID } from "node:crypto";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { request as httpRequest } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { afterAll, describe, expect, test, vi } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { httpTransport } from "../testing/transport";
import { fileForm, makePdf, makePhoto, uploadFile, uploadPhoto } from "./testing";

const server = await serverForFile();
const origin = await server.listen();
const spoolFolder = mkdtempSync(join(tmpdir(), "tjd-spool-"));
vi.stubEnv("TMPDIR", spoolFolder);
afterAll(() => {
  vi.unstubAllEnvs();
  rmSync(spoolFolder, { recursive: true });
});
const { admin, driver } = await staffedFirm(server);
const photo = await makePhoto(1600, 1200);
const pdf = await makePdf();

const upload = (bytes, options = {}, person = driver) =>
  person.send("POST", "/media", fileForm(bytes, options), options.headers);
const factsOf = async (key) => (await driver.list(`/media?keys=${key}`))[0];
const withKey = (key) => ({ headers: { "idempotency-key": key } });
const pdfOfSize = (size) =>
  Buffer.concat([pdf, Buffer.alloc(size - pdf.length - 5, " "), Buffer.from("%%EOF")]);

async function pngClaiming(side) {
  const png = await makePhoto(8, 8, "png");
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test("a photo comes back byte for byte, with its hash and what the device said of it", async () => {
  const facts = {
    name: "Licence 50% #2 (Nguyễn).jpg",
    takenAt: "2027-03-10T01:02:03.000Z",
    position: { lat: -27.47, lng: 153.02, accuracyM: 8 },
    source: "camera",
  };
  const key = await uploadFile(driver, photo, { facts });

  const file = await driver.send("GET", `/media/${key}`);
  expect(file.bytes.equals(photo)).toBe(true);
  expect(file.headers["content-type"]).toBe("image/jpeg");
  expect(await factsOf(key)).toMatchObject({
    ...facts.position,
    name: facts.name,
    takenAt: facts.takenAt,
    source: "camera",
    bytes: photo.length,
    sha256: createHash("sha256").update(photo).digest("hex"),
    missing: false,
  });

  const thumbnail = await driver.send("GET", `/media/${key}/thumbnail`);
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({
    format: "jpeg",
    width: 256,
    height: 256,
  });
  const again = await driver.send("GET", `/media/${key}`, undefined, {
    "if-none-match": file.headers.etag,
  });
  expect(again.status).toBe(304);
});

test("the type comes from the bytes, not from the name", async () => {
  expect((await factsOf(await uploadFile(driver, pdf, { name: "photo.jpg" }))).type).toBe(
    "application/pdf",
  );
  expect(
    (await factsOf(await uploadFile(driver, await makePhoto(9, 9, "png"), { name: "a.pdf" }))).type,
  ).toBe("image/png");
});

test.each([
  ["text", Buffer.from("Not a photo, though it mentions %PDF"), 415, "file_type_unsupported"],
  ["an empty file", Buffer.alloc(0), 415, "file_type_unsupported"],
  [
    "an SVG",
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    "file_type_unsupported",
  ],
  ["a GIF", await sharp(photo).resize(9).gif().toBuffer(), 415, "file_type_unsupported"],
  ["half a JPEG", photo.subarray(0, photo.length / 2), 415, "image_unreadable"],
  ["a JPEG short of its last bytes", photo.subarray(0, -3), 415, "image_unreadable"],
  [
    "noise after a JPEG's first bytes",
    Buffer.concat([photo.subarray(0, 4), Buffer.alloc(900, 7), photo.subarray(-2)]),
    415,
    "image_unreadable",
  ],
  ["half a PNG", (await makePhoto(400, 300, "png")).subarray(0, 2_000), 415, "image_unreadable"],
  ["half a PDF", pdf.subarray(0, pdf.length / 2), 415, "pdf_cut_short"],
  ["a PNG that claims 60,000 pixels a side", await pngClaiming(60_000), 413, "image_too_large"],
  ["a file one byte over 10 MB", pdfOfSize(LIMITS.fileBytes + 1), 413, "file_too_large"],
])("%s is refused", async (_, bytes, status, code) => {
  expect(await upload(bytes)).toMatchObject({ status, body: { code } });
});

test("over a real connection, 10 MB is taken and 30 MB is refused", async () => {
  const remote = new Person({ now: server.now, transport: httpTransport(origin) }, driver.session);
  expect((await upload(pdfOfSize(LIMITS.fileBytes), {}, remote)).status).toBe(200);
  expect((await upload(pdfOfSize(3 * LIMITS.fileBytes), {}, remote)).body.code).toBe(
    "file_too_large",
  );
});

test("an upload that is cut off stores nothing, and the same key can then be sent whole", async () => {
  const key = randomUUID();
  const whole = new Request(origin, { method: "POST", body: fileForm(photo) });
  const body = Buffer.from(await whole.arrayBuffer());
  const headers = {
    "content-type": whole.headers.get("content-type"),
    authorization: `Bearer ${driver.session.accessToken}`,
    "idempotency-key": key,
  };
  const spooled = () => readdirSync(spoolFolder).length;

  const request = httpRequest(`${origin}/api/media`, {
    method: "POST",
    headers: { ...headers, "content-length": body.length },
  });
  request.on("error", () => {}).write(body.subarray(0, body.length / 2));
  await expect.poll(spooled).toBe(1);
  request.destroy();
  await expect.poll(spooled).toBe(0);

  const ended = await fetch(`${origin}/api/media`, {
    method: "POST",
    headers,
    body: body.subarray(0, body.length / 2),
  });
  expect(ended.status).toBe(400);
  expect(await factsOf(key)).toBeUndefined();
  expect(await uploadFile(driver, photo, withKey(key))).toBe(key);
  expect(spooled()).toBe(0);
});

test("a request with no file, or with unreadable facts, says what is wrong", async () => {
  const misnamed = new FormData();
  misnamed.append("picture", new Blob([photo]));
  for (const body of [{}, misnamed])
    expect((await driver.send("POST", "/media", body)).body.code).toBe("file_required");
  expect((await upload(photo, { facts: { takenAt: "Tuesday" } })).body).toMatchObject({
    code: "invalid_input",
    field: "facts",
  });
});

test("a repeated upload gives the same key, and a key never gets other bytes", async () => {
  const key = randomUUID();
  const twins = await Promise.all([upload(photo, withKey(key)), upload(photo, withKey(key))]);
  expect(twins.map(({ body }) => body.key)).toEqual([key, key]);
  expect((await upload(pdf, withKey(key))).body.code).toBe("key_reused");
  expect((await upload(photo, withKey(key), admin)).body.code).toBe("key_reused");
  expect((await driver.send("GET", `/media/${key}`)).bytes.equals(photo)).toBe(true);

  const named = await uploadFile(driver, photo, withKey("upload-1"));
  expect(await uploadFile(driver, photo, withKey("upload-1"))).toBe(named);
  expect(await uploadFile(admin, photo, withKey("upload-1"))).not.toBe(named);
});

test("until it is attached, a file is its uploader's alone", async () => {
  const key = await uploadPhoto(driver);
  for (const path of [`/media/${key}`, `/media/${key}/thumbnail`]) {
    expect((await admin.send("GET", path)).status).toBe(404);
    expect((await server.anonymous.send("GET", path)).status).toBe(401);
  }
  expect(await admin.list(`/media?keys=${key}`)).toEqual([]);
});

test("a missing file's place is filled once, and only by its own device", async () => {
  const key = randomUUID();
  expect(await driver.post("/missing-media", { key, reason: "Too large" })).toEqual({
    key,
    missing: true,
  });
  expect((await driver.send("GET", `/media/${key}`)).body.reason).toBe("File missing");
  expect(await factsOf(key)).toMatchObject({ missing: true, sha256: null });

  expect((await upload(photo, withKey(key), admin)).body.code).toBe("key_reused");
  await uploadFile(driver, photo, withKey(key));
  expect(await driver.post("/missing-media", { key })).toEqual({ key, missing: false });
  expect((await upload(pdf, withKey(key))).body.code).toBe("key_reused");
  expect((await factsOf(key)).missing).toBe(false);
});

const samples = new URL("../../../../shared/samples/", import.meta.url);
const sample = (path) => readFileSync(new URL(path, samples));

describe.skipIf(!existsSync(samples))("real files (skipped when ../shared is absent)", () => {
  test("every PDF is kept byte for byte, and only the locked one is labelled", async () => {
    const names = readdirSync(new URL("pdf/", samples));
    expect(names).toHaveLength(5);
    for (const name of names) {
      const key = await uploadFile(driver, sample(`pdf/${name}`), { name });
      expect(
        (await driver.send("GET", `/media/${key}`)).bytes.equals(sample(`pdf/${name}`)),
        name,
      ).toBe(true);
      expect((await factsOf(key)).passwordProtected, name).toBe(name === "password-protected.pdf");
    }
  });

  test("a phone's own JPEG is taken, and a HEIC named as a JPEG gets 415", async () => {
    expect((await upload(sample("photos/phone-large-gps.jpg"))).status).toBe(200);
    expect((await upload(sample("photos/phone-portrait.heic"), { name: "load.jpg" })).status).toBe(
      415,
    );
  });
});
