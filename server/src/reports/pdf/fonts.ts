import type { Font, GlyphRun } from "fontkit";
import { LRUCache } from "lru-cache";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

const FILES = {
  regular: "dejavu-fonts-ttf/ttf/DejaVuSans.ttf",
  bold: "dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf",
  gurmukhi: "@fontsource/noto-sans-gurmukhi/files/noto-sans-gurmukhi-gurmukhi-400-normal.woff",
  devanagari:
    "@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff",
  tamil: "@fontsource/noto-sans-tamil/files/noto-sans-tamil-tamil-400-normal.woff",
  thai: "@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff",
  korean: "@openfonts/noto-sans-kr_korean/files/noto-sans-kr-korean-400.woff",
  chinese:
    "@openfonts/noto-sans-sc_chinese-simplified/files/noto-sans-sc-chinese-simplified-400.woff",
};

type Face = keyof typeof FILES;
export type Fonts = Record<Face, Font>;

/** Text that one font draws in one direction. */
export interface Run {
  face: Face;
  text: string;
  rightToLeft?: boolean;
}

const PLACEHOLDER = "\uFFFD";
const MOST_LETTERS_KEPT = 20_000;
const FALLBACKS = (Object.keys(FILES) as Face[]).filter((face) => face !== "bold");
const PLAIN = /^[ -~]*$/;
/** A letter with its marks and joiners, which one font must draw together. */
export const CLUSTER = /.[\p{M}\u200C\u200D]*/gsu;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Shaping is most of a PDF's time, and pdfkit remembers a word for only one document. */
function rememberingWords(font: Font): Font {
  const layOut = font.layout.bind(font);
  const words = new LRUCache<string, GlyphRun>({
    maxSize: MOST_LETTERS_KEPT,
    sizeCalculation: (_run, word) => word.length + 1,
    memoMethod: (word) => layOut(word),
  });
  font.layout = (text: string, features?: unknown) => {
    if (Array.isArray(features)) return layOut(text, features);
    const run = words.memo(text);
    // pdfkit scales the positions in place.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.assign(Object.create(Object.getPrototypeOf(run)), run, { positions });
  };
  return font;
}

async function openFonts(): Promise<Fonts> {
  const fontkit = await import("fontkit");
  const { resolve } = createRequire(import.meta.url);
  const opening = Object.entries(FILES).map(async ([face, file]) => [
    face,
    rememberingWords(fontkit.create(await readFile(resolve(file))) as Font),
  ]);
  return Object.fromEntries(await Promise.all(opening)) as Fonts;
}

let opened: Promise<Fonts> | undefined;

/** Read for the first PDF, so that the server starts without them. */
export function loadFonts(): Promise<Fonts> {
  return (opened ??= openFonts());
}

function runFor(fonts: Fonts, cluster: string, first: Face): Run {
  const drawn = [...cluster.replace(/\p{Default_Ignorable_Code_Point}/gu, "")];
  const face = [first, ...FALLBACKS].find((one) =>
    drawn.every((character) => fonts[one].hasGlyphForCodePoint(character.codePointAt(0)!)),
  );
  if (!face) return { face: first, text: PLACEHOLDER, rightToLeft: false };
  return { face, text: cluster, rightToLeft: RIGHT_TO_LEFT.test(cluster) };
}

/** Splits a line by the font that covers each part. What none covers becomes a placeholder. */
export function runsOf(fonts: Fonts, line: string, first: Face): Run[] {
  if (PLAIN.test(line)) return [{ face: first, text: line }];
  const runs: Run[] = [];
  const clusters = line.match(CLUSTER) ?? [];
  for (const [place, cluster] of clusters.entries()) {
    const last = runs.at(-1);
    const next = runFor(fonts, cluster, first);
    // The words of a right-to-left name are ordered only when they are drawn as one run.
    if (cluster === " " && last?.rightToLeft && RIGHT_TO_LEFT.test(clusters[place + 1] ?? ""))
      next.rightToLeft = true;
    if (last?.face === next.face && last.rightToLeft === next.rightToLeft) last.text += next.text;
    else runs.push(next);
  }
  return runs;
}
