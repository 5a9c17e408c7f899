import type { ShownFile } from "@/components/FileViewer/shown-file";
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
