import { hash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { TABLES, type Db, type Row } from "../db/schema";
import type { FileStore } from "../http/services";
import { filesByKey } from "../media/queries";
import { storedName, type FileSize } from "../media/stored-names";
import { rowsOf } from "./queries";

export interface FilesReport {
  files: number;
  /** The keys of files that the store has lost or damaged. Everything else is in the backup. */
  lostFiles: string[];
}

export type StoredFile = Row<"media"> & { sha256: string };

export async function* storedFiles(db: Db): AsyncGenerator<StoredFile> {
  for await (const page of rowsOf(db, "media", TABLES.media))
    yield* page.filter(({ sha256 }) => sha256 !== null) as StoredFile[];
}

const NO_SUCH_FILE = "0".repeat(64);

async function read(store: FileStore, name: string): Promise<Buffer | null> {
  const stream = await store.open(name);
  return stream && buffer(stream);
}

/** Null for a file that is missing or unreadable, which must not stop the rest. A store that is down throws. */
export function bytesIn(store: FileStore, sha256: string, size: FileSize): Promise<Buffer | null> {
  const name = storedName(sha256, size);
  return read(store, name).catch(async () => {
    await read(store, NO_SUCH_FILE);
    return read(store, name).catch(() => null);
  });
}

export const isWhole = (bytes: Buffer | null, sha256: string): boolean =>
  bytes !== null && hash("sha256", bytes) === sha256;

export const holdsWhole = async (store: FileStore, sha256: string): Promise<boolean> =>
  isWhole(await bytesIn(store, sha256, "full"), sha256);

/** False when `from` has no whole copy. The thumbnail goes first, so the file stands for both. */
export async function copyStored(from: FileStore, to: FileStore, sha256: string): Promise<boolean> {
  const bytes = await bytesIn(from, sha256, "full");
  if (!bytes || !isWhole(bytes, sha256)) return false;
  const thumbnail = await bytesIn(from, sha256, "thumbnail");
  if (thumbnail) await to.put(storedName(sha256, "thumbnail"), thumbnail);
  await to.put(storedName(sha256, "full"), bytes);
  return true;
}

/** False for an unattached file that was swept away since it was listed, which is no loss. */
export async function noteMissing(db: Db, key: string, report: FilesReport): Promise<boolean> {
  const isLost = (await filesByKey(db, [key])).length > 0;
  if (isLost) report.lostFiles.push(key);
  return isLost;
}
