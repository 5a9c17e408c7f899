import fc from "fast-check";
import { buffer } from "node:stream/consumers";
import { expect, test } from "vitest";
import { pdfPages, pdfText } from "../testing";
import { renderPdf } from "./render";

const between = (min, max) => fc.integer({ min, max }).map((code) => String.fromCodePoint(code));

// Marks with no letter, stray joiners and mixed directions are where text shaping breaks.
const SCRIPTS = [
  [0xa00, 0xa7f],
  [0x900, 0x97f],
  [0x590, 0x6ff],
  [0, 0x36f],
  [0xe00, 0xeff],
  [0x3000, 0x30ff],
  [0x1f300, 0x1f64f],
];
const JOINERS = fc.constantFrom("\u200C", "\u200D", "\uFE0F", "\u202E", "\u0301", " ", "\n");
const TEXT = fc.oneof(
  fc.string({ unit: "binary", maxLength: 30 }),
  ...SCRIPTS.map(([min, max]) =>
    fc.string({
      unit: fc.oneof({ arbitrary: between(min, max), weight: 5 }, JOINERS),
      maxLength: 20,
    }),
  ),
);

test("no text, however malformed, fails a PDF", async () => {
  const rows = fc.sample(fc.tuple(TEXT, TEXT), { seed: 11, numRuns: 300 });
  const blocks = [{ columns: ["One", "Two"], rows }, { text: "The end" }];
  const pdf = await buffer(
    renderPdf(
      { title: "Names", zone: "Australia/Sydney", blocks },
      { organisation: "Firm", byline: "Today" },
    ),
  );
  expect(pdfText(pdf)).toContain("The end");
}, 60_000);

function longDocument(rowCount, stop) {
  const progress = { rowsRead: 0 };
  function* batches() {
    for (progress.rowsRead = 0; progress.rowsRead < rowCount; progress.rowsRead++)
      yield [[`Row ${progress.rowsRead}`]];
  }
  const content = {
    title: "Long",
    zone: "Australia/Sydney",
    blocks: [{ columns: ["One"], batches }],
  };
  return { progress, bytes: renderPdf(content, { organisation: "Firm", byline: "Today" }, stop) };
}

test("a page is given out once it is drawn, and drawing ends when nobody waits for it", async () => {
  const hangUp = new AbortController();
  const { progress, bytes } = longDocument(1_000, hangUp.signal);
  async function hangUpAfterOnePage() {
    for await (const chunk of bytes) if (chunk.includes("endstream")) hangUp.abort();
  }
  await expect(hangUpAfterOnePage()).rejects.toThrow("aborted");
  expect(progress.rowsRead).toBeLessThan(60);
});

test("every page's foot gives the count of pages", async () => {
  const pages = pdfPages(await buffer(longDocument(100).bytes));
  expect(pages).toEqual([1, 2, 3].map((page) => expect.stringMatching(`Row.*Page ${page} of 3`)));
});
