// The backups in one folder share the files in its `files` folder, and only list them.
import { DAY } from "@tjd/core/time/units";
import { existsSync } from "node:fs";
import { stat } from "node:fs/promises";
import { resolve } from "node:path";
import type { FileStore } from "../http/services";
import { diskStore, existingDiskStore, pathInStore } from "../media/disk-store";
import type { Storage } from "../open-server";
import type { Entry } from "./archive";
import { FILES, POOL_LISTS } from "./format";
import {
  copyStored,
  holdsWhole,
  noteMissing,
  storedFiles,
  type FilesReport,
  type StoredFile,
} from "./stored-files";

const HASHES_A_LIST = 10_000;
/** Every backup leans on the one copy, so each is read back once in this many days. */
const READ_BACK_DAYS = 32;

const sizeIn = (folder: string, sha256: string): Promise<number | undefined> =>
  stat(pathInStore(resolve(folder, FILES), sha256)).then(
    ({ size }) => size,
    () => undefined,
  );

export interface FilePool {
  /** Copies what is new, and mends today's share of the rest. */
  refresh(now: number): Promise<void>;
  /** Copies what is new, and lists even what it could not copy, as a later backup may. */
  lists(report: FilesReport): AsyncGenerator<Entry>;
}

export async function openFilePool({ db, files }: Storage, folder: string): Promise<FilePool> {
  const pool = await diskStore(resolve(folder, FILES));
  const ensure = async ({ sha256, bytes }: StoredFile): Promise<boolean> =>
    (await sizeIn(folder, sha256)) === bytes || copyStored(files, pool, sha256);
  return {
    async refresh(now) {
      const share = Math.floor(now / DAY) % READ_BACK_DAYS;
      for await (const file of storedFiles(db)) {
        const { sha256 } = file;
        if (parseInt(sha256.slice(0, 2), 16) % READ_BACK_DAYS !== share) await ensure(file);
        else if (!(await holdsWhole(pool, sha256))) await copyStored(files, pool, sha256);
      }
    },
    async *lists(report) {
      const hashes: string[] = [];
      const takeList = (): Entry => ({
        name: `${POOL_LISTS}${report.files}.json`,
        bytes: Buffer.from(JSON.stringify(hashes.splice(0))),
      });
      for await (const file of storedFiles(db)) {
        report.files++;
        if ((await ensure(file)) || (await noteMissing(db, file.key, report)))
          hashes.push(file.sha256);
        if (hashes.length === HASHES_A_LIST) yield takeList();
      }
      if (hashes.length > 0) yield takeList();
    },
  };
}

export const hasPool = (folder: string): boolean => existsSync(resolve(folder, FILES));

/** Gives the hashes of which neither the pool nor the store has a whole copy. */
export async function copyFromPool(
  folder: string,
  store: FileStore,
  hashes: string[],
): Promise<string[]> {
  const pool = existingDiskStore(resolve(folder, FILES));
  const lost: string[] = [];
  for (const sha256 of new Set(hashes)) {
    if (await copyStored(pool, store, sha256)) continue;
    if (!(await holdsWhole(store, sha256))) lost.push(sha256);
  }
  return lost;
}
