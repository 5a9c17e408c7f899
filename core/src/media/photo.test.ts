import { expect, test } from "vitest";
import { fitPhoto, isCutImage } from "./photo";

test.each([
  [1800, 1200, 1600, 1067],
  [3024, 4032, 1200, 1600],
  [1600, 900, 1600, 900],
  [400, 301, 400, 301],
  [20_000, 2, 1600, 1],
])("a photo of %i x %i is kept at %i x %i", (width, height, keptWidth, keptHeight) => {
  expect(fitPhoto({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
});

const preview = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
const scan = [0xff, 0xda, 0, 2, 1, 2, 0xff, 0, 3];
const pngStart = [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10];

test.each([
  ["a whole JPEG", [0xff, 0xd8, ...preview, ...scan, 0xff, 0xd9], false],
  ["a motion photo, with video after its end", [0xff, 0xd8, ...scan, 0xff, 0xd9, 7, 7, 7], false],
  ["a JPEG whose only end marker is its preview's", [0xff, 0xd8, ...preview, ...scan], true],
  ["a JPEG cut inside its header", [0xff, 0xd8, 0xff, 0xe1, 9], true],
  ["a whole PNG", [...pngStart, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82], false],
  ["a PNG with no end", [...pngStart, 1, 2, 3], true],
  ["another format, which is left to the decoder", [0x52, 0x49, 0x46, 0x46], false],
])("%s", (_, bytes, isCut) => {
  expect(isCutImage(Uint8Array.from(bytes))).toBe(isCut);
});
