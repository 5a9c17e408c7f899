import type { ShownFile } from "@/components/Media/FileViewer/shown-file";
import type { StoredFile } from "@/sync/stored-file";

export interface Attachments {
  /** Already on the server. */
  kept: (string | ShownFile)[];
  /** Picked on this device. */
  added: StoredFile[];
}

export const keyOf = (file: string | ShownFile): string =>
  typeof file === "string" ? file : file.key;

export function keysIn({ kept, added }: Attachments): string[] {
  return [...kept, ...added].map(keyOf);
}

/** What was added and removed here since `from`, on top of what someone else has saved. */
export function mergeAttachments(
  here: Attachments,
  from: Attachments,
  saved: Attachments,
): Attachments {
  const removed = keysIn(from).filter((key) => !keysIn(here).includes(key));
  return { kept: saved.kept.filter((file) => !removed.includes(keyOf(file))), added: here.added };
}
