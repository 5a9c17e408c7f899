import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileStore } from "../http/services";
import { leftoverSweeper } from "./leftovers";

const PREFIXES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

export async function flushFolder(path: string): Promise<void> {
  // Windows refuses to flush a folder.
  if (process.platform === "win32") return;
  const folder = await open(path, "r");
  await folder.sync().finally(() => folder.close());
}

/** All made at the start, so that no upload can land in a folder that is not yet on disk itself. */
async function makeFolders(root: string): Promise<void> {
  const firstMade = await mkdir(root, { recursive: true, mode: 0o700 });
  await Promise.all(PREFIXES.map((prefix) => mkdir(join(root, prefix), { recursive: true })));
  await flushFolder(root);
  for (let made = root; firstMade && made.startsWith(firstMade); made = dirname(made)) {
    await flushFolder(dirname(made));
  }
}

export const pathInStore = (root: string, name: string): string =>
  join(root, name.slice(0, 2), name);

/** `root` is an absolute path. */
export async function diskStore(root: string): Promise<FileStore> {
  await makeFolders(root);
  return existingDiskStore(root);
}

/** Makes no folder, so it can read from a disk that takes no writes. */
export function existingDiskStore(root: string): FileStore {
  const pathOf = (name: string): string => pathInStore(root, name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const draft = `${path}.${randomUUID()}.part`;
      try {
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await flushFolder(dirname(path));
    },
    remove: (name) => rm(pathOf(name), { force: true }),
    sweepLeftovers: leftoverSweeper(
      PREFIXES.map((prefix) => join(root, prefix)),
      /\.part$/,
    ),
    async open(name) {
      try {
        return (await open(pathOf(name))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
  };
}
