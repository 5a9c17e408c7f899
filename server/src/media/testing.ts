import type { UploadedFile } from "@tjd/core/contracts/media";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import type { Person } from "../testing/person";
import type { Headers } from "../testing/transport";

const PATCHES_ACROSS = 4;

interface UploadOptions {
  name?: string;
  /** What a device says of the file: `takenAt`, `position`, `source`. */
  facts?: object;
  headers?: Headers;
}

/** A blur of random colours, so that no two have the same bytes. */
export function makePhoto(
  width = 64,
  height = 48,
  format: "jpeg" | "png" = "jpeg",
): Promise<Buffer> {
  const raw = { width: PATCHES_ACROSS, height: PATCHES_ACROSS, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .resize(width, height)
    .toFormat(format)
    .toBuffer();
}

export function makePdf(text = "Test document"): Promise<Buffer> {
  const document = new PDFDocument().fontSize(24).text(text);
  document.end();
  return buffer(document);
}

/** The body of a `POST /media`. */
export function fileForm(
  bytes: Uint8Array,
  { name = "photo.jpg", facts }: UploadOptions = {},
): FormData {
  const form = new FormData();
  if (facts) form.append("facts", JSON.stringify(facts));
  form.append("file", new Blob([new Uint8Array(bytes)]), name);
  return form;
}

/** Gives the file's key. */
export async function uploadFile(
  person: Person,
  bytes: Uint8Array,
  options: UploadOptions = {},
): Promise<string> {
  const { key } = await person.post<UploadedFile>(
    "/media",
    fileForm(bytes, options),
    options.headers,
  );
  return key;
}

export async function uploadPhoto(person: Person, options?: UploadOptions): Promise<string> {
  return uploadFile(person, await makePhoto(), options);
}

export async function uploadSignature(person: Person): Promise<string> {
  return uploadFile(person, await makePhoto(120, 40, "png"), { name: "signature.png" });
}

export async function uploadPdf(person: Person, text?: string): Promise<string> {
  return uploadFile(person, await makePdf(text), { name: "document.pdf" });
}
