import { CLUSTER, runsOf, type Fonts, type Run } from "./fonts";

export interface Style {
  size: number;
  bold?: boolean;
  color?: string;
}

export const MARGIN = 40;
export const FOOT_HEIGHT = 24;
export const INK = {
  text: "#1A1A1A",
  muted: "#595959",
  warning: "#A4262C",
  rule: "#CFCFCF",
  band: "#EFEFEF",
};

export const lineHeight = ({ size }: Style): number => size * 1.35;

/** Draws a little at each step. Between steps it can be paused or dropped. */
export type Drawing = AsyncGenerator<void>;

/** A document with a place on its last page, and text in any of the fonts. */
export class Paper {
  y = MARGIN;

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {}

  get width(): number {
    return this.pdf.page.width - 2 * MARGIN;
  }

  get bottom(): number {
    return this.pdf.page.height - MARGIN - FOOT_HEIGHT;
  }

  /**
   * Sends off what is on the page, which pdfkit would hold in thousands of pieces until the end.
   * The page gets a second content stream, for the foot that must wait for the count of pages.
   */
  private endBody(): void {
    const { page } = this.pdf;
    const body = page.content;
    page.content = this.pdf.ref({});
    Object.assign(page.dictionary.data, { Contents: [body, page.content] });
    body.end(undefined);
  }

  /** pdfkit keeps every distinct word of a document, and its only option is none, which is far slower. */
  private forgetWords(): void {
    const { _fontFamilies } = this.pdf as unknown as {
      _fontFamilies: Record<string, { layoutCache: object }>;
    };
    for (const font of Object.values(_fontFamilies)) font.layoutCache = Object.create(null);
  }

  newPage(): void {
    this.endBody();
    this.forgetWords();
    this.pdf.addPage();
    this.y = MARGIN;
  }

  makeRoom(height: number): void {
    if (this.y + height > this.bottom) this.newPage();
  }

  rule(): void {
    this.pdf
      .moveTo(MARGIN, this.y)
      .lineTo(MARGIN + this.width, this.y)
      .lineWidth(0.5)
      .stroke(INK.rule);
  }

  widthOf(line: string, style: Style): number {
    return this.runs(line, style).reduce((sum, run) => sum + this.use(run, style), 0);
  }

  /** Keeps the text's own line breaks, and breaks a word only when it is wider than a line. */
  wrap(text: string, width: number, style: Style): string[] {
    const paragraphs = text.normalize().split(/\r\n?|[\n\u2028\u2029]/);
    return paragraphs.flatMap((paragraph) =>
      this.wrapLine(paragraph.replace(/[\p{Cc} ]+/gu, " ").trim(), width, style),
    );
  }

  write(line: string, x: number, y: number, style: Style): void {
    this.pdf.fillColor(style.color ?? INK.text);
    for (const run of this.runs(line, style)) {
      const width = this.use(run, style);
      this.pdf.text(run.text, x, y + style.size, {
        ...shaping(run),
        baseline: "alphabetic",
        lineBreak: false,
      });
      x += width;
    }
  }

  /** Writes across the page from the present place, over as many pages as it takes. */
  paragraph(text: string, style: Style): void {
    for (const line of this.wrap(text, this.width, style)) {
      this.makeRoom(lineHeight(style));
      this.write(line, MARGIN, this.y, style);
      this.y += lineHeight(style);
    }
  }

  private wrapLine(text: string, width: number, style: Style): string[] {
    const lines = [""];
    let used = 0;
    const add = (piece: string, pieceWidth: number): void => {
      if (used > 0 && used + pieceWidth > width) {
        lines.push("");
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += pieceWidth;
    };
    const spaceWidth = this.widthOf(" ", style);
    for (const word of text.split(" ")) {
      // With its space, as pdfkit shapes it when it draws the line, so it is shaped only once.
      const wordWidth = this.widthOf(`${word} `, style) - spaceWidth;
      if (wordWidth <= width) add(word, wordWidth);
      else word.match(CLUSTER)?.forEach((cluster) => add(cluster, this.widthOf(cluster, style)));
      lines[lines.length - 1] += " ";
      used += spaceWidth;
    }
    return lines.map((line) => line.trimEnd());
  }

  private runs(line: string, { bold }: Style): Run[] {
    return runsOf(this.fonts, line, bold ? "bold" : "regular");
  }

  /** Selects the run's font, and gives its width. */
  private use(run: Run, { size }: Style): number {
    // pdfkit takes an opened font, although its published types do not say so.
    const font = this.fonts[run.face] as unknown as Buffer;
    return this.pdf.font(font, size).widthOfString(run.text, shaping(run));
  }
}

/** Given a list of features, even an empty one, pdfkit shapes the whole text and not each word. */
function shaping({ rightToLeft }: Run): PDFKit.Mixins.TextOptions {
  return rightToLeft ? { features: [] } : {};
}
