import type { Readable } from "node:stream";

/** Names are ours, never a user's: a SHA-256 in hex, with or without a suffix. */
export interface FileStore {
  /** Resolves only once the bytes would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  open(name: string): Promise<Readable | null>;
}
