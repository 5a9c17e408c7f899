import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Block, PdfContent } from "./content";
import { loadFonts } from "./fonts";
import { FOOT_HEIGHT, INK, lineHeight, MARGIN, Paper, type Drawing, type Style } from "./paper";
import { drawPictures } from "./pictures";
import { drawFacts, drawTable } from "./table";

const PAPERS = {
  portrait: { size: "A4", layout: "portrait" },
  landscape: { size: "A4", layout: "landscape" },
  wide: { size: "A3", layout: "landscape" },
  widest: { size: "A2", layout: "landscape" },
} as const;

const BODY: Style = { size: 8.5 };
const SMALL: Style = { size: 7, color: INK.muted };
const BLOCK_GAP = 8;
/** Enough that a heading is never the last thing on a page. */
const ROOM_FOR_HEADING = 110;

interface Letterhead {
  organisation: string;
  /** Who made the file and when. */
  byline: string;
}

function drawHeading(paper: Paper, text: string, size: number): void {
  paper.makeRoom(ROOM_FOR_HEADING);
  paper.y += size / 2;
  paper.paragraph(text, { size, bold: true });
}

async function* drawBlock(paper: Paper, block: Block): Drawing {
  if ("heading" in block) {
    drawHeading(paper, block.heading, 12);
    paper.rule();
  } else if ("subheading" in block) drawHeading(paper, block.subheading, 9.5);
  else if ("text" in block)
    paper.paragraph(block.text, block.warning ? { ...BODY, bold: true, color: INK.warning } : BODY);
  else if ("facts" in block) drawFacts(paper, block.facts);
  else if ("pictures" in block) yield* drawPictures(paper, block.pictures);
  else if ("batches" in block) yield* drawTable(paper, block);
  else if (block.rows.length > 0)
    yield* drawTable(paper, { ...block, batches: () => [block.rows] });
  else if (block.ifEmpty) paper.paragraph(block.ifEmpty, BODY);
}

async function* drawFeet(paper: Paper, { title, notice }: PdfContent): Drawing {
  const { count } = paper.pdf.bufferedPageRange();
  const [name = "", more] = paper.wrap(title, paper.width * 0.8, SMALL);
  const y = paper.bottom + FOOT_HEIGHT / 2;
  for (let page = 0; page < count; page++) {
    paper.pdf.switchToPage(page);
    const place = `Page ${page + 1} of ${count}`;
    paper.write(more ? `${name}…` : name, MARGIN, y, SMALL);
    paper.write(place, MARGIN + paper.width - paper.widthOf(place, SMALL), y, SMALL);
    if (notice) paper.write(notice, MARGIN, y + lineHeight(SMALL), SMALL);
    yield;
  }
}

async function* drawDocument(paper: Paper, content: PdfContent, letterhead: Letterhead): Drawing {
  paper.paragraph(letterhead.organisation, { size: 9, bold: true, color: INK.muted });
  paper.paragraph(content.title, { size: 17, bold: true });
  paper.paragraph(letterhead.byline, { ...BODY, color: INK.muted });
  paper.y += BLOCK_GAP;
  for (const block of content.blocks) {
    const top = paper.y;
    yield* drawBlock(paper, block);
    if (paper.y !== top) paper.y += BLOCK_GAP;
    yield;
  }
  yield* drawFeet(paper, content);
}

/** Gives the bytes as they are drawn, so that it holds about a page however long the document is. */
export async function* renderPdf(
  content: PdfContent,
  letterhead: Letterhead,
  stop?: AbortSignal,
): AsyncGenerator<Buffer> {
  const [{ default: PDFDocument }, fonts] = await Promise.all([import("pdfkit"), loadFonts()]);
  const pdf = new PDFDocument({
    ...PAPERS[content.paper ?? "portrait"],
    margin: 0,
    // Left out, each document would read Helvetica's metrics, which nothing here uses.
    font: "",
    bufferPages: true,
    lang: "en-AU",
    displayTitle: true,
    info: { Title: content.title, Author: letterhead.organisation },
  });
  const drawing = drawDocument(new Paper(pdf, fonts), content, letterhead);
  while (!(await drawing.next()).done) {
    for (let drawn; (drawn = pdf.read());) yield drawn as Buffer;
    await letOthersRun();
    stop?.throwIfAborted();
  }
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
