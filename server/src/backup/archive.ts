import { createHash, type Hash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { buffer } from "node:stream/consumers";
import { extract, pack } from "tar-stream";

// A backup is a tar file. Its last entry is the SHA-256 of every name and byte before it.
const SEAL = "sha256";
const LARGEST_ENTRY_BYTES = 256 * 1024 * 1024;

export interface Entry {
  name: string;
  bytes: Buffer;
}

function digest(hash: Hash, { name, bytes }: Entry): void {
  hash.update(`${name} ${bytes.length}\n`).update(bytes);
}

export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const archive = pack();
  const add = ({ name, bytes }: Entry): Promise<void> =>
    new Promise((done, fail) =>
      archive.entry({ name }, bytes, (error) => (error ? fail(error) : done())).on("error", fail),
    );
  async function fill(): Promise<void> {
    const hash = createHash("sha256");
    for await (const entry of entries) {
      digest(hash, entry);
      await add(entry);
    }
    await add({ name: SEAL, bytes: Buffer.from(hash.digest("hex")) });
    archive.finalize();
  }
  const filled = fill().catch((error: Error) => archive.destroy(error));
  await pipeline(archive, createWriteStream(path, { mode: 0o600, flush: true })).finally(
    () => filled,
  );
}

/** Throws at the end if any byte has changed or the file is cut short. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const archive = extract();
  // Its errors also reach the loop below.
  pipeline(createReadStream(path), archive).catch(() => undefined);
  const hash = createHash("sha256");
  for await (const stream of archive) {
    const { name, size = 0 } = stream.header;
    if (size > LARGEST_ENTRY_BYTES) throw new Error(`${name} is too large to be ours`);
    const entry = { name, bytes: await buffer(stream as AsyncIterable<Buffer>) };
    if (name === SEAL) {
      if (entry.bytes.toString() === hash.digest("hex")) return;
      throw new Error("its checksum does not match");
    }
    digest(hash, entry);
    yield entry;
  }
  throw new Error("it ends early");
}
