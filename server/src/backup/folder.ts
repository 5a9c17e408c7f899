import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Storage } from "../open-server";
import { readArchive } from "./archive";
import { checkSource, writeBackup, type BackupReport } from "./back-up";
import { openFilePool } from "./file-pool";
import { Manifest } from "./format";
import { firstOrganisationId } from "./queries";

/** With no colon, which some disks refuse. Nothing with another name is ever deleted. */
const NAME = /^tjd-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\dZ)\.tar(?:\.part)?$/;
const nameFor = (at: number): string => `tjd-${iso(at).slice(0, 19).replaceAll(":", "")}Z.tar`;

interface Dated {
  name: string;
  at: number;
}

/** Newest first. One that a wrong clock dated ahead neither counts nor pushes another out. */
export async function backupsIn(folder: string, now: number, ending = ".tar"): Promise<Dated[]> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return (await readdir(folder))
    .filter((name) => NAME.test(name) && name.endsWith(ending))
    .map((name) => ({ name, at: Date.parse(name.replace(NAME, "$1:$2:$3")) }))
    .filter(({ at }) => at <= now)
    .sort((one, other) => other.at - one.at);
}

async function originOf(path: string): Promise<string | undefined> {
  // The manifest is the first entry.
  for await (const { bytes } of readArchive(path))
    return Manifest.parse(JSON.parse(bytes.toString())).origin;
  return undefined;
}

/** Spares another server's, which after a lost disk and a fresh start are all that is left of it. */
async function prune({ db }: Storage, folder: string, keep: number, now: number): Promise<void> {
  const origin = await firstOrganisationId(db);
  const own: string[] = [];
  for (const { name } of await backupsIn(folder, now)) {
    const path = join(folder, name);
    if ((await originOf(path).catch(() => undefined)) === origin) own.push(path);
  }
  for (const path of own.slice(keep)) await rm(path, { force: true });
}

/** Adds a backup to the folder, and only then deletes all but the newest `keep`. */
export async function backUpToFolder(
  storage: Storage,
  folder: string,
  keep: number,
  clock: () => number,
): Promise<BackupReport> {
  await checkSource(storage);
  for (const { name } of await backupsIn(folder, clock() - DAY, ".part"))
    await rm(join(folder, name), { force: true });
  const pool = await openFilePool(storage, folder);
  // Before the snapshot, so that a first copy that takes hours does not leave the rows that old.
  await pool.refresh(clock());
  const now = clock();
  const report = await writeBackup(storage, join(folder, nameFor(now)), now, {
    format: 2,
    entries: pool.lists,
  });
  await prune(storage, folder, keep, now);
  return report;
}
