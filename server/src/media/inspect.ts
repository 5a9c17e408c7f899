import { FileType } from "@tjd/core/contracts/media";
import { checkPdf, isPasswordProtected } from "@tjd/core/media/pdf";
import { isCutImage } from "@tjd/core/media/photo";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { fileTypeFromBuffer } from "file-type";
import pLimit from "p-limit";
import sharp from "sharp";

/** Ten times what the app sends. Decoding a progressive JPEG takes 6 bytes a pixel. */
const MOST_MEGAPIXELS = 25;
const USUAL_MEGAPIXELS = 4;
const THUMBNAIL_SIDE_PX = 256;
const THUMBNAIL_QUALITY = 60;

// Each image is decoded once, so a cache would only hold memory.
sharp.cache(false);

// These bound memory and leave one of Node's four worker threads to other calls. A driver's
// photo never waits behind somebody's scan.
const usualImages = pLimit(2);
const largeImages = pLimit(1);

interface Inspected {
  type: FileType;
  passwordProtected: boolean;
  thumbnail: Buffer | null;
}

/** This decodes the whole image, which proves that it can be read. */
function makeThumbnail(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true })
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}

async function inspectImage(bytes: Buffer, type: FileType): Promise<Inspected | Refusal> {
  try {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    const megapixels = (width * height) / 1e6;
    if (megapixels > MOST_MEGAPIXELS) return refuse("image_too_large", MOST_MEGAPIXELS);
    if (isCutImage(bytes)) return refuse("image_unreadable");
    const lane = megapixels > USUAL_MEGAPIXELS ? largeImages : usualImages;
    const thumbnail = await lane(() => makeThumbnail(bytes));
    return { type, passwordProtected: false, thumbnail };
  } catch {
    return refuse("image_unreadable");
  }
}

/** The type comes from the bytes alone: names and declared types are often wrong. */
export async function inspectFile(bytes: Buffer): Promise<Inspected | Refusal> {
  const sniffed = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const { data: type } = FileType.safeParse(sniffed?.mime);
  if (type === "image/jpeg" || type === "image/png") return inspectImage(bytes, type);

  const pdf = checkPdf(bytes);
  if (pdf !== "whole") return refuse(pdf === "cut" ? "pdf_cut_short" : "file_type_unsupported");
  return {
    type: "application/pdf",
    passwordProtected: isPasswordProtected(bytes),
    thumbnail: null,
  };
}
