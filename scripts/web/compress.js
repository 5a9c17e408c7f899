import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { filesUnder } from "../lib/paths.js";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ico|webmanifest)$/;

/** Writes `.br` and `.gz` beside each text file, for the server to send as they are. */
export async function precompress(folder, { quick }) {
  const quality = quick ? 4 : constants.BROTLI_MAX_QUALITY;
  const encoders = {
    br: (bytes) =>
      promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
    gz: (bytes) => promisify(gzip)(bytes, { level: quick ? 1 : constants.Z_BEST_COMPRESSION }),
  };
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(encoders).map(async ([extension, encode]) =>
        writeFile(`${file}.${extension}`, await encode(await readFile(file))),
      ),
    ),
  );
}
