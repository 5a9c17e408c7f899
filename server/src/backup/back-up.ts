import { iso } from "@tjd/core/time/iso";
import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { lastMigrationOf, newestMigration, refuseNewerData } from "../db/migrate";
import { TABLES } from "../db/schema";
import { setServerFact } from "../db/server-facts";
import { flushFolder } from "../media/disk-store";
import { storedName } from "../media/stored-names";
import type { Storage } from "../open-server";
import { writeArchive, type Entry } from "./archive";
import { FILES, MANIFEST, packRows, type Manifest } from "./format";
import { firstOrganisationId, hasOrganisations, rowsOf } from "./queries";
import { bytesIn, isWhole, noteMissing, storedFiles, type FilesReport } from "./stored-files";

export const LAST_BACKUP = "lastBackupAt";

export interface BackupReport extends FilesReport {
  path: string;
  rows: number;
}

/** How a backup holds its files. */
interface FileKeeping {
  format: Manifest["format"];
  entries(report: FilesReport): AsyncIterable<Entry>;
}

/** Attached files never change or go, so a listing made after the snapshot has all of its evidence. */
async function* fileEntries({ db, files }: Storage, report: FilesReport): AsyncGenerator<Entry> {
  for await (const { key, sha256 } of storedFiles(db)) {
    for (const size of ["full", "thumbnail"] as const) {
      const bytes = await bytesIn(files, sha256, size);
      if (bytes) yield { name: FILES + storedName(sha256, size), bytes };
      if (size === "full" && !isWhole(bytes, sha256)) await noteMissing(db, key, report);
    }
    report.files++;
  }
}

/** The snapshot ends before the files, which can take hours, as it stops the database reusing space. */
async function* entriesOf(
  storage: Storage,
  manifest: Manifest,
  keeping: FileKeeping,
  report: BackupReport,
): AsyncGenerator<Entry> {
  yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
  const snapshot = await storage.db
    .startTransaction()
    .setAccessMode("read only")
    .setIsolationLevel("repeatable read")
    .execute();
  try {
    for (const [name, table] of Object.entries(TABLES)) {
      let partNumber = 0;
      for await (const rows of rowsOf(snapshot, name, table)) {
        report.rows += rows.length;
        yield packRows(name, table, ++partNumber, rows);
      }
    }
  } finally {
    await snapshot.rollback().execute();
  }
  yield* keeping.entries(report);
}

export async function checkSource({ db }: Storage): Promise<void> {
  const migration = await lastMigrationOf(db);
  refuseNewerData(migration);
  if (migration && migration !== newestMigration()) {
    throw new Error(
      "This data is from an older release. Back it up with that release, or run tjd serve first",
    );
  }
  if (!migration || !(await hasOrganisations(db))) {
    throw new Error(
      "There is nothing here to back up. Give tjd backup the same settings as tjd serve",
    );
  }
}

export async function writeBackup(
  storage: Storage,
  path: string,
  now: number,
  keeping: FileKeeping,
): Promise<BackupReport> {
  if (existsSync(path)) throw new Error(`${path} exists already. Choose a new name`);
  const manifest: Manifest = {
    format: keeping.format,
    migration: newestMigration(),
    takenAt: iso(now),
    origin: await firstOrganisationId(storage.db),
  };
  const report: BackupReport = { path, rows: 0, files: 0, lostFiles: [] };
  const draft = `${path}.part`;
  try {
    await writeArchive(draft, entriesOf(storage, manifest, keeping, report));
    await rename(draft, path);
    await flushFolder(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
  if (report.lostFiles.length === 0) await setServerFact(storage.db, LAST_BACKUP, manifest.takenAt);
  return report;
}

/** Writes one moment's records, with every file that they name, while the server runs. */
export async function backUp(storage: Storage, path: string, now: number): Promise<BackupReport> {
  await checkSource(storage);
  return writeBackup(storage, path, now, {
    format: 1,
    entries: (report) => fileEntries(storage, report),
  });
}
