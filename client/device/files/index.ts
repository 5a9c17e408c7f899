import { LIMITS } from "@tjd/core/limits";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { t } from "@/locales/en/sync";
import type { StoredFile, StoredFileType } from "@/sync/stored-file";
import { fileStore } from "./file-store";
import type { Viewable } from "./types";

interface FileToKeep
  extends
    Pick<StoredFile, "type" | "name">,
    Partial<Pick<StoredFile, "takenAt" | "position" | "source">> {
  /** A `file:`, `blob:` or base64 `data:` address, which may stop working at any time. */
  uri: string;
}

/** Copies a file to lasting storage under a name of our own. Its errors are fit to show. */
export async function keepFile(file: FileToKeep): Promise<StoredFile> {
  const { uri, type, name, takenAt = nowIso(), position = null, source = "unknown" } = file;
  const key = newId();
  const bytes = await fileStore.copyIn(key, type, uri).catch((cause: unknown) => {
    throw new Error(t("file.notKept"), { cause });
  });
  if (bytes === 0 || bytes > LIMITS.fileBytes) {
    await fileStore.remove([key]);
    throw new Error(t(bytes === 0 ? "file.empty" : "file.tooLarge"));
  }
  return { key, type, name, bytes, takenAt, position, source };
}

/** An address that an image or a viewer can open, or null when the device has no copy. */
export function viewLocalFile(key: string): Promise<Viewable | null> {
  return fileStore.view(key);
}

export function localFileKeys(): Promise<string[]> {
  return fileStore.keys();
}

/** Stores a server's file for use offline. It is kept while a pull, draft or item names its key. */
export function keepBytes(
  key: string,
  type: StoredFileType,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  return fileStore.write(key, type, bytes);
}
