import { openStorage, type Storage } from "@tjd/server/open-server";
import { readSettings } from "@tjd/server/settings";
import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { TJD, type Variables } from "./server-process";

const PATIENCE_MS = 120_000;

export const runProgram = promisify(execFile);

/** Runs a `tjd` command to its end, and rejects if it fails. */
export function tjd(
  env: Variables,
  ...operands: string[]
): Promise<{ stdout: string; stderr: string }> {
  const [program, ...args] = TJD;
  return runProgram(program, [...args, ...operands], { env });
}

/** Hands back something that has been started, to be stopped when the run ends. */
export type Keep = <Thing extends { stop(): Promise<void> }>(
  starting: Promise<Thing>,
) => Promise<Thing>;

/** Stops all that `work` kept, newest first, however it ends. */
export async function withCleanUp<Result>(work: (keep: Keep) => Promise<Result>): Promise<Result> {
  const kept: { stop(): Promise<void> }[] = [];
  try {
    return await work(async (starting) => {
      const thing = await starting;
      kept.unshift(thing);
      return thing;
    });
  } finally {
    for (const thing of kept) await thing.stop();
  }
}

export async function scratchFolder(): Promise<{ path: string; stop(): Promise<void> }> {
  const path = await mkdtemp(join(tmpdir(), "tjd-scratch-"));
  return { path, stop: () => rm(path, { recursive: true }) };
}

/** Looks straight at the records and files that those settings name. */
export async function inspectStorage<Result>(
  env: Variables,
  look: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const storage = await openStorage(readSettings(env));
  return look(storage).finally(() => storage.db.destroy());
}

export async function waitUntil(what: string, holds: () => unknown): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}`);
    await sleep(10);
  }
}
