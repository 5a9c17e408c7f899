export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is kept. A small one is never enlarged. */
export function fitPhoto({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

const JPEG_START = [0xff, 0xd8];
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const JPEG_END = [0xff, 0xd9];
const JPEG_MARKER = 0xff;
const JPEG_SCAN = 0xda;

const holdsAt = (bytes: Uint8Array, at: number, run: number[]): boolean =>
  run.every((byte, offset) => bytes[at + offset] === byte);

function holdsAfter(bytes: Uint8Array, from: number, run: number[]): boolean {
  const first = run[0] ?? 0;
  for (let at = bytes.indexOf(first, from); at !== -1; at = bytes.indexOf(first, at + 1)) {
    if (holdsAt(bytes, at, run)) return true;
  }
  return false;
}

/** Skips the segments before the picture, as one of them may hold a whole preview JPEG. */
function jpegScanStart(bytes: Uint8Array): number {
  let at = JPEG_START.length;
  while (bytes[at] === JPEG_MARKER && bytes[at + 1] !== JPEG_SCAN) {
    const isPadding = bytes[at + 1] === JPEG_MARKER;
    at += isPadding ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  return at;
}

/**
 * Devices draw as much of a cut JPEG or PNG as there is and report no error, so re-encoding one
 * would turn it into a valid photo with part of the load missing.
 */
export function isCutImage(bytes: Uint8Array): boolean {
  if (holdsAt(bytes, 0, JPEG_START)) return !holdsAfter(bytes, jpegScanStart(bytes), JPEG_END);
  return holdsAt(bytes, 0, PNG_START) && !holdsAfter(bytes, 0, PNG_END);
}
