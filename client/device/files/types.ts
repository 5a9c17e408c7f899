import type { FileSource } from "@/sync/ports";
import type { StoredFileType } from "@/sync/stored-file";

export interface Viewable {
  uri: string;
  release(): void;
}

/** Lasting storage for files, by key: the documents folder on phones, IndexedDB on the web. */
export interface FileStore extends FileSource {
  /** Copies from a `file:`, `blob:` or `data:` address, and gives the size in bytes. */
  copyIn(key: string, type: StoredFileType, uri: string): Promise<number>;
  write(key: string, type: StoredFileType, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  view(key: string): Promise<Viewable | null>;
  keys(): Promise<string[]>;
  /** Null when the platform does not say. */
  freeBytes(): Promise<number | null>;
  /** Asks that nothing be erased to make room. False when the platform will not promise it. */
  makeLasting(): Promise<boolean>;
}
