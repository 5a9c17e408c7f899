import type { Readable } from "node:stream";

/** Names are ours, never a user's: letters, digits, dots and dashes. */
export interface FileStore {
  /** Resolves only once the bytes would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  open(name: string): Promise<Readable | null>;
}
