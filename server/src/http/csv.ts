import { Readable } from "node:stream";
import { stringify } from "csv-stringify/sync";
import type { FastifyReply } from "fastify";

export type CsvRow = readonly (string | number | null)[];
type CsvRows = Iterable<CsvRow> | AsyncIterable<CsvRow>;

// Each chunk costs a trip to the compressor's thread and a write to the socket.
const CHUNK_CHARS = 16_000;

async function* chunksOf(columns: readonly string[], rows: CsvRows): AsyncGenerator<string> {
  const options = {
    escape_formulas: true,
    record_delimiter: "\r\n",
    // By itself the library quotes only a whole CRLF, and a bare line feed would split its row.
    quoted_match: /[\r\n]/,
    // A lone empty cell would read as a blank line.
    quoted_empty: columns.length === 1 || undefined,
  };
  yield stringify([columns], { ...options, bom: true });
  const chunk: CsvRow[] = [];
  let chars = 0;
  for await (const row of rows) {
    chunk.push(row);
    for (const cell of row) chars += String(cell).length + 1;
    if (chars < CHUNK_CHARS) continue;
    chars = 0;
    yield stringify(chunk.splice(0), options);
  }
  yield stringify(chunk, options);
}

/**
 * Streams UTF-8 that Excel opens, with formula-like text made inert. Pass numbers as numbers:
 * as text, "-33.8" would be made inert too. `fileName` must not hold anything that a user typed.
 */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  columns: readonly string[],
  rows: CsvRows,
): FastifyReply {
  return reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(Readable.from(chunksOf(columns, rows), { objectMode: false }));
}
