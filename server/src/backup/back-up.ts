import { iso } from "@tjd/core/time/iso";
import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { buffer } from "node:stream/consumers";
import { lastMigrationOf, newestMigration, refuseNewerData } from "../db/migrate";
import { TABLES, type Row } from "../db/schema";
import { setServerFact } from "../db/server-facts";
import { flushFolder } from "../media/disk-store";
import { filesByKey } from "../media/queries";
import { storedName } from "../media/stored-names";
import type { Storage } from "../open-server";
import { writeArchive, type Entry } from "./archive";
import { FILES, MANIFEST, packRows, type Manifest } from "./format";
import { hasOrganisations, rowsOf } from "./queries";

export const LAST_BACKUP = "lastBackupAt";

interface BackupReport {
  rows: number;
  files: number;
  /** The keys of files that the store has lost or damaged. Everything else is in the backup. */
  lostFiles: string[];
}

/** A record's files never change or go, so a listing made after the snapshot has them all. */
async function* fileEntries({ db, files }: Storage, report: BackupReport): AsyncGenerator<Entry> {
  for await (const page of rowsOf(db, "media", TABLES.media)) {
    for (const { key, sha256 } of page as Row<"media">[]) {
      if (sha256 === null) continue;
      for (const size of ["full", "thumbnail"] as const) {
        const stream = await files.open(storedName(sha256, size));
        const bytes = stream && (await buffer(stream));
        if (bytes) yield { name: FILES + storedName(sha256, size), bytes };
        const isUnreadable = size === "full" && (!bytes || hash("sha256", bytes) !== sha256);
        // One that no record names may have been swept since it was listed.
        if (isUnreadable && (await filesByKey(db, [key])).length > 0) report.lostFiles.push(key);
      }
      report.files++;
    }
  }
}

/** The snapshot ends before the files, which can take hours, as it stops the database reusing space. */
async function* entriesOf(
  storage: Storage,
  manifest: Manifest,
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
  yield* fileEntries(storage, report);
}

async function checkSource({ db }: Storage): Promise<void> {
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

/** Writes one moment's records, with every file that they name, while the server runs. */
export async function backUp(storage: Storage, path: string, now: number): Promise<BackupReport> {
  if (existsSync(path)) throw new Error(`${path} exists already. Choose a new name`);
  await checkSource(storage);
  const manifest: Manifest = { format: 1, migration: newestMigration(), takenAt: iso(now) };
  const report: BackupReport = { rows: 0, files: 0, lostFiles: [] };
  const draft = `${path}.part`;
  try {
    await writeArchive(draft, entriesOf(storage, manifest, report));
    await rename(draft, path);
    await flushFolder(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
  if (report.lostFiles.length === 0) await setServerFact(storage.db, LAST_BACKUP, manifest.takenAt);
  return report;
}
