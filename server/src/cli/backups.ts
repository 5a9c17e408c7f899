import { DAY, MINUTE } from "@tjd/core/time/units";
import { execFile } from "node:child_process";
import { statSync } from "node:fs";
import { promisify } from "node:util";
import { backUp } from "../backup/back-up";
import { backUpToFolder } from "../backup/folder";
import { watchBackupAge } from "../backup/overdue";
import { restore } from "../backup/restore";
import { backUpIfDue } from "../backup/schedule";
import type { Server } from "../http/context";
import type { Storage } from "../open-server";
import type { Settings } from "../settings";
import { repeat } from "../sweep/repeat";

function unlessLost(done: string, place: string, lostFiles: string[]): string {
  if (lostFiles.length === 0) return done;
  throw new Error(
    `${done}, but these files are missing or damaged in ${place}:\n${lostFiles.join("\n")}`,
  );
}

export async function backupTask(
  storage: Storage,
  target: string,
  settings: Settings,
): Promise<string> {
  const isFolder = statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const { path, rows, files, lostFiles } = isFolder
    ? await backUpToFolder(storage, target, settings.BACKUP_KEEP, Date.now)
    : await backUp(storage, target, Date.now());
  return unlessLost(`Backed up ${rows} rows and ${files} files to ${path}`, "the store", lostFiles);
}

export async function restoreTask(storage: Storage, path: string): Promise<string> {
  const { takenAt, lostFiles } = await restore(storage, path);
  return unlessLost(`Restored the backup taken at ${takenAt}`, "it", lostFiles);
}

/** In a process of its own, as packing rows would hold up requests. */
async function runBackupCommand(folder: string, signal: AbortSignal): Promise<void> {
  const command = [...process.execArgv, process.argv[1]!, "backup", folder];
  await promisify(execFile)(process.execPath, command, { signal, timeout: DAY }).catch((fault) => {
    if (!signal.aborted) throw fault;
  });
}

/** Apart from each other, so that a backup that hangs is still noticed. Gives a function that stops both. */
export function keepBackingUp(
  server: Server,
  report: (fault: Error) => void,
): () => Promise<unknown> {
  const {
    clock,
    settings: { BACKUP_DIR: folder },
  } = server.env;
  const stops = [repeat(MINUTE, () => watchBackupAge({ ...server, now: clock() }), report)];
  if (folder) {
    const backUpNightly = (stopping: AbortSignal): Promise<void> =>
      backUpIfDue(server, folder, () => runBackupCommand(folder, stopping));
    stops.push(repeat(MINUTE, backUpNightly, report));
  }
  return () => Promise.all(stops.map((stop) => stop()));
}
