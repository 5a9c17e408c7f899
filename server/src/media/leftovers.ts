import { DAY, HOUR } from "@tjd/core/time/units";
import { lstat, opendir, unlink } from "node:fs/promises";
import { join } from "node:path";
import { eachApart } from "../http/apart";

/** No upload that is still alive leaves its file untouched for so long. */
const ABANDONED_AFTER = HOUR;
const LONGEST_TURN_MS = 500;

/** Another process may have got there first, and a temporary folder holds other users' files. */
function unlessOutOfReach(error: NodeJS.ErrnoException): undefined {
  if (!["ENOENT", "EPERM", "EACCES"].includes(error.code ?? "")) throw error;
}

async function dropIfAbandoned(path: string): Promise<void> {
  if ((await lstat(path)).mtimeMs < Date.now() - ABANDONED_AFTER) await unlink(path);
}

async function clear(folder: string, pattern: RegExp): Promise<void> {
  const entries = await opendir(folder, { bufferSize: 1_000 }).catch(unlessOutOfReach);
  await eachApart(entries ?? [], async ({ name }) => {
    if (pattern.test(name)) await dropIfAbandoned(join(folder, name)).catch(unlessOutOfReach);
  });
}

/** Deletes what killed processes left half written. Each call does a short part of a daily round. */
export function leftoverSweeper(folders: string[], pattern: RegExp): () => Promise<void> {
  let waiting: string[] = [];
  let nextRoundAt = 0;
  return async () => {
    const startedAt = Date.now();
    if (startedAt >= nextRoundAt) [waiting, nextRoundAt] = [[...folders], startedAt + DAY];
    while (waiting.length > 0 && Date.now() - startedAt < LONGEST_TURN_MS)
      await clear(waiting.pop()!, pattern);
  };
}
