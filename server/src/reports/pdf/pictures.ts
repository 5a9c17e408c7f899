import pLimit from "p-limit";
import type { Picture } from "./content";
import { INK, lineHeight, MARGIN, type Drawing, type Paper, type Style } from "./paper";

const CAPTION: Style = { size: 7, color: INK.muted };
const [ACROSS, GAP, HEIGHT] = [2, 12, 160];

/** For all documents together, so that drivers' uploads still find a free thread. */
const fewAtOnce = pLimit(2);

export async function* drawPictures(paper: Paper, pictures: Picture[]): Drawing {
  const width = (paper.width - GAP * (ACROSS - 1)) / ACROSS;
  for (let first = 0; first < pictures.length; first += ACROSS) {
    const row = pictures.slice(first, first + ACROSS);
    const jpegs = await Promise.all(row.map(({ load }) => fewAtOnce(load)));
    const captions = row.map(({ caption }) => paper.wrap(caption, width, CAPTION));
    const height =
      HEIGHT + GAP + Math.max(...captions.map(({ length }) => length)) * lineHeight(CAPTION);
    paper.makeRoom(height);
    for (const [place, jpeg] of jpegs.entries()) {
      const x = MARGIN + place * (width + GAP);
      if (jpeg)
        paper.pdf.image(jpeg, x, paper.y, {
          fit: [width, HEIGHT],
          align: "center",
          valign: "center",
        });
      else paper.write("File missing", x + GAP, paper.y + GAP, { size: 9, color: INK.warning });
      paper.pdf.rect(x, paper.y, width, HEIGHT).lineWidth(0.5).stroke(INK.rule);
      for (const [index, line] of captions[place]!.entries())
        paper.write(line, x, paper.y + HEIGHT + 3 + index * lineHeight(CAPTION), CAPTION);
    }
    paper.y += height;
    yield;
  }
}
