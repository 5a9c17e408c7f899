import type { ExportFormat, NewReport, SavedReport } from "@tjd/core/contracts/reports";
import { inflateSync } from "node:zlib";
import type { Person } from "../testing/person";
import type { Reply } from "../testing/transport";

/** A report on jobs, unless the details say otherwise. */
export function addReport(office: Person, details: Partial<NewReport> = {}): Promise<SavedReport> {
  return office.post("/reports", {
    name: "Deliveries",
    entity: "jobs",
    fields: ["status", "customer", "deliveredAt"],
    ...details,
  });
}

export function exportOf(
  reader: Person,
  { id }: { id: string },
  format: ExportFormat,
): Promise<Reply> {
  return reader.send("GET", `/reports/${id}/export?format=${format}`);
}

/** The text on each page of one of our own PDFs, read through its embedded fonts' character maps. */
export function pdfPages(pdf: Buffer): string[] {
  const source = pdf.toString("latin1");
  const object = (id: string): string => source.slice(source.indexOf(`\n${id} 0 obj\n`));
  const target = (name: string, from: string): string =>
    object(new RegExp(`/${name} (\\d+) 0 R`).exec(from)![1]!);
  const streamOf = (from: string): string =>
    inflateSync(Buffer.from(/stream\n(.*?)\nendstream/s.exec(from)![1]!, "latin1")).toString();
  const utf16 = (hex: string): string =>
    Buffer.from(hex.replace(/[<> ]/g, ""), "hex").swap16().toString("utf16le");
  const glyphs = new Map<string, string[]>();
  for (const [, font] of source.matchAll(/\/(F\d+) \d+ 0 R/g)) {
    if (glyphs.has(font!)) continue;
    const lists = streamOf(target("ToUnicode", target(font!, source))).match(/\[.*?\]/gs)!;
    glyphs.set(font!, lists.join().match(/<.*?>/g)!.map(utf16));
  }
  const textOf = ([, font, shown]: string[]): string =>
    (shown!.match(/<\w+>/g) ?? [])
      .flatMap((hex) => hex.match(/\w{4}/g)!)
      .map((glyph) => glyphs.get(font!)![parseInt(glyph, 16)])
      .join("");
  return [...source.matchAll(/\/Contents \[?((?:\d+ 0 R ?)+)/g)].map(([, streams]) => {
    const drawn = [...streams!.matchAll(/(\d+) 0 R/g)].map(([, id]) => streamOf(object(id!)));
    return [...drawn.join("").matchAll(/\/(F\d+) [\d.]+ Tf(.*?)\nET/gs)].map(textOf).join(" ");
  });
}

export const pdfText = (pdf: Buffer): string => pdfPages(pdf).join(" ");
