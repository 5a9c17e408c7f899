import type { Fact, LongTable } from "./content";
import { INK, lineHeight, MARGIN, type Drawing, type Paper, type Style } from "./paper";

const CELL: Style = { size: 8 };
const TITLE: Style = { ...CELL, bold: true };
const [PAD_X, PAD_Y] = [4, 3];
const LABEL_WIDTH = 128;
const MEASURED_ROWS = 100;
/** A taller row is split between pages rather than moved whole to the next. */
const MOST_LINES_KEPT_TOGETHER = 12;

interface Lane {
  width: number;
  style: Style;
  alignRight?: boolean;
}

interface RowLook {
  shaded?: boolean;
  ruled?: boolean;
  onNewPage?: () => void;
}

function drawLines(
  paper: Paper,
  lanes: Lane[],
  cells: string[][],
  height: number,
  look: RowLook,
): void {
  if (look.shaded) paper.pdf.rect(MARGIN, paper.y, paper.width, height).fill(INK.band);
  let x = MARGIN;
  for (const [place, { width, style, alignRight }] of lanes.entries()) {
    for (const [index, line] of cells[place]!.entries()) {
      const indent = alignRight ? width - PAD_X - paper.widthOf(line, style) : PAD_X;
      paper.write(line, x + indent, paper.y + PAD_Y + index * lineHeight(CELL), style);
    }
    x += width;
  }
  paper.y += height;
  if (look.ruled) paper.rule();
}

function drawRow(paper: Paper, lanes: Lane[], texts: string[], look: RowLook = {}): void {
  const cells = lanes.map(({ width, style }, place) =>
    paper.wrap(texts[place] ?? "", width - 2 * PAD_X, style),
  );
  for (let left = Math.max(...cells.map((lines) => lines.length)); left > 0;) {
    const fitting = Math.floor((paper.bottom - paper.y - 2 * PAD_Y) / lineHeight(CELL));
    if (fitting < Math.min(left, MOST_LINES_KEPT_TOGETHER)) {
      paper.newPage();
      look.onNewPage?.();
      continue;
    }
    const count = Math.min(left, fitting);
    const taken = cells.map((lines) => lines.splice(0, count));
    drawLines(paper, lanes, taken, count * lineHeight(CELL) + 2 * PAD_Y, look);
    left -= count;
  }
}

/** Narrow columns get all that they need, and the wide ones share what is left equally. */
function shareWidth(total: number, wanted: number[]): number[] {
  const sum = wanted.reduce((all, width) => all + width);
  if (sum <= total) return wanted.map((width) => width + (total - sum) / wanted.length);
  const widths = [...wanted];
  const narrowestFirst = [...wanted.keys()].sort((a, b) => wanted[a]! - wanted[b]!);
  for (const [turn, place] of narrowestFirst.entries()) {
    widths[place] = Math.min(wanted[place]!, total / (wanted.length - turn));
    total -= widths[place];
  }
  return widths;
}

function longestOf(texts: string[]): string[] {
  return texts
    .flatMap((text) => text.split("\n"))
    .sort((a, b) => b.length - a.length)
    .slice(0, MEASURED_ROWS);
}

function wantedWidth(paper: Paper, title: string, longest: string[]): number {
  const widths = [
    ...title.split(" ").map((word) => paper.widthOf(word, TITLE)),
    ...longest.map((line) => paper.widthOf(line.slice(0, 200), CELL)),
  ];
  return Math.max(...widths) + 2 * PAD_X + 2;
}

/** Repeats the titles on every page. */
export async function* drawTable(paper: Paper, { columns, batches }: LongTable): Drawing {
  const heads = columns.map((one) => (typeof one === "string" ? { title: one } : one));
  let longest = heads.map((): string[] => []);
  for await (const rows of batches()) {
    longest = longest.map((kept, place) =>
      longestOf([...kept, ...rows.map((row) => row[place] ?? "")]),
    );
    yield;
  }
  const wanted: number[] = [];
  for (const [place, { title }] of heads.entries()) {
    wanted.push(wantedWidth(paper, title, longest[place]!));
    yield;
  }
  const lanes = shareWidth(paper.width, wanted).map((width, place) => ({
    ...heads[place],
    width,
    style: CELL,
  }));
  const titleLanes = lanes.map((lane) => ({ ...lane, style: TITLE }));
  const drawTitles = (): void =>
    drawRow(
      paper,
      titleLanes,
      heads.map(({ title }) => title),
      { shaded: true },
    );
  paper.makeRoom(6 * lineHeight(CELL));
  drawTitles();
  for await (const rows of batches()) {
    for (const row of rows) {
      drawRow(paper, lanes, row, { ruled: true, onNewPage: drawTitles });
      yield;
    }
  }
}

export function drawFacts(paper: Paper, facts: Fact[]): void {
  const lanes = [
    { width: LABEL_WIDTH, style: { ...CELL, color: INK.muted } },
    { width: paper.width - LABEL_WIDTH, style: CELL },
  ];
  for (const [label, value] of facts) if (value) drawRow(paper, lanes, [label, value]);
}
