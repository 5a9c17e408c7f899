import { dirname } from "node:path";
import { withoutDeadlines } from "../db/deadlines";
import { lastMigrationOf, migrate, refuseNewerData } from "../db/migrate";
import type { Db } from "../db/schema";
import type { FileStore } from "../http/services";
import type { Storage } from "../open-server";
import { markRestored } from "../restores/epoch";
import { readArchive, type Entry } from "./archive";
import { copyFromPool, hasPool } from "./file-pool";
import { FILES, hashesIn, Manifest, MANIFEST, POOL_LISTS, TABLE_PARTS, unpackRows } from "./format";
import { dropTables, hasOrganisations, insertRows, prepareToLoad } from "./queries";
import { holdsWhole, isWhole } from "./stored-files";

const STORED_NAME = /^[0-9a-f]{64}(\.\w+)?$/;

interface Restored extends Manifest {
  /** The hashes of files that the backup lacks or holds damaged. Everything else is restored. */
  lostFiles: string[];
}

/** Reads the whole file before anything is written, so that a damaged one changes nothing. */
async function verify(path: string): Promise<Manifest> {
  let manifest: unknown;
  try {
    for await (const { name, bytes } of readArchive(path)) {
      if (name === MANIFEST) manifest = JSON.parse(bytes.toString());
      if (name.startsWith(FILES) && !STORED_NAME.test(name.slice(FILES.length)))
        throw new Error(`${name} is not one of our files`);
      if (name.startsWith(POOL_LISTS) && !hasPool(dirname(path)))
        throw new Error('the "files" folder that was written with it must be beside it');
    }
  } catch (error) {
    throw new Error(`${path} cannot be read as a whole backup: ${(error as Error).message}`, {
      cause: error,
    });
  }
  refuseNewerData((manifest as Partial<Manifest> | undefined)?.migration);
  return Manifest.parse(manifest);
}

async function refuseDatabaseInUse(db: Db): Promise<void> {
  if ((await lastMigrationOf(db)) && (await hasOrganisations(db))) {
    throw new Error("This database already holds an organisation. Restore into an empty one");
  }
}

/** Gives its hash if the file was damaged before the backup, and the store has no better copy. */
async function restoreFile(store: FileStore, entry: Entry): Promise<string[]> {
  const name = entry.name.slice(FILES.length);
  const isThumbnail = name.includes(".");
  const isDamaged = !isThumbnail && !isWhole(entry.bytes, name);
  if (isDamaged && (await holdsWhole(store, name))) return [];
  await store.put(name, entry.bytes);
  return isDamaged ? [name] : [];
}

async function load({ db, dialect, files }: Storage, path: string): Promise<Restored> {
  await refuseDatabaseInUse(db);
  const manifest = await verify(path);
  // A server that was merely started here has made newer tables than the backup's.
  if (((await lastMigrationOf(db)) ?? "") > manifest.migration) {
    await migrate(db, dialect);
    await db.transaction().execute(async (dropping) => {
      await refuseDatabaseInUse(dropping);
      await dropTables(dropping, dialect);
    });
  }
  await migrate(db, dialect, { upTo: manifest.migration });
  const lostFiles: string[] = [];
  // The rows commit last, so that an interrupted restore can simply be run again.
  await db.transaction().execute(async (loading) => {
    await prepareToLoad(loading, dialect);
    for await (const entry of readArchive(path)) {
      if (entry.name.startsWith(FILES)) lostFiles.push(...(await restoreFile(files, entry)));
      if (entry.name.startsWith(POOL_LISTS))
        lostFiles.push(...(await copyFromPool(dirname(path), files, hashesIn(entry))));
      if (entry.name.startsWith(TABLE_PARTS)) {
        const { table, rows } = unpackRows(entry);
        await insertRows(loading, table, rows);
      }
    }
    await markRestored(loading, manifest.takenAt);
  });
  await migrate(db, dialect);
  return { ...manifest, lostFiles };
}

/** Loads the rows into the tables that the backup's own release had, and then migrates them. */
export function restore(storage: Storage, path: string): Promise<Restored> {
  return withoutDeadlines(storage.db, () => load(storage, path));
}
