import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { copyFile, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import subsetFont from "subset-font";
import { fromRoot } from "../lib/paths.js";
import { ICON_FONT } from "./icons.js";

const CACHE = fromRoot("node_modules/.cache/web-fonts");
const SUBSETTING = { targetFormat: "woff2", keepFeatures: ["kern", "mark", "ccmp", "tnum"] };
const INTER_WEIGHTS = ["400Regular", "500Medium", "600SemiBold", "700Bold"];

/** A browser fetches a part only when the page shows one of its characters. */
const INTER_PARTS = {
  latin: ["20-7E", "A0-FF", "2010-2026", "20AC", "2190-2193", "2212", "2264-2265"],
  // Names with macrons, and in Vietnamese, Polish, Greek and Cyrillic.
  extended: ["100-24F", "300-323", "370-45F", "1E00-1EFF"],
};

function charactersIn(range) {
  const [first, last = first] = range.split("-").map((hex) => parseInt(hex, 16));
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));
}

function faces(usedIcons) {
  const inter = INTER_WEIGHTS.flatMap((weight) =>
    Object.entries(INTER_PARTS).map(([part, ranges]) => ({
      family: `Inter_${weight}`,
      part,
      source: fromRoot("node_modules/@expo-google-fonts/inter", weight, `Inter_${weight}.ttf`),
      characters: ranges.map(charactersIn).join(""),
      rules: `font-display:swap;unicode-range:${ranges.map((range) => `U+${range}`).join()}`,
    })),
  );
  const icons = {
    family: "material",
    part: "icons",
    source: ICON_FONT,
    characters: String.fromCodePoint(...Object.values(usedIcons)),
    rules: "font-display:block",
  };
  return [...inter, icons];
}

async function writeFace(folder, { family, part, source, characters, rules }) {
  const font = readFileSync(source);
  const hash = createHash("md5")
    .update(font)
    .update(JSON.stringify([characters, SUBSETTING]))
    .digest("hex");
  const name = `${family}-${part}.${hash}.woff2`;
  const cached = join(CACHE, name);
  if (!existsSync(cached)) {
    await writeFile(cached, await subsetFont(font, characters, SUBSETTING));
  }
  await copyFile(cached, join(folder, name));
  return `@font-face{font-family:"${family}";src:url(/assets/fonts/${name});${rules}}`;
}

/** Writes the cut-down fonts into the build, and returns the markup that declares them. */
export async function writeFonts(buildFolder, usedIcons) {
  const folder = join(buildFolder, "assets/fonts");
  await mkdir(CACHE, { recursive: true });
  await mkdir(folder, { recursive: true });
  const rules = await Promise.all(faces(usedIcons).map((face) => writeFace(folder, face)));
  // expo-font counts a family in this element as loaded, and so never asks for the full file.
  return `<style id="expo-generated-fonts">${rules.join("")}</style>`;
}
