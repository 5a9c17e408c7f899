import { Readable } from "node:stream";
import { stringify } from "csv-stringify";
import type { FastifyReply } from "fastify";

export type CsvRow = readonly (string | number | null)[];

/**
 * Streams UTF-8 that Excel opens, with formula-like text made inert. Pass numbers as numbers:
 * as text, "-33.8" would be made inert too. `fileName` must not hold anything that a user typed.
 */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  columns: readonly string[],
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>,
): FastifyReply {
  const writer = stringify({
    bom: true,
    header: true,
    columns: [...columns],
    escape_formulas: true,
    record_delimiter: "windows",
  });
  return reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(Readable.from(rows).compose(writer));
}
